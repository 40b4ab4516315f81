import times from 'lodash/times';
import {
  BACKUP_V1_TEXT,
  dumpTables,
  restoreBackup,
  startPopulatedRuntime,
} from '../../../test/backupSteps';
import { openNotebook, retainNotebook, seedNotebook } from '../../../test/notebookSteps';
import { buildStroke, CARD_REFERENCE, listStrokes } from '../../../test/noteFixtures';
import { flushPromises, startRuntime } from '../../../test/startRuntime';
import { buildCard, buildContentFiles } from '../../../test/testContent';
import { getDrawingText } from '../../domain/notes/blockDrawing';
import { AUTOSAVE_INTERVAL_MS } from './noteAutosave';
import { buildCoverQuery } from './miniatureQueries';

async function advanceTimers(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

const eraseAll = ({ getElements, showDraft }) =>
  showDraft('note-1', { removed: { strokes: listStrokes(getElements()) } });

test('loads every stroke of a page whose z values repeat across queries', async () => {
  const { databaseFile, loadCurrentPage, getElements } = await seedNotebook({ strokeCount: 450 });
  databaseFile.execute('UPDATE strokes SET z = z / 300');
  await loadCurrentPage();
  expect(listStrokes(getElements()).map(({ id }) => id)).toEqual(times(450, (z) => `stroke-${z}`));
});

test('a second read returns the stored paths, equal to those that the first calculated', async () => {
  const { services, databaseFile, getElements } = await openNotebook({ strokeCount: 3 });
  expect(databaseFile.queryRows('SELECT id FROM strokes WHERE path IS NULL')).toEqual([]);
  const reopened = await retainNotebook(await startRuntime(services));
  await reopened.loadCurrentPage();
  expect(reopened.getElements()).toEqual(getElements());
});

test('a version 1 block gets the text of release 1.0 once, without counting as an edit', async () => {
  const { databaseFile, notes, loadCurrentPage } = await retainNotebook(
    await startPopulatedRuntime(),
  );
  await loadCurrentPage();
  await flushPromises();
  const [{ drawing, updatedAt }] = databaseFile.queryRows(
    `SELECT drawing, updatedAt FROM insertedBlocks JOIN notes ON pageId = notes.id WHERE pageId = 'note-1'`,
  );
  expect(JSON.parse(drawing)).toMatchObject({ width: 744, height: 300.5 });
  expect(getDrawingText(JSON.parse(drawing))).toMatch(
    /^Standards for dental materials · 치과재료 규격/,
  );
  expect(updatedAt).toBe(notes.find(({ id }) => id === 'note-1').updatedAt);
});

test('a block keeps its text and language through a content update', async () => {
  const { services, stores } = await openNotebook();
  await stores.note.getState().sendToNote('note-1', [CARD_REFERENCE], 'ko');
  await flushPromises();
  const readContentFile = buildContentFiles({ cards: [buildCard({ ko: { title: '다른 제목' } })] });
  const { loadCurrentPage, getElements } = await retainNotebook(
    await startRuntime({ ...services, readContentFile }),
  );
  await loadCurrentPage();
  expect(getDrawingText(getElements().blocks[0].drawing)).toMatch(/^경화팽창 .* 쉽게 말하면: /);
});

test('autosaves every 2 s during continuous drawing', async () => {
  const { addLine, countRows } = await openNotebook();
  const storedCounts = [];
  for (let strokeIndex = 0; strokeIndex < 6; strokeIndex += 1) {
    addLine();
    await advanceTimers(700);
    storedCounts.push(countRows('strokes'));
  }
  expect(storedCounts).toEqual([0, 0, 3, 3, 3, 6]);
});

test('writes nothing for a note that is opened and closed', async () => {
  const { databaseFile, releaseNote } = await openNotebook({ strokeCount: 3 });
  databaseFile.beforeStatement = jest.fn();
  releaseNote();
  await advanceTimers(AUTOSAVE_INTERVAL_MS);
  expect(databaseFile.beforeStatement).not.toHaveBeenCalled();
});

test('a release saves without waiting for the autosave, and then unloads the pages', async () => {
  const { notebook, addLine, releaseNote, countRows } = await openNotebook();
  addLine();
  releaseNote();
  await flushPromises();
  expect([countRows('strokes'), notebook.getState().loadedPages.size]).toEqual([1, 0]);
});

test('browsing a long note keeps two pages in memory', async () => {
  const { notebook, showPage } = await openNotebook({ pageCount: 200 });
  for (const number of [2, 3, 4, 200]) await showPage(`page-${number}`);
  expect([...notebook.getState().loadedPages.keys()]).toEqual(['page-4', 'page-200']);
});

test('undoes 50 steps and no more', async () => {
  const { addLine, undo, getElements } = await openNotebook();
  times(52, () => addLine());
  times(52, undo);
  expect(getElements().strokeCount).toBe(2);
});

test('undo returns to the page of a saved edit', async () => {
  const { notebook, addLine, saveNow, showPage, undo, getElements } = await openNotebook({
    pageCount: 4,
  });
  addLine();
  await saveNow();
  for (const number of [2, 3, 4]) await showPage(`page-${number}`);
  undo();
  expect([notebook.getState().pageId, getElements().strokeCount]).toEqual(['note-1', 0]);
});

test('redoes an undone block insertion and stroke', async () => {
  const { addLine, insertCard, undo, redo, getElements } = await openNotebook();
  insertCard();
  addLine();
  const expectedElements = getElements();
  times(2, undo);
  times(2, redo);
  expect(getElements()).toEqual(expectedElements);
});

test('a new stroke clears the redo steps', async () => {
  const { notebook, addLine, undo } = await openNotebook();
  addLine();
  undo();
  addLine();
  expect(notebook.getState().redoStack).toEqual([]);
});

test('a discarded erasure restores the page and stores nothing', async () => {
  const editor = await openNotebook({ strokeCount: 3 });
  eraseAll(editor);
  await advanceTimers(AUTOSAVE_INTERVAL_MS);
  editor.discardDraft();
  expect([editor.getElements().strokeCount, editor.countRows('strokes')]).toEqual([3, 3]);
});

test('an edit during an erasure keeps both', async () => {
  const editor = await openNotebook({ strokeCount: 3 });
  eraseAll(editor);
  editor.insertCard();
  editor.commitDraft();
  expect(editor.getElements()).toMatchObject({ strokeCount: 0, blocks: [CARD_REFERENCE] });
});

test('scenario 9: a block sent to a note that is closed while loading is stored beside its ink', async () => {
  const { stores, releaseNote, countRows } = await seedNotebook({ strokeCount: 3 });
  void stores.note.getState().sendToNote('note-1', [CARD_REFERENCE], 'en');
  releaseNote();
  await flushPromises();
  expect([countRows('strokes'), countRows('insertedBlocks')]).toEqual([3, 1]);
});

test('sending to a note that cannot be read says so', async () => {
  const { stores, databaseFile } = await seedNotebook();
  databaseFile.beforeStatement = () => Promise.reject(new Error('disk I/O error'));
  await stores.note.getState().sendToNote('note-1', [CARD_REFERENCE], 'en');
  expect(stores.notice.getState().notice).toMatch(/nothing was added/);
});

test("a note's miniature shows ink that a full disk has kept from being saved", async () => {
  const editor = await openNotebook();
  editor.databaseFile.fillDisk();
  editor.addLine();
  editor.releaseNote();
  await flushPromises();
  const { inkPaths } = await editor.queryClient.fetchQuery(
    buildCoverQuery(editor, editor.notes[0], 'miniature'),
  );
  expect(inkPaths).toMatchObject([{ path: buildStroke(0).miniaturePath }]);
});

test('scenario 19: edits made across several failed autosaves are each stored once', async () => {
  const { notebook, stores, databaseFile, addLine, undo, releaseNote, getElements } =
    await openNotebook();
  databaseFile.fillDisk();
  addLine(100);
  addLine(200);
  await advanceTimers(AUTOSAVE_INTERVAL_MS);
  undo();
  addLine(300);
  releaseNote();
  await flushPromises();
  expect([notebook.getState().isSaved, getElements().strokeCount]).toEqual([false, 2]);

  databaseFile.freeDisk();
  await stores.write.getState().retryWrites();
  expect(databaseFile.queryRows('SELECT points ->> 1 AS y FROM strokes ORDER BY z')).toEqual([
    { y: 100 },
    { y: 300 },
  ]);
});

test('an autosave that follows the deletion of its note stores nothing', async () => {
  const { stores, addLine, countRows } = await openNotebook();
  addLine();
  stores.note.getState().deleteNote('note-1');
  await advanceTimers(AUTOSAVE_INTERVAL_MS);
  expect(['notes', 'notePages', 'strokes'].map(countRows)).toEqual([0, 0, 0]);
  expect(stores.write.getState().failure).toBeNull();
});

test('an autosave that follows a restore leaves the restored notes unchanged', async () => {
  const { services, stores, restartApp, addLine } = await openNotebook();
  addLine();
  expect(await restoreBackup({ services, stores, restartApp }, BACKUP_V1_TEXT)).toBe(true);
  const restoredTables = dumpTables(services);
  await advanceTimers(AUTOSAVE_INTERVAL_MS);
  expect(dumpTables(services)).toEqual(restoredTables);
});
