import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { AppList } from '../../../components/ui/AppList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { GUTTER } from '../../../constants/layout';
import { isInCategory, type CardCategory } from '../../../domain/concepts/cardCategories';
import {
  getCardStatus,
  isCardSaved,
  listUnreadCards,
  type CardStates,
} from '../../../domain/concepts/cardStates';
import {
  buildTopicRows,
  buildTopicSections,
  type TopicRow,
} from '../../../domain/concepts/topicRows';
import type { CardOutline } from '../../../domain/contentModels';
import { useIsWide } from '../../../hooks/useDeviceLayout';
import { useEdition } from '../../../hooks/useLanguage';
import { useDetailParams, useStackNavigation } from '../../../hooks/useStackNavigation';
import { t } from '../../../localization/translate';
import { useScrollToSelection } from '../useScrollToSelection';
import { TopicActions } from './TopicActions';
import { TopicCardRow } from './TopicCardRow';
import { TopicHeader } from './TopicHeader';
import { useTopicExpansion } from './useTopicExpansion';

// In viewport heights. The default of 21 would mount most of a subject.
const RENDER_WINDOW_SIZE = 7;
// The rows that fill a phone's screen.
const INITIAL_ROW_COUNT = 12;

interface TopicListProps {
  /** In teaching order. */
  cards: readonly CardOutline[];
  category: CardCategory;
  states: CardStates;
  header: ReactElement | null;
}

/** Give it a new `key` with new `cards` or a new `category`, so that it starts from the top. */
export function TopicList({ cards, category, states, header }: TopicListProps) {
  const navigation = useStackNavigation();
  const edition = useEdition();
  const isWide = useIsWide();
  const openCardId = useDetailParams('ConceptDetail')?.conceptId;
  // Opening a card takes it out of "unread", but its row stays for as long as it is open.
  const isListed = (card: CardOutline) =>
    isInCategory(card, category, { states, getCard: edition.getCard }) ||
    (category === 'unread' && card.id === openCardId);
  const sections = buildTopicSections(cards, states, isListed);

  function listInitialTopicIds() {
    if (category !== 'all') return cards.map((card) => card.topicId);
    const nextCard = listUnreadCards(states, cards)[0] ?? cards[0];
    return nextCard ? [nextCard.topicId] : [];
  }

  const { isTopicExpanded, setTopicExpanded } = useTopicExpansion(
    listInitialTopicIds,
    cards.find((card) => card.id === openCardId)?.topicId,
  );
  const rows = buildTopicRows(sections, isTopicExpanded);
  const scrollProps = useScrollToSelection<TopicRow>(
    openCardId,
    (id) => rows.findIndex((row) => row.key === id),
    { shouldScrollOnMount: true },
  );

  // A ref keeps `openCard` stable, so that a change of one card's state re-renders only its row.
  const latestSections = useRef(sections);
  useLayoutEffect(() => {
    latestSections.current = sections;
  });
  const openCard = useCallback(
    (conceptId: string) => {
      const conceptIds = latestSections.current.flatMap(({ listedCards }) =>
        listedCards.map(({ id }) => id),
      );
      Keyboard.dismiss();
      navigation.navigate('ConceptDetail', { conceptId, conceptIds });
    },
    [navigation],
  );

  function renderRow({ item: row }: ListRenderItemInfo<TopicRow>) {
    switch (row.kind) {
      case 'header':
        return (
          <TopicHeader
            topicId={row.section.topic.id}
            name={edition.getTopicName(row.section.topic)}
            cardCount={row.section.cardCount}
            readCount={row.section.readCount}
            isExpanded={row.isExpanded}
            onToggle={setTopicExpanded}
          />
        );
      case 'card':
        return (
          <TopicCardRow
            card={row.card}
            status={getCardStatus(states, row.card.id)}
            isSaved={isCardSaved(states, row.card.id)}
            isSelected={isWide && row.card.id === openCardId}
            onOpen={openCard}
          />
        );
      case 'actions':
        return <TopicActions section={row.section} states={states} onOpenCard={openCard} />;
    }
  }

  if (rows.length === 0) {
    const emptyKey = category === 'unread' || category === 'saved' ? category : 'default';
    return (
      <EmptyState
        title={t(`topics.empty.${emptyKey}.title`)}
        message={t(`topics.empty.${emptyKey}.message`)}
      />
    );
  }
  return (
    <AppList
      {...scrollProps}
      testID="concept-list"
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER } });
