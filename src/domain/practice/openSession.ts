import type { Question } from '../contentModels';
import { toLocalDate } from '../localDate';
import type { Answers, Attempt, Session } from '../studyModels';

/** A session in memory, with the questions that the current content version still has. */
export interface OpenSession {
  session: Session;
  questions: readonly Question[];
  answers: Answers;
  questionIndex: number;
  /** When `session.activeMs` was last brought up to date, or null while the timer is paused. */
  timerStartedAt: number | null;
}

/** Positions the session at its first unanswered question, or at the last one if there is none. */
export function createOpenSession(
  session: Session,
  questions: readonly Question[],
  answers: Answers,
): OpenSession {
  const unansweredIndex = questions.findIndex((question) => !answers[question.id]);
  const questionIndex = unansweredIndex === -1 ? questions.length - 1 : unansweredIndex;
  return { session, questions, answers, questionIndex, timerStartedAt: null };
}

export function getActiveMs({ session, timerStartedAt }: OpenSession, now: number): number {
  if (timerStartedAt === null || session.finishedAt !== null) return session.activeMs;
  return session.activeMs + Math.max(0, now - timerStartedAt);
}

/** Adds the running time to `session.activeMs`. A running timer keeps running. */
export function accumulateActiveTime(open: OpenSession, now: number): OpenSession {
  return {
    ...open,
    session: { ...open.session, activeMs: getActiveMs(open, now) },
    timerStartedAt: open.timerStartedAt === null ? null : now,
  };
}

export function createAttempt(
  { id, subjectId, answer }: Question,
  chosen: number,
  fields: Pick<Attempt, 'id' | 'sessionId' | 'answeredAt'>,
): Attempt {
  const localDate = toLocalDate(fields.answeredAt);
  return { ...fields, questionId: id, subjectId, chosen, correct: chosen === answer, localDate };
}

/** Adds `attempts` to the session, and finishes it at `finishedAt` unless that is null. */
export function applyAttempts(
  open: OpenSession,
  attempts: readonly Attempt[],
  finishedAt: number | null,
): OpenSession {
  const answers = { ...open.answers };
  for (const { questionId, chosen, correct } of attempts) answers[questionId] = { chosen, correct };
  const correctCount = open.session.correctCount + attempts.filter(({ correct }) => correct).length;
  return { ...open, answers, session: { ...open.session, correctCount, finishedAt } };
}

export function listMissedQuestions({ questions, answers }: OpenSession): Question[] {
  return questions.filter((question) => !answers[question.id]?.correct);
}
