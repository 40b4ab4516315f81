import type { Bounds } from '../../domain/geometry';
import type { PageDetail } from '../../domain/notes/inkDescription';
import type { NoteEdit } from '../../domain/notes/noteEdits';
import type { PageScene } from '../../domain/notes/pageDescription';
import type { PageEdit, PageElements } from '../../domain/notes/pageElements';

export type LoadedPages = ReadonlyMap<string, PageElements>;

export interface NotebookState {
  /** In order. Empty until loaded, and again once the note is unused and saved. */
  pageIds: readonly string[];
  /** The page on display. */
  pageId: string | null;
  /** What the editor is to bring into view. A new object is a new request. */
  focus: { bounds: Bounds | null } | null;
  /** The current and the previous page, and those that undo or an unsaved edit refers to. */
  loadedPages: LoadedPages;
  undoStack: readonly NoteEdit[];
  redoStack: readonly NoteEdit[];
  isSaved: boolean;
  /** Keeps the note in memory until the returned function is called, which also saves it. */
  retainNote(): () => void;
  /** Resolves to `pageIds`, or reads them without keeping them if they are not loaded. */
  readPageIds(): Promise<readonly string[]>;
  /** Includes unsaved edits, and keeps nothing in memory. */
  readScene(pageId: string, detail: PageDetail): Promise<PageScene>;
  /** Loads `pageIds` and the current page, which `shouldOpenLast` makes the last one. */
  loadCurrentPage(shouldOpenLast?: boolean): Promise<void>;
  /** Null `bounds` show the top of the page. */
  openPage(pageId: string, bounds?: Bounds | null): void;
  /**
   * Applies `edit` as one step of undo. Its pages must be loaded, or added by it. Returns false, and
   * shows a notice, if it would exceed a limit.
   */
  commitEdit(edit: NoteEdit): boolean;
  /** Displays `edit` in place of the previous draft, unrecorded. Returns false as `commitEdit` does. */
  showDraft(pageId: string, edit: PageEdit): boolean;
  commitDraft(): void;
  discardDraft(): void;
  undo(): void;
  redo(): void;
  /** Queues the unsaved edits now, instead of at the next autosave. */
  flushEdits(): void;
}

/** Returns undefined while the current page is loading. */
export function selectCurrentElements({ pageId, loadedPages }: NotebookState) {
  return pageId === null ? undefined : loadedPages.get(pageId);
}

/** Returns -1 until the pages are loaded. */
export function selectPageIndex({ pageId, pageIds }: NotebookState): number {
  return pageId === null ? -1 : pageIds.indexOf(pageId);
}
