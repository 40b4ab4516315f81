import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Badge, ColoredBadge } from '../../components/ui/Badge';
import { FieldCard } from '../../components/ui/FieldCard';
import { Icon } from '../../components/ui/Icon';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { Column, Row } from '../../components/ui/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import { DAILY_GOALS } from '../../domain/plan/pace';
import { useActions } from '../../hooks/useRuntime';
import { useStudyGoal } from '../../hooks/useStudyGoal';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { formatDate } from '../../localization/format';
import { t } from '../../localization/translate';
import { describePace } from './describePace';
import { ExamDateDialog } from './ExamDateDialog';
import { usePace } from './usePace';

export function ExamDateField() {
  const styles = useStyles();
  const colors = useColors();
  const { examDate, daysToExam } = useStudyGoal();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const text = examDate === null ? t('goal.chooseDate') : formatDate(examDate, 'withWeekday');
  return (
    <FieldCard title={t('goal.examDate')}>
      <SpringPressable
        label={`${t('goal.examDate')}, ${text}`}
        onPress={() => setIsDialogOpen(true)}
        style={styles.dateButton}
      >
        <Row shouldSpread>
          <Row gap="md" style={styles.date}>
            <Icon name="calendar-day" color={colors.accent} />
            <AppText variant="bodyBold">{text}</AppText>
          </Row>
          <Column>
            {daysToExam !== null && (
              <ColoredBadge
                label={t('goal.countdown', { count: daysToExam })}
                color={colors.primaryContainer}
                onColor={colors.onPrimaryContainer}
              />
            )}
            {examDate !== null && daysToExam === null && (
              <Badge tone="wrong" label={t('goal.passed')} />
            )}
          </Column>
        </Row>
      </SpringPressable>
      {isDialogOpen && <ExamDateDialog onClose={() => setIsDialogOpen(false)} />}
    </FieldCard>
  );
}

export function DailyGoalField({ note }: { note?: string }) {
  const { dailyGoal } = useStudyGoal();
  const { setPreference } = useActions('preference');
  const pace = usePace();
  return (
    <FieldCard title={t('goal.dailyGoal')}>
      <SegmentedControl
        label={t('goal.dailyGoal')}
        values={DAILY_GOALS}
        selectedValue={dailyGoal}
        getLabel={(count) => t('goal.dailyGoalOption', { count })}
        onSelect={(value) => setPreference('dailyGoal', value)}
      />
      <AppText variant="caption" color="textSecondary" aria-live="polite">
        {[pace && describePace(pace), note].filter(Boolean).join(' ')}
      </AppText>
    </FieldCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dateButton: {
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  date: { flexShrink: 1 },
}));
