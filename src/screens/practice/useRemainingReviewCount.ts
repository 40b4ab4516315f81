import { countAllowedReviews } from '../../domain/plan/dailyPlan';
import { useStudyGoal } from '../../hooks/useStudyGoal';
import type { Progress } from '../../stores/practice/progressQuery';

export function useRemainingReviewCount({ reviewQueue, todayReviewCount }: Progress): number {
  const { dailyGoal } = useStudyGoal();
  return Math.min(
    reviewQueue.dueQuestionIds.length,
    countAllowedReviews(dailyGoal, todayReviewCount),
  );
}
