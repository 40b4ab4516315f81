import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { MS_PER_MINUTE } from '../../domain/exam/exam';
import { getActiveMs } from '../../domain/practice/openSession';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { formatDuration } from '../../localization/format';
import { t } from '../../localization/translate';
import { useSessionTimer } from '../practice/useSessionTimer';
import type { ExamProps } from './useOpenExam';

// Shorter than a second, so that timer drift never skips a displayed value.
const TICK_INTERVAL_MS = 250;
// A crash gives the candidate back at most this much time.
const SAVE_INTERVAL_MS = 10_000;
const WARNING_THRESHOLD_MS = 5 * MS_PER_MINUTE;
const MAX_FONT_SCALE = 1.3;

/** Runs the exam's timer while it is on screen, and submits the exam when the time is up. */
export function ExamCountdown({ open, exam: { sessionId, timeLimitMs } }: ExamProps) {
  const colors = useColors();
  const { getTime } = useRuntime().services;
  const { saveActiveTime } = useActions('session');
  const { submitExam } = useActions('exam');
  const { isRunning } = useSessionTimer(sessionId);
  const [now, setNow] = useState(getTime);
  const remainingMs = Math.max(0, timeLimitMs - getActiveMs(open, now));

  useEffect(() => {
    if (!isRunning) return;
    const tickIntervalId = setInterval(() => setNow(getTime()), TICK_INTERVAL_MS);
    const saveIntervalId = setInterval(() => saveActiveTime(sessionId), SAVE_INTERVAL_MS);
    return () => {
      clearInterval(tickIntervalId);
      clearInterval(saveIntervalId);
    };
  }, [isRunning, sessionId, getTime, saveActiveTime]);

  useEffect(() => {
    if (remainingMs === 0) submitExam(sessionId);
  }, [remainingMs, sessionId, submitExam]);

  const isUrgent = remainingMs <= WARNING_THRESHOLD_MS;
  const textColor = isUrgent ? 'onCoral' : 'onQuestion';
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
