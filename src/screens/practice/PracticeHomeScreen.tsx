import { useState } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { useCardStates } from '../../hooks/useCardStates';
import { combineStatuses, useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDueCardIds } from '../../hooks/useDueCardIds';
import { useProgress } from '../../hooks/useProgress';
import type { SessionRequest } from '../../stores/practice/sessionStore';
import { buildReadinessQuery } from '../../stores/stats/readinessQuery';
import { PracticeHomeHeader } from './PracticeHomeHeader';
import { PracticeMenu } from './PracticeMenu';
import { SessionLengthDialog } from './SessionLengthDialog';

export function PracticeHomeScreen() {
  const progress = useProgress();
  const assessment = useDatabaseQuery(buildReadinessQuery);
  const cardStates = useCardStates();
  const dueCardIds = useDueCardIds();
  const status = combineStatuses(progress, assessment, cardStates, dueCardIds);
  const [pendingRequest, setPendingRequest] = useState<SessionRequest | null>(null);

  return (
    <Screen width="grid">
      <PracticeHomeHeader streakDayCount={progress.data?.streakDayCount} />
      {!progress.data ||
      !assessment.data ||
      !cardStates.data ||
      !dueCardIds.data ||
      status.isError ? (
        <LoadingState query={status} />
      ) : (
        <PracticeMenu
          progress={progress.data}
          assessment={assessment.data}
          cardStates={cardStates.data}
          dueCardIds={dueCardIds.data}
          onRequestSession={setPendingRequest}
        />
      )}
      {pendingRequest && (
        <SessionLengthDialog request={pendingRequest} onClose={() => setPendingRequest(null)} />
      )}
    </Screen>
  );
}
