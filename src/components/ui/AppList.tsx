import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type Ref,
} from 'react';
import { FlatList, View, type CellRendererProps, type FlatListProps } from 'react-native';
import type { RowView, ScrollRestorer } from '../../domain/scrollRestorer';
import { useScrollRestoration } from '../../hooks/useScrollRestoration';

const RestorerContext = createContext<ScrollRestorer | null>(null);

function RowCell({ children, style, onLayout, onFocusCapture }: CellRendererProps<unknown>) {
  const restorer = useContext(RestorerContext);
  // Host views have the layout properties of RowView, which the type of View omits.
  const view = useRef<View & RowView>(null);
  useLayoutEffect(
    () => (view.current ? restorer?.registerRow(view.current) : undefined),
    [restorer],
  );
  return (
    <View {...{ style, onLayout, onFocusCapture }} ref={view}>
      {children}
    </View>
  );
}

export type AppListHandle = Pick<FlatList, 'scrollToIndex' | 'scrollToOffset'>;

/** A vertical FlatList that keeps its top row through a rotation and back. */
export function AppList<Item>({
  ref,
  ...props
}: FlatListProps<Item> & { ref?: Ref<AppListHandle> }) {
  const list = useRef<FlatList<Item>>(null);
  const { restorer, scrollProps } = useScrollRestoration(
    useCallback((offset) => list.current?.scrollToOffset({ offset, animated: false }), []),
    props,
  );
  useImperativeHandle(ref, () => ({
    scrollToIndex(options) {
      restorer.beginScroll();
      list.current?.scrollToIndex(options);
    },
    scrollToOffset(options) {
      restorer.beginScroll();
      list.current?.scrollToOffset(options);
    },
  }));
  return (
    <RestorerContext value={restorer}>
      <FlatList {...props} {...scrollProps} ref={list} CellRendererComponent={RowCell} />
    </RestorerContext>
  );
}
