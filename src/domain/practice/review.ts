import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { createEmptyCard, fsrs, Rating, type CardInput } from 'ts-fsrs';
import { toLocalDate, type LocalDate } from '../localDate';

/** The FSRS memory state of one question. */
export interface ReviewCard {
  questionId: string;
  dueAt: number;
  stability: number;
  difficulty: number;
  reviewCount: number;
  lapseCount: number;
  /** A ts-fsrs `State` value. */
  state: number;
  lastReviewedAt: number;
}

// Short-term steps would make a question due again within minutes; reviews here are daily.
const scheduler = fsrs({ enable_short_term: false, enable_fuzz: false });

function toSchedulerCard(card: ReviewCard, now: number): CardInput {
  return {
    ...createEmptyCard(card.dueAt),
    stability: card.stability,
    difficulty: card.difficulty,
    reps: card.reviewCount,
    lapses: card.lapseCount,
    state: card.state,
    // ts-fsrs throws on a negative elapsed time, which a clock set backwards would produce.
    last_review: Math.min(card.lastReviewedAt, now),
  };
}

/** Returns the card after an answer. `previousCard` is undefined for a question's first answer. */
export function scheduleReview(
  previousCard: ReviewCard | undefined,
  answer: { questionId: string; correct: boolean; answeredAt: number },
): ReviewCard {
  const { questionId, correct, answeredAt } = answer;
  const { card } = scheduler.next(
    previousCard ? toSchedulerCard(previousCard, answeredAt) : createEmptyCard(answeredAt),
    answeredAt,
    correct ? Rating.Good : Rating.Again,
  );
  return {
    questionId,
    // FSRS can defer a lapsed, previously stable card by several days.
    dueAt: correct ? card.due.getTime() : addDays(answeredAt, 1).getTime(),
    stability: card.stability,
    difficulty: card.difficulty,
    reviewCount: card.reps,
    lapseCount: card.lapses,
    state: card.state,
    lastReviewedAt: answeredAt,
  };
}

export interface ReviewQueue {
  /** Most overdue first. */
  dueQuestionIds: readonly string[];
  /** The first day after today on which a question is due, if any. */
  nextDueDate: LocalDate | null;
}

/** A question is due for the whole day of its due time. `dueTimes` is sorted, earliest first. */
export function buildReviewQueue(
  dueTimes: readonly [questionId: string, dueAt: number][],
  now: number,
): ReviewQueue {
  const endOfToday = endOfDay(now).getTime();
  const dueQuestionIds = dueTimes.filter(([, dueAt]) => dueAt <= endOfToday).map(([id]) => id);
  const nextDueAt = dueTimes[dueQuestionIds.length]?.[1];
  return { dueQuestionIds, nextDueDate: nextDueAt === undefined ? null : toLocalDate(nextDueAt) };
}
