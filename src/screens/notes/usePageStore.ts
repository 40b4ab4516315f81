import { useEffect } from 'react';
import { useActions } from '../../hooks/useRuntime';
import type { NotePageStore } from '../../stores/notes/notePageStore';

/** Returns the page store of `noteId`, whose elements stay in memory while the caller is mounted. */
export function usePageStore(noteId: string): NotePageStore {
  const page = useActions('note').getPageStore(noteId);
  useEffect(() => page.getState().retainContent(), [page]);
  return page;
}
