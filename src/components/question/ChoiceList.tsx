import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { QuestionOutline } from '../../domain/contentModels';
import { useEdition } from '../../hooks/useLanguage';
import { formatChoiceMarker, listChoiceTexts } from '../../localization/choices';
import { t } from '../../localization/translate';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Choice, type ChoiceState } from './Choice';

export interface StrikeControls {
  isStruck(index: number): boolean;
  onToggle(index: number): void;
}

interface ChoiceListProps {
  question: QuestionOutline;
  chosen: number | null;
  /** Undefined locks the choices and shows the answer. */
  onChoose?(index: number): void;
  /** Adds a strike-out button beside each choice. */
  strikes?: StrikeControls;
  /** Shows an O/X question as two rows, as in a list of results. */
  isCompact?: boolean;
}

export function ChoiceList({
  question: outline,
  chosen,
  onChoose,
  strikes,
  isCompact,
}: ChoiceListProps) {
  const question = useEdition().getQuestion(outline);
  const shape = question.type === 'ox' && !isCompact ? 'tile' : 'row';

  function getChoiceState(index: number): ChoiceState {
    if (strikes?.isStruck(index)) return 'struck';
    if (onChoose) return index === chosen ? 'selected' : 'idle';
    if (index === question.answer) return 'correct';
    return index === chosen ? 'wrong' : 'idle';
  }

  function renderChoice(text: string, index: number) {
    const marker = formatChoiceMarker(question, index);
    const choice = (
      <Choice
        key={index}
        index={index}
        marker={marker}
        text={text}
        note={onChoose ? undefined : question.choiceNotes?.[index]}
        shape={shape}
        state={getChoiceState(index)}
        isChosen={index === chosen}
        onChoose={onChoose}
      />
    );
    if (!strikes) return choice;
    return (
      <Row key={index}>
        <Column shouldFill>{choice}</Column>
        <IconButton
          icon="strikethrough"
          variant="question"
          role="checkbox"
          aria-checked={strikes.isStruck(index)}
          label={t('exam.strikeChoice', { marker })}
          onPress={() => strikes.onToggle(index)}
        />
      </Row>
    );
  }

  return (
    <View role="radiogroup" style={styles[shape]}>
      {listChoiceTexts(question).map(renderChoice)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  tile: { flexDirection: 'row', gap: SPACING.md },
});
