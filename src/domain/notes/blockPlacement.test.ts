import { findBlockFrame, moveBlock, resizeBlock } from './blockPlacement';
import { calculateTextHeight, DEFAULT_FONT_SIZE, fitFontSize } from './blockText';
import { PAGE_HEIGHT, PAGE_WIDTH } from './noteModels';

const PARAGRAPHS = [{ style: 'body', text: 'Crowded crystals push harder. '.repeat(20) }];
const BLOCK = findBlockFrame(PARAGRAPHS, [], []);

test('a new block holds its text at the default font size', () => {
  expect(fitFontSize(PARAGRAPHS, BLOCK)).toBe(DEFAULT_FONT_SIZE);
});

test('a new block goes below the blocks and the ink', () => {
  const inkBounds = [{ left: 100, top: 400, right: 200, bottom: 500 }];
  expect(findBlockFrame(PARAGRAPHS, [BLOCK], inkBounds).y).toBeGreaterThan(500);
});

test('a new block stays on a page that has no free space', () => {
  const { y, h: height } = findBlockFrame(PARAGRAPHS, [{ ...BLOCK, h: 1100 }], []);
  expect(y + height).toBe(PAGE_HEIGHT);
});

test('a moved block stops at the edges of the page', () => {
  expect(moveBlock(BLOCK, { x: 5000, y: -5000 })).toMatchObject({ x: PAGE_WIDTH - BLOCK.w, y: 0 });
});

test('a block cannot be made too small for its text', () => {
  const block = resizeBlock(BLOCK, { x: -5000, y: -5000 }, PARAGRAPHS);
  const textHeight = calculateTextHeight(
    PARAGRAPHS,
    block.w,
    fitFontSize(PARAGRAPHS, { width: block.w, height: block.h }),
  );
  expect(textHeight).toBeLessThanOrEqual(block.h);
});
