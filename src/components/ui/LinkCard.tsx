import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { PressableCard } from './Card';
import { Icon } from './Icon';
import { Column } from './Stack';

interface LinkCardProps {
  icon: string;
  title: string;
  detail: string;
  onPress(): void;
}

/** A low, full-width card that opens a screen or a dialog. */
export function LinkCard({ icon, title, detail, onPress }: LinkCardProps) {
  const colors = useColors();
  return (
    <PressableCard label={`${title}, ${detail}`} onPress={onPress} style={styles.card}>
      <Icon name={icon} color={colors.accent} size={18} />
      <Column shouldFill>
        <AppText variant="smallBold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </Column>
      <Icon name="chevron-right" color={colors.textSecondary} size={14} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
