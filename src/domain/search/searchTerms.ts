import compact from 'lodash/compact';
import escapeRegExp from 'lodash/escapeRegExp';
import once from 'lodash/once';
import uniq from 'lodash/uniq';
import { isSyllable, listCompletions, matchInitialConsonant, removeParticle } from './koreanForms';
import { normalizeText, removeSeparators, SEPARATOR, splitQuery } from './searchText';
import { toContentSpelling } from './spellings';

/** The longest term that has variants is written as this many words. */
const MAX_VARIANT_WORD_COUNT = 4;

/** One way in which a word of the query can appear in a normalized text. */
export interface Form {
  /** Occurs in the text, once its separators are removed, wherever `pattern` matches. */
  prefix: string;
  pattern: RegExp;
}

export interface SearchTerm {
  /** As typed, but normalized. */
  word: string;
  /** The same word with other spacing, spelling or no particle, and its variants. */
  equivalents: Form[];
  /** What an unfinished word can become: a half-typed syllable, or initial consonants. */
  completions: Form[];
}

export type ParseQuery = (query: string) => SearchTerm[];

const DIGIT = /^\d$/;

/**
 * Matches `units`, one pattern per character, either without a gap anywhere, or with separators
 * from the start of a word. Without that condition, "ring" would match "better in general".
 */
function createForm(prefix: string, units: readonly string[]): Form {
  const spaced = units.map((unit, index) =>
    index === 0 || (DIGIT.test(unit) && DIGIT.test(units[index - 1] ?? ''))
      ? unit
      : `${SEPARATOR}*${unit}`,
  );
  // Korean attaches particles, so only an English word must also end where the match does.
  const pattern = `${units.join('')}|(?<![a-z가-힣])${spaced.join('')}(?!(?!s\\b)[a-z])`;
  return { prefix, pattern: new RegExp(pattern, 'g') };
}

function createLiteralForm(word: string): Form {
  // A hyphen between digits is a range, and a word of separators is plain text.
  const isLiteral = /\d-\d/.test(word) || removeSeparators(word) === '';
  const characters = [...(isLiteral ? word : removeSeparators(word))];
  return createForm(removeSeparators(word), characters.map(escapeRegExp));
}

function listCompletionForms(word: string, isLastWord: boolean): Form[] {
  const characters = [...removeSeparators(word)];
  const units = characters.map(
    (character) => matchInitialConsonant(character) ?? escapeRegExp(character),
  );
  const consonantIndex = characters.findIndex(matchInitialConsonant);
  const lastCharacter = characters.at(-1) ?? '';
  if (isLastWord && isSyllable(lastCharacter)) {
    const prefix = characters.slice(0, consonantIndex).join('');
    return listCompletions(lastCharacter).map((ending) =>
      createForm(prefix, [...units.slice(0, -1), ...ending]),
    );
  }
  return consonantIndex < 0
    ? []
    : [createForm(characters.slice(0, consonantIndex).join(''), units)];
}

function indexVariants(groups: readonly (readonly string[])[]): Map<string, string[]> {
  const variantsByTerm = new Map<string, string[]>();
  for (const group of groups) {
    const terms = group.map((term) => removeSeparators(normalizeText(term)));
    // A single syllable occurs inside too many other words to stand for a term.
    const variants = terms.filter((term) => term.length > 1);
    for (const term of terms)
      variantsByTerm.set(term, [...(variantsByTerm.get(term) ?? []), ...variants]);
  }
  return variantsByTerm;
}

/** `readVariantGroups` returns lists of terms that mean the same. It is called on first use. */
export function createQueryParser(
  readVariantGroups: () => readonly (readonly string[])[],
): ParseQuery {
  const getVariantsByTerm = once(() => indexVariants(readVariantGroups()));

  /** Returns the variants of each term that is made of adjacent `words` including `wordIndex`. */
  function listVariants(words: readonly string[], wordIndex: number): string[] {
    const variants: string[] = [];
    for (
      let start = Math.max(0, wordIndex - MAX_VARIANT_WORD_COUNT + 1);
      start <= wordIndex;
      start += 1
    ) {
      for (
        let end = wordIndex + 1;
        end <= Math.min(words.length, start + MAX_VARIANT_WORD_COUNT);
        end += 1
      ) {
        const term = removeSeparators(words.slice(start, end).join(''));
        const variantsByTerm = getVariantsByTerm();
        variants.push(
          ...(variantsByTerm.get(term) ?? variantsByTerm.get(removeParticle(term) ?? '') ?? []),
        );
      }
    }
    return variants;
  }

  return function parseQuery(query) {
    const words = splitQuery(query);
    return words.map((word, index) => {
      const spellings = [
        word,
        toContentSpelling(word),
        removeParticle(word),
        ...listVariants(words, index),
      ];
      return {
        word,
        equivalents: uniq(compact(spellings)).map(createLiteralForm),
        completions: listCompletionForms(word, index === words.length - 1),
      };
    });
  };
}
