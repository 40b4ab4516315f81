import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile } from './services';

const DATABASE_NAME = 'cuspid.db';

/** On iOS every failure of a deletion has the same error code, so only the message tells them apart. */
function isNotFoundError(error: unknown): boolean {
  return error instanceof Error && /Database .+ not found/.test(error.message);
}

export const deviceDatabaseFile: DatabaseFile = {
  open: () => openDatabaseAsync(DATABASE_NAME),
  async delete() {
    try {
      await deleteDatabaseAsync(DATABASE_NAME);
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
    }
  },
};
