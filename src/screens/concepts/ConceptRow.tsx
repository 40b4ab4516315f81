import compact from 'lodash/compact';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubjectBadge } from '../../components/SubjectBadge';
import { Badge } from '../../components/ui/Badge';
import { PressableCard } from '../../components/ui/Card';
import { HighlightedText } from '../../components/ui/HighlightedText';
import { Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/layout';
import { isOftenExamined, type CardOutline } from '../../domain/contentModels';
import { useEdition, useOtherEdition } from '../../hooks/useLanguage';
import { useAppStore } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { OftenExaminedBadge } from './OftenExaminedBadge';

interface ConceptRowProps {
  card: CardOutline;
  query: string;
  hasSubjectBadge?: boolean;
  isSelected: boolean;
  onOpen(conceptId: string): void;
}

export const ConceptRow = memo(function ConceptRow({
  card: outline,
  query,
  hasSubjectBadge,
  isSelected,
  onOpen,
}: ConceptRowProps) {
  const edition = useEdition();
  const card = edition.getCard(outline);
  const otherTitle = useOtherEdition().getCard(outline).title;
  const { findSnippet } = useAppStore('search', (search) => search.cards);
  const matchText = query && findSnippet(outline, query, edition.language);
  const snippet = matchText === otherTitle ? undefined : matchText;
  const label = compact([
    card.title,
    otherTitle,
    isOftenExamined(card) && t('concepts.oftenExamined'),
    card.needsCheck && t('concepts.needsCheck'),
    hasSubjectBadge && edition.getSubjectName(card.subjectId),
    snippet,
  ]).join(', ');

  return (
    <View style={styles.cell}>
      <PressableCard
        label={label}
        accessibilityState={{ selected: isSelected }}
        isSelected={isSelected}
        onPress={() => onOpen(card.id)}
        testID={isSelected ? 'selected-concept-row' : 'concept-row'}
        style={styles.card}
      >
        <HighlightedText variant="bodyBold" text={card.title} query={query} />
        <Row gap="xs" shouldSpread>
          <HighlightedText variant="small" color="textSecondary" text={otherTitle} query={query} />
          <OftenExaminedBadge card={card} />
          {card.needsCheck && (
            <Badge tone="notice" icon="triangle-exclamation" label={t('concepts.needsCheck')} />
          )}
        </Row>
        {snippet ? (
          <HighlightedText variant="small" color="textSecondary" text={snippet} query={query} />
        ) : null}
        {hasSubjectBadge && <SubjectBadge subjectId={card.subjectId} />}
      </PressableCard>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { paddingBottom: SPACING.sm },
  card: { gap: SPACING.xs },
});
