import {
  applyPinch,
  calculateTransform,
  cropRegion,
  detectPageTurn,
  FITTED_VIEWPORT,
  getWritingViewport,
  revealBounds,
  getVisibleRegion,
  MAX_ZOOM,
  toPagePoint,
  WHOLE_PAGE,
} from './pageViewport';

const CANVAS = { width: 960, height: 750 };
const buildFingers = (x, y, span) => [
  { x: x - span / 2, y },
  { x: x + span / 2, y },
];
const pinchPage = (start, end) => applyPinch(FITTED_VIEWPORT, CANVAS, start, end);

test.each([CANVAS, { width: 320, height: 1000 }])('fits the whole page in %j', (canvas) => {
  expect(getVisibleRegion(calculateTransform(FITTED_VIEWPORT, canvas), canvas)).toEqual(WHOLE_PAGE);
});

test('a pinch keeps the same page point between the fingers', () => {
  const anchor = toPagePoint({ x: 500, y: 300 }, calculateTransform(FITTED_VIEWPORT, CANVAS));
  const viewport = pinchPage(buildFingers(500, 300, 100), buildFingers(450, 350, 400));
  expect(toPagePoint({ x: 450, y: 350 }, calculateTransform(viewport, CANVAS))).toEqual({
    x: expect.closeTo(anchor.x),
    y: expect.closeTo(anchor.y),
  });
});

test.each([
  [1, 1],
  [10_000, MAX_ZOOM],
])('a pinch to a span of %d stops at zoom %d', (span, expectedZoom) => {
  expect(pinchPage(buildFingers(500, 300, 100), buildFingers(500, 300, span)).zoom).toBe(
    expectedZoom,
  );
});

test('the page cannot be panned out of the canvas', () => {
  const viewport = pinchPage(buildFingers(500, 300, 100), buildFingers(9000, 9000, 400));
  expect(calculateTransform(viewport, CANVAS)).toMatchObject({ x: 12, y: 12 });
});

test.each([
  [
    'inside',
    { left: 30, top: 95, right: 60, bottom: 100 },
    { x: 10, y: 70, width: 50, height: 50 },
  ],
  [
    'around',
    { left: -9, top: -9, right: 900, bottom: 900 },
    { x: 10, y: 20, width: 220, height: 330 },
  ],
  ['left of', { left: 0, top: 30, right: 5, bottom: 40 }, null],
  ['below', { left: 30, top: 400, right: 60, bottom: 450 }, null],
])('cropRegion keeps the tiles under bounds %s the region', (_position, bounds, expectedRegion) => {
  expect(cropRegion({ x: 10, y: 20, width: 220, height: 330 }, bounds, 50)).toEqual(expectedRegion);
});

test('in landscape the writing view fills the width', () => {
  const { x, scale } = calculateTransform(getWritingViewport(CANVAS), CANVAS);
  expect([x, 840 * scale]).toEqual([expect.closeTo(12), expect.closeTo(CANVAS.width - 24)]);
});

test.each([
  ['to the left', FITTED_VIEWPORT, buildFingers(300, 300, 100), 1],
  ['down', FITTED_VIEWPORT, buildFingers(500, 450, 100), -1],
  ['a short way', FITTED_VIEWPORT, buildFingers(450, 300, 100), 0],
  ['while they zoom', FITTED_VIEWPORT, buildFingers(200, 300, 50), 0],
  ['up a page that can still scroll', getWritingViewport(CANVAS), buildFingers(500, 50, 100), 0],
])('two fingers that move %s', (_name, viewport, end, expectedTurn) => {
  expect(detectPageTurn(viewport, CANVAS, buildFingers(500, 300, 100), end)).toBe(expectedTurn);
});

test('a block at the bottom is brought into a zoomed view', () => {
  const bounds = { left: 48, top: 900, right: 792, bottom: 1100 };
  const viewport = revealBounds({ zoom: 4, center: { x: 0, y: 0 } }, CANVAS, bounds);
  const { x, y, width, height } = getVisibleRegion(calculateTransform(viewport, CANVAS), CANVAS);
  expect([x <= 48, x + width >= 792, y <= 900, y + height >= 1100]).not.toContain(false);
});
