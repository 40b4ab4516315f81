import range from 'lodash/range';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { useGuardPress } from '../../components/ui/DoubleTapGuard';
import { Icon } from '../../components/ui/Icon';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { toggleChoice, type DraftChanges, type ExamDraft } from '../../domain/exam/examDrafts';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { formatDraftLabel } from './formatDraftLabel';

const CHOICE_INDEXES = range(5);
const NUMBER_WIDTH = 52;
const FLAG_WIDTH = 24;
const BUBBLE_SIZE = 34;
// Rows have a fixed size, so that the list can scroll to any of them.
const MAX_FONT_SCALE = 1.3;

export const SHEET_ROW_HEIGHT = TOUCH_TARGET;
export const SHEET_ROW_WIDTH = NUMBER_WIDTH + CHOICE_INDEXES.length * TOUCH_TARGET + FLAG_WIDTH;

interface AnswerSheetRowProps {
  index: number;
  questionId: string;
  draft: ExamDraft;
  isCurrent: boolean;
  onSelect(index: number): void;
  onChange(questionId: string, changes: DraftChanges): void;
}

export const AnswerSheetRow = memo(function AnswerSheetRow({
  index,
  questionId,
  draft,
  isCurrent,
  onSelect,
  onChange,
}: AnswerSheetRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const guardPress = useGuardPress();
  const { chosen, isFlagged } = draft;
  const number = index + 1;

  // A plain Pressable, because the sheet mounts about 150 bubbles and each spring is an animated node.
  function renderBubble(choiceIndex: number) {
    const isChosen = choiceIndex === chosen;
    return (
      <Pressable
        key={choiceIndex}
        role="checkbox"
        aria-checked={isChosen}
        aria-label={t('exam.bubble', { number, marker: choiceIndex + 1 })}
        onPress={() => guardPress(() => onChange(questionId, toggleChoice(draft, choiceIndex)))}
        style={({ pressed }) => [styles.bubbleTarget, pressed && styles.pressed]}
      >
        <View style={[styles.bubble, isChosen && styles.chosenBubble]}>
          <AppText
            variant="smallBold"
            color={isChosen ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {choiceIndex + 1}
          </AppText>
        </View>
      </Pressable>
    );
  }

  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <SpringPressable
        label={formatDraftLabel({ index, isAnswered: chosen !== null, isFlagged, isCurrent })}
        onPress={() => onSelect(index)}
        style={styles.number}
      >
        <AppText
          variant="smallBold"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={isCurrent && styles.currentNumber}
        >
          {number}
        </AppText>
      </SpringPressable>
      {CHOICE_INDEXES.map(renderBubble)}
      {isFlagged && <Icon name="flag" color={colors.onNoticeContainer} size={14} />}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: SHEET_ROW_HEIGHT,
    borderRadius: RADIUS.control,
  },
  currentRow: { backgroundColor: colors.primaryContainer },
  number: {
    width: NUMBER_WIDTH,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
  currentNumber: { textDecorationLine: 'underline' },
  bubbleTarget: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
  bubble: {
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosenBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
