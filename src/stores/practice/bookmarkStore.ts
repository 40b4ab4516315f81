import { createStore } from 'zustand/vanilla';
import { deleteBookmark, insertBookmark } from '../../database/practice/bookmarkRepository';
import type { StoreContext } from '../storeContext';

interface BookmarkState {
  /** Newest first. */
  questionIds: readonly string[];
  toggleBookmark(questionId: string): void;
}

export function createBookmarkStore({ services, save }: StoreContext, storedIds: string[]) {
  return createStore<BookmarkState>()((set, get) => ({
    questionIds: storedIds,
    toggleBookmark(questionId) {
      const { questionIds } = get();
      if (questionIds.includes(questionId)) {
        set({ questionIds: questionIds.filter((id) => id !== questionId) });
        void save((sql) => deleteBookmark(sql, questionId));
      } else {
        const createdAt = services.getTime();
        set({ questionIds: [questionId, ...questionIds] });
        void save((sql) => insertBookmark(sql, questionId, createdAt));
      }
    },
  }));
}
