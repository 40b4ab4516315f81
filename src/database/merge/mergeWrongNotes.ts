import { repeatForSides } from './sides';

/** The folders of one date take the lesser ID on both sides, and so become one. */
const JOIN_FOLDERS = `
  CREATE TABLE incoming.renamedFolders (oldId TEXT PRIMARY KEY, newId TEXT);
  INSERT INTO renamedFolders SELECT max(own.id, other.id), min(own.id, other.id)
  FROM main.wrongFolders AS own JOIN incoming.wrongFolders AS other USING (date) WHERE own.id != other.id;
  ${repeatForSides((side) =>
    Object.entries({ wrongFolders: 'id', wrongItems: 'folderId', sessions: 'folderId' })
      .map(
        ([table, column]) => `
          UPDATE ${side}.${table} SET ${column} = (SELECT newId FROM renamedFolders WHERE oldId = ${column})
          WHERE ${column} IN (SELECT oldId FROM renamedFolders);`,
      )
      .join(''),
  )}
  INSERT INTO main.wrongFolders SELECT * FROM incoming.wrongFolders WHERE TRUE
  ON CONFLICT DO UPDATE SET createdAt = excluded.createdAt WHERE excluded.createdAt < createdAt;`;

/** A deletion on the other side removes an item, unless it was missed again afterwards. */
const APPLY_DELETIONS = repeatForSides(
  (side, otherSide) => `
    CREATE TABLE incoming.${side}DeletedItems AS
    SELECT item.id, item.lastWrongAt <= deletion.deletedAt AS isRemoved
    FROM ${otherSide}.wrongItemDeletions AS deletion
    JOIN ${side}.wrongFolders AS folder USING (date)
    JOIN ${side}.wrongItems AS item ON folderId = folder.id AND item.questionId = deletion.questionId
    LEFT JOIN ${side}.wrongItemDeletions AS ownDeletion USING (date, questionId)
    WHERE deletion.deletedAt > coalesce(ownDeletion.deletedAt, -1);
    DELETE FROM ${side}.wrongItems WHERE id IN (SELECT id FROM ${side}DeletedItems WHERE isRemoved);
    UPDATE ${side}.wrongItems SET wrongCount = 1 WHERE id IN (SELECT id FROM ${side}DeletedItems);`,
);

const IS_LATER_STATUS = '(excluded.statusChangedAt, excluded.status) > (statusChangedAt, status)';

const JOIN_ITEMS = `
  INSERT INTO main.wrongItemDeletions SELECT * FROM incoming.wrongItemDeletions WHERE TRUE
  ON CONFLICT DO UPDATE SET deletedAt = max(deletedAt, excluded.deletedAt);
  INSERT INTO main.wrongItems SELECT * FROM incoming.wrongItems WHERE TRUE ORDER BY rowid
  ON CONFLICT DO UPDATE
  SET id = min(id, excluded.id), wrongCount = max(wrongCount, excluded.wrongCount),
      lastWrongAt = max(lastWrongAt, excluded.lastWrongAt),
      status = iif(${IS_LATER_STATUS}, excluded.status, status),
      resolvedAt = iif(${IS_LATER_STATUS}, excluded.resolvedAt, resolvedAt),
      statusChangedAt = max(statusChangedAt, excluded.statusChangedAt);`;

/** Each side has counted only its own misses, and some misses are on both. */
const RECOUNT_MISSES = `
  CREATE TABLE incoming.missCounts (itemId TEXT PRIMARY KEY, missCount INTEGER);
  INSERT INTO missCounts SELECT item.id, missCount FROM (
    SELECT date, questionId, count(DISTINCT id) AS missCount
    FROM (${repeatForSides(
      (side) =>
        `SELECT id, localDate AS date, questionId, answeredAt FROM ${side}.attempts WHERE NOT correct`,
      ' UNION ALL ',
    )})
    LEFT JOIN main.wrongItemDeletions USING (date, questionId)
    WHERE answeredAt > coalesce(deletedAt, -1) GROUP BY date, questionId HAVING missCount > 1
  ) AS misses
  CROSS JOIN main.wrongFolders AS folder USING (date)
  CROSS JOIN main.wrongItems AS item ON folderId = folder.id AND item.questionId = misses.questionId
  WHERE missCount > wrongCount;
  UPDATE main.wrongItems SET wrongCount = (SELECT missCount FROM missCounts WHERE itemId = id)
  WHERE id IN (SELECT itemId FROM missCounts);`;

export const MERGE_WRONG_NOTES = [JOIN_FOLDERS, APPLY_DELETIONS, JOIN_ITEMS, RECOUNT_MISSES].join(
  '',
);

/** Runs after the sessions are merged, because a deleted folder clears their reference to it. */
export const DELETE_EMPTY_FOLDERS =
  'DELETE FROM main.wrongFolders WHERE id NOT IN (SELECT folderId FROM main.wrongItems)';
