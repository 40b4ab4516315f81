import { findFormOffset } from './matchTerm';
import type { SearchFields } from './search';
import type { Form, SearchTerm } from './searchTerms';
import { composeText, normalizeText, removeSeparators } from './searchText';

// In characters. A snippet fills about three lines of a phone's list row.
const SNIPPET_LEAD_LENGTH = 30;
const SNIPPET_LENGTH = 100;
const ELLIPSIS = '…';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

type Range = [start: number, end: number];

function findRanges(normalizedText: string, forms: readonly Form[]): Range[] {
  const compactText = removeSeparators(normalizedText);
  return forms
    .filter(({ prefix }) => compactText.includes(prefix))
    .flatMap(({ pattern }) =>
      Array.from(normalizedText.matchAll(pattern), (match): Range => [
        match.index,
        match.index + match[0].length,
      ]),
    );
}

/** Completions count only where the text has no equivalent of the term. */
function findTermRanges(normalizedText: string, { equivalents, completions }: SearchTerm): Range[] {
  const ranges = findRanges(normalizedText, equivalents);
  return ranges.length > 0 ? ranges : findRanges(normalizedText, completions);
}

const LATIN_LETTER = /^[a-z]$/;

/** True for the "a" of "cast": marking it for the query "a die" would mark most words. */
function isLetterInsideWord(text: string, offset: number, word: string): boolean {
  const neighbours = [text.charAt(offset - 1), text.charAt(offset + 1)];
  return LATIN_LETTER.test(word) && neighbours.some((character) => LATIN_LETTER.test(character));
}

/** Splits `text` into alternating segments that do and do not match one of `terms`. */
export function splitAtMatches(text: string, terms: readonly SearchTerm[]): TextSegment[] {
  const composed = composeText(text);
  const normalized = normalizeText(text);
  const isMatchAt = new Array<boolean>(composed.length).fill(false);
  for (const term of terms) {
    for (const [start, end] of findTermRanges(normalized, term)) {
      if (terms.length === 1 || !isLetterInsideWord(normalized, start, term.word))
        isMatchAt.fill(true, start, end);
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

function findExcerpt(passages: readonly string[], formLists: readonly (readonly Form[])[]) {
  let best = { passage: '', matchOffsets: [] as number[] };
  for (const passage of passages) {
    const normalized = normalizeText(passage);
    const compactText = removeSeparators(normalized);
    const matchOffsets = formLists
      .map((forms) => findFormOffset(normalized, compactText, forms))
      .filter((offset) => offset >= 0);
    if (matchOffsets.length > best.matchOffsets.length) best = { passage, matchOffsets };
    if (matchOffsets.length === formLists.length) break;
  }
  if (best.matchOffsets.length === 0) return undefined;
  return cutExcerpt(composeText(best.passage), Math.min(...best.matchOffsets));
}

/**
 * Returns an excerpt of the first passage that has the most of the `terms` that the titles lack.
 * Returns undefined when there is none, as when the titles contain every term.
 */
export function createSnippet({ titles, passages }: SearchFields, terms: readonly SearchTerm[]) {
  const title = normalizeText(titles.join('\n'));
  const bodyTerms = terms.filter((term) => findTermRanges(title, term).length === 0);
  if (bodyTerms.length === 0) return undefined;
  return (
    findExcerpt(
      passages,
      bodyTerms.map(({ equivalents }) => equivalents),
    ) ??
    findExcerpt(
      passages,
      bodyTerms.map(({ completions }) => completions),
    )
  );
}
