import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppScrollView } from '../../components/ui/AppScrollView';
import { screenStyles } from '../../components/ui/Screen';
import { TRANSITION_DURATION_MS } from '../../constants/layout';
import { EDGE_SWIPE_WIDTH } from '../../navigation/useEdgeSwipe';

// The vertical limit is the smaller one, so a diagonal drag scrolls.
const HORIZONTAL_ACTIVATION_DISTANCE = 16;
const VERTICAL_FAILURE_DISTANCE = 12;
const COMPLETION_DISTANCE = 80;
// A release counts as the position that its velocity would reach in this time.
const VELOCITY_PROJECTION_S = 0.1;
/** The fraction of a drag that the page follows when there is no page in that direction. */
const OVERSCROLL_FACTOR = 0.2;
const ENTERING_OFFSET = 80;
const TIMING = { duration: TRANSITION_DURATION_MS };

/** -1 is the previous page and 1 is the next. */
export type PageStep = -1 | 1;

interface SwipePageProps {
  width: number;
  /** The step that led to this page, which then slides in from that side. */
  enteringStep?: PageStep;
  hasPrevious: boolean;
  hasNext: boolean;
  onSwipe(step: PageStep): void;
  children: ReactNode;
}

/** A page that scrolls vertically and is swiped away horizontally. Give each page its own `key`. */
export function SwipePage({
  width,
  enteringStep,
  hasPrevious,
  hasNext,
  onSwipe,
  children,
}: SwipePageProps) {
  const offset = useSharedValue((enteringStep ?? 0) * ENTERING_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const swipeGesture = Gesture.Pan()
    .withTestId('card-swipe')
    .enabled(hasPrevious || hasNext)
    // Leaves the left edge to the back gesture.
    .hitSlop({ left: -EDGE_SWIPE_WIDTH })
    .activeOffsetX([-HORIZONTAL_ACTIVATION_DISTANCE, HORIZONTAL_ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_FAILURE_DISTANCE, VERTICAL_FAILURE_DISTANCE])
    .onUpdate(({ translationX }) => {
      const hasTarget = translationX < 0 ? hasNext : hasPrevious;
      offset.set(hasTarget ? translationX : translationX * OVERSCROLL_FACTOR);
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const step = translationX < 0 ? 1 : -1;
      const hasTarget = step === 1 ? hasNext : hasPrevious;
      const projectedDistance = -step * (translationX + velocityX * VELOCITY_PROJECTION_S);
      const isComplete = isReleased && hasTarget && projectedDistance > COMPLETION_DISTANCE;
      offset.set(withTiming(isComplete ? -step * width : 0, TIMING));
      if (isComplete) scheduleOnRN(onSwipe, step);
    });

  return (
    <AppScrollView testID="concept-page" contentContainerStyle={styles.fill} tabIndex={0}>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[screenStyles.content, offsetStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </AppScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
