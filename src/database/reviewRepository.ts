import type { ReviewCard } from '../domain/review';
import type { SqlConnection } from '../services/services';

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
