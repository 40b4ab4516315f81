import type { Database, DatabaseTask } from '../../database/connection';
import { dropSchema, migrateSchema } from '../../database/migrations/migrations';
import type { StoreContext } from '../storeContext';
import { writePreferences, type PreferenceStore } from './preferenceStore';

/**
 * In one transaction: recreates the tables of `schemaVersion`, runs `fill`, which also replaces the
 * preferences, and migrates the result. On a rejection nothing has changed. On success the stores
 * are stale: restart the runtime.
 */
export type ReplaceUserData = (schemaVersion: number, fill: DatabaseTask<void>) => Promise<void>;

export function createUserDataReplacer(
  { services, write, errorLog }: StoreContext,
  database: Database,
  preference: PreferenceStore,
): ReplaceUserData {
  return (schemaVersion, fill) =>
    write.getState().supersedeWrites(async () => {
      try {
        await database.runSchemaChange(async (sql) => {
          await dropSchema(sql);
          await migrateSchema(sql, schemaVersion);
          await fill(sql);
          await migrateSchema(sql);
        });
      } catch (error) {
        errorLog.recordError('backup', error);
        // The rollback does not cover the preference storage.
        const { preferences } = preference.getState();
        void write
          .getState()
          .enqueueWrite(() => writePreferences(services.preferenceStorage, preferences));
        throw error;
      }
    });
}
