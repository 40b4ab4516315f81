import { areBoundsOverlapping, type Bounds } from '../geometry';
import {
  getFrameBounds,
  MAX_BLOCK_COUNT,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type BlockSource,
  type InsertedBlock,
} from './noteModels';
import { getNextZ, listItemBounds, listItems, type PageElements } from './pageElements';

const PAGE_MARGIN = 48;
const BLOCK_GAP = 16;
export const BLOCK_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const MAX_BLOCK_HEIGHT = PAGE_HEIGHT - 2 * PAGE_MARGIN;

/** Returns the first `y` from `minY` at which a block of `height` overlaps none of `obstacles`. */
function findFreeY(obstacles: readonly Bounds[], minY: number, height: number): number | null {
  let y = minY;
  while (y + height <= PAGE_HEIGHT - PAGE_MARGIN) {
    const bounds = getFrameBounds({ x: PAGE_MARGIN, y, w: BLOCK_WIDTH, h: height });
    const obstacle = obstacles.find((other) => areBoundsOverlapping(bounds, other));
    if (!obstacle) return y;
    y = Math.ceil(obstacle.bottom) + BLOCK_GAP;
  }
  return null;
}

/**
 * Places `sources` in reading order, in the space of `elements` that is free of blocks, ink and
 * tape. Returns the blocks for that page, which may be none, and then those for each new page.
 */
export function placeBlocks(
  sources: readonly BlockSource[],
  elements: PageElements,
  createId: () => string,
): InsertedBlock[][] {
  let blocks: InsertedBlock[] = [];
  const blocksByPage = [blocks];
  let obstacles = listItemBounds(listItems(elements));
  let capacity = MAX_BLOCK_COUNT - elements.blocks.length;
  let minY = PAGE_MARGIN;
  let z = getNextZ(elements.blocks);

  for (const source of sources) {
    const { width, height } = source.drawing;
    let y = blocks.length < capacity ? findFreeY(obstacles, minY, height) : null;
    if (y === null) {
      blocks = [];
      blocksByPage.push(blocks);
      obstacles = [];
      capacity = MAX_BLOCK_COUNT;
      y = PAGE_MARGIN;
    }
    blocks.push({ ...source, id: createId(), x: PAGE_MARGIN, y, w: width, h: height, z });
    minY = y + height + BLOCK_GAP;
    z += 1;
  }
  return blocksByPage;
}
