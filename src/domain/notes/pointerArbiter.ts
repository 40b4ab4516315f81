import { measureDistance, type Point } from '../geometry';
import {
  findPair,
  hasMoved,
  isPinchIntended,
  markPalmContacts,
  type Contact,
  type ContactPair,
} from './fingerContacts';
import type { FingerPair } from './pageViewport';
import { DEFAULT_PRESSURE, type StrokePoint } from './strokeGeometry';

// In dp. The first finger of a pinch travels less than this before the second one lands.
const PINCH_LEAD_DISTANCE = 40;
const MAX_TAP_DURATION_MS = 300;

export interface Touch extends Point {
  id: number;
}

/** The effect of one pointer from press to release. Points are in canvas dp. */
export interface Drag {
  move(point: StrokePoint): void;
  commit(): void;
  cancel(): void;
}

export interface Pinch {
  move(fingers: FingerPair): void;
  /** `isReleased` is false when something other than a lifted finger ends the pinch. */
  end(isReleased: boolean): void;
}

interface ArbiterOptions {
  isPalmRejectionEnabled(): boolean;
  /** In milliseconds from any origin. */
  getTime(): number;
  /** Returns null when nothing happens at `point`. A pointer that cannot write may be a palm. */
  startDrag(point: StrokePoint, canWrite: boolean): Drag | null;
  startPinch(fingers: FingerPair): Pinch;
  handleTwoFingerTap(): void;
}

const toStrokePoint = ({ x, y }: Point) => ({ x, y, pressure: DEFAULT_PRESSURE });
const getPositions = ([first, second]: ContactPair): FingerPair => [
  first.position,
  second.position,
];

/**
 * Decides what each pointer does. The stylus always has priority; one finger drags, but cannot write
 * when palm rejection is on; two fingers pinch or tap. The `…Touches` methods may also receive the
 * stylus's own pointer, before or after `pressStylus`.
 */
export function createPointerArbiter(options: ArbiterOptions) {
  const contacts = new Map<number, Contact>();
  let isStylusDown = false;
  let drag: Drag | null = null;
  let dragContact: Contact | null = null;
  let fingerDragLength = 0;
  let pair: { contacts: ContactPair; start: FingerPair } | null = null;
  let pinch: Pinch | null = null;

  function endDrag(outcome: 'commit' | 'cancel') {
    const endedDrag = drag;
    drag = null;
    dragContact = null;
    fingerDragLength = 0;
    endedDrag?.[outcome]();
  }

  function endPinch(isReleased: boolean) {
    const endedPinch = pinch;
    pinch = null;
    pair = null;
    endedPinch?.end(isReleased);
  }

  /** Ignores the contacts that are down until they are lifted. */
  function clearContacts() {
    contacts.clear();
    endPinch(false);
  }

  function updatePair() {
    const pairContacts = findPair([...contacts.values()], options.isPalmRejectionEnabled());
    pair = pairContacts && { contacts: pairContacts, start: getPositions(pairContacts) };
  }

  function updatePinch({ contacts: pairContacts, start }: NonNullable<typeof pair>) {
    const positions = getPositions(pairContacts);
    const distances = [
      measureDistance(start[0], positions[0]),
      measureDistance(start[1], positions[1]),
    ];
    if (!pinch && !isPinchIntended(distances, options.isPalmRejectionEnabled())) return;
    pinch ??= options.startPinch(start);
    pinch.move(positions);
  }

  function isTap(contact: Contact): boolean {
    return !hasMoved(contact) && options.getTime() - contact.pressTime <= MAX_TAP_DURATION_MS;
  }

  return {
    pressStylus(point: StrokePoint) {
      endDrag('cancel');
      clearContacts();
      isStylusDown = true;
      drag = options.startDrag(point, true);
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
      const isRejecting = options.isPalmRejectionEnabled();
      const pressTime = options.getTime();
      let contact: Contact | undefined;
      for (const touch of touches) {
        contact = { start: touch, position: touch, pressTime, maxDistance: 0, isPalm: false };
        contacts.delete(touch.id);
        if (isRejecting) markPalmContacts(contact, contacts.values());
        contacts.set(touch.id, contact);
      }
      endDrag(fingerDragLength > PINCH_LEAD_DISTANCE ? 'commit' : 'cancel');
      if (!pinch) updatePair();
      if (!contact || contact.isPalm || pair) return;
      drag = options.startDrag(toStrokePoint(contact.start), !isRejecting);
      dragContact = contact;
    },

    moveTouches(touches: readonly Touch[]) {
      for (const touch of touches) {
        const contact = contacts.get(touch.id);
        if (!contact) continue;
        if (contact === dragContact) {
          fingerDragLength += measureDistance(contact.position, touch);
          drag?.move(toStrokePoint(touch));
        }
        contact.position = touch;
        contact.maxDistance = Math.max(contact.maxDistance, measureDistance(contact.start, touch));
      }
      if (pair) updatePinch(pair);
    },

    releaseTouches(touches: readonly Touch[]) {
      const released = touches.flatMap(({ id }) => contacts.get(id) ?? []);
      touches.forEach(({ id }) => contacts.delete(id));
      if (dragContact && released.includes(dragContact)) endDrag('commit');
      if (!pair?.contacts.some((contact) => released.includes(contact))) return;
      const isTwoFingerTap = !pinch && pair.contacts.every(isTap);
      endPinch(true);
      if (!isTwoFingerTap) return updatePair();
      clearContacts();
      options.handleTwoFingerTap();
    },

    /** The system cancels a contact that it classifies as a palm, but also a stroke on rotation. */
    cancelTouches() {
      if (dragContact) endDrag(hasMoved(dragContact) ? 'commit' : 'cancel');
      clearContacts();
    },

    /** Keeps the result of the current drag, and ignores its pointer from now on. */
    interruptInput() {
      endDrag('commit');
      clearContacts();
    },
  };
}

export type PointerArbiter = ReturnType<typeof createPointerArbiter>;
