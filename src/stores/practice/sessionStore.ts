import { createStore } from 'zustand/vanilla';
import { getSessionAnswers } from '../../database/practice/attemptRepository';
import { recordAnswer } from '../../database/practice/recordAnswer';
import { recordGuess } from '../../database/practice/recordGuess';
import {
  dismissSession,
  findSession,
  markLatestAnswered,
  insertSession,
  updateSessionProgress,
} from '../../database/practice/sessionRepository';
import type { QuestionOutline, SubjectId } from '../../domain/contentModels';
import { toLocalDate } from '../../domain/localDate';
import {
  accumulateActiveTime,
  applyAttempts,
  createAttempt,
  createOpenSession,
  type OpenSession,
  type TimedChoice,
} from '../../domain/practice/openSession';
import type { Session, SessionMode } from '../../domain/studyModels';
import type { SqlConnection } from '../../services/services';
import type { StoreContext } from '../storeContext';
import { PROGRESS_QUERY_KEY, type Progress } from './progressQuery';

export interface SessionRequest {
  mode: SessionMode;
  /** In the order of presentation. */
  questions: readonly QuestionOutline[];
  subjectId?: SubjectId;
  folderId?: string | null;
}

/** Further statements for the transaction that stores `openSession`. */
type RelatedWrite = (sql: SqlConnection, openSession: OpenSession) => Promise<void>;

interface SessionState {
  /** By session ID, because each tab can have a session on screen. */
  openSessions: Partial<Record<string, OpenSession>>;
  /** Returns the session ID. */
  startSession(request: SessionRequest, relatedWrite?: RelatedWrite): string;
  /** Stores one session per request, in one transaction. Returns the requests with their IDs. */
  startSessions<Request extends SessionRequest>(
    requests: readonly Request[],
  ): (Request & { sessionId: string })[];
  /** Keeps a session that is already open: memory is never older than the database. */
  loadSession(sessionId: string): Promise<void>;
  /** Answers the current question, unless it already has an answer. */
  answerQuestion(sessionId: string, chosen: number): void;
  /** Marks or unmarks a correct answer as a guess. It does nothing for any other answer. */
  toggleGuessed(sessionId: string, questionId: string): void;
  /** Records all `choices` and finishes the session, unless it is already finished. */
  submitChoices(
    sessionId: string,
    choices: readonly TimedChoice[],
    relatedWrite: RelatedWrite,
  ): void;
  showQuestion(sessionId: string, questionIndex: number): void;
  /** Stops Resume from offering the session, until it gets another answer. */
  dismissSession(sessionId: string): void;
  /** Returns a function that pauses the timer and stores the active time. */
  runTimer(sessionId: string): () => void;
  /** Stores the active time so far. The timer keeps running. */
  saveActiveTime(sessionId: string): void;
}

