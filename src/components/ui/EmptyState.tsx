import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { useIsShort } from '../../hooks/useDeviceLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Mascot, type MascotMood } from './Mascot';

interface EmptyStateProps {
  title: string;
  message?: string;
  mood?: MascotMood;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the rest of a screen. It scrolls, so do not nest it in a list. */
export function EmptyState({ title, message, mood, children }: EmptyStateProps) {
  const styles = useStyles();
  const isShort = useIsShort();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Card style={[styles.card, isShort && styles.shortCard]}>
        <View style={styles.mascotCircle}>
          <Mascot size={isShort ? 72 : 100} mood={mood} />
        </View>
        <View style={[styles.body, isShort && styles.shortBody]}>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          {message && (
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          )}
          {children}
        </View>
      </Card>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: GUTTER },
  card: { width: '100%', maxWidth: 440, padding: SPACING.xl, gap: SPACING.md },
  shortCard: {
    maxWidth: 600,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.lg,
  },
  body: { gap: SPACING.md },
  shortBody: { flex: 1, gap: SPACING.sm },
  mascotCircle: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryContainer,
  },
}));
