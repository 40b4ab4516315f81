import type { Annotation, ErrorMark } from '../domain/annotations';
import type { SqlConnection } from '../services/services';
import { upsertChange } from './changeRepository';

export async function getAnnotation(sql: SqlConnection, refId: string): Promise<Annotation> {
  const [row] = await sql.getAllAsync<{ memo: string | null; isMarked: number | null }>(
    `SELECT (SELECT text FROM memos WHERE refId = ?) AS memo,
            (SELECT isMarked FROM errorMarks WHERE refId = ?) AS isMarked`,
    [refId, refId],
  );
  const displacedMemos = await sql.getAllAsync<{ text: string }>(
    `SELECT text FROM displacedMemos WHERE refId = ? AND text != '' ORDER BY changedAt DESC`,
    [refId],
  );
  return {
    displacedMemos: displacedMemos.map(({ text }) => text),
    memo: row?.memo ?? '',
    isMarked: row?.isMarked === 1,
  };
}

/** Returns the marks that are set, newest first. */
export function listErrorMarks(sql: SqlConnection): Promise<ErrorMark[]> {
  return sql.getAllAsync(
    `SELECT refId, coalesce(text, '') AS memo FROM errorMarks LEFT JOIN memos USING (refId)
     WHERE isMarked ORDER BY errorMarks.changedAt DESC, refId`,
    [],
  );
}

export function upsertMemo(
  sql: SqlConnection,
  row: { refId: string; text: string; changedAt: number },
): Promise<void> {
  return upsertChange(sql, 'memos', row);
}

export function upsertErrorMark(
  sql: SqlConnection,
  { isMarked, ...row }: { refId: string; isMarked: boolean; changedAt: number },
): Promise<void> {
  return upsertChange(sql, 'errorMarks', { ...row, isMarked: Number(isMarked) });
}

export async function discardDisplacedMemos(sql: SqlConnection, refId: string): Promise<void> {
  await sql.runAsync(`UPDATE displacedMemos SET text = '' WHERE refId = ?`, [refId]);
}
