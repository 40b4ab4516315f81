import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/layout';
import type { QuestionOutline } from '../../domain/contentModels';
import { useEdition } from '../../hooks/useLanguage';
import { SubjectBadge } from '../SubjectBadge';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { QuestionImage } from './QuestionImage';

interface StemCardProps {
  question: QuestionOutline;
  isAnswerShown: boolean;
  /** Shown opposite the subject. */
  accessory?: ReactNode;
  onOpenImage(): void;
}

export function StemCard({
  question: outline,
  isAnswerShown,
  accessory,
  onOpenImage,
}: StemCardProps) {
  const question = useEdition().getQuestion(outline);
  return (
    <Card style={styles.card}>
      <Row shouldSpread>
        <SubjectBadge subjectId={question.subjectId} />
        {accessory}
      </Row>
      <AppText role="heading" variant="stem" testID="question-stem">
        {question.stem}
      </AppText>
      <QuestionImage question={question} isAnswerShown={isAnswerShown} onOpen={onOpenImage} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.questionCard } });
