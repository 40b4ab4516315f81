import sumBy from 'lodash/sumBy';
import { splitAtKeyTerms } from '../keyTerms';
import { measureTextWidth, type FontWeight } from '../textMeasurement';
import type { TextLine, TextRun } from './blockDrawing';
import { breakLines, type TextRange } from './lineBreaking';

export interface BlockTextStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
}

/** A line before it has a position. */
export type WrappedLine = Omit<TextLine, 'x' | 'y'>;

type StyledRun = TextRun & { font: FontWeight };

// Korean breaks between words, as English does.
const WORD_PATTERN = /[^ ]+ */g;
/** In em: from the middle of a line to Pretendard's baseline. */
const BASELINE_OFFSET = 0.355;

function sliceRuns(runs: readonly StyledRun[], { start, end }: TextRange): StyledRun[] {
  let offset = 0;
  return runs.flatMap((run) => {
    const text = run.text.slice(Math.max(0, start - offset), Math.max(0, end - offset));
    offset += run.text.length;
    return text === '' ? [] : [{ ...run, text }];
  });
}

/** Breaks `markedText` into lines. Its key terms are set in bold. */
export function wrapText(
  markedText: string,
  { fontSize, weight }: BlockTextStyle,
  getMaxWidth: (lineIndex: number) => number,
): WrappedLine[] {
  const runs = splitAtKeyTerms(markedText).map(({ text, isKeyTerm }): StyledRun =>
    isKeyTerm ? { text, font: 'bold', isKeyTerm } : { text, font: weight },
  );
  const measureRange = (range: TextRange) =>
    sumBy(sliceRuns(runs, range), ({ text, font }) => measureTextWidth(text, fontSize, font));
  const text = runs.map((run) => run.text).join('');
  return breakLines(text, { segmentPattern: WORD_PATTERN, measureRange, getMaxWidth }).map(
    (range) => ({ width: Math.ceil(measureRange(range)), fontSize, runs: sliceRuns(runs, range) }),
  );
}

/** `top` is the upper edge of the line. */
export function positionLine(
  line: WrappedLine,
  style: BlockTextStyle,
  x: number,
  top: number,
): TextLine {
  const y = Math.round(top + style.lineHeight / 2 + BASELINE_OFFSET * style.fontSize);
  return { x, y, ...line };
}
