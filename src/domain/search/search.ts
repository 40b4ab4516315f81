import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { LANGUAGES, type Language } from '../language';
import { toInitialConsonants } from './koreanForms';
import { filterByPrefixes, matchTerm, type IndexEntry } from './matchTerm';
import type { SearchTerm } from './searchTerms';
import { normalizeText, removeSeparators } from './searchText';

/** A slice of this many concept cards takes a fraction of a frame without a JIT. */
const SLICE_RECORD_COUNT = 12;

export interface SearchFields {
  /** A match here ranks above a match in `passages`. */
  titles: readonly string[];
  /** The body text, in the units from which a snippet is cut. */
  passages: readonly string[];
}

export interface SearchIndex<Item> {
  /** Indexes the next slice of records. Returns true while records remain. */
  indexNextSlice(): boolean;
  isComplete(): boolean;
  /**
   * Returns the records that match every term in either language: title matches first, then exact
   * ones, and otherwise in their original order. No terms match every record.
   */
  search(terms: readonly SearchTerm[]): readonly Item[];
}

function joinLines(texts: readonly string[]): string {
  return normalizeText(`\n${texts.join('\n')}\n`);
}

function createEntry<Item>(record: Item, fields: readonly SearchFields[]): IndexEntry<Item> {
  const title = joinLines(fields.flatMap(({ titles }) => titles));
  const text = title + joinLines(fields.flatMap(({ passages }) => passages));
  const compactTitle = removeSeparators(title);
  const titleInitials = toInitialConsonants(compactTitle);
  const titleWords = title.replaceAll('\n', ' ');
  return {
    record,
    title,
    titleWords,
    compactTitle,
    titleInitials,
    text,
    compactText: removeSeparators(text),
  };
}

function findMatches<Item>(
  entries: readonly IndexEntry<Item>[],
  initialCandidates: readonly IndexEntry<Item>[],
  terms: readonly SearchTerm[],
  shouldCompleteInBody: boolean,
): Item[] {
  // The longest word rejects the most records.
  const orderedTerms = sortBy(uniqBy(terms, 'word'), ({ word }) => -word.length);
  let candidates = initialCandidates;
  /** The sum of the match levels of each candidate, at the same index. */
  let levelSums: number[] = [];
  for (const term of orderedTerms) {
    const getMatchLevel = matchTerm(term, entries, shouldCompleteInBody);
    const previousSums = levelSums;
    levelSums = [];
    candidates = candidates.filter((entry, index) => {
      const level = getMatchLevel(entry);
      if (level !== undefined) levelSums.push((previousSums[index] ?? 0) + level);
      return level !== undefined;
    });
  }

  const phrase = removeSeparators(terms.map(({ word }) => word).join(''));
  const wholeTitle = `\n${phrase}\n`;

  /** A title that equals the query is first, and then one that has its words together. */
  function getRank(entry: IndexEntry<Item>, index: number): number {
    if (entry.compactTitle.includes(wholeTitle)) return 0;
    if (terms.length > 1 && entry.compactTitle.includes(phrase)) return 1;
    return 2 + (levelSums[index] ?? 0);
  }

  const recordsByRank: Item[][] = [];
  candidates.forEach((entry, index) =>
    (recordsByRank[getRank(entry, index)] ??= []).push(entry.record),
  );
  return recordsByRank.flat();
}

/** Reads no record until `indexNextSlice` or `search` is called, so creating an index is free. */
export function createSearchIndex<Item>(
  records: readonly Item[],
  getFields: (record: Item, language: Language) => SearchFields,
): SearchIndex<Item> {
  const entries: IndexEntry<Item>[] = [];

  function indexRecords(recordCount: number) {
    for (const record of records.slice(entries.length, entries.length + recordCount)) {
      entries.push(
        createEntry(
          record,
          LANGUAGES.map((language) => getFields(record, language)),
        ),
      );
    }
  }

  return {
    indexNextSlice() {
      indexRecords(SLICE_RECORD_COUNT);
      return entries.length < records.length;
    },
    isComplete: () => entries.length === records.length,
    search(terms) {
      const longestTerm = maxBy(terms, ({ word }) => word.length);
      if (!longestTerm) return records;
      indexRecords(records.length - entries.length);
      const candidates = filterByPrefixes(entries, longestTerm);
      // A finished word often completes to another (치관 to 치과는), so in a body that is a last resort.
      const matches = findMatches(entries, candidates, terms, false);
      const canComplete = terms.some(({ completions }) => completions[0]?.prefix);
      return matches.length === 0 && canComplete
        ? findMatches(entries, candidates, terms, true)
        : matches;
    },
  };
}
