import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import { getSubjectTotals, listDailyTotals } from '../../database/stats/statsRepository';
import {
  CHART_DAY_COUNTS,
  getRecentRange,
  type DailyTotals,
} from '../../domain/stats/dailyAccuracy';
import { addCalendarDays, type LocalDate } from '../../domain/localDate';
import type { SubjectTotals } from '../../domain/studyModels';
import { buildQueryKey } from '../queryKeys';
import type { StoreContext } from '../storeContext';

export interface Stats {
  subjectTotals: SubjectTotals;
  /** Covers the longest chart range, so that changing the chart needs no query. */
  dailyTotals: DailyTotals[];
}

/** Includes tomorrow, which has attempts after westward travel across midnight. */
function getQueryRange(today: LocalDate, dayCount: number) {
  return getRecentRange(addCalendarDays(today, 1), dayCount + 1);
}

export function buildStatsQuery({ runQuery }: StoreContext, today: LocalDate) {
  return queryOptions({
    queryKey: buildQueryKey('study', 'stats', today),
    placeholderData: keepPreviousData,
    queryFn: () =>
      runQuery<Stats>(async (sql) => ({
        subjectTotals: await getSubjectTotals(sql),
        dailyTotals: await listDailyTotals(
          sql,
          getQueryRange(today, Math.max(...CHART_DAY_COUNTS)),
        ),
      })),
  });
}
