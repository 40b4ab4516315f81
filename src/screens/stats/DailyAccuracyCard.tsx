import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Row } from '../../components/ui/Stack';
import type { SubjectId } from '../../domain/contentModels';
import {
  CHART_DAY_COUNTS,
  getLatestDate,
  getRecentRange,
  listAccuracyPoints,
  type ChartDayCount,
  type DailyTotals,
} from '../../domain/stats/dailyAccuracy';
import { useToday } from '../../hooks/useToday';
import { t } from '../../localization/translate';
import { ACCURACY_CHART_HEIGHT, AccuracyChart } from './AccuracyChart';
import { SubjectPicker } from './SubjectPicker';
import { useChartColor } from './useChartColor';

export function DailyAccuracyCard({ dailyTotals }: { dailyTotals: readonly DailyTotals[] }) {
  const getChartColor = useChartColor();
  const today = useToday();
  const [subjectId, setSubjectId] = useState<SubjectId | 'all'>('all');
  const [dayCount, setDayCount] = useState<ChartDayCount>(7);
  const range = getRecentRange(getLatestDate(dailyTotals, today), dayCount);
  const points = listAccuracyPoints(dailyTotals, subjectId, range);

  return (
    <Card>
      <Row shouldSpread>
        <AppText role="heading" variant="heading">
          {t('stats.dailyAccuracy')}
        </AppText>
        <SubjectPicker selectedId={subjectId} onSelect={setSubjectId} />
      </Row>
      {points.length > 0 ? (
        <AccuracyChart
          points={points}
          firstDate={range.firstDate}
          dayCount={dayCount}
          color={getChartColor(subjectId)}
        />
      ) : (
        <View style={styles.emptyChart}>
          <AppText variant="small" color="textSecondary" isCentered>
            {t('stats.noPoints', { dayCount })}
          </AppText>
        </View>
      )}
      <SegmentedControl
        label={t('stats.rangeLabel')}
        values={CHART_DAY_COUNTS}
        selectedValue={dayCount}
        getLabel={(count) => t('common.dayCount', { count })}
        onSelect={setDayCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyChart: { minHeight: ACCURACY_CHART_HEIGHT, justifyContent: 'center' },
});
