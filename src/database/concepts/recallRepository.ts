import { getStatusAfterRecall } from '../../domain/concepts/cardStates';
import { scheduleReview, type MemoryState, type ReviewOutcome } from '../../domain/practice/review';
import type { SqlConnection } from '../../services/services';
import { insertRows, upsertRow } from '../bulkRepository';
import { upsertCardStatus } from './cardStateRepository';

export interface Recall extends ReviewOutcome {
  id: string;
  conceptId: string;
}

/** Logs `recall`, and updates the card's schedule and status. The caller opens the transaction. */
export async function recordRecall(sql: SqlConnection, recall: Recall): Promise<void> {
  const { conceptId, correct, answeredAt } = recall;
  await insertRows(sql, 'recalls', [{ ...recall, correct: Number(correct) }]);
  const [previous] = await sql.getAllAsync<MemoryState>(
    'SELECT * FROM recallSchedules WHERE conceptId = ?',
    [conceptId],
  );
  await upsertRow(sql, 'recallSchedules', { conceptId, ...scheduleReview(previous, recall) });
  const status = getStatusAfterRecall(correct);
  await upsertCardStatus(sql, { conceptId, status, changedAt: answeredAt });
}
