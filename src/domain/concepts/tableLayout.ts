import sumBy from 'lodash/sumBy';
import type { TableBlock } from '../contentModels';

// Glyph widths in em, rounded up from those of the bold body font.
const WIDTH_CLASSES = [
  { pattern: /[ fijlrtI.,:;'’()/]/, width: 0.36 },
  { pattern: /[mwMW%\uac00-\ud7a3]/, width: 1 },
  { pattern: /[A-Z]/, width: 0.76 },
];
const DEFAULT_GLYPH_WIDTH = 0.64;
/** The runs between the positions at which a line can break. */
const UNBREAKABLE_RUNS = /[^\s-]+-?/g;

/** In em, without cell padding. */
export interface ColumnWidths {
  /** The column breaks words below this width. */
  minWidth: number;
  /** No cell wraps above this width. */
  maxWidth: number;
}

function estimateTextWidth(text: string): number {
  return sumBy(
    [...text],
    (character) =>
      WIDTH_CLASSES.find(({ pattern }) => pattern.test(character))?.width ?? DEFAULT_GLYPH_WIDTH,
  );
}

/** Estimates from the text, because flexbox cannot align measured cells across rows. */
export function estimateColumnWidths({ headers, rows }: TableBlock): ColumnWidths[] {
  return headers.map((header, columnIndex) => {
    const cells = [header, ...rows.map((row) => row[columnIndex] ?? '')];
    const runs = cells.join(' ').match(UNBREAKABLE_RUNS) ?? [];
    return {
      minWidth: Math.max(0, ...runs.map(estimateTextWidth)),
      maxWidth: Math.max(...cells.map(estimateTextWidth)),
    };
  });
}
