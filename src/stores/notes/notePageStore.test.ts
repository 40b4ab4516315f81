import times from 'lodash/times';
import { BACKUP_V1_TEXT, dumpTables, restoreBackup } from '../../../test/backupSteps';
import { buildLine, CARD_REFERENCE, listStrokes, seedNote } from '../../../test/noteFixtures';
import { flushPromises, startRuntime } from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';
import { AUTOSAVE_INTERVAL_MS } from './notePageStore';
import { buildNotesQuery } from './notesQuery';

async function retainPage(strokeCount = 0) {
  const services = await createTestServices();
  const runtime = await startRuntime(services);
  const { stores } = runtime;
  const { databaseFile } = services;
  seedNote(databaseFile, strokeCount);
  await runtime.queryClient.fetchQuery(buildNotesQuery(runtime));
  const page = stores.note.getState().getPageStore('note-1');
  const releasePage = page.getState().retainContent();
  const countRows = (table) => databaseFile.queryRows(`SELECT * FROM ${table}`).length;
  return { ...page.getState(), page, services, stores, databaseFile, releasePage, countRows };
}

async function openPage(strokeCount = 0) {
  const context = await retainPage(strokeCount);
  await context.loadContent();
  return context;
}

async function advanceTimers(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

test('loads every stroke of a page whose z values repeat across queries', async () => {
  const { page, databaseFile, loadContent } = await retainPage(450);
  databaseFile.execute('UPDATE strokes SET z = z / 300');
  await loadContent();
  expect(listStrokes(page.getState().elements).map(({ id }) => id)).toEqual(
    times(450, (z) => `stroke-${z}`),
  );
});

test('autosaves every 2 s during continuous drawing', async () => {
  const { addStroke, countRows } = await openPage();
  const storedCounts = [];
  for (let strokeIndex = 0; strokeIndex < 6; strokeIndex += 1) {
    addStroke(buildLine());
    await advanceTimers(700);
    storedCounts.push(countRows('strokes'));
  }
  expect(storedCounts).toEqual([0, 0, 3, 3, 3, 6]);
});

test('writes nothing for a page that is opened and closed', async () => {
  const { databaseFile, releasePage } = await openPage(3);
  databaseFile.beforeStatement = jest.fn();
  releasePage();
  await advanceTimers(AUTOSAVE_INTERVAL_MS);
  expect(databaseFile.beforeStatement).not.toHaveBeenCalled();
});

test('saves on release without waiting for the autosave', async () => {
  const { addStroke, releasePage, countRows } = await openPage();
  addStroke(buildLine());
  releasePage();
  await flushPromises();
  expect(countRows('strokes')).toBe(1);
});

test('unloads the elements of a released page once they are saved', async () => {
  const { page, addStroke, releasePage } = await openPage();
  addStroke(buildLine());
  releasePage();
  await flushPromises();
  expect(page.getState().elements).toBeNull();
});

test('undoes 50 steps and no more', async () => {
  const { page, addStroke, undo } = await openPage();
  times(52, () => addStroke(buildLine()));
  times(52, undo);
  expect(page.getState().elements.strokeCount).toBe(2);
});

test('redoes an undone block insertion and stroke', async () => {
  const { page, addStroke, insertBlock, undo, redo } = await openPage();
  insertBlock(CARD_REFERENCE);
  addStroke(buildLine());
  const expectedElements = page.getState().elements;
  times(2, undo);
  times(2, redo);
  expect(page.getState().elements).toEqual(expectedElements);
});

test('a new stroke clears the redo steps', async () => {
  const { page, addStroke, undo } = await openPage();
  addStroke(buildLine());
  undo();
  addStroke(buildLine());
  expect(page.getState().redoStack).toEqual([]);
});

test('a discarded erasure restores the page and stores nothing', async () => {
  const { page, showDraft, discardDraft, countRows } = await openPage(3);
  showDraft({ strokes: { removed: listStrokes(page.getState().elements), added: [] } });
  await advanceTimers(AUTOSAVE_INTERVAL_MS);
  discardDraft();
  expect(page.getState().elements.strokeCount).toBe(3);
  expect(countRows('strokes')).toBe(3);
});

test('an edit during an erasure keeps both', async () => {
  const { page, showDraft, insertBlock, commitDraft } = await openPage(3);
  showDraft({ strokes: { removed: listStrokes(page.getState().elements), added: [] } });
  insertBlock(CARD_REFERENCE);
  commitDraft();
  expect(page.getState().elements).toMatchObject({ strokeCount: 0, blocks: [CARD_REFERENCE] });
});

test('scenario 9: a block sent to a page that is closed while loading is stored beside its ink', async () => {
  const { insertBlock, loadContent, releasePage, countRows } = await retainPage(3);
  insertBlock(CARD_REFERENCE);
  void loadContent();
  releasePage();
  await flushPromises();
  expect([countRows('strokes'), countRows('insertedBlocks')]).toEqual([3, 1]);
});

test('scenario 19: edits made across several failed autosaves are each stored once', async () => {
  const { page, stores, databaseFile, addStroke, undo, releasePage } = await openPage();
  databaseFile.fillDisk();
  addStroke(buildLine(100));
  addStroke(buildLine(200));
  await advanceTimers(AUTOSAVE_INTERVAL_MS);
  undo();
  addStroke(buildLine(300));
  releasePage();
  await flushPromises();
  expect(page.getState()).toMatchObject({ isSaved: false, elements: { strokeCount: 2 } });

  databaseFile.freeDisk();
  await stores.write.getState().retryWrites();
  expect(databaseFile.queryRows('SELECT points ->> 1 AS y FROM strokes ORDER BY z')).toEqual([
    { y: 100 },
    { y: 300 },
  ]);
});

test('an autosave that follows the deletion of its note stores nothing', async () => {
  const { stores, addStroke, countRows } = await openPage();
  addStroke(buildLine());
  stores.note.getState().deleteNote('note-1');
  await advanceTimers(AUTOSAVE_INTERVAL_MS);
  expect([countRows('notes'), countRows('strokes')]).toEqual([0, 0]);
  expect(stores.write.getState().failure).toBeNull();
});

test('an autosave that follows a restore leaves the restored notes unchanged', async () => {
  const { services, stores, addStroke } = await openPage();
  addStroke(buildLine());
  expect(await restoreBackup({ services, stores }, BACKUP_V1_TEXT)).toBe(true);
  const restoredTables = dumpTables(services);
  await advanceTimers(AUTOSAVE_INTERVAL_MS);
  expect(dumpTables(services)).toEqual(restoredTables);
});
