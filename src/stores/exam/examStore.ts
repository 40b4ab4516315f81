import omit from 'lodash/omit';
import { createStore } from 'zustand/vanilla';
import {
  deleteUnfinishedExam,
  findUnfinishedExamId,
  getExam,
  getExamDrafts,
  getLastSeenTimes,
  insertExam,
  listExamResults,
  listSubjectScores,
  replaceDraftsWithScores,
  upsertExamDraft,
} from '../../database/exam/examRepository';
import {
  getDraft,
  MS_PER_MINUTE,
  planExam,
  selectExamQuestions,
  type Exam,
  type ExamDraft,
  type ExamDrafts,
  type ExamScope,
} from '../../domain/exam/exam';
import { scoreSubjects, type ExamResult, type SubjectScore } from '../../domain/exam/examScoring';
import type { SessionStore } from '../practice/sessionStore';
import type { StoreContext } from '../storeContext';

/** An exam in memory. Its questions, position and timer are in the session of the same ID. */
export interface OpenExam extends Exam {
  drafts: ExamDrafts;
  /** Empty until submission. */
  subjectScores: readonly SubjectScore[];
}

export interface ExamHistory {
  unfinishedId: string | null;
  /** Newest first. */
  results: readonly ExamResult[];
  lastSeenTimes: Record<string, number>;
}

interface ExamState {
  /** Null until first loaded. */
  history: ExamHistory | null;
  /** By session ID. */
  openExams: Partial<Record<string, OpenExam>>;
  /** Also opens the unfinished exam, if there is one. */
  loadHistory(): Promise<void>;
  /** Opens the exam and its session. An unfinished one opens at its first blank question. */
  loadExam(sessionId: string): Promise<void>;
  /** Returns the session ID. */
  startExam(scope: ExamScope): string;
  updateDraft(sessionId: string, questionId: string, changes: Partial<ExamDraft>): void;
  /** Does nothing for an exam that is already submitted. */
  submitExam(sessionId: string): void;
  discardExam(sessionId: string): void;
}

export function createExamStore(
  { services, content, read, save, hasUnsavedChanges }: StoreContext,
  sessionStore: SessionStore,
) {
  const { startSession, loadSession, showQuestion, submitChoices } = sessionStore.getState();
  const findSession = (sessionId: string) => sessionStore.getState().openSessions[sessionId];

  return createStore<ExamState>()((set, get) => {
    function putExam(exam: OpenExam) {
      set({ openExams: { ...get().openExams, [exam.sessionId]: exam } });
    }

    function setUnfinishedId(unfinishedId: string | null) {
      set(({ history }) => ({ history: history && { ...history, unfinishedId } }));
    }

    function findUnfinishedExam(sessionId: string) {
      return findSession(sessionId)?.session.finishedAt === null
        ? get().openExams[sessionId]
        : undefined;
    }

    return {
      history: null,
      openExams: {},

      async loadHistory() {
        if (hasUnsavedChanges() && get().history) return;
        const history = await read(async (sql) => ({
          unfinishedId: await findUnfinishedExamId(sql),
          results: await listExamResults(sql),
          lastSeenTimes: await getLastSeenTimes(sql),
        }));
        if (history.unfinishedId) await get().loadExam(history.unfinishedId);
        set({ history });
      },

      async loadExam(sessionId) {
        if (get().openExams[sessionId]) return;
        await loadSession(sessionId);
        const exam = await read(async (sql) => ({
          ...(await getExam(sql, sessionId)),
          drafts: await getExamDrafts(sql, sessionId),
          subjectScores: await listSubjectScores(sql, sessionId),
        }));
        if (get().openExams[sessionId]) return;
        const questions = findSession(sessionId)?.questions ?? [];
        showQuestion(
          sessionId,
          questions.findIndex(({ id }) => getDraft(exam.drafts, id).chosen === null),
        );
        putExam(exam);
      },

      startExam(scope) {
        const plan = planExam(content.subjects, scope);
        const lastSeenTimes = get().history?.lastSeenTimes ?? {};
        const questions = selectExamQuestions(
          plan,
          content.questions,
          lastSeenTimes,
          services.random,
        );
        const timeLimitMs = plan.minuteCount * MS_PER_MINUTE;
        const sessionId = startSession({ mode: 'exam', questions }, (sql, { session }) =>
          insertExam(sql, { sessionId: session.id, scope, timeLimitMs }),
        );
        putExam({ sessionId, scope, timeLimitMs, drafts: {}, subjectScores: [] });
        setUnfinishedId(sessionId);
        return sessionId;
      },

      updateDraft(sessionId, questionId, changes) {
        const exam = findUnfinishedExam(sessionId);
        if (!exam) return;
        const draft = { ...getDraft(exam.drafts, questionId), ...changes };
        putExam({ ...exam, drafts: { ...exam.drafts, [questionId]: draft } });
        void save((sql) => upsertExamDraft(sql, sessionId, questionId, draft));
      },

      submitExam(sessionId) {
        const exam = findUnfinishedExam(sessionId);
        if (!exam) return;
        const questions = findSession(sessionId)?.questions ?? [];
        const choices = questions.flatMap((question) => {
          const { chosen } = getDraft(exam.drafts, question.id);
          return chosen === null ? [] : [{ question, chosen }];
        });
        const subjectScores = scoreSubjects(questions, exam.drafts);
        putExam({ ...exam, subjectScores });
        submitChoices(sessionId, choices, (sql) =>
          replaceDraftsWithScores(sql, sessionId, subjectScores),
        );
        setUnfinishedId(null);
      },

      discardExam(sessionId) {
        // Closing the exam stops draft writes, which would violate a foreign key.
        set({ openExams: omit(get().openExams, sessionId) });
        setUnfinishedId(null);
        void save((sql) => deleteUnfinishedExam(sql, sessionId));
      },
    };
  });
}
