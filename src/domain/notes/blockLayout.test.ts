import range from 'lodash/range';
import { getDrawingText } from './blockDrawing';
import { layOutBlock } from './blockLayout';

const layOut = (fields) => layOutBlock({ paragraphs: [], figures: [], tables: [], ...fields });
const layOutText = (text) => layOut({ paragraphs: [{ style: 'body', text }] })[0];

test('a key term is a bold run within its word', () => {
  expect(layOutText('**레스트**는 교합압을').lines[0].runs).toEqual([
    { text: '레스트', font: 'bold', isKeyTerm: true },
    { text: '는 교합압을', font: 'medium' },
  ]);
});

test('Korean breaks between words', () => {
  const text = '부연결장치는 클래스프를 구조물에 '.repeat(8).trim();
  const drawing = layOutText(text);
  expect([drawing.lines.length, getDrawingText(drawing)]).toEqual([3, text]);
});

test('a word that is wider than a line is broken between characters', () => {
  const { lines } = layOutText('가'.repeat(120));
  expect(lines.map(({ runs }) => runs[0].text.length)).toEqual([51, 51, 18]);
});

test('a table that is taller than a page continues under the title and its header', () => {
  const table = {
    caption: 'Types',
    headers: ['Type', 'Use'],
    rows: range(50).map((index) => [`T${index}`, 'Dies']),
  };
  const drawings = layOut({ paragraphs: [{ style: 'title', text: 'Gypsum' }], tables: [table] });
  expect(drawings.map(getDrawingText)).toEqual([
    expect.stringMatching(/^Gypsum Types Type Use T0 Dies/),
    expect.stringMatching(/^Gypsum Type Use T\d+ Dies.* T49 Dies$/),
  ]);
});
