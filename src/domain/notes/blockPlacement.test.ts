import * as fc from 'fast-check';
import range from 'lodash/range';
import { buildBlock, buildElements, buildLine, buildStroke } from '../../../test/noteFixtures';
import { areBoundsOverlapping } from '../geometry';
import { MAX_BLOCK_HEIGHT, placeBlocks } from './blockPlacement';
import { getFrameBounds, PAGE_HEIGHT } from './noteModels';
import { listItemBounds } from './pageElements';

const buildSource = (height) => ({ drawing: { width: 744, height } });
const createId = () => 'new';

test('new blocks stay on their pages, in order, and overlap nothing', () => {
  const heights = fc.array(fc.integer({ min: 40, max: MAX_BLOCK_HEIGHT }), { maxLength: 8 });
  fc.assert(
    fc.property(
      heights,
      fc.array(fc.nat(PAGE_HEIGHT), { maxLength: 4 }),
      (blockHeights, lineYs) => {
        const items = {
          strokes: lineYs.map((y, z) => buildStroke(z, buildLine(y))),
          blocks: [buildBlock(0)],
        };
        const pages = placeBlocks(blockHeights.map(buildSource), buildElements(items), createId);
        expect(pages.flat().map(({ h }) => h)).toEqual(blockHeights);
        pages.forEach((blocks, pageIndex) => {
          const occupied = pageIndex === 0 ? listItemBounds(items) : [];
          for (const bounds of blocks.map(getFrameBounds)) {
            expect(occupied.filter((other) => areBoundsOverlapping(bounds, other))).toEqual([]);
            expect(bounds.bottom).toBeLessThan(PAGE_HEIGHT);
            occupied.push(bounds);
          }
        });
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('a block takes the first gap that holds it', () => {
  const elements = buildElements({
    strokes: [150, 600].map((y, z) => buildStroke(z, buildLine(y))),
  });
  expect(placeBlocks([buildSource(300)], elements, createId)).toMatchObject([[{ y: 168 }]]);
});

test('block 201 goes on a new page', () => {
  const elements = buildElements({ blocks: range(200).map((z) => buildBlock(z)) });
  expect(placeBlocks([buildSource(100)], elements, createId)).toMatchObject([[], [{ y: 48 }]]);
});
