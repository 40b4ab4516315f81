import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { RADIUS } from '../../constants/layout';
import {
  calculatePassMark,
  isPassingVerdict,
  OVERALL_PASS_PERCENT,
  PAPER_PASS_PERCENT,
  type ExamGrade,
  type Score,
} from '../../domain/exam/examScoring';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

const PASS_PERCENTS = { paperPercent: PAPER_PASS_PERCENT, overallPercent: OVERALL_PASS_PERCENT };

function describeMargin(name: string, score: Score, percent: number): string {
  const passMark = calculatePassMark(score.questionCount, percent);
  const { correctCount, questionCount } = score;
  const margin =
    correctCount < passMark
      ? t('exam.margin.below', { count: passMark - correctCount, passMark })
      : t('exam.margin.above', { count: correctCount - passMark, passMark });
  return t('exam.reason', { name, correctCount, questionCount, margin });
}

/** Returns one line for each score that decided the verdict. */
function listReasons(grade: ExamGrade): string[] {
  if (grade.verdict === 'passed' || grade.verdict === 'belowOverall')
    return [describeMargin(t('exam.total'), grade, OVERALL_PASS_PERCENT)];
  return grade.papers
    .filter(({ meetsMinimum }) => meetsMinimum === isPassingVerdict(grade.verdict))
    .map((paper) => describeMargin(t(`exam.scopes.${paper.paper}`), paper, PAPER_PASS_PERCENT));
}

export function VerdictCard({ grade }: { grade: ExamGrade }) {
  const colors = useColors();
  const isPassing = isPassingVerdict(grade.verdict);
  const textColor = isPassing ? 'onCorrectContainer' : 'onWrongContainer';
  return (
    <Card
      testID="exam-verdict"
      color={isPassing ? 'correctContainer' : 'wrongContainer'}
      style={styles.card}
    >
      <Row>
        <Icon
          name={isPassing ? 'circle-check' : 'circle-xmark'}
          color={colors[textColor]}
          size={26}
        />
        <AppText role="heading" variant="display" color={textColor}>
          {t(`exam.verdicts.${grade.verdict}.title`)}
        </AppText>
      </Row>
      {listReasons(grade).map((reason) => (
        <AppText key={reason} variant="bodyBold" color={textColor}>
          {reason}
        </AppText>
      ))}
      <AppText variant="small" color={textColor}>
        {t(`exam.verdicts.${grade.verdict}.message`, PASS_PERCENTS)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.questionCard } });
