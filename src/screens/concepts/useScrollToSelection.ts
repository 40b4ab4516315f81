import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, ViewToken } from 'react-native';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };
// Lets the list measure its rows again after a rotation or a jump.
const LAYOUT_DELAY_MS = 100;

/**
 * Returns FlatList props that bring row `selectedIndex` (-1 for none) into view when it changes.
 * A new list stays at the top, where its best search results are.
 */
export function useScrollToSelection<Item>(selectedIndex: number) {
  const ref = useRef<FlatList<Item>>(null);
  const viewableRows = useRef<ViewToken<Item>[]>([]);
  const initialIndex = useRef(selectedIndex);
  const [failureCount, setFailureCount] = useState(0);
  const hasSelectionChanged = useRef(false);

  useEffect(() => {
    if (selectedIndex !== initialIndex.current) hasSelectionChanged.current = true;
    if (!hasSelectionChanged.current || selectedIndex < 0) return;
    const timeoutId = setTimeout(() => {
      if (viewableRows.current.some(({ index }) => index === selectedIndex)) return;
      ref.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [selectedIndex, failureCount]);

  const recordViewableRows = useCallback((change: { viewableItems: ViewToken<Item>[] }) => {
    viewableRows.current = change.viewableItems;
  }, []);

  /** A row that was never rendered has no offset: scroll to an estimate, and retry. */
  function scrollTowardsRow(failure: { index: number; averageItemLength: number }) {
    const offset = failure.index * failure.averageItemLength;
    ref.current?.scrollToOffset({ offset, animated: false });
    setFailureCount((count) => count + 1);
  }

  return {
    ref,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: recordViewableRows,
    onScrollToIndexFailed: scrollTowardsRow,
  };
}
