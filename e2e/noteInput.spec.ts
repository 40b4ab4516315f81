import mapValues from 'lodash/mapValues';
import { PATH_UNITS_PER_PAGE_UNIT } from '../src/domain/notes/strokePaths';
import { getText, openApp, openTab, pressControl } from './support/app';
import { expect, TABLET_LANDSCAPE, TABLET_PORTRAIT, test } from './support/fixtures';
import { createPointers, interpolatePoints } from './support/notePointers';
import {
  changePageSetting,
  createNote,
  getCanvas,
  expectDrawnStrokeCount,
  getInkPaths,
  openNote,
  readStrokeEnds,
  readStrokes,
  waitUntilSaved,
} from './support/notes';

const LINE = interpolatePoints([100, 200], [500, 200]);
const LINE_ENDS = [100, 200, 500, 200];
const PALM = [600, 700];

test.use(TABLET_LANDSCAPE);

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createNote(page);
});

async function expectStrokeEnds(page, expectedEnds) {
  await expectDrawnStrokeCount(page, expectedEnds.length);
  await waitUntilSaved(page);
  expect(await readStrokeEnds(page)).toEqual(expectedEnds);
}

async function measurePageWidth(page) {
  return (await page.getByTestId('note-page').boundingBox()).width;
}

test('stores the pressure of a pen and draws a wider line for a higher one', async ({ page }) => {
  const { pen } = await createPointers(page);
  await pen.draw(LINE, 0.1);
  // Another colour gives the stroke a path of its own.
  await pressControl(page, 'Blue ink', 'radio');
  await pen.draw(interpolatePoints([100, 300], [500, 300]), 0.9);
  await waitUntilSaved(page);
  expect((await readStrokes(page)).map(({ points }) => points.at(-1))).toEqual([0.1, 0.9]);
  const [lightWidth, heavyWidth] = await getInkPaths(page).evaluateAll((paths) =>
    paths.map((path) => path.getBBox().height),
  );
  expect(heavyWidth).toBeGreaterThan(2 * lightWidth);
});

test('a tap of the pen or of a finger makes a dot', async ({ page }) => {
  const { pen, fingers } = await createPointers(page);
  await pen.draw([[100, 100]]);
  await fingers.draw([[200, 100]]);
  await expectStrokeEnds(page, [
    [100, 100, 100, 100],
    [200, 100, 200, 100],
  ]);
  await expect(getInkPaths(page).first()).toBeVisible();
});

test('a second finger zooms the page and leaves no mark', async ({ page }) => {
  const { fingers } = await createPointers(page);
  const fittedWidth = await measurePageWidth(page);
  await fingers.press({ 1: [350, 600] });
  await fingers.move({ 1: [320, 600] });
  await fingers.press({ 2: [520, 600] });
  await fingers.move({ 1: [120, 600], 2: [720, 600] });
  await fingers.releaseAll();
  await expect.poll(() => measurePageWidth(page)).toBeCloseTo(3 * fittedWidth, 0);
  await expect(getCanvas(page)).toHaveAccessibleName('Page with no handwriting');
});

test('writes in page coordinates after zooming and panning', async ({ page }) => {
  const { pen, fingers } = await createPointers(page);
  await pressControl(page, 'Zoom in');
  await fingers.press({ 1: [300, 500], 2: [500, 500] });
  await fingers.move({ 1: [300, 100], 2: [500, 100] });
  await fingers.releaseAll();
  await pen.draw(interpolatePoints([100, 900], [500, 900]));
  await expectStrokeEnds(page, [[100, 900, 500, 900]]);
});

test('scenario 7: crossing 900 dp while drawing keeps the ink in position', async ({ page }) => {
  const { pen } = await createPointers(page);
  await pen.draw(interpolatePoints([100, 100], [500, 100]));
  await pen.press(LINE[0]);
  await pen.move(LINE);
  await page.setViewportSize(TABLET_PORTRAIT.viewport);
  await expectDrawnStrokeCount(page, 2);
  await pen.move([[300, 600]]);
  await pen.release([300, 600]);
  await expectStrokeEnds(page, [[100, 100, 500, 100], LINE_ENDS]);
});

