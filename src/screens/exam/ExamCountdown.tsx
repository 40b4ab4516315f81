import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { getRemainingMs, MS_PER_MINUTE } from '../../domain/exam/exam';
import { useRuntime } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { formatDuration } from '../../localization/format';
import { t } from '../../localization/translate';
import type { ExamProps } from './useOpenExam';

// Shorter than a second, so that timer drift never skips a displayed value.
const TICK_INTERVAL_MS = 250;
const WARNING_THRESHOLD_MS = 5 * MS_PER_MINUTE;
const MAX_FONT_SCALE = 1.3;

export function ExamCountdown({ openSession, exam }: ExamProps) {
  const colors = useColors();
  const { getMonotonicTime } = useRuntime().services;
  const { timerStartedAt } = openSession;
  const [tickTime, setTickTime] = useState(getMonotonicTime);
  const remainingMs = getRemainingMs(exam, openSession, Math.max(tickTime, timerStartedAt ?? 0));
  const isRunning = timerStartedAt !== null;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setTickTime(getMonotonicTime()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRunning, getMonotonicTime]);

  const isUrgent = remainingMs <= WARNING_THRESHOLD_MS;
  const textColor = isUrgent ? 'onEmphasis' : 'onQuestion';
  const time = formatDuration(remainingMs);
  return (
    <Row
      accessible
      role="timer"
      aria-label={t('exam.timeLeft', { time })}
      style={[styles.pill, { backgroundColor: isUrgent ? colors.streak : colors.questionControl }]}
    >
      <Icon name={isUrgent ? 'hourglass-end' : 'stopwatch'} color={colors[textColor]} />
      <AppText
        variant="bodyBold"
        color={textColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.time}
      >
        {time}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.round },
  time: { fontVariant: ['tabular-nums'] },
});
