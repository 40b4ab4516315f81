import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SvgNodes } from '../../components/notes/SvgNodes';
import { expandBounds } from '../../domain/geometry';
import { mergeStrokePaths } from '../../domain/notes/inkDescription';
import type { PagePalette } from '../../domain/notes/noteStyles';
import { describeScene } from '../../domain/notes/pageDescription';
import { IDENTITY_TRANSFORM } from '../../domain/notes/selectionTransform';
import type { Selection } from '../../stores/notes/canvasState';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { cropFrame, PageSvg, type PageSvgFrame } from './PageSvg';

/** In page units. Under full pressure a stroke is wider than its bounds. */
const INK_MARGIN = 8;

interface SelectionLayerProps {
  selection: Selection;
  frame: PageSvgFrame;
  palette: PagePalette;
  canvas: NoteCanvasStore;
}

/** Drawn once. A drag changes only the view's transform, so its cost is the same for any selection. */
export function SelectionLayer({ selection, frame, palette, canvas }: SelectionLayerProps) {
  const { x, y, scale } = useStore(
    canvas,
    (state) => state.selectionTransform ?? IDENTITY_TRANSFORM,
  );
  const picture = useMemo(() => {
    const { strokes, blocks, tapes } = selection.items;
    const croppedFrame = cropFrame(frame, expandBounds(selection.bounds, INK_MARGIN));
    const inkPaths = mergeStrokePaths(strokes, 'full');
    return (
      croppedFrame && (
        <PageSvg frame={croppedFrame} testID="dragged-selection">
          <SvgNodes nodes={describeScene({ detail: 'full', inkPaths, blocks, tapes }, palette)} />
        </PageSvg>
      )
    );
  }, [selection, frame, palette]);
  const originX = frame.left + (selection.bounds.left - frame.region.x) * frame.scale;
  const originY = frame.top + (selection.bounds.top - frame.region.y) * frame.scale;
  const transform = [
    { translateX: x * frame.scale + originX * (1 - scale) },
    { translateY: y * frame.scale + originY * (1 - scale) },
    { scale },
  ];
  return (
    <View style={{ position: 'absolute', inset: 0, transformOrigin: 'top left', transform }}>
      {picture}
    </View>
  );
}
