import { measureDistance, type Point } from '../geometry';

// Distances are in dp.

/** A resting palm drifts less than this, so it neither moves the page nor counts as writing. */
const PALM_DRIFT_DISTANCE = 12;
/** Two fingertips that touch each other are further apart than this; two parts of a palm need not be. */
const MIN_FINGER_DISTANCE = 56;
/** A palm rolls less than this as the hand settles. */
const PALM_ROLL_DISTANCE = 32;
/** The two fingers of one gesture land within this time of each other. */
const MAX_PAIR_DELAY_MS = 250;

export interface Contact {
  start: Point;
  position: Point;
  pressTime: number;
  /** The furthest that it has been from `start`. */
  maxDistance: number;
  isPalm: boolean;
}

export type ContactPair = readonly [Contact, Contact];

export function hasMoved({ maxDistance }: Contact): boolean {
  return maxDistance > PALM_DRIFT_DISTANCE;
}

/** Marks `newContact`, and those of `contacts` that are too close to it for fingers, as a palm. */
export function markPalmContacts(newContact: Contact, contacts: Iterable<Contact>): void {
  for (const contact of contacts) {
    if (measureDistance(contact.position, newContact.position) >= MIN_FINGER_DISTANCE) continue;
    contact.isPalm = true;
    newContact.isPalm = true;
  }
}

/**
 * Returns the contacts that may form a two-finger gesture. With palm rejection they are the latest
 * two, and must have landed together, so that a palm that rests on the screen is never one of them.
 */
export function findPair(contacts: Contact[], isPalmRejectionEnabled: boolean): ContactPair | null {
  const fingers = contacts.filter((contact) => !contact.isPalm);
  const [first, second] = isPalmRejectionEnabled ? fingers.slice(-2) : fingers;
  if (!first || !second) return null;
  const isTogether = second.pressTime - first.pressTime <= MAX_PAIR_DELAY_MS;
  return isTogether || !isPalmRejectionEnabled ? [first, second] : null;
}

/** `distances` are how far each contact has moved since the two were paired. */
export function isPinchIntended(distances: number[], isPalmRejectionEnabled: boolean): boolean {
  if (!isPalmRejectionEnabled) return Math.max(...distances) > PALM_DRIFT_DISTANCE;
  return (
    Math.min(...distances) > PALM_DRIFT_DISTANCE && Math.max(...distances) > PALM_ROLL_DISTANCE
  );
}
