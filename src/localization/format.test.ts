import { formatAccuracy, formatDuration, formatRelativeDate } from './format';

test('formats accuracy with one decimal place', () => {
  expect(formatAccuracy({ correctCount: 3, attemptCount: 4 })).toBe('75.0%');
});

test('formats accuracy without attempts as a dash', () => {
  expect(formatAccuracy({ correctCount: 0, attemptCount: 0 })).toBe('–');
});

test.each([
  [0, '0:00'],
  [402_000, '6:42'],
  [3_599_600, '1:00:00'],
  [9_900_000, '2:45:00'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-05', 'Tuesday'],
  ['2027-01-04', '4 Jan 2027'],
])('on 2027-01-11, formats %s as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-11')).toBe(expected);
});
