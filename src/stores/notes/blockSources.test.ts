import { readFileSync } from 'node:fs';
import { loadContent } from '../../content/loadContent';
import { removeKeyTermMarks } from '../../domain/keyTerms';
import { blockDrawingSchema, getDrawingText } from '../../domain/notes/blockDrawing';
import { MAX_BLOCK_HEIGHT } from '../../domain/notes/blockPlacement';
import { parseMarkup, serializeNode } from '../../domain/notes/svgNodes';
import { createBlockSources } from './blockSources';

const content = loadContent((path) =>
  JSON.parse(readFileSync(`assets/content/${path}.json`, 'utf8')),
);
const removeSpaces = (text) => text.replace(/\s/g, '');

function isLineOutside({ x, y, width }, drawing) {
  const isOnFigure = drawing.figures.some(
    (figure) => x + width > figure.x && y > figure.y && y < figure.y + figure.height,
  );
  return isOnFigure || x + width > drawing.width || y > drawing.height;
}

function listFaults({ drawing }) {
  return [
    !blockDrawingSchema.safeParse(drawing).success && 'a backup would refuse it',
    drawing.height > MAX_BLOCK_HEIGHT && 'taller than a page',
    drawing.lines.some((line) => isLineOutside(line, drawing)) && 'a line is outside its space',
  ].filter(Boolean);
}

describe.each(['en', 'ko'])('the bundled content in %s', (language) => {
  const cardSources = content.cards.map(({ id }) =>
    createBlockSources(content, language, [{ kind: 'concept', refId: id }]),
  );

  test('fits in its blocks', () => {
    const references = content.questions.map(({ id }) => ({ kind: 'question', refId: id }));
    const sources = [...cardSources.flat(), ...createBlockSources(content, language, references)];
    expect(
      sources.flatMap((source) => listFaults(source).map((fault) => `${source.refId}: ${fault}`)),
    ).toEqual([]);
  });

  test('keeps its definitions, table cells and figures', () => {
    const incompleteIds = content.cards.filter((outline, index) => {
      const { definition, tables, figureIds } = content.editions[language].getCard(outline);
      const drawings = cardSources[index].map(({ drawing }) => drawing);
      const text = removeSpaces(drawings.map(getDrawingText).join(''));
      const expectedTexts = [definition, ...tables.flatMap(({ rows }) => rows.flat())];
      return (
        expectedTexts.some(
          (expected) => !text.includes(removeSpaces(removeKeyTermMarks(expected))),
        ) || drawings.flatMap(({ figures }) => figures).length !== figureIds.length
      );
    });
    expect(incompleteIds).toEqual([]);
  });

  test('loses no attribute of a figure to the markup filter', () => {
    const countAttributes = (markup) => markup.match(/ [\w-]+=['"]/g).length;
    const changedIds = cardSources
      .flat()
      .filter(({ drawing }) =>
        drawing.figures.some(
          ({ markup }) =>
            countAttributes(parseMarkup(markup).map(serializeNode).join('')) !==
            countAttributes(markup),
        ),
      );
    expect(changedIds.map(({ refId }) => refId)).toEqual([]);
  });
});
