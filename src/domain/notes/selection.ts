import union from 'lodash/union';
import sortBy from 'lodash/sortBy';
import {
  areBoundsOverlapping,
  expandBounds,
  isPointInBounds,
  isPointInPolygon,
  type Bounds,
  type Point,
} from '../geometry';
import { getFrameBounds, type Frame, type InsertedBlock } from './noteModels';
import { listItems, type PageElements, type PageItems } from './pageElements';
import { calculateBounds, createSweepTest, parseStrokePoints } from './strokeGeometry';

/** In page units. A mark that overhangs a block by less than this still belongs to it. */
const BLOCK_OVERHANG = 32;
/** Testing more points of a stroke would seldom change the result. */
const MAX_TESTED_POINT_COUNT = 9;

export function findFrameAt<Item extends Frame>(items: readonly Item[], point: Point) {
  return items.findLast((item) => isPointInBounds(point, getFrameBounds(item)));
}

/** Returns the block on which the mark with `bounds` is written. */
function findParentBlock(blocks: readonly InsertedBlock[], { left, top, right, bottom }: Bounds) {
  const block = findFrameAt(blocks, { x: (left + right) / 2, y: (top + bottom) / 2 });
  if (!block) return undefined;
  const area = expandBounds(getFrameBounds(block), BLOCK_OVERHANG);
  const isInside =
    isPointInBounds({ x: left, y: top }, area) && isPointInBounds({ x: right, y: bottom }, area);
  return isInside ? block : undefined;
}

/** Returns `blocks` with the ink and tape on them. */
export function selectBlocks(elements: PageElements, blocks: readonly InsertedBlock[]): PageItems {
  if (blocks.length === 0) return { strokes: [], blocks, tapes: [] };
  const isOnBlock = (bounds: Bounds) => {
    const parent = findParentBlock(elements.blocks, bounds);
    return parent !== undefined && blocks.includes(parent);
  };
  const { strokes, tapes } = listItems(elements);
  return {
    strokes: strokes.filter(({ bounds }) => isOnBlock(bounds)),
    blocks,
    tapes: tapes.filter((tape) => isOnBlock(getFrameBounds(tape))),
  };
}

/** Returns nine points spread over `frame`. */
function sampleFrame({ x, y, w, h }: Frame): Point[] {
  const fractions = [0.15, 0.5, 0.85];
  return fractions.flatMap((row) =>
    fractions.map((column) => ({ x: x + column * w, y: y + row * h })),
  );
}

/** Returns the items that lie mostly inside `polygon`, and whatever is written on those blocks. */
export function selectInPolygon(elements: PageElements, polygon: readonly Point[]): PageItems {
  const polygonBounds = calculateBounds(polygon, 0);
  function isMostlyInside(points: readonly Point[]) {
    const stride = Math.ceil(points.length / MAX_TESTED_POINT_COUNT);
    const tested = points.filter((_point, index) => index % stride === 0);
    return 2 * tested.filter((point) => isPointInPolygon(point, polygon)).length > tested.length;
  }
  const isFrameInside = (frame: Frame) => isMostlyInside(sampleFrame(frame));
  const strokes = listItems(elements).strokes.filter(
    (stroke) =>
      areBoundsOverlapping(stroke.bounds, polygonBounds) &&
      isMostlyInside(parseStrokePoints(stroke)),
  );
  const onBlocks = selectBlocks(elements, elements.blocks.filter(isFrameInside));
  return {
    strokes: sortBy(union(strokes, onBlocks.strokes), 'z'),
    blocks: onBlocks.blocks,
    tapes: sortBy(union(elements.tapes.filter(isFrameInside), onBlocks.tapes), 'z'),
  };
}

/** Returns the topmost item within `radius` of `point`: a tape, else a block, else a stroke. */
export function selectAtPoint(elements: PageElements, point: Point, radius: number): PageItems {
  const tape = findFrameAt(elements.tapes, point);
  if (tape) return { strokes: [], blocks: [], tapes: [tape] };
  const block = findFrameAt(elements.blocks, point);
  if (block) return selectBlocks(elements, [block]);
  const stroke = listItems(elements).strokes.findLast(createSweepTest(point, point, radius));
  return { strokes: stroke ? [stroke] : [], blocks: [], tapes: [] };
}
