import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import type { CardOutline } from '../../domain/contentModels';
import { useContent } from '../../hooks/useRuntime';
import { useStartSession } from '../../hooks/useStartSession';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import type { PageStep } from './SwipePage';

/** Extends behind the home indicator. */
function FooterBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginBottom: -bottom, paddingBottom: bottom + SPACING.md }]}>
      {children}
    </View>
  );
}

interface ReadingFooterProps {
  card: CardOutline;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: PageStep): void;
}

export function ReadingFooter({ card, hasPrevious, hasNext, onStep }: ReadingFooterProps) {
  const styles = useStyles();
  const startSession = useStartSession();
  const questions = useContent().listCardQuestions(card.id);
  const hasSiblings = hasPrevious || hasNext;
  if (!hasSiblings && questions.length === 0) return null;
  return (
    <FooterBar>
      {hasSiblings && (
        <IconButton
          icon="chevron-left"
          variant="muted"
          label={t('concepts.previous')}
          disabled={!hasPrevious}
          isRepeatable
          onPress={() => onStep(-1)}
        />
      )}
      {questions.length > 0 && (
        <Button
          label={t('concepts.practise', { count: questions.length })}
          onPress={() => startSession({ mode: 'concept', subjectId: card.subjectId, questions })}
          style={styles.button}
        />
      )}
      {hasSiblings && (
        <IconButton
          icon="chevron-right"
          variant="muted"
          label={t('concepts.next')}
          disabled={!hasNext}
          isRepeatable
          onPress={() => onStep(1)}
        />
      )}
    </FooterBar>
  );
}

interface SequenceFooterProps extends Pick<ReadingFooterProps, 'hasPrevious' | 'hasNext'> {
  onPrevious(): void;
  onAdvance(): void;
}

/** For cards whose questions follow together, after the last card. */
export function SequenceFooter({
  hasPrevious,
  hasNext,
  onPrevious,
  onAdvance,
}: SequenceFooterProps) {
  const styles = useStyles();
  return (
    <FooterBar>
      <IconButton
        icon="chevron-left"
        variant="muted"
        label={t('concepts.previous')}
        disabled={!hasPrevious}
        isRepeatable
        onPress={onPrevious}
      />
      <Button
        trailingIcon="arrow-right"
        label={t(hasNext ? 'plan.nextCard' : 'plan.startQuestions')}
        onPress={onAdvance}
        style={styles.button}
      />
    </FooterBar>
  );
}

export function RecallFooter({ onGrade }: { onGrade(correct: boolean): void }) {
  const styles = useStyles();
  return (
    <FooterBar>
      <Button
        variant="secondary"
        label={t('recall.again')}
        onPress={() => onGrade(false)}
        style={styles.button}
      />
      <Button label={t('recall.gotIt')} onPress={() => onGrade(true)} style={styles.button} />
    </FooterBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
}));
