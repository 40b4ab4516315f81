import range from 'lodash/range';
import { PAGE_HEIGHT, PAGE_WIDTH, type NotePaper } from './noteModels';

// 6 mm squares and 9 mm lines, at four page units per millimetre.
const CELL_SIZE = 24;
const LINE_SPACING = 36;

const COLUMNS = range(CELL_SIZE, PAGE_WIDTH, CELL_SIZE);
const ROWS = range(CELL_SIZE, PAGE_HEIGHT, CELL_SIZE);

function buildRules(rows: readonly number[]): string {
  return rows.map((y) => `M0 ${y}H${PAGE_WIDTH}`).join('');
}

/** Each pattern is one SVG path, to be stroked with round caps. Plain paper has none. */
export const PAPER_PATTERNS: Record<NotePaper, { path: string; lineWidth: number } | null> = {
  plain: null,
  lined: { path: buildRules(range(2 * LINE_SPACING, PAGE_HEIGHT, LINE_SPACING)), lineWidth: 1.25 },
  grid: {
    path: buildRules(ROWS) + COLUMNS.map((x) => `M${x} 0V${PAGE_HEIGHT}`).join(''),
    lineWidth: 1,
  },
  dot: {
    path: ROWS.flatMap((y) => COLUMNS.map((x) => `M${x} ${y}h0.01`)).join(''),
    lineWidth: 3.5,
  },
};
