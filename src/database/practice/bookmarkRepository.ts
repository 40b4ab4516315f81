import type { SqlConnection } from '../../services/services';
import { upsertChange } from '../changeRepository';

/** Returns the bookmarked question IDs, newest first. */
export async function listBookmarkedQuestionIds(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAllAsync<{ questionId: string }>(
    'SELECT questionId FROM bookmarks ORDER BY createdAt DESC, rowid DESC',
    [],
  );
  return rows.map((row) => row.questionId);
}

export async function insertBookmark(
  sql: SqlConnection,
  questionId: string,
  createdAt: number,
  changedAt = createdAt,
) {
  await upsertChange(sql, 'bookmarkChanges', { questionId, isBookmarked: 1, changedAt });
  await sql.runAsync('INSERT OR IGNORE INTO bookmarks (questionId, createdAt) VALUES (?, ?)', [
    questionId,
    createdAt,
  ]);
}

/** Returns the `createdAt` of the deleted bookmark. */
export async function deleteBookmark(sql: SqlConnection, questionId: string, changedAt: number) {
  await upsertChange(sql, 'bookmarkChanges', { questionId, isBookmarked: 0, changedAt });
  const [row] = await sql.getAllAsync<{ createdAt: number }>(
    'SELECT createdAt FROM bookmarks WHERE questionId = ?',
    [questionId],
  );
  await sql.runAsync('DELETE FROM bookmarks WHERE questionId = ?', [questionId]);
  return row?.createdAt;
}
