import { useMemo } from 'react';
import type { ConceptCard } from '../../domain/contentModels';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import type { CardFilter } from '../../navigation/routes';

export function isInScope(card: ConceptCard, { subjectId, topic }: CardFilter): boolean {
  return (
    (subjectId === undefined || card.subjectId === subjectId) &&
    (topic === undefined || card.topic === topic)
  );
}

/** Returns the cards that a list with these route parameters shows, in its order. */
export function useListedCards({ subjectId, topic, query = '' }: CardFilter) {
  const searchIndex = useSearchIndex('cards');
  return useMemo(
    () => searchIndex.search(query).filter((card) => isInScope(card, { subjectId, topic })),
    [searchIndex, query, subjectId, topic],
  );
}
