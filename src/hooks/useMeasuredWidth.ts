import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width and its `onLayout` handler. The width is 0 before the first layout. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const measureWidth = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden tab can report a width of 0; keeping the last width avoids a re-layout.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return [width, measureWidth] as const;
}
