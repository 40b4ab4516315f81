import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { AppScrollViewHandle } from '../../components/ui/AppScrollView';
import { GUTTER, TOUCH_TARGET } from '../../constants/layout';

// Up to this much content below the viewport is only padding and the edge of the last choice.
const MAX_HIDDEN_HEIGHT = GUTTER + TOUCH_TARGET / 2;

/** Measures the scroll view that receives `scrollProps`, and scrolls it to what the user needs next. */
export function useQuestionScroll() {
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<AppScrollViewHandle>(null);
  const metrics = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const hasScrolledToExplanation = useRef(false);
  const [hasHiddenContent, setHasHiddenContent] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>) {
    const { offset, viewportHeight, contentHeight } = Object.assign(metrics.current, changes);
    setHasHiddenContent(
      viewportHeight > 0 && contentHeight - offset - viewportHeight > MAX_HIDDEN_HEIGHT,
    );
  }

  function scrollToEnd() {
    const { contentHeight, viewportHeight } = metrics.current;
    scrollView.current?.scrollToOffset(contentHeight - viewportHeight, !isMotionReduced);
  }

  function scrollToExplanation({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A later layout comes from rotation, which must keep the scroll position.
    if (hasScrolledToExplanation.current) return;
    hasScrolledToExplanation.current = true;
    const offsetOfBottomEdge = layout.y + layout.height + GUTTER - metrics.current.viewportHeight;
    const offset = Math.max(0, Math.min(layout.y, offsetOfBottomEdge));
    scrollView.current?.scrollToOffset(offset, !isMotionReduced);
  }

  const scrollProps: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
  };
  return { scrollView, scrollProps, hasHiddenContent, scrollToEnd, scrollToExplanation };
}
