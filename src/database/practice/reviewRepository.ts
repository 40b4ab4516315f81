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
  await sql.runAsync(
    `INSERT OR REPLACE INTO reviewCards
     (questionId, dueAt, stability, difficulty, reviewCount, lapseCount, state, lastReviewedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      card.questionId,
      card.dueAt,
      card.stability,
      card.difficulty,
      card.reviewCount,
      card.lapseCount,
      card.state,
      card.lastReviewedAt,
    ],
  );
}

/** Returns every scheduled question with its due time, earliest first. */
export function listDueTimes(sql: SqlConnection): Promise<[questionId: string, dueAt: number][]> {
  return selectJson(
    sql,
    'SELECT json_group_array(json_array(questionId, dueAt) ORDER BY dueAt) AS json FROM reviewCards',
  );
}
