import { createStore } from 'zustand/vanilla';
import { SCHEMA_VERSION } from '../../database/migrations/migrations';
import { releaseUnusedSpace } from '../../database/userTables';
import { deletePreferences } from './preferenceStore';
import type { StoreContext } from '../storeContext';
import type { ReplaceUserData } from './userDataReplacer';

interface ResetState {
  isResetting: boolean;
  /**
   * Rejects, having changed nothing, when the records cannot be deleted. 'filesRemain' means that
   * they were, but that some files or free pages were not. Restart the runtime after either result.
   */
  resetUserData(): Promise<'done' | 'filesRemain'>;
}

export function createResetStore(
  { services, errorLog, runQuery }: StoreContext,
  replaceUserData: ReplaceUserData,
) {
  return createStore<ResetState>()((set) => ({
    isResetting: false,
    async resetUserData() {
      set({ isResetting: true });
      try {
        await replaceUserData(SCHEMA_VERSION, () => deletePreferences(services.preferenceStorage));
      } catch (error) {
        set({ isResetting: false });
        throw error;
      }
      // These cannot be rolled back, so they follow the commit.
      const results = await Promise.allSettled([
        services.thumbnailStorage.deleteAll(),
        services.backupFiles.deleteExport(),
        services.backupFiles.deleteImport(),
        services.pdfFiles.deletePdf(),
        errorLog.deleteEntries(),
        runQuery(releaseUnusedSpace),
      ]);
      return results.every(({ status }) => status === 'fulfilled') ? 'done' : 'filesRemain';
    },
  }));
}
