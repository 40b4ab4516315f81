/** In Unicode code points. */
export const MAX_MEMO_LENGTH = 1000;

/** What the user has attached to one concept card or question. */
export interface Annotation {
  /** Empty when there is no memo. */
  memo: string;
  /** Memos written on another device without sight of `memo`, which a merge has set aside. */
  displacedMemos: string[];
  /** True when the user has reported that the content looks wrong. */
  isMarked: boolean;
}

export interface ErrorMark {
  /** The ID of a concept card or a question. */
  refId: string;
  memo: string;
}

export function countMemoCharacters(memo: string): number {
  return [...memo].length;
}

export function isMemoWithinLimit(memo: string): boolean {
  // A code point has at most two UTF-16 units, so a very long paste is refused without a scan.
  return memo.length <= 2 * MAX_MEMO_LENGTH && countMemoCharacters(memo) <= MAX_MEMO_LENGTH;
}
