import type { SqlConnection } from '../../services/services';
import type { Side } from './sides';

// A record reaches another device only through a backup. `sharedVersions` lists the version of each
// note, memo and unfinished exam in every backup that this device has made or merged. A device that
// lists another's version has seen it, so its own state, even a deletion, comes after it. A version is
// a change time, but is only ever compared for equality: a wrong clock does not affect the order.

/** Call it before writing a backup. */
export function recordSharedVersions(sql: SqlConnection): Promise<void> {
  return sql.execAsync(`
    INSERT OR IGNORE INTO sharedVersions (recordId, version)
    SELECT id, updatedAt FROM notes
    UNION ALL SELECT refId, changedAt FROM memos
    UNION ALL SELECT id, 0 FROM sessions WHERE mode = 'exam' AND finishedAt IS NULL`);
}

/** The SQL condition that `side` has seen that version of a record. */
export function hasSeenVersion(side: Side, recordId: string, version: string): string {
  return `EXISTS (SELECT 1 FROM ${side}.sharedVersions WHERE recordId = ${recordId} AND version = ${version})`;
}
