import * as fc from 'fast-check';
import times from 'lodash/times';
import { exportBackup, restoreBackup } from '../../../test/backupSteps';
import { openNotebook, retainNotebook } from '../../../test/notebookSteps';
import { buildTape, CARD_REFERENCE } from '../../../test/noteFixtures';
import { flushPromises, startRuntime } from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';

const listStoredPageIds = ({ databaseFile }) =>
  databaseFile.queryRows('SELECT id FROM notePages ORDER BY position').map(({ id }) => id);

async function readAllPages({ readPageIds, readScene }) {
  const pageIds = await readPageIds();
  return Promise.all(pageIds.map(async (pageId) => [pageId, await readScene(pageId, 'full')]));
}

test('a duplicate follows its page, with copies of its items', async () => {
  const editor = await openNotebook({ strokeCount: 2, pageCount: 2 });
  editor.insertCard();
  editor.duplicatePage();
  await editor.saveNow();
  expect(listStoredPageIds(editor)).toEqual([
    'note-1',
    editor.notebook.getState().pageId,
    'page-2',
  ]);
  expect(['strokes', 'insertedBlocks'].map(editor.countRows)).toEqual([5, 2]);
});

test('undo restores a deleted page after it was saved, in its position', async () => {
  const editor = await openNotebook({ pageCount: 3 });
  await editor.showPage('page-2');
  editor.deletePage();
  await editor.saveNow();
  expect([editor.notebook.getState().pageId, editor.countRows('strokes')]).toEqual(['note-1', 1]);
  editor.undo();
  await editor.saveNow();
  expect(listStoredPageIds(editor)).toEqual(['note-1', 'page-2', 'page-3']);
  expect(editor.countRows('strokes')).toBe(2);
});

test('the only page cannot be deleted', async () => {
  const { notebook, deletePage } = await openNotebook();
  deletePage();
  expect(notebook.getState().pageIds).toEqual(['note-1']);
});

test('moving a page counts as an edit of the note', async () => {
  const editor = await openNotebook({ pageCount: 3 });
  editor.movePage(2);
  await editor.saveNow();
  expect(listStoredPageIds(editor)).toEqual(['page-2', 'page-3', 'note-1']);
  expect(editor.databaseFile.queryRows('SELECT updatedAt FROM notes')).toEqual([
    { updatedAt: Date.now() },
  ]);
});

test('accepts page 200 and refuses the next with a notice', async () => {
  const { notebook, stores, appendPage } = await openNotebook({ pageCount: 199 });
  times(2, appendPage);
  expect(notebook.getState().pageIds).toHaveLength(200);
  expect(stores.notice.getState().notice).toMatch(/up to 200 pages/);
});

test('sent blocks start on the last page and continue on new ones', async () => {
  const { notebook, stores, databaseFile } = await openNotebook({ pageCount: 2 });
  await stores.note.getState().sendToNote(
    'note-1',
    times(6, () => CARD_REFERENCE),
    'en',
  );
  await flushPromises();
  const positions = databaseFile.queryRows(
    'SELECT DISTINCT position FROM insertedBlocks JOIN notePages ON pageId = notePages.id ORDER BY 1',
  );
  expect(positions).toEqual([{ position: 1 }, { position: 2 }]);
  expect(notebook.getState()).toMatchObject({ pageId: 'page-2', undoStack: { length: 1 } });
});

test('blocks that would need page 201 are refused together', async () => {
  const { stores, countRows } = await openNotebook({ pageCount: 200 });
  await stores.note.getState().sendToNote(
    'note-1',
    times(6, () => CARD_REFERENCE),
    'en',
  );
  await flushPromises();
  expect([countRows('insertedBlocks'), countRows('notePages')]).toEqual([0, 200]);
});

test('after any series of commands, a restored backup holds the pages that the editor showed', () => {
  const commands = {
    addLine: (editor) => editor.addLine(),
    addTape: (editor, index) =>
      editor.editPage({
        added: { tapes: [buildTape(editor.getElements().tapes.length, { id: `t-${index}` })] },
      }),
    openFirstPage: (editor) => editor.openPage(editor.notebook.getState().pageIds[0]),
    moveToFront: (editor) => editor.movePage(0),
  };
  const plainNames = [
    'insertCard',
    'appendPage',
    'insertPage',
    'duplicatePage',
    'deletePage',
    'undo',
    'redo',
    'saveNow',
  ];
  const commandNames = fc.array(fc.constantFrom(...Object.keys(commands), ...plainNames), {
    maxLength: 25,
    size: 'max',
  });
  return fc.assert(
    fc.asyncProperty(commandNames, async (names) => {
      const editor = await openNotebook({ strokeCount: 2, pageCount: 3 });
      for (const [index, name] of names.entries()) {
        await (name in commands ? commands[name](editor, index) : editor[name]());
        await editor.loadCurrentPage();
      }
      const expectedPages = await readAllPages(editor);
      await editor.saveNow();
      const services = await createTestServices();
      await restoreBackup(await startRuntime(services), await exportBackup(editor));
      expect(await readAllPages(await retainNotebook(await startRuntime(services)))).toEqual(
        expectedPages,
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});
