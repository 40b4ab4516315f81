import type { SQLiteDatabase } from 'expo-sqlite';
import noop from 'lodash/noop';
import type { DatabaseFile, SqlConnection } from '../src/services/services';

/**
 * The browser build of expo-sqlite replaces the error of a failed statement, such as a full disk, with
 * "Error finalizing statement". This keeps the statement's own error, which a device reports.
 */
export function preserveStatementErrors(file: DatabaseFile): DatabaseFile {
  return {
    ...file,
    async open(slot): Promise<SqlConnection> {
      const database = (await file.open(slot)) as SQLiteDatabase;
      return {
        execAsync: (sql) => database.execAsync(sql),
        getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
        closeAsync: () => database.closeAsync(),
        async runAsync(sql, parameters) {
          const statement = await database.prepareAsync(sql);
          try {
            return await statement.executeAsync(parameters);
          } finally {
            await statement.finalizeAsync().catch(noop);
          }
        },
      };
    },
  };
}
