import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../components/ui/AppText';
import { useGuardPress } from '../../../components/ui/DoubleTapGuard';
import { Icon } from '../../../components/ui/Icon';
import { Column } from '../../../components/ui/Stack';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createThemedStyles, useColors } from '../../../hooks/useTheme';
import { t } from '../../../localization/translate';

const RING_SIZE = 40;
const RING_WIDTH = 5;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: (RING_SIZE - RING_WIDTH) / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function ProgressRing({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.track}>
        <Circle {...RING} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      {fraction === 1 && <Icon name="check" color={colors.accent} size={14} />}
    </View>
  );
}

function describeProgress(readCount: number, count: number): string {
  if (readCount === 0) return t('topics.progress.none', { count });
  if (readCount === count) return t('topics.progress.all', { count });
  return t('topics.progress.some', { count, readCount });
}

interface TopicHeaderProps {
  topicId: string;
  name: string;
  cardCount: number;
  readCount: number;
  isExpanded: boolean;
  onToggle(topicId: string, isExpanded: boolean): void;
}

export const TopicHeader = memo(function TopicHeader({
  topicId,
  name,
  cardCount,
  readCount,
  isExpanded,
  onToggle,
}: TopicHeaderProps) {
  const styles = useStyles();
  const colors = useColors();
  const guardPress = useGuardPress();
  const progress = describeProgress(readCount, cardCount);
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${progress}`}
      aria-expanded={isExpanded}
      testID="topic-header"
      onPress={() => guardPress(() => onToggle(topicId, !isExpanded))}
      style={({ pressed }) => [
        styles.header,
        !isExpanded && styles.collapsed,
        pressed && styles.pressed,
      ]}
    >
      <ProgressRing fraction={readCount / cardCount} />
      <Column shouldFill>
        <AppText variant="bodyBold">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {progress}
        </AppText>
      </Column>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textSecondary} />
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  collapsed: { borderRadius: RADIUS.card, marginBottom: SPACING.md },
  pressed: { backgroundColor: colors.surfaceMuted },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  track: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
