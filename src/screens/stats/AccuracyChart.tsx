import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { AppText } from '../../components/ui/AppText';
import { getLibraryTextStyle } from '../../constants/typography';
import type { AccuracyPoint, ChartDayCount } from '../../domain/stats/dailyAccuracy';
import { addCalendarDays, type LocalDate } from '../../domain/localDate';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useColors } from '../../hooks/useTheme';
import { formatAccuracy, formatDate } from '../../localization/format';
import { t } from '../../localization/translate';

const PLOT_HEIGHT = 130;
const Y_LABEL_WIDTH = 30;
const X_LABEL_WIDTH = 48;
// Leaves room for the first and last labels, which are centred on their days.
const PLOT_PADDING = X_LABEL_WIDTH / 2 - 4;
export const ACCURACY_CHART_HEIGHT = PLOT_HEIGHT + 44;

const RANGE_STYLES = {
  7: { labelledDays: [0, 1, 2, 3, 4, 5, 6], dateStyle: 'day', pointRadius: 5 },
  30: { labelledDays: [0, 10, 19, 29], dateStyle: 'dayAndMonth', pointRadius: 3.5 },
  90: { labelledDays: [0, 30, 59, 89], dateStyle: 'dayAndMonth', pointRadius: 2.5 },
} as const;

interface AccuracyChartProps {
  /** At least one point. */
  points: readonly AccuracyPoint[];
  firstDate: LocalDate;
  dayCount: ChartDayCount;
  color: string;
}

export function AccuracyChart({ points, firstDate, dayCount, color }: AccuracyChartProps) {
  const colors = useColors();
  const [width, measureWidth] = useMeasuredWidth();
  const { labelledDays, dateStyle, pointRadius } = RANGE_STYLES[dayCount];
  const plotWidth = width - Y_LABEL_WIDTH;
  const dayWidth = (plotWidth - 2 * PLOT_PADDING) / (dayCount - 1);
  const getX = (dayIndex: number) => PLOT_PADDING + dayIndex * dayWidth;

  // gifted-charts invents values for missing days, so it gets only real points, spaced by date.
  const data = points.map(({ accuracy, dayIndex }, index) => ({
    value: accuracy,
    spacing: ((points[index + 1]?.dayIndex ?? dayCount - 1) - dayIndex) * dayWidth,
  }));
  const values = points.map(
    (point) => `${formatDate(point.date, 'dayAndMonth')} ${formatAccuracy(point)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('stats.dailyAccuracyLabel', { values: values.join(', ') })}
      onLayout={measureWidth}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <LineChart
            data={data}
            width={plotWidth}
            height={PLOT_HEIGHT}
            maxValue={100}
            noOfSections={2}
            // The library adds decimals when all values are within 1 of each other.
            showFractionalValues={false}
            // Part of a section adds room for the lower half of a 0% point, and no rule or label.
            noOfSectionsBelowXAxis={0.1}
            initialSpacing={getX(points[0]?.dayIndex ?? 0)}
            endSpacing={PLOT_PADDING}
            disableScroll
            allowFontScaling={false}
            color={color}
            thickness={dayCount === 90 ? 2 : 3}
            dataPointsColor={color}
            dataPointsRadius={pointRadius}
            rulesType="solid"
            rulesColor={colors.border}
            rulesLength={plotWidth}
            xAxisColor={colors.border}
            xAxisLength={plotWidth}
            yAxisThickness={0}
            yAxisLabelWidth={Y_LABEL_WIDTH}
            yAxisTextStyle={{ ...getLibraryTextStyle('caption'), color: colors.textSecondary }}
          />
          {labelledDays.map((dayIndex) => (
            <AppText
              key={dayIndex}
              variant="caption"
              color="textSecondary"
              isCentered
              allowFontScaling={false}
              style={[
                styles.dateLabel,
                { left: Y_LABEL_WIDTH + getX(dayIndex) - X_LABEL_WIDTH / 2 },
              ]}
            >
              {formatDate(addCalendarDays(firstDate, dayIndex), dateStyle)}
            </AppText>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: ACCURACY_CHART_HEIGHT,
    paddingTop: 4,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  dateLabel: { position: 'absolute', bottom: 2, width: X_LABEL_WIDTH },
});
