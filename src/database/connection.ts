import noop from 'lodash/noop';
import type { SqlConnection } from '../services/services';
import { migrateSchema, readSchemaVersion, SCHEMA_VERSION } from './migrations/migrations';

export type DatabaseTask<T> = (sql: SqlConnection) => Promise<T>;

/**
 * Runs tasks one at a time on one connection. expo-sqlite's own transaction helpers either absorb
 * concurrent statements or open a second connection without foreign keys.
 */
export interface Database {
  runQuery<T>(task: DatabaseTask<T>): Promise<T>;
  runInTransaction<T>(task: DatabaseTask<T>): Promise<T>;
  /**
   * A transaction with foreign keys off, because dropping a table would otherwise cascade to its
   * children. It is rolled back if it leaves a reference without its parent.
   */
  runSchemaChange<T>(task: DatabaseTask<T>): Promise<T>;
  close(): Promise<void>;
}

export async function runTransaction<T>(
  sql: SqlConnection,
  task: DatabaseTask<T>,
  ending: 'COMMIT' | 'ROLLBACK' = 'COMMIT',
): Promise<T> {
  try {
    await sql.execAsync('BEGIN IMMEDIATE');
    const result = await task(sql);
    await sql.execAsync(ending);
    return result;
  } catch (error) {
    // SQLite may already have rolled back after SQLITE_FULL, which makes ROLLBACK fail.
    await sql.execAsync('ROLLBACK').catch(noop);
    throw error;
  }
}

async function assertForeignKeys(sql: SqlConnection): Promise<void> {
  const [violation] = await sql.getAllAsync<{ table: string; parent: string }>(
    'PRAGMA foreign_key_check',
    [],
  );
  if (violation) {
    throw new Error(`A row of ${violation.table} references no row of ${violation.parent}`);
  }
}

async function runWithoutForeignKeys<T>(sql: SqlConnection, task: DatabaseTask<T>) {
  // SQLite ignores this pragma inside a transaction.
  await sql.execAsync('PRAGMA foreign_keys = OFF');
  try {
    return await runTransaction(sql, async () => {
      const result = await task(sql);
      await assertForeignKeys(sql);
      return result;
    });
  } finally {
    await sql.execAsync('PRAGMA foreign_keys = ON');
  }
}

export function serializeAccess(connection: SqlConnection): Database {
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<T>(task: DatabaseTask<T>): Promise<T> {
    const result = lastTask.then(() => task(connection));
    lastTask = result.catch(noop);
    return result;
  }

  return {
    runQuery: enqueueTask,
    runInTransaction: (task) => enqueueTask((sql) => runTransaction(sql, task)),
    runSchemaChange: (task) => enqueueTask((sql) => runWithoutForeignKeys(sql, task)),
    close: () => enqueueTask((sql) => sql.closeAsync()),
  };
}

/** Configures and migrates a database. On failure the connection is closed and the file is left as it was. */
export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  const database = serializeAccess(connection);
  try {
    const storedVersion = await readSchemaVersion(connection);
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY',
    );
    if (storedVersion < SCHEMA_VERSION) await database.runSchemaChange(migrateSchema);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
