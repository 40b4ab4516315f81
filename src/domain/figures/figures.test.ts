import { parse } from 'react-native-svg';
import { buildFigure } from '../../../test/testContent';
import { formatFigureSvg } from './figureMarkup';
import { removeUnmarkedLabels } from './figureModels';
import { calculateViewBox } from './figureViewBox';

function listTexts(figure) {
  const { children } = parse(formatFigureSvg(figure));
  return children
    .filter(({ props }) => props.textAnchor)
    .map(({ props }) => props.children.join(''));
}

test('a pin shows its marker, or else its number', () => {
  expect(listTexts(buildFigure({ annotations: [] }))).toEqual(['A', '2']);
});

test('the figure of an unanswered question keeps only the pins with a marker', () => {
  expect(listTexts(removeUnmarkedLabels(buildFigure({ annotations: [] })))).toEqual(['A']);
});

test('markup characters in an annotation stay text', () => {
  const text = '<b> & ]]> "x"';
  expect(listTexts(buildFigure({ labels: [], annotations: [{ text, x: 1, y: 1 }] }))).toEqual([
    text,
  ]);
});

test('only a pin away from its part has a leader line', () => {
  expect(formatFigureSvg(buildFigure()).match(/M\d+ \d+L\d+ \d+/g)).toEqual(['M200 100L300 50']);
});

test.each([
  [{ zoom: 1, x: 0, y: 0 }, '0 -100 600 600'],
  [{ zoom: 2, x: 0, y: 0 }, '150 50 300 300'],
  [{ zoom: 2, x: 150, y: -50 }, '0 100 300 300'],
])('the view box under %j is %s', (transform, expected) => {
  const viewport = { width: 300, height: 300 };
  expect(calculateViewBox({ width: 600, height: 400 }, viewport, transform)).toBe(expected);
});
