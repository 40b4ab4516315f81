import noop from 'lodash/noop';
import type { DatabaseFile, DatabaseSlot, SqlConnection } from '../services/services';
import { prepareDatabase, serializeAccess, type Database, type DatabaseTask } from './connection';
import { migrateSchema } from './migrations/migrations';

/** In KiB. A staged backup is written in one transaction, with random index insertions. */
const STAGING_CACHE_SIZE = 65_536;

/**
 * The user's database is one of two files: the one with the higher generation, or the first. A reset
 * or a restore is staged in the other, and takes effect by raising its generation. So neither
 * rewrites the existing records, and a failure, a cancellation or a kill leaves them untouched.
 */
export interface UserStorage {
  database: Database;
  /**
   * Creates the tables of `schemaVersion` in the spare file, runs `fill` and migrates the result.
   */
  stageDatabase<T>(
    schemaVersion: number,
    fill: DatabaseTask<T>,
  ): Promise<{ filePath: string; result: T }>;
  /** Makes the staged database the one that opens next, along with `preferences`. */
  activateStagedDatabase(preferences: object): Promise<void>;
  deleteSpareFile(): Promise<void>;
}

/** The generation is kept in `application_id`, which is 0 in a file of any schema version. */
export async function readGeneration(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ application_id: number }>('PRAGMA application_id', []);
  return row?.application_id ?? 0;
}

export function writeGeneration(sql: SqlConnection, generation: number): Promise<void> {
  return sql.execAsync(`PRAGMA application_id = ${generation}`);
}

async function readFilePath(sql: SqlConnection): Promise<string> {
  const [row] = await sql.getAllAsync<{ file: string }>('PRAGMA database_list', []);
  if (!row) throw new Error('PRAGMA database_list returned no row');
  return row.file;
}

async function accessSlot<T>(
  file: DatabaseFile,
  slot: DatabaseSlot,
  operation: (database: Database) => Promise<T>,
): Promise<T> {
  const database = serializeAccess(await file.open(slot));
  try {
    return await operation(database);
  } finally {
    await database.close().catch(noop);
  }
}

/** Opens and migrates the user's database. On failure the files are left as they were. */
export async function openUserStorage(file: DatabaseFile): Promise<UserStorage> {
  const firstGeneration = await accessSlot(file, 0, ({ runQuery }) => runQuery(readGeneration));
  const secondGeneration = await accessSlot(file, 1, ({ runQuery }) => runQuery(readGeneration));
  const [activeSlot, spareSlot] =
    secondGeneration > firstGeneration ? ([1, 0] as const) : ([0, 1] as const);
  const nextGeneration = Math.max(firstGeneration, secondGeneration) + 1;

  return {
    database: await prepareDatabase(await file.open(activeSlot)),

    async stageDatabase(schemaVersion, fill) {
      await file.delete(spareSlot);
      return accessSlot(file, spareSlot, async ({ runQuery, runSchemaChange }) => {
        await runQuery((sql) =>
          sql.execAsync(`PRAGMA cache_size = -${STAGING_CACHE_SIZE}; PRAGMA temp_store = MEMORY`),
        );
        const result = await runSchemaChange(async (sql) => {
          await migrateSchema(sql, schemaVersion);
          const fillResult = await fill(sql);
          await migrateSchema(sql);
          return fillResult;
        });
        return { filePath: await runQuery(readFilePath), result };
      });
    },

    activateStagedDatabase: (preferences) =>
      accessSlot(file, spareSlot, ({ runInTransaction }) =>
        runInTransaction(async (sql) => {
          await sql.runAsync('INSERT INTO pendingPreferences VALUES (?)', [
            JSON.stringify(preferences),
          ]);
          await writeGeneration(sql, nextGeneration);
        }),
      ),

    deleteSpareFile: () => file.delete(spareSlot),
  };
}

/** Returns the preferences of a reset or a restore that have not yet reached their own storage. */
export async function findPendingPreferences(
  sql: SqlConnection,
): Promise<Record<string, unknown> | null> {
  const [row] = await sql.getAllAsync<{ json: string }>('SELECT json FROM pendingPreferences', []);
  return row ? JSON.parse(row.json) : null;
}

export function deletePendingPreferences(sql: SqlConnection): Promise<void> {
  return sql.execAsync('DELETE FROM pendingPreferences');
}
