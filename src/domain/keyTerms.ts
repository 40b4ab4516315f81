/** Surrounds each key term in a card's definition and characteristics. */
const KEY_TERM_DELIMITER = '**';

export interface KeyTermSegment {
  text: string;
  isKeyTerm: boolean;
}

export function splitAtKeyTerms(markedText: string): KeyTermSegment[] {
  return markedText
    .split(KEY_TERM_DELIMITER)
    .map((text, index) => ({ text, isKeyTerm: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

export function removeKeyTermMarks(markedText: string): string {
  return markedText.replaceAll(KEY_TERM_DELIMITER, '');
}
