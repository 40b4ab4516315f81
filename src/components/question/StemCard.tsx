import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/layout';
import type { Question } from '../../domain/contentModels';
import { SubjectBadge } from '../SubjectBadge';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { QuestionImage } from './QuestionImage';

export function StemCard({ question }: { question: Question }) {
  return (
    <Card style={styles.card}>
      <SubjectBadge subjectId={question.subjectId} />
      <AppText role="heading" variant="stem" testID="question-stem">
        {question.stem}
      </AppText>
      <QuestionImage question={question} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.questionCard } });
