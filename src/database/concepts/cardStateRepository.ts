import type { CardStates, CardStatus } from '../../domain/concepts/cardStates';
import type { SqlConnection } from '../../services/services';
import { upsertChange } from '../changeRepository';
import { selectJson } from '../selectJson';

export async function getCardStates(sql: SqlConnection): Promise<CardStates> {
  return {
    statuses: await selectJson(
      sql,
      'SELECT json_group_object(conceptId, status) AS json FROM cardStatuses',
    ),
    savedFlags: await selectJson(
      sql,
      "SELECT json_group_object(conceptId, json('true')) AS json FROM savedCards WHERE isSaved",
    ),
  };
}

function recordFirstRead(sql: SqlConnection, conceptId: string) {
  return sql.runAsync(
    `UPDATE cardStatuses SET firstReadAt = changedAt
     WHERE conceptId = ? AND firstReadAt IS NULL AND status != 'unread'`,
    [conceptId],
  );
}

export async function upsertCardStatus(
  sql: SqlConnection,
  row: { conceptId: string; status: CardStatus; changedAt: number },
): Promise<void> {
  await upsertChange(sql, 'cardStatuses', row);
  await recordFirstRead(sql, row.conceptId);
}

/** Changes nothing unless the card is unread. */
export async function upsertReadStatus(sql: SqlConnection, conceptId: string, changedAt: number) {
  await sql.runAsync(
    `INSERT INTO cardStatuses (conceptId, status, changedAt) VALUES (?, 'read', ?)
     ON CONFLICT DO UPDATE SET status = 'read', changedAt = max(changedAt + 1, excluded.changedAt)
     WHERE status = 'unread'`,
    [conceptId, changedAt],
  );
  await recordFirstRead(sql, conceptId);
}

export function upsertSavedFlag(
  sql: SqlConnection,
  { isSaved, ...row }: { conceptId: string; isSaved: boolean; changedAt: number },
): Promise<void> {
  return upsertChange(sql, 'savedCards', { ...row, isSaved: Number(isSaved) });
}
