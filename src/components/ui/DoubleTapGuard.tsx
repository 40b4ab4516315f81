import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { measureDistance, type Point } from '../../domain/geometry';

/** Android's double-tap timeout of 300 ms, with a margin for the second tap's own duration. */
export const DOUBLE_TAP_TIMEOUT_MS = 350;
// Less than the distance between the centres of two adjacent touch targets.
const DOUBLE_TAP_RADIUS = 24;

interface TapState {
  /** Where a control was just pressed; null once a second tap there would be deliberate. */
  blockedPoint: Point | null;
  recordTouch(event: GestureResponderEvent): boolean;
  guardPress(action: () => void): void;
  unblockPoint(): void;
}

function createTapStore() {
  let touchPoint: Point | null = null;
  return createStore<TapState>()((set, get) => ({
    blockedPoint: null,
    recordTouch({ nativeEvent: { pageX, pageY } }) {
      touchPoint = { x: pageX, y: pageY };
      // Leaves the touch to the view under it.
      return false;
    },
    guardPress(action) {
      const { blockedPoint } = get();
      // Null for a press by keyboard, screen reader or Android back.
      const point = touchPoint;
      touchPoint = null;
      // A second tap still reaches its control if it lands before the overlay has rendered.
      if (point && blockedPoint && measureDistance(point, blockedPoint) < DOUBLE_TAP_RADIUS) return;
      set({ blockedPoint: point });
      action();
    },
    unblockPoint: () => set({ blockedPoint: null }),
  }));
}

type TapStore = ReturnType<typeof createTapStore>;

const GuardPressContext = createContext<TapState['guardPress']>((action) => action());

function TapOverlay({ store }: { store: TapStore }) {
  const { blockedPoint, unblockPoint } = useStore(store);
  // On Android, gesture-handler looks through a transparent view that has no gesture of its own.
  const [gesture] = useState(() => Gesture.Tap());
  useEffect(() => {
    if (!blockedPoint) return;
    const timeoutId = setTimeout(unblockPoint, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [blockedPoint, unblockPoint]);

  const placement = blockedPoint
    ? { left: blockedPoint.x - DOUBLE_TAP_RADIUS, top: blockedPoint.y - DOUBLE_TAP_RADIUS }
    : styles.inert;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.overlay, placement]} />
    </GestureDetector>
  );
}

/**
 * After a guarded press, covers the pressed point with a transparent overlay for the length of a
 * double tap. Whatever the press put there, be it a control, a dialog's backdrop or a note page,
 * gets no second tap, and a tap anywhere else works at once. It must fill the window.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [store] = useState(createTapStore);
  const { recordTouch, guardPress } = store.getInitialState();
  return (
    <View style={styles.root} onStartShouldSetResponderCapture={recordTouch}>
      <GuardPressContext value={guardPress}>{children}</GuardPressContext>
      <TapOverlay store={store} />
    </View>
  );
}

/** Returns a function that runs a control's `action`, unless the press repeats the previous one. */
export function useGuardPress() {
  return useContext(GuardPressContext);
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', width: 2 * DOUBLE_TAP_RADIUS, height: 2 * DOUBLE_TAP_RADIUS },
  inert: { pointerEvents: 'none' },
});
