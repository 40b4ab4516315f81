import { insertRows } from '../database/bulkRepository';
import type { UserStorage } from '../database/userStorage';
import type { ReadableFile } from '../services/services';
import { readBackup, readFormatVersion, type BackupSummary } from './readBackup';

export interface StagedBackup {
  summary: BackupSummary;
  filePath: string;
}

/** Validates `file` and loads it into the spare database, upgraded to the current schema. */
export async function stageBackup(
  storage: UserStorage,
  file: ReadableFile,
  reportProgress: (fraction: number) => void,
): Promise<StagedBackup> {
  const formatVersion = await readFormatVersion(file, () => reportProgress(0));
  const { filePath, result: summary } = await storage.stageDatabase(formatVersion, (sql) =>
    readBackup(file, { reportProgress, handleRows: (table, rows) => insertRows(sql, table, rows) }),
  );
  return { summary, filePath };
}
