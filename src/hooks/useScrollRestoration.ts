import { useEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { createScrollRestorer } from '../domain/scrollRestorer';

const SCROLL_EVENT_INTERVAL_MS = 16;

type ScrollHandlers = Pick<
  ScrollViewProps,
  'onLayout' | 'onContentSizeChange' | 'onScroll' | 'onScrollBeginDrag'
>;

/** Returns a scroll view's restorer, and the props that feed it and then call `handlers`. */
export function useScrollRestoration(
  scrollToOffset: (offset: number) => void,
  handlers: ScrollHandlers,
) {
  const [restorer] = useState(createScrollRestorer);
  useEffect(() => restorer.attachScrollView(scrollToOffset), [restorer, scrollToOffset]);

  const scrollProps: ScrollHandlers & Pick<ScrollViewProps, 'scrollEventThrottle'> = {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onLayout(event) {
      restorer.resizeViewport(event.nativeEvent.layout);
      handlers.onLayout?.(event);
    },
    onContentSizeChange(width, height) {
      restorer.resizeContent({ width, height });
      handlers.onContentSizeChange?.(width, height);
    },
    onScroll(event) {
      const { contentOffset, layoutMeasurement } = event.nativeEvent;
      const { width, height } = layoutMeasurement;
      restorer.recordScroll(contentOffset.y, { width, height });
      handlers.onScroll?.(event);
    },
    onScrollBeginDrag(event) {
      restorer.beginScroll();
      handlers.onScrollBeginDrag?.(event);
    },
  };
  return { restorer, scrollProps };
}
