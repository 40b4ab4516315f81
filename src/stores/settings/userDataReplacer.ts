import type { Database } from '../../database/connection';
import { deleteAllUserData } from '../../database/userTables';
import type { Services, SqlConnection } from '../../services/services';
import { writePreferences, type PreferenceStore } from './preferenceStore';
import type { WriteStore } from '../writeStore';

interface ReplacerContext {
  services: Services;
  database: Database;
  write: WriteStore;
  preference: PreferenceStore;
}

/**
 * Empties every table and runs `fill`, which also replaces the preferences, in one transaction.
 * On a rejection nothing has changed. On success the stores are stale: restart the runtime.
 */
export type ReplaceUserData = (fill: (sql: SqlConnection) => Promise<void>) => Promise<void>;

export function createUserDataReplacer(context: ReplacerContext): ReplaceUserData {
  const { services, database, write, preference } = context;
  return (fill) =>
    write.getState().supersedeWrites(async () => {
      try {
        await database.runInTransaction(async (sql) => {
          await deleteAllUserData(sql);
          await fill(sql);
        });
      } catch (error) {
        // The rollback does not cover the preference storage.
        const { preferences } = preference.getState();
        void write
          .getState()
          .enqueueWrite(() => writePreferences(services.preferenceStorage, preferences));
        throw error;
      }
    });
}
