import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';

const SEARCH_DEBOUNCE_MS = 200;

/**
 * Returns the `onChangeText` handler of a SearchField. `setQuery`, which must keep its identity,
 * receives the trimmed text after a pause in typing, and at once when the text is cleared.
 */
export function useDebouncedQuery(setQuery: (query: string) => void) {
  const scheduleQuery = useMemo(() => debounce(setQuery, SEARCH_DEBOUNCE_MS), [setQuery]);
  useEffect(() => scheduleQuery.cancel, [scheduleQuery]);

  return (text: string) => {
    scheduleQuery(text.trim());
    if (text === '') scheduleQuery.flush();
  };
}
