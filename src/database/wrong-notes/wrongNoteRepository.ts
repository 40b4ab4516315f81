import type {
  Attempt,
  WrongFolderSummary,
  WrongItem,
  WrongItemStatus,
} from '../../domain/studyModels';
import type { FolderFilter, MissCount } from '../../domain/wrong-notes/wrongNotes';
import type { SqlConnection } from '../../services/services';
import { selectJson } from '../selectJson';

/** Files `attempt` in the folder of its local date, which is created if it does not exist. */
export async function fileWrongAnswer(
  sql: SqlConnection,
  { questionId, localDate, answeredAt }: Attempt,
  createId: () => string,
): Promise<void> {
  await sql.runAsync(
    'INSERT INTO wrongFolders (id, date, createdAt) VALUES (?, ?, ?) ON CONFLICT (date) DO NOTHING',
    [createId(), localDate, answeredAt],
  );
  await sql.runAsync(
    `INSERT INTO wrongItems (id, folderId, questionId, status, wrongCount, lastWrongAt, statusChangedAt)
     VALUES (?1, (SELECT id FROM wrongFolders WHERE date = ?2), ?3, 'unresolved', 1, ?4, ?4)
     ON CONFLICT (folderId, questionId) DO UPDATE
     SET wrongCount = wrongCount + 1, status = 'unresolved', resolvedAt = NULL,
         lastWrongAt = max(lastWrongAt, ?4), statusChangedAt = max(statusChangedAt + 1, ?4)`,
    [createId(), localDate, questionId, answeredAt],
  );
}

export async function updateWrongItemStatus(
  sql: SqlConnection,
  { folderId, questionId }: Pick<WrongItem, 'folderId' | 'questionId'>,
  status: WrongItemStatus,
  changedAt: number,
): Promise<void> {
  await sql.runAsync(
    `UPDATE wrongItems SET status = ?, resolvedAt = ?, statusChangedAt = max(statusChangedAt + 1, ?)
     WHERE folderId = ? AND questionId = ?`,
    [status, status === 'resolved' ? changedAt : null, changedAt, folderId, questionId],
  );
}

/** Records that the items whose `column` equals `id` are deleted, so a merge does not restore them. */
async function recordDeletions(
  sql: SqlConnection,
  column: 'id' | 'folderId',
  id: string,
  deletedAt: number,
) {
  await sql.runAsync(
    `INSERT INTO wrongItemDeletions
     SELECT date, questionId, max(lastWrongAt, ?) FROM wrongItems AS item
     JOIN wrongFolders AS folder ON folder.id = folderId WHERE item.${column} = ?
     ON CONFLICT DO UPDATE SET deletedAt = max(deletedAt + 1, excluded.deletedAt)`,
    [deletedAt, id],
  );
}

/** Resolves the question in every folder in which it is unresolved. */
export async function resolveInAllFolders(
  sql: SqlConnection,
  questionId: string,
  changedAt: number,
): Promise<void> {
  const items = await sql.getAllAsync<Pick<WrongItem, 'folderId' | 'questionId'>>(
    `SELECT folderId, questionId FROM wrongItems WHERE questionId = ? AND status = 'unresolved'`,
    [questionId],
  );
  for (const item of items) await updateWrongItemStatus(sql, item, 'resolved', changedAt);
}

/** Also deletes the folder when `item` was its last item. */
export async function deleteWrongItem(
  sql: SqlConnection,
  item: WrongItem,
  deletedAt: number,
): Promise<void> {
  await recordDeletions(sql, 'id', item.id, deletedAt);
  await sql.runAsync('DELETE FROM wrongItems WHERE id = ?', [item.id]);
  await sql.runAsync(
    `DELETE FROM wrongFolders
     WHERE id = ? AND NOT EXISTS (SELECT 1 FROM wrongItems WHERE folderId = wrongFolders.id)`,
    [item.folderId],
  );
}

