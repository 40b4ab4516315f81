import { FONT_FAMILIES } from '../../constants/typography';
import { areBoundsOverlapping } from '../geometry';
import type { BlockDrawing, BlockFont, TextLine } from './blockDrawing';
import type { PageDetail } from './inkDescription';
import { getFrameBounds, PAGE_HEIGHT, PAGE_WIDTH, type InsertedBlock } from './noteModels';
import type { PagePalette } from './noteStyles';
import { createNode, parseMarkup, type SvgNode } from './svgNodes';

const BLOCK_RADIUS = 14;
const FIGURE_RADIUS = 8;
/** Each cover nests a clip, so a pile of blocks would otherwise take quadratic time to draw. */
const MAX_COVER_COUNT = 8;

export const BLOCK_FONT_FAMILIES: Record<BlockFont, string> = {
  medium: FONT_FAMILIES.pretendard.medium,
  bold: FONT_FAMILIES.pretendard.bold,
  version1Medium: FONT_FAMILIES.jakarta.medium,
  version1Bold: FONT_FAMILIES.jakarta.bold,
  version1Title: FONT_FAMILIES.jua.medium,
};

function buildCellPath(cells: BlockDrawing['cells']): string {
  return cells
    .map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`)
    .join('');
}

/** Places `children`, which are in the units of the block's drawing, on the page. */
function positionNodes({ x, y, w, drawing }: InsertedBlock, children: SvgNode[]): SvgNode {
  return createNode(
    'g',
    { transform: `translate(${x} ${y}) scale(${w / drawing.width})` },
    children,
  );
}

/** The part of a block that lies under the highlighter. */
export function describeBlockBackground(block: InsertedBlock, palette: PagePalette): SvgNode {
  const { width, height, cells, figures } = block.drawing;
  const headerCells = cells.filter((cell) => cell.isHeader);
  return positionNodes(block, [
    createNode('rect', {
      width,
      height,
      rx: BLOCK_RADIUS,
      fill: palette.block,
      stroke: palette.blockBorder,
      'stroke-width': 1.5,
    }),
    ...figures.map(({ scale, markup, ...frame }) =>
      createNode('rect', { ...frame, rx: FIGURE_RADIUS, fill: palette.figure }),
    ),
    ...(headerCells.length > 0
      ? [createNode('path', { d: buildCellPath(headerCells), fill: palette.tableHeader })]
      : []),
  ]);
}

function describeTextLine({ x, y, fontSize, runs }: TextLine, palette: PagePalette): SvgNode {
  const spans = runs.map(({ text, font, isKeyTerm }) => {
    const fill = isKeyTerm ? palette.keyTerm : palette.ink.black;
    return createNode('tspan', { 'font-family': BLOCK_FONT_FAMILIES[font], fill }, [text]);
  });
  return createNode('text', { x, y, 'font-size': fontSize }, spans);
}

function describeTextBars(lines: readonly TextLine[], palette: PagePalette): SvgNode {
  return createNode('path', {
    d: lines.map(({ x, y, width, fontSize }) => `M${x} ${y - fontSize / 3}h${width}`).join(''),
    fill: 'none',
    stroke: palette.ink.black,
    'stroke-opacity': 0.4,
    'stroke-width': 8,
  });
}

function describeFigure(figure: BlockDrawing['figures'][number], clipId: string): SvgNode {
  const { scale, markup, ...frame } = figure;
  const transform = `translate(${frame.x} ${frame.y}) scale(${scale})`;
  return clipNode(
    clipId,
    createNode('rect', frame),
    createNode('g', { transform }, parseMarkup(markup)),
  );
}

function clipNode(id: string, shape: SvgNode, node: SvgNode): SvgNode {
  return createNode('g', {}, [
    createNode('defs', {}, [createNode('clipPath', { id }, [shape])]),
    createNode('g', { 'clip-path': `url(#${id})` }, [node]),
  ]);
}

function describeBlockForeground(
  block: InsertedBlock,
  coveringBlocks: readonly InsertedBlock[],
  palette: PagePalette,
  detail: PageDetail,
): SvgNode {
  const { lines, cells, figures } = block.drawing;
  const rules = { d: buildCellPath(cells), fill: 'none', stroke: palette.tableRule };
  const content = positionNodes(block, [
    ...figures.map((figure, index) => describeFigure(figure, `${block.id}-figure-${index}`)),
    ...(cells.length > 0 ? [createNode('path', rules)] : []),
    ...(detail === 'full'
      ? lines.map((line) => describeTextLine(line, palette))
      : [describeTextBars(lines, palette)]),
  ]);
  return coveringBlocks.reduce((node, { id, x, y, w, h }) => {
    // The page clockwise and the cover anticlockwise, which leaves a hole under either fill rule.
    const d = `M0 0H${PAGE_WIDTH}V${PAGE_HEIGHT}H0zM${x} ${y}v${h}h${w}v${-h}z`;
    return clipNode(`${block.id}-under-${id}`, createNode('path', { d }), node);
  }, content);
}

/** The parts of `blocks` that lie over the highlighter, without what a later block covers. */
export function describeBlockForegrounds(
  blocks: readonly InsertedBlock[],
  palette: PagePalette,
  detail: PageDetail,
): SvgNode[] {
  return blocks.map((block, index) => {
    const coveringBlocks = blocks
      .slice(index + 1)
      .filter((other) => areBoundsOverlapping(getFrameBounds(block), getFrameBounds(other)));
    return describeBlockForeground(block, coveringBlocks.slice(-MAX_COVER_COUNT), palette, detail);
  });
}
