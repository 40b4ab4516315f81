import { repeatForSides } from './sides';

/** The folders of one date take the lesser ID on both sides, and so become one. */
const JOIN_FOLDERS = `
  CREATE TABLE incoming.joinedFolders AS
  SELECT date, min(own.id, other.id) AS id, min(own.createdAt, other.createdAt) AS createdAt
  FROM main.wrongFolders AS own JOIN incoming.wrongFolders AS other USING (date);
  ${repeatForSides((side) => {
    const renameReferences = (table: string) => `
      UPDATE ${side}.${table} SET folderId = joined.id
      FROM ${side}.wrongFolders AS folder JOIN joinedFolders AS joined USING (date)
      WHERE folderId = folder.id AND folder.id != joined.id;`;
    return `
      ${renameReferences('wrongItems')}
      ${renameReferences('sessions')}
      UPDATE ${side}.wrongFolders SET id = joined.id, createdAt = joined.createdAt
      FROM joinedFolders AS joined WHERE joined.date = wrongFolders.date;`;
  })}
  INSERT OR IGNORE INTO main.wrongFolders SELECT * FROM incoming.wrongFolders;`;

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
  UPDATE main.wrongItems SET wrongCount = misses.missCount FROM (
    SELECT folder.id AS folderId, questionId, count(*) AS missCount
    FROM (${repeatForSides(
      (side) =>
        `SELECT id, localDate AS date, questionId, answeredAt FROM ${side}.attempts WHERE NOT correct`,
      ' UNION ',
    )})
    JOIN main.wrongFolders AS folder USING (date)
    LEFT JOIN main.wrongItemDeletions USING (date, questionId)
    WHERE answeredAt > coalesce(deletedAt, -1) GROUP BY folder.id, questionId HAVING count(*) > 1
  ) AS misses
  WHERE (misses.folderId, misses.questionId) = (wrongItems.folderId, wrongItems.questionId)
    AND missCount > wrongCount;`;

export const MERGE_WRONG_NOTES = [JOIN_FOLDERS, APPLY_DELETIONS, JOIN_ITEMS, RECOUNT_MISSES].join(
  '',
);

/** Runs after the sessions are merged, because a deleted folder clears their reference to it. */
export const DELETE_EMPTY_FOLDERS =
  'DELETE FROM main.wrongFolders WHERE id NOT IN (SELECT folderId FROM main.wrongItems)';
