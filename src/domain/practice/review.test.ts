import * as fc from 'fast-check';
import { toLocalDate } from '../localDate';
import { buildReviewQueue, scheduleReview } from './review';

const DAY_MS = 86_400_000;
const NOW = new Date(2027, 0, 11, 12).getTime();

function buildOutcome(correct, answeredAt) {
  return { correct, answeredAt, localDate: toLocalDate(answeredAt) };
}

/** Answers the question each time that it is due, and returns the card after each answer. */
function reviewOnSchedule(results) {
  const cards = [];
  for (const correct of results) {
    const previousCard = cards.at(-1);
    cards.push(scheduleReview(previousCard, buildOutcome(correct, previousCard?.dueAt ?? NOW)));
  }
  return cards;
}

test('each correct answer lengthens the interval', () => {
  const [first, second, third] = reviewOnSchedule([true, true, true]).map(
    (card) => card.dueAt - card.lastReviewedAt,
  );
  expect(first).toBeGreaterThan(DAY_MS);
  expect(second).toBeGreaterThan(first);
  expect(third).toBeGreaterThan(second);
});

test('a missed question is due on the next day, whatever its history', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 8 }), (history) => {
      const card = reviewOnSchedule([...history, false]).at(-1);
      expect(Math.round((card.dueAt - card.lastReviewedAt) / DAY_MS)).toBe(1);
    }),
    { seed: 1 },
  );
});

test('accepts an answer that precedes the last review, as after a clock change', () => {
  const [card] = reviewOnSchedule([true]);
  const answeredAt = NOW - 30 * DAY_MS;
  expect(scheduleReview(card, buildOutcome(true, answeredAt)).dueAt).toBeGreaterThan(answeredAt);
});

test('the queue includes a question that is due later today', () => {
  const dueTimes = [
    ['overdue', NOW - DAY_MS, 0],
    ['tonight', NOW + DAY_MS / 4, 0],
    ['later', NOW + 3 * DAY_MS, 0],
  ];
  expect(buildReviewQueue(dueTimes, '2027-01-11', null)).toEqual({
    dueQuestionIds: ['overdue', 'tonight'],
    nextDueDate: '2027-01-14',
  });
});

test('a question missed today is due tomorrow, even after a correct retry', () => {
  const card = scheduleReview(reviewOnSchedule([false])[0], buildOutcome(true, NOW + 60_000));
  expect(toLocalDate(card.dueAt)).toBe('2027-01-12');
});

/** Whether a second correct answer, at Seoul times, counts as a later day's and so adds stability. */
function hasDayElapsed(firstTime, secondTime) {
  const [first, second] = [firstTime, secondTime].map((time) => ({
    correct: true,
    answeredAt: Date.parse(`${time}+09:00`),
    localDate: time.slice(0, 10),
  }));
  const card = scheduleReview(undefined, first);
  return scheduleReview(card, second).stability > card.stability;
}

test.each([
  ['2027-01-11T08:55', '2027-01-11T09:05', false],
  ['2027-01-11T09:05', '2027-01-12T08:55', true],
])('from %s to %s in Seoul, a day has elapsed: %s', (firstTime, secondTime, expected) => {
  expect(hasDayElapsed(firstTime, secondTime)).toBe(expected);
});
