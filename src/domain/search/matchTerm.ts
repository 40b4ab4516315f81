import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { toInitialConsonants } from './koreanForms';
import type { Form, SearchTerm } from './searchTerms';
import { removeSeparators } from './searchText';

/**
 * The normalized text of a record in both languages, a line per title or passage. The compact
 * strings lack separators: a substring test on one rules most records out before a pattern runs.
 */
export interface IndexEntry<Item> {
  record: Item;
  title: string;
  /** `title` on one line, so that a space precedes every word. */
  titleWords: string;
  compactTitle: string;
  /** `compactTitle` as initial consonants, which every completion of a word shares. */
  titleInitials: string;
  /** The titles and the passages. */
  text: string;
  compactText: string;
}

/** Ordered from the best match to the worst. */
const MATCH_LEVELS = {
  titleWordStart: 0,
  title: 1,
  titleEquivalent: 2,
  body: 3,
  titleCompletion: 4,
  bodyEquivalent: 5,
  bodyCompletion: 6,
};

/** A word this short has no other spacing or spelling, and matches most records. */
const SHORT_LATIN_WORD = /^[a-z]{1,3}$/;

/** Returns the offset in `text` of the first of `forms` that occurs there, or -1. */
export function findFormOffset(text: string, compactText: string, forms: readonly Form[]): number {
  // Without a JIT, an iterator or a callback here doubles the time of a search.
  for (let index = 0, form = forms[0]; form; index += 1, form = forms[index]) {
    const offset = compactText.includes(form.prefix) ? text.search(form.pattern) : -1;
    if (offset >= 0) return offset;
  }
  return -1;
}

/** Returns the entries that contain the prefix of a form of `term`. No other entry can match it. */
export function filterByPrefixes<Item>(
  entries: readonly IndexEntry<Item>[],
  { equivalents, completions }: SearchTerm,
): readonly IndexEntry<Item>[] {
  const prefixes = uniq([...equivalents, ...completions].map(({ prefix }) => prefix));
  const [shortestPrefix = ''] = sortBy(prefixes, 'length');
  // A single substring test is enough only when every prefix contains the shortest one.
  if (!prefixes.every((prefix) => prefix.includes(shortestPrefix))) return entries;
  return entries.filter(({ compactText }) => compactText.includes(shortestPrefix));
}

/** Returns a function that gives the best level at which `term` matches an entry, if it does. */
export function matchTerm(
  term: SearchTerm,
  entries: readonly IndexEntry<unknown>[],
  shouldCompleteInBody: boolean,
) {
  const { word } = term;
  const wordStart = ` ${word}`;
  const startsTitleWord = ({ titleWords }: IndexEntry<unknown>) => titleWords.includes(wordStart);
  // A word that starts a word of some title is finished: 석고 is not on the way to 치석과.
  const completions =
    term.completions.length > 0 && entries.some(startsTitleWord) ? [] : term.completions;
  const equivalents = SHORT_LATIN_WORD.test(word) ? [] : term.equivalents;
  // A completion without a prefix would run its pattern over all of the content.
  const bodyCompletions = completions.filter(({ prefix }) => shouldCompleteInBody && prefix !== '');
  const initials = toInitialConsonants(removeSeparators(word));

  return function getMatchLevel(entry: IndexEntry<unknown>): number | undefined {
    // For "ring", "Casting ring" is a better result than "Soldering".
    if (entry.titleWords.includes(wordStart)) return MATCH_LEVELS.titleWordStart;
    if (entry.title.includes(word)) return MATCH_LEVELS.title;
    const { title, compactTitle, text, compactText } = entry;
    const isExact = text.includes(word);
    if (isExact && equivalents.length === 0) return MATCH_LEVELS.body;
    const isEquivalent = isExact || findFormOffset(text, compactText, equivalents) >= 0;
    if (isEquivalent && findFormOffset(title, compactTitle, equivalents) >= 0)
      return MATCH_LEVELS.titleEquivalent;
    if (isExact) return MATCH_LEVELS.body;
    if (completions.length === 0) return isEquivalent ? MATCH_LEVELS.bodyEquivalent : undefined;
    if (
      entry.titleInitials.includes(initials) &&
      findFormOffset(title, compactTitle, completions) >= 0
    )
      return MATCH_LEVELS.titleCompletion;
    if (isEquivalent) return MATCH_LEVELS.bodyEquivalent;
    return findFormOffset(text, compactText, bodyCompletions) >= 0
      ? MATCH_LEVELS.bodyCompletion
      : undefined;
  };
}
