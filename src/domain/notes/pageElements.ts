import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { InsertedBlock } from './noteModels';
import type { BoundedStroke } from './strokeGeometry';

// Small enough to render in one frame, and large enough that a full page has only 100 batches.
const BATCH_Z_RANGE = 50;

/** The strokes of one range of `z`, in order. An edit replaces only the batches that it changes. */
export interface StrokeBatch {
  key: number;
  strokes: readonly BoundedStroke[];
}

export interface PageElements {
  /** In order of `key`; none is empty. */
  batches: readonly StrokeBatch[];
  strokeCount: number;
  /** In order of `z`. */
  blocks: readonly InsertedBlock[];
}

interface RecordChange<Item> {
  removed: readonly Item[];
  added: readonly Item[];
}

/** One step of undo. A modified record is in `removed` as it was and in `added` as it is. */
export interface PageEdit {
  strokes?: RecordChange<BoundedStroke>;
  blocks?: RecordChange<InsertedBlock>;
}

export const EMPTY_ELEMENTS: PageElements = { batches: [], strokeCount: 0, blocks: [] };

function getBatchKey({ z }: { z: number }): number {
  return Math.floor(z / BATCH_Z_RANGE);
}

function applyChange<Item extends { id: string; z: number }>(
  items: readonly Item[],
  { removed, added }: RecordChange<Item>,
): Item[] {
  const replacedIds = new Set([...removed, ...added].map((item) => item.id));
  return sortBy([...items.filter((item) => !replacedIds.has(item.id)), ...added], 'z');
}

function applyStrokeChange(batches: readonly StrokeBatch[], change: RecordChange<BoundedStroke>) {
  const removedByKey = groupBy(change.removed, getBatchKey);
  const addedByKey = groupBy(change.added, getBatchKey);
  const nextBatches = [...batches];
  for (const key of Object.keys({ ...removedByKey, ...addedByKey }).map(Number)) {
    const index = nextBatches.findLastIndex((batch) => batch.key <= key);
    const batch = nextBatches[index]?.key === key ? nextBatches[index] : undefined;
    const strokes = applyChange(batch?.strokes ?? [], {
      removed: removedByKey[key] ?? [],
      added: addedByKey[key] ?? [],
    });
    const replacement = strokes.length > 0 ? [{ key, strokes }] : [];
    if (batch) nextBatches.splice(index, 1, ...replacement);
    else nextBatches.splice(index + 1, 0, ...replacement);
  }
  return { batches: nextBatches, strokeCount: sumBy(nextBatches, (batch) => batch.strokes.length) };
}

export function applyEdit(elements: PageElements, { strokes, blocks }: PageEdit): PageElements {
  return {
    ...elements,
    ...(strokes && applyStrokeChange(elements.batches, strokes)),
    ...(blocks && { blocks: applyChange(elements.blocks, blocks) }),
  };
}

export function invertEdit({ strokes, blocks }: PageEdit): PageEdit {
  return {
    strokes: strokes && { removed: strokes.added, added: strokes.removed },
    blocks: blocks && { removed: blocks.added, added: blocks.removed },
  };
}

export function getNextStrokeZ({ batches }: PageElements): number {
  return (batches.at(-1)?.strokes.at(-1)?.z ?? -1) + 1;
}

/** The latest version of each changed record by ID, or null for a deleted record. */
export interface PageChanges {
  strokes: Map<string, BoundedStroke | null>;
  blocks: Map<string, InsertedBlock | null>;
}

function collectRecords<Item extends { id: string }>(
  records: Map<string, Item | null>,
  change: RecordChange<Item> | undefined,
) {
  change?.removed.forEach((item) => records.set(item.id, null));
  change?.added.forEach((item) => records.set(item.id, item));
}

/** Returns the net effect of `edits`, which are in the order in which they were applied. */
export function mergeEdits(edits: readonly PageEdit[]): PageChanges {
  const changes: PageChanges = { strokes: new Map(), blocks: new Map() };
  for (const edit of edits) {
    collectRecords(changes.strokes, edit.strokes);
    collectRecords(changes.blocks, edit.blocks);
  }
  return changes;
}
