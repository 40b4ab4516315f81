import { hasSeenVersion } from './sharedVersions';
import { repeatForSides } from './sides';

/** The later change wins. The value breaks a tie, so that both devices choose the same row. */
function keepLatest(table: string, keyColumn: string, valueColumn: string): string {
  return `
    INSERT INTO main.${table} SELECT * FROM incoming.${table} WHERE TRUE
    ON CONFLICT (${keyColumn}) DO UPDATE
    SET ${valueColumn} = excluded.${valueColumn}, changedAt = excluded.changedAt
    WHERE (excluded.changedAt, excluded.${valueColumn}) > (changedAt, ${valueColumn});`;
}

/** A memo that loses to one written without sight of it stays beside it until it is discarded. */
const KEEP_DISPLACED_MEMOS = `
  INSERT INTO main.displacedMemos SELECT * FROM incoming.displacedMemos WHERE TRUE
  ON CONFLICT DO UPDATE SET text = '' WHERE excluded.text = '';
  ${repeatForSides(
    (side, otherSide) => `
      INSERT OR IGNORE INTO main.displacedMemos (refId, changedAt, text)
      SELECT refId, loser.changedAt, loser.text
      FROM ${side}.memos AS loser JOIN ${otherSide}.memos AS winner USING (refId)
      WHERE (winner.changedAt, winner.text) > (loser.changedAt, loser.text)
        AND loser.text NOT IN ('', winner.text)
        AND NOT ${hasSeenVersion(otherSide, 'loser.refId', 'loser.changedAt')};`,
  )}`;

const MERGE_BOOKMARKS = `
  ${keepLatest('bookmarkChanges', 'questionId', 'isBookmarked')}
  INSERT INTO main.bookmarks SELECT * FROM incoming.bookmarks WHERE TRUE
  ON CONFLICT DO UPDATE SET createdAt = max(createdAt, excluded.createdAt);
  DELETE FROM main.bookmarks
  WHERE questionId IN (SELECT questionId FROM main.bookmarkChanges WHERE NOT isBookmarked);`;

const MERGE_CARD_STATUSES = `
  ${keepLatest('cardStatuses', 'conceptId', 'status')}
  UPDATE main.cardStatuses AS own SET firstReadAt = other.firstReadAt
  FROM incoming.cardStatuses AS other
  WHERE other.conceptId = own.conceptId
    AND (own.firstReadAt IS NULL OR other.firstReadAt < own.firstReadAt);`;

/** Bookmarks, card states, memos and error marks. */
export const MERGE_VALUES = [
  MERGE_BOOKMARKS,
  MERGE_CARD_STATUSES,
  keepLatest('savedCards', 'conceptId', 'isSaved'),
  keepLatest('errorMarks', 'refId', 'isMarked'),
  KEEP_DISPLACED_MEMOS,
  keepLatest('memos', 'refId', 'text'),
].join('');
