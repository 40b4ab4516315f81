import countBy from 'lodash/countBy';
import range from 'lodash/range';
import sortedUniq from 'lodash/sortedUniq';
import uniq from 'lodash/uniq';
import { calculateShare, content, findIds } from '../../test/bundledContent';
import { readBundledContentFile } from './bundledContentFiles';

const { cards, questions, subjects } = content;

test('the record counts equal meta.json', () => {
  expect(content.meta).toMatchObject({ cardCount: cards.length, questionCount: questions.length });
});

test('there are 1,054 to 1,120 cards', () => {
  expect(cards.length).toBeGreaterThanOrEqual(1054);
  expect(cards.length).toBeLessThanOrEqual(1120);
});

test('IDs are unique', () => {
  const counts = countBy([...cards, ...questions], 'id');
  expect(Object.keys(counts).filter((id) => counts[id] > 1)).toEqual([]);
});

test('every question refers to a card of its own subject', () => {
  expect(
    findIds(
      questions,
      ({ conceptId, subjectId }) => content.findCard(conceptId)?.subjectId !== subjectId,
    ),
  ).toEqual([]);
});

test('every card has a question', () => {
  expect(findIds(cards, ({ id }) => content.listCardQuestions(id).length === 0)).toEqual([]);
});

describe.each(subjects)('$id', ({ id: subjectId, examQuestionCount }) => {
  const subjectCards = readBundledContentFile(`${subjectId}/concepts`);
  const subjectQuestions = readBundledContentFile(`${subjectId}/questions`);
  const mcqQuestions = subjectQuestions.filter(({ type }) => type === 'mcq');
  const oxQuestions = subjectQuestions.filter(({ type }) => type === 'ox');

  test('has at least ten questions for each one on the exam', () => {
    expect(subjectQuestions.length).toBeGreaterThanOrEqual(10 * examQuestionCount);
  });

  test('has at least two statement questions for each question on the exam', () => {
    expect(findIds(mcqQuestions, ({ isStatement }) => isStatement).length).toBeGreaterThanOrEqual(
      2 * examQuestionCount,
    );
  });

  test('holds only its own records', () => {
    expect(
      findIds([...subjectCards, ...subjectQuestions], (record) => record.subjectId !== subjectId),
    ).toEqual([]);
  });

  test('keeps the cards of each topic together, in the order of topics.json', () => {
    const topicIds = readBundledContentFile(`${subjectId}/topics`).map(({ id }) => id);
    expect(sortedUniq(subjectCards.map((card) => card.topicId))).toEqual(uniq(topicIds));
  });

  test('has at least 10 cards with a table', () => {
    expect(findIds(subjectCards, ({ tables }) => tables.length > 0).length).toBeGreaterThanOrEqual(
      10,
    );
  });

  test.each(range(5))('has index %i as the key of 15–25%% of five-choice questions', (index) => {
    const share = calculateShare(mcqQuestions, ({ answer }) => answer === index);
    expect(share).toBeGreaterThanOrEqual(0.15);
    expect(share).toBeLessThanOrEqual(0.25);
  });

  test('has no repeating cycle of keys', () => {
    // Independent keys repeat after any period about 20% of the time.
    const isCycle = (period) =>
      calculateShare(
        mcqQuestions.slice(period),
        ({ answer }, index) => answer === mcqQuestions[index].answer,
      ) > 0.4;
    expect(range(1, 11).filter(isCycle)).toEqual([]);
  });

  test('has O as the key of 45–55% of O/X questions', () => {
    const share = calculateShare(oxQuestions, ({ answer }) => answer === 0);
    expect(share).toBeGreaterThanOrEqual(0.45);
    expect(share).toBeLessThanOrEqual(0.55);
  });
});
