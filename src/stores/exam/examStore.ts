import noop from 'lodash/noop';
import omit from 'lodash/omit';
import without from 'lodash/without';
import { createStore } from 'zustand/vanilla';
import {
  deleteUnfinishedExam,
  getExam,
  getExamDrafts,
  insertExam,
  insertSubjectScores,
  listSubjectScores,
  upsertExamDraft,
} from '../../database/exam/examRepository';
import {
  getRemainingMs,
  MS_PER_MINUTE,
  planExam,
  selectExamQuestions,
  type Exam,
  type ExamScope,
} from '../../domain/exam/exam';
import { getDraft, type DraftChanges, type ExamDrafts } from '../../domain/exam/examDrafts';
import { scoreSubjects, type SubjectScore } from '../../domain/exam/examScoring';
import { toLocalDate } from '../../domain/localDate';
import type { SessionStore } from '../practice/sessionStore';
import type { StoreContext } from '../storeContext';
import { EXAM_HISTORY_QUERY_KEY, type ExamHistory } from './examQueries';

// A crash gives the candidate back at most this much time.
const SAVE_INTERVAL_MS = 10_000;

/** An exam in memory. Its questions, position and timer are in the session of the same ID. */
export interface OpenExam extends Exam {
  drafts: ExamDrafts;
  /** Empty until submission. */
  subjectScores: readonly SubjectScore[];
}

interface ExamState {
  /** By session ID. */
  openExams: Partial<Record<string, OpenExam>>;
  /** Opens the exam and its session. */
  loadExam(sessionId: string): Promise<void>;
  /** Returns the session ID. */
  startExam(scope: ExamScope): string;
  updateDraft(sessionId: string, questionId: string, changes: DraftChanges): void;
  /**
   * Runs the exam's timer with the screen kept awake, and submits the exam at the deadline. Returns
   * a function that pauses it.
   */
  runExamTimer(sessionId: string): () => void;
  /** Does nothing for an exam that is already submitted. */
  submitExam(sessionId: string): void;
  discardExam(sessionId: string): void;
}

export function createExamStore(
  { services, content, queryClient, runQuery, saveChanges }: StoreContext,
  sessionStore: SessionStore,
) {
  const { startSession, loadSession, submitChoices, runTimer, saveActiveTime } =
    sessionStore.getState();
  const findSession = (sessionId: string) => sessionStore.getState().openSessions[sessionId];

  function getCurrentTiming() {
    const answeredAt = services.getTime();
    return { answeredAt, localDate: toLocalDate(answeredAt) };
  }

  return createStore<ExamState>()((set, get) => {
    function putExam(exam: OpenExam) {
      set({ openExams: { ...get().openExams, [exam.sessionId]: exam } });
    }

    function updateUnfinishedIds(transform: (sessionIds: readonly string[]) => string[]) {
      queryClient.setQueryData<ExamHistory>(
        EXAM_HISTORY_QUERY_KEY,
        (history) => history && { ...history, unfinishedIds: transform(history.unfinishedIds) },
      );
    }

    function findUnfinishedExam(sessionId: string) {
      return findSession(sessionId)?.session.finishedAt === null
        ? get().openExams[sessionId]
        : undefined;
    }

    return {
      openExams: {},

      async loadExam(sessionId) {
        if (get().openExams[sessionId]) return;
        await loadSession(sessionId);
        const exam = await runQuery(async (sql) => ({
          ...(await getExam(sql, sessionId)),
          drafts: await getExamDrafts(sql, sessionId),
          subjectScores: await listSubjectScores(sql, sessionId),
        }));
        if (get().openExams[sessionId]) return;
        putExam(exam);
      },

      startExam(scope) {
        const plan = planExam(content.subjects, scope);
        const lastSeenTimes =
          queryClient.getQueryData<ExamHistory>(EXAM_HISTORY_QUERY_KEY)?.lastSeenTimes;
        const questions = selectExamQuestions(
          plan,
          content.questions,
          lastSeenTimes ?? {},
          services.random,
        );
        const questionIds = questions.map(({ id }) => id);
        const fields = {
          scope,
          timeLimitMs: plan.minuteCount * MS_PER_MINUTE,
          unseenQuestionIds: lastSeenTimes
            ? questionIds.filter((id) => !(id in lastSeenTimes))
            : null,
        };
        const sessionId = startSession({ mode: 'exam', questions }, (sql, { session }) =>
          insertExam(sql, { sessionId: session.id, ...fields }),
        );
        putExam({ sessionId, ...fields, drafts: {}, subjectScores: [] });
        updateUnfinishedIds((ids) => [sessionId, ...ids]);
        return sessionId;
      },

      updateDraft(sessionId, questionId, changes) {
        const exam = findUnfinishedExam(sessionId);
        if (!exam) return;
        const timing = changes.chosen === undefined ? {} : getCurrentTiming();
        const draft = { ...getDraft(exam.drafts, questionId), ...changes, ...timing };
        putExam({ ...exam, drafts: { ...exam.drafts, [questionId]: draft } });
        void saveChanges(
          (sql) => upsertExamDraft(sql, sessionId, questionId, draft),
          [],
          `${sessionId}/${questionId}`,
        );
      },

      runExamTimer(sessionId) {
        const exam = findUnfinishedExam(sessionId);
        const openSession = findSession(sessionId);
        if (!exam || !openSession) return noop;
        const pauseTimer = runTimer(sessionId);
        const allowScreenLock = services.keepScreenAwake();
        const saveIntervalId = setInterval(() => saveActiveTime(sessionId), SAVE_INTERVAL_MS);
        let deadlineTimeoutId: ReturnType<typeof setTimeout>;
        // A timeout can fire early, so the remaining time is measured again.
        const checkDeadline = () => {
          const remainingMs = getRemainingMs(
            exam,
            findSession(sessionId) ?? openSession,
            services.getMonotonicTime(),
          );
          if (remainingMs === 0) get().submitExam(sessionId);
          else deadlineTimeoutId = setTimeout(checkDeadline, remainingMs);
        };
        checkDeadline();
        return () => {
          clearInterval(saveIntervalId);
          clearTimeout(deadlineTimeoutId);
          allowScreenLock();
          pauseTimer();
        };
      },

      submitExam(sessionId) {
        const exam = findUnfinishedExam(sessionId);
        if (!exam) return;
        const questions = findSession(sessionId)?.questions ?? [];
        const choices = questions.flatMap((question) => {
          const { chosen, answeredAt, localDate } = getDraft(exam.drafts, question.id);
          const timing = answeredAt && localDate ? { answeredAt, localDate } : getCurrentTiming();
          return chosen === null ? [] : [{ question, chosen, ...timing }];
        });
        const subjectScores = scoreSubjects(questions, exam.drafts);
        putExam({ ...exam, subjectScores });
        submitChoices(sessionId, choices, (sql) =>
          insertSubjectScores(sql, sessionId, subjectScores),
        );
        updateUnfinishedIds((ids) => without(ids, sessionId));
      },

      discardExam(sessionId) {
        // Closing the exam stops draft writes, which would violate a foreign key.
        set({ openExams: omit(get().openExams, sessionId) });
        updateUnfinishedIds((ids) => without(ids, sessionId));
        void saveChanges((sql) => deleteUnfinishedExam(sql, sessionId), ['study']);
      },
    };
  });
}
