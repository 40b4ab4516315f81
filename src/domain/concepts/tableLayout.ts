import type { TableBlock } from '../contentModels';
import { measureTextWidth } from '../textMeasurement';

/** The runs between the positions at which a line can break. */
const UNBREAKABLE_RUNS = /[^\s-]+-?/g;

/** In em, without cell padding. */
export interface ColumnWidths {
  /** The column breaks words below this width. */
  minWidth: number;
  /** No cell wraps above this width. */
  maxWidth: number;
}

/** In em. Latin text is widest in Plus Jakarta Sans Bold, so this bounds every font of a table. */
function estimateTextWidth(text: string): number {
  return measureTextWidth(text, 1, 'bold', 'jakarta');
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
