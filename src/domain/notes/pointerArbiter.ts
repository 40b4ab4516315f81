import { measureDistance, type Point } from '../geometry';
import type { FingerPair } from './pageViewport';
import { DEFAULT_PRESSURE, type StrokePoint } from './strokeGeometry';

// In dp. A resting palm drifts less than this, so it neither moves the page nor counts as writing.
const PALM_DRIFT_DISTANCE = 12;

// In dp. The first finger of a pinch travels less than this before the second one lands.
const PINCH_LEAD_DISTANCE = 40;

export interface Touch extends Point {
  id: number;
}

/** The effect of one pointer from press to release. Points are in canvas dp. */
export interface Drag {
  move(point: StrokePoint): void;
  commit(): void;
  cancel(): void;
}

interface ArbiterOptions {
  isPalmRejectionEnabled(): boolean;
  /** Returns null when the current tool does nothing at `point`. */
  startDrag(point: StrokePoint): Drag | null;
  /** Returns the function that receives the positions of the two fingers as they move. */
  startPinch(fingers: FingerPair): (fingers: FingerPair) => void;
}

interface Finger {
  start: Point;
  position: Point;
  hasMoved: boolean;
}

/**
 * Decides what each pointer does. The stylus always has priority; one finger drags unless palm
 * rejection is on; two fingers pinch. The `…Touches` methods may also receive the stylus's own
 * pointer, before or after `pressStylus`.
 */
export function createPointerArbiter(options: ArbiterOptions) {
  const fingers = new Map<number, Finger>();
  let isStylusDown = false;
  let drag: Drag | null = null;
  let fingerDragLength = 0;
  let movePinch: ((fingers: FingerPair) => void) | null = null;

  function endDrag(outcome: 'commit' | 'cancel') {
    drag?.[outcome]();
    drag = null;
  }

  /** Ignores the fingers that are down until they are lifted. */
  function clearFingers() {
    fingers.clear();
    movePinch = null;
  }

  function updatePinch(first: Finger, second: Finger) {
    if (!first.hasMoved && !second.hasMoved) return;
    movePinch ??= options.startPinch([first.start, second.start]);
    movePinch([first.position, second.position]);
  }

  /** Makes the next pinch start from the current positions, after a finger is added or lifted. */
  function resetPinch() {
    movePinch = null;
    for (const [id, { position }] of fingers) {
      fingers.set(id, { start: position, position, hasMoved: false });
    }
  }

  return {
    pressStylus(point: StrokePoint) {
      endDrag('cancel');
      clearFingers();
      isStylusDown = true;
      drag = options.startDrag(point);
    },

    moveStylus(point: StrokePoint) {
      if (isStylusDown) drag?.move(point);
    },

    releaseStylus() {
      if (isStylusDown) endDrag('commit');
      isStylusDown = false;
    },

    pressTouches(touches: readonly Touch[]) {
      if (isStylusDown) return;
      for (const touch of touches) {
        fingers.set(touch.id, { start: touch, position: touch, hasMoved: false });
      }
      endDrag(fingerDragLength > PINCH_LEAD_DISTANCE ? 'commit' : 'cancel');
      fingerDragLength = 0;
      resetPinch();
      const [touch] = touches;
      if (touch && fingers.size === 1 && !options.isPalmRejectionEnabled()) {
        drag = options.startDrag({ x: touch.x, y: touch.y, pressure: DEFAULT_PRESSURE });
      }
    },

    moveTouches(touches: readonly Touch[]) {
      for (const touch of touches) {
        const finger = fingers.get(touch.id);
        if (!finger) continue;
        fingerDragLength += measureDistance(finger.position, touch);
        finger.position = touch;
        finger.hasMoved ||= measureDistance(finger.start, touch) > PALM_DRIFT_DISTANCE;
        drag?.move({ x: touch.x, y: touch.y, pressure: DEFAULT_PRESSURE });
      }
      const [first, second] = fingers.values();
      if (first && second) updatePinch(first, second);
    },

    releaseTouches(touches: readonly Touch[]) {
      for (const { id } of touches) {
        if (!fingers.delete(id)) continue;
        endDrag('commit');
        resetPinch();
      }
    },

    /** The system cancels a contact that it classifies as a palm, but also a stroke on rotation. */
    cancelTouches() {
      const [finger] = fingers.values();
      if (finger) endDrag(finger.hasMoved ? 'commit' : 'cancel');
      clearFingers();
    },

    /** Keeps the result of the current drag, and ignores its pointer from now on. */
    interruptInput() {
      endDrag('commit');
      clearFingers();
    },
  };
}

export type PointerArbiter = ReturnType<typeof createPointerArbiter>;
