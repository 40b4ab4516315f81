import { createStore } from 'zustand/vanilla';
import { createContentSearch } from '../../content/contentSearch';
import type { StoreContext } from '../storeContext';

/** Holds the indexes that every search screen shares. They stay empty until one is shown. */
export function createSearchStore({ content, services }: StoreContext) {
  return createStore(() => createContentSearch(content, services.readContentFile));
}
