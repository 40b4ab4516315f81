import { useMemo } from 'react';
import { assignPools } from '../../../domain/practice/questionSelection';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useProgress } from '../../../hooks/useProgress';
import { useAppStore, useContent } from '../../../hooks/useRuntime';
import { buildMissFlagsQuery } from '../../../stores/practice/missFlagsQuery';

/** `pooledQuestions` is undefined until both queries have loaded; `query` is one that failed, if any. */
export function usePooledQuestions() {
  const content = useContent();
  const missQuery = useDatabaseQuery(buildMissFlagsQuery);
  const progressQuery = useProgress();
  const bookmarkedIds = useAppStore('bookmark', (state) => state.questionIds);
  const missFlags = missQuery.data;
  const dueIds = progressQuery.data?.reviewQueue.dueQuestionIds;
  const pooledQuestions = useMemo(() => {
    if (!missFlags || !dueIds) return undefined;
    const topics = content.topics.map(({ id }) => ({
      id,
      questions: content.listTopicQuestions(id),
    }));
    return assignPools(topics, { missFlags, dueIds, bookmarkedIds });
  }, [content, missFlags, dueIds, bookmarkedIds]);
  return { pooledQuestions, query: missQuery.isError ? missQuery : progressQuery };
}
