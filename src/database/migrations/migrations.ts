import type { SqlConnection } from '../../services/services';
import { SCHEMA_VERSION_1 } from './schemaVersion1';

/** The script at index N upgrades schema version N to N + 1. A released script never changes. */
const MIGRATIONS = [SCHEMA_VERSION_1];

export class NewerSchemaError extends Error {}

/** Returns the scripts that bring the database up to date; each also sets `user_version`. */
export async function listPendingMigrations(sql: SqlConnection): Promise<string[]> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `Schema version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  return MIGRATIONS.map((script, index) => `${script} PRAGMA user_version = ${index + 1};`).slice(
    storedVersion,
  );
}
