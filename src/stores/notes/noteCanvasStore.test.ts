import range from 'lodash/range';
import { exportBackup } from '../../../test/backupSteps';
import { openCanvas, toCanvasPoint } from '../../../test/notebookSteps';
import { buildTape, listStrokes } from '../../../test/noteFixtures';

const buildPoint = (x) => toCanvasPoint([x, 100]);
const listSpans = (elements) =>
  listStrokes(elements).map(({ bounds }) => [bounds.left + 2, bounds.right - 2]);

test('stores a stroke with the selected colour and width, in page units', async () => {
  const { selectPenColor, selectPenSize, dragStylus, getElements } = await openCanvas();
  selectPenColor('red');
  selectPenSize('thick');
  dragStylus([50, 100]);
  expect(listStrokes(getElements())).toMatchObject([
    { tool: 'pen', color: '#C81E1E', width: 6.5, pointsJson: '[50,100,0.5]' },
  ]);
});

test('a press beside the page draws nothing', async () => {
  const { dragStylus, getElements } = await openCanvas();
  dragStylus([-5, 100]);
  expect(getElements().strokeCount).toBe(0);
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

test('a stroke of more than 20,000 points is stored in parts that a backup accepts', async () => {
  const editor = await openCanvas();
  editor.dragStylus(...range(20_010).map((index) => [100 + (index % 500), 100]));
  await editor.saveNow();
  expect(listStrokes(editor.getElements()).map(({ pointCount }) => pointCount)).toEqual([
    20_000, 10,
  ]);
  expect(JSON.parse(await exportBackup(editor)).strokes).toHaveLength(2);
});

test('accepts stroke 5,000 and refuses the next with a notice', async () => {
  const { stores, dragStylus, getElements } = await openCanvas({ strokeCount: 4999 });
  for (const x of [10, 20]) dragStylus([x, 100]);
  expect(getElements().strokeCount).toBe(5000);
  expect(stores.notice.getState().notice).toBe('No room for another stroke on this page');
});

test('a stroke that is in progress when the page changes stays on its own page', async () => {
  const { notebook, pressStylus, releaseStylus, showPage } = await openCanvas({ pageCount: 2 });
  pressStylus(buildPoint(10));
  await showPage('page-2');
  releaseStylus();
  expect(
    [...notebook.getState().loadedPages.values()].map(({ strokeCount }) => strokeCount),
  ).toEqual([1, 1]);
});

describe('the eraser', () => {
  test('restores what one finger erased when a second lands', async () => {
    const { notebook, selectTool, pressTouches, getElements } = await openCanvas({
      strokeCount: 1,
    });
    selectTool('eraser');
    pressTouches([{ id: 0, ...buildPoint(100) }]);
    expect(getElements().strokeCount).toBe(0);
    pressTouches([{ id: 1, ...buildPoint(300) }]);
    expect([getElements().strokeCount, notebook.getState().undoStack]).toEqual([1, []]);
  });

  test('in partial mode cuts a line twice in one drag, which one undo reverts', async () => {
    const { selectTool, selectEraserMode, addLine, dragStylus, undo, getElements } =
      await openCanvas();
    addLine();
    selectTool('eraser');
    selectEraserMode('partial');
    dragStylus([200, 50], [200, 150], [400, 150], [400, 50]);
    expect(listSpans(getElements())).toEqual([
      [100, 187],
      [213, 387],
      [413, 500],
    ]);
    undo();
    expect(listSpans(getElements())).toEqual([[100, 500]]);
  });

  test('in partial mode makes no cut that would exceed 5,000 strokes', async () => {
    const { selectTool, selectEraserMode, addLine, dragStylus, getElements } = await openCanvas({
      strokeCount: 4999,
    });
    addLine(300);
    selectTool('eraser');
    selectEraserMode('partial');
    dragStylus([300, 300]);
    expect(getElements().strokeCount).toBe(5000);
  });

  test.each([
    ['stroke', 0],
    ['partial', 1],
  ])('in %s mode leaves %d tapes', async (mode, expectedCount) => {
    const { selectTool, selectEraserMode, editPage, dragStylus, getElements } = await openCanvas();
    editPage({ added: { tapes: [buildTape(0)] } });
    selectTool('eraser');
    selectEraserMode(mode);
    dragStylus([150, 110]);
    expect(getElements().tapes).toHaveLength(expectedCount);
  });
});

describe('study tape', () => {
  test.each([
    ['along a line makes a strip', [300, 102], { x: 100, y: 87, w: 200, h: 28 }],
    ['across the page covers the rectangle', [900, 300], { x: 100, y: 100, w: 740, h: 200 }],
  ])('a drag %s', async (_name, end, expectedFrame) => {
    const { selectTool, dragStylus, getElements } = await openCanvas();
    selectTool('tape');
    dragStylus([100, 100], end);
    expect(getElements().tapes).toMatchObject([expectedFrame]);
  });

  test('a tap of the pen lifts it and another puts it back, without ink or an edit', async () => {
    const { canvas, notebook, editPage, dragStylus } = await openCanvas();
    editPage({ added: { tapes: [buildTape(0)] } });
    dragStylus([150, 110], [151, 111]);
    expect([...canvas.getState().liftedTapeIds]).toEqual(['tape-0']);
    dragStylus([150, 110]);
    expect([canvas.getState().liftedTapeIds.size, notebook.getState().undoStack.length]).toEqual([
      0, 1,
    ]);
  });
});

describe('two fingers', () => {
  const buildFingers = (x) => [
    [x, 500],
    [x + 100, 500],
  ];

  test('undo with a tap', async () => {
    const { addLine, dragFingers, getElements } = await openCanvas();
    addLine();
    dragFingers(buildFingers(300));
    expect(getElements().strokeCount).toBe(0);
  });

  test.each([
    ['to the next page', 100, 'page-2'],
    ['not before the first page', 600, 'note-1'],
  ])('swipe %s', async (_name, endX, expectedPageId) => {
    const { notebook, dragFingers } = await openCanvas({ pageCount: 2 });
    dragFingers(buildFingers(350), buildFingers(endX));
    expect(notebook.getState().pageId).toBe(expectedPageId);
  });
});
