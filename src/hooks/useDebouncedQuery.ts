import debounce from 'lodash/debounce';
import { useCallback, useEffect, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 200;

/**
 * Returns the trimmed query and the `onChangeText` handler of its SearchField. The query follows
 * the text after a pause in typing, and at once when the text is cleared.
 */
export function useDebouncedQuery() {
  const [query, setQuery] = useState('');
  const [scheduleQuery] = useState(() => debounce(setQuery, SEARCH_DEBOUNCE_MS));
  useEffect(() => scheduleQuery.cancel, [scheduleQuery]);

  const changeQuery = useCallback(
    (text: string) => {
      scheduleQuery(text.trim());
      if (text === '') scheduleQuery.flush();
    },
    [scheduleQuery],
  );
  return [query, changeQuery] as const;
}
