import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ko } from 'date-fns/locale/ko';
import { calculateAccuracy } from '../domain/stats/accuracy';
import type { Score } from '../domain/exam/examScoring';
import { countDaysBetween, parseLocalDate, type LocalDate } from '../domain/localDate';
import type { AttemptTotals } from '../domain/studyModels';
import { formatInteger, getInterfaceLanguage, t, type TRANSLATIONS } from './translate';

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

const DATE_LOCALES = { en: enGB, ko };

type DateStyle = keyof typeof TRANSLATIONS.en.formats.dates;

export function formatDate(date: LocalDate, style: DateStyle): string {
  const locale = DATE_LOCALES[getInterfaceLanguage()];
  return format(parseLocalDate(date), t(`formats.dates.${style}`), { locale });
}

export function formatTime(time: number): string {
  return format(time, t('formats.time'), { locale: DATE_LOCALES[getInterfaceLanguage()] });
}

/** Returns "Today", "Yesterday" or "Tomorrow", a weekday within six days, and otherwise the date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === -1) return t('common.yesterday');
  if (dayOffset === 1) return t('common.tomorrow');
  return formatDate(date, Math.abs(dayOffset) < 7 ? 'weekday' : 'medium');
}
