export const CARD_STATUSES = ['unread', 'read', 'known'] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

/** What the user has done with each concept card, by concept ID. */
export interface CardStates {
  statuses: Readonly<Partial<Record<string, CardStatus>>>;
  savedFlags: Readonly<Partial<Record<string, boolean>>>;
}

export const EMPTY_CARD_STATES: CardStates = { statuses: {}, savedFlags: {} };

export function getCardStatus({ statuses }: CardStates, conceptId: string): CardStatus {
  return statuses[conceptId] ?? 'unread';
}

export function isCardSaved({ savedFlags }: CardStates, conceptId: string): boolean {
  return savedFlags[conceptId] ?? false;
}

/** Keeps the order of `cards`. */
export function listUnreadCards<Card extends { id: string }>(
  states: CardStates,
  cards: readonly Card[],
): Card[] {
  return cards.filter(({ id }) => getCardStatus(states, id) === 'unread');
}

export function getStatusAfterRecall(correct: boolean): CardStatus {
  return correct ? 'known' : 'read';
}
