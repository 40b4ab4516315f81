import { useState } from 'react';
import type { LayoutRectangle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '../constants/layout';
import type { Size } from '../domain/geometry';
import {
  calculateFitScale,
  clampTransform,
  FITTED_TRANSFORM,
  toAbsoluteTransform,
  toRelativeTransform,
  zoomAboutPoint,
  type ZoomBounds,
  type ZoomTransform,
} from '../domain/concepts/zoom';

const MIN_ZOOM_RANGE = 3;
const DOUBLE_TAP_FACTOR = 2;
const TAP_MAX_DISTANCE = 24;
const TIMING = { duration: TRANSITION_DURATION_MS };

/**
 * Fits `content` into `viewport`, and zooms and pans it on the UI thread. `viewport` is relative
 * to the view that receives `gesture`, and `contentStyle` expects the content to be centred in it.
 */
export function useZoomGestures(viewport: LayoutRectangle, content: Size) {
  const fitScale = Math.min(1, calculateFitScale(content, viewport));
  const bounds: ZoomBounds = {
    viewport,
    fittedContent: { width: content.width * fitScale, height: content.height * fitScale },
    // Content that was shrunk a lot to fit can still reach its own size.
    maxZoom: Math.max(MIN_ZOOM_RANGE, 1 / fitScale),
  };
  const centerX = viewport.x + viewport.width / 2;
  const centerY = viewport.y + viewport.height / 2;

  const relativeTransform = useSharedValue(FITTED_TRANSFORM);

  function getTransform() {
    'worklet';
    return toAbsoluteTransform(relativeTransform.get(), bounds);
  }

  function setTransform(newTransform: ZoomTransform, isAnimated = false) {
    'worklet';
    const target = toRelativeTransform(newTransform, bounds);
    relativeTransform.set(isAnimated ? withTiming({ ...target }, TIMING) : target);
  }

  const [isFitted, setIsFitted] = useState(true);
  useAnimatedReaction(
    () => relativeTransform.get().zoom <= 1,
    (isFittedNow, wasFitted) => {
      if (isFittedNow !== wasFitted) scheduleOnRN(setIsFitted, isFittedNow);
    },
  );

  const pinch = Gesture.Pinch()
    .withTestId('table-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX - centerX, y: focalY - centerY };
      setTransform(zoomAboutPoint(getTransform(), scaleChange, focalPoint, bounds));
    });

  const pan = Gesture.Pan()
    .withTestId('table-pan')
    // Android otherwise follows one finger, and a pinch would also drag the content.
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { zoom, x, y } = getTransform();
      setTransform(clampTransform({ zoom, x: x + changeX, y: y + changeY }, bounds));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('table-double-tap')
    .numberOfTaps(2)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      const current = getTransform();
      const focalPoint = { x: x - centerX, y: y - centerY };
      const target =
        current.zoom > 1
          ? FITTED_TRANSFORM
          : zoomAboutPoint(current, DOUBLE_TAP_FACTOR, focalPoint, bounds);
      setTransform(target, true);
    });

  function zoomAboutCenter(factor: number) {
    const target = zoomAboutPoint(getTransform(), factor, { x: 0, y: 0 }, bounds);
    setTransform(target, true);
  }

  const transform = useDerivedValue(() => toAbsoluteTransform(relativeTransform.get(), bounds));
  const contentStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: fitScale * zoom }] };
  });

  const gesture = Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  return { gesture, transform, contentStyle, isFitted, zoomAboutCenter };
}
