import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
  trackColor?: string;
}

/** Decorative: adjacent text states the same value. */
export function ProgressBar({ fraction, color, trackColor }: ProgressBarProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor ?? colors.border }]}>
      <View
        style={[
          styles.bar,
          { width: `${fraction * 100}%`, backgroundColor: color ?? colors.correctBorder },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.round, overflow: 'hidden' },
});
