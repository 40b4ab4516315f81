import { AppText } from '../../components/ui/AppText';
import { BUTTON_HEIGHT } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

// The toggle shares one row with Next.
const MAX_FONT_SCALE = 1.3;

export function GuessToggle({ isGuessed, onToggle }: { isGuessed: boolean; onToggle(): void }) {
  const styles = useStyles();
  const colors = useColors();
  const textColor = isGuessed ? 'onNoticeContainer' : 'onQuestion';
  return (
    <SpringPressable
      role="checkbox"
      aria-checked={isGuessed}
      label={t('question.guessed')}
      accessibilityHint={t('question.guessedHint')}
      onPress={onToggle}
      style={[styles.toggle, isGuessed && styles.checked]}
    >
      <Icon
        name={isGuessed ? 'square-check' : 'square'}
        isOutlined={!isGuessed}
        color={colors[textColor]}
      />
      <AppText variant="smallBold" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('question.guessed')}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.questionControl,
  },
  checked: { backgroundColor: colors.noticeContainer },
}));
