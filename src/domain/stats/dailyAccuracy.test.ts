import { getRecentRange, listAccuracyPoints } from './dailyAccuracy';

const WEEK = getRecentRange('2027-01-11', 7);
const DAILY_TOTALS = [
  { localDate: '2027-01-04', subjectId: 'medical-law', attemptCount: 1, correctCount: 1 },
  { localDate: '2027-01-05', subjectId: 'medical-law', attemptCount: 2, correctCount: 1 },
  { localDate: '2027-01-11', subjectId: 'medical-law', attemptCount: 1, correctCount: 0 },
  { localDate: '2027-01-11', subjectId: 'oral-health', attemptCount: 3, correctCount: 3 },
];

test('a range includes today', () => {
  expect(WEEK).toEqual({ firstDate: '2027-01-05', lastDate: '2027-01-11' });
});

test('returns a point only for the days of the range that have attempts', () => {
  expect(listAccuracyPoints(DAILY_TOTALS, 'medical-law', WEEK)).toMatchObject([
    { dayIndex: 0, accuracy: 50 },
    { dayIndex: 6, accuracy: 0 },
  ]);
});

test('weights subjects by their attempts when combining them', () => {
  expect(listAccuracyPoints(DAILY_TOTALS, 'all', WEEK).at(-1).accuracy).toBe(75);
});
