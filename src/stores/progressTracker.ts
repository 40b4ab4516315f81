/** The progress and cancellation of one long operation. */
export interface ProgressTracker<Step> {
  /** Enters `step` and returns its progress callback, which throws once `cancel` has been called. */
  startStep(step: Step): (fraction: number) => void;
  cancel(): void;
  isCancelled(): boolean;
}

/** Calls `publish` only when the step or the whole percentage changes, to limit re-renders. */
export function createProgressTracker<Step>(
  publish: (step: Step, percent: number) => void,
): ProgressTracker<Step> {
  let isCancelled = false;
  return {
    startStep(step) {
      let publishedPercent: number | null = null;
      function reportProgress(fraction: number) {
        if (isCancelled) throw new Error(`The operation was cancelled during step ${step}`);
        const percent = Math.floor(fraction * 100);
        if (percent !== publishedPercent) publish(step, percent);
        publishedPercent = percent;
      }
      reportProgress(0);
      return reportProgress;
    },
    cancel() {
      isCancelled = true;
    },
    isCancelled: () => isCancelled,
  };
}
