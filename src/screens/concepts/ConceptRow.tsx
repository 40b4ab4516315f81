import compact from 'lodash/compact';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubjectBadge } from '../../components/SubjectBadge';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { PressableCard } from '../../components/ui/Card';
import { HighlightedText } from '../../components/ui/HighlightedText';
import { Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/layout';
import type { ConceptCard } from '../../domain/contentModels';
import { getCardSearchFields } from '../../domain/search/searchFields';
import { createSnippet } from '../../domain/search/searchHighlights';
import { useContent } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';

interface ConceptRowProps {
  card: ConceptCard;
  query: string;
  hasTopicHeading: boolean;
  hasSubjectBadge?: boolean;
  isSelected: boolean;
  onOpen(conceptId: string): void;
}

export const ConceptRow = memo(function ConceptRow({
  card,
  query,
  hasTopicHeading,
  hasSubjectBadge,
  isSelected,
  onOpen,
}: ConceptRowProps) {
  const subject = useContent().getSubject(card.subjectId);
  const snippet = query && createSnippet(getCardSearchFields(card), query);
  const label = compact([
    card.title,
    card.koreanTerm,
    card.needsCheck && t('concepts.needsCheck'),
    hasSubjectBadge && subject.name,
    snippet,
  ]).join(', ');

  return (
    <View style={styles.cell}>
      {hasTopicHeading && (
        <AppText role="heading" variant="heading" style={styles.topic}>
          {card.topic}
        </AppText>
      )}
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
          <HighlightedText
            variant="koreanTerm"
            color="textSecondary"
            text={card.koreanTerm}
            query={query}
          />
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
  topic: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  card: { gap: SPACING.xs },
});
