import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { calculateAccuracy, sumTotals } from './accuracy';
import type { SubjectId } from '../contentModels';
import { addCalendarDays, countDaysBetween, type LocalDate } from '../localDate';
import type { AttemptTotals } from '../studyModels';

export const CHART_DAY_COUNTS = [7, 30, 90] as const;
export type ChartDayCount = (typeof CHART_DAY_COUNTS)[number];

export interface DailyTotals extends AttemptTotals {
  localDate: LocalDate;
  subjectId: SubjectId;
}

export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface AccuracyPoint extends AttemptTotals {
  date: LocalDate;
  /** Days since the first date of the range. */
  dayIndex: number;
  accuracy: number;
}

/** Returns the `dayCount` calendar days that end on `lastDate`. */
export function getRecentRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { firstDate: addCalendarDays(lastDate, 1 - dayCount), lastDate };
}

/** After westward travel, the latest attempt can be dated later than `today`. */
export function getLatestDate(dailyTotals: readonly DailyTotals[], today: LocalDate): LocalDate {
  return dailyTotals.reduce(
    (latest, { localDate }) => (localDate > latest ? localDate : latest),
    today,
  );
}

/** Returns one point for each day of `range` that has attempts, oldest first. */
export function listAccuracyPoints(
  dailyTotals: readonly DailyTotals[],
  subjectId: SubjectId | 'all',
  { firstDate, lastDate }: DateRange,
): AccuracyPoint[] {
  const matchingTotals = dailyTotals.filter(
    (totals) =>
      (subjectId === 'all' || totals.subjectId === subjectId) &&
      totals.localDate >= firstDate &&
      totals.localDate <= lastDate,
  );
  const points = Object.entries(groupBy(matchingTotals, (totals) => totals.localDate)).map(
    ([date, totalsList]) => {
      const totals = sumTotals(totalsList);
      return {
        ...totals,
        date,
        dayIndex: countDaysBetween(firstDate, date),
        accuracy: calculateAccuracy(totals) ?? 0,
      };
    },
  );
  return sortBy(points, (point) => point.dayIndex);
}
