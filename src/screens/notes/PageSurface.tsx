import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { RAISED_SHADOW } from '../../constants/layout';
import type { Size } from '../../domain/geometry';
import { PAGE_HEIGHT, PAGE_WIDTH, type PaperSettings } from '../../domain/notes/noteModels';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import type { PageElements } from '../../domain/notes/pageElements';
import { calculateTransform, getVisibleRegion } from '../../domain/notes/pageViewport';
import { t } from '../../localization/translate';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { BlockLabels } from './BlockLabels';
import { PageLayers } from './PageLayers';
import { useCanvasGesture } from './useCanvasGesture';
import { useSettledValue } from './useSettledValue';

const REDRAW_DELAY_MS = 80;

interface PageSurfaceProps extends PaperSettings {
  elements: PageElements;
  canvas: NoteCanvasStore;
  size: Size;
}

/** Displays the page within the canvas, and receives the pointer input. */
export function PageSurface({ paper, background, elements, canvas, size }: PageSurfaceProps) {
  const gesture = useCanvasGesture(canvas.getState().arbiter);
  const viewport = useStore(canvas, (state) => state.viewport);
  // Until the viewport settles, a pinch scales the layers as they were drawn.
  const settledViewport = useSettledValue(viewport, REDRAW_DELAY_MS);
  const settled = useMemo(() => calculateTransform(settledViewport, size), [settledViewport, size]);
  const frame = useMemo(
    () => ({
      region: getVisibleRegion(settled, size),
      scale: settled.scale,
      left: Math.max(0, settled.x),
      top: Math.max(0, settled.y),
    }),
    [settled, size],
  );

  const current = calculateTransform(viewport, size);
  const scale = current.scale / settled.scale;
  const layerTransform = [
    { translateX: current.x - settled.x * scale },
    { translateY: current.y - settled.y * scale },
    { scale },
  ];
  const pageStyle = {
    width: PAGE_WIDTH * settled.scale,
    height: PAGE_HEIGHT * settled.scale,
    left: settled.x,
    top: settled.y,
    backgroundColor: PAGE_PALETTES[background].page,
    borderColor: PAGE_PALETTES[background].pattern,
    // A zoomed page is several screens large, too large to blur a shadow for.
    boxShadow: settledViewport.zoom === 1 ? RAISED_SHADOW : undefined,
  };

  return (
    <>
      <View style={[styles.layers, { transform: layerTransform }]}>
        <View testID="note-page" style={[styles.page, pageStyle]} />
        <PageLayers
          paper={paper}
          background={background}
          elements={elements}
          frame={frame}
          canvas={canvas}
        />
        <BlockLabels blocks={elements.blocks} transform={settled} />
      </View>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          testID="note-input"
          style={StyleSheet.absoluteFill}
          accessible
          role="img"
          aria-label={t('notes.pageLabel', { count: elements.strokeCount })}
        />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: 0, transformOrigin: 'top left', pointerEvents: 'none' },
  page: { position: 'absolute', borderWidth: 1 },
});
