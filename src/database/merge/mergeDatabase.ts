import noop from 'lodash/noop';
import type { SqlConnection } from '../../services/services';
import { runTransaction, type Database, type DatabaseTask } from '../connection';
import { readGeneration, writeGeneration } from '../userStorage';
import { copyNotePages, mergeNotes, type NameNoteCopy } from './mergeNotes';
import { countChanges, type ChangeCounts } from './mergePreview';
import { adoptSchedules, replaySchedules, SCHEDULE_SOURCES } from './mergeSchedules';
import {
  COPY_ATTEMPTS,
  LIST_CONTINUED_SESSIONS,
  MERGE_SESSIONS,
  UPDATE_SESSION_TOTALS,
} from './mergeSessions';
import { MERGE_VALUES } from './mergeValues';
import { DELETE_EMPTY_FOLDERS, MERGE_WRONG_NOTES } from './mergeWrongNotes';

const ATTEMPT_BATCH_SIZE = 2000;
/** In KiB. Enough to keep a merge of two years of records in memory until its commit. */
const MERGE_CACHE_SIZE = 65_536;
const DEFAULT_CACHE_SIZE = 2000;

export interface MergeSource {
  /** The path of a staged backup of the current schema version. */
  filePath: string;
  nameNoteCopy: NameNoteCopy;
}

export interface MergePreview {
  changes: ChangeCounts[];
  /** The notes that were changed on both devices, and will be kept twice. */
  conflictingNoteCount: number;
}

type ReportProgress = (fraction: number) => void;

function runWithBackup<T>(
  database: Database,
  { filePath }: MergeSource,
  ending: 'COMMIT' | 'ROLLBACK',
  task: DatabaseTask<T>,
): Promise<T> {
  return database.runQuery(async (sql) => {
    await sql.runAsync('ATTACH ? AS incoming', [filePath]);
    try {
      // The staged file keeps its journal on disk, because start-up reads it even after a kill.
      await sql.execAsync(`
        PRAGMA main.cache_size = -${MERGE_CACHE_SIZE};
        PRAGMA incoming.cache_size = -${MERGE_CACHE_SIZE}`);
      return await runTransaction(
        sql,
        async () => {
          // Joining two records renames one, with its children, in several statements.
          await sql.execAsync('PRAGMA defer_foreign_keys = ON');
          return task(sql);
        },
        ending,
      );
    } finally {
      // The outcome of the transaction stands whatever happens here.
      await sql
        .execAsync(`DETACH incoming; PRAGMA cache_size = -${DEFAULT_CACHE_SIZE}`)
        .catch(noop);
    }
  });
}

/** Decides every record, but leaves the bulk: answers, schedules and ink. */
async function mergeRecords(sql: SqlConnection, { nameNoteCopy }: MergeSource): Promise<number> {
  for (const script of [
    LIST_CONTINUED_SESSIONS,
    MERGE_WRONG_NOTES,
    MERGE_SESSIONS,
    DELETE_EMPTY_FOLDERS,
    MERGE_VALUES,
  ]) {
    await sql.execAsync(script);
  }
  const conflictingNoteCount = await mergeNotes(sql, nameNoteCopy);
  // Last, because the rules above ask what each side had seen before the merge.
  await sql.execAsync(
    'INSERT OR IGNORE INTO main.sharedVersions SELECT * FROM incoming.sharedVersions',
  );
  return conflictingNoteCount;
}

async function copyAnswers(sql: SqlConnection, reportProgress: ReportProgress) {
  const [row] = await sql.getAllAsync<{ lastRowId: number | null }>(
    'SELECT max(rowid) AS lastRowId FROM incoming.attempts',
    [],
  );
  const lastRowId = row?.lastRowId ?? 0;
  for (let rowId = 1; rowId <= lastRowId; rowId += ATTEMPT_BATCH_SIZE) {
    await sql.runAsync(COPY_ATTEMPTS, [rowId, rowId + ATTEMPT_BATCH_SIZE - 1]);
    reportProgress(rowId / lastRowId);
  }
  await sql.execAsync(
    `INSERT OR IGNORE INTO main.recalls SELECT * FROM incoming.recalls; ${UPDATE_SESSION_TOTALS}`,
  );
}

/** Returns what `mergeBackup` would change, by running its rules and rolling them back. */
export function previewMerge(database: Database, source: MergeSource): Promise<MergePreview> {
  return runWithBackup(database, source, 'ROLLBACK', async (sql) => {
    let conflictingNoteCount = 0;
    const changes = await countChanges(sql, async () => {
      conflictingNoteCount = await mergeRecords(sql, source);
    });
    return { changes, conflictingNoteCount };
  });
}

async function runMergeSteps(
  sql: SqlConnection,
  source: MergeSource,
  reportProgress: ReportProgress,
) {
  const steps: ((reportStepProgress: ReportProgress) => Promise<unknown>)[] = [
    () => mergeRecords(sql, source),
    () => sql.execAsync(SCHEDULE_SOURCES.map(adoptSchedules).join('')),
    (reportStepProgress) => copyAnswers(sql, reportStepProgress),
    ...SCHEDULE_SOURCES.map(
      (scheduleSource) => (reportStepProgress: ReportProgress) =>
        replaySchedules(sql, scheduleSource, reportStepProgress),
    ),
    (reportStepProgress) => copyNotePages(sql, reportStepProgress),
  ];
  for (const [index, runStep] of steps.entries()) {
    await runStep((fraction) => reportProgress((index + fraction) / steps.length));
    reportProgress((index + 1) / steps.length);
  }
}

/** Merges in one transaction. `reportProgress` may throw to cancel it. */
export async function mergeBackup(
  database: Database,
  source: MergeSource,
  reportProgress: ReportProgress,
): Promise<void> {
  const generation = await database.runQuery(readGeneration);
  try {
    await runWithBackup(database, source, 'COMMIT', async (sql) => {
      await runMergeSteps(sql, source, reportProgress);
      await writeGeneration(sql, generation + 1);
    });
  } catch (error) {
    // SQLite commits the two files in turn, so the merge is stored if only the staged file failed.
    if ((await database.runQuery(readGeneration)) === generation) throw error;
  }
}
