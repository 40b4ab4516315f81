import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { SpringPressableProps } from '../components/ui/SpringPressable';
import type { ColorName } from '../constants/colors';
import { t } from '../localization/translate';
import type { StackParamList, TabName } from './routes';

export const TABS: Record<TabName, { icon: string; rootRouteName: keyof StackParamList }> = {
  PracticeTab: { icon: 'pencil', rootRouteName: 'PracticeHome' },
  ConceptsTab: { icon: 'book-open', rootRouteName: 'ConceptsHome' },
  WrongNotesTab: { icon: 'folder-open', rootRouteName: 'WrongNotesHome' },
  StatsTab: { icon: 'chart-simple', rootRouteName: 'StatsHome' },
  NotesTab: { icon: 'pen-nib', rootRouteName: 'NotesHome' },
  SettingsTab: { icon: 'gear', rootRouteName: 'SettingsHome' },
};

export interface TabItem {
  name: TabName;
  icon: string;
  color: ColorName;
  isSelected: boolean;
  /** A press switches to the tab, or returns to its first screen when it is already selected. */
  pressableProps: SpringPressableProps;
}

export function listTabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  return state.routes.map((route, index) => {
    const name = route.name as TabName;
    const isSelected = index === state.index;

    function selectTab() {
      if (!isSelected) {
        navigation.navigate(name);
      } else {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      }
    }

    return {
      name,
      icon: TABS[name].icon,
      color: isSelected ? 'onPrimaryContainer' : 'textSecondary',
      isSelected,
      pressableProps: {
        role: 'tab',
        label: t(`tabs.${name}`),
        'aria-selected': isSelected,
        onPress: selectTab,
      },
    };
  });
}
