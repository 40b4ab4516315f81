import type { SqlConnection } from '../services/services';
import type { TableRow } from './bulkRepository';
import type { UserTable } from './userTables';

/**
 * Stores a value of which a merge keeps the latest. Its `changedAt` always rises, so that merging an
 * earlier backup cannot undo a change that was made with the clock set back.
 */
export async function upsertChange(
  sql: SqlConnection,
  table: UserTable,
  row: TableRow & { changedAt: number },
): Promise<void> {
  const columns = Object.keys(row);
  const assignments = columns.map((column) =>
    column === 'changedAt'
      ? 'changedAt = max(changedAt + 1, excluded.changedAt)'
      : `${column} = excluded.${column}`,
  );
  await sql.runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    Object.values(row),
  );
}
