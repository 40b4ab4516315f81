import maxBy from 'lodash/maxBy';
import type { SearchFields } from './search';
import { composeText, normalizeText, parseQuery } from './searchText';

// In characters. A snippet fills about three lines of a phone's list row.
const SNIPPET_LEAD_LENGTH = 30;
const SNIPPET_LENGTH = 100;
const ELLIPSIS = '…';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const LATIN_LETTER = /^[a-z]$/;

/** True for the "a" of "cast": marking it for the query "a die" would mark most words. */
function isLetterInsideWord(text: string, offset: number, word: string): boolean {
  const neighbours = [text.charAt(offset - 1), text.charAt(offset + 1)];
  return LATIN_LETTER.test(word) && neighbours.some((character) => LATIN_LETTER.test(character));
}

/** Splits `text` into alternating segments that do and do not match a word of `query`. */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const composed = composeText(text);
  const normalized = normalizeText(text);
  const isMatchAt = new Array<boolean>(composed.length).fill(false);
  const words = parseQuery(query);
  for (const word of words) {
    let offset = normalized.indexOf(word);
    while (offset >= 0) {
      if (words.length === 1 || !isLetterInsideWord(normalized, offset, word)) {
        isMatchAt.fill(true, offset, offset + word.length);
      }
      offset = normalized.indexOf(word, offset + 1);
    }
  }

  const segments: TextSegment[] = [];
  let start = 0;
  while (start < composed.length) {
    const isMatch = isMatchAt[start] === true;
    const boundary = isMatchAt.indexOf(!isMatch, start);
    const end = boundary < 0 ? composed.length : boundary;
    segments.push({ text: composed.slice(start, end), isMatch });
    start = end;
  }
  return segments;
}

/** Returns the whole words of `text` around `matchOffset`. */
function cutExcerpt(text: string, matchOffset: number): string {
  const leadOffset = Math.min(matchOffset - SNIPPET_LEAD_LENGTH, text.length - SNIPPET_LENGTH);
  const start = text.lastIndexOf(' ', leadOffset) + 1;
  const end = text.indexOf(' ', Math.max(start + SNIPPET_LENGTH, matchOffset));
  const excerpt = end < 0 ? text.slice(start) : text.slice(start, end) + ELLIPSIS;
  return start > 0 ? ELLIPSIS + excerpt : excerpt;
}

/**
 * Returns an excerpt of the passage that has the most words of `query` that the titles lack.
 * Returns undefined when there is none, as when the titles contain every word.
 */
export function createSnippet({ titles, passages }: SearchFields, query: string) {
  const title = normalizeText(titles.join(' '));
  const bodyWords = parseQuery(query).filter((word) => !title.includes(word));
  if (bodyWords.length === 0) return undefined;

  const candidates = passages.map((passage) => {
    const normalized = normalizeText(passage);
    const offsets = bodyWords.map((word) => normalized.indexOf(word));
    return { passage, matchOffsets: offsets.filter((offset) => offset >= 0) };
  });
  const best = maxBy(candidates, ({ matchOffsets }) => matchOffsets.length);
  if (!best?.matchOffsets.length) return undefined;
  return cutExcerpt(composeText(best.passage), Math.min(...best.matchOffsets));
}
