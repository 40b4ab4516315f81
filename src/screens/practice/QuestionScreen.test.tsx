import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { answerQuestion, startSubjectSession } from '../../../test/practiceSteps';
import {
  advanceTime,
  killAndRestartApp,
  pressControl,
  renderApp,
  resizeWindow,
  TABLET_LANDSCAPE_WINDOW,
} from '../../../test/renderApp';
import { buildQuestion } from '../../../test/testContent';

async function openQuestion(fields = {}) {
  const questions = [buildQuestion(1, fields), buildQuestion(2), buildQuestion(3)];
  const services = await renderApp({ content: { questions } });
  await startSubjectSession();
  return services;
}

test('shows the stem and the progress, but no explanation, before an answer', async () => {
  await openQuestion();
  expect(screen.getByText('Stem 1?')).toBeOnTheScreen();
  expect(screen.getByText('1/3')).toBeOnTheScreen();
  expect(screen.queryByText('Explanation 1.')).toBeNull();
});

test('marks the chosen and the correct choice after a wrong answer', async () => {
  await openQuestion();
  await answerQuestion(false);
  expect(screen.getByRole('radio', { name: '1. Wrong, your answer, wrong' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '2. Right, correct answer' })).toBeOnTheScreen();
});

test('announces the verdict to screen readers', async () => {
  await openQuestion();
  await answerQuestion(true);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Correct!');
});

test('locks every choice after an answer', async () => {
  await openQuestion();
  await answerQuestion(true);
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(5);
});

test.each([true, false])('plays the haptic for isCorrect = %s', async (isCorrect) => {
  const services = await openQuestion();
  await answerQuestion(isCorrect);
  expect(services.playAnswerHaptic.mock.calls).toEqual([[isCorrect]]);
});

test('acceptance 4: tapping O when the answer is X highlights X and shows the explanation', async () => {
  await openQuestion({ type: 'ox', choices: [], answer: 1 });
  await pressControl('O. True', 'radio');
  expect(screen.getByRole('radio', { name: 'X. False, correct answer' })).toBeOnTheScreen();
  expect(screen.getByText('Explanation 1.')).toBeOnTheScreen();
});

test('scenario 4: taps on choices 1, 1 and 2 during a slow write store one attempt', async () => {
  const { databaseFile } = await openQuestion();
  databaseFile.beforeStatement = () => new Promise((resolve) => setTimeout(resolve, 100));
  const [firstChoice, secondChoice] = screen.getAllByRole('radio');
  [firstChoice, firstChoice, secondChoice].forEach((choice) => fireEvent.press(choice));
  await advanceTime(5000);
  expect(databaseFile.queryRows('SELECT chosen FROM attempts')).toEqual([{ chosen: 0 }]);
  expect(databaseFile.queryRows('SELECT wrongCount FROM wrongItems')).toEqual([{ wrongCount: 1 }]);
});

test('stores a bookmark', async () => {
  const { databaseFile } = await openQuestion();
  await pressControl('Bookmark this question');
  expect(databaseFile.queryRows('SELECT questionId FROM bookmarks')).toEqual([
    { questionId: 'q-dm-0001' },
  ]);
});

describe('scenario 19: the disk is full during an answer', () => {
  async function answerOnFullDisk() {
    const { databaseFile } = await openQuestion();
    databaseFile.fillDisk();
    await answerQuestion(false);
    return databaseFile;
  }

  test('shows the save error and keeps the answer on screen', async () => {
    await answerOnFullDisk();
    expect(screen.getByText("Couldn't save – free up space")).toBeOnTheScreen();
    expect(screen.getByText('Explanation 1.')).toBeOnTheScreen();
  });

  test('Retry stores the answer once and hides the error', async () => {
    const databaseFile = await answerOnFullDisk();
    await pressControl('Retry');
    databaseFile.freeDisk();
    await pressControl('Retry');
    expect(databaseFile.queryRows('SELECT wrongCount FROM wrongItems')).toEqual([
      { wrongCount: 1 },
    ]);
    expect(screen.queryByText("Couldn't save – free up space")).toBeNull();
  });
});

test('names the answer of a true/false question in words', async () => {
  await renderApp({
    content: { questions: [buildQuestion(1, { type: 'ox', choices: [], answer: 0 })] },
  });
  await startSubjectSession();
  await pressControl('X. False', 'radio');
  expect(screen.getByText('Not quite. The answer is True (O).')).toBeOnTheScreen();
});

test('Send to note is disabled before the answer, which its block would show', async () => {
  await renderApp({ deviceClass: 'tablet' });
  await startSubjectSession();
  expect(screen.getByRole('button', { name: 'Send to note' })).toBeDisabled();
});

describe('I guessed', () => {
  test('is not offered for a wrong answer', async () => {
    await renderApp();
    await startSubjectSession();
    await answerQuestion(false);
    expect(screen.queryByText('I guessed')).toBeNull();
  });

  test('stays checked when the session is resumed', async () => {
    const services = await renderApp();
    await startSubjectSession();
    await answerQuestion(true);
    await pressControl('I guessed', 'checkbox');
    await killAndRestartApp(services);
    await pressControl('Resume');
    expect(screen.getByRole('checkbox', { name: 'I guessed' })).toBeChecked();
  });
});

test('the zoom viewer stays open when rotation moves the stem to its own pane', async () => {
  await openQuestion({ imageAsset: 'dm-curve', imageAlt: 'A curve' });
  await pressControl(/A curve/);
  await resizeWindow(TABLET_LANDSCAPE_WINDOW);
  expect(screen.getByTestId('stem-pane', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Figure')).toBeOnTheScreen();
});
