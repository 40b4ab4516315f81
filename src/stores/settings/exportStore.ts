import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { BackupError } from '../../backup/backupError';
import { readBackup } from '../../backup/readBackup';
import { writeBackup } from '../../backup/writeBackup';
import { classifyWriteError, type WriteFailure } from '../../domain/errors';
import { toLocalDate } from '../../domain/localDate';
import type { ExportFile } from '../../services/services';
import type { PreferenceStore } from './preferenceStore';
import { createProgressTracker, type ProgressTracker } from '../progressTracker';
import type { StoreContext } from '../storeContext';

export type ExportStep = 'writing' | 'verifying';
type ExportFailure = WriteFailure | 'unsavedChanges' | 'share';

type ExportTask =
  | { status: 'idle' | 'sharing' }
  | { status: 'running'; step: ExportStep; percent: number }
  /** The file is complete, but a restore would refuse it with `error`. */
  | { status: 'unrestorable'; file: ExportFile; error: BackupError }
  | { status: 'failed'; failure: ExportFailure };

interface ExportState {
  task: ExportTask;
  /** Writes a backup, reads it back as a restore would, and opens the share sheet. */
  exportBackup(): Promise<void>;
  shareFile(file: ExportFile): Promise<void>;
  /** Cancels a running export, or dismisses its failure. */
  closeExport(): void;
}

export function createExportStore(
  { services, content, errorLog, runQuery, write }: StoreContext,
  preference: PreferenceStore,
) {
  let tracker: ProgressTracker<ExportStep> | undefined;

  /** A failure only leaves a file in the cache, which the next export or the system removes. */
  function discardFile() {
    services.backupFiles.deleteExport().catch(noop);
  }

  async function writeFile(reportProgress: (fraction: number) => void): Promise<ExportFile> {
    const createdAt = services.getTime();
    const file = services.backupFiles.createExport(`cuspid-backup-${toLocalDate(createdAt)}.json`);
    const header = {
      createdAt,
      appVersion: services.appVersion,
      contentVersion: content.meta.version,
      preferences: { ...preference.getState().preferences, lastBackupAt: createdAt },
    };
    // One task excludes every write, so the tables are consistent with each other.
    await runQuery((sql) =>
      writeBackup(sql, { header, appendText: file.appendText, reportProgress }),
    );
    return file;
  }

  return createStore<ExportState>()((set, get) => {
    async function runExport({ startStep }: ProgressTracker<ExportStep>) {
      const reportProgress = startStep('writing');
      await write.getState().retryWrites();
      if (write.getState().failure) {
        set({ task: { status: 'failed', failure: 'unsavedChanges' } });
        return;
      }
      const file = await writeFile(reportProgress);
      try {
        await readBackup(await file.open(), { reportProgress: startStep('verifying') });
      } catch (error) {
        if (!(error instanceof BackupError)) throw error;
        set({ task: { status: 'unrestorable', file, error } });
        return;
      }
      await get().shareFile(file);
    }

    return {
      task: { status: 'idle' },

      async exportBackup() {
        if (!['idle', 'failed'].includes(get().task.status)) return;
        tracker = createProgressTracker((step, percent) =>
          set({ task: { status: 'running', step, percent } }),
        );
        try {
          await runExport(tracker);
        } catch (error) {
          discardFile();
          if (tracker.isCancelled()) return set({ task: { status: 'idle' } });
          errorLog.recordError('backup', error);
          set({ task: { status: 'failed', failure: classifyWriteError(error) } });
        }
      },

      async shareFile(file) {
        set({ task: { status: 'sharing' } });
        try {
          await file.share();
          preference.getState().setPreference('lastBackupAt', services.getTime());
          set({ task: { status: 'idle' } });
        } catch {
          set({ task: { status: 'failed', failure: 'share' } });
        }
      },

      closeExport() {
        if (get().task.status === 'running') {
          tracker?.cancel();
        } else {
          discardFile();
          set({ task: { status: 'idle' } });
        }
      },
    };
  });
}
