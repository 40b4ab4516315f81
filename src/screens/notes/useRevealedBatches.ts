import { useEffect, useState } from 'react';
import type { StrokeBatch } from '../../domain/notes/pageContent';

/**
 * Returns one more of `batches` on each frame, so that mounting a full page never blocks input.
 * Once all have been returned, it follows `batches` directly.
 */
export function useRevealedBatches(batches: readonly StrokeBatch[]) {
  const [revealedCount, setRevealedCount] = useState(1);
  if (revealedCount >= batches.length && revealedCount !== Infinity) setRevealedCount(Infinity);
  const isComplete = revealedCount >= batches.length;

  useEffect(() => {
    if (isComplete) return;
    const frameId = requestAnimationFrame(() => setRevealedCount(revealedCount + 1));
    return () => cancelAnimationFrame(frameId);
  }, [isComplete, revealedCount]);

  return { isComplete, revealedBatches: isComplete ? batches : batches.slice(0, revealedCount) };
}
