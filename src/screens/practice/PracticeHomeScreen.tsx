import { useState } from 'react';
import { ScrollView } from 'react-native';
import { LoadingState } from '../../components/LoadingState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SubjectGrid, type SubjectTileContent } from '../../components/SubjectGrid';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { calculateAccuracy, NO_ATTEMPTS } from '../../domain/accuracy';
import type { Subject } from '../../domain/contentModels';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { useLoader } from '../../hooks/useLoader';
import { useActions, useAppStore, useContent } from '../../hooks/useRuntime';
import { formatAccuracy } from '../../localization/format';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import type { SessionRequest } from '../../stores/sessionStore';
import { RandomAllCard } from './RandomAllCard';
import { ResumeCard } from './ResumeCard';
import { SessionLengthDialog } from './SessionLengthDialog';
import { StreakPill } from './StreakPill';
import { StudyShortcuts } from './StudyShortcuts';

export function PracticeHomeScreen({ navigation }: ScreenProps<'PracticeHome'>) {
  const content = useContent();
  const isWide = useIsWide();
  const loader = useLoader(useActions('progress').loadProgress);
  const progress = useAppStore('progress', (state) => state.progress);
  const [pendingRequest, setPendingRequest] = useState<SessionRequest | null>(null);

  function describeSubject({ id, name }: Subject): SubjectTileContent {
    const totals = progress?.subjectTotals[id] ?? NO_ATTEMPTS;
    const questions = t('common.questionCount', { count: content.listSubjectQuestions(id).length });
    const accuracy = formatAccuracy(totals);
    return {
      label: t('practice.subjectLabel', { name, questions, accuracy }),
      caption: questions,
      score: { text: accuracy, fraction: (calculateAccuracy(totals) ?? 0) / 100 },
    };
  }

  function selectSubject({ id }: Subject) {
    setPendingRequest({
      mode: 'subject',
      subjectId: id,
      questions: content.listSubjectQuestions(id),
    });
  }

  return (
    <Screen width="grid">
      <ScreenHeader
        isRoot
        title={t('tabs.PracticeTab')}
        subtitle={
          progress ? t('practice.answeredToday', { count: progress.todayAttemptCount }) : undefined
        }
      >
        {progress && <StreakPill dayCount={progress.streakDayCount} />}
        {!isWide && (
          <IconButton
            icon="gear"
            label={t('tabs.SettingsTab')}
            onPress={() => navigation.navigate('SettingsTab')}
          />
        )}
      </ScreenHeader>
      {!progress || loader.hasFailed ? (
        <LoadingState loader={loader} />
      ) : (
        <ScrollView contentContainerStyle={screenStyles.content}>
          {progress.resumable && <ResumeCard resumable={progress.resumable} />}
          <RandomAllCard
            onPress={() => setPendingRequest({ mode: 'random', questions: content.questions })}
          />
          <StudyShortcuts progress={progress} />
          <AppText role="heading" variant="title">
            {t('practice.subjects')}
          </AppText>
          <SubjectGrid describeSubject={describeSubject} onSelect={selectSubject} />
        </ScrollView>
      )}
      {pendingRequest && (
        <SessionLengthDialog request={pendingRequest} onClose={() => setPendingRequest(null)} />
      )}
    </Screen>
  );
}
