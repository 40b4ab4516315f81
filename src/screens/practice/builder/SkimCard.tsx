import { memo, useState } from 'react';
import { BookmarkButton } from '../../../components/question/BookmarkButton';
import { ChoiceList } from '../../../components/question/ChoiceList';
import { QuestionImage } from '../../../components/question/QuestionImage';
import { SubjectBadge } from '../../../components/SubjectBadge';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { TextButton } from '../../../components/ui/TextButton';
import { RADIUS, SPACING } from '../../../constants/layout';
import type { QuestionOutline } from '../../../domain/contentModels';
import { useEdition } from '../../../hooks/useLanguage';
import { createThemedStyles, useColors } from '../../../hooks/useTheme';
import { formatChoiceMarker, listChoiceTexts } from '../../../localization/choices';
import { t } from '../../../localization/translate';

interface SkimCardProps {
  question: QuestionOutline;
  number: number;
}

/** A question with its key and explanation. The distractors and their notes open on a tap. */
export const SkimCard = memo(function SkimCard({ question: outline, number }: SkimCardProps) {
  const styles = useStyles();
  const colors = useColors();
  const question = useEdition().getQuestion(outline);
  const [areChoicesShown, setAreChoicesShown] = useState(false);
  const key = t('question.choiceLabel', {
    marker: formatChoiceMarker(question, question.answer),
    text: listChoiceTexts(question)[question.answer] ?? '',
  });

  return (
    <Card testID="skim-card">
      <Row>
        <AppText variant="smallBold" color="textSecondary">
          {number}
        </AppText>
        <Column shouldFill>
          <SubjectBadge subjectId={question.subjectId} />
        </Column>
        <BookmarkButton questionId={question.id} variant="muted" />
      </Row>
      <AppText role="heading" variant="bodyBold">
        {question.stem}
      </AppText>
      <QuestionImage question={question} isAnswerShown />
      {areChoicesShown ? (
        <ChoiceList question={question} chosen={null} isCompact />
      ) : (
        <Row
          accessible
          role="group"
          aria-label={`${key}, ${t('question.choiceStates.correct')}`}
          style={styles.key}
        >
          <Icon name="check" color={colors.onCorrectContainer} />
          <AppText variant="bodyBold" color="onCorrectContainer">
            {key}
          </AppText>
        </Row>
      )}
      <AppText variant="small">{question.explanation}</AppText>
      {question.type === 'mcq' && (
        <TextButton
          icon={areChoicesShown ? 'chevron-up' : 'chevron-down'}
          label={t('builder.allChoices')}
          aria-expanded={areChoicesShown}
          onPress={() => setAreChoicesShown(!areChoicesShown)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  key: {
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.correctContainer,
  },
  toggle: { marginVertical: -SPACING.sm },
}));
