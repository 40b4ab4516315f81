import { useCallback } from 'react';
import { FlatList, Keyboard, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { GUTTER, SPACING } from '../../constants/layout';
import type { ConceptCard } from '../../domain/contentModels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';
import { ConceptRow } from './ConceptRow';
import { useScrollToSelection } from './useScrollToSelection';

// In viewport heights. The default of 21 would mount most of a subject.
const RENDER_WINDOW_SIZE = 7;

interface ConceptListProps {
  cards: readonly ConceptCard[];
  /** When it is empty, `cards` are in teaching order and are grouped by topic. */
  query: string;
  /** The card that is open beside the list. */
  selectedId?: string;
  hasSubjectBadges?: boolean;
}

/** Give it a new `key` with new `cards`, so that the list starts from the top. */
export function ConceptList({ cards, query, selectedId, hasSubjectBadges }: ConceptListProps) {
  const navigation = useStackNavigation();
  const scrollProps = useScrollToSelection<ConceptCard>(
    cards.findIndex((card) => card.id === selectedId),
  );
  const isSearching = query !== '';
  const resultCount = t('concepts.resultCount', { count: cards.length });

  useAnnouncement(isSearching ? resultCount : undefined);

  const openCard = useCallback(
    (conceptId: string) => {
      Keyboard.dismiss();
      navigation.navigate('ConceptDetail', { conceptId, siblingIds: cards.map(({ id }) => id) });
    },
    [navigation, cards],
  );

  function renderRow({ item: card, index }: ListRenderItemInfo<ConceptCard>) {
    return (
      <ConceptRow
        card={card}
        query={query}
        hasTopicHeading={!isSearching && card.topic !== cards[index - 1]?.topic}
        hasSubjectBadge={hasSubjectBadges}
        isSelected={card.id === selectedId}
        onOpen={openCard}
      />
    );
  }

  if (cards.length === 0) {
    return (
      <View style={styles.aboveKeyboard}>
        <EmptyState
          mood="thinking"
          title={t('concepts.noMatchTitle')}
          message={t('concepts.noMatchMessage')}
        />
      </View>
    );
  }
  return (
    <FlatList
      {...scrollProps}
      testID="concept-list"
      data={cards}
      renderItem={renderRow}
      ListHeaderComponent={
        isSearching ? (
          <AppText variant="smallBold" color="textSecondary" style={styles.resultCount}>
            {resultCount}
          </AppText>
        ) : null
      }
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // No `gap`: FlatList omits it from the spacers that replace unmounted rows.
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  resultCount: { paddingBottom: SPACING.sm },
  // Keeps the message at the top instead of centring it behind the keyboard.
  aboveKeyboard: { flexShrink: 1 },
});
