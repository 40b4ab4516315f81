import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { seedPages } from '../../../test/noteFixtures';
import { layOutCanvas, openStoredNote, openStoredNotes } from '../../../test/noteSteps';
import { answerQuestion, startSubjectSession } from '../../../test/practiceSteps';
import {
  advanceTime,
  changeAppState,
  killAndRestartApp,
  openTab,
  pressControl,
  TABLET_LANDSCAPE_WINDOW,
  typeText,
} from '../../../test/renderApp';

// The sidebar keeps the tabs reachable from the editor and from a session.
const WITH_SIDEBAR = { window: TABLET_LANDSCAPE_WINDOW };
const STYLUS_BEGIN = { x: 112, y: 212, stylusData: { pressure: 0.64 } };
// Jest runs as iOS, where the Pencil's pressure is calibrated.
const STORED_PRESSURE = 0.8;

async function dispatchStylusEvents(dispatch) {
  const stateManager = { fail: jest.fn(), end: jest.fn() };
  dispatch(getByGestureTestId('stylus').handlers, stateManager);
  await advanceTime(0);
  return stateManager;
}

const buildTouchEvent = (id, x) => ({ changedTouches: [{ id, x, y: 212 }] });

function readNewStrokePoints(databaseFile) {
  return databaseFile
    .queryRows('SELECT points FROM strokes WHERE z > 1')
    .map(({ points }) => JSON.parse(points));
}

async function sendQuestionToNote() {
  await openTab('Practice');
  await startSubjectSession();
  await answerQuestion(true);
  await pressControl('Send to note');
}

