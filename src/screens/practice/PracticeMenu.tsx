import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SubjectGrid, type SubjectTileContent } from '../../components/SubjectGrid';
import { AppScrollView } from '../../components/ui/AppScrollView';
import { AppText } from '../../components/ui/AppText';
import { Grid } from '../../components/ui/Grid';
import { screenStyles } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { NO_ATTEMPTS } from '../../domain/stats/accuracy';
import type { Subject } from '../../domain/contentModels';
import { useEdition } from '../../hooks/useLanguage';
import { useContent } from '../../hooks/useRuntime';
import { formatAccuracy } from '../../localization/format';
import { formatInteger, t } from '../../localization/translate';
import type { SessionRequest } from '../../stores/practice/sessionStore';
import { PaceNotice } from '../plan/PaceNotice';
import { TodayPlan, type PlanSources } from '../plan/TodayPlan';
import { ResumeCard } from './ResumeCard';
import { StudyShortcuts } from './StudyShortcuts';

interface PracticeMenuProps extends PlanSources {
  onRequestSession(request: SessionRequest): void;
}

// Memoized, because its screen renders again whenever it is covered or opens a dialog.
export const PracticeMenu = memo(function PracticeMenu({
  onRequestSession,
  ...sources
}: PracticeMenuProps) {
  const { progress } = sources;
  const edition = useEdition();
  const content = useContent();

  function describeSubject({ id }: Subject): SubjectTileContent {
    const name = edition.getSubjectName(id);
    const totals = progress.subjectTotals[id] ?? NO_ATTEMPTS;
    const count = content.listSubjectQuestions(id).length;
    const answeredCount = progress.answeredCounts[id] ?? 0;
    const coverage = t('practice.coverage', { count, answeredCount: formatInteger(answeredCount) });
    const accuracy = formatAccuracy(totals);
    return {
      label: t('practice.subjectLabel', { name, coverage, accuracy }),
      caption: coverage,
      score: {
        text: t('practice.subjectAccuracy', { accuracy }),
        fraction: answeredCount / Math.max(1, count),
      },
    };
  }

  function selectSubject({ id }: Subject) {
    onRequestSession({
      mode: 'subject',
      subjectId: id,
      questions: content.listSubjectQuestions(id),
    });
  }

  return (
    <AppScrollView contentContainerStyle={screenStyles.content}>
      {progress.resumable && <ResumeCard resumable={progress.resumable} />}
      <Grid minCellWidth={340} columnCounts={[2]}>
        <TodayPlan {...sources} />
        <Column gap="sm" style={styles.shortcuts}>
          <StudyShortcuts
            progress={progress}
            onRandomAll={() => onRequestSession({ mode: 'random', questions: content.questions })}
          />
        </Column>
      </Grid>
      <PaceNotice />
      <Row shouldSpread>
        <AppText role="heading" variant="title">
          {t('practice.subjects')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('practice.answeredToday', { count: progress.todayAttemptCount })}
        </AppText>
      </Row>
      <SubjectGrid describeSubject={describeSubject} onSelect={selectSubject} />
    </AppScrollView>
  );
});

const styles = StyleSheet.create({ shortcuts: { flexGrow: 1 } });