export async function deleteWrongFolder(
  sql: SqlConnection,
  folderId: string,
  deletedAt: number,
): Promise<void> {
  await recordDeletions(sql, 'folderId', folderId, deletedAt);
  await sql.runAsync('DELETE FROM wrongFolders WHERE id = ?', [folderId]);
}

const UNRESOLVED_ITEMS = `wrongItems WHERE status = 'unresolved' AND folderId = folder.id`;

const SUBJECT_IDS_JSON = `SELECT json_group_array(subjectId ORDER BY itemCount DESC, subjectId) FROM (
  SELECT subjectId, count(*) AS itemCount FROM wrongItems CROSS JOIN questionTotals USING (questionId)
  WHERE folderId = folder.id GROUP BY subjectId
)`;

const FILTER_CONDITIONS: Record<FolderFilter, string> = {
  all: 'TRUE',
  unresolved: `EXISTS (SELECT 1 FROM ${UNRESOLVED_ITEMS})`,
  resolved: `NOT EXISTS (SELECT 1 FROM ${UNRESOLVED_ITEMS})`,
};

/** Returns the newest `limit` folders that match `filter`, newest first. */
export async function listWrongFolders(
  sql: SqlConnection,
  filter: FolderFilter,
  limit: number,
): Promise<WrongFolderSummary[]> {
  const rows = await sql.getAllAsync<
    Omit<WrongFolderSummary, 'subjectIds'> & { subjectIds: string }
  >(
    `SELECT id, date, createdAt,
            (SELECT count(*) FROM wrongItems WHERE folderId = folder.id) AS itemCount,
            (SELECT count(*) FROM ${UNRESOLVED_ITEMS}) AS unresolvedCount,
            (${SUBJECT_IDS_JSON}) AS subjectIds
     FROM wrongFolders AS folder WHERE ${FILTER_CONDITIONS[filter]} ORDER BY date DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({ ...row, subjectIds: JSON.parse(row.subjectIds) }));
}

export async function hasWrongFolders(sql: SqlConnection): Promise<boolean> {
  return (await sql.getAllAsync('SELECT 1 FROM wrongFolders LIMIT 1', [])).length > 0;
}

/** Returns the number of unresolved items in all folders, or null when there is no folder. */
export async function countUnresolvedItems(sql: SqlConnection): Promise<number | null> {
  const [row] = await sql.getAllAsync<{ unresolvedCount: number }>(
    `SELECT (SELECT count(*) FROM wrongItems WHERE status = 'unresolved') AS unresolvedCount
     FROM wrongFolders LIMIT 1`,
    [],
  );
  return row?.unresolvedCount ?? null;
}

/** Returns the items in the order in which they were first filed. */
export function listWrongItems(sql: SqlConnection, folderId: string): Promise<WrongItem[]> {
  return sql.getAllAsync('SELECT * FROM wrongItems WHERE folderId = ? ORDER BY rowid', [folderId]);
}

/** Returns each question that is unresolved in some folder, once. */
export function listUnresolvedQuestionIds(sql: SqlConnection): Promise<string[]> {
  // Starting from `questionTotals` bounds the cost by the number of questions, not of items.
  return selectJson(
    sql,
    `SELECT json_group_array(questionId) AS json FROM questionTotals AS totals WHERE EXISTS (
       SELECT 1 FROM wrongItems WHERE questionId = totals.questionId AND status = 'unresolved'
     )`,
  );
}

/** Returns up to `limit` questions that are in a folder and were missed repeatedly, most missed first. */
export function listMostMissed(sql: SqlConnection, limit: number): Promise<MissCount[]> {
  return sql.getAllAsync(
    `SELECT questionId, attemptCount, attemptCount - correctCount AS missCount
     FROM questionTotals AS totals
     WHERE missCount > 1 AND EXISTS (SELECT 1 FROM wrongItems WHERE questionId = totals.questionId)
     ORDER BY missCount DESC, attemptCount, questionId LIMIT ?`,
    [limit],
  );
}
