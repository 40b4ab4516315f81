import type { WrongItem } from '../studyModels';

export const FOLDER_FILTERS = ['all', 'unresolved', 'resolved'] as const;
export type FolderFilter = (typeof FOLDER_FILTERS)[number];

export interface MissCount {
  questionId: string;
  missCount: number;
  attemptCount: number;
}

export function isUnresolved(item: WrongItem): boolean {
  return item.status === 'unresolved';
}

/** Returns the available unresolved items, or every available item when none is unresolved. */
export function selectItemsToResolve(
  items: readonly WrongItem[],
  isAvailable: (questionId: string) => boolean,
): WrongItem[] {
  const availableItems = items.filter((item) => isAvailable(item.questionId));
  const unresolvedItems = availableItems.filter(isUnresolved);
  return unresolvedItems.length > 0 ? unresolvedItems : availableItems;
}
