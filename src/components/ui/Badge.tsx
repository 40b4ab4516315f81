import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type BadgeTone = 'correct' | 'wrong' | 'notice';

const TONES: Record<BadgeTone, { fill: ColorName; text: ColorName }> = {
  correct: { fill: 'correctContainer', text: 'onCorrectContainer' },
  wrong: { fill: 'wrongContainer', text: 'onWrongContainer' },
  notice: { fill: 'noticeContainer', text: 'onNoticeContainer' },
};

interface BadgeContent {
  label: string;
  icon?: string;
}

export function ColoredBadge({
  label,
  icon,
  color,
  onColor,
}: BadgeContent & { color: string; onColor: string }) {
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      {icon && <Icon name={icon} color={onColor} size={11} />}
      <AppText variant="captionBold" style={{ color: onColor }}>
        {label}
      </AppText>
    </View>
  );
}

export function Badge({ tone, ...content }: BadgeContent & { tone: BadgeTone }) {
  const colors = useColors();
  return (
    <ColoredBadge
      {...content}
      color={colors[TONES[tone].fill]}
      onColor={colors[TONES[tone].text]}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
