import { queryOptions } from '@tanstack/react-query';
import {
  findUnfinishedExamId,
  getLastSeenTimes,
  listExamResults,
} from '../../database/exam/examRepository';
import type { ExamResult } from '../../domain/exam/examScoring';
import { buildQueryKey } from '../queryKeys';
import type { Runtime } from '../startupStore';

export const EXAM_HISTORY_QUERY_KEY = buildQueryKey('study', 'examHistory');

export interface ExamHistory {
  unfinishedId: string | null;
  /** Newest first. */
  results: readonly ExamResult[];
  lastSeenTimes: Record<string, number>;
}

/** Also opens the unfinished exam, so that its card appears with the rest of the screen. */
export function buildExamHistoryQuery({ runQuery, stores }: Runtime) {
  return queryOptions({
    queryKey: EXAM_HISTORY_QUERY_KEY,
    async queryFn(): Promise<ExamHistory> {
      const history = await runQuery(async (sql) => ({
        unfinishedId: await findUnfinishedExamId(sql),
        results: await listExamResults(sql),
        lastSeenTimes: await getLastSeenTimes(sql),
      }));
      if (history.unfinishedId) await stores.exam.getState().loadExam(history.unfinishedId);
      return history;
    },
  });
}
