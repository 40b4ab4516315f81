import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Column, Row } from '../../components/ui/Stack';
import type { ColorName } from '../../constants/colors';
import { GUTTER, SPACING } from '../../constants/layout';
import type { OpenSession } from '../../domain/practice/openSession';
import { useCloseScreen } from '../../hooks/useStackNavigation';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

// The counter shares one row with up to three buttons.
const MAX_FONT_SCALE = 1.3;

export function LeaveButton() {
  const closeScreen = useCloseScreen();
  return (
    <IconButton icon="xmark" variant="question" label={t('question.leave')} onPress={closeScreen} />
  );
}

export function QuestionCounter({
  openSession,
  color,
}: {
  openSession: OpenSession;
  color: ColorName;
}) {
  const number = openSession.questionIndex + 1;
  const total = openSession.questions.length;
  return (
    <AppText
      variant="heading"
      color={color}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      accessibilityLabel={t('question.progress', { number, total })}
    >
      {`${number}/${total}`}
    </AppText>
  );
}

interface SessionHeaderProps {
  openSession: OpenSession;
  /** Controls at the right edge. */
  children: ReactNode;
}

export function SessionHeader({ openSession, children }: SessionHeaderProps) {
  const colors = useColors();
  const fraction = (openSession.questionIndex + 1) / openSession.questions.length;
  return (
    <Row style={styles.header}>
      <LeaveButton />
      <Column shouldFill>
        <ProgressBar
          fraction={fraction}
          color={colors.progress}
          trackColor={colors.questionControl}
        />
      </Column>
      <QuestionCounter openSession={openSession} color="onQuestion" />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
