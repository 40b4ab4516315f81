import { useMemo } from 'react';
import type { CardStates } from '../../domain/concepts/cardStates';
import { buildDailyPlan } from '../../domain/plan/dailyPlan';
import { findNextStep } from '../../domain/plan/planProgress';
import type { Assessment } from '../../domain/stats/readiness';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import { useStudyGoal } from '../../hooks/useStudyGoal';
import { t } from '../../localization/translate';
import type { Progress } from '../../stores/practice/progressQuery';
import { PlanCard } from './PlanCard';
import { useOpenPlanStep } from './useOpenPlanStep';

export interface PlanSources {
  progress: Progress;
  assessment: Assessment;
  cardStates: CardStates;
  dueCardIds: readonly string[];
}

export function TodayPlan({ progress, assessment, cardStates, dueCardIds }: PlanSources) {
  const { content, services } = useRuntime();
  const { dailyGoal, daysToExam } = useStudyGoal();
  const { startPlan } = useActions('plan');
  const openStep = useOpenPlanStep('push');
  const isStarted = progress.planSteps.length > 0;

  const steps = useMemo(() => {
    if (isStarted) return progress.planSteps;
    return buildDailyPlan({
      ...assessment,
      syllabus: content,
      cardStates,
      dueCardIds,
      dueQuestionIds: progress.reviewQueue.dueQuestionIds,
      reviewedCount: progress.todayReviewCount,
      dailyGoal,
      daysToExam,
      now: services.getTime(),
    }).map((step) => ({ ...step, answeredCount: 0 }));
  }, [
    isStarted,
    progress,
    assessment,
    content,
    cardStates,
    dueCardIds,
    dailyGoal,
    daysToExam,
    services,
  ]);

  function continuePlan() {
    const nextStep = findNextStep(isStarted ? progress.planSteps : startPlan(steps));
    if (nextStep) openStep(nextStep);
  }

  return (
    <PlanCard
      steps={steps}
      buttonLabel={t(isStarted ? 'plan.continue' : 'plan.start')}
      onPress={continuePlan}
    />
  );
}
