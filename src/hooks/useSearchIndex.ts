import { useEffect } from 'react';
import type { ContentSearch } from '../content/contentSearch';
import { useAppStore } from './useRuntime';

/** Returns the shared index `name`, and fills it one slice per frame ahead of the first search. */
export function useSearchIndex<Name extends 'cards' | 'questions'>(
  name: Name,
): ContentSearch[Name] {
  const index = useAppStore('search', (indexes) => indexes[name]);
  useEffect(() => {
    let frameId = requestAnimationFrame(function indexSlice() {
      if (index.indexNextSlice()) frameId = requestAnimationFrame(indexSlice);
    });
    return () => cancelAnimationFrame(frameId);
  }, [index]);
  return index;
}
