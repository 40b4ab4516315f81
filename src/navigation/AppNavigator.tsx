import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { useIsTablet, useIsWide } from '../hooks/useDeviceLayout';
import { useColors } from '../hooks/useTheme';
import type { TabParamList } from './routes';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParamList>();

export function AppNavigator() {
  const colors = useColors();
  const isWide = useIsWide();
  const isTablet = useIsTablet();
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        tabBar={(props) => (isWide ? <Sidebar {...props} /> : <TabBar {...props} />)}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isWide ? 'left' : 'bottom',
          sceneStyle: { backgroundColor: colors.background },
        }}
      >
        <Tabs.Screen name="PracticeTab" component={TabStack} />
        <Tabs.Screen name="ConceptsTab" component={TabStack} />
        <Tabs.Screen name="WrongNotesTab" component={TabStack} />
        <Tabs.Screen name="StatsTab" component={TabStack} />
        {isTablet && <Tabs.Screen name="NotesTab" component={TabStack} />}
        <Tabs.Screen name="SettingsTab" component={TabStack} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
