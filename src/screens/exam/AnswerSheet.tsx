import { useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Stack';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import type { QuestionOutline } from '../../domain/contentModels';
import { countDrafts, getDraft, type DraftChanges } from '../../domain/exam/examDrafts';
import { useIsShort } from '../../hooks/useDeviceLayout';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useActions } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { AnswerSheetRow, SHEET_ROW_HEIGHT, SHEET_ROW_WIDTH } from './AnswerSheetRow';
import type { ExamProps } from './useOpenExam';

// The sheet keeps this many rows above the current question's.
const LEADING_ROW_COUNT = 4;
const SHORT_WINDOW_LEADING_ROW_COUNT = 1;
// In viewports. The default of 21 would mount every row of a full exam.
const WINDOW_SIZE = 3;
const MAX_FONT_SCALE = 1.3;

interface AnswerSheetProps extends ExamProps {
  onSelect(index: number): void;
  onSubmit(): void;
}

/** One row of five bubbles per question, as on the real exam's sheet. */
export function AnswerSheet({
  openSession: { questions, questionIndex },
  exam: { sessionId, drafts },
  onSelect,
  onSubmit,
}: AnswerSheetProps) {
  const { updateDraft } = useActions('exam');
  const list = useRef<FlatList<QuestionOutline>>(null);
  const [width, measureWidth] = useMeasuredWidth();
  const leadingRowCount = useIsShort() ? SHORT_WINDOW_LEADING_ROW_COUNT : LEADING_ROW_COUNT;
  const changeDraft = useCallback(
    (questionId: string, changes: DraftChanges) => updateDraft(sessionId, questionId, changes),
    [updateDraft, sessionId],
  );

  useEffect(() => {
    const offset = Math.max(0, questionIndex - leadingRowCount) * SHEET_ROW_HEIGHT;
    if (width > 0) list.current?.scrollToOffset({ offset, animated: false });
  }, [questionIndex, leadingRowCount, width]);

  return (
    <Card testID="answer-sheet" onLayout={measureWidth} style={styles.sheet}>
      <Row shouldSpread style={styles.header}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('exam.answerSheet')}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('exam.sheetCounts', countDrafts(questions, drafts))}
        </AppText>
      </Row>
      <FlatList
        ref={list}
        data={questions}
        windowSize={WINDOW_SIZE}
        getItemLayout={(_, index) => ({
          index,
          length: SHEET_ROW_HEIGHT,
          offset: index * SHEET_ROW_HEIGHT,
        })}
        renderItem={({ item: { id }, index }) => (
          <AnswerSheetRow
            index={index}
            questionId={id}
            draft={getDraft(drafts, id)}
            isCurrent={index === questionIndex}
            onSelect={onSelect}
            onChange={changeDraft}
          />
        )}
      />
      <Button variant="secondary" isCompact label={t('exam.submit')} onPress={onSubmit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: SHEET_ROW_WIDTH + 2 * SPACING.md,
    marginRight: GUTTER,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.questionCard,
  },
  header: { padding: SPACING.xs },
});
