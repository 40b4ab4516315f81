import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile } from './services';

const FILE_NAMES = ['cuspid.db', 'cuspid-2.db'] as const;

/** On iOS every failure of a deletion has the same error code, so only the message tells them apart. */
function isNotFoundError(error: unknown): boolean {
  return error instanceof Error && /Database .+ not found/.test(error.message);
}

export const deviceDatabaseFile: DatabaseFile = {
  open: (slot) => openDatabaseAsync(FILE_NAMES[slot]),
  async delete(slot) {
    try {
      await deleteDatabaseAsync(FILE_NAMES[slot]);
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
    }
  },
};
