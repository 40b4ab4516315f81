import { useEffect, useState } from 'react';
import type { ContentSearch } from '../content/contentSearch';
import { useAppStore } from './useRuntime';

type IndexName = 'cards' | 'questions';

/** Fills the shared index `name` one slice per frame, and returns true once it is complete. */
export function useIsIndexed(name: IndexName): boolean {
  const index = useAppStore('search', (indexes) => indexes[name]);
  const [isIndexed, setIsIndexed] = useState(index.isComplete);
  useEffect(() => {
    let frameId = requestAnimationFrame(function indexSlice() {
      if (index.indexNextSlice()) frameId = requestAnimationFrame(indexSlice);
      else setIsIndexed(true);
    });
    return () => cancelAnimationFrame(frameId);
  }, [index]);
  return isIndexed;
}

/** Returns the shared index `name`, and fills it ahead of the first search. */
export function useSearchIndex<Name extends IndexName>(name: Name): ContentSearch[Name] {
  useIsIndexed(name);
  return useAppStore('search', (indexes) => indexes[name]);
}
