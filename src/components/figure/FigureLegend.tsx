import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { FIGURE_COLORS } from '../../domain/figures/figureMarkup';
import { getPinText, type FigureLabel } from '../../domain/figures/figureModels';
import { RecallText } from '../recall/RecallText';
import { AppText } from '../ui/AppText';

const PIN_DIAMETER = 24;
const TWO_COLUMN_MAX_FONT_SCALE = 1.3;

/** Two columns where they fit, and one otherwise. */
export function FigureLegend({ labels }: { labels: readonly FigureLabel[] }) {
  const { fontScale } = useWindowDimensions();
  const pinSize = { width: PIN_DIAMETER * fontScale, height: PIN_DIAMETER * fontScale };
  const flexBasis = fontScale > TWO_COLUMN_MAX_FONT_SCALE ? '100%' : '45%';
  return (
    <View testID="figure-legend" style={styles.legend}>
      {labels.map((label, index) => (
        <View key={index} style={[styles.entry, { flexBasis }]}>
          <View style={[styles.pin, pinSize]}>
            <AppText variant="captionBold" style={styles.pinText}>
              {getPinText(label, index)}
            </AppText>
          </View>
          <RecallText text={label.text} cue={getPinText(label, index)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', minWidth: 120, flexGrow: 1, gap: 6 },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: FIGURE_COLORS.outline,
    backgroundColor: FIGURE_COLORS.pin,
  },
  pinText: { color: FIGURE_COLORS.text },
});
