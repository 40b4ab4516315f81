import { createStore } from 'zustand/vanilla';

interface NoticeState {
  /** The text of the snackbar, or null when it is hidden. */
  notice: string | null;
  showNotice(notice: string): void;
  dismissNotice(): void;
}

export function createNoticeStore() {
  return createStore<NoticeState>()((set) => ({
    notice: null,
    showNotice: (notice) => set({ notice }),
    dismissNotice: () => set({ notice: null }),
  }));
}
