import countBy from 'lodash/countBy';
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
  expect(countBy(drawExam('full'), 'choices.length')).toEqual({ 5: 205 });
});

test('seven consecutive full exams repeat no question', () => {
  const lastSeenTimes = {};
  for (let examNumber = 1; examNumber <= 7; examNumber += 1) {
    for (const { id } of drawExam('full', lastSeenTimes)) lastSeenTimes[id] = examNumber;
  }
  expect(Object.keys(lastSeenTimes)).toHaveLength(7 * 205);
});

test('draws the least recently seen questions once all have been seen', () => {
  const lawIds = questions
    .filter(({ subjectId, type }) => subjectId === 'medical-law' && type === 'mcq')
    .map(({ id }) => id);
  const lastSeenTimes = Object.fromEntries(lawIds.map((id, index) => [id, index]));
  expect(drawExam('law', lastSeenTimes).map(({ id }) => id)).toEqual(lawIds.slice(0, 20));
});
