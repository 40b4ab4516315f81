import type { TableBlock } from '../contentModels';
import { createBlockComposer, type FigureMarkup, type Paragraph } from './blockComposer';
import type { BlockDrawing } from './blockDrawing';
import { addTable } from './blockTable';

export interface BlockFigure extends FigureMarkup {
  caption: string;
  labels: readonly { pin: string; text: string }[];
}

export interface BlockContent {
  /** The first one names the block. */
  paragraphs: readonly Paragraph[];
  figures: readonly BlockFigure[];
  tables: readonly TableBlock[];
}

function listLegendParagraphs({ caption, labels }: BlockFigure): Paragraph[] {
  return [
    { style: 'smallBold', text: caption },
    { style: 'small', text: labels.map(({ pin, text }) => `**${pin}**\u00A0${text}`).join(' · ') },
  ];
}

/** Returns one drawing, or several if `content` is taller than a page. */
export function layOutBlock({ paragraphs, figures, tables }: BlockContent): BlockDrawing[] {
  const composer = createBlockComposer(paragraphs[0]?.text ?? '');
  const [firstFigure, ...otherFigures] = figures;
  if (firstFigure) composer.floatFigure(firstFigure);
  paragraphs.forEach(composer.addParagraph);
  if (firstFigure) listLegendParagraphs(firstFigure).forEach(composer.addParagraph);
  for (const figure of otherFigures) {
    composer.startSection();
    composer.floatFigure(figure);
    listLegendParagraphs(figure).forEach(composer.addParagraph);
  }
  for (const table of tables) {
    composer.startSection();
    addTable(composer, table);
  }
  return composer.finishDrawings();
}
