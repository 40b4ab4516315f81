import { createStore } from 'zustand/vanilla';
import {
  countUnresolvedItems,
  deleteWrongFolder,
  deleteWrongItem,
  listWrongFolders,
  listWrongItems,
  updateWrongItemStatus,
} from '../../database/wrong-notes/wrongNoteRepository';
import type { WrongFolderSummary, WrongItem } from '../../domain/studyModels';
import { isUnresolved, type FolderFilter } from '../../domain/wrong-notes/wrongNotes';
import type { StoreContext } from '../storeContext';

export interface FolderListing {
  filter: FolderFilter;
  /** Newest first. */
  folders: WrongFolderSummary[];
  /** In all folders, whatever the filter. Null when there is no folder at all. */
  unresolvedCount: number | null;
}

interface WrongNoteState {
  /** Null until first loaded. */
  listing: FolderListing | null;
  /** The items of the loaded folders, by folder ID. A deleted folder has an empty array. */
  itemsByFolder: Partial<Record<string, WrongItem[]>>;
  loadFolders(filter: FolderFilter, limit: number): Promise<void>;
  loadItems(folderId: string): Promise<void>;
  toggleItem(item: WrongItem): void;
  deleteItem(item: WrongItem): void;
  deleteFolder(folderId: string): void;
}

export function createWrongNoteStore({ services, read, save, hasUnsavedChanges }: StoreContext) {
  return createStore<WrongNoteState>()((set, get) => {
    /** Applies a change to memory, where it stays visible even if its write fails. */
    function updateItems(folderId: string, transform: (items: WrongItem[]) => WrongItem[]) {
      const { listing, itemsByFolder } = get();
      const items = transform(itemsByFolder[folderId] ?? []);
      const counts = {
        itemCount: items.length,
        unresolvedCount: items.filter(isUnresolved).length,
      };
      set({
        itemsByFolder: { ...itemsByFolder, [folderId]: items },
        listing: listing && {
          ...listing,
          folders: listing.folders
            .map((folder) => (folder.id === folderId ? { ...folder, ...counts } : folder))
            .filter((folder) => folder.itemCount > 0),
        },
      });
    }

    return {
      listing: null,
      itemsByFolder: {},

      async loadFolders(filter, limit) {
        if (hasUnsavedChanges() && get().listing?.filter === filter) return;
        const listing = await read(async (sql) => ({
          filter,
          folders: await listWrongFolders(sql, filter, limit),
          unresolvedCount: await countUnresolvedItems(sql),
        }));
        set({ listing });
      },

      async loadItems(folderId) {
        if (hasUnsavedChanges() && get().itemsByFolder[folderId]) return;
        const items = await read((sql) => listWrongItems(sql, folderId));
        set({ itemsByFolder: { ...get().itemsByFolder, [folderId]: items } });
      },

      toggleItem(item) {
        const changedAt = services.getTime();
        const toggledItem: WrongItem = isUnresolved(item)
          ? { ...item, status: 'resolved', resolvedAt: changedAt }
          : { ...item, status: 'unresolved', resolvedAt: null };
        updateItems(item.folderId, (items) =>
          items.map((other) => (other.id === item.id ? toggledItem : other)),
        );
        void save((sql) => updateWrongItemStatus(sql, item, toggledItem.status, changedAt));
      },

      deleteItem(item) {
        updateItems(item.folderId, (items) => items.filter((other) => other.id !== item.id));
        void save((sql) => deleteWrongItem(sql, item));
      },

      deleteFolder(folderId) {
        updateItems(folderId, () => []);
        void save((sql) => deleteWrongFolder(sql, folderId));
      },
    };
  });
}
