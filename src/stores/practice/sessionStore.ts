import { createStore } from 'zustand/vanilla';
import { getSessionAnswers } from '../../database/practice/attemptRepository';
import { recordAnswer } from '../../database/practice/recordAnswer';
import {
  findSession,
  insertSession,
  updateSessionProgress,
} from '../../database/practice/sessionRepository';
import type { Question, SubjectId } from '../../domain/contentModels';
import {
  accumulateActiveTime,
  applyAttempts,
  createAttempt,
  createOpenSession,
  type OpenSession,
} from '../../domain/practice/openSession';
import type { Session, SessionMode } from '../../domain/studyModels';
import type { SqlConnection } from '../../services/services';
import type { StoreContext } from '../storeContext';

export interface SessionRequest {
  mode: SessionMode;
  /** In the order of presentation. */
  questions: readonly Question[];
  subjectId?: SubjectId;
  folderId?: string;
}

/** Further statements for the transaction that stores `open`. */
type RelatedWrite = (sql: SqlConnection, open: OpenSession) => Promise<void>;

interface Choice {
  question: Question;
  chosen: number;
}

interface SessionState {
  /** By session ID, because each tab can have a session on screen. */
  openSessions: Partial<Record<string, OpenSession>>;
  /** Returns the session ID. */
  startSession(request: SessionRequest, relatedWrite?: RelatedWrite): string;
  /** Keeps a session that is already open: memory is never older than the database. */
  loadSession(sessionId: string): Promise<void>;
  /** Answers the current question, unless it already has an answer. */
  answerQuestion(sessionId: string, chosen: number): void;
  /** Records all `choices` and finishes the session, unless it is already finished. */
  submitChoices(sessionId: string, choices: readonly Choice[], relatedWrite: RelatedWrite): void;
  showQuestion(sessionId: string, questionIndex: number): void;
  showFirstUnanswered(sessionId: string): void;
  startTimer(sessionId: string): void;
  /** Stores the active time so far. The timer keeps running. */
  saveActiveTime(sessionId: string): void;
  pauseTimer(sessionId: string): void;
}

export function createSessionStore({ services, content, read, save }: StoreContext) {
  return createStore<SessionState>()((set, get) => {
    function putSession(open: OpenSession) {
      set({ openSessions: { ...get().openSessions, [open.session.id]: open } });
    }

    function findUnfinishedSession(sessionId: string) {
      const open = get().openSessions[sessionId];
      return open?.session.finishedAt === null ? open : undefined;
    }

    function recordChoices(
      open: OpenSession,
      choices: readonly Choice[],
      isFinal: boolean,
      relatedWrite?: RelatedWrite,
    ) {
      const answeredAt = services.getTime();
      const { id: sessionId, folderId } = open.session;
      const attempts = choices.map(({ question, chosen }) =>
        createAttempt(question, chosen, { id: services.createId(), sessionId, answeredAt }),
      );
      const finishedAt = isFinal ? answeredAt : null;
      const updated = applyAttempts(accumulateActiveTime(open, answeredAt), attempts, finishedAt);
      putSession(updated);
      void save(async (sql) => {
        for (const attempt of attempts)
          await recordAnswer(sql, attempt, folderId, services.createId);
        await updateSessionProgress(sql, updated.session);
        await relatedWrite?.(sql, updated);
      });
    }

    return {
      openSessions: {},

      startSession({ mode, questions, subjectId, folderId }, relatedWrite) {
        const session: Session = {
          id: services.createId(),
          mode,
          subjectId: subjectId ?? null,
          folderId: folderId ?? null,
          questionIds: questions.map((question) => question.id),
          startedAt: services.getTime(),
          finishedAt: null,
          correctCount: 0,
          activeMs: 0,
        };
        const open = createOpenSession(session, questions, {});
        putSession(open);
        void save(async (sql) => {
          await insertSession(sql, session);
          await relatedWrite?.(sql, open);
        });
        return session.id;
      },

      async loadSession(sessionId) {
        if (get().openSessions[sessionId]) return;
        const session = await read((sql) => findSession(sql, sessionId));
        if (!session) throw new Error(`No session has the id "${sessionId}"`);
        const answers = await read((sql) => getSessionAnswers(sql, sessionId));
        const questions = content.listAvailableQuestions(session.questionIds);
        putSession(get().openSessions[sessionId] ?? createOpenSession(session, questions, answers));
      },

      answerQuestion(sessionId, chosen) {
        const open = findUnfinishedSession(sessionId);
        const question = open?.questions[open.questionIndex];
        if (!open || !question || open.answers[question.id]) return;
        const isLastQuestion = open.questionIndex === open.questions.length - 1;
        recordChoices(open, [{ question, chosen }], isLastQuestion);
        services.playAnswerHaptic(chosen === question.answer);
      },

      submitChoices(sessionId, choices, relatedWrite) {
        const open = findUnfinishedSession(sessionId);
        if (open) recordChoices(open, choices, true, relatedWrite);
      },

      showQuestion(sessionId, questionIndex) {
        const open = get().openSessions[sessionId];
        if (open?.questions[questionIndex]) putSession({ ...open, questionIndex });
      },

      showFirstUnanswered(sessionId) {
        const open = get().openSessions[sessionId];
        if (open) putSession(createOpenSession(open.session, open.questions, open.answers));
      },

      startTimer(sessionId) {
        const open = findUnfinishedSession(sessionId);
        if (open?.timerStartedAt === null)
          putSession({ ...open, timerStartedAt: services.getTime() });
      },

      saveActiveTime(sessionId) {
        const open = findUnfinishedSession(sessionId);
        if (!open) return;
        const updated = accumulateActiveTime(open, services.getTime());
        putSession(updated);
        void save((sql) => updateSessionProgress(sql, updated.session));
      },

      pauseTimer(sessionId) {
        get().saveActiveTime(sessionId);
        const open = get().openSessions[sessionId];
        if (open) putSession({ ...open, timerStartedAt: null });
      },
    };
  });
}

export type SessionStore = ReturnType<typeof createSessionStore>;
