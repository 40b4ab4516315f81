import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { SpringPressable } from '../components/ui/SpringPressable';
import { RADIUS, SPACING } from '../constants/layout';
import { useIsShort } from '../hooks/useDeviceLayout';
import { createThemedStyles, useColors } from '../hooks/useTheme';
import { t } from '../localization/translate';
import { listTabItems } from './tabs';

export function TabBar(props: BottomTabBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const isShort = useIsShort();
  const { insets } = props;

  // Practice home has the Settings button on a narrow window.
  const items = listTabItems(props).filter((item) => item.name !== 'SettingsTab');
  const padding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      role="tablist"
      aria-label={t('tabs.label')}
      testID="tab-bar"
      style={[styles.bar, padding]}
    >
      {items.map(({ name, icon, color, isSelected, pressableProps }) => (
        <SpringPressable
          key={name}
          {...pressableProps}
          style={[styles.tab, isShort && styles.shortTab]}
        >
          <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
            <Icon name={icon} color={colors[color]} size={18} />
          </View>
          {/* Like the platforms' own tab bars, the labels keep their size. */}
          <AppText variant="captionBold" color={color} numberOfLines={1} allowFontScaling={false}>
            {pressableProps.label}
          </AppText>
        </SpringPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  shortTab: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs, paddingVertical: 6 },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
