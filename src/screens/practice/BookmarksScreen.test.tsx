import { fireEvent, screen } from '@testing-library/react-native';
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
import { buildContentFiles, buildQuestion } from '../../../test/testContent';

/** Bookmarks question 1, restarts with `questions` as the content if given, and opens the list. */
async function openBookmarks(questions = undefined) {
  const services = await renderApp();
  await startSubjectSession();
  await pressControl('Bookmark this question');
  services.readContentFile = buildContentFiles({ questions });
  await killAndRestartApp(services);
  await pressControl('Bookmarks, 1 saved');
}

test('starts a session of the bookmarked questions', async () => {
  await openBookmarks();
  await pressControl('Practise bookmarks');
  expect(screen.getByText('Stem 1?')).toBeOnTheScreen();
  expect(screen.getByText('1/1')).toBeOnTheScreen();
});

test('removing the last bookmark shows the empty state', async () => {
  await openBookmarks();
  await pressControl('Remove bookmark');
  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

test('a bookmark of a removed question is labelled and offers no session', async () => {
  await openBookmarks([buildQuestion(2)]);
  expect(screen.getByText('Question no longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Practise bookmarks')).toBeNull();
});

describe('Undo after removing the older of two bookmarks', () => {
  let services;
  let expectedRows;
  const readBookmarks = () =>
    services.databaseFile.queryRows('SELECT * FROM bookmarks ORDER BY createdAt');

  beforeEach(async () => {
    services = await renderApp();
    await startSubjectSession();
    await pressControl('Bookmark this question');
    await answerQuestion(true);
    await pressControl('Next');
    await pressControl('Bookmark this question');
    await pressControl('Leave session');
    await pressControl('Bookmarks, 2 saved');
    expectedRows = readBookmarks();
    fireEvent.press(screen.getAllByRole('button', { name: 'Remove bookmark' })[1]);
    await advanceTime();
    await pressControl('Undo');
  });

  test('returns it to its position in the list', () => {
    expect(screen.getAllByText(/^Stem/).map(({ props }) => props.children)).toEqual([
      'Stem 2?',
      'Stem 1?',
    ]);
  });

  test('stores it with its original time', () => {
    expect(readBookmarks()).toEqual(expectedRows);
  });
});

describe('a missed question can be bookmarked', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await startSubjectSession();
    await answerRemainingQuestions([true, false, true]);
  });

  const readBookmarkedIds = () =>
    services.databaseFile.queryRows('SELECT questionId FROM bookmarks');

  test("in a session's result", async () => {
    await pressControl('Bookmark this question');
    expect(readBookmarkedIds()).toEqual([{ questionId: 'q-dm-0002' }]);
  });

  test('in Wrong Notes', async () => {
    await pressControl('Back to home');
    await openTab('Wrong Notes');
    await pressControl(/^Today/);
    await pressControl('Bookmark this question');
    expect(readBookmarkedIds()).toEqual([{ questionId: 'q-dm-0002' }]);
  });
});
