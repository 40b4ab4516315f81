import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

const SELECTION_BORDER_WIDTH = 3;

export function Card({ color = 'surface', style, ...props }: ViewProps & { color?: ColorName }) {
  const colors = useColors();
  return <View {...props} style={[styles.card, { backgroundColor: colors[color] }, style]} />;
}

interface PressableCardProps extends SpringPressableProps {
  /** Outlines the list row whose detail is open. */
  isSelected?: boolean;
}

export function PressableCard({ isSelected, style, ...props }: PressableCardProps) {
  const colors = useColors();
  return (
    <SpringPressable
      {...props}
      style={[
        styles.card,
        { backgroundColor: colors.surface },
        isSelected && [styles.selected, { borderColor: colors.accent }],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.sm },
  selected: { borderWidth: SELECTION_BORDER_WIDTH, padding: SPACING.lg - SELECTION_BORDER_WIDTH },
});
