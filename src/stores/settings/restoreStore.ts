import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { BackupError, type BackupErrorCode } from '../../backup/backupError';
import { assertSupportedSize, readBackup, type BackupSummary } from '../../backup/readBackup';
import { insertRows } from '../../database/bulkRepository';
import { truncateWriteAheadLog } from '../../database/userTables';
import { classifyWriteError, type WriteFailure } from '../../domain/errors';
import type { ReadableFile, SqlConnection } from '../../services/services';
import { preferencesSchema, writePreferences } from './preferenceStore';
import { createProgressTracker, type ProgressTracker } from '../progressTracker';
import type { StoreContext } from '../storeContext';
import type { ReplaceUserData } from './userDataReplacer';

export type RestoreStep = 'checking' | 'restoring';

type RestoreTask =
  | { status: 'idle' | 'picking' }
  | { status: 'running'; step: RestoreStep; percent: number }
  | { status: 'failed'; failure: BackupErrorCode | 'unreadable'; detail?: string }
  | {
      status: 'confirming';
      file: ReadableFile;
      summary: BackupSummary;
      saveFailure?: WriteFailure;
    };

interface RestoreState {
  task: RestoreTask;
  /** Opens the document picker and validates the chosen file. It changes no data. */
  chooseBackup(): Promise<void>;
  /** Resolves to true once the data is replaced; the caller then restarts the runtime. */
  confirmRestore(): Promise<boolean>;
  /** Cancels a running step, or dismisses the confirmation or the failure. */
  closeRestore(): void;
}

function describeFailure(error: unknown): RestoreTask {
  return error instanceof BackupError
    ? { status: 'failed', failure: error.code, detail: error.message }
    : { status: 'failed', failure: 'unreadable' };
}

export function createRestoreStore(
  { services, runQuery }: StoreContext,
  replaceUserData: ReplaceUserData,
) {
  const { backupFiles, preferenceStorage, thumbnailStorage } = services;
  let tracker: ProgressTracker<RestoreStep> | undefined;

  async function insertBackup(
    sql: SqlConnection,
    file: ReadableFile,
    reportProgress: (fraction: number) => void,
  ) {
    const { preferences } = await readBackup(file, {
      reportProgress,
      handleRows: (table, rows) => insertRows(sql, table, rows),
    });
    await writePreferences(preferenceStorage, preferencesSchema.parse(preferences));
  }

  return createStore<RestoreState>()((set, get) => {
    function createTracker() {
      return createProgressTracker<RestoreStep>((step, percent) =>
        set({ task: { status: 'running', step, percent } }),
      );
    }

    function discardFile(task: RestoreTask) {
      // A failure only leaves a copy in the cache, which the next import or the system removes.
      backupFiles.deleteImport().catch(noop);
      set({ task });
    }

    return {
      task: { status: 'idle' },

      async chooseBackup() {
        if (['picking', 'running'].includes(get().task.status)) return;
        set({ task: { status: 'picking' } });
        tracker = createTracker();
        try {
          const pickedFile = await backupFiles.pickImport();
          if (!pickedFile) {
            set({ task: { status: 'idle' } });
            return;
          }
          assertSupportedSize(pickedFile.byteCount);
          const reportProgress = tracker.startStep('checking');
          const file = await pickedFile.open();
          const summary = await readBackup(file, { reportProgress });
          set({ task: { status: 'confirming', file, summary } });
        } catch (error) {
          discardFile(tracker.isCancelled() ? { status: 'idle' } : describeFailure(error));
        }
      },

      async confirmRestore() {
        const { task } = get();
        if (task.status !== 'confirming') return false;
        tracker = createTracker();
        const reportProgress = tracker.startStep('restoring');
        try {
          await replaceUserData(task.summary.formatVersion, (sql) =>
            insertBackup(sql, task.file, reportProgress),
          );
        } catch (error) {
          if (tracker.isCancelled()) discardFile({ status: 'idle' });
          else set({ task: { ...task, saveFailure: classifyWriteError(error) } });
          return false;
        }
        // No row references these files any more, so a failure only wastes space.
        await Promise.allSettled([
          thumbnailStorage.deleteAll(),
          backupFiles.deleteImport(),
          runQuery(truncateWriteAheadLog),
        ]);
        return true;
      },

      closeRestore() {
        if (get().task.status === 'running') tracker?.cancel();
        else discardFile({ status: 'idle' });
      },
    };
  });
}
