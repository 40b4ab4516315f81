import { getStatusAfterRecall } from '../../src/domain/concepts/cardStates';
import { toLocalDate } from '../../src/domain/localDate';
import { scheduleReview } from '../../src/domain/practice/review';
import type { SampleContext } from './sampleContext';

const CARDS_PER_DAY = 3;
const RECALLED_FRACTION = 0.6;
const CORRECT_FRACTION = 0.75;
const SAVED_FRACTION = 0.1;
const MS_PER_DAY = 86_400_000;

/** Reads the first cards of each subject, a few on each day, and recalls or saves some of them. */
export function addCardStates({ tables, content, size, now, random, createId }: SampleContext) {
  const cardCountPerSubject = Math.ceil((size.dayCount * CARDS_PER_DAY) / content.subjects.length);
  const cards = content.subjects.flatMap(({ id }) =>
    content.listSubjectCards(id).slice(0, cardCountPerSubject),
  );
  for (const { id: conceptId } of cards) {
    const changedAt = now - Math.floor(random() * size.dayCount) * MS_PER_DAY;
    if (random() < SAVED_FRACTION) tables.savedCards.push({ conceptId, isSaved: 1, changedAt });
    if (random() >= RECALLED_FRACTION) {
      tables.cardStatuses.push({ conceptId, status: 'read', changedAt, firstReadAt: changedAt });
      continue;
    }
    const correct = random() < CORRECT_FRACTION;
    const outcome = { correct, answeredAt: changedAt, localDate: toLocalDate(changedAt) };
    tables.cardStatuses.push({
      conceptId,
      status: getStatusAfterRecall(correct),
      changedAt,
      firstReadAt: changedAt,
    });
    tables.recalls.push({ id: createId(), conceptId, ...outcome, correct: Number(correct) });
    tables.recallSchedules.push({ conceptId, ...scheduleReview(undefined, outcome) });
  }
}
