import { useMemo } from 'react';
import { Platform } from 'react-native';
import {
  Gesture,
  type GestureTouchEvent,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PointerArbiter } from '../../domain/notes/pointerArbiter';
import { calibratePencilPressure, DEFAULT_PRESSURE } from '../../domain/notes/strokeGeometry';

const IS_IOS = Platform.OS === 'ios';

/** Some styluses report 0 or NaN instead of a pressure. */
function readPressure({ stylusData }: PanGestureHandlerEventPayload, fallback: number): number {
  'worklet';
  if (!stylusData || !(stylusData.pressure > 0)) return fallback;
  const pressure = Math.min(1, stylusData.pressure);
  return IS_IOS ? calibratePencilPressure(pressure) : pressure;
}

/**
 * A UIKit recognizer that tracks a palm ignores the Pencil, so this one must never receive the palm.
 * The `stylusOnly` option is added to iOS by the gesture-handler patch in patches/.
 */
function createStylusPan() {
  const pan = Gesture.Pan();
  Object.assign(pan.config, { stylusOnly: true });
  return pan;
}

/**
 * Follows a stylus and nothing else. Android reports stylus data only for a recognizer's first
 * pointer, so this one fails on a palm, and is then free to start again when the stylus lands.
 * `pointerType` cannot serve instead: Android keeps the type of the first contact on the screen.
 */
function useStylusGesture({ pressStylus, moveStylus, releaseStylus }: PointerArbiter) {
  const contact = useSharedValue<'none' | 'stylus' | 'other'>('none');
  const pointerId = useSharedValue<number | null>(null);
  const pressure = useSharedValue(DEFAULT_PRESSURE);

  return useMemo(() => {
    // Positions come from touch events, because a pan's own position averages in the palm.
    function findStylus({ changedTouches }: GestureTouchEvent) {
      'worklet';
      return changedTouches.find((touch) => touch.id === pointerId.get());
    }

    return createStylusPan()
      .withTestId('stylus')
      .minDistance(0)
      .onBegin((event) => {
        'worklet';
        contact.set(event.stylusData ? 'stylus' : 'other');
        if (!event.stylusData) return;
        pressure.set(readPressure(event, DEFAULT_PRESSURE));
        scheduleOnRN(pressStylus, { x: event.x, y: event.y, pressure: pressure.get() });
      })
      .onTouchesDown(({ changedTouches }, stateManager) => {
        'worklet';
        if (pointerId.get() === null) pointerId.set(changedTouches[0]?.id ?? null);
        if (contact.get() === 'other') stateManager.fail();
      })
      .onUpdate((event) => {
        'worklet';
        pressure.set(readPressure(event, pressure.get()));
      })
      .onTouchesMove((event, stateManager) => {
        'worklet';
        const touch = findStylus(event);
        // Covers a first touch event that arrived before `onBegin`.
        if (contact.get() === 'other') stateManager.fail();
        else if (touch)
          scheduleOnRN(moveStylus, { x: touch.x, y: touch.y, pressure: pressure.get() });
      })
      .onTouchesUp((event, stateManager) => {
        'worklet';
        // A palm that stays down would otherwise keep the recognizer from starting the next stroke.
        if (event.numberOfTouches > 0 && findStylus(event)) stateManager.end();
      })
      .onFinalize(() => {
        'worklet';
        if (contact.get() === 'stylus') scheduleOnRN(releaseStylus);
        contact.set('none');
        pointerId.set(null);
      });
  }, [contact, pointerId, pressure, pressStylus, moveStylus, releaseStylus]);
}

function useTouchGesture(arbiter: PointerArbiter) {
  const { pressTouches, moveTouches, releaseTouches, cancelTouches } = arbiter;
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('touch')
        .minDistance(0)
        .onTouchesDown(({ changedTouches }) => {
          'worklet';
          scheduleOnRN(pressTouches, changedTouches);
        })
        .onTouchesMove(({ changedTouches }) => {
          'worklet';
          scheduleOnRN(moveTouches, changedTouches);
        })
        .onTouchesUp(({ changedTouches }) => {
          'worklet';
          scheduleOnRN(releaseTouches, changedTouches);
        })
        .onTouchesCancelled(() => {
          'worklet';
          scheduleOnRN(cancelTouches);
        }),
    [pressTouches, moveTouches, releaseTouches, cancelTouches],
  );
}

/** Both recognizers run as worklets, so their events reach `arbiter` in order. */
export function useCanvasGesture(arbiter: PointerArbiter) {
  const stylusGesture = useStylusGesture(arbiter);
  const touchGesture = useTouchGesture(arbiter);
  return useMemo(
    () => Gesture.Simultaneous(stylusGesture, touchGesture),
    [stylusGesture, touchGesture],
  );
}
