import * as fc from 'fast-check';
import { buildStroke } from '../../../test/noteFixtures';
import { measurePointToSegment } from '../geometry';
import { decodePoints } from './strokeGeometry';
import { cutStroke, translateStroke } from './strokes';

describe.each(['pen', 'highlighter'])('a %s stroke', (tool) => {
  test.each([
    ['one point', [5, 5, 0.5]],
    ['duplicate points', [5, 5, 0.5, 5, 5, 0.5, 5, 5, 0.5]],
    ['two points', [5, 5, 0, 9, 9, 1]],
  ])('of %s has paths of whole numbers', (_name, points) => {
    const { path, miniaturePath } = buildStroke(0, { tool, points });
    expect(path + miniaturePath).toMatch(/^(M-?\d+ -?\d+[\d\sahltz-]+){2}$/);
  });
});

test('a moved stroke equals one that is drawn in its new position', () => {
  const buildMark = (x, y) =>
    buildStroke(0, { tool: 'highlighter', points: [x, y, 0.5, x + 30, y + 10, 0.7] });
  expect(translateStroke(buildMark(100, 100), { x: -110.5, y: 20 })).toEqual(buildMark(-10.5, 120));
});

test('a cut leaves no point under the eraser, and no part longer than the stroke', () => {
  const point = fc.record({ x: fc.nat(200), y: fc.nat(200) });
  fc.assert(
    fc.property(fc.array(point, { minLength: 2 }), point, point, (points, start, end) => {
      const stroke = buildStroke(0, { points: points.flatMap(({ x, y }) => [x, y, 0.5]) });
      for (const part of cutStroke(stroke, [start, end], 10) ?? []) {
        const distances = decodePoints(part.points).map((other) =>
          measurePointToSegment(other, [start, end]),
        );
        expect(Math.min(...distances)).toBeGreaterThan(11.9);
        expect(distances.length).toBeLessThanOrEqual(points.length);
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a cut removes a dot whole', () => {
  const center = { x: 50, y: 50 };
  expect(cutStroke(buildStroke(0, { points: [50, 50, 0.5] }), [center, center], 10)).toEqual([]);
});
