import { createStore } from 'zustand/vanilla';
import { getSessionAnswers } from '../database/attemptRepository';
import { dismissResumableSessions, findResumableSession } from '../database/sessionRepository';
import {
  countAttemptsOnDate,
  countStreakDays,
  getSubjectTotals,
} from '../database/statsRepository';
import { toLocalDate } from '../domain/localDate';
import type { Session, SubjectTotals } from '../domain/studyModels';
import type { SqlConnection } from '../services/services';
import type { StoreContext } from './storeContext';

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

  return createStore<ProgressState>()((set) => ({
    progress: null,

    async loadProgress() {
      const today = toLocalDate(services.getTime());
      const progress = await read(async (sql) => ({
        subjectTotals: await getSubjectTotals(sql),
        todayAttemptCount: await countAttemptsOnDate(sql, today),
        streakDayCount: await countStreakDays(sql, today),
        resumable: await findResumable(sql),
      }));
      set({ progress });
    },

    dismissResumable() {
      set(({ progress }) => ({ progress: progress && { ...progress, resumable: null } }));
      void save(dismissResumableSessions);
    },
  }));
}
