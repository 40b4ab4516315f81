import type { InsertedBlock, PageItem, Stroke, Tape } from './noteModels';
import { invertEdit, type PageEdit } from './pageElements';

/** One step of undo. */
export interface NoteEdit {
  /** Every page that the step edits, adds, moves or deletes. Undo and redo show the first. */
  pageEdits: readonly (PageEdit & { pageId: string })[];
  /** The IDs of all pages, if the step changes them or their order. */
  pageIds?: { before: readonly string[]; after: readonly string[] };
}

export function invertNoteEdit({ pageEdits, pageIds }: NoteEdit): NoteEdit {
  return {
    pageEdits: pageEdits.map((edit) => ({ ...invertEdit(edit), pageId: edit.pageId })),
    pageIds: pageIds && { before: pageIds.after, after: pageIds.before },
  };
}

/** Returns the page to show after `edit`: its first, or the one that replaces it if it is deleted. */
export function findEditedPageId({ pageEdits, pageIds }: NoteEdit): string | undefined {
  const pageId = pageEdits[0]?.pageId;
  if (pageId === undefined || !pageIds || pageIds.after.includes(pageId)) return pageId;
  return pageIds.after[pageIds.before.indexOf(pageId) - 1] ?? pageIds.after[0];
}

/** The latest version of each changed item by ID, or null for a deleted item. */
export type ItemChanges<Item> = Map<string, { pageId: string; item: Item } | null>;

export interface NoteChanges {
  /** Null if the pages and their order are unchanged. */
  pageIds: readonly string[] | null;
  strokes: ItemChanges<Stroke>;
  blocks: ItemChanges<InsertedBlock>;
  tapes: ItemChanges<Tape>;
}

function collectItems<Item extends PageItem>(
  changes: ItemChanges<Item>,
  pageId: string,
  removed: readonly Item[] = [],
  added: readonly Item[] = [],
) {
  removed.forEach((item) => changes.set(item.id, null));
  added.forEach((item) => changes.set(item.id, { pageId, item }));
}

/** Returns the net effect of `edits`, which are in the order in which they were applied. */
export function mergeEdits(edits: readonly NoteEdit[]): NoteChanges {
  const changes: NoteChanges = {
    pageIds: edits.findLast((edit) => edit.pageIds)?.pageIds?.after ?? null,
    strokes: new Map(),
    blocks: new Map(),
    tapes: new Map(),
  };
  for (const { pageId, removed, added } of edits.flatMap((edit) => edit.pageEdits)) {
    collectItems(changes.strokes, pageId, removed?.strokes, added?.strokes);
    collectItems(changes.blocks, pageId, removed?.blocks, added?.blocks);
    collectItems(changes.tapes, pageId, removed?.tapes, added?.tapes);
  }
  return changes;
}
