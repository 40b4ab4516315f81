import range from 'lodash/range';
import { CARD_REFERENCE, listStrokes, seedNote } from '../../../test/noteFixtures';
import { startRuntime } from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';
import { createNoteCanvasStore } from './noteCanvasStore';

/** The canvas shows the page at scale 1, with its corner at (12, 12). */
async function openCanvas(strokeCount = 0) {
  const services = await createTestServices();
  const runtime = await startRuntime(services);
  seedNote(services.databaseFile, strokeCount);
  const page = runtime.stores.note.getState().getPageStore('note-1');
  page.getState().retainContent();
  await page.getState().loadContent();
  const canvas = createNoteCanvasStore(runtime, page);
  canvas.getState().resizeCanvas({ width: 864, height: 1212 });
  return { ...canvas.getState().arbiter, stores: runtime.stores, page, canvas };
}

const buildPoint = (x) => ({ x: x + 12, y: 112, pressure: 0.5 });

test('stores a stroke with the selected colour and width, in page units', async () => {
  const { stores, page, pressStylus, releaseStylus } = await openCanvas();
  stores.noteTool.getState().selectPenColor('red');
  stores.noteTool.getState().selectPenSize('thick');
  pressStylus(buildPoint(50));
  releaseStylus();
  expect(listStrokes(page.getState().elements)).toMatchObject([
    { tool: 'pen', color: '#C81E1E', width: 6.5, points: [50, 100, 0.5] },
  ]);
});

test('a press beside the page draws nothing', async () => {
  const { page, pressStylus, releaseStylus } = await openCanvas();
  pressStylus(buildPoint(-5));
  releaseStylus();
  expect(page.getState().elements.strokeCount).toBe(0);
});

test('a sample of a long stroke replaces only its last segment', async () => {
  const { canvas, pressStylus, moveStylus } = await openCanvas();
  pressStylus(buildPoint(0));
  range(1, 500).forEach((x) => moveStylus(buildPoint(x)));
  const previousSegments = canvas.getState().activeStroke.segments;
  moveStylus(buildPoint(500));
  const changedSegments = canvas
    .getState()
    .activeStroke.segments.filter((segment) => !previousSegments.includes(segment));
  expect(changedSegments).toHaveLength(1);
  expect(changedSegments[0].points.length).toBeLessThanOrEqual(240);
});

test('a second finger restores what the first one erased', async () => {
  const { stores, page, pressTouches } = await openCanvas(1);
  stores.noteTool.getState().selectTool('eraser');
  pressTouches([{ id: 0, ...buildPoint(100) }]);
  expect(page.getState().elements.strokeCount).toBe(0);
  pressTouches([{ id: 1, ...buildPoint(300) }]);
  expect(page.getState()).toMatchObject({ elements: { strokeCount: 1 }, undoStack: [] });
});

test('accepts stroke 5,000 and refuses the next with a notice', async () => {
  const { stores, page, pressStylus, releaseStylus } = await openCanvas(4999);
  for (const x of [10, 20]) {
    pressStylus(buildPoint(x));
    releaseStylus();
  }
  expect(page.getState().elements.strokeCount).toBe(5000);
  expect(stores.notice.getState().notice).toBe('No room for another stroke on this page');
});

test('refuses a stroke when an undo fills the page while it is drawn', async () => {
  const { page, pressStylus, releaseStylus } = await openCanvas(5000);
  const { elements, showDraft, commitDraft, undo } = page.getState();
  showDraft({ strokes: { removed: listStrokes(elements).slice(0, 1), added: [] } });
  commitDraft();
  pressStylus(buildPoint(10));
  undo();
  releaseStylus();
  expect(page.getState().elements.strokeCount).toBe(5000);
});

test('a tap on a block with the move tool adds no undo step', async () => {
  const { stores, page, pressStylus, moveStylus, releaseStylus } = await openCanvas();
  page.getState().insertBlock(CARD_REFERENCE);
  stores.noteTool.getState().selectTool('move');
  pressStylus(buildPoint(100));
  moveStylus(buildPoint(100.2));
  releaseStylus();
  expect(page.getState().undoStack).toHaveLength(1);
});
