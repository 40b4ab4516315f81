import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GRID_MAX_WIDTH, GUTTER, READING_MAX_WIDTH, SPACING } from '../../constants/layout';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { useIsScreenVisible } from '../../hooks/useScreenPlacement';
import { useColors } from '../../hooks/useTheme';

const MAX_WIDTHS = { reading: READING_MAX_WIDTH, grid: GRID_MAX_WIDTH, full: undefined };

interface ScreenProps {
  background?: 'background' | 'question';
  /** The content is centred once the screen is wider than this. */
  width?: keyof typeof MAX_WIDTHS;
  children: ReactNode;
}

/** The root of every screen. The navigator removes the insets that the tab bar or sidebar covers. */
export function Screen({ background = 'background', width = 'reading', children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  // The sidebar or the save error's banner otherwise lies behind the status bar's clock.
  const isBehindStatusBar = !useIsWide() && insets.top > 0;
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, padding, { backgroundColor: colors[background] }]}>
      {isVisible && isBehindStatusBar && background === 'question' && <StatusBar style="light" />}
      <View style={[styles.column, { maxWidth: MAX_WIDTHS[width] }]}>{children}</View>
    </View>
  );
}

/** The fixed area below a screen's scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={styles.footer}>{children}</View>;
}

export const screenStyles = StyleSheet.create({
  /** For the `contentContainerStyle` of a screen's ScrollView or FlatList. */
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: SPACING.md },
  /** For a fixed control between the header and the scrolling content. */
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  footer: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md, gap: SPACING.sm },
});
