import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import type { Runtime } from '../stores/startupStore';
import { useRuntime } from './useRuntime';
import { useIsScreenVisible } from './useScreenPlacement';

/** The part of a query's result that `LoadingState` needs. */
export interface QueryStatus {
  isError: boolean;
  refetch(): unknown;
}

/** For a screen that needs several queries. */
export function combineStatuses(...statuses: QueryStatus[]): QueryStatus {
  return {
    isError: statuses.some((status) => status.isError),
    refetch: () => statuses.forEach((status) => status.refetch()),
  };
}

/**
 * The one way that a screen reads the database. A covered screen neither reads nor re-renders; it
 * catches up when it is visible again.
 */
export function useDatabaseQuery<Data, Key extends QueryKey, Parameters extends unknown[]>(
  buildQuery: (
    runtime: Runtime,
    ...parameters: Parameters
  ) => UseQueryOptions<Data, Error, Data, Key>,
  ...parameters: Parameters
) {
  const runtime = useRuntime();
  const subscribed = useIsScreenVisible();
  return useQuery({ ...buildQuery(runtime, ...parameters), subscribed }, runtime.queryClient);
}
