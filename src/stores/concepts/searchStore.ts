import { createStore } from 'zustand/vanilla';
import type { ConceptCard, Question } from '../../domain/contentModels';
import { createSearchIndex, type SearchIndex } from '../../domain/search/search';
import { getCardSearchFields, getQuestionSearchFields } from '../../domain/search/searchFields';
import type { StoreContext } from '../storeContext';

export interface SearchIndexes {
  cards: SearchIndex<ConceptCard>;
  questions: SearchIndex<Question>;
}

/** Holds the indexes that every search screen shares. They stay empty until one is shown. */
export function createSearchStore({ content }: StoreContext) {
  return createStore<SearchIndexes>()(() => ({
    cards: createSearchIndex(content.cards, getCardSearchFields),
    questions: createSearchIndex(content.questions, getQuestionSearchFields),
  }));
}
