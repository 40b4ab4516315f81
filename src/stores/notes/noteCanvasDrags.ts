import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import { findBlockAt, moveBlock, resizeBlock } from '../../domain/notes/blockPlacement';
import type { Paragraph } from '../../domain/notes/blockText';
import { measureDistance, mergeBounds, type Bounds, type Point } from '../../domain/geometry';
import {
  MAX_STROKE_POINT_COUNT,
  type BlockReference,
  type Stroke,
} from '../../domain/notes/noteModels';
import type { Drag } from '../../domain/notes/pointerArbiter';
import {
  calculateBounds,
  createSweepTest,
  encodePoint,
  VALUES_PER_POINT,
  type BoundedStroke,
  type StrokePoint,
} from '../../domain/notes/strokeGeometry';
import type { NotePageStore } from './notePageStore';

// Every point in this file is in page units.

// Closer samples are sensor noise, and would turn a tap into a smudge.
const MIN_POINT_DISTANCE = 0.6;
// An outline is recomputed for every sample, so a long stroke is displayed in segments.
const SEGMENT_VALUE_COUNT = 80 * VALUES_PER_POINT;
const SEGMENT_OVERLAP_VALUE_COUNT = 6 * VALUES_PER_POINT;

export type StrokeSegment = Omit<Stroke, 'id' | 'z'>;

export interface ActiveStroke {
  /** Only the last one changes from one sample to the next. */
  segments: readonly StrokeSegment[];
  /** Contains all of the ink, at any pressure. */
  bounds: Bounds;
}

/** `showStroke` receives the stroke in progress, and null when the drag ends. */
export function startStrokeDrag(
  start: StrokePoint,
  style: Omit<StrokeSegment, 'points'>,
  showStroke: (stroke: ActiveStroke | null) => void,
  addStroke: (stroke: StrokeSegment) => void,
): Drag {
  const points = encodePoint(start);
  const completedSegments: StrokeSegment[] = [];
  let segmentStartIndex = 0;
  let lastPoint = start;
  let bounds = calculateBounds([start], style.width);

  function showPoints() {
    const segment = { ...style, points: points.slice(segmentStartIndex) };
    showStroke({ segments: [...completedSegments, segment], bounds });
    if (segment.points.length < SEGMENT_VALUE_COUNT) return;
    completedSegments.push(segment);
    segmentStartIndex = points.length - SEGMENT_OVERLAP_VALUE_COUNT;
  }

  showPoints();
  return {
    move(point) {
      if (measureDistance(lastPoint, point) < MIN_POINT_DISTANCE) return;
      lastPoint = point;
      points.push(...encodePoint(point));
      bounds = mergeBounds(bounds, calculateBounds([point], style.width));
      showPoints();
    },
    commit() {
      // The backup format limits the length of a stroke, so a longer one is stored in parts.
      for (const part of chunk(points, MAX_STROKE_POINT_COUNT * VALUES_PER_POINT)) {
        addStroke({ ...style, points: part });
      }
      showStroke(null);
    },
    cancel: () => showStroke(null),
  };
}

/** `showCursor` receives the eraser's position, and null when the drag ends. */
export function startEraserDrag(
  page: NotePageStore,
  start: Point,
  radius: number,
  showCursor: (position: Point | null) => void,
): Drag {
  const { showDraft, commitDraft, discardDraft } = page.getState();
  let removed: BoundedStroke[] = [];
  let lastPoint = start;

  function eraseTo(point: Point) {
    const isTouched = createSweepTest(lastPoint, point, radius);
    const batches = page.getState().elements?.batches ?? [];
    const touchedStrokes = batches.flatMap((batch) => batch.strokes.filter(isTouched));
    lastPoint = point;
    showCursor(point);
    if (touchedStrokes.length === 0) return;
    removed = [...removed, ...touchedStrokes];
    showDraft({ strokes: { removed, added: [] } });
  }

  eraseTo(start);
  return {
    move: eraseTo,
    commit() {
      commitDraft();
      showCursor(null);
    },
    cancel() {
      discardDraft();
      showCursor(null);
    },
  };
}

/** Resizes the block whose handle is at `start`, or moves the block there. Null if there is none. */
export function startBlockDrag(
  page: NotePageStore,
  start: Point,
  handleRadius: number,
  listParagraphs: (reference: BlockReference) => Paragraph[],
): Drag | null {
  const { elements, showDraft, commitDraft, discardDraft } = page.getState();
  const target = findBlockAt(elements?.blocks ?? [], start, handleRadius);
  if (!target) return null;
  const { block, isOnHandle } = target;
  const paragraphs = listParagraphs(block);
  return {
    move(point) {
      const offset = { x: point.x - start.x, y: point.y - start.y };
      const changedBlock = isOnHandle
        ? resizeBlock(block, offset, paragraphs)
        : moveBlock(block, offset);
      // A tap reports small movements, which must not become an undo step that changes nothing.
      if (isEqual(changedBlock, block)) discardDraft();
      else showDraft({ blocks: { removed: [block], added: [changedBlock] } });
    },
    commit: commitDraft,
    cancel: discardDraft,
  };
}
