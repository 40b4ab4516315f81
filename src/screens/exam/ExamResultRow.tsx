import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { PressableCard } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/layout';
import { gradeExam, isPassingVerdict, type ExamResult } from '../../domain/exam/examScoring';
import { toLocalDate } from '../../domain/localDate';
import { useContent } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useColors } from '../../hooks/useTheme';
import { formatDate, formatScorePercent } from '../../localization/format';
import { t } from '../../localization/translate';

export const ExamResultRow = memo(function ExamResultRow({ result }: { result: ExamResult }) {
  const colors = useColors();
  const navigation = useStackNavigation();
  const grade = gradeExam(result, useContent().subjects);
  const isPassing = isPassingVerdict(grade.verdict);
  const scope = t(`exam.scopes.${result.scope}`);
  const date = formatDate(toLocalDate(result.finishedAt), 'medium');
  const score = formatScorePercent(grade);
  const verdict = t(`exam.verdicts.${grade.verdict}.title`);

  return (
    <PressableCard
      label={`${scope}, ${date}, ${score}, ${verdict}`}
      onPress={() => navigation.push('ExamResult', { sessionId: result.sessionId })}
      style={styles.row}
    >
      <Row shouldSpread>
        <AppText variant="bodyBold">{scope}</AppText>
        <AppText variant="title">{score}</AppText>
      </Row>
      <ProgressBar
        fraction={grade.correctCount / grade.questionCount}
        color={isPassing ? colors.correctBorder : colors.wrongBorder}
      />
      <Row shouldSpread>
        <AppText variant="caption" color="textSecondary">
          {`${date} · ${grade.correctCount}/${grade.questionCount}`}
        </AppText>
        <Badge
          tone={isPassing ? 'correct' : 'wrong'}
          icon={isPassing ? 'check' : 'xmark'}
          label={verdict}
        />
      </Row>
    </PressableCard>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
