import { useCallback } from 'react';
import { SearchField } from '../../components/ui/SearchField';
import { useDebouncedQuery } from '../../hooks/useDebouncedQuery';
import { useStackNavigation } from '../../hooks/useStackNavigation';

/** Stores its query in the parameters of the calling screen, where an open card also reads it. */
export function ConceptSearchField({ label, query }: { label: string; query: string }) {
  const navigation = useStackNavigation();
  const changeText = useDebouncedQuery(
    useCallback((newQuery) => navigation.setParams({ query: newQuery }), [navigation]),
  );
  return <SearchField label={label} initialText={query} onChangeText={changeText} />;
}
