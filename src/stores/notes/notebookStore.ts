import { createStore } from 'zustand/vanilla';
import { listPageIds } from '../../database/notes/notePageRepository';
import {
  findEditedPageId,
  invertNoteEdit,
  type NoteChanges,
  type NoteEdit,
} from '../../domain/notes/noteEdits';
import { MAX_PAGE_COUNT } from '../../domain/notes/noteModels';
import { createScene } from '../../domain/notes/pageDescription';
import {
  applyEdit,
  calculateItemBounds,
  EMPTY_ELEMENTS,
  findExceededLimit,
} from '../../domain/notes/pageElements';
import { t } from '../../localization/translate';
import type { NoticeStore } from '../noticeStore';
import type { StoreContext } from '../storeContext';
import { createAutosave } from './noteAutosave';
import type { LoadedPages, NotebookState } from './notebookState';
import { createPageReader } from './pageReader';

const MAX_UNDO_STEPS = 50;

type History = Pick<NotebookState, 'undoStack' | 'redoStack'>;

function applyNoteEdit(pages: LoadedPages, { pageEdits }: NoteEdit): LoadedPages {
  const editedPages = new Map(pages);
  for (const edit of pageEdits) {
    editedPages.set(edit.pageId, applyEdit(pages.get(edit.pageId) ?? EMPTY_ELEMENTS, edit));
  }
  return editedPages;
}

