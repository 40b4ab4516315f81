import { useCallback, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollRestoration } from '../../hooks/useScrollRestoration';

export interface AppScrollViewHandle {
  scrollToOffset(offset: number, isAnimated: boolean): void;
}

/** A vertical ScrollView that keeps its position through a rotation and back. */
export function AppScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<AppScrollViewHandle> }) {
  const scrollView = useRef<ScrollView>(null);
  const { restorer, scrollProps } = useScrollRestoration(
    useCallback((y) => scrollView.current?.scrollTo({ y, animated: false }), []),
    props,
  );
  useImperativeHandle(ref, () => ({
    scrollToOffset(y, animated) {
      restorer.beginScroll();
      scrollView.current?.scrollTo({ y, animated });
    },
  }));
  return <ScrollView {...props} {...scrollProps} ref={scrollView} />;
}
