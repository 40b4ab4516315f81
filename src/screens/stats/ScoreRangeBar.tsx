import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import type { ScoreEstimate } from '../../domain/stats/readiness';
import { createThemedStyles } from '../../hooks/useTheme';

const MARKER_WIDTH = 2;
const MARKER_OVERHANG = 4;
/** The marks below the range are drawn lighter than the range. */
const LOWER_MARKS_OPACITY = 0.3;

interface ScoreRangeBarProps {
  estimate: ScoreEstimate;
  color: string;
  height: number;
}

/** Decorative: adjacent text states the range and the pass mark. */
export function ScoreRangeBar({ estimate, color, height }: ScoreRangeBarProps) {
  const styles = useStyles();
  const { lowMarks, highMarks, passMarks, maxMarks } = estimate;
  const toPercent = (marks: number) => `${(100 * marks) / maxMarks}%` as const;
  const fill = [styles.fill, { backgroundColor: color }];
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <View style={[fill, { width: toPercent(highMarks), opacity: LOWER_MARKS_OPACITY }]} />
      <View style={[fill, { left: toPercent(lowMarks), width: toPercent(highMarks - lowMarks) }]} />
      <View style={[styles.marker, { left: toPercent(passMarks) }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    marginVertical: MARKER_OVERHANG,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.round },
  marker: {
    position: 'absolute',
    top: -MARKER_OVERHANG,
    bottom: -MARKER_OVERHANG,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    backgroundColor: colors.text,
  },
}));
