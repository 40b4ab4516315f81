import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ViewToken } from 'react-native';
import type { AppListHandle } from '../../components/ui/AppList';
import { useIsWide } from '../../hooks/useDeviceLayout';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };
// Lets the list measure its rows again after a rotation or a jump.
const LAYOUT_DELAY_MS = 100;

/**
 * Returns AppList props that bring the row of `selectedId` into view when the selection changes, and
 * when Back or a rotation uncovers the list. `findRowIndex` returns -1 for an ID without a row. A
 * row that only moves, as when a topic above it expands, is not followed.
 */
export function useScrollToSelection<Item>(
  selectedId: string | undefined,
  findRowIndex: (id: string) => number,
  { shouldScrollOnMount }: { shouldScrollOnMount: boolean },
) {
  const isWide = useIsWide();
  const ref = useRef<AppListHandle>(null);
  const viewableRows = useRef<ViewToken<Item>[]>([]);
  const findCurrentRowIndex = useEffectEvent(findRowIndex);
  const [initialId] = useState(selectedId);
  const [failureCount, setFailureCount] = useState(0);
  // It outlasts the selection: Back also brings the tab bar back, which can cover the row.
  const lastSelectedId = useRef<string>(undefined);
  // The row of the latest scroll, which a failure retries.
  const targetId = useRef<string>(undefined);
  const hasSelectionChanged = useRef(false);

  useEffect(() => {
    hasSelectionChanged.current ||= selectedId !== initialId;
    if (selectedId !== undefined && (shouldScrollOnMount || hasSelectionChanged.current)) {
      lastSelectedId.current = selectedId;
    }
    const timeoutId = setTimeout(() => {
      if (lastSelectedId.current === undefined) return;
      const index = findCurrentRowIndex(lastSelectedId.current);
      targetId.current = lastSelectedId.current;
      if (selectedId === undefined) lastSelectedId.current = undefined;
      if (index < 0 || viewableRows.current.some((row) => row.index === index)) return;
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
    lastSelectedId.current = targetId.current;
    setFailureCount((count) => count + 1);
  }

  return {
    ref,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: recordViewableRows,
    onScrollToIndexFailed: scrollTowardsRow,
  };
}
