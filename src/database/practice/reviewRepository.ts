import { addCalendarDays, parseLocalDate, type LocalDate } from '../../domain/localDate';
import type { DueTime, ReviewCard } from '../../domain/practice/review';
import type { SqlConnection } from '../../services/services';
import { upsertRow } from '../bulkRepository';
import { selectJson } from '../selectJson';

export async function findReviewCard(sql: SqlConnection, questionId: string) {
  const [card] = await sql.getAllAsync<ReviewCard>(
    'SELECT * FROM reviewCards WHERE questionId = ?',
    [questionId],
  );
  return card;
}

export function upsertReviewCard(sql: SqlConnection, card: ReviewCard): Promise<void> {
  return upsertRow(sql, 'reviewCards', { ...card });
}

const SCHEDULE_ID_COLUMNS = { reviewCards: 'questionId', recallSchedules: 'conceptId' };

/**
 * Returns every question or card in `table` with its due time. One last answered
 * after tomorrow was answered with a wrong clock, and is due `today`. Tomorrow itself can have
 * answers after westward travel.
 */
export function listDueTimes(
  sql: SqlConnection,
  today: LocalDate,
  table: keyof typeof SCHEDULE_ID_COLUMNS = 'reviewCards',
): Promise<DueTime[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(json_array(id, dueTime, lastReviewedAt)) AS json FROM (
       SELECT ${SCHEDULE_ID_COLUMNS[table]} AS id, lastReviewedAt,
              iif(lastReviewedDate > ?, CAST(? AS INTEGER), dueAt) AS dueTime FROM ${table}
     )`,
    [addCalendarDays(today, 1), parseLocalDate(today).getTime()],
  );
}
