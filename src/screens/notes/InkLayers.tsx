import { memo } from 'react';
import { useStore } from 'zustand';
import { SvgNodes } from '../../components/notes/SvgNodes';
import { describeInk, mergeStrokePaths, toInkPath } from '../../domain/notes/inkDescription';
import type { StrokeShape, StrokeTool } from '../../domain/notes/noteModels';
import type { PagePalette } from '../../domain/notes/noteStyles';
import type { StrokeBatch } from '../../domain/notes/pageElements';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { cropFrame, PageSvg, type PageSvgFrame } from './PageSvg';

interface LayerProps {
  tool: StrokeTool;
  frame: PageSvgFrame;
  palette: PagePalette;
}

const SegmentPath = memo(function SegmentPath({
  segment,
  palette,
}: {
  segment: StrokeShape;
  palette: PagePalette;
}) {
  return <SvgNodes nodes={[describeInk(toInkPath(segment), palette, 'full')]} />;
});

/**
 * The only component that renders for each sample of a stroke. It is cropped to the stroke, because
 * Android allocates a new bitmap of the `<Svg>`'s size for each change.
 */
function ActiveLayer({ tool, frame, palette, canvas }: LayerProps & { canvas: NoteCanvasStore }) {
  const stroke = useStore(canvas, ({ activeStroke }) =>
    activeStroke?.segments[0]?.tool === tool ? activeStroke : null,
  );
  const strokeFrame = stroke && cropFrame(frame, stroke.bounds);
  if (!strokeFrame) return null;
  return (
    <PageSvg frame={strokeFrame} testID="active-stroke">
      {stroke.segments.map((segment, index) => (
        <SegmentPath key={index} segment={segment} palette={palette} />
      ))}
    </PageSvg>
  );
}

const BatchPaths = memo(function BatchPaths({
  batch,
  tool,
  palette,
}: Omit<LayerProps, 'frame'> & { batch: StrokeBatch }) {
  const strokes = batch.strokes.filter((stroke) => stroke.tool === tool);
  return (
    <SvgNodes
      nodes={mergeStrokePaths(strokes, 'full').map((ink) => describeInk(ink, palette, 'full'))}
    />
  );
});

type FinishedLayerProps = LayerProps & { batches: readonly StrokeBatch[] };

function FinishedLayer({ tool, frame, palette, batches }: FinishedLayerProps) {
  if (!batches.some((batch) => batch.strokes.some((stroke) => stroke.tool === tool))) return null;
  return (
    <PageSvg frame={frame} testID={`${tool}-strokes`}>
      {batches.map((batch) => (
        <BatchPaths key={batch.key} batch={batch} tool={tool} palette={palette} />
      ))}
    </PageSvg>
  );
}

/**
 * Draws the strokes of `tool`. A device repaints a whole `<Svg>` when any path in it changes, so the
 * last batch and the stroke in progress each have their own.
 */
export const InkLayers = memo(function InkLayers({
  batches,
  canvas,
  ...layerProps
}: FinishedLayerProps & { canvas: NoteCanvasStore }) {
  return (
    <>
      <FinishedLayer {...layerProps} batches={batches.slice(0, -1)} />
      <FinishedLayer {...layerProps} batches={batches.slice(-1)} />
      <ActiveLayer {...layerProps} canvas={canvas} />
    </>
  );
});
