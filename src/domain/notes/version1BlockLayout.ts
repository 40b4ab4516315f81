import type { Size } from '../geometry';
import type { BlockDrawing, TextLine } from './blockDrawing';
import { breakLines } from './lineBreaking';
import { roundCoordinate } from './strokeGeometry';
import {
  BLOCK_METRICS,
  fitFontSize,
  getFontScale,
  type Version1Paragraph,
} from './version1FontSize';

// Reproduces the layout that the platform's text engine gave a block in release 1.0.

const FONTS = { title: 'version1Title', bold: 'version1Bold', body: 'version1Medium' } as const;
const UNITS_PER_EM = 1000;

// A line may end after a space, a hyphen or a dash, and between Hangul syllables.
const SEGMENT_PATTERN =
  /[([“‘]*[가-힣][)\],.]* *|[^ 가-힣]+?(?:[-–—?](?![ )\],.”’])| +|(?=[([“‘]*[가-힣])|$)/g;

/** In thousandths of an em. `kerning` is keyed by pairs of characters. */
interface FontMetrics {
  ascent: number;
  descent: number;
  widths: Record<string, number>;
  kerning: Record<string, number>;
}

export type Version1Fonts = Record<(typeof FONTS)[keyof typeof FONTS], FontMetrics>;

/** A character that the font lacks came from a system font. These are the widths in Android's. */
function getFallbackWidth(character: string): number {
  return character === '·' ? 260 : 920;
}

/** In em. */
function measureText(text: string, { widths, kerning }: FontMetrics): number {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    const character = text.charAt(index);
    width +=
      (widths[character] ?? getFallbackWidth(character)) +
      (kerning[text.slice(index, index + 2)] ?? 0);
  }
  return width / UNITS_PER_EM;
}

export function layOutVersion1Block(
  paragraphs: readonly Version1Paragraph[],
  size: Size,
  fonts: Version1Fonts,
): BlockDrawing {
  const baseSize = fitFontSize(paragraphs, size);
  const padding = BLOCK_METRICS.padding * baseSize;
  const lines: TextLine[] = [];
  let top = padding;

  for (const paragraph of paragraphs) {
    const { text, marker, style } = paragraph;
    const font = FONTS[style];
    const metrics = fonts[font];
    const fontSize = baseSize * getFontScale(paragraph);
    const lineHeight = BLOCK_METRICS.lineHeight * fontSize;
    const baseline =
      (lineHeight + ((metrics.ascent - metrics.descent) / UNITS_PER_EM) * fontSize) / 2;
    const textX = padding + (marker ? BLOCK_METRICS.indent * baseSize : 0);

    const addLine = (lineText: string, x: number) => {
      // The block clipped the text that did not fit at the smallest font size.
      if (top + baseline > size.height) return;
      const width = Math.ceil(measureText(lineText, metrics) * fontSize);
      const position = { x: roundCoordinate(x), y: roundCoordinate(top + baseline) };
      lines.push({ ...position, width, fontSize, runs: [{ text: lineText, font }] });
    };

    if (marker) addLine(marker, padding);
    for (const { start, end } of breakLines(text, {
      segmentPattern: SEGMENT_PATTERN,
      measureRange: (range) => measureText(text.slice(range.start, range.end), metrics) * fontSize,
      getMaxWidth: () => size.width - padding - textX,
    })) {
      addLine(text.slice(start, end), textX);
      top += lineHeight;
    }
    top += BLOCK_METRICS.gap * baseSize;
  }
  return { ...size, lines, cells: [], figures: [] };
}
