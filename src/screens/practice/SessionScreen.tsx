import { useCallback, type ComponentType } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../components/ui/Screen';
import type { OpenSession } from '../../domain/openSession';
import { useLoader } from '../../hooks/useLoader';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';

interface SessionScreenProps {
  sessionId: string;
  /** Mounted once the session is in memory. */
  content: ComponentType<{ open: OpenSession }>;
}

/** The purple screen that the question, exam and result screens share. */
export function SessionScreen({ sessionId, content: Content }: SessionScreenProps) {
  const { loadSession } = useActions('session');
  const loader = useLoader(useCallback(() => loadSession(sessionId), [loadSession, sessionId]));
  const open = useAppStore('session', (state) => state.openSessions[sessionId]);

  if (!open && loader.hasFailed) {
    return (
      <Screen>
        <ScreenHeader title={t('tabs.PracticeTab')} />
        <LoadingState loader={loader} />
      </Screen>
    );
  }
  return (
    <Screen background="question">
      {open ? <Content open={open} /> : <LoadingState loader={loader} />}
    </Screen>
  );
}
