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
  retryWrites(): Promise<void>;
  /** Drops the queued writes and ignores later ones. Call it once the stored data is replaced. */
  closeQueue(): void;
}

export function createWriteStore() {
  let queue: { write: Write; resolve: () => void }[] = [];
  let isRunning = false;
  let isClosed = false;

  return createStore<WriteState>()((set) => {
    async function runQueue() {
      if (isRunning) return;
      isRunning = true;
      try {
        for (let entry = queue[0]; entry; entry = queue[0]) {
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
      closeQueue() {
        isClosed = true;
        queue = [];
      },
    };
  });
}

export type WriteStore = ReturnType<typeof createWriteStore>;
