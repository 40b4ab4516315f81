import clamp from 'lodash/clamp';
import type { Bounds, Point } from '../geometry';
import { PAGE_HEIGHT, PAGE_WIDTH, type Frame, type Stroke } from './noteModels';
import type { PageItems } from './pageElements';
import { encodePoint, parseStrokePoints, roundCoordinate } from './strokeGeometry';
import { createStroke, translateStroke } from './strokes';

// In page units.
const MIN_SELECTION_LENGTH = 24;
const MIN_BLOCK_WIDTH = 200;
const MIN_STROKE_WIDTH = 0.5;
const MIN_FRAME_LENGTH = 1;

/** Scales a selection about the top left corner of its bounds, and then moves it by `x` and `y`. */
export interface SelectionTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: SelectionTransform = { x: 0, y: 0, scale: 1 };

/** Returns a move by `offset` that takes no part of `bounds` further off the page. */
export function calculateMove(bounds: Bounds, offset: Point): SelectionTransform {
  const limitOffset = (value: number, min: number, max: number) =>
    roundCoordinate(clamp(value, Math.min(0, min), Math.max(0, max)));
  return {
    x: limitOffset(offset.x, -bounds.left, PAGE_WIDTH - bounds.right),
    y: limitOffset(offset.y, -bounds.top, PAGE_HEIGHT - bounds.bottom),
    scale: 1,
  };
}

/** Returns the resize for a drag of the bottom right corner by `offset`. It keeps the proportions. */
export function calculateResize(
  items: PageItems,
  bounds: Bounds,
  offset: Point,
): SelectionTransform {
  const width = bounds.right - bounds.left;
  const height = bounds.bottom - bounds.top;
  const scale = 1 + (offset.x * width + offset.y * height) / (width ** 2 + height ** 2);
  const minScale = Math.max(
    MIN_SELECTION_LENGTH / Math.max(width, height),
    ...items.blocks.map((block) => MIN_BLOCK_WIDTH / block.w),
  );
  const maxScale = Math.min(
    (PAGE_WIDTH - bounds.left) / width,
    (PAGE_HEIGHT - bounds.top) / height,
  );
  return { x: 0, y: 0, scale: clamp(scale, Math.min(1, minScale), Math.max(1, maxScale)) };
}

export function transformBounds(bounds: Bounds, { x, y, scale }: SelectionTransform): Bounds {
  const left = bounds.left + x;
  const top = bounds.top + y;
  const right = left + (bounds.right - bounds.left) * scale;
  return { left, top, right, bottom: top + (bounds.bottom - bounds.top) * scale };
}

/** `bounds` are those of `items`. */
export function transformItems(
  items: PageItems,
  bounds: Bounds,
  transform: SelectionTransform,
): PageItems {
  const { scale } = transform;
  const transformPoint = ({ x, y }: Point) => ({
    x: roundCoordinate(bounds.left + (x - bounds.left) * scale + transform.x),
    y: roundCoordinate(bounds.top + (y - bounds.top) * scale + transform.y),
  });
  const scaleLength = (length: number, minLength: number) =>
    scale === 1 ? length : Math.max(minLength, roundCoordinate(length * scale));

  const transformFrame = <Item extends Frame>(item: Item): Item => ({
    ...item,
    ...transformPoint(item),
    w: scaleLength(item.w, MIN_FRAME_LENGTH),
    h: scaleLength(item.h, MIN_FRAME_LENGTH),
  });

  function transformStroke(stroke: Stroke): Stroke {
    if (scale === 1) return translateStroke(stroke, transform);
    const points = parseStrokePoints(stroke).flatMap((point) =>
      encodePoint({ ...transformPoint(point), pressure: point.pressure }),
    );
    return createStroke({ ...stroke, width: scaleLength(stroke.width, MIN_STROKE_WIDTH), points });
  }

  return {
    strokes: items.strokes.map(transformStroke),
    blocks: items.blocks.map(transformFrame),
    tapes: items.tapes.map(transformFrame),
  };
}
