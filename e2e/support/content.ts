import { readFileSync } from 'node:fs';
import { loadContent } from '../../src/content/loadContent';

export const CONTENT = loadContent((path) =>
  JSON.parse(readFileSync(`assets/content/${path}.json`, 'utf8')),
);

/** Returns a card in `language` that has key terms, one figure with labels, and one table. */
export function findIllustratedCard(language) {
  const edition = CONTENT.editions[language];
  return CONTENT.cards
    .filter(({ subjectId }) => subjectId === 'partial-dentures')
    .map(edition.getCard)
    .find(
      ({ definition, figureIds, tables }) =>
        definition.includes('**') &&
        tables.length === 1 &&
        figureIds.length === 1 &&
        edition.findFigure(figureIds[0]).labels.length > 0,
    );
}
