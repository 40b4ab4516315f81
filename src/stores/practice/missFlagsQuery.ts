import { queryOptions } from '@tanstack/react-query';
import { getMissFlags } from '../../database/practice/attemptRepository';
import { buildQueryKey } from '../queryKeys';
import type { StoreContext } from '../storeContext';

export function buildMissFlagsQuery({ runQuery }: StoreContext) {
  return queryOptions({
    queryKey: buildQueryKey('study', 'missFlags'),
    queryFn: () => runQuery(getMissFlags),
    // Comparing thousands of fields with the previous result would cost more than it saves.
    structuralSharing: false,
  });
}
