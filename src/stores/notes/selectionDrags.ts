import isEqual from 'lodash/isEqual';
import { expandBounds, isPointInBounds, measureDistance, type Point } from '../../domain/geometry';
import { calculateItemBounds, type PageItems } from '../../domain/notes/pageElements';
import type { Drag } from '../../domain/notes/pointerArbiter';
import {
  findFrameAt,
  selectAtPoint,
  selectBlocks,
  selectInPolygon,
} from '../../domain/notes/selection';
import {
  calculateMove,
  calculateResize,
  IDENTITY_TRANSFORM,
  transformItems,
  type SelectionTransform,
} from '../../domain/notes/selectionTransform';
import type { DragContext, Selection } from './canvasState';
import { interceptTap } from './drawingDrags';

// In dp.
export const SELECTION_PADDING = 8;
const BLOCK_GRIP_SIZE = { width: 88, height: 44 };
const RESIZE_HANDLE_RADIUS = 22;
const MIN_LASSO_POINT_DISTANCE = 4;
const TAP_RADIUS = 10;

export function createSelection(items: PageItems): Selection | null {
  const bounds = calculateItemBounds(items);
  return bounds && { items, bounds };
}

/** Replaces the items of `selection` with `items`, which become the selection. */
export function replaceSelection(context: DragContext, selection: Selection, items: PageItems) {
  if (context.commitEdit({ removed: selection.items, added: items })) {
    context.showState({ selection: createSelection(items) });
  }
}

/** The page changes only at the release; until then the selection is displayed under a transform. */
function startTransformDrag(
  context: DragContext,
  start: Point,
  selection: Selection,
  calculateTransform: (offset: Point) => SelectionTransform,
): Drag {
  const elements = context.getElements();
  let transform = IDENTITY_TRANSFORM;
  const endTransform = () => context.showState({ selectionTransform: null });
  const drag: Drag = {
    move(point) {
      transform = calculateTransform({ x: point.x - start.x, y: point.y - start.y });
      context.showState({ selectionTransform: transform });
    },
    commit() {
      // An undo during the drag may have changed the items that were selected.
      if (context.getElements() === elements && !isEqual(transform, IDENTITY_TRANSFORM)) {
        replaceSelection(
          context,
          selection,
          transformItems(selection.items, selection.bounds, transform),
        );
      }
      endTransform();
    },
    cancel: endTransform,
  };
  context.showState({ selection, selectionTransform: transform });
  // A tap reports small movements, which must not move anything.
  return interceptTap(context, start, drag, endTransform);
}

function startMoveDrag(context: DragContext, start: Point, selection: Selection): Drag {
  return startTransformDrag(context, start, selection, (offset) =>
    calculateMove(selection.bounds, offset),
  );
}

/** Resizes `selection` by its handle, or moves it. Returns null when `start` is outside it. */
export function startSelectionDrag(
  context: DragContext,
  start: Point,
  selection: Selection,
): Drag | null {
  const frame = expandBounds(selection.bounds, SELECTION_PADDING * context.unit);
  const handleDistance = measureDistance(start, { x: frame.right, y: frame.bottom });
  const center = { x: (frame.left + frame.right) / 2, y: (frame.top + frame.bottom) / 2 };
  // The handle of a small selection would otherwise cover all of it.
  if (
    handleDistance <= Math.min(RESIZE_HANDLE_RADIUS * context.unit, measureDistance(start, center))
  ) {
    return startTransformDrag(context, start, selection, (offset) =>
      calculateResize(selection.items, selection.bounds, offset),
    );
  }
  return isPointInBounds(start, frame) ? startMoveDrag(context, start, selection) : null;
}

/** Selects and moves the block whose grip, at the middle of its top edge, is at `start`. */
export function startBlockGripDrag(context: DragContext, start: Point): Drag | null {
  const elements = context.getElements();
  const w = BLOCK_GRIP_SIZE.width * context.unit;
  const h = BLOCK_GRIP_SIZE.height * context.unit;
  const grips = elements.blocks.map((block) => ({
    block,
    x: block.x + (block.w - w) / 2,
    y: block.y - h / 2,
    w,
    h,
  }));
  const block = findFrameAt(grips, start)?.block;
  const selection = block && createSelection(selectBlocks(elements, [block]));
  return selection ? startMoveDrag(context, start, selection) : null;
}

export function startLassoDrag(context: DragContext, start: Point): Drag {
  let points = [start];
  const selectItems = (items: PageItems) =>
    context.showState({ selection: createSelection(items), lassoPoints: null });
  const drag: Drag = {
    move(point) {
      if (measureDistance(points.at(-1) ?? start, point) < MIN_LASSO_POINT_DISTANCE * context.unit)
        return;
      points = [...points, point];
      context.showState({ lassoPoints: points });
    },
    commit: () => selectItems(selectInPolygon(context.getElements(), points)),
    cancel: () => context.showState({ lassoPoints: null }),
  };
  return interceptTap(context, start, drag, () =>
    selectItems(selectAtPoint(context.getElements(), start, TAP_RADIUS * context.unit)),
  );
}
