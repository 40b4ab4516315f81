import { createStore } from 'zustand/vanilla';
import {
  deleteWrongFolder,
  deleteWrongItem,
  listWrongFolders,
  listWrongItems,
  updateWrongItemStatus,
} from '../database/wrongNoteRepository';
import type { WrongFolderSummary, WrongItem } from '../domain/studyModels';
import { isUnresolved } from '../domain/wrongNotes';
import type { StoreContext } from './storeContext';

interface WrongNoteState {
  /** Newest first; null until first loaded. */
  folders: WrongFolderSummary[] | null;
  /** The items of the loaded folders, by folder ID. A deleted folder has an empty array. */
  itemsByFolder: Partial<Record<string, WrongItem[]>>;
  loadFolders(): Promise<void>;
  loadItems(folderId: string): Promise<void>;
  toggleItem(item: WrongItem): void;
  deleteItem(item: WrongItem): void;
  deleteFolder(folderId: string): void;
}

export function createWrongNoteStore({ services, read, save }: StoreContext) {
  return createStore<WrongNoteState>()((set, get) => {
    /** Applies a change to memory, where it stays visible even if its write fails. */
    function updateItems(folderId: string, transform: (items: WrongItem[]) => WrongItem[]) {
      const { folders, itemsByFolder } = get();
      const items = transform(itemsByFolder[folderId] ?? []);
      const counts = {
        itemCount: items.length,
        unresolvedCount: items.filter(isUnresolved).length,
      };
      set({
        itemsByFolder: { ...itemsByFolder, [folderId]: items },
        folders:
          folders &&
          folders
            .map((folder) => (folder.id === folderId ? { ...folder, ...counts } : folder))
            .filter((folder) => folder.itemCount > 0),
      });
    }

    return {
      folders: null,
      itemsByFolder: {},

      async loadFolders() {
        set({ folders: await read(listWrongFolders) });
      },

      async loadItems(folderId) {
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
