import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import {
  answerQuestion,
  answerRemainingQuestions,
  startSubjectSession,
} from '../../../test/practiceSteps';
import {
  advanceTime,
  killAndRestartApp,
  openTab,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { createServicesWithHistory } from '../../../test/seedHistory';
import { buildContentFiles, buildQuestion } from '../../../test/testContent';
import { addCalendarDays } from '../../domain/localDate';

const ONE_MISS = { 'q-dm-0001': false };
const THREE_MISSES = { 'q-dm-0001': false, 'q-dm-0002': false, 'q-dm-0003': false };

/** `currentQuestions` replaces the content after the history is stored. */
async function openWrongNotes(answersByDate, currentQuestions = undefined) {
  const services = await createServicesWithHistory(answersByDate);
  services.readContentFile = buildContentFiles({ questions: currentQuestions });
  await renderApp({ services });
  await openTab('Wrong Notes');
  return services;
}

async function openTodaysFolder(answers, currentQuestions = undefined) {
  const services = await openWrongNotes({ '2027-01-11': answers }, currentQuestions);
  await pressControl(/^Today/);
  return services;
}

function listFolderLabels() {
  return screen
    .queryAllByRole('button', { name: /questions?, .*resolved$/ })
    .map((row) => row.props.accessibilityLabel);
}

async function missFirstQuestion() {
  await startSubjectSession();
  await answerQuestion(false);
  await pressControl('Leave session');
}

test('acceptance 1: Wrong Notes shows its empty state on a fresh install', async () => {
  await openWrongNotes({});
  expect(screen.getByText('No wrong answers yet – start practising')).toBeOnTheScreen();
});

test('the empty state leads to Practice', async () => {
  await openWrongNotes({});
  await pressControl('Go to Practice');
  expect(screen.getByText('Random all')).toBeOnTheScreen();
});

test("acceptance 2: a wrong answer is explained and filed in today's folder", async () => {
  await renderApp();
  await startSubjectSession();
  await answerQuestion(false);
  expect(screen.getByText('Not quite. The answer is 2.')).toBeOnTheScreen();
  expect(screen.getByText('Explanation 1.')).toBeOnTheScreen();
  await pressControl('Leave session');
  await openTab('Wrong Notes');
  expect(listFolderLabels()).toEqual(['Today, 1 question, 1 unresolved']);
});

test('acceptance 3: a repeat miss leaves one item with a wrongCount of 2', async () => {
  await renderApp();
  await missFirstQuestion();
  await missFirstQuestion();
  await openTab('Wrong Notes');
  await pressControl('Today, 1 question, 1 unresolved');
  expect(screen.getByText('Dental Materials · Missed 2 times')).toBeOnTheScreen();
});

test('acceptance 6: re-solving 2 of 3 items correctly leaves 1 unresolved', async () => {
  await openTodaysFolder(THREE_MISSES);
  await pressControl('Re-solve folder');
  await answerRemainingQuestions([true, false, true]);
  await pressControl('Done');
  await pressControl('Back');
  expect(listFolderLabels()).toEqual(['Today, 3 questions, 1 unresolved']);
});

test('lists the newest folder first', async () => {
  await openWrongNotes({ '2026-12-01': ONE_MISS, '2027-01-10': THREE_MISSES });
  expect(listFolderLabels()).toEqual([
    'Yesterday, 3 questions, 3 unresolved',
    '1 Dec 2026, 1 question, 1 unresolved',
  ]);
});

test('reaching the end of the list loads older folders', async () => {
  const dates = range(40).map((dayCount) => addCalendarDays('2026-11-01', dayCount));
  await openWrongNotes(Object.fromEntries(dates.map((date) => [date, ONE_MISS])));
  expect(screen.getByTestId('folder-list').props.data).toHaveLength(30);
  fireEvent(screen.getByTestId('folder-list'), 'endReached');
  await advanceTime();
  expect(screen.getByTestId('folder-list').props.data).toHaveLength(40);
});

test.each([
  ['Unresolved', 'Yesterday, 1 question, 1 unresolved'],
  ['Resolved', 'Today, 1 question, All resolved'],
])('the %s filter lists only "%s"', async (filter, expected) => {
  await openWrongNotes({ '2027-01-10': ONE_MISS, '2027-01-11': ONE_MISS });
  await pressControl(/^Today/);
  await pressControl('Resolved: Stem 1?', 'checkbox');
  await pressControl('Back');
  await pressControl(filter, 'radio');
  expect(listFolderLabels()).toEqual([expected]);
});

test('the filter persists across restarts', async () => {
  const services = await openWrongNotes({ '2027-01-11': ONE_MISS });
  await pressControl('Resolved', 'radio');
  await killAndRestartApp(services);
  await openTab('Wrong Notes');
  expect(screen.getByText('No resolved folders yet')).toBeOnTheScreen();
});

test('an item opens to its answer and explanation', async () => {
  await openTodaysFolder(ONE_MISS);
  await pressControl(/^Stem 1/);
  expect(screen.getByLabelText('2. Right, correct answer')).toBeOnTheScreen();
  expect(screen.getByText('Explanation 1.')).toBeOnTheScreen();
});

test('re-solving skips resolved items', async () => {
  await openTodaysFolder(THREE_MISSES);
  await pressControl('Resolved: Stem 1?', 'checkbox');
  await pressControl('Re-solve folder');
  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test('re-solving a resolved folder uses all of its items', async () => {
  await openTodaysFolder(THREE_MISSES);
  for (const number of [1, 2, 3]) await pressControl(`Resolved: Stem ${number}?`, 'checkbox');
  await pressControl('Re-solve folder');
  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

test('deleting the last item removes the folder and returns to the list', async () => {
  await openTodaysFolder(ONE_MISS);
  await pressControl(/^Stem 1/);
  await pressControl('Delete from folder');
  await pressControl('Delete');
  expect(screen.getByText('No wrong answers yet – start practising')).toBeOnTheScreen();
});

test.each([
  ['Delete', 0],
  ['Cancel', 3],
])('"%s" in the folder confirmation leaves %i items', async (button, expected) => {
  const { databaseFile } = await openTodaysFolder(THREE_MISSES);
  await pressControl('Delete folder');
  await pressControl(button);
  expect(databaseFile.queryRows('SELECT * FROM wrongItems')).toHaveLength(expected);
});

test('scenario 19: a toggle stays on screen while the disk is full', async () => {
  const { databaseFile } = await openTodaysFolder(ONE_MISS);
  databaseFile.fillDisk();
  await pressControl('Resolved: Stem 1?', 'checkbox');
  expect(screen.getByText("Couldn't save – free up space")).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('scenario 19: an unsaved toggle is kept when its folder is reopened', async () => {
  const { databaseFile } = await openTodaysFolder(ONE_MISS);
  databaseFile.fillDisk();
  await pressControl('Resolved: Stem 1?', 'checkbox');
  await pressControl('Back');
  await pressControl(/^Today/);
  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('a dialog hides the screen behind it from screen readers', async () => {
  await openTodaysFolder(ONE_MISS);
  await pressControl('Delete folder');
  expect(screen.queryByText('Re-solve folder')).toBeNull();
});

describe('after a content update removes question 1', () => {
  const remainingQuestions = [buildQuestion(2), buildQuestion(3)];

  test('its item is labelled and can be deleted', async () => {
    await openTodaysFolder(THREE_MISSES, remainingQuestions);
    expect(screen.getByText('Question no longer available')).toBeOnTheScreen();
    await pressControl('Delete from folder');
    await pressControl('Delete');
    expect(screen.queryByText('Question no longer available')).toBeNull();
  });

  test('re-solving skips it', async () => {
    await openTodaysFolder(THREE_MISSES, remainingQuestions);
    await pressControl('Re-solve folder');
    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });
});

test('Retry missed after a re-solve resolves the item', async () => {
  await openWrongNotes({ '2027-01-10': ONE_MISS });
  await pressControl(/^Yesterday/);
  await pressControl('Re-solve folder');
  await answerRemainingQuestions([false]);
  await pressControl('Retry missed');
  await answerRemainingQuestions([true]);
  await pressControl('Done');
  expect(screen.getByRole('checkbox')).toBeChecked();
});
