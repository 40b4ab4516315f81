import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as YYYY-MM-DD, without a time zone. */
export type LocalDate = string;

export function toLocalDate(time: number | Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns midnight of `date` in the device's time zone; `new Date(date)` would use UTC. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  // Both are parsed as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
