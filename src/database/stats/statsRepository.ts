import type { SubjectId } from '../../domain/contentModels';
import type { DailyTotals, DateRange } from '../../domain/stats/dailyAccuracy';
import type { LocalDate } from '../../domain/localDate';
import type { AttemptTotals, SubjectTotals } from '../../domain/studyModels';
import type { SqlConnection } from '../../services/services';
import { selectJson } from '../selectJson';

export async function getSubjectTotals(sql: SqlConnection): Promise<SubjectTotals> {
  const rows = await sql.getAllAsync<AttemptTotals & { subjectId: SubjectId }>(
    `SELECT subjectId, sum(attemptCount) AS attemptCount, sum(correctCount) AS correctCount
     FROM questionTotals GROUP BY subjectId`,
    [],
  );
  return Object.fromEntries(rows.map(({ subjectId, ...totals }) => [subjectId, totals]));
}

export async function countAttemptsOnDate(sql: SqlConnection, date: LocalDate): Promise<number> {
  const [row] = await sql.getAllAsync<{ attemptCount: number }>(
    'SELECT count(*) AS attemptCount FROM attempts WHERE localDate = ?',
    [date],
  );
  return row?.attemptCount ?? 0;
}

/** Counts the consecutive days with an attempt that end on `today` or on the day before it. */
export async function countStreakDays(sql: SqlConnection, today: LocalDate): Promise<number> {
  const [row] = await sql.getAllAsync<{ dayCount: number }>(
    `WITH RECURSIVE streak (day) AS (
       SELECT max(localDate) FROM studyDays WHERE localDate BETWEEN date(?, '-1 day') AND ?
       UNION ALL
       SELECT localDate FROM streak JOIN studyDays ON localDate = date(day, '-1 day')
     )
     SELECT count(day) AS dayCount FROM streak`,
    [today, today],
  );
  return row?.dayCount ?? 0;
}

/** Sums the attempts of `range` per date and subject, from the covering index alone. */
export function listDailyTotals(sql: SqlConnection, range: DateRange) {
  return selectJson<DailyTotals[]>(
    sql,
    `SELECT json_group_array(json_object(
       'localDate', localDate, 'subjectId', subjectId,
       'attemptCount', attemptCount, 'correctCount', correctCount
     )) AS json FROM (
       SELECT localDate, subjectId, count(*) AS attemptCount, sum(correct) AS correctCount
       FROM attempts WHERE localDate BETWEEN ? AND ? GROUP BY localDate, subjectId
     )`,
    [range.firstDate, range.lastDate],
  );
}
