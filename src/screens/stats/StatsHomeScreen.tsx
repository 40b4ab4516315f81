import { memo } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { NothingPractisedState } from '../../components/NothingPractisedState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppScrollView } from '../../components/ui/AppScrollView';
import { AppText } from '../../components/ui/AppText';
import { Grid } from '../../components/ui/Grid';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { StatTiles } from '../../components/ui/StatTiles';
import { NO_ATTEMPTS, sumTotals } from '../../domain/stats/accuracy';
import type { Assessment } from '../../domain/stats/readiness';
import { combineStatuses, useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useContent } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { formatAccuracy } from '../../localization/format';
import { formatInteger, t } from '../../localization/translate';
import { buildReadinessQuery } from '../../stores/stats/readinessQuery';
import { buildStatsQuery, type Stats } from '../../stores/stats/statsQuery';
import { AttemptsCard } from './AttemptsCard';
import { DailyAccuracyCard } from './DailyAccuracyCard';
import { ReadinessCard } from './ReadinessCard';
import { SubjectTotalsRow } from './SubjectTotalsRow';
import { TopicGainsCard } from './TopicGainsCard';

const TWO_COLUMN_GRID = { minCellWidth: 360, columnCounts: [2] };

const StatsContent = memo(function StatsContent({
  stats: { subjectTotals, dailyTotals },
  assessment,
}: {
  stats: Stats;
  assessment: Assessment;
}) {
  const { subjects } = useContent();
  const totals = sumTotals(Object.values(subjectTotals));
  if (totals.attemptCount === 0) {
    return (
      <NothingPractisedState title={t('stats.emptyTitle')} message={t('stats.emptyMessage')} />
    );
  }

  const tiles = [
    { label: t('stats.attempts'), value: formatInteger(totals.attemptCount) },
    { label: t('stats.correct'), value: formatInteger(totals.correctCount) },
    { label: t('stats.accuracy'), value: formatAccuracy(totals) },
  ];
  return (
    <AppScrollView contentContainerStyle={screenStyles.content}>
      <Grid {...TWO_COLUMN_GRID}>
        <ReadinessCard assessment={assessment} />
        {assessment.readiness.topicGains.length > 0 && <TopicGainsCard assessment={assessment} />}
      </Grid>
      <StatTiles variant="solid" stats={tiles} />
      <Grid {...TWO_COLUMN_GRID}>
        <DailyAccuracyCard dailyTotals={dailyTotals} />
        <AttemptsCard subjectTotals={subjectTotals} />
      </Grid>
      <AppText role="heading" variant="title">
        {t('practice.subjects')}
      </AppText>
      <Grid {...TWO_COLUMN_GRID}>
        {subjects.map((subject) => (
          <SubjectTotalsRow
            key={subject.id}
            subject={subject}
            totals={subjectTotals[subject.id] ?? NO_ATTEMPTS}
          />
        ))}
      </Grid>
    </AppScrollView>
  );
});

export function StatsHomeScreen() {
  const stats = useDatabaseQuery(buildStatsQuery, useToday());
  const assessment = useDatabaseQuery(buildReadinessQuery);
  const status = combineStatuses(stats, assessment);
  return (
    <Screen width="grid">
      <ScreenHeader isRoot title={t('tabs.StatsTab')} />
      {!stats.data || !assessment.data || status.isError ? (
        <LoadingState query={status} />
      ) : (
        <StatsContent stats={stats.data} assessment={assessment.data} />
      )}
    </Screen>
  );
}
