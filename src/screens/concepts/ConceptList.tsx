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
  query: string;
  hasSubjectBadges?: boolean;
}

/** The search results for `query`. Give it a new `key` with new `cards`, so that it starts from the top. */
export function ConceptList({ cards, query, hasSubjectBadges }: ConceptListProps) {
  const navigation = useStackNavigation();
  const openCardId = useDetailParams('ConceptDetail')?.conceptId;
  const selectedId = useIsWide() ? openCardId : undefined;
  const scrollProps = useScrollToSelection<CardOutline>(
    openCardId,
    (id) => cards.findIndex((card) => card.id === id),
    // New search results stay at the top, where the best ones are.
    { shouldScrollOnMount: false },
  );
  const resultCount = t('concepts.resultCount', { count: cards.length });

  useAnnouncement(resultCount);

  const openCard = useCallback(
    (conceptId: string) => {
      Keyboard.dismiss();
      navigation.navigate('ConceptDetail', { conceptId });
    },
    [navigation],
  );

  function renderRow({ item: card }: ListRenderItemInfo<CardOutline>) {
    return (
      <ConceptRow
        card={card}
        query={query}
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
        <AppText variant="smallBold" color="textSecondary" style={styles.resultCount}>
          {resultCount}
        </AppText>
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
