import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import type { Size } from '../../domain/geometry';
import type { PaperSettings } from '../../domain/notes/noteModels';
import { calculateTransform } from '../../domain/notes/pageViewport';
import { useAppStore } from '../../hooks/useRuntime';
import { ERASER_RADIUS } from '../../stores/notes/eraserDrag';
import { selectCurrentElements } from '../../stores/notes/notebookState';
import type { NotebookStore } from '../../stores/notes/notebookStore';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { CanvasMessage } from './CanvasMessage';
import { LassoOverlay } from './LassoOverlay';
import { PageSurface } from './PageSurface';

interface EraserCursorProps {
  canvas: NoteCanvasStore;
  size: Size;
  color: string;
}

function EraserCursor({ canvas, size, color }: EraserCursorProps) {
  const position = useStore(canvas, (state) => state.eraserPosition);
  const viewport = useStore(canvas, (state) => state.viewport);
  if (!position) return null;
  const { x, y, scale } = calculateTransform(viewport, size);
  const transform = [
    { translateX: x + position.x * scale },
    { translateY: y + position.y * scale },
  ];
  return <View style={[styles.eraserCursor, { borderColor: color, transform }]} />;
}

interface NoteCanvasProps extends PaperSettings {
  notebook: NotebookStore;
  canvas: NoteCanvasStore;
  /** Stands in for a page that is not loaded. */
  children: ReactNode;
}

export function NoteCanvas({ notebook, canvas, children, ...paperProps }: NoteCanvasProps) {
  const elements = useStore(notebook, selectCurrentElements);
  const pageTurn = useStore(canvas, (state) => state.pageTurn);
  const hasSelection = useStore(canvas, (state) => state.selection !== null);
  const size = useStore(canvas, (state) => state.size);
  const tool = useAppStore('noteTool', (state) => state.tool);
  const inkColor = PAGE_PALETTES[paperProps.background].ink.black;
  return (
    <View
      testID="note-canvas"
      style={styles.canvas}
      onLayout={({ nativeEvent: { layout } }) =>
        canvas.getState().resizeCanvas({ width: layout.width, height: layout.height })
      }
    >
      {elements && size && (
        <>
          <PageSurface {...paperProps} elements={elements} canvas={canvas} size={size} />
          <EraserCursor canvas={canvas} size={size} color={inkColor} />
          {tool === 'lasso' && (
            <LassoOverlay
              blocks={elements.blocks}
              background={paperProps.background}
              canvas={canvas}
              size={size}
            />
          )}
          <CanvasMessage
            elements={elements}
            tool={tool}
            pageTurn={pageTurn}
            hasSelection={hasSelection}
          />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  eraserCursor: {
    position: 'absolute',
    top: -ERASER_RADIUS,
    left: -ERASER_RADIUS,
    width: 2 * ERASER_RADIUS,
    height: 2 * ERASER_RADIUS,
    borderWidth: 1.5,
    borderRadius: ERASER_RADIUS,
    pointerEvents: 'none',
  },
});
