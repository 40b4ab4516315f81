import { memo } from 'react';
import { G } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { SvgNodes } from '../../components/notes/SvgNodes';
import {
  describeInk,
  INK_TRANSFORM,
  mergeStrokePaths,
  toInkPath,
} from '../../domain/notes/inkDescription';
import type { StrokeShape, StrokeTool } from '../../domain/notes/noteModels';
import type { PagePalette } from '../../domain/notes/noteStyles';
import type { StrokeBatch } from '../../domain/notes/pageElements';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { cropFrame, getSubframe, PageSvg, type PageSvgFrame } from './PageSvg';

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

/** The only component that renders for each sample of a stroke. */
function ActiveSegments({ canvas, palette }: { canvas: NoteCanvasStore; palette: PagePalette }) {
  const segments = useStore(canvas, (state) => state.activeStroke?.segments);
  return segments?.map((segment, index) => (
    <SegmentPath key={index} segment={segment} palette={palette} />
  ));
}

/** Cropped to the stroke, because Android allocates a bitmap of the `<Svg>`'s size for each change. */
function ActiveLayer({ tool, frame, palette, canvas }: LayerProps & { canvas: NoteCanvasStore }) {
  const region = useStore(
    canvas,
    useShallow(({ activeStroke }) =>
      activeStroke?.segments[0]?.tool === tool
        ? cropFrame(frame, activeStroke.bounds)?.region
        : undefined,
    ),
  );
  if (!region) return null;
  return (
    <PageSvg frame={getSubframe(frame, region)} testID="active-stroke">
      <G transform={INK_TRANSFORM}>
        <ActiveSegments canvas={canvas} palette={palette} />
      </G>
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
      <G transform={INK_TRANSFORM}>
        {batches.map((batch) => (
          <BatchPaths key={batch.key} batch={batch} tool={tool} palette={palette} />
        ))}
      </G>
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
