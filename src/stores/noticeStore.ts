import { createStore } from 'zustand/vanilla';

interface NoticeState {
  /** The text of the snackbar, or null when it is hidden. */
  notice: string | null;
  /** Tells a new notice from an earlier one with the same text. */
  noticeCount: number;
  /** Reverts what the notice reports. */
  undoAction: (() => void) | undefined;
  showNotice(notice: string, undoAction?: () => void): void;
  dismissNotice(): void;
}

export function createNoticeStore() {
  return createStore<NoticeState>()((set, get) => ({
    notice: null,
    noticeCount: 0,
    undoAction: undefined,
    showNotice: (notice, undoAction) =>
      set({ notice, undoAction, noticeCount: get().noticeCount + 1 }),
    dismissNotice: () => set({ notice: null, undoAction: undefined }),
  }));
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;
