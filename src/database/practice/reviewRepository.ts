import { addCalendarDays, parseLocalDate, type LocalDate } from '../../domain/localDate';
import type { ReviewCard } from '../../domain/practice/review';
import type { SqlConnection } from '../../services/services';
import { selectJson } from '../selectJson';

export async function findReviewCard(sql: SqlConnection, questionId: string) {
  const [card] = await sql.getAllAsync<ReviewCard>(
    'SELECT * FROM reviewCards WHERE questionId = ?',
    [questionId],
  );
  return card;
}

export async function upsertReviewCard(sql: SqlConnection, card: ReviewCard): Promise<void> {
  const columns = Object.keys(card);
  await sql.runAsync(
    `INSERT OR REPLACE INTO reviewCards (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    Object.values(card),
  );
}

/**
 * Returns every scheduled question with its due time, earliest first. A question last answered
 * after tomorrow was answered with a wrong clock, and is due `today`. Tomorrow itself can have
 * answers after westward travel.
 */
export function listDueTimes(
  sql: SqlConnection,
  today: LocalDate,
): Promise<[questionId: string, dueAt: number][]> {
  return selectJson(
    sql,
    `SELECT json_group_array(json_array(questionId, dueTime) ORDER BY dueTime) AS json FROM (
       SELECT questionId, iif(lastReviewedDate > ?, CAST(? AS INTEGER), dueAt) AS dueTime FROM reviewCards
     )`,
    [addCalendarDays(today, 1), parseLocalDate(today).getTime()],
  );
}
