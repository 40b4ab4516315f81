import { useEffect } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsScreenVisible } from '../../hooks/useScreenPlacement';

/**
 * Runs a session's timer while its screen is visible and the app is in the foreground. `runTimer`
 * returns the function that pauses it.
 */
export function useSessionTimer(sessionId: string, runTimer: (sessionId: string) => () => void) {
  const isVisible = useIsScreenVisible();
  const isForeground = useIsForeground();
  const isRunning = isVisible && isForeground;
  useEffect(() => (isRunning ? runTimer(sessionId) : undefined), [isRunning, sessionId, runTimer]);
}
