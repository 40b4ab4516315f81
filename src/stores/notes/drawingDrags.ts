import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import { measureDistance, mergeBounds, type Point } from '../../domain/geometry';
import {
  MAX_STROKE_POINT_COUNT,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type StrokeShape,
  type StrokeStyle,
} from '../../domain/notes/noteModels';
import { getNextStrokeZ, getNextZ } from '../../domain/notes/pageElements';
import type { Drag } from '../../domain/notes/pointerArbiter';
import {
  calculateBounds,
  encodePoint,
  VALUES_PER_POINT,
  type StrokePoint,
} from '../../domain/notes/strokeGeometry';
import { createStroke } from '../../domain/notes/strokes';
import type { DragContext } from './canvasState';

// Closer samples are sensor noise, and would turn a tap into a smudge.
const MIN_POINT_DISTANCE = 0.6;
// An outline is recomputed for every sample, so a long stroke is displayed in segments.
const SEGMENT_VALUE_COUNT = 80 * VALUES_PER_POINT;
const SEGMENT_OVERLAP_VALUE_COUNT = 6 * VALUES_PER_POINT;
const MIN_TAPE_LENGTH = 10;

/** A backup limits the length of a stroke, so a longer one is stored in parts. */
function commitStroke(context: DragContext, style: StrokeStyle, points: readonly number[]) {
  const firstZ = getNextStrokeZ(context.getElements());
  const strokes = chunk(points, MAX_STROKE_POINT_COUNT * VALUES_PER_POINT).map((part, index) =>
    createStroke({ ...style, points: part, id: context.createId(), z: firstZ + index }),
  );
  context.commitEdit({ added: { strokes } });
}

export function startStrokeDrag(
  context: DragContext,
  start: StrokePoint,
  style: StrokeStyle,
): Drag {
  const points = encodePoint(start);
  const completedSegments: StrokeShape[] = [];
  let segmentStartIndex = 0;
  let lastPoint = start;
  let bounds = calculateBounds([start], style.width);

  function showPoints() {
    const segment = { ...style, points: points.slice(segmentStartIndex) };
    context.showState({ activeStroke: { segments: [...completedSegments, segment], bounds } });
    if (segment.points.length < SEGMENT_VALUE_COUNT) return;
    completedSegments.push(segment);
    segmentStartIndex = points.length - SEGMENT_OVERLAP_VALUE_COUNT;
  }

  const hideStroke = () => context.showState({ activeStroke: null });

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
      commitStroke(context, style, points);
      hideStroke();
    },
    cancel: hideStroke,
  };
}

/** A drag along a line makes a strip of `minHeight`; a diagonal one covers its rectangle. */
export function startTapeDrag(context: DragContext, start: Point, minHeight: number): Drag {
  const identity = { id: context.createId(), z: getNextZ(context.getElements().tapes) };
  return {
    move(point) {
      const end = { x: clamp(point.x, 0, PAGE_WIDTH), y: clamp(point.y, 0, PAGE_HEIGHT) };
      const { left, top, right, bottom } = calculateBounds([start, end], 0);
      if (right - left < MIN_TAPE_LENGTH) return context.discardDraft();
      const h = Math.round(Math.max(minHeight, bottom - top));
      const y = Math.round(clamp((top + bottom - h) / 2, 0, PAGE_HEIGHT - h));
      const tape = { ...identity, x: Math.round(left), y, w: Math.round(right - left), h };
      context.showDraft({ added: { tapes: [tape] } });
    },
    commit: context.commitDraft,
    cancel: context.discardDraft,
  };
}

/** In dp. */
const TAP_DISTANCE = 6;

/** Returns `drag`, except that a tap cancels it and calls `onTap`. A null `drag` only takes taps. */
export function interceptTap(
  { unit }: DragContext,
  start: Point,
  drag: Drag | null,
  onTap: () => void,
): Drag {
  let isTap = true;
  return {
    move(point) {
      isTap &&= measureDistance(start, point) <= TAP_DISTANCE * unit;
      drag?.move(point);
    },
    commit() {
      drag?.[isTap ? 'cancel' : 'commit']();
      if (isTap) onTap();
    },
    cancel: () => drag?.cancel(),
  };
}
