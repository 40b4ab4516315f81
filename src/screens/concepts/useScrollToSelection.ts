import { useCallback, useEffect, useRef, useState } from 'react';
import type { ViewToken } from 'react-native';
import type { AppListHandle } from '../../components/ui/AppList';
import { useIsWide } from '../../hooks/useDeviceLayout';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };
// Lets the list measure its rows again after a rotation or a jump.
const LAYOUT_DELAY_MS = 100;

/**
 * Returns AppList props that bring row `selectedIndex` (-1 for none) into view when it changes,
 * and when a rotation uncovers the list.
 */
export function useScrollToSelection<Item>(
  selectedIndex: number,
  { shouldScrollOnMount }: { shouldScrollOnMount: boolean },
) {
  const isWide = useIsWide();
  const ref = useRef<AppListHandle>(null);
  const viewableRows = useRef<ViewToken<Item>[]>([]);
  const [initialIndex] = useState(selectedIndex);
  const [failureCount, setFailureCount] = useState(0);
  // The row that has yet to come into view. It outlasts the selection, which Back ends at once.
  const pendingIndex = useRef<number | null>(null);
  const hasSelectionChanged = useRef(false);

  useEffect(() => {
    hasSelectionChanged.current ||= selectedIndex !== initialIndex;
    if (selectedIndex >= 0 && (shouldScrollOnMount || hasSelectionChanged.current)) {
      pendingIndex.current = selectedIndex;
    }
    const timeoutId = setTimeout(() => {
      const index = pendingIndex.current;
      pendingIndex.current = null;
      if (index === null || viewableRows.current.some((row) => row.index === index)) return;
      ref.current?.scrollToIndex({ index, viewPosition: 0.5, animated: isWide });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [selectedIndex, initialIndex, shouldScrollOnMount, isWide, failureCount]);

  const recordViewableRows = useCallback((change: { viewableItems: ViewToken<Item>[] }) => {
    viewableRows.current = change.viewableItems;
  }, []);

  /** A row that was never rendered has no offset: scroll to an estimate, and retry. */
  function scrollTowardsRow(failure: { index: number; averageItemLength: number }) {
    const offset = failure.index * failure.averageItemLength;
    ref.current?.scrollToOffset({ offset, animated: false });
    pendingIndex.current = failure.index;
    setFailureCount((count) => count + 1);
  }

  return {
    ref,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: recordViewableRows,
    onScrollToIndexFailed: scrollTowardsRow,
  };
}
