import { isOftenExamined, type CardOutline, type ConceptCard } from '../contentModels';
import { getCardStatus, isCardSaved, type CardStates } from './cardStates';

export const CARD_CATEGORIES = [
  'all',
  'oftenExamined',
  'unread',
  'withFigure',
  'withTable',
  'saved',
  'needsCheck',
] as const;
export type CardCategory = (typeof CARD_CATEGORIES)[number];

interface CategoryContext {
  states: CardStates;
  /** Called only for a category that the outline cannot decide. */
  getCard(outline: CardOutline): ConceptCard;
}

const PREDICATES: Record<CardCategory, (card: CardOutline, context: CategoryContext) => boolean> = {
  all: () => true,
  oftenExamined: isOftenExamined,
  unread: ({ id }, { states }) => getCardStatus(states, id) === 'unread',
  withFigure: (card, { getCard }) => getCard(card).figureIds.length > 0,
  withTable: (card, { getCard }) => getCard(card).tables.length > 0,
  saved: ({ id }, { states }) => isCardSaved(states, id),
  needsCheck: ({ needsCheck }) => needsCheck,
};

export function isInCategory(
  card: CardOutline,
  category: CardCategory,
  context: CategoryContext,
): boolean {
  return PREDICATES[category](card, context);
}
