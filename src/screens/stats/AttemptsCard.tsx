import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import type { SubjectTotals } from '../../domain/studyModels';
import { useEdition } from '../../hooks/useLanguage';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useContent } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { formatCompactCount } from '../../localization/format';
import { formatInteger, t } from '../../localization/translate';
import { useChartColor } from './useChartColor';

const PLOT_HEIGHT = 140;
const CHART_HEIGHT = PLOT_HEIGHT + 44;
const BAR_GAP = 6;
// Leaves room above the tallest bar for its label.
const AXIS_MAX_FACTOR = 1.15;

export function AttemptsCard({ subjectTotals }: { subjectTotals: SubjectTotals }) {
  const { subjects } = useContent();
  const edition = useEdition();
  const colors = useColors();
  const getChartColor = useChartColor();
  const [width, measureWidth] = useMeasuredWidth();
  const columnWidth = width / subjects.length;
  const bars = subjects.map(({ id }) => ({
    id,
    name: edition.getSubjectName(id),
    count: subjectTotals[id]?.attemptCount ?? 0,
  }));

  const data = bars.map(({ id, count }) => ({
    value: count,
    frontColor: getChartColor(id),
    topLabelComponent: () => (
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        allowFontScaling={false}
        style={{ width: columnWidth + BAR_GAP }}
      >
        {formatCompactCount(count)}
      </AppText>
    ),
  }));
  const values = bars.map(({ name, count }) => `${name} ${formatInteger(count)}`).join(', ');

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
          <BarChart
            data={data}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={Math.max(...bars.map((bar) => bar.count)) * AXIS_MAX_FACTOR}
            barWidth={columnWidth - BAR_GAP}
            spacing={BAR_GAP}
            initialSpacing={BAR_GAP / 2}
            endSpacing={0}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
            disableScroll
            disablePress
            hideRules
            hideYAxisText
            yAxisThickness={0}
            yAxisLabelWidth={0}
            xAxisColor={colors.border}
          />
        )}
        <View style={styles.icons}>
          {bars.map(({ id }) => (
            <View key={id} style={styles.icon}>
              <Icon name={SUBJECT_STYLES[id].icon} color={colors.textSecondary} size={14} />
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  chart: { height: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  icons: { position: 'absolute', left: 0, right: 0, bottom: 4, flexDirection: 'row' },
  icon: { flex: 1, alignItems: 'center' },
});
