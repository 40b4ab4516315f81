import { countDaysBetween, type LocalDate } from '../localDate';

/** Questions per day. */
export const DAILY_GOALS = [20, 40, 60, 100] as const;
export type DailyGoal = (typeof DAILY_GOALS)[number];

const FINAL_WEEK_DAY_COUNT = 7;
const REVIEW_SHARE = 0.4;
const WEAK_TOPIC_SHARE = 1 / 6;

/** Divides a day's questions. Each new card comes with one question. */
export function calculateQuotas(dailyGoal: DailyGoal) {
  const reviewLimit = Math.round(dailyGoal * REVIEW_SHARE);
  const cardCount = dailyGoal - reviewLimit - Math.round(dailyGoal * WEAK_TOPIC_SHARE);
  return { reviewLimit, cardCount };
}

/** Returns 0 on the day of the exam, and null if `examDate` is null or has passed. */
export function countDaysToExam(examDate: LocalDate | null, today: LocalDate): number | null {
  return examDate === null || examDate < today ? null : countDaysBetween(today, examDate);
}

export function isFinalWeek(daysToExam: number | null): boolean {
  return daysToExam !== null && daysToExam <= FINAL_WEEK_DAY_COUNT;
}

export type Pace =
  | { status: 'finalWeek' | 'allRead' }
  /** `dayCount` days of study remain until every card is read. */
  | { status: 'undated'; dayCount: number }
  /** Every card is read `dayCount` days before the exam. */
  | { status: 'onTrack'; dayCount: number }
  /** `percent` of the cards are read by the final week. `neededGoal` would cover all, if any does. */
  | { status: 'behind'; percent: number; neededGoal: DailyGoal | null };

interface PaceInput {
  dailyGoal: DailyGoal;
  daysToExam: number | null;
  cardCount: number;
  unreadCount: number;
}

/** Says whether the goal covers every card before the final week, which adds no new ones. */
export function assessPace({ dailyGoal, daysToExam, cardCount, unreadCount }: PaceInput): Pace {
  if (isFinalWeek(daysToExam)) return { status: 'finalWeek' };
  if (unreadCount === 0) return { status: 'allRead' };
  const neededDayCount = Math.ceil(unreadCount / calculateQuotas(dailyGoal).cardCount);
  if (daysToExam === null) return { status: 'undated', dayCount: neededDayCount };

  const countUncovered = (goal: DailyGoal) =>
    unreadCount - calculateQuotas(goal).cardCount * (daysToExam - FINAL_WEEK_DAY_COUNT);
  if (countUncovered(dailyGoal) <= 0)
    return { status: 'onTrack', dayCount: daysToExam - neededDayCount };
  return {
    status: 'behind',
    percent: Math.floor((100 * (cardCount - countUncovered(dailyGoal))) / cardCount),
    neededGoal: DAILY_GOALS.find((goal) => countUncovered(goal) <= 0) ?? null,
  };
}
