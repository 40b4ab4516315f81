import { STORED_COLORS, STROKE_WIDTHS } from '../../domain/notes/noteStyles';
import { isOnPage } from '../../domain/notes/pageViewport';
import type { Drag } from '../../domain/notes/pointerArbiter';
import { findFrameAt } from '../../domain/notes/selection';
import type { StrokePoint } from '../../domain/notes/strokeGeometry';
import type { CanvasState, DragContext } from './canvasState';
import { interceptTap, startStrokeDrag, startTapeDrag } from './drawingDrags';
import { startEraserDrag } from './eraserDrag';
import type { NoteToolState } from './noteToolStore';
import { startBlockGripDrag, startLassoDrag, startSelectionDrag } from './selectionDrags';

function startMarkingDrag(
  context: DragContext,
  point: StrokePoint,
  tools: NoteToolState,
): Drag | null {
  const { tool, penColor, penSize } = tools;
  if (tool === 'eraser') return startEraserDrag(context, point, tools.eraserMode);
  if (tool === 'lasso') return startLassoDrag(context, point);
  if (!isOnPage(point)) return null;
  const width = STROKE_WIDTHS[tool][penSize];
  if (tool === 'tape') return startTapeDrag(context, point, width);
  return startStrokeDrag(context, point, {
    tool,
    color: STORED_COLORS[tool === 'pen' ? penColor : tool],
    width,
  });
}

/**
 * Returns what a pointer that lands at `point` does. One that cannot write, a finger under palm
 * rejection, can still move a selection or a block and lift a tape.
 */
export function startToolDrag(
  context: DragContext,
  point: StrokePoint,
  canWrite: boolean,
  tools: NoteToolState,
  { selection, liftedTapeIds }: CanvasState,
): Drag | null {
  if (tools.tool === 'lasso') {
    const drag =
      (selection && startSelectionDrag(context, point, selection)) ??
      startBlockGripDrag(context, point);
    if (drag) return drag;
  }
  const drag = canWrite ? startMarkingDrag(context, point, tools) : null;
  const tape = findFrameAt(context.getElements().tapes, point);
  // A tap of the eraser removes a tape, and a tap of the lasso selects it.
  if (!tape || (canWrite && (tools.tool === 'eraser' || tools.tool === 'lasso'))) return drag;
  return interceptTap(context, point, drag, () => {
    const tapeIds = new Set(liftedTapeIds);
    if (!tapeIds.delete(tape.id)) tapeIds.add(tape.id);
    context.showState({ liftedTapeIds: tapeIds });
  });
}
