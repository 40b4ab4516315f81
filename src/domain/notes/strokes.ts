import { measureDistance, measurePointToSegment, type Point } from '../geometry';
import type { PageItem, Stroke, StrokeShape } from './noteModels';
import {
  calculateBounds,
  decodePoints,
  encodePoint,
  parseStrokePoints,
  type StrokePoint,
} from './strokeGeometry';
import { buildMiniaturePath, buildStrokePath, translatePath } from './strokePaths';

/** In page units: the precision of the partial eraser's cut. */
const CUT_STEP = 1;

export function createStroke({
  id,
  z,
  tool,
  color,
  width,
  points,
}: PageItem & StrokeShape): Stroke {
  const strokePoints = decodePoints(points);
  return {
    id,
    z,
    tool,
    color,
    width,
    pointsJson: JSON.stringify(points),
    pointCount: strokePoints.length,
    bounds: calculateBounds(strokePoints, width / 2),
    path: buildStrokePath({ tool, color, width }, strokePoints),
    miniaturePath: buildMiniaturePath(strokePoints),
  };
}

/** Keeps the outline instead of calculating it again. */
export function translateStroke(stroke: Stroke, offset: Point): Stroke {
  const points = parseStrokePoints(stroke).map(({ x, y, pressure }) => ({
    x: x + offset.x,
    y: y + offset.y,
    pressure,
  }));
  return {
    ...stroke,
    pointsJson: JSON.stringify(points.flatMap(encodePoint)),
    bounds: calculateBounds(points, stroke.width / 2),
    path: translatePath(stroke.path, offset),
    miniaturePath: translatePath(stroke.miniaturePath, offset),
  };
}

/** Returns the points after `start` up to `end`, at most CUT_STEP apart. The last one is `end`. */
function subdivideSegment(start: StrokePoint, end: StrokePoint): StrokePoint[] {
  const stepCount = Math.ceil(measureDistance(start, end) / CUT_STEP);
  const points: StrokePoint[] = [];
  for (let step = 1; step < stepCount; step += 1) {
    const fraction = step / stepCount;
    points.push({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
      pressure: start.pressure + (end.pressure - start.pressure) * fraction,
    });
  }
  return [...points, end];
}

/**
 * Returns the parts of `stroke` that a circle of `radius` leaves as it moves from `start` to `end`,
 * or null if it removes nothing. No part has more points than `stroke`.
 */
export function cutStroke(
  stroke: Stroke,
  [start, end]: readonly [Point, Point],
  radius: number,
): StrokeShape[] | null {
  const { tool, color, width } = stroke;
  const isErased = (point: Point) =>
    measurePointToSegment(point, [start, end]) <= radius + width / 2;
  const parts: StrokePoint[][] = [];
  let part: StrokePoint[] = [];
  // The last remaining point between two samples, which ends `part` if the next one is erased.
  let cutPoint: StrokePoint | null = null;
  let hasErased = false;

  parseStrokePoints(stroke).forEach((sample, index, samples) => {
    for (const point of subdivideSegment(samples[index - 1] ?? sample, sample)) {
      if (isErased(point)) {
        if (part.length > 0) parts.push(cutPoint ? [...part, cutPoint] : part);
        part = [];
        cutPoint = null;
        hasErased = true;
      } else if (point === sample || part.length === 0) {
        part.push(point);
        cutPoint = null;
      } else {
        cutPoint = point;
      }
    }
  });
  if (!hasErased) return null;
  // A single point would be drawn as a dot that the user never made.
  return [...parts, part]
    .filter((points) => points.length > 1)
    .map((points) => ({ tool, color, width, points: points.flatMap(encodePoint) }));
}
