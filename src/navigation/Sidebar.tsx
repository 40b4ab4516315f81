import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ScrollView, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Mascot } from '../components/ui/Mascot';
import { SpringPressable } from '../components/ui/SpringPressable';
import { Row } from '../components/ui/Stack';
import { RADIUS, SPACING } from '../constants/layout';
import { createThemedStyles, useColors } from '../hooks/useTheme';
import { t } from '../localization/translate';
import { getSidebarWidth, type RouteLayout } from './routeLayouts';
import { listTabItems } from './tabs';

// The sidebar's width is fixed, and the longest word of a label must fit.
const MAX_FONT_SCALE = 1.5;

export function Sidebar({ layout, ...props }: BottomTabBarProps & { layout: RouteLayout }) {
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom, left } = props.insets;
  const frame = {
    width: getSidebarWidth(layout) + left,
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View testID="sidebar" style={[styles.sidebar, frame]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row style={layout.hasRail ? styles.railBrand : styles.brand}>
          <Mascot size={44} />
          {!layout.hasRail && (
            <AppText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('app.name')}
            </AppText>
          )}
        </Row>
        <View role="tablist" aria-label={t('tabs.label')} style={styles.items}>
          {listTabItems(props).map(({ name, icon, color, isSelected, pressableProps }) => (
            <SpringPressable
              key={name}
              {...pressableProps}
              style={[
                styles.item,
                isSelected && styles.selectedItem,
                name === 'SettingsTab' && styles.lastItem,
              ]}
            >
              <View style={styles.icon}>
                <Icon name={icon} color={colors[color]} />
              </View>
              {!layout.hasRail && (
                <AppText variant="bodyBold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {pressableProps.label}
                </AppText>
              )}
            </SpringPressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.surface },
  content: { flexGrow: 1, padding: SPACING.md, gap: SPACING.md },
  brand: { padding: SPACING.sm },
  railBrand: { justifyContent: 'center', paddingVertical: SPACING.sm },
  items: { flexGrow: 1, gap: SPACING.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  selectedItem: { backgroundColor: colors.primaryContainer },
  lastItem: { marginTop: 'auto' },
  icon: { width: 22, alignItems: 'center' },
}));
