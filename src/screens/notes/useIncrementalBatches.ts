import { useEffect, useState } from 'react';
import type { StrokeBatch } from '../../domain/notes/pageElements';

/**
 * Returns one more of `batches` on each frame, so that mounting a full page never blocks input.
 * Once all have been returned, it follows `batches` directly.
 */
export function useIncrementalBatches(batches: readonly StrokeBatch[]) {
  const [mountedCount, setMountedCount] = useState(1);
  if (mountedCount >= batches.length && mountedCount !== Infinity) setMountedCount(Infinity);
  const isComplete = mountedCount >= batches.length;

  useEffect(() => {
    if (isComplete) return;
    const frameId = requestAnimationFrame(() => setMountedCount(mountedCount + 1));
    return () => cancelAnimationFrame(frameId);
  }, [isComplete, mountedCount]);

  return { isComplete, mountedBatches: isComplete ? batches : batches.slice(0, mountedCount) };
}
