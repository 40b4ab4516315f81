import type { Exam } from '../../domain/exam/exam';
import type { ExamDraft, ExamDrafts } from '../../domain/exam/examDrafts';
import type { ExamResult, SubjectScore } from '../../domain/exam/examScoring';
import type { SqlConnection } from '../../services/services';
import { upsertRow } from '../bulkRepository';
import { selectJson } from '../selectJson';

// CROSS JOIN fixes the join order, so that SQLite starts from the partial index `examSessions`.
const EXAM_SESSIONS = `sessions CROSS JOIN exams ON sessionId = sessions.id AND mode = 'exam'`;

const SUBJECT_SCORES_JSON = `json_group_array(json_object(
  'subjectId', examScores.subjectId, 'questionCount', questionCount, 'correctCount', examScores.correctCount
))`;

export async function insertExam(sql: SqlConnection, exam: Exam) {
  const { sessionId, scope, timeLimitMs, unseenQuestionIds } = exam;
  await sql.runAsync(
    'INSERT INTO exams (sessionId, scope, timeLimitMs, unseenQuestionIds) VALUES (?, ?, ?, ?)',
    [sessionId, scope, timeLimitMs, unseenQuestionIds && JSON.stringify(unseenQuestionIds)],
  );
}

export async function getExam(sql: SqlConnection, sessionId: string): Promise<Exam> {
  const [row] = await sql.getAllAsync<
    Omit<Exam, 'unseenQuestionIds'> & { unseenQuestionIds: string | null }
  >('SELECT * FROM exams WHERE sessionId = ?', [sessionId]);
  if (!row) throw new Error(`No exam has the sessionId "${sessionId}"`);
  return { ...row, unseenQuestionIds: JSON.parse(row.unseenQuestionIds ?? 'null') };
}

/** Newest first. One device starts one exam at a time, but a merge can add another device's. */
export async function listUnfinishedExamIds(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    `SELECT id FROM ${EXAM_SESSIONS} WHERE finishedAt IS NULL ORDER BY startedAt DESC`,
    [],
  );
  return rows.map((row) => row.id);
}

/** Cascades to the exam and its drafts. An unfinished exam has no attempts. */
export async function deleteUnfinishedExam(sql: SqlConnection, sessionId: string) {
  await sql.runAsync('DELETE FROM sessions WHERE id = ? AND finishedAt IS NULL', [sessionId]);
}

export async function upsertExamDraft(
  sql: SqlConnection,
  sessionId: string,
  questionId: string,
  draft: ExamDraft,
) {
  const isFlagged = Number(draft.isFlagged);
  await upsertRow(sql, 'examDrafts', { sessionId, questionId, ...draft, isFlagged });
}

export async function getExamDrafts(sql: SqlConnection, sessionId: string): Promise<ExamDrafts> {
  const rows = await sql.getAllAsync<
    Omit<ExamDraft, 'isFlagged'> & { questionId: string; isFlagged: number }
  >(
    `SELECT questionId, chosen, isFlagged, struckChoiceMask, answeredAt, localDate
     FROM examDrafts WHERE sessionId = ?`,
    [sessionId],
  );
  return Object.fromEntries(
    rows.map(({ questionId, ...draft }) => [
      questionId,
      { ...draft, isFlagged: draft.isFlagged === 1 },
    ]),
  );
}

export async function insertSubjectScores(
  sql: SqlConnection,
  sessionId: string,
  scores: readonly SubjectScore[],
) {
  for (const { subjectId, questionCount, correctCount } of scores) {
    await sql.runAsync(
      'INSERT INTO examScores (sessionId, subjectId, questionCount, correctCount) VALUES (?, ?, ?, ?)',
      [sessionId, subjectId, questionCount, correctCount],
    );
  }
}

export function listSubjectScores(sql: SqlConnection, sessionId: string): Promise<SubjectScore[]> {
  return selectJson(
    sql,
    `SELECT ${SUBJECT_SCORES_JSON} AS json FROM examScores WHERE sessionId = ?`,
    [sessionId],
  );
}

/** Returns the submitted exams, newest first. A negative `limit` returns all of them. */
export async function listExamResults(sql: SqlConnection, limit = -1): Promise<ExamResult[]> {
  const rows = await sql.getAllAsync<Omit<ExamResult, 'subjectScores'> & { subjectScores: string }>(
    `SELECT sessionId, scope, finishedAt,
            (SELECT ${SUBJECT_SCORES_JSON} FROM examScores WHERE sessionId = exams.sessionId) AS subjectScores
     FROM ${EXAM_SESSIONS}
     WHERE finishedAt IS NOT NULL ORDER BY finishedAt DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({
    ...row,
    subjectScores: JSON.parse(row.subjectScores) as SubjectScore[],
  }));
}

/** By question ID. A question left blank in a submitted exam counts as seen: its result shows it. */
export function getLastSeenTimes(sql: SqlConnection): Promise<Record<string, number>> {
  return selectJson(
    sql,
    `SELECT json_group_object(questionId, seenAt) AS json FROM (
       SELECT questionId, max(seenAt) AS seenAt FROM (
         SELECT questionId, lastReviewedAt AS seenAt FROM reviewCards
         UNION ALL
         SELECT question.value, finishedAt
         FROM ${EXAM_SESSIONS}, json_each(questionIds) AS question
         WHERE finishedAt IS NOT NULL
       ) GROUP BY questionId
     )`,
  );
}
