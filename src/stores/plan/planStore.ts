import { createStore } from 'zustand/vanilla';
import type { PlanStep } from '../../domain/plan/dailyPlan';
import type { StartedStep } from '../../domain/plan/planProgress';
import { PROGRESS_QUERY_KEY, type Progress } from '../practice/progressQuery';
import type { SessionStore } from '../practice/sessionStore';
import type { StoreContext } from '../storeContext';

interface PlanState {
  /** Stores `steps` as today's plan. */
  startPlan(steps: readonly PlanStep[]): StartedStep[];
}

export function createPlanStore({ queryClient }: StoreContext, session: SessionStore) {
  return createStore<PlanState>()(() => ({
    startPlan(steps) {
      const planSteps = session
        .getState()
        .startSessions(steps)
        .map((step) => ({ ...step, answeredCount: 0 }));
      queryClient.setQueriesData<Progress>(
        { queryKey: PROGRESS_QUERY_KEY, type: 'active' },
        (progress) => progress && { ...progress, planSteps },
      );
      return planSteps;
    },
  }));
}