/** Holds the pages of one note. `saveChanges` resolves once they are written. */
export function createNotebookStore(
  context: StoreContext,
  notice: NoticeStore,
  noteId: string,
  saveChanges: (changes: NoteChanges) => Promise<void>,
) {
  const reader = createPageReader(context);
  const pendingLoads = new Map<string, Promise<void>>();
  let retainCount = 0;
  let previousPageId: string | null = null;
  let draft: { base: LoadedPages; edit: NoteEdit } | null = null;

  return createStore<NotebookState>()((set, get) => {
    /** The database is only current for a page that is saved, so nothing is unloaded before that. */
    function unloadUnusedPages() {
      const { isSaved, pageId, loadedPages, undoStack, redoStack } = get();
      if (!isSaved || draft) return;
      if (retainCount === 0) {
        set({ pageIds: [], loadedPages: new Map(), undoStack: [], redoStack: [], focus: null });
        return;
      }
      const edits = [...undoStack, ...redoStack].flatMap((edit) => edit.pageEdits);
      const usedIds = new Set([pageId, previousPageId, ...edits.map((edit) => edit.pageId)]);
      const usedPages = [...loadedPages].filter(([id]) => usedIds.has(id));
      if (usedPages.length < loadedPages.size) set({ loadedPages: new Map(usedPages) });
    }

    const autosave = createAutosave(saveChanges, () => {
      set({ isSaved: true });
      unloadUnusedPages();
    });

    async function readPage(pageId: string) {
      const elements = await reader.readElements(pageId);
      if (draft) draft.base = new Map(draft.base).set(pageId, elements);
      set({ loadedPages: new Map(get().loadedPages).set(pageId, elements) });
    }

    function loadPage(pageId: string) {
      if (get().loadedPages.has(pageId)) return undefined;
      const load =
        pendingLoads.get(pageId) ?? readPage(pageId).finally(() => pendingLoads.delete(pageId));
      pendingLoads.set(pageId, load);
      return load;
    }

    /** Returns `pages` after `edit`, or null with a notice if the result exceeds a limit. */
    function applyWithinLimits(pages: LoadedPages, edit: NoteEdit): LoadedPages | null {
      const editedPages = applyNoteEdit(pages, edit);
      const limit =
        (edit.pageIds?.after.length ?? 0) > MAX_PAGE_COUNT
          ? 'pages'
          : edit.pageEdits
              .map(({ pageId }) => findExceededLimit(editedPages.get(pageId) ?? EMPTY_ELEMENTS))
              .find((name) => name !== null);
      if (limit)
        notice.getState().showNotice(t(`notes.limits.${limit}`, { limit: MAX_PAGE_COUNT }));
      return limit ? null : editedPages;
    }

    function storeEdit(edit: NoteEdit, loadedPages: LoadedPages, history: History) {
      autosave.enqueueEdit(edit);
      set({
        ...history,
        loadedPages,
        pageIds: edit.pageIds?.after ?? get().pageIds,
        isSaved: false,
      });
    }

    function recordEdit(edit: NoteEdit, loadedPages: LoadedPages) {
      const undoStack = [...get().undoStack, edit].slice(-MAX_UNDO_STEPS);
      storeEdit(edit, loadedPages, { undoStack, redoStack: [] });
    }

    function replayEdit(edit: NoteEdit, history: History) {
      storeEdit(edit, applyNoteEdit(get().loadedPages, edit), history);
      const pageId = findEditedPageId(edit);
      if (pageId === undefined || pageId === get().pageId) return;
      const { added, removed } = edit.pageEdits.find((other) => other.pageId === pageId) ?? {};
      get().openPage(pageId, calculateItemBounds(added ?? removed ?? {}));
    }

    return {
      pageIds: [],
      pageId: null,
      focus: null,
      loadedPages: new Map(),
      undoStack: [],
      redoStack: [],
      isSaved: true,
      flushEdits: autosave.flushEdits,

      retainNote() {
        retainCount += 1;
        return () => {
          retainCount -= 1;
          get().commitDraft();
          autosave.flushEdits();
          // Deferred, so that a component that retains the note in the same commit finds it loaded.
          void Promise.resolve().then(unloadUnusedPages);
        };
      },

      async readPageIds() {
        if (get().pageIds.length > 0) return get().pageIds;
        const storedIds = await context.runQuery((sql) => listPageIds(sql, noteId));
        // A new note's write may still be waiting for a retry.
        return storedIds.length > 0 ? storedIds : [noteId];
      },

      async readScene(pageId, detail) {
        const elements = get().loadedPages.get(pageId);
        if (!elements && detail === 'miniature') return reader.readMiniature(pageId);
        return createScene(elements ?? (await reader.readElements(pageId)), detail);
      },

      async loadCurrentPage(shouldOpenLast = false) {
        const storedIds = await get().readPageIds();
        if (get().pageIds.length === 0) set({ pageIds: storedIds });
        const { pageIds, pageId: currentId } = get();
        const pageId = shouldOpenLast
          ? pageIds.at(-1)
          : (pageIds.find((id) => id === currentId) ?? pageIds[0]);
        if (pageId === undefined) return;
        if (pageId !== currentId) get().openPage(pageId);
        await loadPage(pageId);
        unloadUnusedPages();
      },

      openPage(pageId, bounds = null) {
        if (pageId !== get().pageId) previousPageId = get().pageId;
        set({ pageId, focus: { bounds } });
      },

      commitEdit(edit) {
        get().commitDraft();
        const loadedPages = applyWithinLimits(get().loadedPages, edit);
        if (loadedPages) recordEdit(edit, loadedPages);
        return loadedPages !== null;
      },

      showDraft(pageId, pageEdit) {
        const base = draft?.base ?? get().loadedPages;
        const edit = { pageEdits: [{ ...pageEdit, pageId }] };
        const loadedPages = applyWithinLimits(base, edit);
        if (!loadedPages) return false;
        draft = { base, edit };
        set({ loadedPages });
        return true;
      },

      commitDraft() {
        const edit = draft?.edit;
        draft = null;
        if (edit) recordEdit(edit, get().loadedPages);
      },

      discardDraft() {
        if (draft) set({ loadedPages: draft.base });
        draft = null;
      },

      undo() {
        const { undoStack, redoStack } = get();
        const edit = undoStack.at(-1);
        if (!edit || draft) return;
        replayEdit(invertNoteEdit(edit), {
          undoStack: undoStack.slice(0, -1),
          redoStack: [...redoStack, edit],
        });
      },

      redo() {
        const { undoStack, redoStack } = get();
        const edit = redoStack.at(-1);
        if (!edit || draft) return;
        replayEdit(edit, { undoStack: [...undoStack, edit], redoStack: redoStack.slice(0, -1) });
      },
    };
  });
}

export type NotebookStore = ReturnType<typeof createNotebookStore>;
