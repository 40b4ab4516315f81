import * as fc from 'fast-check';
import { calculateFitScale, clampTransform, FITTED_TRANSFORM, zoomAboutPoint } from './zoom';

const BOUNDS = {
  viewport: { width: 400, height: 800 },
  fittedContent: { width: 400, height: 200 },
  maxZoom: 3,
};

test.each([
  ['width', { width: 800, height: 400 }, 0.5],
  ['height', { width: 400, height: 3200 }, 0.25],
])('calculateFitScale is limited by the %s', (_axis, content, expectedScale) => {
  expect(calculateFitScale(content, BOUNDS.viewport)).toBe(expectedScale);
});

test('clampTransform stops an overflowing axis at the edge and centres one that fits', () => {
  expect(clampTransform({ zoom: 2, x: -900, y: 50 }, BOUNDS)).toEqual({ zoom: 2, x: -200, y: 0 });
});

test.each([
  [10, 3],
  [0.1, 1],
])('zoomAboutPoint limits factor %d to zoom %d', (factor, expectedZoom) => {
  expect(zoomAboutPoint(FITTED_TRANSFORM, factor, { x: 0, y: 0 }, BOUNDS).zoom).toBe(expectedZoom);
});

test('zoomAboutPoint keeps the content under the focal point while zooming in', () => {
  const factors = fc.array(fc.double({ min: 1, max: 4, noNaN: true }), { maxLength: 5 });
  fc.assert(
    fc.property(fc.integer({ min: -200, max: 200 }), factors, (focalX, zoomFactors) => {
      const { zoom, x } = zoomFactors.reduce(
        (transform, factor) => zoomAboutPoint(transform, factor, { x: focalX, y: 0 }, BOUNDS),
        FITTED_TRANSFORM,
      );
      expect(x + focalX * zoom).toBeCloseTo(focalX);
    }),
    { seed: 1 },
  );
});
