import intersection from 'lodash/intersection';
import sumBy from 'lodash/sumBy';
import { getCardStatus, type CardStates } from '../concepts/cardStates';
import { hasCards, type PlanStep } from './dailyPlan';

const MINUTES_PER_QUESTION = 0.5;
const MINUTES_PER_CARD = 1;

export interface StepProgress extends PlanStep {
  answeredCount: number;
}

/** Starting the plan stores one session per step, which fixes the plan for the rest of the day. */
export interface StartedStep extends StepProgress {
  sessionId: string;
}

export function isStepComplete({ answeredCount, questions }: StepProgress): boolean {
  return answeredCount >= questions.length;
}

export function findNextStep<Step extends StepProgress>(steps: readonly Step[]): Step | undefined {
  return steps.find((step) => !isStepComplete(step));
}

/** Returns the cards to show before the step's questions: none once a question is answered. */
function listPendingCardIds(step: StepProgress): string[] {
  const isPending = hasCards(step) && step.answeredCount === 0;
  return isPending ? step.questions.map(({ conceptId }) => conceptId) : [];
}

/** Returns where the step's reading continues, or null if its questions are next. */
export function findReadingPosition(
  step: StepProgress,
  cardStates: CardStates,
  dueCardIds: readonly string[],
) {
  if (step.mode === 'planReview') {
    const conceptIds = intersection(
      step.questions.map(({ conceptId }) => conceptId),
      dueCardIds,
    );
    const [conceptId] = step.answeredCount === 0 ? conceptIds : [];
    return conceptId === undefined ? null : { conceptId, conceptIds, isRecall: true };
  }
  const conceptIds = listPendingCardIds(step);
  const unreadId = conceptIds.find((id) => getCardStatus(cardStates, id) === 'unread');
  // The often-examined cards are revisited, and recalled if none of them is new.
  const conceptId = step.mode === 'planFrequent' ? conceptIds[0] : unreadId;
  if (conceptId === undefined) return null;
  return { conceptId, conceptIds, isRecall: unreadId === undefined };
}

export function summarizePlan(steps: readonly StepProgress[]) {
  const questionCount = sumBy(steps, (step) => step.questions.length);
  const answeredCount = sumBy(steps, (step) => step.answeredCount);
  const minuteCount = Math.ceil(
    (questionCount - answeredCount) * MINUTES_PER_QUESTION +
      steps.flatMap(listPendingCardIds).length * MINUTES_PER_CARD,
  );
  return { questionCount, answeredCount, minuteCount };
}
