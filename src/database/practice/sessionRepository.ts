import type { Session } from '../../domain/studyModels';
import type { SqlConnection, SqlValue } from '../../services/services';

type SessionRow = Omit<Session, 'questionIds'> & { questionIds: string };

const IS_RESUMABLE_PRACTICE = `finishedAt IS NULL AND isDismissed = 0 AND mode != 'exam'`;

async function findLatestSession(sql: SqlConnection, condition: string, parameters: SqlValue[]) {
  const [row] = await sql.getAllAsync<SessionRow>(
    `SELECT id, mode, subjectId, folderId, questionIds, startedAt, finishedAt, correctCount, activeMs
     FROM sessions WHERE ${condition} ORDER BY startedAt DESC, rowid DESC LIMIT 1`,
    parameters,
  );
  return row && { ...row, questionIds: JSON.parse(row.questionIds) as string[] };
}

export function findSession(sql: SqlConnection, sessionId: string): Promise<Session | undefined> {
  return findLatestSession(sql, 'id = ?', [sessionId]);
}

export function findResumableSession(sql: SqlConnection): Promise<Session | undefined> {
  return findLatestSession(sql, IS_RESUMABLE_PRACTICE, []);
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
  await sql.runAsync(
    'UPDATE sessions SET correctCount = ?, activeMs = ?, finishedAt = ? WHERE id = ?',
    [session.correctCount, session.activeMs, session.finishedAt, session.id],
  );
}

/** Dismisses older sessions too; otherwise each dismissal would reveal the previous one. */
export async function dismissResumableSessions(sql: SqlConnection): Promise<void> {
  await sql.runAsync(`UPDATE sessions SET isDismissed = 1 WHERE ${IS_RESUMABLE_PRACTICE}`, []);
}
