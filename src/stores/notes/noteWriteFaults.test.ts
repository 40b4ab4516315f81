import {
  buildLine,
  CARD_REFERENCE,
  listStrokes,
  NOTE_SETTINGS,
  seedNote,
} from '../../../test/noteFixtures';
import { flushPromises, startRuntime } from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';
import { expectAtomicWrite } from '../../../test/writeFaults';
import { buildNotesQuery } from './notesQuery';

/** Opens a stored note that has two strokes and two blocks. */
async function prepareRuntime() {
  const runtime = await startRuntime(await createTestServices());
  seedNote(runtime.services.databaseFile, 2);
  const { note } = runtime.stores;
  const notes = await runtime.queryClient.fetchQuery(buildNotesQuery(runtime));
  const page = note.getState().getPageStore('note-1');
  const { retainContent, loadContent, insertBlock, flushEdits } = page.getState();
  retainContent();
  await loadContent();
  insertBlock(CARD_REFERENCE);
  insertBlock(CARD_REFERENCE);
  flushEdits();
  await flushPromises();
  return { ...runtime, notes, note: note.getState(), page: page.getState() };
}

const WRITE_OPERATIONS = {
  'creating a note': ({ note }) => note.createNote(NOTE_SETTINGS),
  'changing the settings of a note': ({ note }) => note.updateNote('note-1', NOTE_SETTINGS),
  'deleting a note': ({ note }) => note.deleteNote('note-1'),
  'saving a thumbnail': ({ note, notes }) => note.saveThumbnail(notes[0], 'file:///capture.png'),
  'an autosave with every kind of edit': ({ page }) => {
    const [movedBlock, removedBlock] = page.elements.blocks;
    page.showDraft({
      strokes: { removed: listStrokes(page.elements).slice(0, 1), added: [] },
      blocks: { removed: [movedBlock], added: [{ ...movedBlock, x: 0 }] },
    });
    page.commitDraft();
    page.addStroke(buildLine());
    page.insertBlock(CARD_REFERENCE);
    page.removeBlock(removedBlock);
    page.flushEdits();
  },
};

test.each(Object.entries(WRITE_OPERATIONS))(
  'scenario 19: after a failure at any statement of %s, nothing is stored until Retry stores it once',
  (_name, operation) => expectAtomicWrite(prepareRuntime, operation),
);
