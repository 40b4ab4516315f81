import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { mergeBounds, type Bounds } from '../geometry';
import {
  getFrameBounds,
  MAX_BLOCK_COUNT,
  MAX_PAGE_POINT_COUNT,
  MAX_STROKE_COUNT,
  MAX_TAPE_COUNT,
  type InsertedBlock,
  type PageItem,
  type Stroke,
  type Tape,
} from './noteModels';

// A batch is drawn as one path per colour, so a full page has about 100 paths.
const BATCH_Z_RANGE = 50;

/** The strokes of one range of `z`, in order. An edit replaces only the batches that it changes. */
export interface StrokeBatch {
  key: number;
  strokes: readonly Stroke[];
  pointCount: number;
}

export interface PageElements {
  /** In order of `key`; none is empty. */
  batches: readonly StrokeBatch[];
  strokeCount: number;
  /** In order of `z`, as are `tapes`. */
  blocks: readonly InsertedBlock[];
  tapes: readonly Tape[];
}

export interface PageItems {
  strokes: readonly Stroke[];
  blocks: readonly InsertedBlock[];
  tapes: readonly Tape[];
}

/** A modified item is in `removed` as it was and in `added` as it is. */
export interface PageEdit {
  removed?: Partial<PageItems>;
  added?: Partial<PageItems>;
}

export const EMPTY_ELEMENTS: PageElements = { batches: [], strokeCount: 0, blocks: [], tapes: [] };

function getBatchKey({ z }: PageItem): number {
  return Math.floor(z / BATCH_Z_RANGE);
}

function replaceItems<Item extends PageItem>(
  items: readonly Item[],
  removed: readonly Item[] = [],
  added: readonly Item[] = [],
): readonly Item[] {
  if (removed.length === 0 && added.length === 0) return items;
  const replacedIds = new Set([...removed, ...added].map((item) => item.id));
  return sortBy([...items.filter((item) => !replacedIds.has(item.id)), ...added], 'z');
}

function replaceStrokes(
  batches: readonly StrokeBatch[],
  removed: readonly Stroke[] = [],
  added: readonly Stroke[] = [],
): readonly StrokeBatch[] {
  if (removed.length === 0 && added.length === 0) return batches;
  const removedByKey = groupBy(removed, getBatchKey);
  const addedByKey = groupBy(added, getBatchKey);
  const nextBatches = [...batches];
  for (const key of Object.keys({ ...removedByKey, ...addedByKey }).map(Number)) {
    const index = nextBatches.findLastIndex((batch) => batch.key <= key);
    const batch = nextBatches[index]?.key === key ? nextBatches[index] : undefined;
    const strokes = replaceItems(batch?.strokes ?? [], removedByKey[key], addedByKey[key]);
    const replacement =
      strokes.length > 0 ? [{ key, strokes, pointCount: sumBy(strokes, 'pointCount') }] : [];
    if (batch) nextBatches.splice(index, 1, ...replacement);
    else nextBatches.splice(index + 1, 0, ...replacement);
  }
  return nextBatches;
}

export function applyEdit(elements: PageElements, { removed, added }: PageEdit): PageElements {
  const batches = replaceStrokes(elements.batches, removed?.strokes, added?.strokes);
  return {
    batches,
    strokeCount: sumBy(batches, (batch) => batch.strokes.length),
    blocks: replaceItems(elements.blocks, removed?.blocks, added?.blocks),
    tapes: replaceItems(elements.tapes, removed?.tapes, added?.tapes),
  };
}

export function invertEdit({ removed, added }: PageEdit): PageEdit {
  return { removed: added, added: removed };
}

export function listItems({ batches, blocks, tapes }: PageElements): PageItems {
  return { strokes: batches.flatMap((batch) => batch.strokes), blocks, tapes };
}

export function listItemBounds({ strokes = [], blocks = [], tapes = [] }: Partial<PageItems>) {
  return [...[...blocks, ...tapes].map(getFrameBounds), ...strokes.map(({ bounds }) => bounds)];
}

/** Returns null when `items` is empty. */
export function calculateItemBounds(items: Partial<PageItems>): Bounds | null {
  const [first, ...others] = listItemBounds(items);
  return first ? others.reduce(mergeBounds, first) : null;
}

/** Returns the `z` that lies above all of `items`, which are in order. */
export function getNextZ(items: readonly PageItem[] = []): number {
  return (items.at(-1)?.z ?? -1) + 1;
}

export function getNextStrokeZ({ batches }: PageElements): number {
  return getNextZ(batches.at(-1)?.strokes);
}

/** Returns `items` with new IDs, in their order above everything in `elements`. */
export function copyItems(items: PageItems, elements: PageElements, createId: () => string) {
  const copyAll = <Item extends PageItem>(originals: readonly Item[], firstZ: number) =>
    originals.map((item, index) => ({ ...item, id: createId(), z: firstZ + index }));
  return {
    strokes: copyAll(items.strokes, getNextStrokeZ(elements)),
    blocks: copyAll(items.blocks, getNextZ(elements.blocks)),
    tapes: copyAll(items.tapes, getNextZ(elements.tapes)),
  } satisfies PageItems;
}

/** Returns the kind of item of which `elements` holds more than a backup accepts, or null. */
export function findExceededLimit(elements: PageElements): keyof PageItems | null {
  if (elements.strokeCount > MAX_STROKE_COUNT) return 'strokes';
  if (sumBy(elements.batches, 'pointCount') > MAX_PAGE_POINT_COUNT) return 'strokes';
  if (elements.blocks.length > MAX_BLOCK_COUNT) return 'blocks';
  return elements.tapes.length > MAX_TAPE_COUNT ? 'tapes' : null;
}
