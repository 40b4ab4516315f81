import { describeBlockBackground, describeBlockForegrounds } from './blockDescription';
import {
  describeInk,
  INK_TRANSFORM,
  mergeStrokePaths,
  type InkPath,
  type PageDetail,
} from './inkDescription';
import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type InsertedBlock,
  type PaperSettings,
  type StrokeTool,
  type Tape,
} from './noteModels';
import { PAGE_PALETTES, type PagePalette } from './noteStyles';
import type { PageElements } from './pageElements';
import { PAPER_PATTERNS } from './paperPattern';
import { createNode, type SvgNode } from './svgNodes';

// Thumbnails and PDFs draw `describePage`. The editor draws the same parts in the same order, in
// separate layers.

const TAPE_RADIUS = 4;
export const MINIATURE_PATTERN_EMPHASIS = 2.5;

export interface PageScene {
  detail: PageDetail;
  inkPaths: readonly InkPath[];
  blocks: readonly InsertedBlock[];
  tapes: readonly Tape[];
}

export function createScene(
  { batches, blocks, tapes }: PageElements,
  detail: PageDetail,
): PageScene {
  const inkPaths = batches.flatMap((batch) => mergeStrokePaths(batch.strokes, detail));
  return { detail, inkPaths, blocks, tapes };
}

/** `emphasis` multiplies the line width, which keeps a small picture's pattern visible. */
export function describePattern({ paper, background }: PaperSettings, emphasis = 1): SvgNode[] {
  const pattern = PAPER_PATTERNS[paper];
  if (!pattern) return [];
  return [
    createNode('path', {
      d: pattern.path,
      fill: 'none',
      stroke: PAGE_PALETTES[background].pattern,
      'stroke-width': pattern.lineWidth * emphasis,
      'stroke-linecap': 'round',
    }),
  ];
}

/** A lifted tape leaves only its outline. */
export function describeTape(
  { x, y, w, h }: Tape,
  palette: PagePalette,
  isLifted = false,
): SvgNode {
  const frame = { x, y, width: w, height: h, rx: TAPE_RADIUS };
  const outline = {
    fill: 'none',
    stroke: palette.tapeBorder,
    'stroke-width': 1.5,
    'stroke-dasharray': '6 4',
  };
  return createNode('rect', { ...frame, ...(isLifted ? outline : { fill: palette.tape }) });
}

/** The highlighter is opaque and lies under all text and ink, which so keep their own colours. */
export function describeScene(
  { detail, inkPaths, blocks, tapes }: PageScene,
  palette: PagePalette,
) {
  const describeTool = (tool: StrokeTool) =>
    createNode(
      'g',
      { transform: INK_TRANSFORM },
      inkPaths.filter((ink) => ink.tool === tool).map((ink) => describeInk(ink, palette, detail)),
    );
  return [
    ...blocks.map((block) => describeBlockBackground(block, palette)),
    describeTool('highlighter'),
    ...describeBlockForegrounds(blocks, palette, detail),
    describeTool('pen'),
    ...tapes.map((tape) => describeTape(tape, palette)),
  ];
}

/** Returns blank paper while `scene` is undefined. The nodes are in page units. */
export function describePage(settings: PaperSettings, scene: PageScene | undefined): SvgNode[] {
  const palette = PAGE_PALETTES[settings.background];
  return [
    createNode('rect', { width: PAGE_WIDTH, height: PAGE_HEIGHT, fill: palette.page }),
    ...describePattern(settings, scene?.detail === 'full' ? 1 : MINIATURE_PATTERN_EMPHASIS),
    ...(scene ? describeScene(scene, palette) : []),
  ];
}
