import { useCallback, useState } from 'react';

/**
 * Tracks which topics are expanded. `openTopicId` is the topic of the open card, which expands when
 * it changes and stays expanded afterwards.
 */
export function useTopicExpansion(
  listInitialTopicIds: () => string[],
  openTopicId: string | undefined,
) {
  const [expandedIds, setExpandedIds] = useState(listInitialTopicIds);
  const setTopicExpanded = useCallback((topicId: string, isExpanded: boolean) => {
    setExpandedIds((ids) => (isExpanded ? [...ids, topicId] : ids.filter((id) => id !== topicId)));
  }, []);

  const [previousOpenTopicId, setPreviousOpenTopicId] = useState<string>();
  if (openTopicId !== previousOpenTopicId) {
    setPreviousOpenTopicId(openTopicId);
    if (openTopicId !== undefined) setTopicExpanded(openTopicId, true);
  }

  return { isTopicExpanded: (topicId: string) => expandedIds.includes(topicId), setTopicExpanded };
}
