import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/layout';
import { OVERALL_PASS_PERCENT, PAPER_PASS_PERCENT } from '../../domain/exam/examScoring';
import { selectLevelCheckQuestions } from '../../domain/stats/levelCheck';
import type { Assessment, PaperEstimate, ScoreEstimate } from '../../domain/stats/readiness';
import { useContent } from '../../hooks/useRuntime';
import { useStartSession } from '../../hooks/useStartSession';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { ScoreRangeBar } from './ScoreRangeBar';

function formatRange({ lowMarks, highMarks }: ScoreEstimate): string {
  return t('readiness.range', { lowMarks, highMarks });
}

function OverallScore({ estimate }: { estimate: ScoreEstimate }) {
  const colors = useColors();
  const { maxMarks, passMarks } = estimate;
  return (
    <Column gap="xs">
      <AppText variant="display">
        {formatRange(estimate)}
        <AppText color="textSecondary"> {t('readiness.outOf', { maxMarks })}</AppText>
      </AppText>
      <ScoreRangeBar estimate={estimate} color={colors.accent} height={14} />
      <AppText variant="caption" color="textSecondary" isCentered style={styles.passMark}>
        {t('readiness.passMark', { passMarks })}
      </AppText>
    </Column>
  );
}

function LevelCheck({ history, readiness }: Assessment) {
  const startSession = useStartSession();
  const questions = selectLevelCheckQuestions(useContent(), history, readiness);
  return (
    <Column gap="md">
      <AppText variant="small">{t('readiness.needsAnswers')}</AppText>
      {questions.length > 0 && (
        <Button
          icon="play"
          label={t('readiness.startCheck', { count: questions.length })}
          onPress={() => startSession({ mode: 'levelCheck', questions })}
        />
      )}
    </Column>
  );
}

function PaperRow({ estimate }: { estimate: PaperEstimate }) {
  const colors = useColors();
  const { paper, maxMarks, missingAnswerCount, isAtRisk } = estimate;
  const name = t(`exam.scopes.${paper}`);
  const hasEstimate = missingAnswerCount === 0;
  const score = hasEstimate
    ? t('readiness.paperScore', { range: formatRange(estimate), maxMarks })
    : t('readiness.missingAnswers', { count: missingAnswerCount });
  const label = [name, score, ...(isAtRisk ? [t('readiness.atRisk')] : [])].join(', ');
  return (
    <Column accessible role="group" aria-label={label} gap="xs">
      <Row shouldSpread gap="xs">
        <Row style={styles.paperName}>
          <AppText variant="smallBold">{name}</AppText>
          {isAtRisk && <Badge tone="wrong" label={t('readiness.atRisk')} />}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {score}
        </AppText>
      </Row>
      {hasEstimate && (
        <ScoreRangeBar
          estimate={estimate}
          color={isAtRisk ? colors.wrongBorder : colors.correctBorder}
          height={8}
        />
      )}
    </Column>
  );
}

export function ReadinessCard({ assessment }: { assessment: Assessment }) {
  const { overall, papers } = assessment.readiness;
  const hasBars = papers.some((paper) => paper.missingAnswerCount === 0);
  const percents = { overallPercent: OVERALL_PASS_PERCENT, paperPercent: PAPER_PASS_PERCENT };
  return (
    <Card style={styles.card}>
      <Row shouldSpread>
        <AppText role="heading" variant="heading">
          {t('readiness.title')}
        </AppText>
        <Badge tone="notice" label={t('readiness.estimate')} />
      </Row>
      {overall ? <OverallScore estimate={overall} /> : <LevelCheck {...assessment} />}
      {papers.map((estimate) => (
        <PaperRow key={estimate.paper} estimate={estimate} />
      ))}
      <AppText variant="caption" color="textSecondary">
        {hasBars && `${t('readiness.lines', percents)} `}
        {t('readiness.basis')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md },
  // Centres the label under the marker.
  passMark: { marginLeft: `${2 * OVERALL_PASS_PERCENT - 100}%` },
  paperName: { flexWrap: 'wrap', flexShrink: 1 },
});
