import { createStore } from 'zustand/vanilla';
import {
  deleteWrongFolder,
  deleteWrongItem,
  updateWrongItemStatus,
} from '../../database/wrong-notes/wrongNoteRepository';
import type { WrongItem } from '../../domain/studyModels';
import { isUnresolved } from '../../domain/wrong-notes/wrongNotes';
import type { SqlConnection } from '../../services/services';
import { buildQueryKey } from '../queryKeys';
import type { StoreContext } from '../storeContext';
import {
  buildFolderItemsQuery,
  FOLDER_LISTING_QUERY_KEY,
  type FolderListing,
} from './wrongNoteQueries';

interface WrongNoteState {
  toggleItem(item: WrongItem): void;
  deleteItem(item: WrongItem): void;
  deleteFolder(folderId: string): void;
}

export function createWrongNoteStore(context: StoreContext) {
  const { services, queryClient, saveChanges } = context;

  /** Applies `transform` to the cached queries, and queues `task`, which stores the same change. */
  function changeItems(
    folderId: string,
    transform: (items: WrongItem[]) => WrongItem[],
    task: (sql: SqlConnection, changedAt: number) => Promise<void>,
  ) {
    void queryClient.cancelQueries({ queryKey: buildQueryKey('wrongNotes') });
    const { queryKey } = buildFolderItemsQuery(context, folderId);
    const items = transform(queryClient.getQueryData(queryKey) ?? []);
    const counts = { itemCount: items.length, unresolvedCount: items.filter(isUnresolved).length };
    queryClient.setQueryData(queryKey, items);
    queryClient.setQueriesData<FolderListing>(
      { queryKey: FOLDER_LISTING_QUERY_KEY },
      (listing) =>
        listing && {
          ...listing,
          folders: listing.folders
            .map((folder) => (folder.id === folderId ? { ...folder, ...counts } : folder))
            .filter((folder) => folder.itemCount > 0),
        },
    );
    const changedAt = services.getTime();
    // Resume depends on whether a folder still exists.
    void saveChanges((sql) => task(sql, changedAt), ['wrongNotes', 'study'], folderId);
  }

  return createStore<WrongNoteState>()(() => ({
    toggleItem(item) {
      const changedAt = services.getTime();
      const toggledItem: WrongItem = isUnresolved(item)
        ? { ...item, status: 'resolved', resolvedAt: changedAt }
        : { ...item, status: 'unresolved', resolvedAt: null };
      changeItems(
        item.folderId,
        (items) => items.map((other) => (other.id === item.id ? toggledItem : other)),
        (sql) => updateWrongItemStatus(sql, item, toggledItem.status, changedAt),
      );
    },

    deleteItem: (item) =>
      changeItems(
        item.folderId,
        (items) => items.filter((other) => other.id !== item.id),
        (sql, deletedAt) => deleteWrongItem(sql, item, deletedAt),
      ),

    deleteFolder: (folderId) =>
      changeItems(
        folderId,
        () => [],
        (sql, deletedAt) => deleteWrongFolder(sql, folderId, deletedAt),
      ),
  }));
}
