import { lightFormat } from 'date-fns/lightFormat';
import { toLocalDate, type LocalDate } from '../domain/localDate';
import { formatRelativeDate } from './format';
import { t } from './translate';

export function formatEditTime(updatedAt: number, today: LocalDate): string {
  return t('notes.editedAt', {
    date: formatRelativeDate(toLocalDate(updatedAt), today),
    time: lightFormat(updatedAt, 'HH:mm'),
  });
}
