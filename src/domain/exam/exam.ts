import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { EXAM_PAPERS, type QuestionOutline, type Subject } from '../contentModels';
import { getActiveMs, type OpenSession } from '../practice/openSession';
import { sampleWithoutRepetition, type RandomSource } from '../sampling';

export const EXAM_SCOPES = ['full', ...EXAM_PAPERS] as const;
export type ExamScope = (typeof EXAM_SCOPES)[number];

const FULL_EXAM_MINUTES = 165;
/** The share of statement questions on the real exam. */
const STATEMENT_SHARE = 0.2;
export const MS_PER_MINUTE = 60_000;

export interface Exam {
  sessionId: string;
  scope: ExamScope;
  timeLimitMs: number;
  /** The questions never seen before the exam started. Null when that was not recorded. */
  unseenQuestionIds: readonly string[] | null;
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

/** Takes `questionCount` from the front of `candidates`. One form makes up a shortage of the other. */
function takeWithStatementShare(candidates: readonly QuestionOutline[], questionCount: number) {
  const [statements, others] = partition(candidates, (question) => question.isStatement);
  const statementCount = Math.max(
    Math.round(questionCount * STATEMENT_SHARE),
    questionCount - others.length,
  );
  return [...statements.slice(0, statementCount), ...others].slice(0, questionCount);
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
    const subjectPool = pool.filter(
      ({ subjectId, type }) => subjectId === subject.id && type === 'mcq',
    );
    const candidates = sortBy(
      sampleWithoutRepetition(subjectPool, 'all', random),
      ({ id }) => lastSeenTimes[id] ?? -Infinity,
    );
    const selected = takeWithStatementShare(candidates, subject.examQuestionCount);
    return sampleWithoutRepetition(selected, 'all', random);
  });
}
