import { expect } from '@playwright/test';
import { queryRows } from './app';

/** Waits until the app's queued writes have brought `table` to `rowCount` rows and committed. */
export async function waitForRowCount(page, table, rowCount) {
  await expect
    .poll(() => queryRows(page, `SELECT count(*) AS rowCount FROM ${table}`))
    .toEqual([{ rowCount }]);
  // BEGIN fails while the app's own transaction is open.
  await expect(() =>
    page.evaluate(() => globalThis.cuspidDatabase.execAsync('BEGIN; COMMIT')),
  ).toPass();
}

/**
 * Makes every insert into `table` fail with SQLite's own disk-full error: a trigger needs more pages
 * than `max_page_count` allows.
 */
export function fillDisk(page, table) {
  return page.evaluate(
    (tableName) =>
      globalThis.cuspidDatabase.execAsync(`
        CREATE TABLE IF NOT EXISTS filler (data BLOB);
        CREATE TRIGGER fillDisk AFTER INSERT ON ${tableName}
        BEGIN INSERT INTO filler VALUES (zeroblob(1000000)); END;
        PRAGMA max_page_count = 1;`),
    table,
  );
}

export function freeDisk(page) {
  return queryRows(page, 'PRAGMA max_page_count = 1000000');
}
