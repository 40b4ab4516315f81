import { buildStroke } from '../../../test/noteFixtures';
import {
  calibratePencilPressure,
  createSweepTest,
  DEFAULT_PRESSURE,
  encodePoint,
} from './strokeGeometry';

test('rounds a stored point', () => {
  expect(encodePoint({ x: 1.2345, y: 6.789, pressure: 0.4567 })).toEqual([1.2, 6.8, 0.46]);
});

test.each([
  ['crosses the line between two samples', { x: 300, y: 0 }, { x: 300, y: 200 }, true],
  ['touches the edge of the line', { x: 300, y: 112 }, { x: 300, y: 112 }, true],
  ['stops short of the edge', { x: 300, y: 113 }, { x: 300, y: 300 }, false],
  ['passes the end of the line diagonally', { x: 450, y: 0 }, { x: 650, y: 200 }, false],
  ['is collinear beyond the end', { x: 520, y: 100 }, { x: 600, y: 100 }, false],
])('an eraser that %s', (_name, start, end, isErased) => {
  expect(createSweepTest(start, end, 10)(buildStroke(0))).toBe(isErased);
});

test('an eraser touches a dot', () => {
  const dot = buildStroke(0, { points: [50, 50, 0.5] });
  expect(createSweepTest({ x: 0, y: 45 }, { x: 100, y: 45 }, 10)(dot)).toBe(true);
});

test("an Apple Pencil's average force, 1 of at most 4.17, draws the nominal width", () => {
  expect(calibratePencilPressure(1 / 4.17)).toBeCloseTo(DEFAULT_PRESSURE, 1);
});
