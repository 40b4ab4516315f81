import memoize from 'lodash/memoize';
import metrics from '../../assets/font-metrics.json';

export type FontWeight = 'medium' | 'bold';
export type BodyTypeface = 'pretendard' | 'jakarta';

const UNITS_PER_EM = 1000;

const getAdvanceWidths = memoize(
  (font: { characters: string; widths: number[] }) =>
    new Map([...font.characters].map((character, index) => [character, font.widths[index]])),
);

function isHangulSyllable(character: string): boolean {
  return character >= '가' && character <= '힣';
}

/**
 * Returns the width of `text` on one line, in the unit of `fontSize`. It is calculated from advance
 * widths without kerning, so it is the same on every device and is known before any layout. A
 * character outside the metrics counts as one em.
 */
export function measureTextWidth(
  text: string,
  fontSize: number,
  weight: FontWeight,
  typeface: BodyTypeface = 'pretendard',
): number {
  const advanceWidths = getAdvanceWidths(metrics[typeface][weight]);
  let width = 0;
  for (const character of text) {
    width += isHangulSyllable(character)
      ? metrics.hangulWidth
      : (advanceWidths.get(character) ?? UNITS_PER_EM);
  }
  return (width * fontSize) / UNITS_PER_EM;
}
