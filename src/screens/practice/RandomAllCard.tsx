import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Mascot } from '../../components/ui/Mascot';
import { Column } from '../../components/ui/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import { useContent } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

// The window width that the text and the gutters need at the default font size.
const TEXT_WIDTH = 256;
const MASCOT_SIZE_RANGE = { min: 64, max: 112 };

export function RandomAllCard({ onPress }: { onPress(): void }) {
  const colors = useColors();
  const { questions, subjects } = useContent();
  const { width, fontScale } = useWindowDimensions();
  const mascotSize = Math.min(MASCOT_SIZE_RANGE.max, width - TEXT_WIDTH * fontScale);
  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryGradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Column shouldFill>
        <AppText role="heading" variant="title" color="onPrimary">
          {t('practice.randomTitle')}
        </AppText>
        <AppText variant="small" color="onPrimary">
          {t('practice.randomSummary', {
            questions: t('common.questionCount', { count: questions.length }),
            subjectCount: subjects.length,
          })}
        </AppText>
        <Button
          variant="action"
          icon="shuffle"
          label={t('practice.randomAll')}
          onPress={onPress}
          style={styles.button}
        />
      </Column>
      {mascotSize >= MASCOT_SIZE_RANGE.min && <Mascot size={mascotSize} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.md },
});
