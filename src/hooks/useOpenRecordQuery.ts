import { buildQueryKey } from '../stores/queryKeys';
import { useDatabaseQuery, type QueryStatus } from './useDatabaseQuery';

/**
 * Runs `loadRecord`, which reads a record into the store that edits it: a session, an exam or a
 * note page. That store is never older than the database, so the query itself caches nothing.
 */
export function useOpenRecordQuery(
  recordKey: string,
  isLoaded: boolean,
  loadRecord: () => Promise<void>,
): QueryStatus {
  return useDatabaseQuery(() => ({
    queryKey: buildQueryKey('openRecord', recordKey),
    queryFn: () => loadRecord().then(() => null),
    enabled: !isLoaded,
    staleTime: 0,
    gcTime: 0,
  }));
}
