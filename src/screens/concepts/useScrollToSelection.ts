import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ViewToken } from 'react-native';
import type { AppListHandle } from '../../components/ui/AppList';
import { useIsWide } from '../../hooks/useDeviceLayout';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };
// Lets the list measure its rows again after a rotation or a jump.
const LAYOUT_DELAY_MS = 100;

/**
 * Returns AppList props that bring the selected row into view when the selection changes, and when
 * a rotation uncovers the list. `index` is -1 for none. A change of `index` alone, as when a topic
 * above the row expands, does not scroll.
 */
export function useScrollToSelection<Item>(
  selection: { id: string | undefined; index: number },
  { shouldScrollOnMount }: { shouldScrollOnMount: boolean },
) {
  const isWide = useIsWide();
  const ref = useRef<AppListHandle>(null);
  const viewableRows = useRef<ViewToken<Item>[]>([]);
  const selectedId = selection.id;
  const getSelectedIndex = useEffectEvent(() => selection.index);
  const [initialId] = useState(selectedId);
  const [failureCount, setFailureCount] = useState(0);
  // The row that has yet to come into view. It outlasts the selection, which Back ends at once.
  const pendingIndex = useRef<number | null>(null);
  const hasSelectionChanged = useRef(false);

  useEffect(() => {
    const selectedIndex = getSelectedIndex();
    hasSelectionChanged.current ||= selectedId !== initialId;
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
  }, [selectedId, initialId, shouldScrollOnMount, isWide, failureCount]);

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
