import type { KeyValueStorage } from '../src/services/services';

/** Returns `storage` with the first-launch screen reported as done, also after a reset. */
export function skipOnboarding<Storage extends KeyValueStorage>(storage: Storage): Storage {
  return {
    ...storage,
    getItem: async (key) => (key === 'onboarding' ? '"done"' : storage.getItem(key)),
  };
}
