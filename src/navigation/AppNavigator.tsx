import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { NavigationContainer, type NavigationState, type Route } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet, useIsWide } from '../hooks/useDeviceLayout';
import { useLanguage } from '../hooks/useLanguage';
import { useColors } from '../hooks/useTheme';
import { getSidebarWidth, getTopRouteLayout } from './routeLayouts';
import type { TabParamList } from './routes';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParamList>();

// Memoized, because its parent renders after each navigation.
const TabNavigator = memo(function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isTablet = useIsTablet();

  function hasSidebar(tabRoute: Route<string> | undefined) {
    return isWide && !getTopRouteLayout(tabRoute).isFullScreen;
  }

  function renderTabBar(props: BottomTabBarProps) {
    const tabRoute = props.state.routes[props.state.index];
    if (hasSidebar(tabRoute)) return <Sidebar {...props} layout={getTopRouteLayout(tabRoute)} />;
    return getTopRouteLayout(tabRoute).isImmersive ? null : <TabBar {...props} />;
  }

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        // The sidebar is an overlay in this margin. Changing `tabBarPosition` instead would reorder
        // the views, which detaches the screens and resets their scroll offsets and gestures.
        sceneStyle: {
          marginLeft: hasSidebar(route)
            ? getSidebarWidth(getTopRouteLayout(route)) + insets.left
            : 0,
          backgroundColor: colors.background,
        },
      })}
    >
      <Tabs.Screen name="PracticeTab" component={TabStack} />
      <Tabs.Screen name="ConceptsTab" component={TabStack} />
      <Tabs.Screen name="WrongNotesTab" component={TabStack} />
      <Tabs.Screen name="StatsTab" component={TabStack} />
      {isTablet && <Tabs.Screen name="NotesTab" component={TabStack} />}
      <Tabs.Screen name="SettingsTab" component={TabStack} />
    </Tabs.Navigator>
  );
});

/** A change of language remounts every screen at the same routes, so each string is read again. */
export function AppNavigator() {
  const [navigationState, setNavigationState] = useState<NavigationState>();
  return (
    <NavigationContainer
      key={useLanguage()}
      initialState={navigationState}
      onStateChange={setNavigationState}
      documentTitle={{ enabled: false }}
    >
      <TabNavigator />
    </NavigationContainer>
  );
}
