import { placeBlocks } from '../../domain/notes/blockPlacement';
import { findEditedPageId, type NoteEdit } from '../../domain/notes/noteEdits';
import { getFrameBounds, type BlockSource } from '../../domain/notes/noteModels';
import {
  copyItems,
  EMPTY_ELEMENTS,
  listItems,
  type PageElements,
} from '../../domain/notes/pageElements';
import { selectCurrentElements, selectPageIndex } from './notebookState';
import type { NotebookStore } from './notebookStore';

interface CurrentPage {
  pageId: string;
  elements: PageElements;
}

function insertAt(pageIds: readonly string[], index: number, newIds: readonly string[]) {
  return [...pageIds.slice(0, index), ...newIds, ...pageIds.slice(index)];
}

/** The commands that act on the current page do nothing while it is loading. */
export function createPageCommands(notebook: NotebookStore, createId: () => string) {
  function getCurrentPage(): CurrentPage | null {
    const state = notebook.getState();
    const elements = selectCurrentElements(state);
    return elements && state.pageId !== null ? { pageId: state.pageId, elements } : null;
  }

  function insertAfterCurrent(newIds: readonly string[]) {
    const state = notebook.getState();
    return insertAt(state.pageIds, selectPageIndex(state) + 1, newIds);
  }

  /** Commits `pageEdits` with the page order `after`, and shows the page that they affect. */
  function changePages(after: readonly string[], pageEdits: NoteEdit['pageEdits']) {
    const { pageIds, commitEdit, openPage } = notebook.getState();
    const edit = { pageEdits, pageIds: { before: pageIds, after } };
    const pageId = findEditedPageId(edit);
    if (commitEdit(edit) && pageId !== undefined) openPage(pageId);
  }

  function insertBlocks(sources: readonly BlockSource[]) {
    const page = getCurrentPage();
    if (!page) return;
    const placements = placeBlocks(sources, page.elements, createId).map((blocks, index) => ({
      pageId: index === 0 ? page.pageId : createId(),
      added: { blocks },
    }));
    const pageEdits = placements.filter(({ added }) => added.blocks.length > 0);
    const newIds = placements.slice(1).map(({ pageId }) => pageId);
    const { pageIds: before, commitEdit, openPage } = notebook.getState();
    const pageIds = newIds.length > 0 ? { before, after: insertAfterCurrent(newIds) } : undefined;
    const [firstEdit] = pageEdits;
    const firstBlock = firstEdit?.added.blocks[0];
    if (firstBlock && commitEdit({ pageEdits, pageIds })) {
      openPage(firstEdit.pageId, getFrameBounds(firstBlock));
    }
  }

  return {
    /** One step of undo. What does not fit on the current page goes on new pages after it. */
    insertBlocks,

    /** Loads the note, inserts `sources` from its last page on, and saves it. */
    async appendBlocks(sources: readonly BlockSource[]) {
      const releaseNote = notebook.getState().retainNote();
      try {
        // The user may turn to another page while this one loads.
        do await notebook.getState().loadCurrentPage(true);
        while (!getCurrentPage());
        insertBlocks(sources);
      } finally {
        releaseNote();
      }
    },

    appendPage() {
      const { pageIds } = notebook.getState();
      const pageId = createId();
      if (pageIds.length > 0) changePages([...pageIds, pageId], [{ pageId }]);
    },

    insertPage() {
      const pageId = createId();
      if (getCurrentPage()) changePages(insertAfterCurrent([pageId]), [{ pageId }]);
    },

    duplicatePage() {
      const page = getCurrentPage();
      if (!page) return;
      const pageId = createId();
      const added = copyItems(listItems(page.elements), EMPTY_ELEMENTS, createId);
      changePages(insertAfterCurrent([pageId]), [{ pageId, added }]);
    },

    movePage(targetIndex: number) {
      const page = getCurrentPage();
      const state = notebook.getState();
      if (!page || targetIndex === selectPageIndex(state)) return;
      const otherIds = state.pageIds.filter((id) => id !== page.pageId);
      changePages(insertAt(otherIds, targetIndex, [page.pageId]), [{ pageId: page.pageId }]);
    },

    /** A note keeps at least one page. */
    deletePage() {
      const page = getCurrentPage();
      const otherIds = notebook.getState().pageIds.filter((id) => id !== page?.pageId);
      if (!page || otherIds.length === 0) return;
      changePages(otherIds, [{ pageId: page.pageId, removed: listItems(page.elements) }]);
    },
  };
}

export type PageCommands = ReturnType<typeof createPageCommands>;
