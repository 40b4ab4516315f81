import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Column, Row } from '../../components/ui/Stack';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import { PAPER_PASS_PERCENT, type PaperGrade } from '../../domain/exam/examScoring';
import { useEdition } from '../../hooks/useLanguage';
import { useColors } from '../../hooks/useTheme';
import { formatScorePercent } from '../../localization/format';
import { t } from '../../localization/translate';

export function PaperScoreCard({ grade }: { grade: PaperGrade }) {
  const colors = useColors();
  const edition = useEdition();
  const { paper, correctCount, questionCount, meetsMinimum } = grade;
  return (
    <Card>
      <Row shouldSpread>
        <Column>
          <AppText role="heading" variant="heading">
            {t(`exam.scopes.${paper}`)}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {`${t('result.scoreLabel', { correctCount, questionCount })} · ${formatScorePercent(grade)}`}
          </AppText>
        </Column>
        <Badge
          tone={meetsMinimum ? 'correct' : 'wrong'}
          icon={meetsMinimum ? 'check' : 'xmark'}
          label={t(meetsMinimum ? 'exam.meetsMinimum' : 'exam.belowMinimum', {
            percent: PAPER_PASS_PERCENT,
          })}
        />
      </Row>
      {grade.subjectScores.map((score) => (
        <Row key={score.subjectId} gap="md">
          <IconCircle {...SUBJECT_STYLES[score.subjectId]} />
          <Column shouldFill gap="xs">
            <Row shouldSpread>
              <AppText variant="small">{edition.getSubjectName(score.subjectId)}</AppText>
              <AppText variant="smallBold">{`${score.correctCount}/${score.questionCount}`}</AppText>
            </Row>
            <ProgressBar
              fraction={score.correctCount / score.questionCount}
              color={meetsMinimum ? colors.correctBorder : colors.wrongBorder}
            />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
