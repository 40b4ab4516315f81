import type { ContentIndex } from '../content/contentIndex';
import { listBookmarkedQuestionIds } from '../database/practice/bookmarkRepository';
import type { Database } from '../database/connection';
import type { Services } from '../services/services';
import { createBookmarkStore } from './practice/bookmarkStore';
import { createCalendarStore } from './calendarStore';
import { createExamStore } from './exam/examStore';
import { createNoteStore } from './notes/noteStore';
import { createNoteToolStore } from './notes/noteToolStore';
import { createExportStore } from './settings/exportStore';
import { createNoticeStore } from './noticeStore';
import { createPreferenceStore, readPreferences } from './settings/preferenceStore';
import { createProgressStore } from './practice/progressStore';
import { createSearchStore } from './concepts/searchStore';
import { createResetStore } from './settings/resetStore';
import { createRestoreStore } from './settings/restoreStore';
import { createSessionStore } from './practice/sessionStore';
import { createStatsStore } from './stats/statsStore';
import type { StoreContext } from './storeContext';
import { createUserDataReplacer } from './settings/userDataReplacer';
import { createWriteStore } from './writeStore';
import { createWrongNoteStore } from './wrong-notes/wrongNoteStore';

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
