import { createStore } from 'zustand/vanilla';
import { toLocalDate, type LocalDate } from '../domain/localDate';
import type { StoreContext } from './storeContext';

interface CalendarState {
  today: LocalDate;
  refreshToday(): void;
}

export function createCalendarStore({ services }: StoreContext) {
  return createStore<CalendarState>()((set) => ({
    today: toLocalDate(services.getTime()),
    refreshToday: () => set({ today: toLocalDate(services.getTime()) }),
  }));
}
