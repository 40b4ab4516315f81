import { areBoundsOverlapping, measureSegmentDistance, type Bounds, type Point } from '../geometry';
import type { Stroke } from './noteModels';

/** The pressure of a finger, and of a stylus that reports none. It draws the nominal width. */
export const DEFAULT_PRESSURE = 0.5;
export const VALUES_PER_POINT = 3;

export interface StrokePoint extends Point {
  pressure: number;
}

/**
 * iOS reports an Apple Pencil's force as a fraction of its maximum, about 0.25 in normal writing.
 * Maps that to DEFAULT_PRESSURE, and keeps the range from 0 to 1.
 */
export function calibratePencilPressure(forceFraction: number): number {
  'worklet';
  return Math.sqrt(forceFraction);
}

/** Rounds to 0.1 page units, which is 0.025 mm. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Rounds the position and the pressure, which keeps the stored JSON short. */
export function encodePoint({ x, y, pressure }: StrokePoint): number[] {
  return [roundCoordinate(x), roundCoordinate(y), Math.round(pressure * 100) / 100];
}

/** Returns the number of points in the JSON text of a stroke's `points`, without parsing it. */
export function countEncodedPoints(pointsJson: string): number {
  let valueCount = 1;
  for (
    let index = pointsJson.indexOf(',');
    index >= 0;
    index = pointsJson.indexOf(',', index + 1)
  ) {
    valueCount += 1;
  }
  return Math.floor(valueCount / VALUES_PER_POINT);
}

export function decodePoints(values: readonly number[]): StrokePoint[] {
  const points: StrokePoint[] = [];
  for (let index = 0; index < values.length; index += VALUES_PER_POINT) {
    points.push({
      x: values[index] ?? 0,
      y: values[index + 1] ?? 0,
      pressure: values[index + 2] ?? DEFAULT_PRESSURE,
    });
  }
  return points;
}

export function calculateBounds(points: readonly Point[], margin: number): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x - margin);
    bounds.top = Math.min(bounds.top, y - margin);
    bounds.right = Math.max(bounds.right, x + margin);
    bounds.bottom = Math.max(bounds.bottom, y + margin);
  }
  return bounds;
}

export function parseStrokePoints({ pointsJson }: Stroke): StrokePoint[] {
  return decodePoints(JSON.parse(pointsJson) as number[]);
}

/** Returns a predicate for the strokes that a circle of `radius` touches from `start` to `end`. */
export function createSweepTest(start: Point, end: Point, radius: number) {
  const sweepBounds = calculateBounds([start, end], radius);
  return (stroke: Stroke): boolean =>
    areBoundsOverlapping(stroke.bounds, sweepBounds) &&
    parseStrokePoints(stroke).some(
      (point, index, points) =>
        measureSegmentDistance([start, end], [point, points[index + 1] ?? point]) <=
        radius + stroke.width / 2,
    );
}
