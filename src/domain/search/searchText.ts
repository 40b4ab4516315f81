const COMBINING_MARKS = /[\u0300-\u036f]/g;
// The tilde, and everything outside ASCII except Hangul letters and syllables.
const FOLDABLE_CHARACTERS = /[~\u0080-\u3130\u3164-\uabff\ud7a4-\uffff]/g;

/** Typographic punctuation of the content, with the character that a keyboard offers for it. */
const KEYBOARD_EQUIVALENTS: Partial<Record<string, string>> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '~': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '⁻': '-',
  '₋': '-',
};

/** Maps é to e and ₂ to 2. Keeps a character such as ½, whose decomposition is longer. */
function foldCharacter(character: string): string {
  const base =
    KEYBOARD_EQUIVALENTS[character] ?? character.normalize('NFKD').replace(COMBINING_MARKS, '');
  return base.length === 1 ? base : character;
}

/** Returns `text` in NFC, without the accents that have no precomposed form. */
export function composeText(text: string): string {
  return text.normalize('NFC').replace(COMBINING_MARKS, '');
}

/**
 * Removes differences of case, accents and normalization form. The result has the length of
 * `composeText(text)`, so the offset of a match is valid in both strings.
 */
export function normalizeText(text: string): string {
  return composeText(text).replace(FOLDABLE_CHARACTERS, foldCharacter).toLowerCase();
}

/** The characters that a user may type or omit inside a term, as a character class. */
export const SEPARATOR = '[ ·-]';
const SEPARATORS = new RegExp(SEPARATOR, 'g');

export function removeSeparators(normalizedText: string): string {
  return normalizedText.replace(SEPARATORS, '');
}

/** Returns the normalized words of `query`; none when it is blank. */
export function splitQuery(query: string): string[] {
  return normalizeText(query).match(/\S+/g) ?? [];
}
