import maxBy from 'lodash/maxBy';
import type { Size } from './geometry';

// After a resize, a list renders and measures its rows in several passes within this time.
export const RESIZE_SETTLE_MS = 400;

/** A mounted row. Its host view reports the current layout synchronously. */
export interface RowView {
  readonly offsetTop: number;
  readonly offsetHeight: number;
}

/** The point of the content at the top of the viewport. */
interface Anchor {
  /** Null for the content above the first row, which is all the content if there are no rows. */
  row: RowView | null;
  /** Of the row's height. */
  fraction: number;
}

/**
 * Keeps the same content at the top of a scroll view when its size changes. Only scrolling moves the
 * anchor, so it outlasts a layout in which the content is too short to reach it.
 */
export function createScrollRestorer() {
  const rows = new Set<RowView>();
  let viewport: Size | null = null;
  let content: Size | null = null;
  let offset = 0;
  let anchor: Anchor = { row: null, fraction: 0 };
  let settleTimeoutId: ReturnType<typeof setTimeout> | null = null;
  let scrollTo: ((offset: number) => void) | null = null;

  const getMaxOffset = () => Math.max(0, (content?.height ?? 0) - (viewport?.height ?? 0));

  function measureRow(row: RowView | null) {
    if (row) return { top: row.offsetTop, height: row.offsetHeight };
    const rowTops = [...rows].map(({ offsetTop }) => offsetTop);
    return { top: 0, height: Math.min(content?.height ?? 0, ...rowTops) };
  }

  function captureAnchor() {
    const rowsAbove = [...rows].filter(({ offsetTop }) => offsetTop <= offset);
    const row = maxBy(rowsAbove, ({ offsetTop }) => offsetTop) ?? null;
    const { top, height } = measureRow(row);
    anchor = { row, fraction: height > 0 ? (offset - top) / height : 0 };
  }

  function getAnchorOffset(): number {
    if (anchor.row && !rows.has(anchor.row)) return offset;
    const { top, height } = measureRow(anchor.row);
    return top + anchor.fraction * height;
  }

  function restoreAnchor() {
    const targetOffset = Math.max(0, Math.min(getAnchorOffset(), getMaxOffset()));
    if (Math.abs(targetOffset - offset) < 1) return;
    offset = targetOffset;
    scrollTo?.(targetOffset);
  }

  function endResize() {
    if (settleTimeoutId !== null) clearTimeout(settleTimeoutId);
    settleTimeoutId = null;
  }

  function continueResize() {
    endResize();
    settleTimeoutId = setTimeout(endResize, RESIZE_SETTLE_MS);
    restoreAnchor();
  }

  function resizeViewport(size: Size) {
    const previous = viewport;
    // A hidden tab reports an empty size.
    if (size.width === 0) return;
    viewport = size;
    if (!previous) return;
    // A scroll event and a layout event can round the same size differently.
    if (Math.abs(size.width - previous.width) >= 1) continueResize();
    else if (Math.abs(size.height - previous.height) >= 1) restoreAnchor();
  }

  return {
    resizeViewport,

    resizeContent(size: Size) {
      const previous = content;
      if (size.width === 0) return;
      content = size;
      const hasNewWidth = previous !== null && Math.abs(size.width - previous.width) >= 1;
      if (hasNewWidth || settleTimeoutId !== null) continueResize();
      else if (size.height !== previous?.height) captureAnchor();
    },

    /** The scroll that a resize causes can be reported before the resize, hence `viewportSize`. */
    recordScroll(newOffset: number, viewportSize: Size) {
      if (viewportSize.width === 0) return;
      offset = newOffset;
      resizeViewport(viewportSize);
      const isClamped = offset > getMaxOffset() - 1 && getAnchorOffset() > offset;
      if (settleTimeoutId === null && !isClamped) captureAnchor();
    },

    /** Makes the scroll that follows move the anchor, even directly after a resize. */
    beginScroll: endResize,

    /** Returns the function that unregisters `row`. */
    registerRow(row: RowView) {
      rows.add(row);
      return () => void rows.delete(row);
    },

    /** Returns the function that detaches the scroll view. */
    attachScrollView(scrollToOffset: (offset: number) => void) {
      scrollTo = scrollToOffset;
      return () => {
        scrollTo = null;
        endResize();
      };
    },
  };
}

export type ScrollRestorer = ReturnType<typeof createScrollRestorer>;
