import { useCallback } from 'react';
import { useLoader } from '../../hooks/useLoader';
import { useActions, useAppStore } from '../../hooks/useRuntime';

/** `open` is undefined until the session is in memory. */
export function useOpenSession(sessionId: string) {
  const { loadSession } = useActions('session');
  const loader = useLoader(useCallback(() => loadSession(sessionId), [loadSession, sessionId]));
  const open = useAppStore('session', (state) => state.openSessions[sessionId]);
  return { open, loader };
}
