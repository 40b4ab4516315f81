import { createStore } from 'zustand/vanilla';
import { SCHEMA_VERSION } from '../../database/migrations/migrations';
import type { UserStorage } from '../../database/userStorage';
import type { StoreContext } from '../storeContext';

interface ResetState {
  isResetting: boolean;
  /** Rejects, having changed nothing, when it fails. On success, restart the runtime. */
  resetUserData(): Promise<void>;
}

export function createResetStore({ errorLog, write }: StoreContext, storage: UserStorage) {
  return createStore<ResetState>()((set) => ({
    isResetting: false,
    async resetUserData() {
      set({ isResetting: true });
      try {
        await write.getState().supersedeWrites(async () => {
          await storage.stageDatabase(SCHEMA_VERSION, async () => {});
          await storage.activateStagedDatabase({});
        });
      } catch (error) {
        errorLog.recordError('backup', error);
        set({ isResetting: false });
        throw error;
      }
    },
  }));
}
