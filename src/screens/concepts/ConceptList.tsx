import { useCallback } from 'react';
import { Keyboard, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { AppList } from '../../components/ui/AppList';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { GUTTER, SPACING } from '../../constants/layout';
import type { CardOutline } from '../../domain/contentModels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { useDetailParams, useStackNavigation } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';
import { ConceptRow } from './ConceptRow';
import { useScrollToSelection } from './useScrollToSelection';

// In viewport heights. The default of 21 would mount most of a subject.
const RENDER_WINDOW_SIZE = 7;

interface ConceptListProps {
  cards: readonly CardOutline[];
  /** When it is empty, `cards` are in teaching order and are grouped by topic. */
  query: string;
  hasSubjectBadges?: boolean;
}

/** Give it a new `key` with new `cards`, so that the list starts from the top. */
export function ConceptList({ cards, query, hasSubjectBadges }: ConceptListProps) {
  const navigation = useStackNavigation();
  const isSearching = query !== '';
  const openCardId = useDetailParams('ConceptDetail')?.conceptId;
  const selectedId = useIsWide() ? openCardId : undefined;
  const scrollProps = useScrollToSelection<CardOutline>(
    cards.findIndex((card) => card.id === openCardId),
    // New search results stay at the top, where the best ones are.
    { shouldScrollOnMount: !isSearching },
  );
  const resultCount = t('concepts.resultCount', { count: cards.length });

  useAnnouncement(isSearching ? resultCount : undefined);

  const openCard = useCallback(
    (conceptId: string) => {
      Keyboard.dismiss();
      navigation.navigate('ConceptDetail', { conceptId });
    },
    [navigation],
  );

  function renderRow({ item: card, index }: ListRenderItemInfo<CardOutline>) {
    return (
      <ConceptRow
        card={card}
        query={query}
        hasTopicHeading={!isSearching && card.topicId !== cards[index - 1]?.topicId}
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
    <AppList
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
