import { useEffect } from 'react';
import type { SearchIndexes } from '../stores/concepts/searchStore';
import { useAppStore } from './useRuntime';

/** Returns the shared index `name`, and fills it one slice per frame ahead of the first search. */
export function useSearchIndex<Name extends keyof SearchIndexes>(name: Name): SearchIndexes[Name] {
  const index = useAppStore('search', (indexes) => indexes[name]);
  useEffect(() => {
    let frameId = requestAnimationFrame(function indexSlice() {
      if (index.indexNextSlice()) frameId = requestAnimationFrame(indexSlice);
    });
    return () => cancelAnimationFrame(frameId);
  }, [index]);
  return index;
}
