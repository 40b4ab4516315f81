import { replayReviews } from '../../domain/practice/review';
import type { SqlConnection } from '../../services/services';
import { listReviewOutcomes, updateAttemptGuess, type AttemptGuess } from './attemptRepository';
import { upsertReviewCard } from './reviewRepository';

/**
 * Marks or unmarks a stored attempt as a guess. The attempt has already changed the schedule, and
 * FSRS cannot be undone, so the question's attempts are replayed. The caller opens the transaction.
 */
export async function recordGuess(sql: SqlConnection, guess: AttemptGuess): Promise<void> {
  const { questionId } = guess;
  await updateAttemptGuess(sql, guess);
  const memory = replayReviews(await listReviewOutcomes(sql, questionId));
  if (memory) await upsertReviewCard(sql, { questionId, ...memory });
}
