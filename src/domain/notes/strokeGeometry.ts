import round from 'lodash/round';
import { getStroke } from 'perfect-freehand';
import { areBoundsOverlapping, measureSegmentDistance, type Bounds, type Point } from '../geometry';
import type { Stroke } from './noteModels';

/** The pressure of a finger, and of a stylus that reports none. It draws the nominal width. */
export const DEFAULT_PRESSURE = 0.5;
export const VALUES_PER_POINT = 3;

export interface StrokePoint extends Point {
  pressure: number;
}

type StrokeShape = Pick<Stroke, 'width' | 'points'>;

export interface BoundedStroke extends Stroke {
  bounds: Bounds;
}

// A low `streamline` keeps the corners of small letters; the library's default rounds them off.
const OUTLINE_OPTIONS = {
  thinning: 0.6,
  smoothing: 0.4,
  streamline: 0.3,
  simulatePressure: false,
  last: true,
};

/**
 * iOS reports an Apple Pencil's force as a fraction of its maximum, about 0.25 in normal writing.
 * Maps that to DEFAULT_PRESSURE, and keeps the range from 0 to 1.
 */
export function calibratePencilPressure(forceFraction: number): number {
  'worklet';
  return Math.sqrt(forceFraction);
}

/** Rounds to 0.1 page units (0.025 mm) and 1% of pressure, which keeps the stored JSON short. */
export function encodePoint({ x, y, pressure }: StrokePoint): number[] {
  return [round(x, 1), round(y, 1), round(pressure, 2)];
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

function decodePoints(values: readonly number[]): StrokePoint[] {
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

export function attachBounds(stroke: Stroke): BoundedStroke {
  return { ...stroke, bounds: calculateBounds(decodePoints(stroke.points), stroke.width / 2) };
}

/** Returns a predicate for the strokes that a circle of `radius` touches from `start` to `end`. */
export function createSweepTest(start: Point, end: Point, radius: number) {
  const sweepBounds = calculateBounds([start, end], radius);
  return (stroke: BoundedStroke): boolean =>
    areBoundsOverlapping(stroke.bounds, sweepBounds) &&
    decodePoints(stroke.points).some(
      (point, index, points) =>
        measureSegmentDistance([start, end], [point, points[index + 1] ?? point]) <=
        radius + stroke.width / 2,
    );
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Returns a path of quadratic curves through the midpoints of `points`. */
function buildSmoothPath(points: readonly Point[]): string {
  const [first] = points;
  if (!first) return '';
  const curves = points.map(({ x, y }, index) => {
    const next = points[index + 1] ?? { x, y };
    return `Q${formatPoint(x, y)} ${formatPoint((x + next.x) / 2, (y + next.y) / 2)}`;
  });
  return `M${formatPoint(first.x, first.y)}${curves.join('')}`;
}

/** Returns the SVG path along the stroke's centre, to be stroked with round caps. */
export function buildCenterlinePath({ points }: StrokeShape): string {
  // The final segment gives a single point a length, without which a renderer may omit its caps.
  return points.length === 0 ? '' : `${buildSmoothPath(decodePoints(points))}h0.01`;
}

/** Returns the SVG path around the stroke, whose width follows the pressure, to be filled. */
export function buildOutlinePath({ points, width }: StrokeShape): string {
  const strokePoints = decodePoints(points);
  const [first] = strokePoints;
  if (!first) return '';
  if (strokePoints.length === 1) {
    // perfect-freehand would draw a single point as a short diagonal line.
    const radius = round(width * 0.6, 2);
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${formatPoint(first.x - radius, first.y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  }
  const outline = getStroke(strokePoints, { ...OUTLINE_OPTIONS, size: width });
  return `${buildSmoothPath(outline.map(([x, y]) => ({ x, y })))}Z`;
}
