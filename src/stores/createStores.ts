import type { ContentIndex } from '../content/contentIndex';
import { listBookmarkedQuestionIds } from '../database/bookmarkRepository';
import type { Database } from '../database/connection';
import type { Services } from '../services/services';
import { createBookmarkStore } from './bookmarkStore';
import { createCalendarStore } from './calendarStore';
import { createExamStore } from './examStore';
import { createNoteStore } from './noteStore';
import { createNoteToolStore } from './noteToolStore';
import { createExportStore } from './exportStore';
import { createNoticeStore } from './noticeStore';
import { createPreferenceStore, readPreferences } from './preferenceStore';
import { createProgressStore } from './progressStore';
import { createSearchStore } from './searchStore';
import { createResetStore } from './resetStore';
import { createRestoreStore } from './restoreStore';
import { createSessionStore } from './sessionStore';
import { createStatsStore } from './statsStore';
import type { StoreContext } from './storeContext';
import { createUserDataReplacer } from './userDataReplacer';
import { createWriteStore } from './writeStore';
import { createWrongNoteStore } from './wrongNoteStore';

export async function createStores(services: Services, content: ContentIndex, database: Database) {
  const [preferences, bookmarkedIds] = await Promise.all([
    readPreferences(services.preferenceStorage),
    database.read(listBookmarkedQuestionIds),
  ]);
  const write = createWriteStore();
  const context: StoreContext = {
    services,
    content,
    read: database.read,
    save: (task) => write.getState().enqueueWrite(() => database.runInTransaction(task)),
    hasUnsavedChanges: () => write.getState().hasFailed,
  };
  const session = createSessionStore(context);
  const preference = createPreferenceStore(services.preferenceStorage, write, preferences);
  const replaceUserData = createUserDataReplacer({ services, database, write, preference });

  return {
    write,
    session,
    bookmark: createBookmarkStore(context, bookmarkedIds),
    calendar: createCalendarStore(context),
    exam: createExamStore(context, session),
    note: createNoteStore(context),
    noteTool: createNoteToolStore(),
    export: createExportStore(context, write, preference),
    notice: createNoticeStore(),
    preference,
    progress: createProgressStore(context),
    search: createSearchStore(context),
    stats: createStatsStore(context),
    reset: createResetStore(context, replaceUserData),
    restore: createRestoreStore(context, replaceUserData),
    wrongNote: createWrongNoteStore(context),
  };
}

export type Stores = Awaited<ReturnType<typeof createStores>>;
