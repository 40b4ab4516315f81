import { calculateAccuracy } from './accuracy';

test.each([
  [3, 4, 75],
  [1, 3, 33.3],
  [2, 3, 66.7],
  [13, 16, 81.3],
  [0, 5, 0],
])('%i correct of %i attempts is %d percent', (correctCount, attemptCount, expected) => {
  expect(calculateAccuracy({ correctCount, attemptCount })).toBe(expected);
});

test('returns null without attempts', () => {
  expect(calculateAccuracy({ correctCount: 0, attemptCount: 0 })).toBeNull();
});
