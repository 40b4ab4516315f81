import { memo, useMemo } from 'react';
import { useStore } from 'zustand';
import { PaperPattern } from '../../components/notes/PaperPattern';
import { SvgNodes } from '../../components/notes/SvgNodes';
import {
  describeBlockBackground,
  describeBlockForegrounds,
} from '../../domain/notes/blockDescription';
import type { InsertedBlock, PaperSettings, Tape } from '../../domain/notes/noteModels';
import { PAGE_PALETTES, type PagePalette } from '../../domain/notes/noteStyles';
import { describeTape } from '../../domain/notes/pageDescription';
import { applyEdit, type PageElements } from '../../domain/notes/pageElements';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { InkLayers } from './InkLayers';
import { PageSvg, type PageSvgFrame } from './PageSvg';
import { SelectionLayer } from './SelectionLayer';

interface BlockLayerProps {
  blocks: readonly InsertedBlock[];
  frame: PageSvgFrame;
}

const PaperLayer = memo(function PaperLayer({
  blocks,
  frame,
  ...settings
}: BlockLayerProps & PaperSettings) {
  if (settings.paper === 'plain' && blocks.length === 0) return null;
  const palette = PAGE_PALETTES[settings.background];
  return (
    <PageSvg frame={frame}>
      <PaperPattern {...settings} />
      <SvgNodes nodes={blocks.map((block) => describeBlockBackground(block, palette))} />
    </PageSvg>
  );
});

/** The text is drawn as vectors at the current zoom, so it is as sharp as the ink. */
const BlockLayer = memo(function BlockLayer({
  blocks,
  frame,
  palette,
}: BlockLayerProps & { palette: PagePalette }) {
  const content = useMemo(
    () => <SvgNodes nodes={describeBlockForegrounds(blocks, palette, 'full')} />,
    [blocks, palette],
  );
  if (blocks.length === 0) return null;
  return (
    <PageSvg frame={frame} testID="block-content">
      {content}
    </PageSvg>
  );
});

interface TapeLayerProps {
  tapes: readonly Tape[];
  frame: PageSvgFrame;
  palette: PagePalette;
  canvas: NoteCanvasStore;
}

const TapeLayer = memo(function TapeLayer({ tapes, frame, palette, canvas }: TapeLayerProps) {
  const liftedTapeIds = useStore(canvas, (state) => state.liftedTapeIds);
  if (tapes.length === 0) return null;
  return (
    <PageSvg frame={frame} testID="tapes">
      <SvgNodes
        nodes={tapes.map((tape) => describeTape(tape, palette, liftedTapeIds.has(tape.id)))}
      />
    </PageSvg>
  );
});

interface PageLayersProps extends PaperSettings {
  elements: PageElements;
  frame: PageSvgFrame;
  canvas: NoteCanvasStore;
}

/** The parts of `describePage`, in its order. A selection that is being dragged lies above them. */
export const PageLayers = memo(function PageLayers({
  elements,
  frame,
  canvas,
  ...settings
}: PageLayersProps) {
  const dragged = useStore(canvas, (state) => (state.selectionTransform ? state.selection : null));
  const { batches, blocks, tapes } = useMemo(
    () => (dragged ? applyEdit(elements, { removed: dragged.items }) : elements),
    [elements, dragged],
  );
  const palette = PAGE_PALETTES[settings.background];
  const layerProps = { frame, palette, canvas };
  return (
    <>
      <PaperLayer {...settings} blocks={blocks} frame={frame} />
      <InkLayers {...layerProps} batches={batches} tool="highlighter" />
      <BlockLayer blocks={blocks} frame={frame} palette={palette} />
      <InkLayers {...layerProps} batches={batches} tool="pen" />
      <TapeLayer {...layerProps} tapes={tapes} />
      {dragged && <SelectionLayer {...layerProps} selection={dragged} />}
    </>
  );
});
