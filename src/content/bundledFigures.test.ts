import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { parse } from 'react-native-svg';
import { content, findIds } from '../../test/bundledContent';
import { formatFigureSvg, PIN_RADIUS } from '../domain/figures/figureMarkup';
import { LANGUAGES } from '../domain/language';
import { readBundledContentFile } from './bundledContentFiles';
import { loadContent } from './loadContent';

const ALLOWED_ELEMENTS = [
  'g',
  'path',
  'circle',
  'ellipse',
  'rect',
  'line',
  'polyline',
  'polygon',
  'defs',
  'clipPath',
];
// react-native-svg ignores these attributes, or draws them slowly.
const FORBIDDEN_ATTRIBUTE = / (style|class|opacity|filter|mask|marker[\w-]*|href|on\w+)=/;
const HANGUL = /[가-힣]/;

const readRecords = (fileName) =>
  content.subjects.flatMap(({ id }) => readBundledContentFile(`${id}/${fileName}`));
const figures = readRecords('figures');
const figureIds = figures.map(({ id }) => id);
const cards = content.cards.map(content.editions.en.getCard);
const teeth = content.editions.en.listAtlasTeeth();

test('at least 250 figures are on at least 400 cards', () => {
  expect(uniq(cards.flatMap((card) => card.figureIds)).length).toBeGreaterThanOrEqual(250);
  expect(cards.filter((card) => card.figureIds.length > 0).length).toBeGreaterThanOrEqual(400);
});

test('figure IDs are unique', () => {
  expect(uniq(figureIds)).toEqual(figureIds);
});

test('every figure that a card, a question or the atlas names exists', () => {
  const referencedIds = [
    ...cards.flatMap((card) => card.figureIds),
    ...content.questions.flatMap(({ imageAsset }) => imageAsset ?? []),
    ...teeth.flatMap((tooth) => Object.values(tooth.figureIds)),
  ];
  expect(difference(referencedIds, figureIds)).toEqual([]);
});

test('a drawing has only allowed elements and attributes, and no text', () => {
  const isAllowed = (tag) =>
    ALLOWED_ELEMENTS.includes(/^<\/?(\w+)[^<>]*>$/.exec(tag)?.[1]) &&
    !FORBIDDEN_ATTRIBUTE.test(tag);
  expect(findIds(figures, ({ drawing }) => !drawing.every(isAllowed))).toEqual([]);
});

test('every pin is inside its figure', () => {
  const isInside = (center, length) => center >= PIN_RADIUS && center <= length - PIN_RADIUS;
  const hasOutsidePin = ({ labels, width, height }) =>
    labels.some(
      ({ x, y, pinX = x, pinY = y }) => !isInside(pinX, width) || !isInside(pinY, height),
    );
  expect(findIds(figures, hasOutsidePin)).toEqual([]);
});

test.each(LANGUAGES)('every figure is valid and parses as SVG in %s', (language) => {
  const { findFigure } = content.editions[language];
  expect(
    findIds(figures, ({ id }) => parse(formatFigureSvg(findFigure(id))).tag !== 'svg'),
  ).toEqual([]);
});

test('every figure has a Korean caption, description, and text for each label', () => {
  const translations = new Map(readRecords('ko/figures').map((record) => [record.id, record]));
  function isTranslated({ id, labels, annotations }) {
    const translation = translations.get(id);
    return (
      HANGUL.test(translation?.alt) &&
      translation.caption &&
      translation.labels.length === labels.length &&
      translation.annotations.length === annotations.length
    );
  }
  expect(findIds(figures, (figure) => !isTranslated(figure))).toEqual([]);
});

test('the atlas has 14 teeth, each with a card and Korean text', () => {
  const koreanTeeth = content.editions.ko.listAtlasTeeth();
  const isComplete = ({ conceptId, name, features }) =>
    content.findCard(conceptId) && [name, ...features].every((text) => HANGUL.test(text));
  expect(koreanTeeth).toHaveLength(14);
  expect(findIds(koreanTeeth, (tooth) => !isComplete(tooth))).toEqual([]);
});

test('the atlas figures have one size, so that equal frames show them at one scale', () => {
  const atlasFigures = teeth
    .flatMap((tooth) => Object.values(tooth.figureIds))
    .map(content.editions.en.findFigure);
  expect(uniq(atlasFigures.map(({ width, height }) => `${width}x${height}`))).toHaveLength(1);
});

test('start-up reads no figure file', () => {
  const readFile = jest.fn(readBundledContentFile);
  loadContent(readFile);
  expect(readFile.mock.calls.flat().filter((path) => /figures|atlas/.test(path))).toEqual([]);
});
