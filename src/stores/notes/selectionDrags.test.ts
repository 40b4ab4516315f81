import { openCanvas } from '../../../test/notebookSteps';
import { buildBlock, buildStroke, buildTape, listStrokes } from '../../../test/noteFixtures';

const listPoints = (elements) =>
  listStrokes(elements).map(({ pointsJson }) => JSON.parse(pointsJson));
const buildLinePoints = (y) => [100, y, 0.5, 500, y, 0.5];

/** The page has a block with a line and a tape on it, and two lines below it. */
async function openPage() {
  const editor = await openCanvas();
  const strokes = [200, 400, 600].map((y, z) => buildStroke(z, { points: buildLinePoints(y) }));
  editor.editPage({ added: { strokes, blocks: [buildBlock(0)], tapes: [buildTape(0)] } });
  editor.selectTool('lasso');
  return {
    ...editor,
    circleLine: (y) => editor.dragStylus([80, y - 20], [520, y - 20], [520, y + 20], [80, y + 20]),
  };
}

test('a drag moves the circled line and nothing else', async () => {
  const { circleLine, dragStylus, getElements } = await openPage();
  circleLine(400);
  dragStylus([300, 400], [300, 500]);
  expect(listPoints(getElements())).toEqual([200, 500, 600].map(buildLinePoints));
});

test('ink on a block can be circled without the block', async () => {
  const { canvas, circleLine } = await openPage();
  circleLine(200);
  expect(canvas.getState().selection.items).toMatchObject({
    strokes: [{ z: 0 }],
    blocks: [],
    tapes: [],
  });
});

test("a drag of a block's grip moves the ink and tape on it", async () => {
  const { dragStylus, getElements } = await openPage();
  dragStylus([420, 48], [420, 748]);
  expect(getElements()).toMatchObject({ blocks: [{ y: 748 }], tapes: [{ y: 800 }] });
  expect(listPoints(getElements())).toEqual([900, 400, 600].map(buildLinePoints));
});

test('the handle scales a tapped block with its ink, and keeps its layout', async () => {
  const { dragStylus, getElements } = await openPage();
  dragStylus([600, 150]);
  dragStylus([800, 256], [428, 156]);
  expect(getElements().blocks).toEqual([buildBlock(0, { w: 372, h: 100 })]);
  expect(listStrokes(getElements())[0]).toMatchObject({
    width: 2,
    pointsJson: '[74,124,0.5,274,124,0.5]',
  });
});

test('a selection stops at the edges of the page', async () => {
  const { dragStylus, getElements } = await openPage();
  dragStylus([420, 48], [5000, -5000]);
  expect(getElements().blocks).toMatchObject([{ x: 96, y: 0 }]);
});

test('a tap on a selection adds no undo step', async () => {
  const { notebook, circleLine, dragStylus } = await openPage();
  circleLine(400);
  dragStylus([300, 400], [302, 401]);
  expect(notebook.getState().undoStack).toHaveLength(1);
});

test('with palm rejection a finger moves a selection but draws no lasso', async () => {
  const { stores, canvas, circleLine, dragFingers, getElements } = await openPage();
  stores.preference.getState().setPreference('isPalmRejectionEnabled', true);
  dragFingers([[80, 580]], [[520, 580]], [[520, 620]], [[80, 620]]);
  expect(canvas.getState().selection).toBeNull();
  circleLine(400);
  dragFingers([[300, 400]], [[300, 450]]);
  expect(listPoints(getElements())[1]).toEqual(buildLinePoints(450));
});

test('a duplicate lies beside the original and becomes the selection', async () => {
  const { canvas, circleLine, getElements } = await openPage();
  circleLine(400);
  canvas.getState().duplicateSelection();
  const duplicate = listStrokes(getElements())[3];
  expect(duplicate.pointsJson).toBe('[124,424,0.5,524,424,0.5]');
  expect(canvas.getState().selection.items.strokes).toEqual([duplicate]);
});

test('recolouring changes only the selection', async () => {
  const { canvas, circleLine, getElements } = await openPage();
  circleLine(400);
  canvas.getState().recolorSelection('red');
  expect(listStrokes(getElements()).map(({ color }) => color)).toEqual([
    '#111827',
    '#C81E1E',
    '#111827',
  ]);
});

test('deleting a block deletes what is on it', async () => {
  const { canvas, dragStylus, getElements } = await openPage();
  dragStylus([600, 150]);
  canvas.getState().deleteSelection();
  expect(getElements()).toMatchObject({ strokeCount: 2, blocks: [], tapes: [] });
});

test.each([
  ['an undo', ({ undo }) => undo()],
  ['another tool', ({ selectTool }) => selectTool('pen')],
  ['another page', ({ appendPage }) => appendPage()],
])('%s clears the selection', async (_name, interrupt) => {
  const editor = await openPage();
  editor.circleLine(400);
  interrupt(editor);
  expect(editor.canvas.getState().selection).toBeNull();
});
