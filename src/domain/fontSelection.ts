import metrics from '../../assets/font-metrics.json';
import type { Language } from './language';
import type { BodyTypeface } from './textMeasurement';

export type Typeface = 'jua' | BodyTypeface;

const WHITESPACE = ' \u00a0\n';
/** Jua lacks these. A heading draws them in Pretendard, so that its words can stay in Jua. */
const BORROWED_PUNCTUATION = '·–…‘’「」';
const CHARACTER_SETS = {
  jua: new Set(metrics.juaCharacters + WHITESPACE + BORROWED_PUNCTUATION),
  jakarta: new Set(metrics.jakarta.medium.characters + WHITESPACE),
};

/**
 * Returns the design's typeface for `text`, or Pretendard if that lacks one of its characters: Jua
 * has a fifth of the Hangul syllables, and Plus Jakarta Sans has none.
 */
export function selectTypeface(
  role: 'heading' | 'body',
  language: Language,
  text: string,
): Typeface {
  if (role === 'body' && language === 'ko') return 'pretendard';
  const typeface = role === 'heading' ? 'jua' : 'jakarta';
  for (const character of text) if (!CHARACTER_SETS[typeface].has(character)) return 'pretendard';
  return typeface;
}

const BORROWED_PUNCTUATION_PATTERN = new RegExp(`([${BORROWED_PUNCTUATION}])`);

/** The punctuation that Jua lacks is at the odd indices of the result. */
export function splitAtBorrowedPunctuation(text: string): string[] {
  return text.split(BORROWED_PUNCTUATION_PATTERN);
}

const WORD_JOINER = '\u2060';
const POSITION_BESIDE_HANGUL = /(?<!\s)(?=[가-힣])|(?<=[가-힣])(?!\s)/g;

/** Forbids a line break beside a Hangul syllable, except at a space. */
export function joinKoreanWords(text: string): string {
  return text.replace(POSITION_BESIDE_HANGUL, WORD_JOINER);
}
