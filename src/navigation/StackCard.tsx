import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInRight, SlideOutRight } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/ui/AppText';
import { Mascot } from '../components/ui/Mascot';
import { GUTTER, LIST_PANE_WIDTH, SPACING, TRANSITION_DURATION_MS } from '../constants/layout';
import { useIsWide } from '../hooks/useDeviceLayout';
import {
  DetailPaneContext,
  ScreenVisibilityContext,
  useIsScreenVisible,
} from '../hooks/useScreenPlacement';
import { createThemedStyles } from '../hooks/useTheme';
import { t } from '../localization/translate';
import { getRouteLayout, type Pane, type RouteLayout } from './routeLayouts';
import { useEdgeSwipe } from './useEdgeSwipe';

const LIST_PANE_OUTER_WIDTH = LIST_PANE_WIDTH + 2 * GUTTER;
const SLIDE_IN = SlideInRight.duration(TRANSITION_DURATION_MS);
const SLIDE_OUT = SlideOutRight.duration(TRANSITION_DURATION_MS);

interface StackCardProps {
  routeName: string;
  pane: Pane;
  isRoot: boolean;
  isTop: boolean;
  isVisible: boolean;
  onSwipeBack(): void;
  children: ReactNode;
}

/** Removes the insets that the tab bar, the sidebar or the detail pane already covers. */
function usePaneInsets(pane: Pane, { isImmersive, isFullScreen }: RouteLayout) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isWide = useIsWide();
  return useMemo(
    () => ({
      top,
      right: pane === 'list' ? 0 : right,
      bottom: isWide || isImmersive ? bottom : 0,
      left: isWide && !isFullScreen ? 0 : left,
    }),
    [top, right, bottom, left, pane, isWide, isImmersive, isFullScreen],
  );
}

export function StackCard({
  routeName,
  pane,
  isRoot,
  isTop,
  isVisible,
  onSwipeBack,
  children,
}: StackCardProps) {
  const styles = useStyles();
  const layout = getRouteLayout(routeName);
  const { detail, isEdgeSwipeDisabled } = layout;
  const isAnimated = !isRoot && pane !== 'detail';
  const isTabVisible = useIsScreenVisible();
  const insets = usePaneInsets(pane, layout);
  const { swipeGesture, swipeStyle } = useEdgeSwipe(
    routeName,
    isTop && isAnimated && !isEdgeSwipeDisabled,
    onSwipeBack,
  );

  return (
    <Animated.View
      entering={isAnimated && isVisible ? SLIDE_IN : undefined}
      exiting={isAnimated && isVisible ? SLIDE_OUT : undefined}
      aria-hidden={!isVisible}
      style={[styles.card, pane === 'detail' && styles.detailCard, !isVisible && styles.inert]}
    >
      <GestureDetector gesture={swipeGesture} touchAction="auto">
        <Animated.View style={[styles.panes, swipeStyle]}>
          <View style={pane === 'list' ? styles.listPane : styles.fullPane}>
            <ScreenVisibilityContext value={isTabVisible && isVisible}>
              <DetailPaneContext value={pane === 'detail'}>
                <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
              </DetailPaneContext>
            </ScreenVisibilityContext>
          </View>
          {pane === 'list' && detail && isTop && (
            <View style={styles.placeholder}>
              <Mascot size={120} mood="thinking" />
              <AppText variant="heading" color="textSecondary" isCentered>
                {t(detail.placeholder)}
              </AppText>
            </View>
          )}
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  detailCard: { left: LIST_PANE_OUTER_WIDTH },
  inert: { pointerEvents: 'none' },
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fullPane: { flex: 1 },
  listPane: { width: LIST_PANE_OUTER_WIDTH },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: GUTTER,
  },
}));
