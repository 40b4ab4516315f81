import sumBy from 'lodash/sumBy';
import throttle from 'lodash/throttle';
import { createStore } from 'zustand/vanilla';
import { readPageElements } from '../../database/notes/notePageRepository';
import { findBlockFrame } from '../../domain/notes/blockPlacement';
import {
  MAX_BLOCK_COUNT,
  MAX_PAGE_POINT_COUNT,
  type BlockReference,
  type InsertedBlock,
  type Stroke,
} from '../../domain/notes/noteModels';
import {
  applyEdit,
  getNextStrokeZ,
  invertEdit,
  mergeEdits,
  type PageChanges,
  type PageElements,
  type PageEdit,
} from '../../domain/notes/pageElements';
import { attachBounds, VALUES_PER_POINT } from '../../domain/notes/strokeGeometry';
import { listBlockParagraphs } from './blockParagraphs';
import type { StoreContext } from '../storeContext';

export const AUTOSAVE_INTERVAL_MS = 2000;
const MAX_UNDO_STEPS = 50;

interface NotePageState {
  /** Null until loaded, and again once the page is unused and saved. */
  elements: PageElements | null;
  undoStack: readonly PageEdit[];
  redoStack: readonly PageEdit[];
  isSaved: boolean;
  /** Keeps `elements` in memory until the returned function is called, which also saves it. */
  retainContent(): () => void;
  loadContent(): Promise<void>;
  addStroke(stroke: Omit<Stroke, 'id' | 'z'>): void;
  /** Before `elements` are loaded, the insertion is deferred until they are. */
  insertBlock(reference: BlockReference): void;
  removeBlock(block: InsertedBlock): void;
  /** Displays `edit` in place of the previous draft, without recording or saving it. */
  showDraft(edit: PageEdit): void;
  commitDraft(): void;
  discardDraft(): void;
  undo(): void;
  redo(): void;
  /** Queues the unsaved edits now, instead of at the next autosave. */
  flushEdits(): void;
}

/** Holds the strokes and blocks of one note. `saveChanges` resolves once they are written. */
export function createNotePageStore(
  { services, content: contentIndex, runQuery }: StoreContext,
  noteId: string,
  saveChanges: (changes: PageChanges) => Promise<void>,
) {
  const deferredReferences: BlockReference[] = [];
  const unsavedEdits: PageEdit[] = [];
  let pendingWriteCount = 0;
  let retainCount = 0;
  let pendingLoad: Promise<void> | null = null;
  let draft: { base: PageElements; edit: PageEdit } | null = null;

  return createStore<NotePageState>()((set, get) => {
    function unloadUnusedContent() {
      if (retainCount === 0 && get().isSaved) set({ elements: null, undoStack: [], redoStack: [] });
    }

    async function saveEdits() {
      pendingWriteCount += 1;
      await saveChanges(mergeEdits(unsavedEdits.splice(0)));
      pendingWriteCount -= 1;
      set({ isSaved: pendingWriteCount === 0 && unsavedEdits.length === 0 });
      unloadUnusedContent();
    }

    const scheduleSave = throttle(saveEdits, AUTOSAVE_INTERVAL_MS, { leading: false });

    function applyAndSave(edit: PageEdit, history: Pick<NotePageState, 'undoStack' | 'redoStack'>) {
      const elements = draft?.base ?? get().elements;
      if (!elements) return;
      draft = null;
      unsavedEdits.push(edit);
      set({ ...history, elements: applyEdit(elements, edit), isSaved: false });
      void scheduleSave();
    }

    function recordEdit(edit: PageEdit) {
      applyAndSave(edit, {
        undoStack: [...get().undoStack, edit].slice(-MAX_UNDO_STEPS),
        redoStack: [],
      });
    }

    function commitEdit(edit: PageEdit) {
      get().commitDraft();
      recordEdit(edit);
    }

    async function readContent() {
      set({ elements: await runQuery((sql) => readPageElements(sql, noteId)) });
      deferredReferences.splice(0).forEach(get().insertBlock);
      get().flushEdits();
      unloadUnusedContent();
    }

    return {
      elements: null,
      undoStack: [],
      redoStack: [],
      isSaved: true,

      retainContent() {
        retainCount += 1;
        return () => {
          retainCount -= 1;
          get().commitDraft();
          get().flushEdits();
          // Deferred, so that a component that retains the page in the same commit finds it loaded.
          void Promise.resolve().then(unloadUnusedContent);
        };
      },

      async loadContent() {
        if (get().elements) return;
        pendingLoad ??= readContent().finally(() => (pendingLoad = null));
        await pendingLoad;
      },

      addStroke(fields) {
        const { elements } = get();
        if (!elements) return;
        const strokes = [fields, ...elements.batches.flatMap((batch) => batch.strokes)];
        if (sumBy(strokes, ({ points }) => points.length / VALUES_PER_POINT) > MAX_PAGE_POINT_COUNT)
          return;
        const z = getNextStrokeZ(elements);
        const stroke = attachBounds({ ...fields, id: services.createId(), z });
        commitEdit({ strokes: { removed: [], added: [stroke] } });
      },

      insertBlock(reference) {
        const { elements } = get();
        if (!elements) {
          deferredReferences.push(reference);
          return;
        }
        if (elements.blocks.length >= MAX_BLOCK_COUNT) return;
        const frame = findBlockFrame(
          listBlockParagraphs(contentIndex, reference),
          elements.blocks,
          elements.batches.flatMap((batch) => batch.strokes.map((stroke) => stroke.bounds)),
        );
        const z = (elements.blocks.at(-1)?.z ?? -1) + 1;
        const block = { ...reference, ...frame, id: services.createId(), z };
        commitEdit({ blocks: { removed: [], added: [block] } });
      },

      removeBlock: (block) => commitEdit({ blocks: { removed: [block], added: [] } }),

      showDraft(edit) {
        const base = draft?.base ?? get().elements;
        if (!base) return;
        draft = { base, edit };
        set({ elements: applyEdit(base, edit) });
      },

      commitDraft() {
        if (draft) recordEdit(draft.edit);
      },

      discardDraft() {
        if (draft) set({ elements: draft.base });
        draft = null;
      },

      undo() {
        const { undoStack, redoStack } = get();
        const edit = undoStack.at(-1);
        if (!edit || draft) return;
        applyAndSave(invertEdit(edit), {
          undoStack: undoStack.slice(0, -1),
          redoStack: [...redoStack, edit],
        });
      },

      redo() {
        const { undoStack, redoStack } = get();
        const edit = redoStack.at(-1);
        if (!edit || draft) return;
        applyAndSave(edit, { undoStack: [...undoStack, edit], redoStack: redoStack.slice(0, -1) });
      },

      flushEdits: () => void scheduleSave.flush(),
    };
  });
}

export type NotePageStore = ReturnType<typeof createNotePageStore>;
