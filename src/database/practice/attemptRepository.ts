import type { MissFlags } from '../../domain/practice/questionSelection';
import type { ReviewOutcome } from '../../domain/practice/review';
import type { Answer, Answers, Attempt } from '../../domain/studyModels';
import type { SqlConnection } from '../../services/services';
import { selectJson } from '../selectJson';

export type AttemptGuess = Pick<Attempt, 'sessionId' | 'questionId' | 'isGuessed'>;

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
  const rows = await sql.getAllAsync<{ questionId: string } & Record<keyof Answer, number>>(
    'SELECT questionId, chosen, correct, isGuessed FROM attempts WHERE sessionId = ?',
    [sessionId],
  );
  return Object.fromEntries(
    rows.map(({ questionId, chosen, correct, isGuessed }) => [
      questionId,
      { chosen, correct: correct === 1, isGuessed: isGuessed === 1 },
    ]),
  );
}

export async function updateAttemptGuess(
  sql: SqlConnection,
  { sessionId, questionId, isGuessed }: AttemptGuess,
): Promise<void> {
  await sql.runAsync('UPDATE attempts SET isGuessed = ? WHERE sessionId = ? AND questionId = ?', [
    Number(isGuessed),
    sessionId,
    questionId,
  ]);
}

/** Returns the attempts at a question, in a merge's replay order, with a guess counted as a miss. */
export async function listReviewOutcomes(
  sql: SqlConnection,
  questionId: string,
): Promise<ReviewOutcome[]> {
  const rows = await sql.getAllAsync<Omit<ReviewOutcome, 'correct'> & { isKnown: number }>(
    `SELECT correct AND NOT isGuessed AS isKnown, answeredAt, localDate FROM attempts
     WHERE questionId = ? ORDER BY answeredAt, id`,
    [questionId],
  );
  return rows.map(({ isKnown, ...timing }) => ({ ...timing, correct: isKnown === 1 }));
}

export function getMissFlags(sql: SqlConnection): Promise<MissFlags> {
  return selectJson(
    sql,
    `SELECT json_group_object(questionId, json(iif(correctCount < attemptCount, 'true', 'false'))) AS json
     FROM questionTotals`,
  );
}
