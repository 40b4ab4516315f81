import difference from 'lodash/difference';
import union from 'lodash/union';
import type { QuestionOutline } from '../contentModels';

export const QUESTION_POOLS = ['all', 'unseen', 'missed', 'due', 'bookmarked'] as const;
export type QuestionPool = (typeof QUESTION_POOLS)[number];

export const QUESTION_FORMATS = ['all', 'mcq', 'ox'] as const;

export interface QuestionSelection {
  pool: QuestionPool;
  format: (typeof QUESTION_FORMATS)[number];
  /** Empty selects every topic. */
  topicIds: readonly string[];
}

/** Whether each answered question was ever missed, by question ID. */
export type MissFlags = Readonly<Partial<Record<string, boolean>>>;

export interface PoolSources {
  missFlags: MissFlags;
  dueIds: readonly string[];
  bookmarkedIds: readonly string[];
}

export interface PooledQuestion {
  question: QuestionOutline;
  topicId: string;
  /** Bit n is set when the question is in `QUESTION_POOLS[n]`. */
  poolMask: number;
}

/** Looks each question's pools up once, so that a change of the selection only tests bits. */
export function assignPools(
  topics: readonly { id: string; questions: readonly QuestionOutline[] }[],
  { missFlags, dueIds, bookmarkedIds }: PoolSources,
): PooledQuestion[] {
  const dueSet = new Set(dueIds);
  const bookmarkedSet = new Set(bookmarkedIds);
  const isInPool: Record<QuestionPool, (questionId: string) => boolean> = {
    all: () => true,
    unseen: (id) => missFlags[id] === undefined,
    missed: (id) => missFlags[id] === true,
    due: (id) => dueSet.has(id),
    bookmarked: (id) => bookmarkedSet.has(id),
  };
  const getPoolMask = (id: string) =>
    QUESTION_POOLS.reduce((mask, pool, bit) => (isInPool[pool](id) ? mask | (1 << bit) : mask), 0);
  return topics.flatMap(({ id: topicId, questions }) =>
    questions.map((question) => ({ question, topicId, poolMask: getPoolMask(question.id) })),
  );
}

export interface SelectionResult {
  /** In teaching order. */
  questions: QuestionOutline[];
  /** The size of the selection if only its pool were changed. */
  poolCounts: Record<QuestionPool, number>;
  /** Each topic's questions in the selected pool and format, whether or not it is selected. */
  topicCounts: ReadonlyMap<string, number>;
}

export function applySelection(
  pooledQuestions: readonly PooledQuestion[],
  { pool, format, topicIds }: QuestionSelection,
): SelectionResult {
  const selectedPoolMask = 1 << QUESTION_POOLS.indexOf(pool);
  const topicSet = new Set(topicIds);
  const questions: QuestionOutline[] = [];
  const poolCounts = { all: 0, unseen: 0, missed: 0, due: 0, bookmarked: 0 };
  const topicCounts = new Map<string, number>();
  for (const { question, topicId, poolMask } of pooledQuestions) {
    if (format !== 'all' && question.type !== format) continue;
    const isInPool = (poolMask & selectedPoolMask) !== 0;
    if (isInPool) topicCounts.set(topicId, (topicCounts.get(topicId) ?? 0) + 1);
    if (topicSet.size > 0 && !topicSet.has(topicId)) continue;
    if (isInPool) questions.push(question);
    QUESTION_POOLS.forEach((name, bit) => (poolCounts[name] += (poolMask >> bit) & 1));
  }
  return { questions, poolCounts, topicCounts };
}

/** Selects all of `toggledIds`, or deselects them when they are all selected already. */
export function toggleTopics(topicIds: readonly string[], toggledIds: readonly string[]): string[] {
  const areAllSelected = difference(toggledIds, topicIds).length === 0;
  return areAllSelected ? difference(topicIds, toggledIds) : union(topicIds, toggledIds);
}
