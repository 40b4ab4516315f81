import { createStore } from 'zustand/vanilla';
import { classifyWriteError, type WriteFailure } from '../domain/errors';
import type { ErrorLog } from './errorLog';

/** Bounds what a write that can never succeed adds to every later one. */
const MAX_AUTOMATIC_ATTEMPT_COUNT = 3;

type Write = () => Promise<unknown>;

interface QueueEntry {
  write: Write;
  recordId: string | undefined;
  resolve(): void;
  unexpectedFailureCount: number;
}

export interface WriteState {
  /** Set from a failed write until every write has succeeded or been discarded. */
  failure: WriteFailure | null;
  /**
   * Runs `write` after all earlier writes. A failed write stays queued, and runs again on
   * `retryWrites` or the next `enqueueWrite`. A storage failure holds back the later writes; any
   * other failure holds back only those with its `recordId`, which its retry would overwrite. The
   * promise never rejects: it resolves once `write` has succeeded.
   */
  enqueueWrite(write: Write, recordId?: string): Promise<void>;
  /** Resolves once every queued write has been tried; `failure` tells the outcome. */
  retryWrites(): Promise<void>;
  /** Drops the writes that failed for a reason other than storage. */
  discardFailedWrites(): void;
  /**
   * Runs `replacement` once, after the write in progress and ahead of the queued ones. If it
   * succeeds, the queued writes are dropped and later ones are ignored. If it rejects, so does this
   * call, and the queue resumes.
   */
  supersedeWrites(replacement: Write): Promise<void>;
}

/** Calls `onDrained` whenever the database has caught up with the queue. */
export function createWriteStore(errorLog: ErrorLog, onDrained: () => void) {
  let queue: QueueEntry[] = [];
  let activeRun = Promise.resolve();
  let isRunning = false;
  let isPaused = false;
  let isClosed = false;

  return createStore<WriteState>()((set, get) => {
    async function runEntry(entry: QueueEntry): Promise<WriteFailure | null> {
      try {
        await entry.write();
        queue = queue.filter((other) => other !== entry);
        entry.resolve();
        return null;
      } catch (error) {
        const failure = classifyWriteError(error);
        const isRepeated =
          failure === 'storage' ? get().failure === 'storage' : entry.unexpectedFailureCount > 0;
        if (!isRepeated) errorLog.recordError('write', error);
        if (failure === 'unexpected') entry.unexpectedFailureCount += 1;
        return failure;
      }
    }

    function isHeldBack(entry: QueueEntry): boolean {
      const { recordId } = entry;
      return recordId !== undefined && queue.find((other) => other.recordId === recordId) !== entry;
    }

    async function drainQueue(maxAttemptCount: number) {
      isRunning = true;
      const triedEntries = new Set<QueueEntry>();
      const findNextEntry = () =>
        queue.find(
          (entry) =>
            !triedEntries.has(entry) &&
            entry.unexpectedFailureCount < maxAttemptCount &&
            !isHeldBack(entry),
        );
      let failure: WriteFailure | null = null;
      for (let entry = findNextEntry(); entry && !isPaused; entry = findNextEntry()) {
        triedEntries.add(entry);
        failure = await runEntry(entry);
        if (failure === 'storage') break;
      }
      isRunning = false;
      if (isPaused) return;
      if (failure !== 'storage') {
        failure = queue.length > 0 ? 'unexpected' : null;
        onDrained();
      }
      if (failure !== get().failure) set({ failure });
    }

    async function runQueue(maxAttemptCount = MAX_AUTOMATIC_ATTEMPT_COUNT) {
      if (!isRunning && !isPaused) activeRun = drainQueue(maxAttemptCount);
      await activeRun;
    }

    return {
      failure: null,
      enqueueWrite: (write, recordId) =>
        new Promise((resolve) => {
          if (isClosed) return;
          queue.push({ write, recordId, resolve, unexpectedFailureCount: 0 });
          void runQueue();
        }),
      retryWrites: () => runQueue(Infinity),
      discardFailedWrites() {
        queue = queue.filter((entry) => entry.unexpectedFailureCount === 0);
        void runQueue();
      },
      async supersedeWrites(replacement) {
        isPaused = true;
        await activeRun;
        try {
          await replacement();
          isClosed = true;
          queue = [];
        } finally {
          isPaused = false;
          if (!isClosed) void runQueue();
        }
      },
    };
  });
}

export type WriteStore = ReturnType<typeof createWriteStore>;
