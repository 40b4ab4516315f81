import { openApp, pressControl } from './support/app';
import { CARDS, getCardTitle, openConcept, openTableViewer } from './support/concepts';
import { expect, PHONE, PHONE_LANDSCAPE, test } from './support/fixtures';
import { resizeWindow } from './support/scroll';
import { dragFinger, pinchFingers } from './support/touch';

const countTableCharacters = (card) => card.tables[0]?.rows.join().length ?? 0;
const [LARGEST_TABLE_CARD] = CARDS.toSorted(
  (first, second) => countTableCharacters(second) - countTableCharacters(first),
);
const SCREEN_CENTRE = { x: 195, y: 450 };

function getSheetBox(page) {
  return page.getByTestId('table-sheet').boundingBox();
}

function getViewportBox(page) {
  return page.getByTestId('table-viewport').boundingBox();
}

/** Returns the sheet's size relative to the viewport on its tighter axis: 1 when it is fitted. */
async function measureZoom(page) {
  const [sheet, viewport] = await Promise.all([getSheetBox(page), getViewportBox(page)]);
  return Math.max(sheet.width / viewport.width, sheet.height / viewport.height);
}

function expectZoom(page, expectedZoom) {
  return expect.poll(() => measureZoom(page)).toBeCloseTo(expectedZoom, 2);
}

async function expectFitted(page) {
  await expectZoom(page, 1);
  await expect(page.getByTestId('table-sheet')).toBeInViewport({ ratio: 0.99 });
}

async function pinchOpen(page, centre = SCREEN_CENTRE) {
  await pinchFingers(page, centre, 100, 320);
  await expect.poll(() => measureZoom(page)).toBeGreaterThan(1.5);
}

test.use(PHONE);

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openConcept(page, LARGEST_TABLE_CARD);
  await openTableViewer(page);
  await expectFitted(page);
});

test('acceptance 9: a table opens full screen and zooms with two fingers', async ({ page }) => {
  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(page.getByRole('row')).toHaveCount(LARGEST_TABLE_CARD.tables[0].rows.length + 1);
  await pinchOpen(page);
});

test('a pinch keeps the content between the fingers in position', async ({ page }) => {
  const focalPoint = { x: 300, y: SCREEN_CENTRE.y };
  const measureFocalFraction = async () => {
    const { x, width } = await getSheetBox(page);
    return (focalPoint.x - x) / width;
  };
  const expectedFraction = await measureFocalFraction();
  await pinchOpen(page, focalPoint);
  await expect.poll(measureFocalFraction).toBeCloseTo(expectedFraction, 2);
});

test('a closing pinch stops at the fitted size', async ({ page }) => {
  await pressControl(page, 'Zoom in');
  await expectZoom(page, 1.5);
  await pinchFingers(page, SCREEN_CENTRE, 400, 60);
  await expectFitted(page);
});

test('a pan stops at the edge of the table', async ({ page }) => {
  await pressControl(page, 'Zoom in');
  await expectZoom(page, 1.5);
  await dragFinger(page, { x: 30, y: 450 }, { x: 370, y: 450 });
  const viewport = await getViewportBox(page);
  await expect.poll(async () => (await getSheetBox(page)).x).toBeCloseTo(viewport.x, 0);
});

test('a double tap zooms in, and another fits the table again', async ({ page }) => {
  await page.mouse.dblclick(SCREEN_CENTRE.x, SCREEN_CENTRE.y);
  await expectZoom(page, 2);
  await page.mouse.dblclick(SCREEN_CENTRE.x, SCREEN_CENTRE.y);
  await expectFitted(page);
});

test('a rotation keeps the zoom', async ({ page }) => {
  await pressControl(page, 'Zoom in');
  await expectZoom(page, 1.5);
  await resizeWindow(page, PHONE_LANDSCAPE.viewport);
  await expectZoom(page, 1.5);
});

test('rotating and back keeps the part of the table that is in view', async ({ page }) => {
  await pinchOpen(page, { x: 300, y: SCREEN_CENTRE.y });
  const expectedBox = await getSheetBox(page);
  await resizeWindow(page, PHONE_LANDSCAPE.viewport);
  await resizeWindow(page, PHONE.viewport);
  expect((await getSheetBox(page)).x).toBeCloseTo(expectedBox.x, 0);
});

test('Close returns to the card', async ({ page }) => {
  await pressControl(page, 'Close table');
  await expect(getCardTitle(page, LARGEST_TABLE_CARD)).toBeVisible();
});
