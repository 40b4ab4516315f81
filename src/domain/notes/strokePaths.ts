import { getStroke } from 'perfect-freehand';
import { measureDistance, type Point } from '../geometry';
import type { StrokeStyle } from './noteModels';
import type { StrokePoint } from './strokeGeometry';

// Paths are stored, so they are compact: whole numbers, and relative after the first point.

/** A stored point is a multiple of 2 path units, so the midpoint of two is a whole number too. */
export const PATH_UNITS_PER_PAGE_UNIT = 20;

/** In page units; about 1 dp in a miniature. */
const MINIATURE_POINT_DISTANCE = 7;

/** In stroke widths. The library draws each cap and corner with up to 29 points. */
const OUTLINE_POINT_DISTANCE = 0.3;

// A low `streamline` keeps the corners of small letters; the library's default rounds them off.
const OUTLINE_OPTIONS = {
  thinning: 0.6,
  smoothing: 0.4,
  streamline: 0.3,
  simulatePressure: false,
  last: true,
};

function toPathUnits(length: number): number {
  return 2 * Math.round((length * PATH_UNITS_PER_PAGE_UNIT) / 2);
}

function toPathPoint({ x, y }: Point): Point {
  return { x: toPathUnits(x), y: toPathUnits(y) };
}

/** A minus sign separates two numbers by itself. */
function formatNumbers(values: readonly number[]): string {
  return values.join(' ').replaceAll(' -', '-');
}

/** Returns the first and last of `points`, and between them those `minDistance` or more apart. */
function decimatePoints(points: readonly Point[], minDistance: number): Point[] {
  const keptPoints: Point[] = [];
  points.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    const isLast = index === points.length - 1;
    if (!previous || isLast || measureDistance(previous, point) >= minDistance)
      keptPoints.push(point);
  });
  return keptPoints;
}

/** Returns quadratic curves through the midpoints of `pagePoints`, from the first to the last. */
function buildSmoothPath(pagePoints: readonly Point[]): string {
  const [first, ...others] = pagePoints.map(toPathPoint);
  if (!first) return '';
  // `t` takes the reflection of the previous control point, which is the next of `pagePoints`.
  const offsets: number[] = [];
  let position = first;
  let previous = first;
  for (const point of [...others, others.at(-1) ?? first]) {
    const midpoint = { x: (previous.x + point.x) / 2, y: (previous.y + point.y) / 2 };
    offsets.push(midpoint.x - position.x, midpoint.y - position.y);
    position = midpoint;
    previous = point;
  }
  return `M${first.x} ${first.y}t${formatNumbers(offsets)}`;
}

/** Has the winding direction of an outline, so that the two do not cancel in a merged path. */
function buildDotPath(center: Point, width: number): string {
  const { x, y } = toPathPoint(center);
  const radius = toPathUnits(width * 0.6);
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** A pen's path is an outline that follows the pressure; a highlighter's is the centre line. */
export function buildStrokePath({ tool, width }: StrokeStyle, points: StrokePoint[]): string {
  const [first] = points;
  if (!first) return '';
  // The final segment gives a single point a length, without which a renderer may omit its caps.
  if (tool === 'highlighter') return `${buildSmoothPath(points)}h1`;
  // perfect-freehand would draw a single point as a short diagonal line.
  if (points.length === 1) return buildDotPath(first, width);
  const outline = getStroke(points, { ...OUTLINE_OPTIONS, size: width });
  const outlinePoints = outline.map(([x, y]) => ({ x, y }));
  return `${buildSmoothPath(decimatePoints(outlinePoints, OUTLINE_POINT_DISTANCE * width))}z`;
}

export function buildMiniaturePath(pagePoints: readonly Point[]): string {
  const points = decimatePoints(pagePoints, MINIATURE_POINT_DISTANCE).map(toPathPoint);
  const [first] = points;
  if (!first) return '';
  const offsets = points.flatMap(({ x, y }, index) => {
    const previous = points[index - 1];
    return previous ? [x - previous.x, y - previous.y] : [];
  });
  return `M${first.x} ${first.y}l${formatNumbers([...offsets, 1, 0])}`;
}

/** Moves a path of this module by `offset`, in page units. Only its first point is absolute. */
export function translatePath(path: string, offset: Point): string {
  return path.replace(
    /^M(-?\d+) (-?\d+)/,
    (_match, x: string, y: string) =>
      `M${Number(x) + toPathUnits(offset.x)} ${Number(y) + toPathUnits(offset.y)}`,
  );
}
