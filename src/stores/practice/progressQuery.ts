import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import type { ContentIndex } from '../../content/contentIndex';
import { listExamResults, listUnfinishedExamIds } from '../../database/exam/examRepository';
import { getSessionAnswers } from '../../database/practice/attemptRepository';
import { listDueTimes } from '../../database/practice/reviewRepository';
import { listResumeCandidates } from '../../database/practice/sessionRepository';
import {
  countAttemptsOnDate,
  countStreakDays,
  getSubjectTotals,
} from '../../database/stats/statsRepository';
import type { ExamResult } from '../../domain/exam/examScoring';
import type { LocalDate } from '../../domain/localDate';
import { describeResumable, type ResumableSession } from '../../domain/practice/resume';
import { buildReviewQueue, type ReviewQueue } from '../../domain/practice/review';
import type { SubjectTotals } from '../../domain/studyModels';
import type { SqlConnection } from '../../services/services';
import { buildQueryKey } from '../queryKeys';
import type { StoreContext } from '../storeContext';

export const PROGRESS_QUERY_KEY = buildQueryKey('study', 'progress');

export interface Progress {
  subjectTotals: SubjectTotals;
  todayAttemptCount: number;
  streakDayCount: number;
  resumable: ResumableSession | null;
  reviewQueue: ReviewQueue;
  hasUnfinishedExam: boolean;
  lastExamResult: ExamResult | undefined;
}

async function findResumable(sql: SqlConnection, content: ContentIndex, reviewQueue: ReviewQueue) {
  for (const session of await listResumeCandidates(sql)) {
    const resumable = describeResumable(
      session,
      content.listAvailableQuestions(session.questionIds),
      await getSessionAnswers(sql, session.id),
      reviewQueue,
    );
    if (resumable) return resumable;
  }
  return null;
}

async function readProgress(
  sql: SqlConnection,
  content: ContentIndex,
  today: LocalDate,
): Promise<Progress> {
  const dueTimes = await listDueTimes(sql, today);
  const reviewQueue = buildReviewQueue(
    dueTimes.filter(([questionId]) => content.findQuestion(questionId)),
    today,
  );
  return {
    subjectTotals: await getSubjectTotals(sql),
    todayAttemptCount: await countAttemptsOnDate(sql, today),
    streakDayCount: await countStreakDays(sql, today),
    resumable: await findResumable(sql, content, reviewQueue),
    reviewQueue,
    hasUnfinishedExam: (await listUnfinishedExamIds(sql)).length > 0,
    lastExamResult: (await listExamResults(sql, 1))[0],
  };
}

export function buildProgressQuery({ content, runQuery }: StoreContext, today: LocalDate) {
  return queryOptions({
    queryKey: [...PROGRESS_QUERY_KEY, today],
    queryFn: () => runQuery((sql) => readProgress(sql, content, today)),
    placeholderData: keepPreviousData,
  });
}
