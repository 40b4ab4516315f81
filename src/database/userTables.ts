import type { SqlConnection } from '../services/services';

/** Every table of user records. A table precedes those that reference it. */
export const USER_TABLES = [
  'wrongFolders',
  'wrongItems',
  'sessions',
  'attempts',
  'bookmarks',
  'reviewCards',
  'cardStatuses',
  'savedCards',
  'memos',
  'errorMarks',
  'recalls',
  'recallSchedules',
  'exams',
  'examDrafts',
  'examScores',
  'notes',
  'notePages',
  'strokes',
  'insertedBlocks',
  'tapes',
] as const;
export type UserTable = (typeof USER_TABLES)[number];

/** Triggers fill these from `attempts`, so a backup omits them. */
export const DERIVED_TABLES = ['questionTotals', 'studyDays', 'firstAttempts'] as const;

/** Shrinks the log, which otherwise keeps the size of the largest transaction. */
export function truncateWriteAheadLog(sql: SqlConnection): Promise<void> {
  return sql.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Removes the pages of deleted rows from the file. It cannot run inside a transaction. */
export async function releaseUnusedSpace(sql: SqlConnection): Promise<void> {
  await sql.execAsync('VACUUM');
  await truncateWriteAheadLog(sql);
}
