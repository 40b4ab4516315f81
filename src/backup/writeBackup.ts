import { countRows, readRowBatches } from '../database/bulkRepository';
import { recordSharedVersions } from '../database/merge/sharedVersions';
import { SCHEMA_VERSION } from '../database/migrations/migrations';
import { USER_TABLES } from '../database/userTables';
import type { SqlConnection } from '../services/services';
import { BACKUP_FORMAT, CURRENT_FORMAT, type BackupHeader } from './backupFormat';

interface WriteOptions {
  header: Omit<BackupHeader, 'format' | 'formatVersion'>;
  appendText(text: string): void;
  /** Called after each batch, with a value from 0 to 1. It may throw to stop the write. */
  reportProgress(fraction: number): void;
}

/** Writes one JSON object: the header's members, then an array for each table, a row to a line. */
export async function writeBackup(
  sql: SqlConnection,
  { header, appendText, reportProgress }: WriteOptions,
): Promise<void> {
  await recordSharedVersions(sql);
  let totalRowCount = 0;
  for (const table of USER_TABLES) totalRowCount += await countRows(sql, table);

  const fullHeader = { format: BACKUP_FORMAT, formatVersion: SCHEMA_VERSION, ...header };
  // Omits the closing brace, because the tables follow in the same object.
  appendText(JSON.stringify(fullHeader).slice(0, -1));

  let writtenRowCount = 0;
  for (const table of USER_TABLES) {
    appendText(`,\n"${table}":[`);
    let separator = '\n';
    await readRowBatches(sql, table, Object.keys(CURRENT_FORMAT[table].rowSchema.shape), (rows) => {
      appendText(separator + rows.map((row) => JSON.stringify(row)).join(',\n'));
      separator = ',\n';
      writtenRowCount += rows.length;
      reportProgress(writtenRowCount / totalRowCount);
    });
    appendText(']');
  }
  appendText('}\n');
}
