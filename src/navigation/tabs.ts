import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';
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
  label: string;
  icon: string;
  isSelected: boolean;
  /** Switches to the tab, or returns to its first screen when it is already selected. */
  select(): void;
}

export function listTabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  return state.routes.map((route, index) => {
    const name = route.name as TabName;
    const isSelected = index === state.index;
    return {
      name,
      label: t(`tabs.${name}`),
      icon: TABS[name].icon,
      isSelected,
      select() {
        if (!isSelected) navigation.navigate(name);
        else if (route.state?.index) {
          navigation.dispatch({ ...StackActions.popToTop(), target: route.state.key });
        }
      },
    };
  });
}
