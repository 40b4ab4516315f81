import type { LocalDate } from '../domain/localDate';
import { useAppStore } from './useRuntime';

export function useToday(): LocalDate {
  return useAppStore('calendar', (state) => state.today);
}
