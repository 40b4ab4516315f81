import type { Session } from '../../domain/studyModels';
import type { SqlConnection, SqlValue } from '../../services/services';

type SessionRow = Omit<Session, 'questionIds'> & { questionIds: string };

/** Bounds the search past sessions that have lost their purpose. */
const MAX_RESUME_CANDIDATE_COUNT = 10;
const IS_RESUME_CANDIDATE = 'resumeOrder IS NOT NULL AND isDismissed = 0';

async function selectSessions(sql: SqlConnection, clause: string, parameters: SqlValue[]) {
  const rows = await sql.getAllAsync<SessionRow>(
    `SELECT id, mode, subjectId, folderId, questionIds, startedAt, finishedAt, correctCount,
            activeMs, currentQuestionId
     FROM sessions ${clause}`,
    parameters,
  );
  return rows.map((row): Session => ({ ...row, questionIds: JSON.parse(row.questionIds) }));
}

export async function findSession(sql: SqlConnection, sessionId: string) {
  return (await selectSessions(sql, 'WHERE id = ?', [sessionId])).at(0);
}

/** Returns the practice sessions that have an answer and are not dismissed, latest answer first. */
export function listResumeCandidates(sql: SqlConnection): Promise<Session[]> {
  return selectSessions(
    sql,
    `WHERE ${IS_RESUME_CANDIDATE} ORDER BY resumeOrder DESC LIMIT ${MAX_RESUME_CANDIDATE_COUNT}`,
    [],
  );
}

export async function insertSession(sql: SqlConnection, session: Session): Promise<void> {
  // The subquery yields NULL when an earlier queued write has deleted the folder.
  await sql.runAsync(
    `INSERT INTO sessions (id, mode, subjectId, folderId, questionIds, startedAt, correctCount, activeMs)
     VALUES (?, ?, ?, (SELECT id FROM wrongFolders WHERE id = ?), ?, ?, 0, 0)`,
    [
      session.id,
      session.mode,
      session.subjectId,
      session.folderId,
      JSON.stringify(session.questionIds),
      session.startedAt,
    ],
  );
}

export async function updateSessionProgress(sql: SqlConnection, session: Session): Promise<void> {
  // The totals never decrease, because a write that failed can be retried after later ones.
  await sql.runAsync(
    `UPDATE sessions SET correctCount = max(correctCount, ?), activeMs = max(activeMs, ?),
       finishedAt = coalesce(finishedAt, ?), currentQuestionId = ? WHERE id = ?`,
    [
      session.correctCount,
      session.activeMs,
      session.finishedAt,
      session.currentQuestionId,
      session.id,
    ],
  );
}

/** Makes the session the first that Resume offers. */
export async function markLatestAnswered(sql: SqlConnection, sessionId: string): Promise<void> {
  await sql.runAsync(
    `UPDATE sessions SET isDismissed = 0, resumeOrder = (
       SELECT coalesce(max(resumeOrder), 0) + 1 FROM sessions WHERE ${IS_RESUME_CANDIDATE}
     ) WHERE id = ?`,
    [sessionId],
  );
}

export async function dismissSession(sql: SqlConnection, sessionId: string): Promise<void> {
  await sql.runAsync('UPDATE sessions SET isDismissed = 1 WHERE id = ?', [sessionId]);
}
