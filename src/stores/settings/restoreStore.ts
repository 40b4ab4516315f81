import difference from 'lodash/difference';
import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { BackupError, type BackupErrorCode } from '../../backup/backupError';
import { assertSupportedSize } from '../../backup/readBackup';
import { stageBackup, type StagedBackup } from '../../backup/stageBackup';
import { mergeBackup, previewMerge, type MergePreview } from '../../database/merge/mergeDatabase';
import type { NameNoteCopy } from '../../database/merge/mergeNotes';
import { listThumbnailPaths } from '../../database/notes/noteRepository';
import type { UserStorage } from '../../database/userStorage';
import { classifyWriteError, type WriteFailure } from '../../domain/errors';
import { toLocalDate } from '../../domain/localDate';
import { appendToTitle } from '../../domain/notes/noteTitle';
import { formatDate, formatTime } from '../../localization/format';
import { t } from '../../localization/translate';
import { createProgressTracker, type ProgressTracker } from '../progressTracker';
import type { StoreContext } from '../storeContext';

export type RestoreStep = 'checking' | 'merging' | 'restoring';
type RestoreAction = 'merge' | 'replace';

export interface Confirmation extends StagedBackup {
  status: 'confirming';
  preview: MergePreview;
  lastFailure?: { action: RestoreAction; cause: WriteFailure };
}

type RestoreTask =
  | { status: 'idle' | 'picking' }
  | { status: 'running'; step: RestoreStep; percent: number }
  | { status: 'failed'; failure: BackupErrorCode | 'unreadable' | 'storage'; detail?: string }
  | Confirmation;

interface RestoreState {
  task: RestoreTask;
  /** Opens the document picker, stages the chosen file and previews its merge. It changes no data. */
  chooseBackup(): Promise<void>;
  /** Resolves to true once the data has changed; the caller then restarts the runtime. */
  confirmRestore(action: RestoreAction): Promise<boolean>;
  /** Cancels a running step, or dismisses the confirmation or the failure. */
  closeRestore(): void;
}

function describeFailure(error: unknown): RestoreTask {
  if (error instanceof BackupError)
    return { status: 'failed', failure: error.code, detail: error.message };
  return {
    status: 'failed',
    failure: classifyWriteError(error) === 'storage' ? 'storage' : 'unreadable',
  };
}

const nameNoteCopy: NameNoteCopy = ({ title, updatedAt }) =>
  appendToTitle(
    title,
    t('backup.merge.copySuffix', {
      date: formatDate(toLocalDate(updatedAt), 'dayAndMonth'),
      time: formatTime(updatedAt),
    }),
  );

export function createRestoreStore(
  { services, errorLog, write, runQuery }: StoreContext,
  storage: UserStorage,
) {
  const { backupFiles, thumbnailStorage } = services;
  let tracker: ProgressTracker<RestoreStep> | undefined;

  async function mergeStagedBackup(
    { filePath }: StagedBackup,
    reportProgress: (fraction: number) => void,
  ) {
    // The restart after a merge would drop a change that is still unsaved.
    await write.getState().retryWrites();
    const { failure } = write.getState();
    if (failure) throw new Error(`An earlier write has the failure "${failure}"`);
    const thumbnailPaths = await runQuery(listThumbnailPaths);
    await write
      .getState()
      .supersedeWrites(() =>
        mergeBackup(storage.database, { filePath, nameNoteCopy }, reportProgress),
      );
    // No row references these files any more, so a failure only wastes space.
    await runQuery(listThumbnailPaths)
      .then((keptPaths) =>
        Promise.all(
          difference(thumbnailPaths, keptPaths).map((path) => thumbnailStorage.delete(path)),
        ),
      )
      .catch(noop);
  }

  function replaceWithStagedBackup({ summary }: StagedBackup) {
    return write
      .getState()
      .supersedeWrites(() => storage.activateStagedDatabase(summary.preferences));
  }

  return createStore<RestoreState>()((set, get) => {
    function createTracker() {
      return createProgressTracker<RestoreStep>((step, percent) =>
        set({ task: { status: 'running', step, percent } }),
      );
    }

    function discardBackup(task: RestoreTask) {
      // The next import or start-up deletes the file if this fails.
      storage.deleteSpareFile().catch(noop);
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
          if (!pickedFile) return set({ task: { status: 'idle' } });
          assertSupportedSize(pickedFile.byteCount);
          const reportProgress = tracker.startStep('checking');
          const backup = await stageBackup(storage, await pickedFile.open(), reportProgress);
          const preview = await previewMerge(storage.database, {
            filePath: backup.filePath,
            nameNoteCopy,
          });
          reportProgress(1);
          set({ task: { status: 'confirming', ...backup, preview } });
        } catch (error) {
          if (!tracker.isCancelled()) errorLog.recordError('backup', error);
          discardBackup(tracker.isCancelled() ? { status: 'idle' } : describeFailure(error));
        } finally {
          // A failure only leaves a copy in the cache, which the next import or the system removes.
          await backupFiles.deleteImport().catch(noop);
        }
      },

      async confirmRestore(action) {
        const { task } = get();
        if (task.status !== 'confirming') return false;
        tracker = createTracker();
        const reportProgress = tracker.startStep(action === 'merge' ? 'merging' : 'restoring');
        try {
          await (action === 'merge'
            ? mergeStagedBackup(task, reportProgress)
            : replaceWithStagedBackup(task));
          return true;
        } catch (error) {
          if (tracker.isCancelled()) {
            discardBackup({ status: 'idle' });
          } else {
            errorLog.recordError('backup', error);
            set({
              task: {
                ...task,
                lastFailure: {
                  action,
                  cause: write.getState().failure ?? classifyWriteError(error),
                },
              },
            });
          }
          return false;
        }
      },

      closeRestore() {
        if (get().task.status === 'running') tracker?.cancel();
        else discardBackup({ status: 'idle' });
      },
    };
  });
}
