import { useMemo } from 'react';
import type { CardOutline } from '../../domain/contentModels';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import type { CardFilter } from '../../navigation/routes';

export function isInScope(card: CardOutline, { subjectId, topicId }: CardFilter): boolean {
  return (
    (subjectId === undefined || card.subjectId === subjectId) &&
    (topicId === undefined || card.topicId === topicId)
  );
}

/** Returns the cards that a list with these route parameters shows, in its order. */
export function useListedCards({ subjectId, topicId, query = '' }: CardFilter) {
  const searchIndex = useSearchIndex('cards');
  return useMemo(
    () => searchIndex.search(query).filter((card) => isInScope(card, { subjectId, topicId })),
    [searchIndex, query, subjectId, topicId],
  );
}
