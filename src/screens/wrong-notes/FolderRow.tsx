import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { View } from 'react-native';
import { SubjectDot } from '../../components/SubjectDot';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { PressableCard } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Column, Row } from '../../components/ui/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import type { WrongFolderSummary } from '../../domain/studyModels';
import { useEdition } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate, formatRelativeDate } from '../../localization/format';
import { t } from '../../localization/translate';

// The caption names this many subjects; the icons show all of them.
const NAMED_SUBJECT_COUNT = 2;

interface FolderRowProps extends WrongFolderSummary {
  isSelected: boolean;
  onOpen(folderId: string, date: string): void;
}

// A reload returns new `subjectIds` arrays, so the props are compared by value.
export const FolderRow = memo(function FolderRow({
  id,
  date,
  itemCount,
  unresolvedCount,
  subjectIds,
  isSelected,
  onOpen,
}: FolderRowProps) {
  const styles = useStyles();
  const today = useToday();
  const title = formatRelativeDate(date, today);
  const questions = t('common.questionCount', { count: itemCount });
  const subjectNames = subjectIds.map(useEdition().getSubjectName);
  const subjects = t('wrongNotes.subjects', {
    names: subjectNames.slice(0, NAMED_SUBJECT_COUNT).join(', '),
    count: Math.max(0, subjectNames.length - NAMED_SUBJECT_COUNT),
  });
  const isResolved = unresolvedCount === 0;
  const status = isResolved
    ? t('wrongNotes.allResolved')
    : t('wrongNotes.unresolvedCount', { count: unresolvedCount });

  return (
    <PressableCard
      label={`${title}, ${questions}, ${status}`}
      accessibilityHint={subjectNames.join(', ')}
      isSelected={isSelected}
      onPress={() => onOpen(id, date)}
      style={styles.row}
    >
      <View style={styles.dateTile}>
        <AppText variant="caption" color="onPrimaryContainer">
          {formatDate(date, 'month')}
        </AppText>
        <AppText variant="title" color="onPrimaryContainer">
          {formatDate(date, 'day')}
        </AppText>
      </View>
      <Column shouldFill gap="xs">
        <Row gap="xs" shouldSpread>
          <AppText variant="bodyBold">{title}</AppText>
          <Badge
            label={status}
            tone={isResolved ? 'correct' : 'wrong'}
            icon={isResolved ? 'check' : undefined}
          />
        </Row>
        <AppText variant="caption" color="textSecondary">
          {subjectNames.length > 0 ? `${questions} · ${subjects}` : questions}
        </AppText>
        <Row style={styles.subjects}>
          {subjectIds.map((subjectId) => (
            <SubjectDot key={subjectId} subjectId={subjectId} />
          ))}
        </Row>
        <ProgressBar fraction={1 - unresolvedCount / itemCount} />
      </Column>
    </PressableCard>
  );
}, isEqual);

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  subjects: { flexWrap: 'wrap', gap: 2 },
  dateTile: {
    minWidth: 56,
    alignItems: 'center',
    padding: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
}));
