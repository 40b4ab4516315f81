import memoize from 'lodash/memoize';
import { assemble, canBeChoseong, disassemble, getChoseong } from 'es-hangul';

const SYLLABLES_PER_VOWEL = 28;
const SYLLABLES_PER_CONSONANT = 21 * SYLLABLES_PER_VOWEL;
/** ㅗ, ㅘ, ㅙ and ㅚ are the longest run of vowels that start with the same key. */
const MAX_COMPLETION_COUNT = 4 * SYLLABLES_PER_VOWEL;

// The stem needs two syllables, because many words end like a particle: 수은, 치과, 경도. No term
// ends in 을, 를 or 는.
const WORD_WITH_PARTICLE =
  /^(?:(.{2,}?)(?:에서는|에서|에게|으로|이란|에는|부터|까지|보다|[은는이가을를의에와과로도만란])|(.)[을를는])$/;

export function removeParticle(word: string): string | undefined {
  const [, stem, shortStem] = WORD_WITH_PARTICLE.exec(word) ?? [];
  return stem ?? shortStem;
}

export function isSyllable(character: string): boolean {
  return character >= '가' && character <= '힣';
}

const getInitialConsonant = memoize((syllable: string) => getChoseong(syllable));

/** Replaces each syllable by its initial consonant, and keeps every other character. */
export function toInitialConsonants(text: string): string {
  return text.replace(/[가-힣]/g, getInitialConsonant);
}

function offsetCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

/** Returns the character class of the syllables that start with `consonant`, if it is one. */
export function matchInitialConsonant(consonant: string): string | undefined {
  if (!canBeChoseong(consonant)) return undefined;
  const first = assemble([consonant, 'ㅏ']);
  return `[${first}-${offsetCharacter(first, SYLLABLES_PER_CONSONANT - 1)}]`;
}

/** Returns the character class of the syllables that further keys can turn `syllable` into. */
function matchLongerSyllables(syllable: string): string {
  const keys = disassemble(syllable);
  let offset = MAX_COMPLETION_COUNT;
  while (!disassemble(offsetCharacter(syllable, offset)).startsWith(keys)) offset -= 1;
  return `[${syllable}-${offsetCharacter(syllable, offset)}]`;
}

/**
 * Returns the ways in which typing can continue from `syllable`, each as one pattern per syllable.
 * 리 can become 링, and 줒 is on the way to 주조.
 */
export function listCompletions(syllable: string): string[][] {
  const keys = [...disassemble(syllable)];
  const nextSyllable = matchInitialConsonant(keys.pop() ?? '');
  const completions = [[matchLongerSyllables(syllable)]];
  return nextSyllable ? [...completions, [assemble(keys), nextSyllable]] : completions;
}
