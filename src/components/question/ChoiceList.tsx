import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Question } from '../../domain/contentModels';
import { formatChoiceMarker, listChoiceTexts } from '../../localization/choices';
import { Choice, type ChoiceState } from './Choice';

interface ChoiceListProps {
  question: Question;
  chosen: number | null;
  /** Undefined locks the choices and shows the answer. */
  onChoose?(index: number): void;
  /** Shows an O/X question as two rows, as in a list of results. */
  isCompact?: boolean;
}

export function ChoiceList({ question, chosen, onChoose, isCompact }: ChoiceListProps) {
  const shape = question.type === 'ox' && !isCompact ? 'tile' : 'row';

  function getChoiceState(index: number): ChoiceState {
    if (onChoose) return index === chosen ? 'selected' : 'idle';
    if (index === question.answer) return 'correct';
    return index === chosen ? 'wrong' : 'idle';
  }

  return (
    <View role="radiogroup" style={styles[shape]}>
      {listChoiceTexts(question).map((text, index) => (
        <Choice
          key={index}
          index={index}
          marker={formatChoiceMarker(question, index)}
          text={text}
          shape={shape}
          state={getChoiceState(index)}
          isChosen={index === chosen}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  tile: { flexDirection: 'row', gap: SPACING.md },
});
