import type { Answers, Attempt } from '../../domain/studyModels';
import type { SqlConnection } from '../../services/services';

/** Returns false, and inserts nothing, when the session already has an attempt at the question. */
export async function insertAttempt(sql: SqlConnection, attempt: Attempt): Promise<boolean> {
  const { changes } = await sql.runAsync(
    `INSERT INTO attempts (id, sessionId, questionId, subjectId, chosen, correct, answeredAt, localDate)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [
      attempt.id,
      attempt.sessionId,
      attempt.questionId,
      attempt.subjectId,
      attempt.chosen,
      Number(attempt.correct),
      attempt.answeredAt,
      attempt.localDate,
    ],
  );
  return changes > 0;
}

export async function getSessionAnswers(sql: SqlConnection, sessionId: string): Promise<Answers> {
  const rows = await sql.getAllAsync<{ questionId: string; chosen: number; correct: number }>(
    'SELECT questionId, chosen, correct FROM attempts WHERE sessionId = ?',
    [sessionId],
  );
  return Object.fromEntries(
    rows.map(({ questionId, chosen, correct }) => [questionId, { chosen, correct: correct === 1 }]),
  );
}
