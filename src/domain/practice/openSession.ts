import type { QuestionOutline } from '../contentModels';
import type { Answers, Attempt, Session } from '../studyModels';

/** A session in memory, with the questions that the current content version still has. */
export interface OpenSession {
  session: Session;
  questions: readonly QuestionOutline[];
  answers: Answers;
  questionIndex: number;
  /** The monotonic time at which `session.activeMs` was last updated, or null while paused. */
  timerStartedAt: number | null;
}

/** Positions the session where it was left, or else at its first unanswered question. */
export function createOpenSession(
  session: Session,
  questions: readonly QuestionOutline[],
  answers: Answers,
): OpenSession {
  const leftIndex = questions.findIndex(({ id }) => id === session.currentQuestionId);
  const unansweredIndex = questions.findIndex(({ id }) => !answers[id]);
  const questionIndex = leftIndex === -1 ? Math.max(0, unansweredIndex) : leftIndex;
  return { session, questions, answers, questionIndex, timerStartedAt: null };
}

export function getActiveMs({ session, timerStartedAt }: OpenSession, now: number): number {
  if (timerStartedAt === null || session.finishedAt !== null) return session.activeMs;
  return session.activeMs + Math.round(now - timerStartedAt);
}

/** Adds the running time to `session.activeMs`. A running timer keeps running. */
export function accumulateActiveTime(openSession: OpenSession, now: number): OpenSession {
  return {
    ...openSession,
    session: { ...openSession.session, activeMs: getActiveMs(openSession, now) },
    timerStartedAt: openSession.timerStartedAt === null ? null : now,
  };
}

/** A chosen answer, with the time and the local date at which it was chosen. */
export interface TimedChoice extends Pick<Attempt, 'chosen' | 'answeredAt' | 'localDate'> {
  question: QuestionOutline;
}

export function createAttempt(
  { question: { id, subjectId, answer }, ...choice }: TimedChoice,
  fields: Pick<Attempt, 'id' | 'sessionId'>,
): Attempt {
  return {
    ...fields,
    ...choice,
    questionId: id,
    subjectId,
    correct: choice.chosen === answer,
    isGuessed: false,
  };
}

/** Adds `attempts` to the session, and finishes it at `finishedAt` unless that is null. */
export function applyAttempts(
  openSession: OpenSession,
  attempts: readonly Attempt[],
  finishedAt: number | null,
): OpenSession {
  const answers = { ...openSession.answers };
  for (const { questionId, chosen, correct, isGuessed } of attempts)
    answers[questionId] = { chosen, correct, isGuessed };
  const correctCount =
    openSession.session.correctCount + attempts.filter(({ correct }) => correct).length;
  return { ...openSession, answers, session: { ...openSession.session, correctCount, finishedAt } };
}

export function listMissedQuestions({ questions, answers }: OpenSession): QuestionOutline[] {
  return questions.filter((question) => !answers[question.id]?.correct);
}
