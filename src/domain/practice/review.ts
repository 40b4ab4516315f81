import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { createEmptyCard, fsrs, Rating, type CardInput } from 'ts-fsrs';
import { countDaysBetween, parseLocalDate, toLocalDate, type LocalDate } from '../localDate';

/** The FSRS state of one question or concept card. */
export interface MemoryState {
  dueAt: number;
  stability: number;
  difficulty: number;
  reviewCount: number;
  lapseCount: number;
  /** A ts-fsrs `State` value. */
  state: number;
  lastReviewedAt: number;
  lastReviewedDate: LocalDate;
  lastMissedDate: LocalDate | null;
}

export interface ReviewCard extends MemoryState {
  questionId: string;
}

export interface ReviewOutcome {
  correct: boolean;
  answeredAt: number;
  localDate: LocalDate;
}

// Short-term steps would make a question due again within minutes; reviews here are daily.
const scheduler = fsrs({ enable_short_term: false, enable_fuzz: false });

const MS_PER_DAY = 86_400_000;

/** ts-fsrs counts UTC dates, so it is given the elapsed local days on a clock that starts at 0. */
function toSchedulerCard(memory: MemoryState): CardInput {
  return {
    ...createEmptyCard(0),
    stability: memory.stability,
    difficulty: memory.difficulty,
    reps: memory.reviewCount,
    lapses: memory.lapseCount,
    state: memory.state,
    last_review: new Date(0),
  };
}

/** Returns the state after `outcome`. `previous` is undefined for a first answer. */
export function scheduleReview(
  previous: MemoryState | undefined,
  { correct, answeredAt, localDate }: ReviewOutcome,
): MemoryState {
  // ts-fsrs throws on a negative elapsed time, which a clock set backwards would produce.
  const elapsedDayCount = Math.max(
    0,
    countDaysBetween(previous?.lastReviewedDate ?? localDate, localDate),
  );
  const { card } = scheduler.next(
    previous ? toSchedulerCard(previous) : createEmptyCard(0),
    new Date(elapsedDayCount * MS_PER_DAY),
    correct ? Rating.Good : Rating.Again,
  );
  const lastMissedDate = correct ? (previous?.lastMissedDate ?? null) : localDate;
  // FSRS can defer a lapsed card by several days, the more so after a correct retry.
  const intervalDayCount = lastMissedDate === localDate ? 1 : card.scheduled_days;
  return {
    dueAt: addDays(answeredAt, intervalDayCount).getTime(),
    stability: card.stability,
    difficulty: card.difficulty,
    reviewCount: card.reps,
    lapseCount: card.lapses,
    state: card.state,
    lastReviewedAt: answeredAt,
    lastReviewedDate: localDate,
    lastMissedDate,
  };
}

/** Returns the chance of having forgotten an item of `stability` after `elapsedMs`. */
export function calculateForgettingRisk(stability: number, elapsedMs: number): number {
  return 1 - scheduler.forgetting_curve(Math.max(0, elapsedMs) / MS_PER_DAY, stability);
}

/** Returns the state after `outcomes`, oldest first, or undefined when there are none. */
export function replayReviews(outcomes: readonly ReviewOutcome[]): MemoryState | undefined {
  return outcomes.reduce<MemoryState | undefined>(scheduleReview, undefined);
}

export interface ReviewQueue {
  /** Most overdue first. */
  dueQuestionIds: readonly string[];
  /** The first day after today on which a question is due, if any. */
  nextDueDate: LocalDate | null;
}

export type DueTime = readonly [id: string, dueAt: number, lastReviewedAt: number];

/** A share of the time left, not a fixed day, so that the reviews do not all fall due together. */
const LATEST_REVIEW_SHARE = 0.8;

/**
 * Moves a review that would miss the exam to a day before it. The stored schedule is not changed,
 * so it does not depend on the exam date.
 */
function capDueTime([, dueAt, lastReviewedAt]: DueTime, examStartTime: number): number {
  const remainingMs = examStartTime - lastReviewedAt;
  if (dueAt < examStartTime || remainingMs <= MS_PER_DAY) return dueAt;
  return lastReviewedAt + Math.max(MS_PER_DAY, remainingMs * LATEST_REVIEW_SHARE);
}

/** A question is due for the whole day of its due time. An `examDate` in the past has no effect. */
export function buildReviewQueue(
  dueTimes: readonly DueTime[],
  today: LocalDate,
  examDate: LocalDate | null,
): ReviewQueue {
  const endOfToday = endOfDay(parseLocalDate(today)).getTime();
  const examStartTime =
    examDate !== null && examDate >= today ? parseLocalDate(examDate).getTime() : Infinity;
  const reviews = dueTimes
    .map((dueTime) => ({ id: dueTime[0], dueAt: capDueTime(dueTime, examStartTime) }))
    .sort((first, second) => first.dueAt - second.dueAt);
  const dueQuestionIds = reviews.filter(({ dueAt }) => dueAt <= endOfToday).map(({ id }) => id);
  const nextDueAt = reviews[dueQuestionIds.length]?.dueAt;
  return { dueQuestionIds, nextDueDate: nextDueAt === undefined ? null : toLocalDate(nextDueAt) };
}
