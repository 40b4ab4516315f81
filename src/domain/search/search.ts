import { normalizeText, parseQuery } from './searchText';

/** A slice of this many concept cards takes a small fraction of a frame without a JIT. */
const SLICE_RECORD_COUNT = 40;

export interface SearchFields {
  /** A match here ranks above a match in `passages`. */
  titles: readonly string[];
  /** The body text, in the units from which a snippet is cut. */
  passages: readonly string[];
}

export interface SearchIndex<Item> {
  /** Indexes the next slice of records. Returns true while records remain. */
  indexNextSlice(): boolean;
  /**
   * Returns the records that contain every word of `query`, title matches first and otherwise in
   * their original order. A blank `query` matches every record.
   */
  search(query: string): readonly Item[];
}

interface IndexEntry<Item> {
  record: Item;
  /** Normalized. It starts with a space, so that a space precedes each of its words. */
  title: string;
  /** The normalized titles and passages. */
  text: string;
}

function createEntry<Item>(record: Item, { titles, passages }: SearchFields): IndexEntry<Item> {
  const title = normalizeText(` ${titles.join(' ')}`);
  return { record, title, text: `${title} ${normalizeText(passages.join(' '))}` };
}

type Rank = 'titleWordStart' | 'title' | 'partialTitle' | 'body';

function rankTitle(title: string, words: readonly string[]): Rank {
  const titleWords = words.filter((word) => title.includes(word));
  if (titleWords.length === 0) return 'body';
  if (titleWords.length < words.length) return 'partialTitle';
  // For "ring", "Casting ring" is a better result than "Soldering".
  return words.every((word) => title.includes(` ${word}`)) ? 'titleWordStart' : 'title';
}

function findMatches<Item>(entries: readonly IndexEntry<Item>[], words: readonly string[]): Item[] {
  const matches: Record<Rank, Item[]> = {
    titleWordStart: [],
    title: [],
    partialTitle: [],
    body: [],
  };
  for (const { record, title, text } of entries) {
    if (words.every((word) => text.includes(word))) matches[rankTitle(title, words)].push(record);
  }
  return matches.titleWordStart.concat(matches.title, matches.partialTitle, matches.body);
}

/** Reads no record until `indexNextSlice` or `search` is called, so creating an index is free. */
export function createSearchIndex<Item>(
  records: readonly Item[],
  getFields: (record: Item) => SearchFields,
): SearchIndex<Item> {
  const entries: IndexEntry<Item>[] = [];

  function indexRecords(recordCount: number) {
    const slice = records.slice(entries.length, entries.length + recordCount);
    for (const record of slice) entries.push(createEntry(record, getFields(record)));
  }

  return {
    indexNextSlice() {
      indexRecords(SLICE_RECORD_COUNT);
      return entries.length < records.length;
    },
    search(query) {
      const words = parseQuery(query);
      if (words.length === 0) return records;
      indexRecords(records.length - entries.length);
      return findMatches(entries, words);
    },
  };
}
