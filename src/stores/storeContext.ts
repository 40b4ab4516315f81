import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import type { ContentIndex } from '../content/contentIndex';
import type { Database, DatabaseTask } from '../database/connection';
import type { Services } from '../services/services';
import type { ErrorLog } from './errorLog';
import { buildQueryKey, type QueryScope } from './queryKeys';
import { createWriteStore, type WriteStore } from './writeStore';

// The default scheduler is a timeout, which would show a change one frame late.
notifyManager.setScheduler(queueMicrotask);

/** What every store factory and query receives. */
export interface StoreContext {
  services: Services;
  content: ContentIndex;
  errorLog: ErrorLog;
  queryClient: QueryClient;
  write: WriteStore;
  runQuery: Database['runQuery'];
  /**
   * Queues `task` as one transaction; see `WriteState.enqueueWrite`. The queries of `staleScopes`
   * are read again once the queue has drained, so a change made to their cached data stays on
   * screen for as long as it is unsaved. Pass `recordId` when `task` overwrites a stored value.
   */
  saveChanges(
    task: DatabaseTask<unknown>,
    staleScopes?: readonly QueryScope[],
    recordId?: string,
  ): Promise<void>;
}

function createQueryClient(errorLog: ErrorLog) {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => errorLog.recordError('read', error) }),
    defaultOptions: {
      // Only this app writes to the database, and the cache may hold changes that are not yet saved.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
    },
  });
}

export function createStoreContext(
  dependencies: Pick<StoreContext, 'services' | 'content' | 'errorLog'>,
  database: Database,
): StoreContext {
  const queryClient = createQueryClient(dependencies.errorLog);
  const pendingScopes = new Set<QueryScope>();

  function invalidatePendingScopes() {
    for (const scope of pendingScopes) {
      const queryKey = buildQueryKey(scope);
      // Invalidation alone would keep a first read that started before the write.
      void queryClient.cancelQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey });
    }
    pendingScopes.clear();
  }

  const write = createWriteStore(dependencies.errorLog, invalidatePendingScopes);
  return {
    ...dependencies,
    queryClient,
    write,
    runQuery: database.runQuery,
    saveChanges(task, staleScopes = [], recordId) {
      for (const scope of staleScopes) pendingScopes.add(scope);
      return write.getState().enqueueWrite(async () => {
        await database.runInTransaction(task);
        // A retry can succeed after the drain that first invalidated these scopes.
        for (const scope of staleScopes) pendingScopes.add(scope);
      }, recordId);
    },
  };
}
