import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS, WIDE_WINDOW_MIN_WIDTH } from '../constants/layout';

export const EDGE_SWIPE_WIDTH = 24;
const ACTIVATION_DISTANCE = 10;
const COMPLETION_DISTANCE = 120;
// A release counts as the position that its velocity would reach in this time.
const VELOCITY_PROJECTION_S = 0.2;
const OFFSCREEN_OFFSET = 1.5 * WIDE_WINDOW_MIN_WIDTH;

/** The iOS back gesture. Android has a system gesture on the same edge. */
export function useEdgeSwipe(routeName: string, isEnabled: boolean, onSwipeBack: () => void) {
  const offset = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`edge-swipe-${routeName}`)
        .enabled(isEnabled && Platform.OS === 'ios')
        .hitSlop({ left: 0, width: EDGE_SWIPE_WIDTH })
        .activeOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => offset.set(Math.max(0, translationX)))
        .onEnd(({ translationX, velocityX }, isReleased) => {
          const projectedOffset = translationX + velocityX * VELOCITY_PROJECTION_S;
          const shouldGoBack = isReleased && projectedOffset > COMPLETION_DISTANCE;
          offset.set(
            withTiming(
              shouldGoBack ? OFFSCREEN_OFFSET : 0,
              { duration: TRANSITION_DURATION_MS },
              () => {
                if (shouldGoBack) scheduleOnRN(onSwipeBack);
              },
            ),
          );
        }),
    [routeName, isEnabled, offset, onSwipeBack],
  );
  return { swipeGesture, swipeStyle };
}
