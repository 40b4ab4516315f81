import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  NavigationContext,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type NavigatorTypeBagBase,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../hooks/useDeviceLayout';
import { assignPanes } from './routeLayouts';
import type { StackNavigation, StackParamList } from './routes';
import { StackCard } from './StackCard';

/** Beside the root. A route further down keeps its parameters, and mounts again on the way back. */
export const MAX_MOUNTED_ROUTE_COUNT = 6;

type StackState = StackNavigationState<ParamListBase>;
type NoEvents = Record<never, never>;
type SplitStackProps = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  StackState,
  object,
  NoEvents,
  unknown
>;

/**
 * Shows the top route on a narrow window, and a list beside its detail on a wide one. A mounted
 * route stays in the same position of the tree, so rotation keeps its state and scroll offset.
 * NavigationContainer handles Android's back button.
 */
function SplitStackNavigator(props: SplitStackProps) {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    object,
    NoEvents
  >(StackRouter, props);
  const panes = assignPanes(state.routes, useIsWide());
  const firstVisibleIndex = panes[state.index] === 'detail' ? state.index - 1 : state.index;
  const isMounted = (index: number) => index === 0 || index > state.index - MAX_MOUNTED_ROUTE_COUNT;
  const popRoute = useCallback(() => navigation.dispatch(StackActions.pop()), [navigation]);
  const tabNavigation = useContext(NavigationContext) as
    BottomTabNavigationProp<ParamListBase> | undefined;
  const isAtRoot = state.index === 0;

  // The tab cannot address this stack by its key, which a restored navigation state lacks.
  useEffect(() => {
    if (isAtRoot) return;
    return tabNavigation?.addListener('tabPress', () =>
      navigation.dispatch(StackActions.popToTop()),
    );
  }, [isAtRoot, navigation, tabNavigation]);

  return render(
    <View style={styles.stack}>
      {state.routes.map(
        (route, index) =>
          isMounted(index) && (
            <StackCard
              key={route.key}
              routeName={route.name}
              pane={panes[index] ?? 'full'}
              isRoot={index === 0}
              isTop={index === state.index}
              isVisible={index >= firstVisibleIndex}
              onSwipeBack={popRoute}
            >
              {descriptors[route.key]?.render()}
            </StackCard>
          ),
      )}
    </View>,
  );
}

interface SplitStackTypes extends NavigatorTypeBagBase {
  ParamList: StackParamList;
  NavigatorID: undefined;
  State: StackNavigationState<StackParamList>;
  ScreenOptions: object;
  EventMap: NoEvents;
  NavigationList: Record<keyof StackParamList, StackNavigation>;
  Navigator: typeof SplitStackNavigator;
}

export const SplitStack: TypedNavigator<SplitStackTypes> =
  createNavigatorFactory(SplitStackNavigator)();

const styles = StyleSheet.create({ stack: { flex: 1, overflow: 'hidden' } });
