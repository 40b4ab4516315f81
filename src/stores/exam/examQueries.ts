import { queryOptions } from '@tanstack/react-query';
import {
  getLastSeenTimes,
  listExamResults,
  listUnfinishedExamIds,
} from '../../database/exam/examRepository';
import type { ExamResult } from '../../domain/exam/examScoring';
import { buildQueryKey } from '../queryKeys';
import type { Runtime } from '../startupStore';

export const EXAM_HISTORY_QUERY_KEY = buildQueryKey('study', 'examHistory');

export interface ExamHistory {
  /** Newest first. */
  unfinishedIds: readonly string[];
  /** Newest first. */
  results: readonly ExamResult[];
  lastSeenTimes: Record<string, number>;
}

/** Also opens the unfinished exams, so that their cards appear with the rest of the screen. */
export function buildExamHistoryQuery({ runQuery, stores }: Runtime) {
  return queryOptions({
    queryKey: EXAM_HISTORY_QUERY_KEY,
    async queryFn(): Promise<ExamHistory> {
      const history = await runQuery(async (sql) => ({
        unfinishedIds: await listUnfinishedExamIds(sql),
        results: await listExamResults(sql),
        lastSeenTimes: await getLastSeenTimes(sql),
      }));
      for (const id of history.unfinishedIds) await stores.exam.getState().loadExam(id);
      return history;
    },
  });
}
