import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Mascot } from '../../components/ui/Mascot';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Column, Row } from '../../components/ui/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import { summarizePlan, type StepProgress } from '../../domain/plan/planProgress';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { PlanStepRow } from './PlanStepRow';

const MASCOT_SIZE = 72;
// The window width, at the default font size, below which the text needs the mascot's space.
const MASCOT_MIN_WINDOW_WIDTH = 260;
const TRACK_COLOR = 'rgba(255, 255, 255, 0.3)';

interface PlanCardProps {
  steps: readonly StepProgress[];
  buttonLabel: string;
  onPress(): void;
}

export function PlanCard({ steps, buttonLabel, onPress }: PlanCardProps) {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const summary = summarizePlan(steps);
  const { answeredCount, questionCount } = summary;
  const isComplete = answeredCount >= questionCount;
  const progressKey = answeredCount === 0 ? 'plan.summary' : 'plan.progress';
  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryGradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.frame}
    >
      <Row gap="md" style={styles.header}>
        <Column shouldFill gap="xs">
          <AppText role="heading" variant="title" color="onPrimary">
            {t(isComplete ? 'plan.doneTitle' : 'plan.title')}
          </AppText>
          <AppText variant="small" color="onPrimary">
            {isComplete
              ? t('plan.doneMessage')
              : t(progressKey, { ...summary, count: questionCount })}
          </AppText>
          <ProgressBar
            fraction={isComplete ? 1 : answeredCount / questionCount}
            color={colors.action}
            trackColor={TRACK_COLOR}
          />
        </Column>
        {width >= MASCOT_MIN_WINDOW_WIDTH * fontScale && (
          <Mascot size={MASCOT_SIZE} mood={isComplete ? 'cheering' : 'happy'} />
        )}
      </Row>
      {!isComplete && (
        <>
          <Card style={styles.steps}>
            {steps.map((step) => (
              <PlanStepRow key={step.mode} step={step} />
            ))}
          </Card>
          <Button variant="action" icon="play" label={buttonLabel} onPress={onPress} />
        </>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACING.md, gap: SPACING.md, borderRadius: RADIUS.card },
  header: { paddingHorizontal: SPACING.xs },
  steps: { padding: SPACING.md, gap: SPACING.md, borderRadius: RADIUS.control },
});
