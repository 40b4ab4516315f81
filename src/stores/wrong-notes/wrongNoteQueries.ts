import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import {
  countUnresolvedItems,
  listMostMissed,
  listUnresolvedQuestionIds,
  listWrongFolders,
  listWrongItems,
} from '../../database/wrong-notes/wrongNoteRepository';
import type { WrongFolderSummary } from '../../domain/studyModels';
import type { FolderFilter } from '../../domain/wrong-notes/wrongNotes';
import { buildQueryKey } from '../queryKeys';
import type { StoreContext } from '../storeContext';

export const FOLDER_LISTING_QUERY_KEY = buildQueryKey('wrongNotes', 'folders');

const MOST_MISSED_LIMIT = 50;

export interface FolderListing {
  filter: FolderFilter;
  /** Newest first. */
  folders: WrongFolderSummary[];
  /** In all folders, whatever the filter. Null when there is no folder at all. */
  unresolvedCount: number | null;
  /** In all folders, each question once. */
  unresolvedQuestionIds: readonly string[];
}

export function buildFolderListingQuery(
  { runQuery }: StoreContext,
  filter: FolderFilter,
  limit: number,
) {
  return queryOptions({
    queryKey: [...FOLDER_LISTING_QUERY_KEY, filter, limit],
    queryFn: () =>
      runQuery<FolderListing>(async (sql) => ({
        filter,
        folders: await listWrongFolders(sql, filter, limit),
        unresolvedCount: await countUnresolvedItems(sql),
        unresolvedQuestionIds: await listUnresolvedQuestionIds(sql),
      })),
    placeholderData: keepPreviousData,
  });
}

/** A deleted folder has no items. */
export function buildFolderItemsQuery({ runQuery }: StoreContext, folderId: string) {
  return queryOptions({
    queryKey: buildQueryKey('wrongNotes', 'items', folderId),
    queryFn: () => runQuery((sql) => listWrongItems(sql, folderId)),
  });
}

export function buildMostMissedQuery({ runQuery }: StoreContext) {
  return queryOptions({
    queryKey: buildQueryKey('wrongNotes', 'mostMissed'),
    queryFn: () => runQuery((sql) => listMostMissed(sql, MOST_MISSED_LIMIT)),
  });
}
