import { useEffect } from 'react';
import { useIsForeground } from './useIsForeground';
import { useActions } from './useRuntime';

// Polling also notices a changed time zone or clock, which a timeout at midnight would not.
const REFRESH_INTERVAL_MS = 30_000;

/** Keeps the date and the language in step with the device's. Call it once, at the root. */
export function useDeviceRefresh(): void {
  const { refreshToday } = useActions('calendar');
  const { refreshLanguage } = useActions('language');
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    refreshLanguage();
    refreshToday();
    const intervalId = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isForeground, refreshLanguage, refreshToday]);
}
