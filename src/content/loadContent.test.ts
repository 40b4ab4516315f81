import { buildCard, buildContentFiles, buildQuestion } from '../../test/testContent';
import { loadContent } from './loadContent';

function readEveryRecord(readFile, language = 'en') {
  const { cards, questions, editions } = loadContent(readFile);
  return [
    ...cards.map(editions[language].getCard),
    ...questions.map(editions[language].getQuestion),
  ];
}

test.each([
  ['stem', { stem: '' }],
  ['answer', { answer: 5 }],
  ['answer', { type: 'ox', choices: [], answer: 2 }],
  ['choices', { choices: ['One', 'Two'] }],
  ['imageAlt', { imageAsset: 'diagram' }],
])('reports the file, ID and field %s of a question with %j', (field, fields) => {
  const files = buildContentFiles({ questions: [buildQuestion(1), buildQuestion(7, fields)] });
  expect(() => readEveryRecord(files)).toThrow(
    `dental-materials/questions.json, record q-dm-0007, field ${field}:`,
  );
});

test.each([
  ['checkNote', { needsCheck: true }],
  ['tables.0.rows', { tables: [{ caption: 'Ragged', headers: ['A', 'B'], rows: [['1']] }] }],
])('reports the file, ID and field %s of a card with %j', (field, fields) => {
  const files = buildContentFiles({ cards: [buildCard(fields)] });
  expect(() => readEveryRecord(files)).toThrow(
    `dental-materials/concepts.json, record c-dm-0001, field ${field}:`,
  );
});

test('reports the index of a record without an ID', () => {
  const files = buildContentFiles({ questions: [buildQuestion(1, { id: undefined })] });
  expect(() => loadContent(files)).toThrow('record at index 0, field id:');
});

test('omits unknown IDs from the available questions', () => {
  const content = loadContent(buildContentFiles());
  expect(content.listAvailableQuestions(['q-dm-0002', 'q-dm-9999', 'q-dm-0001'])).toMatchObject([
    { id: 'q-dm-0002' },
    { id: 'q-dm-0001' },
  ]);
});

test('names the Korean file for a malformed Korean text', () => {
  const files = buildContentFiles({ questions: [buildQuestion(1, { ko: { stem: '' } })] });
  expect(() => readEveryRecord(files, 'ko')).toThrow(
    'dental-materials/ko/questions.json, record q-dm-0001, field stem:',
  );
});

test('a Korean question has the Korean text and the key of the base file', () => {
  const files = buildContentFiles({
    questions: [buildQuestion(1, { ko: { stem: '옳은 것은?' } })],
  });
  expect(readEveryRecord(files, 'ko').at(-1)).toMatchObject({ stem: '옳은 것은?', answer: 1 });
});

test('reads no Korean file before the first screen', () => {
  const readFile = jest.fn(buildContentFiles());
  loadContent(readFile);
  expect(readFile).not.toHaveBeenCalledWith(expect.stringContaining('ko/'));
});
