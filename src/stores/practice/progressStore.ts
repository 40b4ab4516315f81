import { createStore } from 'zustand/vanilla';
import { getSessionAnswers } from '../../database/practice/attemptRepository';
import { findUnfinishedExamId, listExamResults } from '../../database/exam/examRepository';
import { listDueTimes } from '../../database/practice/reviewRepository';
import {
  dismissResumableSessions,
  findResumableSession,
} from '../../database/practice/sessionRepository';
import {
  countAttemptsOnDate,
  countStreakDays,
  getSubjectTotals,
} from '../../database/stats/statsRepository';
import type { ExamResult } from '../../domain/exam/examScoring';
import { toLocalDate } from '../../domain/localDate';
import { buildReviewQueue, type ReviewQueue } from '../../domain/practice/review';
import type { Session, SubjectTotals } from '../../domain/studyModels';
import type { SqlConnection } from '../../services/services';
import type { StoreContext } from '../storeContext';

export interface ResumableSession {
  session: Session;
  questionCount: number;
  answeredCount: number;
}

export interface Progress {
  subjectTotals: SubjectTotals;
  todayAttemptCount: number;
  streakDayCount: number;
  resumable: ResumableSession | null;
  reviewQueue: ReviewQueue;
  hasUnfinishedExam: boolean;
  lastExamResult: ExamResult | undefined;
}

interface ProgressState {
  /** Null until first loaded. */
  progress: Progress | null;
  loadProgress(): Promise<void>;
  dismissResumable(): void;
}

export function createProgressStore({ services, content, read, save }: StoreContext) {
  async function findResumable(sql: SqlConnection): Promise<ResumableSession | null> {
    const session = await findResumableSession(sql);
    if (!session) return null;
    const answers = await getSessionAnswers(sql, session.id);
    const questions = content.listAvailableQuestions(session.questionIds);
    const answeredCount = questions.filter((question) => answers[question.id]).length;
    // A content update can remove every unanswered question.
    if (answeredCount === questions.length) return null;
    return { session, questionCount: questions.length, answeredCount };
  }

  async function getReviewQueue(sql: SqlConnection): Promise<ReviewQueue> {
    const dueTimes = await listDueTimes(sql);
    return buildReviewQueue(
      dueTimes.filter(([questionId]) => content.findQuestion(questionId)),
      services.getTime(),
    );
  }

  return createStore<ProgressState>()((set) => ({
    progress: null,

    async loadProgress() {
      const today = toLocalDate(services.getTime());
      const progress = await read(async (sql) => ({
        subjectTotals: await getSubjectTotals(sql),
        todayAttemptCount: await countAttemptsOnDate(sql, today),
        streakDayCount: await countStreakDays(sql, today),
        resumable: await findResumable(sql),
        reviewQueue: await getReviewQueue(sql),
        hasUnfinishedExam: (await findUnfinishedExamId(sql)) !== null,
        lastExamResult: (await listExamResults(sql, 1))[0],
      }));
      set({ progress });
    },

    dismissResumable() {
      set(({ progress }) => ({ progress: progress && { ...progress, resumable: null } }));
      void save(dismissResumableSessions);
    },
  }));
}
