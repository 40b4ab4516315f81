import chunk from 'lodash/chunk';
import type { SqlConnection, SqlValue } from '../services/services';
import type { UserTable } from './userTables';

export type TableRow = Record<string, SqlValue>;

// SQLite accepts 32,766 parameters in a statement, which allows 65 columns.
const INSERT_BATCH_SIZE = 500;
const SELECT_BATCH_SIZE = 200;

/**
 * Inserts `rows`, whose fields must be the same columns of `table`. The values are bound, because
 * SQLite's JSON functions do not preserve every digit of a REAL.
 */
export async function insertRows(sql: SqlConnection, table: string, rows: readonly TableRow[]) {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const batch of chunk(rows, INSERT_BATCH_SIZE)) {
    await sql.runAsync(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

/** Inserts `row`, replacing the row of `table` that has the same primary key. */
export async function upsertRow(sql: SqlConnection, table: UserTable, row: TableRow) {
  const columns = Object.keys(row);
  await sql.runAsync(
    `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    Object.values(row),
  );
}

export async function countRows(sql: SqlConnection, table: UserTable): Promise<number> {
  const [row] = await sql.getAllAsync<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${table}`,
    [],
  );
  return row?.rowCount ?? 0;
}

/** Calls `handleBatch` with `columns` of every row of `table`, in insertion order. */
export async function readRowBatches(
  sql: SqlConnection,
  table: UserTable,
  columns: readonly string[],
  handleBatch: (rows: TableRow[]) => void,
): Promise<void> {
  for (let lastRowId: number | undefined = 0; lastRowId !== undefined;) {
    const rows: (TableRow & { rowid: number })[] = await sql.getAllAsync(
      `SELECT rowid, ${columns.join()} FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [lastRowId, SELECT_BATCH_SIZE],
    );
    if (rows.length > 0) handleBatch(rows.map(({ rowid, ...row }) => row));
    lastRowId = rows.at(-1)?.rowid;
  }
}
