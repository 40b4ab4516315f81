import { useState } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { useProgress } from '../../hooks/useProgress';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import type { SessionRequest } from '../../stores/practice/sessionStore';
import { PracticeMenu } from './PracticeMenu';
import { SessionLengthDialog } from './SessionLengthDialog';
import { StreakPill } from './StreakPill';

export function PracticeHomeScreen({ navigation }: ScreenProps<'PracticeHome'>) {
  const isWide = useIsWide();
  const query = useProgress();
  const progress = query.data;
  const [pendingRequest, setPendingRequest] = useState<SessionRequest | null>(null);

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
      {!progress || query.isError ? (
        <LoadingState query={query} />
      ) : (
        <PracticeMenu progress={progress} onRequestSession={setPendingRequest} />
      )}
      {pendingRequest && (
        <SessionLengthDialog request={pendingRequest} onClose={() => setPendingRequest(null)} />
      )}
    </Screen>
  );
}
