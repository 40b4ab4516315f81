import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { countDrafts, getDraft } from '../../domain/exam/exam';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import type { ExamProps } from './useOpenExam';

const CELL_HEIGHT = 48;
const MIN_COLUMN_COUNT = 5;
const MIN_COLUMN_WIDTH = 64;

interface OverviewCellProps {
  index: number;
  isAnswered: boolean;
  isFlagged: boolean;
  onSelect(index: number): void;
}

const OverviewCell = memo(function OverviewCell({
  index,
  isAnswered,
  isFlagged,
  onSelect,
}: OverviewCellProps) {
  const styles = useStyles();
  const colors = useColors();
  const label = t(isAnswered ? 'exam.answeredCell' : 'exam.blankCell', { number: index + 1 });
  return (
    <SpringPressable
      label={isFlagged ? t('exam.flaggedCell', { label }) : label}
      onPress={() => onSelect(index)}
      style={[styles.cell, isAnswered && styles.answeredCell]}
    >
      <AppText
        variant="smallBold"
        color={isAnswered ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {index + 1}
      </AppText>
      {isFlagged && (
        <View style={styles.flag}>
          <Icon name="flag" color={colors.onAction} size={9} />
        </View>
      )}
    </SpringPressable>
  );
});

/** A grid of every question, showing which are answered and which are flagged. */
export function ExamOverview({
  openSession: { questions },
  exam: { drafts },
  onSelect,
}: ExamProps & Pick<OverviewCellProps, 'onSelect'>) {
  const styles = useStyles();
  const [width, measureWidth] = useMeasuredWidth();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_COLUMN_WIDTH));

  function renderCell(index: number) {
    const question = questions[index];
    if (!question) return null;
    const { chosen, isFlagged } = getDraft(drafts, question.id);
    return (
      <OverviewCell
        index={index}
        isAnswered={chosen !== null}
        isFlagged={isFlagged}
        onSelect={onSelect}
      />
    );
  }

  // Padding the indexes to whole rows keeps the last row's cells at the same width.
  const rows = chunk(range(Math.ceil(questions.length / columnCount) * columnCount), columnCount);
  return (
    <View onLayout={measureWidth} style={styles.card}>
      <FlatList
        data={rows}
        keyExtractor={(_, rowIndex) => String(rowIndex)}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={
          <>
            <AppText role="heading" variant="title">
              {t('exam.overview')}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {t('exam.draftCounts', countDrafts(questions, drafts))}
            </AppText>
          </>
        }
        renderItem={({ item: indexes }) => (
          <View style={styles.row}>
            {indexes.map((index) => (
              <View key={index} style={styles.column}>
                {renderCell(index)}
              </View>
            ))}
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    marginHorizontal: GUTTER,
    borderRadius: RADIUS.questionCard,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  grid: { padding: SPACING.lg, gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
  cell: {
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.border,
  },
  answeredCell: { borderColor: colors.primary, backgroundColor: colors.primary },
  flag: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.action,
  },
}));
