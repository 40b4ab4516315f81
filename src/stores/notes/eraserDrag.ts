import difference from 'lodash/difference';
import { expandBounds, isPointInBounds, type Point } from '../../domain/geometry';
import { getFrameBounds, type Stroke, type Tape } from '../../domain/notes/noteModels';
import type { Drag } from '../../domain/notes/pointerArbiter';
import { createSweepTest } from '../../domain/notes/strokeGeometry';
import { createStroke, cutStroke } from '../../domain/notes/strokes';
import type { DragContext } from './canvasState';
import type { EraserMode } from './noteToolStore';

/** In dp, so that zooming in makes the eraser more precise. */
export const ERASER_RADIUS = 10;

/** The stroke eraser removes whole strokes and tapes. The partial one cuts strokes and leaves tape. */
export function startEraserDrag(context: DragContext, start: Point, mode: EraserMode): Drag {
  const radius = ERASER_RADIUS * context.unit;
  let removedStrokes: Stroke[] = [];
  let removedTapes: Tape[] = [];
  // The parts that this drag has left so far, which it may cut again.
  let addedStrokes: Stroke[] = [];
  let lastPoint = start;

  /** Returns what remains of `stroke`, or null if it is unchanged. */
  function eraseStroke(stroke: Stroke, point: Point): Stroke[] | null {
    if (mode === 'stroke') return [];
    const parts = cutStroke(stroke, [lastPoint, point], radius);
    return (
      parts?.map((part) => createStroke({ ...part, id: context.createId(), z: stroke.z })) ?? null
    );
  }

  function eraseTo(point: Point) {
    const { batches, tapes } = context.getElements();
    const isTouched = createSweepTest(lastPoint, point, radius);
    const results = batches
      .flatMap((batch) => batch.strokes.filter(isTouched))
      .flatMap((stroke) => {
        const parts = eraseStroke(stroke, point);
        return parts ? [{ stroke, parts }] : [];
      });
    const touchedTapes = tapes.filter(
      (tape) =>
        mode === 'stroke' && isPointInBounds(point, expandBounds(getFrameBounds(tape), radius)),
    );
    lastPoint = point;
    context.showState({ eraserPosition: point });
    if (results.length === 0 && touchedTapes.length === 0) return;

    const erased = results.map(({ stroke }) => stroke);
    const removed = {
      strokes: [...removedStrokes, ...difference(erased, addedStrokes)],
      tapes: [...removedTapes, ...touchedTapes],
    };
    const added = {
      strokes: [...difference(addedStrokes, erased), ...results.flatMap(({ parts }) => parts)],
    };
    if (!context.showDraft({ removed, added })) return;
    removedStrokes = removed.strokes;
    removedTapes = removed.tapes;
    addedStrokes = added.strokes;
  }

  eraseTo(start);
  return {
    move: eraseTo,
    commit() {
      context.commitDraft();
      context.showState({ eraserPosition: null });
    },
    cancel() {
      context.discardDraft();
      context.showState({ eraserPosition: null });
    },
  };
}
