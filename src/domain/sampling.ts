/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export function getSampleSize(poolSize: number, length: number | 'all'): number {
  return length === 'all' ? poolSize : Math.min(length, poolSize);
}

/** Returns `length` elements of `pool` in random order without repetition, or all if fewer exist. */
export function sampleWithoutRepetition<T>(
  pool: readonly T[],
  length: number | 'all',
  random: RandomSource,
): T[] {
  const elements = [...pool];
  const sampleSize = getSampleSize(pool.length, length);
  // Partial Fisher–Yates shuffle. lodash's sampleSize accepts no random source.
  for (let index = 0; index < sampleSize; index += 1) {
    const swapIndex = index + Math.floor(random() * (elements.length - index));
    const selected = elements[swapIndex] as T;
    elements[swapIndex] = elements[index] as T;
    elements[index] = selected;
  }
  return elements.slice(0, sampleSize);
}
