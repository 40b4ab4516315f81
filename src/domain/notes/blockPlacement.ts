import clamp from 'lodash/clamp';
import { calculateTextHeight, DEFAULT_FONT_SIZE, MIN_FONT_SIZE, type Paragraph } from './blockText';
import { areBoundsOverlapping, measureDistance, type Bounds, type Point } from '../geometry';
import { PAGE_HEIGHT, PAGE_WIDTH, type InsertedBlock } from './noteModels';

const PAGE_MARGIN = 48;
const BLOCK_GAP = 24;
const DEFAULT_BLOCK_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
const MIN_BLOCK_WIDTH = 200;

type BlockFrame = Pick<InsertedBlock, 'x' | 'y' | 'w' | 'h'>;

function getBlockBounds({ x, y, w: width, h: height }: BlockFrame): Bounds {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

/**
 * Returns a frame that holds `paragraphs`: the highest one that overlaps neither `blocks` nor
 * `inkBounds`, otherwise the highest that overlaps no block, otherwise one at the page's bottom.
 */
export function findBlockFrame(
  paragraphs: readonly Paragraph[],
  blocks: readonly BlockFrame[],
  inkBounds: readonly Bounds[],
): BlockFrame {
  const width = DEFAULT_BLOCK_WIDTH;
  const height = Math.min(calculateTextHeight(paragraphs, width, DEFAULT_FONT_SIZE), PAGE_HEIGHT);
  const frame = { x: PAGE_MARGIN, y: PAGE_MARGIN, w: width, h: height };
  const maxY = PAGE_HEIGHT - height;

  function findFreeY(obstacles: readonly Bounds[]): number | undefined {
    let y = PAGE_MARGIN;
    while (y <= maxY) {
      const bounds = getBlockBounds({ ...frame, y });
      const obstacle = obstacles.find((other) => areBoundsOverlapping(bounds, other));
      if (!obstacle) return y;
      y = Math.ceil(obstacle.bottom) + BLOCK_GAP;
    }
    return undefined;
  }

  const blockBounds = blocks.map(getBlockBounds);
  const y = findFreeY([...blockBounds, ...inkBounds]) ?? findFreeY(blockBounds) ?? maxY;
  return { ...frame, y };
}

/** Returns the topmost block at `point`, and whether `point` is within `handleRadius` of its handle. */
export function findBlockAt(blocks: readonly InsertedBlock[], point: Point, handleRadius: number) {
  const isOnHandle = ({ x, y, w: width, h: height }: BlockFrame) =>
    measureDistance(point, { x: x + width, y: y + height }) <= handleRadius;
  const pointBounds = getBlockBounds({ ...point, w: 0, h: 0 });
  const block =
    blocks.findLast(isOnHandle) ??
    blocks.findLast((other) => areBoundsOverlapping(getBlockBounds(other), pointBounds));
  return block && { block, isOnHandle: isOnHandle(block) };
}

export function moveBlock(block: InsertedBlock, offset: Point): InsertedBlock {
  return {
    ...block,
    x: Math.round(clamp(block.x + offset.x, 0, PAGE_WIDTH - block.w)),
    y: Math.round(clamp(block.y + offset.y, 0, PAGE_HEIGHT - block.h)),
  };
}

/** Moves the bottom right corner. The block stays on the page and large enough for `paragraphs`. */
export function resizeBlock(
  block: InsertedBlock,
  offset: Point,
  paragraphs: readonly Paragraph[],
): InsertedBlock {
  const width = Math.round(clamp(block.w + offset.x, MIN_BLOCK_WIDTH, PAGE_WIDTH - block.x));
  const minHeight = Math.min(calculateTextHeight(paragraphs, width, MIN_FONT_SIZE), PAGE_HEIGHT);
  const height = Math.round(
    Math.max(minHeight, Math.min(block.h + offset.y, PAGE_HEIGHT - block.y)),
  );
  return { ...block, w: width, h: height, y: Math.min(block.y, PAGE_HEIGHT - height) };
}
