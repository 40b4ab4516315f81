import countBy from 'lodash/countBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { createSeededRandom } from '../../../dev/seededRandom';
import { readBundledContentFile } from '../../content/bundledContentFiles';
import { loadContent } from '../../content/loadContent';
import { planExam, selectExamQuestions } from './exam';

const { subjects, questions } = loadContent(readBundledContentFile);

function drawExam(scope, lastSeenTimes = {}) {
  return selectExamQuestions(
    planExam(subjects, scope),
    questions,
    lastSeenTimes,
    createSeededRandom(1),
  );
}

test.each([
  ['full', 205, 165],
  ['foundations', 75, 60],
  ['law', 20, 16],
  ['technology', 110, 89],
])('scope %s has %i questions and %i minutes', (scope, questionCount, minuteCount) => {
  expect(planExam(subjects, scope)).toMatchObject({ questionCount, minuteCount });
});

test('a full exam follows the weight of every subject', () => {
  const expected = Object.fromEntries(
    subjects.map((subject) => [subject.id, subject.examQuestionCount]),
  );
  expect(countBy(drawExam('full'), 'subjectId')).toEqual(expected);
});

test('an exam has only five-choice questions', () => {
  expect(countBy(drawExam('full'), 'type')).toEqual({ mcq: 205 });
});

test('seven consecutive full exams repeat no question', () => {
  const lastSeenTimes = {};
  for (let examNumber = 1; examNumber <= 7; examNumber += 1) {
    for (const { id } of drawExam('full', lastSeenTimes)) lastSeenTimes[id] = examNumber;
  }
  expect(Object.keys(lastSeenTimes)).toHaveLength(7 * 205);
});

describe('the 20 questions of the law paper', () => {
  function drawLawExam(statementCount, otherCount, lastSeenTimes = {}) {
    const pool = range(statementCount + otherCount).map((index) => ({
      id: index,
      subjectId: 'medical-law',
      type: 'mcq',
      isStatement: index < statementCount,
    }));
    const plan = planExam(subjects, 'law');
    return selectExamQuestions(plan, pool, lastSeenTimes, createSeededRandom(1));
  }

  test.each([
    [40, 40, 4],
    [1, 40, 1],
    [40, 10, 10],
  ])(
    'from %i statement and %i other questions include %i statements',
    (statementCount, otherCount, expectedCount) => {
      expect(countBy(drawLawExam(statementCount, otherCount), 'isStatement')).toEqual({
        true: expectedCount,
        false: 20 - expectedCount,
      });
    },
  );

  test('are the least recently seen of each form, once all have been seen', () => {
    const lastSeenTimes = { ...range(80) };
    const ids = drawLawExam(40, 40, lastSeenTimes).map(({ id }) => id);
    expect(sortBy(ids)).toEqual([...range(4), ...range(40, 56)]);
  });

  test('do not start with all of their statements', () => {
    expect(drawLawExam(40, 40).findLastIndex(({ isStatement }) => isStatement)).toBeGreaterThan(3);
  });
});
