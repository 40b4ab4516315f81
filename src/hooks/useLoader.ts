import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppStore } from './useRuntime';
import { useIsScreenVisible } from './useScreenPlacement';

export interface Loader {
  hasFailed: boolean;
  retry(): void;
}

/**
 * Runs `load` on mount, and again after each completed write and each change of date. A covered
 * screen defers it until the screen is visible. `load` must keep its identity between renders.
 */
export function useLoader(load: () => Promise<void>): Loader {
  const isVisible = useIsScreenVisible();
  const today = useAppStore('calendar', (state) => state.today);
  const revision = useAppStore('write', (state) => (isVisible ? state.revision : null));
  const [hasFailed, setHasFailed] = useState(false);
  const lastRun = useRef<{ load: unknown; today: string; revision: number }>(null);

  const runLoad = useCallback(() => {
    load().then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [load]);

  useEffect(() => {
    if (revision === null) return;
    const last = lastRun.current;
    if (last?.load === load && last.today === today && last.revision === revision) return;
    lastRun.current = { load, today, revision };
    runLoad();
  }, [load, runLoad, today, revision]);

  return { hasFailed, retry: runLoad };
}
