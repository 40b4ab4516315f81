import { scheduleReview } from '../../domain/practice/review';
import type { Attempt, Session } from '../../domain/studyModels';
import type { SqlConnection } from '../../services/services';
import { insertAttempt } from './attemptRepository';
import { findReviewCard, upsertReviewCard } from './reviewRepository';
import {
  fileWrongAnswer,
  resolveInAllFolders,
  updateWrongItemStatus,
} from '../wrong-notes/wrongNoteRepository';

/**
 * Stores `attempt` with its effects on the review schedule and the wrong-answer folders.
 * The session's `folderId` is the folder being re-solved, if any. Idempotent; the caller opens the transaction.
 */
export async function recordAnswer(
  sql: SqlConnection,
  attempt: Attempt,
  { mode, folderId }: Pick<Session, 'mode' | 'folderId'>,
  createId: () => string,
): Promise<void> {
  const isInserted = await insertAttempt(sql, attempt);
  if (!isInserted) return;

  const { questionId, correct, answeredAt } = attempt;
  const memory = scheduleReview(await findReviewCard(sql, questionId), attempt);
  await upsertReviewCard(sql, { questionId, ...memory });

  if (folderId !== null) {
    const status = correct ? 'resolved' : 'unresolved';
    await updateWrongItemStatus(sql, { folderId, questionId }, status, answeredAt);
  }
  if (mode === 'allFolders' && correct) await resolveInAllFolders(sql, questionId, answeredAt);
  if (!correct) await fileWrongAnswer(sql, attempt, createId);
}
