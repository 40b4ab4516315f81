import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  shouldFill?: boolean;
}

export function Column({ gap, shouldFill, style, ...props }: StackProps) {
  return (
    <View {...props} style={[gap && { gap: SPACING[gap] }, shouldFill && styles.fill, style]} />
  );
}

interface RowProps extends StackProps {
  /** Spreads the children to both edges, and wraps them when they do not fit. */
  shouldSpread?: boolean;
}

/** Centres its children vertically. */
export function Row({ gap = 'sm', shouldSpread, style, ...props }: RowProps) {
  return <Column {...props} gap={gap} style={[styles.row, shouldSpread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
