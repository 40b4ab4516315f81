import { format } from 'date-fns/format';
import { calculateAccuracy } from '../domain/stats/accuracy';
import type { Score } from '../domain/exam/examScoring';
import { countDaysBetween, parseLocalDate, type LocalDate } from '../domain/localDate';
import type { AttemptTotals } from '../domain/studyModels';
import { formatInteger, t } from './translate';

export function formatAccuracy(totals: AttemptTotals): string {
  const accuracy = calculateAccuracy(totals);
  return accuracy === null ? t('common.noValue') : `${accuracy.toFixed(1)}%`;
}

export function formatScorePercent({ correctCount, questionCount }: Score): string {
  return formatAccuracy({ correctCount, attemptCount: questionCount });
}

export function formatTotals({ attemptCount, correctCount }: AttemptTotals): string {
  return t('stats.totals', { count: attemptCount, correctCount: formatInteger(correctCount) });
}

/** Returns at most four characters for `count` below one million. */
export function formatCompactCount(count: number): string {
  if (count < 1000) return String(count);
  const fractionDigits = count < 9950 ? 1 : 0;
  return t('common.thousands', { value: (count / 1000).toFixed(fractionDigits) });
}

/** Returns m:ss, or h:mm:ss from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

const DATE_PATTERNS = {
  day: 'd',
  month: 'MMM',
  weekday: 'EEEE',
  dayAndMonth: 'd MMM',
  medium: 'd MMM yyyy',
  long: 'd MMMM yyyy',
} as const;

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseLocalDate(date), DATE_PATTERNS[style]);
}

/** Returns "Today", "Yesterday" or "Tomorrow", a weekday within six days, and otherwise the date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === -1) return t('common.yesterday');
  if (dayOffset === 1) return t('common.tomorrow');
  return formatDate(date, Math.abs(dayOffset) < 7 ? 'weekday' : 'medium');
}
