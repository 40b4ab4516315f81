import type { SqlConnection } from '../../services/services';

/** Each selects the `key` and the `value` of the records that the preview counts under one name. */
const PREVIEW_QUERIES = {
  exams: `SELECT id, finishedAt FROM main.sessions WHERE mode = 'exam'`,
  wrongItems: `SELECT date || questionId, status || wrongCount FROM main.wrongItems JOIN main.wrongFolders AS folder ON folder.id = folderId`,
  bookmarks: 'SELECT questionId, 1 FROM main.bookmarks',
  cardStatuses: `SELECT conceptId, status FROM main.cardStatuses WHERE status != 'unread'`,
  savedCards: 'SELECT conceptId, 1 FROM main.savedCards WHERE isSaved',
  memos: `SELECT refId, text FROM main.memos WHERE text != ''`,
  errorMarks: 'SELECT refId, 1 FROM main.errorMarks WHERE isMarked',
  notes: 'SELECT id, updatedAt FROM main.notes',
};

export type PreviewCategory = 'attempts' | 'recalls' | keyof typeof PREVIEW_QUERIES;

export interface ChangeCounts {
  category: PreviewCategory;
  addedCount: number;
  changedCount: number;
  removedCount: number;
}

/** Runs `merge`, and returns the categories in which it changed something. */
export async function countChanges(
  sql: SqlConnection,
  merge: () => Promise<void>,
): Promise<ChangeCounts[]> {
  const snapshots = Object.entries(PREVIEW_QUERIES)
    .map(([category, query]) => `SELECT '${category}', * FROM (${query})`)
    .join(' UNION ALL ');
  const takeSnapshot = (table: string) =>
    sql.execAsync(`
      CREATE TABLE incoming.${table} (category TEXT, key TEXT, value, PRIMARY KEY (category, key)) WITHOUT ROWID;
      INSERT INTO ${table} ${snapshots};`);
  await takeSnapshot('beforeMerge');
  await merge();
  await takeSnapshot('afterMerge');

  // A log only grows, so its additions are counted without copying it.
  const logCounts = ['attempts', 'recalls'].map(
    (
      table,
    ) => `SELECT '${table}' AS category, count(*) AS addedCount, 0 AS changedCount, 0 AS removedCount
                FROM incoming.${table} WHERE id NOT IN (SELECT id FROM main.${table})`,
  );
  const recordCounts = Object.keys(PREVIEW_QUERIES).map(
    (category) => `
      SELECT '${category}', count(*) - count(beforeMerge.key),
             count(*) FILTER (WHERE beforeMerge.key IS NOT NULL AND beforeMerge.value IS NOT afterMerge.value),
             (SELECT count(*) FROM beforeMerge WHERE category = '${category}') - count(beforeMerge.key)
      FROM afterMerge LEFT JOIN beforeMerge USING (category, key) WHERE category = '${category}'`,
  );
  return sql.getAllAsync(
    `SELECT * FROM (${[...logCounts, ...recordCounts].join(' UNION ALL ')}) WHERE addedCount + changedCount + removedCount > 0`,
    [],
  );
}
