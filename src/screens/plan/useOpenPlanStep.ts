import { EMPTY_CARD_STATES } from '../../domain/concepts/cardStates';
import { findReadingPosition, type StartedStep } from '../../domain/plan/planProgress';
import { useCardStates } from '../../hooks/useCardStates';
import { useDueCardIds } from '../../hooks/useDueCardIds';
import { useStackNavigation } from '../../hooks/useStackNavigation';

/** Returns a function that opens a step where it was left: at its cards, or else its questions. */
export function useOpenPlanStep(action: 'push' | 'replace') {
  const navigation = useStackNavigation();
  const cardStates = useCardStates().data ?? EMPTY_CARD_STATES;
  const dueCardIds = useDueCardIds().data ?? [];
  return (step: StartedStep) => {
    const { sessionId } = step;
    const position = findReadingPosition(step, cardStates, dueCardIds);
    if (position) navigation[action]('ConceptDetail', { ...position, nextSessionId: sessionId });
    else navigation[action]('Question', { sessionId });
  };
}
