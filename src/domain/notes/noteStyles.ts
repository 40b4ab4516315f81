import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import subtract from 'lodash/subtract';
import zipWith from 'lodash/zipWith';
import type { NoteBackground, StrokeStyle, StrokeTool } from './noteModels';

export const PEN_COLORS = ['black', 'blue', 'red'] as const;
export type PenColor = (typeof PEN_COLORS)[number];

export const PEN_SIZES = ['thin', 'medium', 'thick'] as const;
export type PenSize = (typeof PEN_SIZES)[number];

/** In page units. */
export const STROKE_WIDTHS = {
  pen: { thin: 2, medium: 3.5, thick: 6.5 },
  highlighter: { thin: 14, medium: 22, thick: 34 },
  tape: { thin: 20, medium: 28, thick: 40 },
} satisfies Record<StrokeTool | 'tape', Record<PenSize, number>>;

/** A page keeps its colours in both themes. Every ink has 4.5:1 on `page`, `block` and `highlighter`. */
export interface PagePalette {
  page: string;
  pattern: string;
  block: string;
  blockBorder: string;
  keyTerm: string;
  tableHeader: string;
  tableRule: string;
  /** Behind a figure, whose own colours never change. Ink must stay visible on it. */
  figure: string;
  tape: string;
  tapeBorder: string;
  highlighter: string;
  ink: Record<PenColor, string>;
}

const WHITE_PALETTE: PagePalette = {
  page: '#FFFFFF',
  pattern: '#D3DCE8',
  block: '#F6F5FF',
  blockBorder: '#DEDAFB',
  keyTerm: '#4C3FB5',
  tableHeader: '#E6E3FD',
  tableRule: '#B9B3E8',
  figure: '#FFFFFF',
  tape: '#A29BFE',
  tapeBorder: '#6C5CE7',
  highlighter: '#FFEB7A',
  ink: { black: '#111827', blue: '#1D46D8', red: '#C81E1E' },
};

export const PAGE_PALETTES: Record<NoteBackground, PagePalette> = {
  white: WHITE_PALETTE,
  cream: {
    ...WHITE_PALETTE,
    page: '#FBF5E1',
    pattern: '#E0D7B8',
    block: '#FFFFFF',
    blockBorder: '#E9E1C6',
  },
  black: {
    page: '#16181D',
    pattern: '#3A3F4B',
    block: '#252932',
    blockBorder: '#414756',
    keyTerm: '#C9C4FF',
    tableHeader: '#37346E',
    tableRule: '#5A6175',
    figure: '#8F97A8',
    tape: '#6C5CE7',
    tapeBorder: '#A29BFE',
    highlighter: '#574A00',
    ink: { black: '#F9FAFB', blue: '#9CC2FF', red: '#FFA8A8' },
  },
};

/** The values of `Stroke.color`. */
export const STORED_COLORS = { ...WHITE_PALETTE.ink, highlighter: WHITE_PALETTE.highlighter };

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) || 0);
}

const findNearestPenColor = memoize((color: string): PenColor => {
  const channels = parseChannels(color);
  const measureDifference = (name: PenColor) =>
    Math.hypot(...zipWith(channels, parseChannels(STORED_COLORS[name]), subtract));
  return minBy(PEN_COLORS, measureDifference) ?? 'black';
});

/** A backup may contain any colour. It is displayed as the nearest ink, which is legible on the page. */
export function getDisplayColor(
  { tool, color }: Pick<StrokeStyle, 'tool' | 'color'>,
  palette: PagePalette,
): string {
  if (tool === 'highlighter') return palette.highlighter;
  return palette.ink[findNearestPenColor(color)];
}
