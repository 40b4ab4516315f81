import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { addCalendarDays, parseLocalDate, toLocalDate, type LocalDate } from '../localDate';

const DAYS_PER_WEEK = 7;
/** Enough for any month. A constant count keeps the month buttons in position. */
const WEEK_COUNT = 6;

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return toLocalDate(addMonths(startOfMonth(parseLocalDate(date)), monthOffset));
}

/** Returns weeks from Sunday to Saturday, with null for a day of another month. */
export function listMonthWeeks(monthStart: LocalDate): (LocalDate | null)[][] {
  const firstDay = parseLocalDate(monthStart);
  const days = times(WEEK_COUNT * DAYS_PER_WEEK, (index) => {
    const offset = index - firstDay.getDay();
    const isInMonth = offset >= 0 && offset < getDaysInMonth(firstDay);
    return isInMonth ? addCalendarDays(monthStart, offset) : null;
  });
  return chunk(days, DAYS_PER_WEEK);
}
