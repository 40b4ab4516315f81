import noop from 'lodash/noop';
import type { DatabaseFile, SqlConnection } from '../services/services';
import { listPendingMigrations } from './migrations/migrations';

export type DatabaseTask<T> = (sql: SqlConnection) => Promise<T>;

/**
 * Runs tasks one at a time on one connection. expo-sqlite's own transaction helpers either absorb
 * concurrent statements or open a second connection without foreign keys.
 */
export interface Database {
  read<T>(task: DatabaseTask<T>): Promise<T>;
  runInTransaction<T>(task: DatabaseTask<T>): Promise<T>;
  close(): Promise<void>;
}

function serializeAccess(connection: SqlConnection): Database {
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<T>(task: DatabaseTask<T>): Promise<T> {
    const result = lastTask.then(() => task(connection));
    lastTask = result.catch(noop);
    return result;
  }

  return {
    read: enqueueTask,
    runInTransaction: (task) =>
      enqueueTask(async (sql) => {
        try {
          await sql.execAsync('BEGIN IMMEDIATE');
          const result = await task(sql);
          await sql.execAsync('COMMIT');
          return result;
        } catch (error) {
          // SQLite may already have rolled back after SQLITE_FULL, which makes ROLLBACK fail.
          await sql.execAsync('ROLLBACK').catch(noop);
          throw error;
        }
      }),
    close: () => enqueueTask((sql) => sql.closeAsync()),
  };
}

/** Opens and migrates `file`. On failure the connection is closed and the file is left as it was. */
export async function openDatabase(file: DatabaseFile): Promise<Database> {
  const connection = await file.open();
  const database = serializeAccess(connection);
  try {
    const migrations = await listPendingMigrations(connection);
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    for (const migration of migrations) {
      await database.runInTransaction((sql) => sql.execAsync(migration));
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