describe('with the event order of the native recognizers', () => {
  test.each([
    ['Android', ['onBegin', 'onTouchesDown']],
    ['iOS', ['onTouchesDown', 'onBegin']],
  ])('%s: follows the stylus pointer and not a later palm', async (_platform, callbackNames) => {
    const { databaseFile } = await openStoredNotes();
    await openStoredNote();
    await dispatchStylusEvents((handlers, stateManager) => {
      const events = { onBegin: STYLUS_BEGIN, onTouchesDown: buildTouchEvent(1, 112) };
      callbackNames.forEach((name) => handlers[name](events[name], stateManager));
      handlers.onTouchesDown(buildTouchEvent(0, 700), stateManager);
      handlers.onTouchesMove(buildTouchEvent(0, 720), stateManager);
      handlers.onUpdate({ stylusData: { pressure: NaN } });
      handlers.onTouchesMove(buildTouchEvent(1, 212), stateManager);
      handlers.onFinalize();
    });
    await advanceTime(2000);
    expect(readNewStrokePoints(databaseFile)).toEqual([
      [100, 200, STORED_PRESSURE, 200, 200, STORED_PRESSURE],
    ]);
  });

  test('iOS: a palm fails the stylus recognizer at its first move', async () => {
    await openStoredNotes();
    await openStoredNote();
    const { fail } = await dispatchStylusEvents((handlers, stateManager) => {
      handlers.onTouchesDown(buildTouchEvent(0, 700), stateManager);
      handlers.onBegin({ x: 700, y: 212 });
      handlers.onTouchesMove(buildTouchEvent(0, 701), stateManager);
    });
    expect(fail).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['scenario 8: going to the background', () => changeAppState('background')],
  ['switching tabs', () => openTab('Stats')],
  ['going back', () => pressControl('Back')],
])('%s stores the stroke in progress at once', async (_name, leaveEditor) => {
  const { databaseFile } = await openStoredNotes(WITH_SIDEBAR);
  await openStoredNote();
  await dispatchStylusEvents((handlers) => handlers.onBegin(STYLUS_BEGIN));
  await leaveEditor();
  expect(readNewStrokePoints(databaseFile)).toEqual([[100, 200, STORED_PRESSURE]]);
});

test('draws the stroke in progress in a layer that covers only its tiles', async () => {
  await openStoredNotes();
  await openStoredNote();
  await dispatchStylusEvents((handlers, stateManager) => {
    handlers.onBegin(STYLUS_BEGIN);
    handlers.onTouchesDown(buildTouchEvent(0, 112), stateManager);
    handlers.onTouchesMove(buildTouchEvent(0, 162), stateManager);
  });
  expect(screen.getByTestId('active-stroke', { includeHiddenElements: true })).toHaveStyle({
    left: 12 + 64,
    top: 12 + 192,
    width: 128,
    height: 64,
  });
});

test('offers Retry when the page cannot be read', async () => {
  const { databaseFile } = await openStoredNotes();
  databaseFile.beforeStatement = () => Promise.reject(new Error('disk I/O error'));
  await pressControl(/^Stored, edited/);
  databaseFile.freeDisk();
  await pressControl('Retry');
  await layOutCanvas();
  expect(screen.getByLabelText('Page with 2 strokes')).toBeOnTheScreen();
});

test('inserts a question found by search, with its answer and explanation', async () => {
  await openStoredNotes();
  await openStoredNote();
  await pressControl('Insert a concept or question');
  await pressControl('Questions', 'radio');
  await typeText('Search questions', 'stem 2');
  await pressControl('Stem 2?');
  expect(screen.getByLabelText(/Answer: 2\. Right/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Explanation 2\./)).toBeOnTheScreen();
});

test.each([
  ['concept', 'Concept no longer available'],
  ['question', 'Question no longer available'],
])('a version 1 block says that its %s is gone', async (kind, expectedText) => {
  const { databaseFile } = await openStoredNotes();
  databaseFile.execute(
    `INSERT INTO insertedBlocks VALUES ('b', 'note-1', '${kind}', 'gone', 0, 0, 400, 200, 0, NULL)`,
  );
  await openStoredNote();
  expect(screen.getByLabelText(new RegExp(`^${expectedText}`))).toBeOnTheScreen();
});

test('Back after sending returns to the session, which stays resumable', async () => {
  const services = await openStoredNotes(WITH_SIDEBAR);
  await sendQuestionToNote();
  await openStoredNote();
  expect(screen.getByLabelText(/Answer: 2\. Right/)).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  await killAndRestartApp(services);
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('sending to a new note leaves the note that is open in the Notes tab unchanged', async () => {
  const { databaseFile } = await openStoredNotes(WITH_SIDEBAR);
  await openStoredNote();
  await sendQuestionToNote();
  await pressControl('New note');
  await pressControl('Create note');
  await openTab('Notes');
  expect(screen.getByLabelText('Page with 2 strokes')).toBeOnTheScreen();
  expect(
    databaseFile.queryRows('SELECT title FROM notes JOIN insertedBlocks ON pageId = notes.id'),
  ).toEqual([{ title: '11 January 2027' }]);
});

test('an editor closes when its note is deleted in another tab', async () => {
  await openStoredNotes(WITH_SIDEBAR);
  await sendQuestionToNote();
  await openStoredNote();
  await openTab('Notes');
  await pressControl('Options for Stored');
  await pressControl('Delete note');
  await pressControl('Delete');
  await openTab('Practice');
  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
});

test('sending to the note that is open stores the block beside its new ink', async () => {
  const { databaseFile } = await openStoredNotes(WITH_SIDEBAR);
  await openStoredNote();
  await dispatchStylusEvents((handlers) => handlers.onBegin(STYLUS_BEGIN));
  await sendQuestionToNote();
  await openStoredNote();
  await advanceTime(2000);
  expect(readNewStrokePoints(databaseFile)).toHaveLength(1);
  expect(databaseFile.queryRows('SELECT kind FROM insertedBlocks')).toEqual([{ kind: 'question' }]);
});

test('sends a wrong item to a note', async () => {
  await openStoredNotes(WITH_SIDEBAR);
  await openTab('Practice');
  await startSubjectSession();
  await answerQuestion(false);
  await openTab('Wrong Notes');
  await pressControl(/1 unresolved/);
  await pressControl(/^Stem 1\?/);
  await pressControl('Send to note');
  await openStoredNote();
  expect(screen.getByLabelText(/Answer: 2\. Right/)).toBeOnTheScreen();
});

test('sends a whole Wrong Notes folder in one step', async () => {
  const { databaseFile } = await openStoredNotes(WITH_SIDEBAR);
  await openTab('Practice');
  await startSubjectSession();
  await answerQuestion(false);
  await pressControl('Next');
  await answerQuestion(false);
  await openTab('Wrong Notes');
  await pressControl(/2 unresolved/);
  await pressControl('Send folder to note');
  await openStoredNote();
  expect(databaseFile.queryRows('SELECT refId FROM insertedBlocks')).toHaveLength(2);
  await pressControl('Undo');
  expect(screen.queryAllByTestId('note-block')).toEqual([]);
});

test('moves a page to a typed number, and refuses one outside the note', async () => {
  const { databaseFile } = await openStoredNotes();
  seedPages(databaseFile, 3);
  await openStoredNote();
  await pressControl('Options for page 1');
  await pressControl('Move to…');
  await typeText('New page number', '4');
  expect(screen.getByText('Enter a number from 1 to 3')).toBeOnTheScreen();
  await typeText('New page number', '3');
  await pressControl('Move page');
  expect(screen.getByText(/Page 3 of 3/)).toBeOnTheScreen();
});
