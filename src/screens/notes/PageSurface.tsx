import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';
import { RAISED_SHADOW } from '../../constants/layout';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import type { Size } from '../../domain/geometry';
import { PAGE_HEIGHT, PAGE_WIDTH, type Note } from '../../domain/notes/noteModels';
import type { PageElements } from '../../domain/notes/pageElements';
import { calculateTransform, type Viewport } from '../../domain/notes/pageViewport';
import { t } from '../../localization/translate';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { PageLayers } from './PageLayers';
import { useCanvasGesture } from './useCanvasGesture';
import { useIncrementalBatches } from './useIncrementalBatches';

const REDRAW_DELAY_MS = 80;

/** Follows `viewport` once it stops changing. Until then a pinch scales the layers as drawn. */
function useSettledViewport(viewport: Viewport): Viewport {
  const [settledViewport, setSettledViewport] = useState(viewport);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledViewport(viewport), REDRAW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [viewport]);
  return settledViewport;
}

interface PageSurfaceProps extends Pick<Note, 'paper' | 'background'> {
  elements: PageElements;
  canvas: NoteCanvasStore;
  size: Size;
}

/** Displays the page within the canvas, and receives the pointer input. */
export function PageSurface({ paper, background, elements, canvas, size }: PageSurfaceProps) {
  const gesture = useCanvasGesture(canvas.getState().arbiter);
  const viewport = useStore(canvas, (state) => state.viewport);
  const settledViewport = useSettledViewport(viewport);
  const { mountedBatches, isComplete } = useIncrementalBatches(elements.batches);

  const current = calculateTransform(viewport, size);
  const settled = calculateTransform(settledViewport, size);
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
        {/* Hidden while the batches mount, because each would repaint all the earlier ones. */}
        <View style={[StyleSheet.absoluteFill, !isComplete && styles.hidden]}>
          <PageLayers
            paper={paper}
            background={background}
            batches={mountedBatches}
            blocks={elements.blocks}
            viewport={settledViewport}
            size={size}
            canvas={canvas}
          />
        </View>
      </View>
      {isComplete ? (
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
      ) : (
        <ActivityIndicator
          size="large"
          aria-label={t('common.loading')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: 0, transformOrigin: 'top left', pointerEvents: 'none' },
  page: { position: 'absolute', borderWidth: 1 },
  hidden: { display: 'none' },
});
