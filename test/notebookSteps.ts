import { getNextStrokeZ } from '../src/domain/notes/pageElements';
import { createBlockSources } from '../src/stores/notes/blockSources';
import { selectCurrentElements } from '../src/stores/notes/notebookState';
import { createNoteCanvasStore } from '../src/stores/notes/noteCanvasStore';
import { buildNotesQuery } from '../src/stores/notes/notesQuery';
import { createPageCommands } from '../src/stores/notes/pageCommands';
import { buildLine, buildStroke, CARD_REFERENCE, seedNote, seedPages } from './noteFixtures';
import { flushPromises, startRuntime } from './startRuntime';
import { createTestServices } from './testServices';

/** Retains "note-1" as an editor would, and returns its store, actions and some shortcuts. */
export async function retainNotebook(runtime) {
  const { services, stores, content } = runtime;
  const { databaseFile } = services;
  const notes = await runtime.queryClient.fetchQuery(buildNotesQuery(runtime));
  const notebook = stores.note.getState().getNotebook('note-1');
  const commands = createPageCommands(notebook, services.createId);
  const getElements = () => selectCurrentElements(notebook.getState());
  const editPage = (edit) =>
    notebook
      .getState()
      .commitEdit({ pageEdits: [{ ...edit, pageId: notebook.getState().pageId }] });
  return {
    ...runtime,
    ...notebook.getState(),
    ...commands,
    notes,
    notebook,
    databaseFile,
    getElements,
    editPage,
    releaseNote: notebook.getState().retainNote(),
    countRows: (table) => databaseFile.queryRows(`SELECT id FROM ${table}`).length,
    addLine(y = 100) {
      const fields = { ...buildLine(y), id: services.createId() };
      editPage({ added: { strokes: [buildStroke(getNextStrokeZ(getElements()), fields)] } });
    },
    insertCard: () => commands.insertBlocks(createBlockSources(content, 'en', [CARD_REFERENCE])),
    async showPage(pageId) {
      notebook.getState().openPage(pageId);
      await notebook.getState().loadCurrentPage();
      await flushPromises();
    },
    async saveNow() {
      notebook.getState().flushEdits();
      await flushPromises();
    },
  };
}

export async function seedNotebook({ strokeCount = 0, pageCount = 1, ...serviceOptions } = {}) {
  const runtime = await startRuntime(await createTestServices(serviceOptions));
  seedNote(runtime.services.databaseFile, strokeCount);
  if (pageCount > 1) seedPages(runtime.services.databaseFile, pageCount);
  return retainNotebook(runtime);
}

export async function openNotebook(options = {}) {
  const editor = await seedNotebook(options);
  await editor.loadCurrentPage();
  await flushPromises();
  return editor;
}

/** Converts a page point for the canvas of `openCanvas`. */
export const toCanvasPoint = ([x, y]) => ({ x: x + 12, y: y + 12, pressure: 0.5 });

/** The canvas shows the page at scale 1, with its corner at (12, 12). */
export async function openCanvas(options = {}) {
  const editor = await openNotebook(options);
  const canvas = createNoteCanvasStore(editor, editor.notebook);
  const { arbiter, connectStores, resizeCanvas } = canvas.getState();
  connectStores();
  resizeCanvas({ width: 864, height: 1212 });
  return {
    ...editor,
    ...editor.stores.noteTool.getState(),
    ...arbiter,
    canvas,
    dragStylus(start, ...points) {
      arbiter.pressStylus(toCanvasPoint(start));
      points.forEach((point) => arbiter.moveStylus(toCanvasPoint(point)));
      arbiter.releaseStylus();
    },
    /** Each argument holds the positions of all fingers at one time. */
    dragFingers(...steps) {
      const touchSteps = steps.map((points) =>
        points.map((point, id) => ({ id, ...toCanvasPoint(point) })),
      );
      arbiter.pressTouches(touchSteps[0]);
      touchSteps.slice(1).forEach(arbiter.moveTouches);
      arbiter.releaseTouches(touchSteps.at(-1));
    },
  };
}
