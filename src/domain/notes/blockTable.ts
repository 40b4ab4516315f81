import sum from 'lodash/sum';
import type { TableBlock } from '../contentModels';
import { measureTextWidth } from '../textMeasurement';
import { BLOCK_PADDING, CONTENT_WIDTH, TEXT_STYLES, type BlockComposer } from './blockComposer';
import { positionLine, wrapText } from './blockText';

const CELL_PADDING = { x: 7, y: 4 };

function measureWidest(texts: readonly string[]): number {
  const { fontSize, weight } = TEXT_STYLES.smallBold;
  const widths = texts.map((text) => measureTextWidth(text, fontSize, weight));
  return Math.ceil(Math.max(0, ...widths)) + 2 * CELL_PADDING.x + 1;
}

/** Gives each column its longest word, and shares the remaining width by the length of its text. */
function calculateColumnWidths({ headers, rows }: TableBlock): number[] {
  const columns = headers.map((header, index) => {
    const texts = [header, ...rows.map((row) => row[index] ?? '')];
    const minWidth = measureWidest(texts.flatMap((text) => text.split(' ')));
    return { minWidth, demand: measureWidest(texts) - minWidth + minWidth / 10 };
  });
  const totalMinWidth = sum(columns.map(({ minWidth }) => minWidth));
  const totalDemand = sum(columns.map(({ demand }) => demand));
  const spareWidth = CONTENT_WIDTH - totalMinWidth;
  return columns.map(({ minWidth, demand }) =>
    Math.floor(
      minWidth + spareWidth * (spareWidth < 0 ? minWidth / totalMinWidth : demand / totalDemand),
    ),
  );
}

function wrapRow(texts: readonly string[], columnWidths: readonly number[], isHeader: boolean) {
  const style = isHeader ? TEXT_STYLES.smallBold : TEXT_STYLES.small;
  const cells = columnWidths.map((width, index) => ({
    width,
    lines: wrapText(texts[index] ?? '', style, () => width - 2 * CELL_PADDING.x),
  }));
  const lineCount = Math.max(1, ...cells.map(({ lines }) => lines.length));
  return { cells, style, isHeader, height: lineCount * style.lineHeight + 2 * CELL_PADDING.y };
}

function addRow(composer: BlockComposer, row: ReturnType<typeof wrapRow>) {
  const { cells, style, isHeader, height } = row;
  const { drawing, top } = composer.reserveRow(height);
  let x = BLOCK_PADDING;
  for (const { width, lines } of cells) {
    drawing.cells.push({ x, y: top, width, height, isHeader });
    lines.forEach((line, index) => {
      const lineTop = top + CELL_PADDING.y + index * style.lineHeight;
      drawing.lines.push(positionLine(line, style, x + CELL_PADDING.x, lineTop));
    });
    x += width;
  }
}

/** A table that continues in a further block repeats its header there. */
export function addTable(composer: BlockComposer, table: TableBlock): void {
  const columnWidths = calculateColumnWidths(table);
  const header = wrapRow(table.headers, columnWidths, true);
  const rows = table.rows.map((texts) => wrapRow(texts, columnWidths, false));
  const captionHeight = 2 * TEXT_STYLES.smallBold.lineHeight;
  composer.breakBefore(captionHeight + header.height + (rows[0]?.height ?? 0));
  composer.addParagraph({ style: 'smallBold', text: table.caption });
  addRow(composer, header);
  for (const row of rows) {
    if (composer.breakBefore(row.height)) addRow(composer, header);
    addRow(composer, row);
  }
}
