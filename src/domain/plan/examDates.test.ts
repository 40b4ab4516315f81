import * as fc from 'fast-check';
import { addCalendarDays, parseLocalDate } from '../localDate';
import { buildReviewQueue } from '../practice/review';
import { getMonthStart, listMonthWeeks } from './calendarMonth';
import { assessPace, calculateQuotas, countDaysToExam, DAILY_GOALS } from './pace';

const OPTIONS = { seed: 1, numRuns: 200 };
const today = fc.nat(1500).map((dayCount) => addCalendarDays('2027-01-01', dayCount));
const intervalDays = fc.integer({ min: 1, max: 400 });

/** Returns the due date of a question that is answered at `hour` on `date`. */
function findDueDate(date, hour, intervalDayCount, examDate) {
  const getTime = (offset) => parseLocalDate(addCalendarDays(date, offset)).setHours(hour, 30);
  const dueTimes = [['q', getTime(intervalDayCount), getTime(0)]];
  return buildReviewQueue(dueTimes, date, examDate).nextDueDate;
}

test('a review falls after today, before the exam, and no later than scheduled', () => {
  const daysToExam = fc.integer({ min: 2, max: 400 });
  fc.assert(
    fc.property(today, fc.nat(23), intervalDays, daysToExam, (date, hour, interval, dayCount) => {
      const examDate = addCalendarDays(date, dayCount);
      const dueDate = findDueDate(date, hour, interval, examDate);
      expect(dueDate > date && dueDate < examDate).toBe(true);
      expect(dueDate <= addCalendarDays(date, interval)).toBe(true);
    }),
    OPTIONS,
  );
});

test('a missing or past exam date changes no review', () => {
  const pastOffset = fc.option(fc.integer({ min: -400, max: -1 }));
  fc.assert(
    fc.property(today, intervalDays, pastOffset, (date, interval, offset) => {
      const examDate = offset && addCalendarDays(date, offset);
      expect(findDueDate(date, 12, interval, examDate)).toBe(addCalendarDays(date, interval));
    }),
    OPTIONS,
  );
});

test('the countdown is 0 on the day of the exam, and absent afterwards', () => {
  fc.assert(
    fc.property(today, fc.integer({ min: -5, max: 400 }), (date, offset) => {
      expect(countDaysToExam(addCalendarDays(date, offset), date)).toBe(offset < 0 ? null : offset);
    }),
    OPTIONS,
  );
});

test('the pace is on track exactly when the cards end before the final week', () => {
  const input = fc.record({
    dailyGoal: fc.constantFrom(...DAILY_GOALS),
    daysToExam: fc.integer({ min: 8, max: 120 }),
    unreadCount: fc.integer({ min: 1, max: 1000 }),
  });
  fc.assert(
    fc.property(input, ({ dailyGoal, daysToExam, unreadCount }) => {
      let remainingCount = unreadCount;
      for (let day = daysToExam; day > 7; day -= 1)
        remainingCount -= calculateQuotas(dailyGoal).cardCount;
      const pace = assessPace({ dailyGoal, daysToExam, unreadCount, cardCount: 1000 });
      expect(pace.status).toBe(remainingCount > 0 ? 'behind' : 'onTrack');
    }),
    OPTIONS,
  );
});

test('a pace that falls behind names the smallest goal that would not', () => {
  expect(assessPace({ dailyGoal: 20, daysToExam: 57, unreadCount: 1000, cardCount: 1000 })).toEqual(
    { status: 'behind', percent: 45, neededGoal: 60 },
  );
});

test('the calendar of a month shows a date in the column of its weekday', () => {
  fc.assert(
    fc.property(today, (date) => {
      const week = listMonthWeeks(getMonthStart(date)).find((days) => days.includes(date));
      expect(week.indexOf(date)).toBe(parseLocalDate(date).getDay());
    }),
    OPTIONS,
  );
});
