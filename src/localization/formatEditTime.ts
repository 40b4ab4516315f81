import { toLocalDate, type LocalDate } from '../domain/localDate';
import { formatRelativeDate, formatTime } from './format';
import { t } from './translate';

export function formatEditTime(updatedAt: number, today: LocalDate): string {
  return t('notes.editedAt', {
    date: formatRelativeDate(toLocalDate(updatedAt), today),
    time: formatTime(updatedAt),
  });
}
