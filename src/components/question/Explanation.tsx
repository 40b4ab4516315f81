import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { QuestionOutline } from '../../domain/contentModels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEdition } from '../../hooks/useLanguage';
import { useContent } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatAnswer } from '../../localization/choices';
import { t } from '../../localization/translate';
import { AnnotationControls } from '../annotation/AnnotationControls';
import { ContentLanguageButton } from '../ContentLanguage';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';

interface ExplanationProps {
  question: QuestionOutline;
  /** Null when the question is shown without an answer of the user's. */
  chosen: number | null;
}

function describeVerdict({ question, chosen }: ExplanationProps) {
  const answer = formatAnswer(question);
  if (chosen === null) return { text: t('question.answerIs', { answer }), color: 'text' } as const;
  if (chosen === question.answer)
    return { text: t('question.correct'), color: 'onCorrectContainer' } as const;
  return { text: t('question.wrong', { answer }), color: 'onWrongContainer' } as const;
}

export function Explanation({ question, chosen }: ExplanationProps) {
  const navigation = useStackNavigation();
  const edition = useEdition();
  const card = useContent().findCard(question.conceptId);
  const verdict = describeVerdict({ question, chosen });
  const linkLabel = card && t('question.readConcept', { title: edition.getCard(card).title });
  useAnnouncement(verdict.text);

  return (
    <View style={styles.explanation}>
      <Row>
        <Column shouldFill>
          <AppText role="alert" variant="heading" color={verdict.color}>
            {verdict.text}
          </AppText>
        </Column>
        <ContentLanguageButton variant="muted" />
      </Row>
      <AppText>{edition.getQuestion(question).explanation}</AppText>
      {linkLabel && (
        <TextButton
          icon="book-open"
          label={linkLabel}
          onPress={() => navigation.push('ConceptDetail', { conceptId: question.conceptId })}
        />
      )}
      <AnnotationControls refId={question.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: SPACING.xs },
});
