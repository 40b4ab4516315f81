import { screen } from '@testing-library/react-native';
import { seedNote } from '../../../test/noteFixtures';
import { openStoredNotes, TABLET_OPTIONS } from '../../../test/noteSteps';
import { startSubjectSession } from '../../../test/practiceSteps';
import {
  advanceTime,
  changeAppState,
  killAndRestartApp,
  openTab,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';

async function openNewNoteDialog() {
  const services = await renderApp(TABLET_OPTIONS);
  await openTab('Notes');
  await pressControl('New note');
  return services;
}

async function renameStoredNote(title) {
  await pressControl('Options for Stored');
  await pressControl('Rename');
  await typeText('Title', title);
  await pressControl('Save');
}

test("a note's title is drawn in the font for users' text", async () => {
  await openStoredNotes();
  expect(screen.getByText('Stored')).toHaveStyle({ fontFamily: 'Pretendard-Bold' });
});

test('a phone shows nothing of Notes although the database holds one', async () => {
  const services = await renderApp();
  seedNote(services.databaseFile);
  await killAndRestartApp(services);
  expect(screen.queryByRole('tab', { name: 'Notes' })).toBeNull();
  await startSubjectSession();
  expect(screen.queryByRole('button', { name: 'Send to note' })).toBeNull();
});

test('shows the empty state before the first note', async () => {
  await renderApp(TABLET_OPTIONS);
  await openTab('Notes');
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('creates a note titled with the date, on the chosen paper, and opens it', async () => {
  const { databaseFile } = await openNewNoteDialog();
  await pressControl('Dot', 'radio');
  await pressControl('Black', 'radio');
  await pressControl('Create note');
  expect(databaseFile.queryRows('SELECT title, paper, background FROM notes')).toEqual([
    { title: '11 January 2027', paper: 'dot', background: 'black' },
  ]);
  expect(screen.getByRole('radio', { name: 'White ink' })).toBeChecked();
});

test.each([
  [' ', 'Enter a title'],
  ['\u200B', 'Enter a title'],
  ['석'.repeat(61), 'Use 60 characters or fewer'],
])('refuses the title %j', async (title, expectedMessage) => {
  await openNewNoteDialog();
  await typeText('Title', title);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create note' })).toBeDisabled();
});

test('scenario 19: a note created on a full disk stays listed, and Retry stores it once', async () => {
  const { databaseFile } = await openNewNoteDialog();
  databaseFile.fillDisk();
  await pressControl('Create note');
  await pressControl('Back');
  expect(screen.getByText('Today, 12:00')).toBeOnTheScreen();
  databaseFile.freeDisk();
  await pressControl('Retry');
  expect(databaseFile.queryRows('SELECT * FROM notes')).toHaveLength(1);
});

test('renames a note and keeps its strokes', async () => {
  const { databaseFile } = await openStoredNotes();
  await renameStoredNote(' Waxes ');
  expect(screen.getByText('Waxes')).toBeOnTheScreen();
  expect(
    databaseFile.queryRows('SELECT title FROM notes JOIN strokes ON pageId = notes.id'),
  ).toEqual([{ title: 'Waxes' }, { title: 'Waxes' }]);
});

test('generates the thumbnail of a restored note without changing its edit time', async () => {
  const { databaseFile, thumbnailStorage } = await openStoredNotes();
  expect(databaseFile.queryRows('SELECT updatedAt, thumbnailPath FROM notes')).toEqual([
    { updatedAt: 0, thumbnailPath: [...thumbnailStorage.paths][0] },
  ]);
});

test('replaces the thumbnail file after a change', async () => {
  const { thumbnailStorage } = await openStoredNotes();
  const [originalPath] = thumbnailStorage.paths;
  await renameStoredNote('Waxes');
  await advanceTime();
  expect([...thumbnailStorage.paths]).toEqual([expect.not.stringContaining(originalPath)]);
});

test('defers a capture until the app is in the foreground', async () => {
  const { thumbnailStorage } = await openStoredNotes();
  const originalPaths = [...thumbnailStorage.paths];
  await changeAppState('background');
  await renameStoredNote('Waxes');
  await advanceTime();
  expect([...thumbnailStorage.paths]).toEqual(originalPaths);
  await changeAppState('active');
  await advanceTime();
  expect([...thumbnailStorage.paths]).not.toEqual(originalPaths);
});

test('a failed capture is not repeated and leaves the note usable', async () => {
  const captureView = jest.fn().mockRejectedValue(new Error('The view cannot be captured'));
  await openStoredNotes({ captureView });
  await advanceTime(5000);
  expect(captureView).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: /^Stored, edited/ })).toBeOnTheScreen();
});

test('deletes a note with its strokes and thumbnail only after confirmation', async () => {
  const { databaseFile, thumbnailStorage } = await openStoredNotes();
  await pressControl('Options for Stored');
  await pressControl('Delete note');
  expect(databaseFile.queryRows('SELECT * FROM strokes')).toHaveLength(2);
  await pressControl('Delete');
  expect(databaseFile.queryRows('SELECT id FROM notes UNION SELECT id FROM strokes')).toEqual([]);
  expect(thumbnailStorage.paths.size).toBe(0);
});

test('renaming without a change is no edit', async () => {
  const { databaseFile } = await openStoredNotes();
  await renameStoredNote(' Stored ');
  expect(databaseFile.queryRows('SELECT updatedAt FROM notes')).toEqual([{ updatedAt: 0 }]);
});
