import type { Stroke, StrokeShape, StrokeStyle } from './noteModels';
import { getDisplayColor, type PagePalette } from './noteStyles';
import { decodePoints } from './strokeGeometry';
import { buildStrokePath, PATH_UNITS_PER_PAGE_UNIT } from './strokePaths';
import { createNode, type SvgNode } from './svgNodes';

/** A miniature draws coarse lines of constant width, and bars in place of text. */
export type PageDetail = 'full' | 'miniature';

/** One or more strokes of the same style. */
export interface InkPath extends StrokeStyle {
  path: string;
}

/** In page units. A thinner line would fade in a miniature. */
const MIN_MINIATURE_WIDTH = 5;
/** For the group around ink. A transform on each path would make each a separate paint operation. */
export const INK_TRANSFORM = `scale(${1 / PATH_UNITS_PER_PAGE_UNIT})`;

/** Joins neighbours of the same style, so that the order of the colours is kept. */
export function mergeStrokePaths(strokes: readonly Stroke[], detail: PageDetail): InkPath[] {
  const inkPaths: InkPath[] = [];
  for (const stroke of strokes) {
    const { tool, color, width } = stroke;
    const path = detail === 'full' ? stroke.path : stroke.miniaturePath;
    const last = inkPaths.at(-1);
    if (last?.tool === tool && last.color === color && last.width === width) last.path += path;
    else inkPaths.push({ tool, color, width, path });
  }
  return inkPaths;
}

export function toInkPath({ points, ...style }: StrokeShape): InkPath {
  return { ...style, path: buildStrokePath(style, decodePoints(points)) };
}

/** The node is in path units, so it belongs in a group with INK_TRANSFORM. */
export function describeInk(ink: InkPath, palette: PagePalette, detail: PageDetail): SvgNode {
  const color = getDisplayColor(ink, palette);
  if (detail === 'full' && ink.tool === 'pen')
    return createNode('path', { d: ink.path, fill: color });
  const width = detail === 'full' ? ink.width : Math.max(ink.width, MIN_MINIATURE_WIDTH);
  return createNode('path', {
    d: ink.path,
    fill: 'none',
    stroke: color,
    'stroke-width': width * PATH_UNITS_PER_PAGE_UNIT,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
}
