import { buildProgressQuery } from '../stores/practice/progressQuery';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

export function useProgress() {
  return useDatabaseQuery(buildProgressQuery, useToday());
}
