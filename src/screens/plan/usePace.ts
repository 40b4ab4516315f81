import { listUnreadCards } from '../../domain/concepts/cardStates';
import { assessPace, type Pace } from '../../domain/plan/pace';
import { useCardStates } from '../../hooks/useCardStates';
import { useContent } from '../../hooks/useRuntime';
import { useStudyGoal } from '../../hooks/useStudyGoal';

/** Returns undefined until the card states are read. */
export function usePace(): Pace | undefined {
  const { cards } = useContent();
  const cardStates = useCardStates().data;
  const { dailyGoal, daysToExam } = useStudyGoal();
  if (!cardStates) return undefined;
  const unreadCount = listUnreadCards(cardStates, cards).length;
  return assessPace({ dailyGoal, daysToExam, cardCount: cards.length, unreadCount });
}
