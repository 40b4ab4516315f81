import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { PressableCard } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Column, Row } from '../../components/ui/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import type { WrongFolderSummary } from '../../domain/studyModels';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate, formatRelativeDate } from '../../localization/format';
import { t } from '../../localization/translate';

// Primitive props let `memo` skip the rows that a reload did not change.
interface FolderRowProps extends WrongFolderSummary {
  isSelected: boolean;
  onOpen(folderId: string, date: string): void;
}

export const FolderRow = memo(function FolderRow({
  id,
  date,
  itemCount,
  unresolvedCount,
  isSelected,
  onOpen,
}: FolderRowProps) {
  const styles = useStyles();
  const today = useToday();
  const title = formatRelativeDate(date, today);
  const questions = t('common.questionCount', { count: itemCount });
  const isResolved = unresolvedCount === 0;
  const status = isResolved
    ? t('wrongNotes.allResolved')
    : t('wrongNotes.unresolvedCount', { count: unresolvedCount });

  return (
    <PressableCard
      label={`${title}, ${questions}, ${status}`}
      isSelected={isSelected}
      onPress={() => onOpen(id, date)}
      style={styles.row}
    >
      <View style={styles.dateTile}>
        <AppText variant="title" color="onPrimaryContainer">
          {formatDate(date, 'day')}
        </AppText>
        <AppText variant="caption" color="onPrimaryContainer">
          {formatDate(date, 'month')}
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
          {questions}
        </AppText>
        <ProgressBar fraction={1 - unresolvedCount / itemCount} />
      </Column>
    </PressableCard>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  dateTile: {
    minWidth: 56,
    alignItems: 'center',
    padding: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
}));