test.describe('with palm rejection', () => {
  test.beforeEach(({ page }) => changePageSetting(page, 'Palm rejection', 'switch'));

  test('scenario 10: palm first, then pen, draws only the path of the pen', async ({ page }) => {
    const { pen, fingers } = await createPointers(page);
    await fingers.press({ 1: PALM });
    await fingers.move({ 1: [640, 720] });
    await pen.press(LINE[0]);
    await pen.move(LINE.slice(0, 3));
    await fingers.move({ 1: [680, 760] });
    await pen.move(LINE.slice(3));
    await pen.release(LINE.at(-1));
    await fingers.releaseAll();
    await expectStrokeEnds(page, [LINE_ENDS]);
    expect((await readStrokes(page))[0].points).toHaveLength(3 * LINE.length);
  });

  test('scenario 10: pen first, then palm, draws only the path of the pen', async ({ page }) => {
    const { pen, fingers } = await createPointers(page);
    await pen.press(LINE[0]);
    await pen.move(LINE.slice(0, 3));
    await fingers.press({ 1: PALM });
    await fingers.move({ 1: [680, 760] });
    await pen.move(LINE.slice(3));
    await pen.release(LINE.at(-1));
    await fingers.move({ 1: [700, 800] });
    await fingers.releaseAll();
    await expectStrokeEnds(page, [LINE_ENDS]);
    expect((await readStrokes(page))[0].points).toHaveLength(3 * LINE.length);
  });

  test('draws further strokes while the palm stays down', async ({ page }) => {
    const { pen, fingers } = await createPointers(page);
    await pen.press(LINE[0]);
    await fingers.press({ 1: PALM });
    await pen.move(LINE);
    await pen.release(LINE.at(-1));
    await pen.draw(interpolatePoints([100, 300], [500, 300]));
    await fingers.releaseAll();
    await expectStrokeEnds(page, [LINE_ENDS, [100, 300, 500, 300]]);
  });

  test('a rolling palm does not zoom, and two fingers beside it do', async ({ page }) => {
    const { fingers } = await createPointers(page);
    const fittedWidth = await measurePageWidth(page);
    await fingers.press({ 1: PALM, 2: [650, 700] });
    await fingers.move({ 1: [580, 700], 2: [670, 700] });
    await fingers.press({ 3: [200, 400], 4: [400, 400] });
    await fingers.move({ 3: [100, 400], 4: [500, 400] });
    await fingers.releaseAll();
    await expect.poll(() => measurePageWidth(page)).toBeCloseTo(2 * fittedWidth, 0);
  });

  test('still ignores a finger after a restart', async ({ page }) => {
    await expect(getText(page, 'Saved · Stylus only')).toBeVisible();
    await openApp(page);
    await openTab(page, 'Notes');
    await openNote(page);
    const { pen, fingers } = await createPointers(page);
    await fingers.draw(interpolatePoints([100, 400], [500, 400]));
    await pen.draw(LINE);
    await expectStrokeEnds(page, [LINE_ENDS]);
  });
});

test('scenario 11: two eraser samples 200 units apart erase the line between them', async ({
  page,
}) => {
  const { pen } = await createPointers(page);
  await pen.draw(LINE);
  await pen.draw(interpolatePoints([100, 500], [500, 500]));
  await pressControl(page, 'Eraser', 'radio');
  await pen.draw([
    [300, 100],
    [300, 300],
  ]);
  await expectStrokeEnds(page, [[100, 500, 500, 500]]);
});

test('a stroke stays in position on a zoomed page when the pen is lifted', async ({ page }) => {
  const { pen } = await createPointers(page);
  await pressControl(page, 'Zoom in');
  await pen.press(LINE[0]);
  await pen.move(LINE.slice(1));
  const activePath = page.getByTestId('active-stroke').locator('path');
  await expect
    .poll(() => activePath.evaluate((path) => path.getBBox().width))
    .toBeGreaterThan(400 * PATH_UNITS_PER_PAGE_UNIT);
  const activeBox = await activePath.boundingBox();
  await pen.release(LINE.at(-1));
  const finishedBox = await getInkPaths(page).boundingBox();
  expect(finishedBox).toEqual(mapValues(activeBox, (value) => expect.closeTo(value, 0)));
});

test('a dot and a line that overlap in one path leave no hole', async ({ page }) => {
  const { pen } = await createPointers(page);
  await pen.draw(LINE);
  await pen.draw([[300, 200]]);
  await pen.draw(interpolatePoints([400, 300], [400, 100]));
  await expectDrawnStrokeCount(page, 3);
  const isFilled = (x) =>
    getInkPaths(page).evaluate((path, point) => path.isPointInFill(point), {
      x: x * PATH_UNITS_PER_PAGE_UNIT,
      y: 200 * PATH_UNITS_PER_PAGE_UNIT,
    });
  expect([await isFilled(300), await isFilled(400)]).toEqual([true, true]);
});
