import type { SqlConnection } from '../../services/services';
import { SCHEMA_VERSION_1 } from './schemaVersion1';
import { SCHEMA_VERSION_2 } from './schemaVersion2';

/** The script at index N upgrades schema version N to N + 1. A released script never changes. */
const MIGRATIONS = [SCHEMA_VERSION_1, SCHEMA_VERSION_2];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {}

/** Returns 0 for an empty database. Throws a NewerSchemaError for a version of a later release. */
export async function readSchemaVersion(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(
      `Schema version ${storedVersion} is newer than the supported version ${SCHEMA_VERSION}`,
    );
  }
  return storedVersion;
}

/** Upgrades the schema to `targetVersion`. Call it inside `runSchemaChange`. */
export async function migrateSchema(sql: SqlConnection, targetVersion = SCHEMA_VERSION) {
  const storedVersion = await readSchemaVersion(sql);
  for (const script of MIGRATIONS.slice(storedVersion, targetVersion)) await sql.execAsync(script);
  await sql.execAsync(`PRAGMA user_version = ${targetVersion}`);
}
