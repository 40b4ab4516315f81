import type { BlockDrawing } from './blockDrawing';
import { BLOCK_WIDTH, MAX_BLOCK_HEIGHT } from './blockPlacement';
import { positionLine, wrapText, type BlockTextStyle } from './blockText';

// In page units.
export const BLOCK_PADDING = 18;
export const CONTENT_WIDTH = BLOCK_WIDTH - 2 * BLOCK_PADDING;
const MARKER_WIDTH = 20;
const PARAGRAPH_GAP = 4;
const FIGURE_WIDTH = 300;
const FIGURE_GAP = 14;

export const TEXT_STYLES = {
  title: { fontSize: 20, lineHeight: 28, weight: 'bold' },
  bold: { fontSize: 16, lineHeight: 24, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'medium' },
  smallBold: { fontSize: 13, lineHeight: 19, weight: 'bold' },
  small: { fontSize: 13, lineHeight: 19, weight: 'medium' },
} satisfies Record<string, BlockTextStyle>;

export interface Paragraph {
  style: keyof typeof TEXT_STYLES;
  /** May contain key term marks. */
  text: string;
  /** A bullet or a choice number, set in the paragraph's indent. */
  marker?: string;
}

export interface FigureMarkup {
  width: number;
  height: number;
  /** The children of an `<svg>` of that size. */
  markup: string;
}

function createEmptyDrawing(): BlockDrawing {
  return { width: BLOCK_WIDTH, height: 0, lines: [], cells: [], figures: [] };
}

/**
 * Fills a block from the top. What would make it taller than a page goes into a further block, which
 * starts with `continuationTitle`.
 */
export function createBlockComposer(continuationTitle: string) {
  let drawing = createEmptyDrawing();
  const drawings = [drawing];
  let y = BLOCK_PADDING;
  /** Text that starts above this is narrowed by the figure at its right. */
  let figureBottom = 0;

  function closeDrawing() {
    drawing.height = Math.min(
      MAX_BLOCK_HEIGHT,
      Math.ceil(Math.max(y, figureBottom) + BLOCK_PADDING),
    );
  }

  /** Starts a further block unless `height` fits in this one. Returns true if it did. */
  function breakBefore(height: number): boolean {
    if (y + height <= MAX_BLOCK_HEIGHT - BLOCK_PADDING) return false;
    closeDrawing();
    drawing = createEmptyDrawing();
    drawings.push(drawing);
    figureBottom = 0;
    const style = TEXT_STYLES.bold;
    const [line] = wrapText(continuationTitle, style, () => CONTENT_WIDTH);
    if (line) drawing.lines.push(positionLine(line, style, BLOCK_PADDING, BLOCK_PADDING));
    y = BLOCK_PADDING + style.lineHeight + PARAGRAPH_GAP;
    return true;
  }

  return {
    breakBefore,

    /** Reserves the full width for `height`, and returns the drawing and the `top` to fill. */
    reserveRow(height: number) {
      y += height;
      return { drawing, top: y - height };
    },

    addParagraph({ style: styleName, text, marker }: Paragraph) {
      const style = TEXT_STYLES[styleName];
      const indent = marker ? MARKER_WIDTH : 0;
      const getMaxWidth = (lineIndex: number) => {
        const isBesideFigure = y + lineIndex * style.lineHeight < figureBottom;
        return CONTENT_WIDTH - indent - (isBesideFigure ? FIGURE_WIDTH + FIGURE_GAP : 0);
      };
      const [markerLine] = wrapText(marker ?? '', style, () => CONTENT_WIDTH);
      wrapText(text, style, getMaxWidth).forEach((line, lineIndex) => {
        breakBefore(style.lineHeight);
        if (markerLine && lineIndex === 0) {
          drawing.lines.push(positionLine(markerLine, style, BLOCK_PADDING, y));
        }
        drawing.lines.push(positionLine(line, style, BLOCK_PADDING + indent, y));
        y += style.lineHeight;
      });
      y += PARAGRAPH_GAP;
    },

    /** Places `figure` at the right edge. The following paragraphs flow around it. */
    floatFigure({ width, height, markup }: FigureMarkup) {
      const scale = FIGURE_WIDTH / width;
      const frame = { width: FIGURE_WIDTH, height: Math.ceil(height * scale) };
      breakBefore(frame.height);
      const x = BLOCK_PADDING + CONTENT_WIDTH - FIGURE_WIDTH;
      drawing.figures.push({ x, y, ...frame, scale, markup });
      figureBottom = y + frame.height + PARAGRAPH_GAP;
    },

    /** Continues below the current figure, after a gap. */
    startSection() {
      y = Math.max(y, figureBottom) + 2 * PARAGRAPH_GAP;
    },

    finishDrawings(): BlockDrawing[] {
      closeDrawing();
      return drawings;
    },
  };
}

export type BlockComposer = ReturnType<typeof createBlockComposer>;
