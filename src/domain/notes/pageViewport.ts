import clamp from 'lodash/clamp';
import { measureDistance, type Bounds, type Point, type Size } from '../geometry';
import { PAGE_HEIGHT, PAGE_WIDTH } from './noteModels';
import { calculateFitScale } from '../concepts/zoom';

/** The space around the page, in dp. */
const PAGE_MARGIN = 12;
export const MAX_ZOOM = 5;

/** Independent of the canvas size, so rotation keeps the same part of the page in view. */
export interface Viewport {
  /** 1 fits the whole page. */
  zoom: number;
  /** The page point at the centre of the canvas. */
  center: Point;
}

/** Maps page units to canvas dp: `x` and `y` locate the page's top left corner. */
export interface PageTransform extends Point {
  scale: number;
}

/** A rectangle in page units. */
export type PageRegion = Point & Size;

export const WHOLE_PAGE: PageRegion = { x: 0, y: 0, width: PAGE_WIDTH, height: PAGE_HEIGHT };
export const FITTED_VIEWPORT: Viewport = {
  zoom: 1,
  center: { x: PAGE_WIDTH / 2, y: PAGE_HEIGHT / 2 },
};

/** Returns the dp per page unit at zoom 1. */
function calculateBaseScale({ width, height }: Size): number {
  const subtractMargins = (length: number) => Math.max(1, length - 2 * PAGE_MARGIN);
  const innerSize = { width: subtractMargins(width), height: subtractMargins(height) };
  return calculateFitScale(WHOLE_PAGE, innerSize);
}

/** Centres a page that fits along this axis, and keeps a larger one against the canvas edges. */
function calculateOffset(canvasLength: number, pageLength: number, centerOffset: number): number {
  const minOffset = canvasLength - pageLength - PAGE_MARGIN;
  if (minOffset >= PAGE_MARGIN) return (canvasLength - pageLength) / 2;
  return clamp(canvasLength / 2 - centerOffset, minOffset, PAGE_MARGIN);
}

export function calculateTransform({ zoom, center }: Viewport, canvas: Size): PageTransform {
  const scale = calculateBaseScale(canvas) * zoom;
  return {
    scale,
    x: calculateOffset(canvas.width, PAGE_WIDTH * scale, center.x * scale),
    y: calculateOffset(canvas.height, PAGE_HEIGHT * scale, center.y * scale),
  };
}

export function toPagePoint(canvasPoint: Point, { x, y, scale }: PageTransform): Point {
  return { x: (canvasPoint.x - x) / scale, y: (canvasPoint.y - y) / scale };
}

export function isOnPage({ x, y }: Point): boolean {
  return x >= 0 && x <= PAGE_WIDTH && y >= 0 && y <= PAGE_HEIGHT;
}

export function getVisibleRegion(transform: PageTransform, canvas: Size): PageRegion {
  const start = toPagePoint({ x: 0, y: 0 }, transform);
  const end = toPagePoint({ x: canvas.width, y: canvas.height }, transform);
  const x = Math.max(0, start.x);
  const y = Math.max(0, start.y);
  return { x, y, width: Math.min(PAGE_WIDTH, end.x) - x, height: Math.min(PAGE_HEIGHT, end.y) - y };
}

/**
 * Returns the part of `region` that covers `bounds`, in whole tiles of `tileSize` counted from the
 * corner of `region`. Returns null when they do not overlap.
 */
export function cropRegion(
  region: PageRegion,
  bounds: Bounds,
  tileSize: number,
): PageRegion | null {
  const roundDown = (offset: number) => Math.max(0, Math.floor(offset / tileSize) * tileSize);
  const roundUp = (offset: number) => Math.ceil(offset / tileSize) * tileSize;
  const left = roundDown(bounds.left - region.x);
  const top = roundDown(bounds.top - region.y);
  const width = Math.min(region.width, roundUp(bounds.right - region.x)) - left;
  const height = Math.min(region.height, roundUp(bounds.bottom - region.y)) - top;
  return width > 0 && height > 0 ? { x: region.x + left, y: region.y + top, width, height } : null;
}

/** Returns a view of the page's top left corner that fills the canvas width, at least 1.5 times the fit. */
export function getWritingViewport(canvas: Size): Viewport {
  const widthZoom = (canvas.width - 2 * PAGE_MARGIN) / PAGE_WIDTH / calculateBaseScale(canvas);
  return { zoom: clamp(widthZoom, 1.5, MAX_ZOOM), center: { x: 0, y: 0 } };
}

export type FingerPair = readonly [Point, Point];

function getMidpoint([first, second]: FingerPair): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns `viewport` after two fingers move from `start` to `end`, with the page following them. */
export function applyPinch(
  viewport: Viewport,
  canvas: Size,
  start: FingerPair,
  end: FingerPair,
): Viewport {
  const anchor = toPagePoint(getMidpoint(start), calculateTransform(viewport, canvas));
  const spanRatio = measureDistance(...end) / Math.max(1, measureDistance(...start));
  const zoom = clamp(viewport.zoom * spanRatio, 1, MAX_ZOOM);
  const scale = calculateBaseScale(canvas) * zoom;
  const focus = getMidpoint(end);
  return {
    zoom,
    center: {
      x: anchor.x + (canvas.width / 2 - focus.x) / scale,
      y: anchor.y + (canvas.height / 2 - focus.y) / scale,
    },
  };
}
