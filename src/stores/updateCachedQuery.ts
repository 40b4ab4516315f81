import type { DataTag, QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies a change that is about to be saved to a loaded query. A read in progress is cancelled,
 * because its result would lack the change.
 */
export function updateCachedQuery<Data>(
  queryClient: QueryClient,
  { queryKey }: { queryKey: DataTag<QueryKey, Data, Error> },
  transform: (data: Data) => Data,
): void {
  const data = queryClient.getQueryData<Data>(queryKey as QueryKey);
  if (data === undefined) return;
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey as QueryKey, transform(data));
}
