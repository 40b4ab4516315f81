import { openNotebook, seedNotebook } from '../../../test/notebookSteps';
import { buildTape, listStrokes, NOTE_SETTINGS } from '../../../test/noteFixtures';
import { flushPromises } from '../../../test/startRuntime';
import { expectAtomicWrite, expectOrderedRetry } from '../../../test/writeFaults';

/** Opens a stored note of three pages, whose first has two strokes, two blocks and a tape. */
async function prepareEditor() {
  const editor = await openNotebook({ strokeCount: 2, pageCount: 3 });
  editor.insertCard();
  editor.insertCard();
  editor.editPage({ added: { tapes: [buildTape(0)] } });
  await editor.saveNow();
  return { ...editor, note: editor.stores.note.getState() };
}

const NOTE_OPERATIONS = {
  'creating a note': ({ note }) => note.createNote(NOTE_SETTINGS),
  'changing the settings of a note': ({ note }) => note.updateNote('note-1', NOTE_SETTINGS),
  'deleting a note': ({ note }) => note.deleteNote('note-1'),
  'saving a thumbnail': ({ note, notes }) => note.saveThumbnail(notes[0], 'file:///capture.png'),
};

const EDITS = {
  'an autosave with every kind of item'({ getElements, editPage, addLine, insertCard }) {
    const { blocks, tapes } = getElements();
    editPage({
      removed: { strokes: listStrokes(getElements()).slice(0, 1), blocks, tapes },
      added: { blocks: [{ ...blocks[0], x: 0 }], tapes: [buildTape(1)] },
    });
    addLine();
    insertCard();
  },
  'adding a page': ({ appendPage }) => appendPage(),
  'duplicating a page': ({ duplicatePage }) => duplicatePage(),
  'moving a page': ({ movePage }) => movePage(2),
  'deleting a page': ({ deletePage }) => deletePage(),
  'inserting blocks on new pages': ({ insertBlocks, getElements }) =>
    insertBlocks(Array(8).fill(getElements().blocks[0])),
};

const TITLE =
  'scenario 19: after a failure at any statement of %s, nothing is stored until Retry stores it once';

test.each(Object.entries(NOTE_OPERATIONS))(TITLE, (_name, operation) =>
  expectAtomicWrite(prepareEditor, operation),
);

test.each(Object.entries(EDITS))(TITLE, (_name, applyEdit) =>
  expectAtomicWrite(prepareEditor, (editor) => {
    applyEdit(editor);
    editor.flushEdits();
  }),
);

test('a failure at any statement of undoing a page deletion loses nothing', () =>
  expectAtomicWrite(
    async () => {
      const editor = await prepareEditor();
      editor.deletePage();
      await editor.saveNow();
      return editor;
    },
    ({ undo, flushEdits }) => {
      undo();
      flushEdits();
    },
  ));

test('storing the paths that the first read of a page derives is atomic', () =>
  expectAtomicWrite(
    async () => {
      const editor = await seedNotebook({ strokeCount: 2 });
      editor.databaseFile.fillDisk();
      await editor.loadCurrentPage();
      await flushPromises();
      editor.databaseFile.freeDisk();
      return editor;
    },
    // The read has queued the write, so only the write's statements fail.
    ({ write }) => write.getState().retryWrites(),
  ));

function appendAndSavePage({ appendPage, flushEdits }) {
  appendPage();
  flushEdits();
}

test('a retry of adding a page does not delete a later page', () =>
  expectOrderedRetry(prepareEditor, appendAndSavePage, appendAndSavePage));

test('a retry of an edit does not restore a deleted note', () =>
  expectOrderedRetry(
    prepareEditor,
    NOTE_OPERATIONS['changing the settings of a note'],
    NOTE_OPERATIONS['deleting a note'],
  ));
