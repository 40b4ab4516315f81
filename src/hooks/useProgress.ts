import { buildProgressQuery } from '../stores/practice/progressQuery';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useStudyGoal } from './useStudyGoal';
import { useToday } from './useToday';

export function useProgress() {
  return useDatabaseQuery(buildProgressQuery, useToday(), useStudyGoal().examDate);
}
