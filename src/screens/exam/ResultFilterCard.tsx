import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Row } from '../../components/ui/Stack';
import { GUTTER, SPACING } from '../../constants/layout';
import type { SubjectId } from '../../domain/contentModels';
import { OUTCOME_FILTERS, type ResultFilter } from '../../domain/exam/examReview';
import { useEdition } from '../../hooks/useLanguage';
import { t } from '../../localization/translate';

interface ResultFilterCardProps {
  filter: ResultFilter;
  subjectIds: readonly SubjectId[];
  matchCount: number;
  /** The flagged questions that match the other filters. */
  flaggedCount: number;
  onChange(filter: ResultFilter): void;
}

export function ResultFilterCard({
  filter,
  subjectIds,
  matchCount,
  flaggedCount,
  onChange,
}: ResultFilterCardProps) {
  const edition = useEdition();
  return (
    <Card>
      <Row shouldSpread>
        <AppText role="heading" variant="heading">
          {t('exam.reviewAnswers')}
        </AppText>
        <AppText variant="small" color="textSecondary" aria-live="polite">
          {t('common.questionCount', { count: matchCount })}
        </AppText>
      </Row>
      <SegmentedControl
        label={t('exam.filterLabel')}
        values={OUTCOME_FILTERS}
        selectedValue={filter.outcome}
        getLabel={(value) => t(`exam.filters.${value}`)}
        onSelect={(outcome) => onChange({ ...filter, outcome })}
      />
      {subjectIds.length > 1 && (
        <View style={styles.chips}>
          <ChipGroup
            label={t('exam.subjectFilterLabel')}
            values={['all', ...subjectIds] as const}
            selectedValue={filter.subjectId}
            getLabel={(value) =>
              value === 'all' ? t('exam.allSubjects') : edition.getSubjectName(value)
            }
            onSelect={(subjectId) => onChange({ ...filter, subjectId })}
          />
        </View>
      )}
      <CheckboxRow
        title={t('exam.flaggedOnly')}
        questionCount={flaggedCount}
        checked={filter.isFlaggedOnly}
        onToggle={() => onChange({ ...filter, isFlaggedOnly: !filter.isFlaggedOnly })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels ChipGroup's own padding, so that the chips scroll to the card's edges.
  chips: { marginHorizontal: -GUTTER, marginBottom: -SPACING.md },
});
