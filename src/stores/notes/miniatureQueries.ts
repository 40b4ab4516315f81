import { queryOptions } from '@tanstack/react-query';
import type { PageDetail } from '../../domain/notes/inkDescription';
import type { Note } from '../../domain/notes/noteModels';
import { buildQueryKey } from '../queryKeys';
import type { Runtime } from '../startupStore';
import type { NotebookStore } from './notebookStore';

// A scene is large and cheap to read again, so none outlives the component that shows it.
const SCENE_OPTIONS = { gcTime: 0, structuralSharing: false };

/** The first page of `note` at its current version. */
export function buildCoverQuery({ stores }: Runtime, { id, updatedAt }: Note, detail: PageDetail) {
  return queryOptions({
    ...SCENE_OPTIONS,
    queryKey: buildQueryKey('noteMiniatures', 'cover', id, updatedAt, detail),
    async queryFn() {
      const { readPageIds, readScene } = stores.note.getState().getNotebook(id).getState();
      const [pageId = id] = await readPageIds();
      return readScene(pageId, detail);
    },
  });
}

/** A page changes only while it is loaded, so the query runs whenever `isLoaded` becomes false. */
export function buildPageMiniatureQuery(
  _runtime: Runtime,
  notebook: NotebookStore,
  pageId: string,
  isLoaded: boolean,
) {
  return queryOptions({
    ...SCENE_OPTIONS,
    queryKey: buildQueryKey('noteMiniatures', 'page', pageId),
    queryFn: () => notebook.getState().readScene(pageId, 'miniature'),
    enabled: !isLoaded,
    staleTime: 0,
  });
}
