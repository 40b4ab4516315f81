import { createStore } from 'zustand/vanilla';
import type { ContentIndex } from '../content/contentIndex';
import { ContentError } from '../content/contentFiles';
import { loadContent } from '../content/loadContent';
import { openUserStorage, type UserStorage } from '../database/userStorage';
import { NewerSchemaError } from '../database/migrations/migrations';
import { describeError } from '../domain/errors';
import { resolveLanguage } from '../domain/language';
import { setInterfaceLanguage, t, type TranslationKey } from '../localization/translate';
import type { Services } from '../services/services';
import { createStores, type Stores } from './createStores';
import { createErrorLog } from './errorLog';
import { deleteUserFiles, finishReplacement } from './settings/finishReplacement';
import { readPreferences, replacePreferences } from './settings/preferenceStore';
import { createStoreContext, type StoreContext } from './storeContext';

export interface Runtime extends StoreContext {
  stores: Stores;
  /**
   * Starts again from storage and shows `noticeKey` in the resulting language.
   * Call it once `supersedeWrites` has succeeded.
   */
  restartApp(noticeKey?: TranslationKey): Promise<void>;
}

export type StartupFailure = 'content' | 'newerSchema' | 'database';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; failure: StartupFailure; detail: string };

interface StartupState {
  startup: Startup;
  /** Distinguishes one runtime from the next, even when React skips the loading state between them. */
  startCount: number;
  startApp(noticeKey?: TranslationKey): Promise<void>;
  /** Deletes a database file that cannot be opened, with all other user data, and starts again. */
  deleteUnreadableData(): Promise<void>;
}

function classifyFailure(error: unknown): StartupFailure {
  if (error instanceof ContentError) return 'content';
  return error instanceof NewerSchemaError ? 'newerSchema' : 'database';
}

/** Call it before `announceContentUpdate`: only a new installation has no content version. */
function initializeOnboarding({ preference }: Stores) {
  const { preferences, setPreference } = preference.getState();
  if (preferences.onboarding !== null) return;
  setPreference('onboarding', preferences.lastSeenContentVersion === null ? 'pending' : 'done');
}

function announceContentUpdate({ preference, notice }: Stores, version: string) {
  const { preferences, setPreference } = preference.getState();
  if (preferences.lastSeenContentVersion === version) return;
  if (preferences.lastSeenContentVersion !== null) {
    notice.getState().showNotice(t('startup.contentUpdated', { version }));
  }
  setPreference('lastSeenContentVersion', version);
}

export function createStartupStore(services: Services) {
  const errorLog = createErrorLog(services);
  let content: ContentIndex | undefined;
  let storage: UserStorage | undefined;

  /** Returns the stored preferences. */
  async function applyStoredLanguage() {
    const preferences = await readPreferences(services.preferenceStorage);
    setInterfaceLanguage(resolveLanguage(preferences.language, services.getDeviceLanguageCode()));
    return preferences;
  }

  /** A reset or a restore has changed which file is the database. */
  async function closeStorage() {
    const database = storage?.database;
    storage = undefined;
    await database?.close();
  }

  return createStore<StartupState>()((set, get) => ({
    startup: { status: 'loading' },
    startCount: 0,

    async startApp(noticeKey) {
      set({ startup: { status: 'loading' }, startCount: get().startCount + 1 });
      try {
        // Before anything that can fail, so that the error screen is in the user's language.
        await applyStoredLanguage();
        await closeStorage();
        storage = await openUserStorage(services.databaseFile);
        const { haveFilesRemained } = await finishReplacement({ services, errorLog }, storage);
        const preferences = await applyStoredLanguage();
        content ??= loadContent(services.readContentFile);
        const context = createStoreContext({ services, content, errorLog }, storage.database);
        const stores = await createStores(context, storage, preferences);
        initializeOnboarding(stores);
        announceContentUpdate(stores, content.meta.version);
        const shownKey = haveFilesRemained ? 'settings.filesRemain' : noticeKey;
        if (shownKey) stores.notice.getState().showNotice(t(shownKey));

        const restartApp = get().startApp;
        set({ startup: { status: 'ready', runtime: { ...context, stores, restartApp } } });
      } catch (error) {
        errorLog.recordError('startup', error);
        set({
          startup: {
            status: 'failed',
            failure: classifyFailure(error),
            detail: describeError(error),
          },
        });
      }
    },

    async deleteUnreadableData() {
      await closeStorage();
      await services.databaseFile.delete(0);
      await services.databaseFile.delete(1);
      await replacePreferences(services.preferenceStorage, {});
      const areFilesDeleted = await deleteUserFiles({ services, errorLog });
      await get().startApp(areFilesDeleted ? 'reset.done' : 'settings.filesRemain');
    },
  }));
}
