import clamp from 'lodash/clamp';
import { measureDistance, type Bounds, type Point, type Size } from '../geometry';
import { PAGE_HEIGHT, PAGE_WIDTH } from './noteModels';
import { calculateFitScale } from '../concepts/zoom';

/** The space around the page, in dp. */
const PAGE_MARGIN = 12;
export const MAX_ZOOM = 5;
const MIN_WRITING_ZOOM = 1.2;
const PORTRAIT_WRITING_ZOOM = 1.5;

/** In dp beyond the page's edge. */
const PAGE_TURN_DISTANCE = 110;
const MAX_PAGE_TURN_SPAN_RATIO = 1.3;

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

/** A rectangle in canvas dp. */
export type CanvasFrame = Size & { left: number; top: number };

export function toCanvasFrame(bounds: Bounds, { x, y, scale }: PageTransform): CanvasFrame {
  return {
    left: x + bounds.left * scale,
    top: y + bounds.top * scale,
    width: (bounds.right - bounds.left) * scale,
    height: (bounds.bottom - bounds.top) * scale,
  };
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

function calculateWidthZoom(canvas: Size): number {
  return (canvas.width - 2 * PAGE_MARGIN) / PAGE_WIDTH / calculateBaseScale(canvas);
}

/**
 * Returns a view of the page's top left corner. The page fills the canvas width, or is enlarged
 * further where the whole page nearly fills it already, as in portrait.
 */
export function getWritingViewport(canvas: Size): Viewport {
  const widthZoom = calculateWidthZoom(canvas);
  const zoom = widthZoom < MIN_WRITING_ZOOM ? PORTRAIT_WRITING_ZOOM : Math.min(widthZoom, MAX_ZOOM);
  return { zoom, center: { x: 0, y: 0 } };
}

/** Returns `viewport` if it shows all of `bounds`, otherwise one that shows them from their top. */
export function revealBounds(viewport: Viewport, canvas: Size, bounds: Bounds): Viewport {
  const { x, y, width, height } = getVisibleRegion(calculateTransform(viewport, canvas), canvas);
  const isVisible =
    bounds.left >= x && bounds.right <= x + width && bounds.top >= y && bounds.bottom <= y + height;
  if (isVisible) return viewport;
  const isTooWide = bounds.right - bounds.left > width;
  const zoom = isTooWide ? Math.max(1, calculateWidthZoom(canvas)) : viewport.zoom;
  const halfHeight = (canvas.height / 2 - PAGE_MARGIN) / (calculateBaseScale(canvas) * zoom);
  const centerY = Math.min((bounds.top + bounds.bottom) / 2, bounds.top + halfHeight);
  return { zoom, center: { x: (bounds.left + bounds.right) / 2, y: centerY } };
}

export type FingerPair = readonly [Point, Point];

function getMidpoint([first, second]: FingerPair): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function measureSpanRatio(start: FingerPair, end: FingerPair): number {
  return measureDistance(...end) / Math.max(1, measureDistance(...start));
}

/** Returns `viewport` after two fingers move from `start` to `end`, with the page following them. */
export function applyPinch(
  viewport: Viewport,
  canvas: Size,
  start: FingerPair,
  end: FingerPair,
): Viewport {
  const anchor = toPagePoint(getMidpoint(start), calculateTransform(viewport, canvas));
  const zoom = clamp(viewport.zoom * measureSpanRatio(start, end), 1, MAX_ZOOM);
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

/**
 * Returns 1 or -1 when two fingers have pulled the page past its edge towards the next or the
 * previous page, and otherwise 0. A gesture that zooms turns no page.
 */
export function detectPageTurn(
  viewport: Viewport,
  canvas: Size,
  start: FingerPair,
  end: FingerPair,
): -1 | 0 | 1 {
  const spanRatio = measureSpanRatio(start, end);
  if (Math.max(spanRatio, 1 / spanRatio) > MAX_PAGE_TURN_SPAN_RATIO) return 0;
  const anchor = toPagePoint(getMidpoint(start), calculateTransform(viewport, canvas));
  const { x, y, scale } = calculateTransform(applyPinch(viewport, canvas, start, end), canvas);
  const focus = getMidpoint(end);
  const overscrollX = focus.x - (x + anchor.x * scale);
  const overscrollY = focus.y - (y + anchor.y * scale);
  const overscroll = Math.abs(overscrollX) > Math.abs(overscrollY) ? overscrollX : overscrollY;
  if (Math.abs(overscroll) < PAGE_TURN_DISTANCE) return 0;
  return overscroll < 0 ? 1 : -1;
}
