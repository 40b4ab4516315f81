import { findNextStep, type StartedStep } from '../../domain/plan/planProgress';
import { useProgress } from '../../hooks/useProgress';

/** Returns the step that follows the finished session, if that session belongs to today's plan. */
export function useNextPlanStep(sessionId: string): StartedStep | undefined {
  const steps = useProgress().data?.planSteps ?? [];
  const stepIndex = steps.findIndex((step) => step.sessionId === sessionId);
  return stepIndex === -1 ? undefined : findNextStep(steps.slice(stepIndex + 1));
}