export function createSessionStore({
  services,
  content,
  queryClient,
  runQuery,
  saveChanges,
}: StoreContext) {
  return createStore<SessionState>()((set, get) => {
    function putSession(openSession: OpenSession) {
      set({ openSessions: { ...get().openSessions, [openSession.session.id]: openSession } });
    }

    function openNewSession({ mode, questions, subjectId, folderId }: SessionRequest) {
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
        currentQuestionId: null,
      };
      const openSession = createOpenSession(session, questions, {});
      putSession(openSession);
      return openSession;
    }

    function findUnfinishedSession(sessionId: string) {
      const openSession = get().openSessions[sessionId];
      return openSession?.session.finishedAt === null ? openSession : undefined;
    }

    function recordChoices(
      openSession: OpenSession,
      choices: readonly TimedChoice[],
      isFinal: boolean,
      relatedWrite?: RelatedWrite,
    ) {
      const sessionId = openSession.session.id;
      const attempts = choices.map((choice) =>
        createAttempt(choice, { id: services.createId(), sessionId }),
      );
      const finishedAt = isFinal ? services.getTime() : null;
      const timed = accumulateActiveTime(openSession, services.getMonotonicTime());
      const updated = applyAttempts(timed, attempts, finishedAt);
      putSession(updated);
      void saveChanges(
        async (sql) => {
          for (const attempt of attempts)
            await recordAnswer(sql, attempt, updated.session, services.createId);
          await updateSessionProgress(sql, updated.session);
          await relatedWrite?.(sql, updated);
        },
        ['study', 'wrongNotes'],
      );
    }

    function pauseTimer(sessionId: string) {
      get().saveActiveTime(sessionId);
      const openSession = get().openSessions[sessionId];
      if (openSession) putSession({ ...openSession, timerStartedAt: null });
    }

    return {
      openSessions: {},

      startSession(request, relatedWrite) {
        const openSession = openNewSession(request);
        const { session } = openSession;
        void saveChanges(
          async (sql) => {
            await insertSession(sql, session);
            await relatedWrite?.(sql, openSession);
          },
          ['study'],
        );
        return session.id;
      },

      startSessions(requests) {
        const started = requests.map((request) => ({ request, ...openNewSession(request) }));
        void saveChanges(
          async (sql) => {
            for (const { session } of started) await insertSession(sql, session);
          },
          ['study'],
        );
        return started.map(({ request, session }) => ({ ...request, sessionId: session.id }));
      },

      async loadSession(sessionId) {
        if (get().openSessions[sessionId]) return;
        const session = await runQuery((sql) => findSession(sql, sessionId));
        if (!session) throw new Error(`No session has the id "${sessionId}"`);
        const answers = await runQuery((sql) => getSessionAnswers(sql, sessionId));
        const questions = content.listAvailableQuestions(session.questionIds);
        putSession(get().openSessions[sessionId] ?? createOpenSession(session, questions, answers));
      },

      answerQuestion(sessionId, chosen) {
        const openSession = findUnfinishedSession(sessionId);
        const question = openSession?.questions[openSession.questionIndex];
        if (!openSession || !question || openSession.answers[question.id]) return;
        const isLastQuestion = openSession.questionIndex === openSession.questions.length - 1;
        const answeredAt = services.getTime();
        const choice = { question, chosen, answeredAt, localDate: toLocalDate(answeredAt) };
        const session = { ...openSession.session, currentQuestionId: question.id };
        recordChoices({ ...openSession, session }, [choice], isLastQuestion, (sql) =>
          markLatestAnswered(sql, sessionId),
        );
        services.playAnswerHaptic(chosen === question.answer);
      },

      toggleGuessed(sessionId, questionId) {
        const openSession = get().openSessions[sessionId];
        const answer = openSession?.answers[questionId];
        if (!openSession || !answer?.correct) return;
        const isGuessed = !answer.isGuessed;
        const answers = { ...openSession.answers, [questionId]: { ...answer, isGuessed } };
        putSession({ ...openSession, answers });
        void saveChanges(
          (sql) => recordGuess(sql, { sessionId, questionId, isGuessed }),
          ['study'],
          `${sessionId}/${questionId}`,
        );
      },

      submitChoices(sessionId, choices, relatedWrite) {
        const openSession = findUnfinishedSession(sessionId);
        if (openSession) recordChoices(openSession, choices, true, relatedWrite);
      },

      showQuestion(sessionId, questionIndex) {
        const openSession = get().openSessions[sessionId];
        const question = openSession?.questions[questionIndex];
        if (!openSession || !question) return;
        const session = { ...openSession.session, currentQuestionId: question.id };
        putSession({ ...openSession, session, questionIndex });
        void saveChanges((sql) => updateSessionProgress(sql, session));
      },

      dismissSession(sessionId) {
        queryClient.setQueriesData<Progress>({ queryKey: PROGRESS_QUERY_KEY }, (progress) =>
          progress?.resumable?.session.id === sessionId
            ? { ...progress, resumable: null }
            : undefined,
        );
        void saveChanges((sql) => dismissSession(sql, sessionId), ['study']);
      },

      runTimer(sessionId) {
        const openSession = findUnfinishedSession(sessionId);
        if (openSession?.timerStartedAt === null)
          putSession({ ...openSession, timerStartedAt: services.getMonotonicTime() });
        return () => pauseTimer(sessionId);
      },

      saveActiveTime(sessionId) {
        const openSession = findUnfinishedSession(sessionId);
        if (!openSession) return;
        const updated = accumulateActiveTime(openSession, services.getMonotonicTime());
        putSession(updated);
        void saveChanges((sql) => updateSessionProgress(sql, updated.session));
      },
    };
  });
}

export type SessionStore = ReturnType<typeof createSessionStore>;
