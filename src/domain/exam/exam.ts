import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { EXAM_PAPERS, type QuestionOutline, type Subject } from '../contentModels';
import type { LocalDate } from '../localDate';
import { getActiveMs, type OpenSession } from '../practice/openSession';
import { sampleWithoutRepetition, type RandomSource } from '../sampling';

export const EXAM_SCOPES = ['full', ...EXAM_PAPERS] as const;
export type ExamScope = (typeof EXAM_SCOPES)[number];

const FULL_EXAM_MINUTES = 165;
export const MS_PER_MINUTE = 60_000;

export interface Exam {
  sessionId: string;
  scope: ExamScope;
  timeLimitMs: number;
}

/** The state of one question before submission. */
export interface ExamDraft {
  chosen: number | null;
  isFlagged: boolean;
  /** When `chosen` was chosen. Without it, the answer takes the time of submission. */
  answeredAt: number | null;
  localDate: LocalDate | null;
}

/** By question ID. */
export type ExamDrafts = Readonly<Partial<Record<string, ExamDraft>>>;

export function getDraft(drafts: ExamDrafts, questionId: string): ExamDraft {
  return (
    drafts[questionId] ?? { chosen: null, isFlagged: false, answeredAt: null, localDate: null }
  );
}

export function countDrafts(questions: readonly QuestionOutline[], drafts: ExamDrafts) {
  const questionDrafts = questions.map((question) => getDraft(drafts, question.id));
  const answeredCount = questionDrafts.filter((draft) => draft.chosen !== null).length;
  return {
    answeredCount,
    blankCount: questions.length - answeredCount,
    flaggedCount: questionDrafts.filter((draft) => draft.isFlagged).length,
  };
}

/** `now` is a monotonic time. */
export function getRemainingMs(
  { timeLimitMs }: Exam,
  openSession: OpenSession,
  now: number,
): number {
  return Math.max(0, timeLimitMs - getActiveMs(openSession, now));
}

export interface ExamPlan {
  subjects: readonly Subject[];
  questionCount: number;
  /** The full exam's time in proportion to `questionCount`, rounded to a whole minute. */
  minuteCount: number;
}

export function planExam(allSubjects: readonly Subject[], scope: ExamScope): ExamPlan {
  const subjects = allSubjects.filter((subject) => scope === 'full' || subject.paper === scope);
  const questionCount = sumBy(subjects, (subject) => subject.examQuestionCount);
  const fullQuestionCount = sumBy(allSubjects, (subject) => subject.examQuestionCount);
  const minuteCount = Math.round((FULL_EXAM_MINUTES * questionCount) / fullQuestionCount);
  return { subjects, questionCount, minuteCount };
}

/**
 * Draws each subject's share of multiple-choice questions, least recently seen first and at random
 * among equals. `lastSeenTimes` has no entry for a question that was never seen.
 */
export function selectExamQuestions(
  plan: ExamPlan,
  pool: readonly QuestionOutline[],
  lastSeenTimes: Readonly<Partial<Record<string, number>>>,
  random: RandomSource,
): QuestionOutline[] {
  return plan.subjects.flatMap((subject) => {
    const candidates = pool.filter(
      ({ subjectId, type }) => subjectId === subject.id && type === 'mcq',
    );
    const shuffled = sampleWithoutRepetition(candidates, 'all', random);
    return sortBy(shuffled, ({ id }) => lastSeenTimes[id] ?? -Infinity).slice(
      0,
      subject.examQuestionCount,
    );
  });
}
