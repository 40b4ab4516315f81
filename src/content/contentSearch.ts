import { z } from 'zod';
import type { CardOutline, QuestionOutline } from '../domain/contentModels';
import { getOtherLanguage, type Language } from '../domain/language';
import { createSearchIndex, type SearchFields, type SearchIndex } from '../domain/search/search';
import { getCardSearchFields, getQuestionSearchFields } from '../domain/search/searchFields';
import { createSnippet, splitAtMatches } from '../domain/search/searchHighlights';
import { createQueryParser, type ParseQuery } from '../domain/search/searchTerms';
import { parseContent, type ReadContentFile } from './contentFiles';
import type { ContentIndex } from './contentIndex';

const VARIANTS_PATH = 'search-variants';
const variantGroupsSchema = z.array(z.array(z.string()));

export interface RecordSearch<Item> extends Omit<SearchIndex<Item>, 'search'> {
  search(query: string): readonly Item[];
  /**
   * Returns the text around the match, unless the title in `language` shows it already. It is in
   * `language` if that matches, and otherwise in the other.
   */
  findSnippet(record: Item, query: string, language: Language): string | undefined;
}

function createRecordSearch<Item>(
  records: readonly Item[],
  getFields: (record: Item, language: Language) => SearchFields,
  parseQuery: ParseQuery,
): RecordSearch<Item> {
  const index = createSearchIndex(records, getFields);
  return {
    ...index,
    search: (query) => index.search(parseQuery(query)),
    findSnippet(record, query, language) {
      const { titles, passages } = getFields(record, language);
      const other = getFields(record, getOtherLanguage(language));
      const allPassages = [...passages, ...other.titles, ...other.passages];
      return createSnippet({ titles, passages: allPassages }, parseQuery(query));
    },
  };
}

/** Searches both languages at once. It reads no text until a slice is indexed or a search runs. */
export function createContentSearch(
  { cards, questions, editions }: ContentIndex,
  readFile: ReadContentFile,
) {
  const parseNewQuery = createQueryParser(() =>
    parseContent(VARIANTS_PATH, variantGroupsSchema, readFile(VARIANTS_PATH)),
  );
  let lastQuery = { query: '', terms: parseNewQuery('') };

  /** Every row of a result list asks for the terms of the same query. */
  function parseQuery(query: string) {
    if (query !== lastQuery.query) lastQuery = { query, terms: parseNewQuery(query) };
    return lastQuery.terms;
  }

  const getCardFields = (card: CardOutline, language: Language) =>
    getCardSearchFields(editions[language].getCard(card));
  const getQuestionFields = (question: QuestionOutline, language: Language) =>
    getQuestionSearchFields(editions[language].getQuestion(question));
  return {
    cards: createRecordSearch(cards, getCardFields, parseQuery),
    questions: createRecordSearch(questions, getQuestionFields, parseQuery),
    splitAtMatches: (text: string, query: string) => splitAtMatches(text, parseQuery(query)),
  };
}

export type ContentSearch = ReturnType<typeof createContentSearch>;
