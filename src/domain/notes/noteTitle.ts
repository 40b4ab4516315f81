export const MAX_TITLE_LENGTH = 60;

export type TitleError = 'empty' | 'tooLong';

/** Returns the stored form of `title`. NFC composes Hangul jamo into one code point per syllable. */
export function normalizeTitle(title: string): string {
  return title.trim().normalize('NFC');
}

/** Returns null for a valid `title`. The length is counted in code points, not UTF-16 units. */
export function validateTitle(title: string): TitleError | null {
  const characterCount = Array.from(normalizeTitle(title)).length;
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_TITLE_LENGTH ? 'tooLong' : null;
}

// Includes zero-width characters, the Hangul fillers and the blank Braille pattern.
const INVISIBLE_TEXT = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Also refuses a title that displays nothing, which a note of release 1.0 may have. */
export function validateTitleInput(title: string): TitleError | null {
  return INVISIBLE_TEXT.test(title) ? 'empty' : validateTitle(title);
}

/** Shortens `title` as far as needed for `suffix` to fit. */
export function appendToTitle(title: string, suffix: string): string {
  const keptLength = MAX_TITLE_LENGTH - Array.from(suffix).length - 1;
  return `${Array.from(title).slice(0, keptLength).join('')} ${suffix}`;
}
