import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/layout';
import type { SubjectTotals } from '../../domain/studyModels';
import { useEdition } from '../../hooks/useLanguage';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useContent } from '../../hooks/useRuntime';
import { formatInteger, t } from '../../localization/translate';
import { useChartColor } from './useChartColor';

const ROW_HEIGHT = 36;
const BAR_THICKNESS = 8;
const LABEL_HEIGHT = ROW_HEIGHT - BAR_THICKNESS - SPACING.xs;
// The rows have a fixed height. The list of subjects repeats the values at any font size.
const MAX_FONT_SCALE = 1.3;

export function AttemptsCard({ subjectTotals }: { subjectTotals: SubjectTotals }) {
  const { subjects } = useContent();
  const edition = useEdition();
  const getChartColor = useChartColor();
  const [width, measureWidth] = useMeasuredWidth();
  const height = subjects.length * ROW_HEIGHT;
  const bars = subjects.map(({ id }) => ({
    id,
    name: edition.getSubjectName(id),
    count: subjectTotals[id]?.attemptCount ?? 0,
  }));
  const values = bars.map(({ name, count }) => `${name} ${formatInteger(count)}`).join(', ');
  // The chart's own `horizontal` option shifts the bars by offsets that the labels cannot follow.
  const rotatedFrame = {
    width: height,
    height: width,
    left: (width - height) / 2,
    top: (height - width) / 2 + LABEL_HEIGHT,
  };

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('stats.attemptsPerSubject')}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('stats.attemptsLabel', { values })}
        onLayout={measureWidth}
        style={styles.chart}
      >
        {width > 0 && (
          <View style={[styles.rotated, rotatedFrame]}>
            <BarChart
              data={bars.map(({ id, count }) => ({ value: count, frontColor: getChartColor(id) }))}
              width={height}
              height={width}
              maxValue={Math.max(...bars.map((bar) => bar.count))}
              barWidth={BAR_THICKNESS}
              spacing={ROW_HEIGHT - BAR_THICKNESS}
              initialSpacing={0}
              endSpacing={0}
              barBorderRadius={BAR_THICKNESS / 2}
              disableScroll
              disablePress
              hideAxesAndRules
              hideYAxisText
              yAxisExtraHeight={0}
              yAxisLabelWidth={0}
            />
          </View>
        )}
        {bars.map(({ id, name, count }) => (
          <Row key={id} style={styles.label}>
            <AppText variant="captionBold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatInteger(count)}
            </AppText>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  chart: { overflow: 'hidden', pointerEvents: 'none' },
  rotated: { position: 'absolute', transform: [{ rotate: '90deg' }] },
  label: {
    height: LABEL_HEIGHT,
    marginBottom: ROW_HEIGHT - LABEL_HEIGHT,
    justifyContent: 'space-between',
  },
});
