import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

// The pill shares the header's row with the title.
const MAX_FONT_SCALE = 1.2;

export function StreakPill({ dayCount }: { dayCount: number }) {
  const styles = useStyles();
  const colors = useColors();
  const streak = t('common.dayCount', { count: dayCount });
  return (
    <Row
      accessible
      role="group"
      aria-label={t('practice.streakLabel', { streak })}
      style={styles.pill}
    >
      <Icon name="fire" color={colors.onEmphasis} size={14} />
      <AppText variant="smallBold" color="onEmphasis" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {streak}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.streak,
  },
}));
