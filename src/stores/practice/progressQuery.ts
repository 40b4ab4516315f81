import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import countBy from 'lodash/countBy';
import type { ContentIndex } from '../../content/contentIndex';
import { listExamResults, listUnfinishedExamIds } from '../../database/exam/examRepository';
import { countReviewsOnDate, listPlanSessions } from '../../database/plan/planRepository';
import { getSessionAnswers } from '../../database/practice/attemptRepository';
import { listDueTimes } from '../../database/practice/reviewRepository';
import { listResumeCandidates } from '../../database/practice/sessionRepository';
import {
  countAttemptsOnDate,
  countStreakDays,
  getSubjectTotals,
} from '../../database/stats/statsRepository';
import type { SubjectId } from '../../domain/contentModels';
import { hasWrongFolders } from '../../database/wrong-notes/wrongNoteRepository';
import type { ExamResult } from '../../domain/exam/examScoring';
import type { LocalDate } from '../../domain/localDate';
import type { StartedStep } from '../../domain/plan/planProgress';
import { describeResumable, type ResumableSession } from '../../domain/practice/resume';
import { buildReviewQueue, type ReviewQueue } from '../../domain/practice/review';
import type { SubjectTotals } from '../../domain/studyModels';
import type { SqlConnection } from '../../services/services';
import { buildQueryKey } from '../queryKeys';
import type { StoreContext } from '../storeContext';

export const PROGRESS_QUERY_KEY = buildQueryKey('study', 'progress');

export interface Progress {
  subjectTotals: SubjectTotals;
  /** The number of different questions that have an attempt. */
  answeredCounts: Partial<Record<SubjectId, number>>;
  todayAttemptCount: number;
  todayReviewCount: number;
  /** Empty until today's plan is started. */
  planSteps: StartedStep[];
  streakDayCount: number;
  resumable: ResumableSession | null;
  reviewQueue: ReviewQueue;
  hasUnfinishedExam: boolean;
  lastExamResult: ExamResult | undefined;
}

async function findResumable(sql: SqlConnection, content: ContentIndex, reviewQueue: ReviewQueue) {
  const context = { reviewQueue, hasWrongFolders: await hasWrongFolders(sql) };
  for (const session of await listResumeCandidates(sql)) {
    const resumable = describeResumable(
      session,
      content.listAvailableQuestions(session.questionIds),
      await getSessionAnswers(sql, session.id),
      context,
    );
    if (resumable) return resumable;
  }
  return null;
}

async function listPlanSteps(sql: SqlConnection, content: ContentIndex, today: LocalDate) {
  const steps: StartedStep[] = [];
  for (const { sessionId, mode, questionIds } of await listPlanSessions(sql, today)) {
    const questions = content.listAvailableQuestions(questionIds);
    const answers = await getSessionAnswers(sql, sessionId);
    const answeredCount = questions.filter(({ id }) => answers[id]).length;
    if (questions.length > 0) steps.push({ sessionId, mode, questions, answeredCount });
  }
  return steps;
}

async function readProgress(
  sql: SqlConnection,
  content: ContentIndex,
  today: LocalDate,
  examDate: LocalDate | null,
): Promise<Progress> {
  const dueTimes = await listDueTimes(sql, today);
  const reviewQueue = buildReviewQueue(
    dueTimes.filter(([questionId]) => content.findQuestion(questionId)),
    today,
    examDate,
  );
  const answeredQuestions = content.listAvailableQuestions(dueTimes.map(([id]) => id));
  return {
    subjectTotals: await getSubjectTotals(sql),
    answeredCounts: countBy(answeredQuestions, (question) => question.subjectId),
    todayAttemptCount: await countAttemptsOnDate(sql, today),
    todayReviewCount: await countReviewsOnDate(sql, today),
    planSteps: await listPlanSteps(sql, content, today),
    streakDayCount: await countStreakDays(sql, today),
    resumable: await findResumable(sql, content, reviewQueue),
    reviewQueue,
    hasUnfinishedExam: (await listUnfinishedExamIds(sql)).length > 0,
    lastExamResult: (await listExamResults(sql, 1))[0],
  };
}

export function buildProgressQuery(
  { content, runQuery }: StoreContext,
  today: LocalDate,
  examDate: LocalDate | null,
) {
  return queryOptions({
    queryKey: [...PROGRESS_QUERY_KEY, today, examDate],
    queryFn: () => runQuery((sql) => readProgress(sql, content, today, examDate)),
    placeholderData: keepPreviousData,
  });
}
