import { useEffect } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useActions } from '../../hooks/useRuntime';
import { useIsScreenVisible } from '../../hooks/useScreenPlacement';

/** Runs the timer of an open session while its screen is visible and the app is in the foreground. */
export function useSessionTimer(sessionId: string): { isRunning: boolean } {
  const { startTimer, pauseTimer } = useActions('session');
  const isVisible = useIsScreenVisible();
  const isForeground = useIsForeground();
  const isRunning = isVisible && isForeground;
  useEffect(() => {
    if (!isRunning) return;
    startTimer(sessionId);
    return () => pauseTimer(sessionId);
  }, [isRunning, sessionId, startTimer, pauseTimer]);
  return { isRunning };
}
