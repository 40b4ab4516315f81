import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { memo, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { countDrafts, getDraft } from '../../domain/exam/examDrafts';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { formatDraftLabel } from './formatDraftLabel';
import type { ExamProps } from './useOpenExam';

const CELL_HEIGHT = 48;
const ROW_HEIGHT = CELL_HEIGHT + SPACING.sm;
// The overview opens with this many rows above the current question's.
const LEADING_ROW_COUNT = 2;
const MIN_COLUMN_COUNT = 5;
const MIN_COLUMN_WIDTH = 64;

interface OverviewCellProps {
  index: number;
  isAnswered: boolean;
  isFlagged: boolean;
  isCurrent: boolean;
  onSelect(index: number): void;
}

const OverviewCell = memo(function OverviewCell({
  index,
  isAnswered,
  isFlagged,
  isCurrent,
  onSelect,
}: OverviewCellProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <SpringPressable
      label={formatDraftLabel({ index, isAnswered, isFlagged, isCurrent })}
      onPress={() => onSelect(index)}
      style={[styles.cell, isAnswered && styles.answeredCell]}
    >
      {isCurrent && <View style={styles.currentRing} />}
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

/** A grid of every question, marking the current, the answered and the flagged ones. */
export function ExamOverview({
  openSession: { questions, questionIndex },
  exam: { drafts },
  onSelect,
}: ExamProps & Pick<OverviewCellProps, 'onSelect'>) {
  const styles = useStyles();
  const [width, measureWidth] = useMeasuredWidth();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_COLUMN_WIDTH));
  const list = useRef<FlatList<number[]>>(null);

  useEffect(() => {
    const topRowIndex = Math.max(0, Math.floor(questionIndex / columnCount) - LEADING_ROW_COUNT);
    if (width > 0)
      list.current?.scrollToOffset({ offset: topRowIndex * ROW_HEIGHT, animated: false });
  }, [questionIndex, columnCount, width]);

  function renderCell(index: number) {
    const question = questions[index];
    if (!question) return null;
    const { chosen, isFlagged } = getDraft(drafts, question.id);
    return (
      <OverviewCell
        index={index}
        isAnswered={chosen !== null}
        isFlagged={isFlagged}
        isCurrent={index === questionIndex}
        onSelect={onSelect}
      />
    );
  }

  // Padding the indexes to whole rows keeps the last row's cells at the same width.
  const rows = chunk(range(Math.ceil(questions.length / columnCount) * columnCount), columnCount);
  return (
    <View onLayout={measureWidth} style={styles.card}>
      <FlatList
        ref={list}
        data={rows}
        getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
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
  grid: { padding: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.sm },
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
  currentRing: {
    position: 'absolute',
    inset: -7,
    borderRadius: RADIUS.control + 5,
    borderWidth: 3,
    borderColor: colors.text,
  },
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
