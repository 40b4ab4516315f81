import sumBy from 'lodash/sumBy';
import type { Size } from '../geometry';

// The rule by which release 1.0 chose a block's font size. Ink depends on it, so it is frozen.

export interface Version1Paragraph {
  style: 'title' | 'bold' | 'body';
  text: string;
  /** A bullet or a choice number, set in the paragraph's indent. */
  marker?: string;
}

// In page units.
const DEFAULT_FONT_SIZE = 18;
const MIN_FONT_SIZE = 9;
const FONT_SIZE_STEP = 0.5;

/** Multiples of the block's font size. */
export const BLOCK_METRICS = { padding: 1, lineHeight: 1.5, gap: 0.25, indent: 1.4, title: 1.25 };

// The advance widths of U+0020 to U+007E in Plus Jakarta Sans Bold, in hundredths of an em.
// Running text in the other two block fonts is narrower.
const ASCII_WIDTHS = [
  20, 38, 50, 92, 65, 105, 80, 32, 38, 38, 54, 66, 36, 60, 38, 51, 73, 41, 60, 62, 66, 62, 61, 56,
  64, 61, 38, 40, 66, 66, 66, 59, 93, 72, 70, 78, 75, 61, 59, 82, 74, 28, 40, 68, 55, 90, 75, 88,
  65, 88, 67, 65, 55, 72, 70, 102, 67, 66, 58, 42, 51, 42, 66, 67, 39, 58, 68, 61, 68, 62, 41, 66,
  60, 26, 26, 58, 26, 93, 60, 66, 68, 68, 38, 52, 42, 60, 57, 89, 56, 59, 49, 40, 40, 40, 66,
];
const FULL_WIDTH = 100;

/** Returns an upper bound of the width of `text`, in em. */
function measureWidth(text: string): number {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += ASCII_WIDTHS[text.charCodeAt(index) - 0x20] ?? FULL_WIDTH;
  }
  return width / FULL_WIDTH;
}

/** `lineWidth` is in em. */
function countLines(text: string, lineWidth: number): number {
  const spaceWidth = measureWidth(' ');
  let lineCount = 1;
  let offset = 0;
  for (const wordWidth of text.split(' ').map(measureWidth)) {
    if (offset > 0 && offset + wordWidth > lineWidth) {
      lineCount += 1;
      offset = 0;
    }
    // A word that is longer than a line is broken between characters.
    lineCount += Math.floor(wordWidth / lineWidth);
    offset += (wordWidth % lineWidth) + spaceWidth;
  }
  return lineCount;
}

export function getFontScale({ style }: Version1Paragraph): number {
  return style === 'title' ? BLOCK_METRICS.title : 1;
}

/** Returns an upper bound of the height of a block of `blockWidth` that holds `paragraphs`. */
function calculateTextHeight(
  paragraphs: readonly Version1Paragraph[],
  blockWidth: number,
  fontSize: number,
): number {
  const { padding, lineHeight, gap, indent } = BLOCK_METRICS;
  const textHeight = sumBy(paragraphs, (paragraph) => {
    const lineWidth = blockWidth / fontSize - 2 * padding - (paragraph.marker ? indent : 0);
    const scale = getFontScale(paragraph);
    return countLines(paragraph.text, Math.max(1, lineWidth / scale)) * lineHeight * scale + gap;
  });
  return Math.ceil((textHeight + 2 * padding - gap) * fontSize);
}

/** Returns the largest font size, up to the default, at which `paragraphs` fit in the block. */
export function fitFontSize(paragraphs: readonly Version1Paragraph[], { width, height }: Size) {
  let fontSize = DEFAULT_FONT_SIZE;
  while (fontSize > MIN_FONT_SIZE && calculateTextHeight(paragraphs, width, fontSize) > height) {
    fontSize -= FONT_SIZE_STEP;
  }
  return fontSize;
}
