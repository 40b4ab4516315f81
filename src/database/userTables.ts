import type { SqlConnection } from '../services/services';

/** Every table of user records. A table precedes those that reference it. */
export const USER_TABLES = [
  'wrongFolders',
  'wrongItems',
  'sessions',
  'attempts',
  'bookmarks',
  'reviewCards',
  'exams',
  'examDrafts',
  'examScores',
  'notes',
  'strokes',
  'insertedBlocks',
] as const;
export type UserTable = (typeof USER_TABLES)[number];

export async function deleteAllUserData(sql: SqlConnection): Promise<void> {
  for (const table of ['questionTotals', ...USER_TABLES].reverse()) {
    await sql.execAsync(`DELETE FROM ${table}`);
  }
}
