import groupBy from 'lodash/groupBy';
import { scheduleReview, type MemoryState } from '../../src/domain/practice/review';
import { sampleWithoutRepetition } from '../../src/domain/sampling';
import type { Attempt } from '../../src/domain/studyModels';
import type { SampleContext } from './sampleContext';
import { addSessions } from './sampleSessions';

// Replaying every answer of the largest sample through FSRS would dominate the loading time.
const REPLAYED_ANSWER_COUNT = 4;

function addWrongFolders({ tables, random, createId }: SampleContext, attempts: Attempt[]) {
  const allMisses = attempts.filter(({ correct }) => !correct);
  const days = Object.entries(groupBy(allMisses, 'localDate'));
  days.forEach(([date, dayMisses], dayIndex) => {
    const folderId = createId();
    tables.wrongFolders.push({ id: folderId, date, createdAt: dayMisses[0]?.answeredAt ?? 0 });
    // Older folders are more often resolved, and some of them completely.
    const resolvedFraction = Math.min(0.2 * (days.length - dayIndex), 0.6 + random());
    for (const [questionId, misses] of Object.entries(groupBy(dayMisses, 'questionId'))) {
      const lastWrongAt = Math.max(...misses.map(({ answeredAt }) => answeredAt));
      const isResolved = random() < resolvedFraction;
      tables.wrongItems.push({
        id: createId(),
        folderId,
        questionId,
        status: isResolved ? 'resolved' : 'unresolved',
        wrongCount: misses.length,
        lastWrongAt,
        resolvedAt: isResolved ? lastWrongAt : null,
      });
    }
  });
}

function addReviewCards({ tables }: SampleContext, attempts: Attempt[]) {
  for (const [questionId, answers] of Object.entries(groupBy(attempts, 'questionId'))) {
    let card: MemoryState | undefined;
    for (const answer of answers.slice(-REPLAYED_ANSWER_COUNT)) card = scheduleReview(card, answer);
    tables.reviewCards.push({ questionId, ...card });
  }
}

function addBookmarks({ tables, content, size, now, random }: SampleContext) {
  sampleWithoutRepetition(content.questions, size.bookmarkCount, random).forEach(({ id }, index) =>
    tables.bookmarks.push({ questionId: id, createdAt: now - index * 3_600_000 }),
  );
}

export function addStudyHistory(context: SampleContext): void {
  const attempts = addSessions(context);
  context.tables.attempts = attempts.map((attempt) => ({
    ...attempt,
    correct: Number(attempt.correct),
    isGuessed: Number(attempt.isGuessed),
  }));
  addWrongFolders(context, attempts);
  addReviewCards(context, attempts);
  addBookmarks(context);
}
