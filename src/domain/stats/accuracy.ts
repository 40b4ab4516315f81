import type { AttemptTotals } from '../studyModels';

export const NO_ATTEMPTS: AttemptTotals = { attemptCount: 0, correctCount: 0 };

/** Returns a percentage rounded to one decimal place, or null when `attemptCount` is 0. */
export function calculateAccuracy({ attemptCount, correctCount }: AttemptTotals): number | null {
  if (attemptCount === 0) return null;
  return Math.round((correctCount * 1000) / attemptCount) / 10;
}

export function sumTotals(totalsList: readonly AttemptTotals[]): AttemptTotals {
  return totalsList.reduce(
    (sum, totals) => ({
      attemptCount: sum.attemptCount + totals.attemptCount,
      correctCount: sum.correctCount + totals.correctCount,
    }),
    NO_ATTEMPTS,
  );
}
