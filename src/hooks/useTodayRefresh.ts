import { useEffect } from 'react';
import { useIsForeground } from './useIsForeground';
import { useActions } from './useRuntime';

// Polling also notices a changed time zone or clock, which a timeout at midnight would not.
const REFRESH_INTERVAL_MS = 30_000;

/** Keeps the calendar store's `today` current. Call it once, at the root. */
export function useTodayRefresh(): void {
  const { refreshToday } = useActions('calendar');
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    refreshToday();
    const intervalId = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isForeground, refreshToday]);
}
