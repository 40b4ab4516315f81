import { buildDueCardsQuery } from '../stores/concepts/cardQueries';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useStudyGoal } from './useStudyGoal';
import { useToday } from './useToday';

export function useDueCardIds() {
  return useDatabaseQuery(buildDueCardsQuery, useToday(), useStudyGoal().examDate);
}
