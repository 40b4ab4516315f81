import { useOpenRecordQuery } from '../../hooks/useOpenRecordQuery';
import { useActions, useAppStore } from '../../hooks/useRuntime';

/** `openSession` is undefined until the session is in memory. */
export function useOpenSession(sessionId: string) {
  const { loadSession } = useActions('session');
  const openSession = useAppStore('session', (state) => state.openSessions[sessionId]);
  const query = useOpenRecordQuery(`session/${sessionId}`, openSession !== undefined, () =>
    loadSession(sessionId),
  );
  return { openSession, query };
}
