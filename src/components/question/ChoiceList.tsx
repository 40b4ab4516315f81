import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { QuestionOutline } from '../../domain/contentModels';
import { useEdition } from '../../hooks/useLanguage';
import { formatChoiceMarker, listChoiceTexts } from '../../localization/choices';
import { Choice, type ChoiceState } from './Choice';

interface ChoiceListProps {
  question: QuestionOutline;
  chosen: number | null;
  /** Undefined locks the choices and shows the answer. */
  onChoose?(index: number): void;
  /** Shows an O/X question as two rows, as in a list of results. */
  isCompact?: boolean;
}

export function ChoiceList({ question: outline, chosen, onChoose, isCompact }: ChoiceListProps) {
  const question = useEdition().getQuestion(outline);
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
          note={onChoose ? undefined : question.choiceNotes?.[index]}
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
