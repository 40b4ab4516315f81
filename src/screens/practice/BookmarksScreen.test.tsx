import { screen } from '@testing-library/react-native';
import { startSubjectSession } from '../../../test/practiceSteps';
import { killAndRestartApp, press, renderApp } from '../../../test/renderApp';
import { buildContentFiles, buildQuestion } from '../../../test/testContent';

/** Bookmarks question 1, restarts with `questions` as the content if given, and opens the list. */
async function openBookmarks(questions = undefined) {
  const services = await renderApp();
  await startSubjectSession();
  await press('Bookmark this question');
  services.readContentFiles = () => buildContentFiles({ questions });
  await killAndRestartApp(services);
  await press('Bookmarks, 1 saved');
}

test('starts a session of the bookmarked questions', async () => {
  await openBookmarks();
  await press('Practise bookmarks');
  expect(screen.getByText('Stem 1?')).toBeOnTheScreen();
  expect(screen.getByText('1/1')).toBeOnTheScreen();
});

test('removing the last bookmark shows the empty state', async () => {
  await openBookmarks();
  await press('Remove bookmark');
  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

test('a bookmark of a removed question is labelled and offers no session', async () => {
  await openBookmarks([buildQuestion(2)]);
  expect(screen.getByText('Question no longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Practise bookmarks')).toBeNull();
});
