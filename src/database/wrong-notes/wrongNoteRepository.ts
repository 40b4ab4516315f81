import type {
  Attempt,
  WrongFolderSummary,
  WrongItem,
  WrongItemStatus,
} from '../../domain/studyModels';
import type { FolderFilter } from '../../domain/wrong-notes/wrongNotes';
import type { SqlConnection } from '../../services/services';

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
    `INSERT INTO wrongItems (id, folderId, questionId, status, wrongCount, lastWrongAt)
     VALUES (?, (SELECT id FROM wrongFolders WHERE date = ?), ?, 'unresolved', 1, ?)
     ON CONFLICT (folderId, questionId) DO UPDATE
     SET wrongCount = wrongCount + 1, status = 'unresolved', resolvedAt = NULL,
         lastWrongAt = max(lastWrongAt, excluded.lastWrongAt)`,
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
    'UPDATE wrongItems SET status = ?, resolvedAt = ? WHERE folderId = ? AND questionId = ?',
    [status, status === 'resolved' ? changedAt : null, folderId, questionId],
  );
}

/** Also deletes the folder when `item` was its last item. */
export async function deleteWrongItem(sql: SqlConnection, item: WrongItem): Promise<void> {
  await sql.runAsync('DELETE FROM wrongItems WHERE id = ?', [item.id]);
  await sql.runAsync(
    `DELETE FROM wrongFolders
     WHERE id = ? AND NOT EXISTS (SELECT 1 FROM wrongItems WHERE folderId = wrongFolders.id)`,
    [item.folderId],
  );
}

export async function deleteWrongFolder(sql: SqlConnection, folderId: string): Promise<void> {
  await sql.runAsync('DELETE FROM wrongFolders WHERE id = ?', [folderId]);
}

const UNRESOLVED_ITEMS = `wrongItems WHERE status = 'unresolved' AND folderId = folder.id`;

const FILTER_CONDITIONS: Record<FolderFilter, string> = {
  all: 'TRUE',
  unresolved: `EXISTS (SELECT 1 FROM ${UNRESOLVED_ITEMS})`,
  resolved: `NOT EXISTS (SELECT 1 FROM ${UNRESOLVED_ITEMS})`,
};

/** Returns the newest `limit` folders that match `filter`, newest first. */
export function listWrongFolders(
  sql: SqlConnection,
  filter: FolderFilter,
  limit: number,
): Promise<WrongFolderSummary[]> {
  return sql.getAllAsync(
    `SELECT id, date, createdAt,
            (SELECT count(*) FROM wrongItems WHERE folderId = folder.id) AS itemCount,
            (SELECT count(*) FROM ${UNRESOLVED_ITEMS}) AS unresolvedCount
     FROM wrongFolders AS folder WHERE ${FILTER_CONDITIONS[filter]} ORDER BY date DESC LIMIT ?`,
    [limit],
  );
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
