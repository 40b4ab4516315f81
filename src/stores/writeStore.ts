import { createStore } from 'zustand/vanilla';

type Write = () => Promise<unknown>;

export interface WriteState {
  /** True from a failed write until that write succeeds. */
  hasFailed: boolean;
  /** Incremented whenever the queue becomes empty; screens reload their data on a change. */
  revision: number;
  /**
   * Runs `write` after all earlier writes. A failed write stays at the head of the queue, and runs
   * again on `retryWrites` or the next `enqueueWrite`. The promise never rejects: it resolves once
   * `write` has succeeded.
   */
  enqueueWrite(write: Write): Promise<void>;
  /** Resolves once the queue is empty or a write has failed; `hasFailed` tells which. */
  retryWrites(): Promise<void>;
  /**
   * Runs `replacement` once, after the write in progress and ahead of the queued ones. If it
   * succeeds, the queued writes are dropped and later ones are ignored. If it rejects, so does this
   * call, and the queue resumes.
   */
  supersedeWrites(replacement: Write): Promise<void>;
}

export function createWriteStore() {
  let queue: { write: Write; resolve: () => void }[] = [];
  let activeRun = Promise.resolve();
  let isRunning = false;
  let isPaused = false;
  let isClosed = false;

  return createStore<WriteState>()((set) => {
    async function drainQueue() {
      isRunning = true;
      try {
        for (let entry = queue[0]; entry && !isPaused; entry = queue[0]) {
          await entry.write();
          queue.shift();
          entry.resolve();
        }
        set((state) => ({ hasFailed: false, revision: state.revision + 1 }));
      } catch {
        set({ hasFailed: true });
      } finally {
        isRunning = false;
      }
    }

    async function runQueue() {
      if (!isRunning && !isPaused) activeRun = drainQueue();
      await activeRun;
    }

    return {
      hasFailed: false,
      revision: 0,
      enqueueWrite: (write) =>
        new Promise((resolve) => {
          if (isClosed) return;
          queue.push({ write, resolve });
          void runQueue();
        }),
      retryWrites: runQueue,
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
