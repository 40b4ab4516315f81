export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function areBoundsOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.left <= second.right &&
    second.left <= first.right &&
    first.top <= second.bottom &&
    second.top <= first.bottom
  );
}

/** Returns the smallest bounds that contain `first` and `second`. */
export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function expandBounds({ left, top, right, bottom }: Bounds, margin: number): Bounds {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function isPointInBounds({ x, y }: Point, { left, top, right, bottom }: Bounds): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Applies the even-odd rule. The last vertex of `polygon` is joined to the first. */
export function isPointInPolygon({ x, y }: Point, polygon: readonly Point[]): boolean {
  let isInside = false;
  let previous = polygon.at(-1);
  for (const vertex of polygon) {
    if (previous && vertex.y > y !== previous.y > y) {
      const crossingX =
        vertex.x + ((y - vertex.y) / (previous.y - vertex.y)) * (previous.x - vertex.x);
      if (x < crossingX) isInside = !isInside;
    }
    previous = vertex;
  }
  return isInside;
}

type Segment = readonly [start: Point, end: Point];

export function measurePointToSegment(point: Point, [start, end]: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return measureDistance(point, start);
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return measureDistance(point, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}

/** Returns true when the ends of `segment` are on opposite sides of the line through `start` and `end`. */
function isSplitByLine(segment: Segment, [start, end]: Segment): boolean {
  const getSide = ({ x, y }: Point) =>
    (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  return getSide(segment[0]) * getSide(segment[1]) < 0;
}

/** Returns the shortest distance between two line segments, which is 0 when they cross. */
export function measureSegmentDistance(first: Segment, second: Segment): number {
  if (isSplitByLine(first, second) && isSplitByLine(second, first)) return 0;
  return Math.min(
    measurePointToSegment(first[0], second),
    measurePointToSegment(first[1], second),
    measurePointToSegment(second[0], first),
    measurePointToSegment(second[1], first),
  );
}
