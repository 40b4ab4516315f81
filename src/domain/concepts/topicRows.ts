import groupBy from 'lodash/groupBy';
import { getCardTopic, type CardOutline, type Topic } from '../contentModels';
import { listUnreadCards, type CardStates } from './cardStates';

export interface TopicSection {
  topic: Topic;
  /** The cards of the topic that the list shows. The counts include the others too. */
  listedCards: readonly CardOutline[];
  cardCount: number;
  readCount: number;
}

/** An expanded topic is its header, a row for each listed card, and its actions. */
export type TopicRow = { key: string } & (
  | { kind: 'header'; section: TopicSection; isExpanded: boolean }
  | { kind: 'card'; card: CardOutline }
  | { kind: 'actions'; section: TopicSection }
);

/** Groups `cards`, which are in teaching order, and omits the topics without a listed card. */
export function buildTopicSections(
  cards: readonly CardOutline[],
  states: CardStates,
  isListed: (card: CardOutline) => boolean,
): TopicSection[] {
  return Object.values(groupBy(cards, (card) => card.topicId)).flatMap((topicCards) => {
    const listedCards = topicCards.filter(isListed);
    if (!listedCards[0]) return [];
    const cardCount = topicCards.length;
    const readCount = cardCount - listUnreadCards(states, topicCards).length;
    return { topic: getCardTopic(listedCards[0]), listedCards, cardCount, readCount };
  });
}

export function buildTopicRows(
  sections: readonly TopicSection[],
  isTopicExpanded: (topicId: string) => boolean,
): TopicRow[] {
  return sections.flatMap((section): TopicRow[] => {
    const { id } = section.topic;
    const isExpanded = isTopicExpanded(id);
    const header: TopicRow = { key: id, kind: 'header', section, isExpanded };
    if (!isExpanded) return [header];
    return [
      header,
      ...section.listedCards.map((card): TopicRow => ({ key: card.id, kind: 'card', card })),
      { key: `${id}/actions`, kind: 'actions', section },
    ];
  });
}
