export interface TextRange {
  start: number;
  end: number;
}

interface LineBreakOptions {
  /** Matches each run of text that stays on one line, with its trailing spaces. Must be global. */
  segmentPattern: RegExp;
  measureRange(range: TextRange): number;
  getMaxWidth(lineIndex: number): number;
}

/** Fills each line in turn. A segment that is wider than a line is broken between characters. */
export function breakLines(
  text: string,
  { segmentPattern, measureRange, getMaxWidth }: LineBreakOptions,
): TextRange[] {
  const lines: TextRange[] = [];
  let line = { start: 0, end: 0 };
  const canExtendTo = (end: number) =>
    measureRange({ start: line.start, end }) <= getMaxWidth(lines.length);

  function startLine(start: number) {
    if (line.end > line.start) lines.push(line);
    line = { start, end: start };
  }

  for (const { 0: segment, index } of text.matchAll(segmentPattern)) {
    const word = segment.trimEnd();
    if (!canExtendTo(index + word.length)) startLine(index);
    if (line.end > line.start || canExtendTo(index + word.length)) {
      line.end = index + word.length;
      continue;
    }
    for (const character of word) {
      if (!canExtendTo(line.end + character.length)) startLine(line.end);
      line.end += character.length;
    }
  }
  startLine(text.length);
  return lines;
}
