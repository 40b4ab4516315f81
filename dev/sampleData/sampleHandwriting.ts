import type { RandomSource } from '../../src/domain/sampling';
import { pickElement } from './sampleContext';

const POINTS_PER_LETTER = 10;
const LETTER_WIDTH = 15;
/** The heights of cursive loops above the baseline; a negative one is a descender. */
const LETTER_HEIGHTS = [13, 13, 15, 11, 13, 32, 28, -20];

/** Returns the stroke points of `getPosition`, whose argument goes from 0 to 1. */
export function traceCurve(
  pointCount: number,
  getPosition: (fraction: number) => [x: number, y: number],
): number[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / (pointCount - 1);
    const [x, y] = getPosition(fraction);
    const pressure = 0.4 + 0.3 * Math.sin(fraction * Math.PI);
    return [Math.round(x * 10) / 10, Math.round(y * 10) / 10, Math.round(pressure * 100) / 100];
  }).flat();
}

export function traceLine(startX: number, startY: number, endX: number, endY: number): number[] {
  return traceCurve(16, (fraction) => [
    startX + (endX - startX) * fraction,
    startY + (endY - startY) * fraction + Math.sin(fraction * 5),
  ]);
}

/** Returns one stroke of slanted loops that resembles a cursive word. */
function traceWord(x: number, baseline: number, letterCount: number, random: RandomSource) {
  const heights = Array.from({ length: letterCount }, () => pickElement(LETTER_HEIGHTS, random));
  return traceCurve(letterCount * POINTS_PER_LETTER + 1, (fraction) => {
    const position = fraction * letterCount;
    const angle = position * 2 * Math.PI;
    const rise = ((heights[Math.floor(position)] ?? 0) * (1 - Math.cos(angle))) / 2;
    return [x + position * LETTER_WIDTH + 5 * Math.sin(angle) + 0.25 * rise, baseline - rise];
  });
}

/** Returns the words of one line of handwriting between `startX` and `endX`. */
export function traceTextLine(
  startX: number,
  endX: number,
  baseline: number,
  random: RandomSource,
): number[][] {
  const words = [];
  for (let x = startX; x + 6 * LETTER_WIDTH < endX;) {
    const letterCount = 2 + Math.floor(random() * 5);
    words.push(traceWord(x, baseline + 2 * random(), letterCount, random));
    x += (letterCount + 1.3) * LETTER_WIDTH;
  }
  return words;
}
