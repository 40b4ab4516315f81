import { queryOptions } from '@tanstack/react-query';
import { listNotes } from '../../database/notes/noteRepository';
import { buildQueryKey } from '../queryKeys';
import type { StoreContext } from '../storeContext';

/** Most recently edited first. The note store applies each change here, so it is read only once. */
export function buildNotesQuery({ runQuery }: StoreContext) {
  return queryOptions({
    queryKey: buildQueryKey('notes'),
    queryFn: () => runQuery(listNotes),
    // An edit moves a note to the front, and comparing by index would then copy every note.
    structuralSharing: false,
  });
}
