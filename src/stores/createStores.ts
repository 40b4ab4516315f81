import { listBookmarkedQuestionIds } from '../database/practice/bookmarkRepository';
import type { UserStorage } from '../database/userStorage';
import { createAnnotationStore } from './annotations/annotationStore';
import { createCardStore } from './concepts/cardStore';
import { createBookmarkStore } from './practice/bookmarkStore';
import { createCalendarStore } from './calendarStore';
import { createExamStore } from './exam/examStore';
import { createNoteStore } from './notes/noteStore';
import { createNoteToolStore } from './notes/noteToolStore';
import { createExportStore } from './settings/exportStore';
import { createNoticeStore } from './noticeStore';
import { createPlanStore } from './plan/planStore';
import { createPreferenceStore, type Preferences } from './settings/preferenceStore';
import { createSearchStore } from './concepts/searchStore';
import { createLanguageStore } from './settings/languageStore';
import { createResetStore } from './settings/resetStore';
import { createRestoreStore } from './settings/restoreStore';
import { createSessionStore } from './practice/sessionStore';
import type { StoreContext } from './storeContext';
import { createWrongNoteStore } from './wrong-notes/wrongNoteStore';

export async function createStores(
  context: StoreContext,
  storage: UserStorage,
  preferences: Preferences,
) {
  const { services, write } = context;
  const bookmarkedIds = await context.runQuery(listBookmarkedQuestionIds);
  const notice = createNoticeStore();
  const session = createSessionStore(context);
  const preference = createPreferenceStore(services.preferenceStorage, write, preferences);

  return {
    write,
    session,
    annotation: createAnnotationStore(context),
    bookmark: createBookmarkStore(context, bookmarkedIds),
    calendar: createCalendarStore(context),
    card: createCardStore(context),
    exam: createExamStore(context, session),
    language: createLanguageStore(context, preference),
    note: createNoteStore(context, notice),
    noteTool: createNoteToolStore(),
    export: createExportStore(context, preference),
    plan: createPlanStore(context, session),
    notice,
    preference,
    search: createSearchStore(context),
    reset: createResetStore(context, storage),
    restore: createRestoreStore(context, storage),
    wrongNote: createWrongNoteStore(context),
  };
}

export type Stores = Awaited<ReturnType<typeof createStores>>;
