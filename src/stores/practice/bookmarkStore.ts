import { createStore } from 'zustand/vanilla';
import { deleteBookmark, insertBookmark } from '../../database/practice/bookmarkRepository';
import type { StoreContext } from '../storeContext';

interface BookmarkState {
  /** Newest first. */
  questionIds: readonly string[];
  /** Returns the function that undoes a removal, or undefined when the bookmark was added. */
  toggleBookmark(questionId: string): (() => void) | undefined;
}

export function createBookmarkStore({ services, saveChanges }: StoreContext, storedIds: string[]) {
  return createStore<BookmarkState>()((set, get) => {
    function addBookmark(questionId: string, index: number, getCreatedAt: () => number) {
      const { questionIds } = get();
      if (questionIds.includes(questionId)) return;
      set({
        questionIds: [...questionIds.slice(0, index), questionId, ...questionIds.slice(index)],
      });
      const changedAt = services.getTime();
      void saveChanges(
        (sql) => insertBookmark(sql, questionId, getCreatedAt(), changedAt),
        [],
        questionId,
      );
    }

    return {
      questionIds: storedIds,
      toggleBookmark(questionId) {
        const { questionIds } = get();
        const index = questionIds.indexOf(questionId);
        const changedAt = services.getTime();
        let createdAt = changedAt;
        if (index < 0) {
          addBookmark(questionId, 0, () => createdAt);
          return undefined;
        }
        set({ questionIds: questionIds.filter((id) => id !== questionId) });
        void saveChanges(
          async (sql) => {
            createdAt = (await deleteBookmark(sql, questionId, changedAt)) ?? createdAt;
          },
          [],
          questionId,
        );
        // Writes run in order, so the undo's write sees the `createdAt` of the deleted row.
        return () => addBookmark(questionId, index, () => createdAt);
      },
    };
  });
}
