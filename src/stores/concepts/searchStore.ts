import { createStore } from 'zustand/vanilla';
import type { CardOutline, QuestionOutline } from '../../domain/contentModels';
import { createSearchIndex, type SearchIndex } from '../../domain/search/search';
import { getCardSearchFields, getQuestionSearchFields } from '../../domain/search/searchFields';
import type { StoreContext } from '../storeContext';

export interface SearchIndexes {
  cards: SearchIndex<CardOutline>;
  questions: SearchIndex<QuestionOutline>;
}

/** Holds the indexes that every search screen shares. They stay empty until one is shown. */
export function createSearchStore({ content }: StoreContext) {
  const { en, ko } = content.editions;
  return createStore<SearchIndexes>()(() => ({
    cards: createSearchIndex(content.cards, (card) =>
      getCardSearchFields(en.getCard(card), ko.getCard(card).title),
    ),
    questions: createSearchIndex(content.questions, (question) =>
      getQuestionSearchFields(en.getQuestion(question)),
    ),
  }));
}
