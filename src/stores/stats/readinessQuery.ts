import { queryOptions } from '@tanstack/react-query';
import { getStudyHistory } from '../../database/stats/historyRepository';
import { estimateReadiness, type Assessment } from '../../domain/stats/readiness';
import { buildQueryKey } from '../queryKeys';
import type { StoreContext } from '../storeContext';

/** Shared by the plan, Review and Stats. */
export function buildReadinessQuery({ content, runQuery }: StoreContext) {
  return queryOptions({
    queryKey: buildQueryKey('study', 'readiness'),
    async queryFn(): Promise<Assessment> {
      const history = await runQuery((sql) => getStudyHistory(sql, content));
      return { history, readiness: estimateReadiness(content, history) };
    },
  });
}
