import { STORED_COLORS, type PenColor } from '../../domain/notes/noteStyles';
import { copyItems } from '../../domain/notes/pageElements';
import { calculateMove, transformItems } from '../../domain/notes/selectionTransform';
import type { DragContext, Selection } from './canvasState';
import { createSelection, replaceSelection } from './selectionDrags';

/** In page units. */
const DUPLICATE_OFFSET = { x: 24, y: 24 };

export function duplicateSelection(context: DragContext, { items, bounds }: Selection): void {
  const movedItems = transformItems(items, bounds, calculateMove(bounds, DUPLICATE_OFFSET));
  const added = copyItems(movedItems, context.getElements(), context.createId);
  if (context.commitEdit({ added })) context.showState({ selection: createSelection(added) });
}

/** The highlighter has only one colour, which it keeps. */
export function recolorSelection(
  context: DragContext,
  selection: Selection,
  penColor: PenColor,
): void {
  const color = STORED_COLORS[penColor];
  const { items } = selection;
  if (!items.strokes.some((stroke) => stroke.tool === 'pen' && stroke.color !== color)) return;
  const strokes = items.strokes.map((stroke) =>
    stroke.tool === 'pen' ? { ...stroke, color } : stroke,
  );
  replaceSelection(context, selection, { ...items, strokes });
}

export function deleteSelection(context: DragContext, { items }: Selection): void {
  context.commitEdit({ removed: items });
}
