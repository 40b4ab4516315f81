import type { Annotation, ErrorMark } from '../domain/annotations';
import type { SqlConnection } from '../services/services';
import { upsertRow } from './bulkRepository';

export async function getAnnotation(sql: SqlConnection, refId: string): Promise<Annotation> {
  const [row] = await sql.getAllAsync<{ memo: string | null; isMarked: number | null }>(
    `SELECT (SELECT text FROM memos WHERE refId = ?) AS memo,
            (SELECT isMarked FROM errorMarks WHERE refId = ?) AS isMarked`,
    [refId, refId],
  );
  return { memo: row?.memo ?? '', isMarked: row?.isMarked === 1 };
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
  return upsertRow(sql, 'memos', row);
}

export function upsertErrorMark(
  sql: SqlConnection,
  { isMarked, ...row }: { refId: string; isMarked: boolean; changedAt: number },
): Promise<void> {
  return upsertRow(sql, 'errorMarks', { ...row, isMarked: Number(isMarked) });
}
