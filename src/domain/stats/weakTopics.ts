import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { sumTotals } from './accuracy';
import type { SubjectId } from '../contentModels';
import type { AttemptTotals } from '../studyModels';

export const WEAK_TOPIC_DAY_COUNT = 30;
/** With fewer attempts, one wrong answer moves a topic's accuracy by 25 points or more. */
export const WEAK_TOPIC_MIN_ATTEMPTS = 5;
const MAX_WEAK_TOPIC_COUNT = 5;

export interface TopicTotals extends AttemptTotals {
  subjectId: SubjectId;
  topicId: string;
}

/** Sums `entries` per topic, and returns the least accurate topics that have at least one miss. */
export function findWeakTopics(entries: readonly TopicTotals[]): TopicTotals[] {
  const groups = Object.values(groupBy(entries, ({ topicId }) => topicId));
  const topics = groups
    .map((group) => ({ ...(group[0] as TopicTotals), ...sumTotals(group) }))
    .filter(
      ({ attemptCount, correctCount }) =>
        attemptCount >= WEAK_TOPIC_MIN_ATTEMPTS && correctCount < attemptCount,
    );
  return sortBy(
    topics,
    (totals) => totals.correctCount / totals.attemptCount,
    (totals) => -totals.attemptCount,
  ).slice(0, MAX_WEAK_TOPIC_COUNT);
}
