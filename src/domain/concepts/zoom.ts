import type { Point, Size } from '../geometry';

// Every point in this file is relative to the centre of the viewport.

/** `x` and `y` are the offset of the content's centre. A `zoom` of 1 fits the viewport. */
export interface ZoomTransform extends Point {
  zoom: number;
}

export interface ZoomBounds {
  viewport: Size;
  /** The size of the content at zoom 1. */
  fittedContent: Size;
  maxZoom: number;
}

/** A transform whose `x` and `y` are fractions of the fitted size, so that it outlasts a rotation. */
type RelativeTransform = ZoomTransform;

export const FITTED_TRANSFORM: ZoomTransform = { zoom: 1, x: 0, y: 0 };

/** Returns the largest scale at which all of `content` is inside `viewport`. */
export function calculateFitScale(content: Size, viewport: Size): number {
  return Math.min(viewport.width / content.width, viewport.height / content.height);
}

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const limit = (contentLength - viewportLength) / 2;
  return limit > 0 ? Math.min(limit, Math.max(-limit, offset)) : 0;
}

/** Stops each edge of the content at the viewport's edge, and centres an axis that fits. */
export function clampTransform({ zoom, x, y }: ZoomTransform, bounds: ZoomBounds): ZoomTransform {
  'worklet';
  const { fittedContent, viewport } = bounds;
  return {
    zoom,
    x: clampOffset(x, fittedContent.width * zoom, viewport.width),
    y: clampOffset(y, fittedContent.height * zoom, viewport.height),
  };
}

/** Multiplies the zoom by `factor`. The content under `focalPoint` stays there, within bounds. */
export function zoomAboutPoint(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const zoom = Math.min(bounds.maxZoom, Math.max(1, transform.zoom * factor));
  const appliedFactor = zoom / transform.zoom;
  const x = focalPoint.x + (transform.x - focalPoint.x) * appliedFactor;
  const y = focalPoint.y + (transform.y - focalPoint.y) * appliedFactor;
  return clampTransform({ zoom, x, y }, bounds);
}

export function toRelativeTransform(
  { zoom, x, y }: ZoomTransform,
  { fittedContent }: ZoomBounds,
): RelativeTransform {
  'worklet';
  return { zoom, x: x / fittedContent.width, y: y / fittedContent.height };
}

export function toAbsoluteTransform(
  { zoom, x, y }: RelativeTransform,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const { width, height } = bounds.fittedContent;
  return clampTransform(
    { zoom: Math.min(zoom, bounds.maxZoom), x: x * width, y: y * height },
    bounds,
  );
}
