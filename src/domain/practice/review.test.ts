import * as fc from 'fast-check';
import { buildReviewQueue, scheduleReview } from './review';

const DAY_MS = 86_400_000;
const NOW = new Date(2027, 0, 11, 12).getTime();

/** Answers the question each time that it is due, and returns the card after each answer. */
function reviewOnSchedule(results) {
  const cards = [];
  for (const correct of results) {
    const previousCard = cards.at(-1);
    cards.push(
      scheduleReview(previousCard, {
        questionId: 'q',
        correct,
        answeredAt: previousCard?.dueAt ?? NOW,
      }),
    );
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
  expect(
    scheduleReview(card, { questionId: 'q', correct: true, answeredAt }).dueAt,
  ).toBeGreaterThan(answeredAt);
});

test('the queue includes a question that is due later today', () => {
  const dueTimes = [
    ['overdue', NOW - DAY_MS],
    ['tonight', NOW + DAY_MS / 4],
    ['later', NOW + 3 * DAY_MS],
  ];
  expect(buildReviewQueue(dueTimes, NOW)).toEqual({
    dueQuestionIds: ['overdue', 'tonight'],
    nextDueDate: '2027-01-14',
  });
});
