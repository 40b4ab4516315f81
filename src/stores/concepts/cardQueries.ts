import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import { getCardStates } from '../../database/concepts/cardStateRepository';
import { listDueTimes } from '../../database/practice/reviewRepository';
import type { LocalDate } from '../../domain/localDate';
import { buildReviewQueue } from '../../domain/practice/review';
import { buildQueryKey } from '../queryKeys';
import type { StoreContext } from '../storeContext';

export function buildCardStatesQuery({ runQuery }: StoreContext) {
  return queryOptions({
    queryKey: buildQueryKey('cards', 'states'),
    queryFn: () => runQuery(getCardStates),
  });
}

/** Yields the IDs of the available cards that are due for recall `today`, most overdue first. */
export function buildDueCardsQuery(
  { content, runQuery }: StoreContext,
  today: LocalDate,
  examDate: LocalDate | null,
) {
  return queryOptions({
    queryKey: buildQueryKey('cards', 'due', today, examDate),
    async queryFn() {
      const dueTimes = await runQuery((sql) => listDueTimes(sql, today, 'recallSchedules'));
      const availableTimes = dueTimes.filter(([conceptId]) => content.findCard(conceptId));
      return buildReviewQueue(availableTimes, today, examDate).dueQuestionIds;
    },
    placeholderData: keepPreviousData,
  });
}
