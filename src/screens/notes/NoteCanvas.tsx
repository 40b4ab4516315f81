import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import type { Size } from '../../domain/geometry';
import type { Note } from '../../domain/notes/noteModels';
import { calculateTransform } from '../../domain/notes/pageViewport';
import { useAppStore } from '../../hooks/useRuntime';
import { ERASER_RADIUS, type NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import type { NotePageStore } from '../../stores/notes/notePageStore';
import { BlockHandles } from './BlockHandles';
import { CanvasMessage } from './CanvasMessage';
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

interface NoteCanvasProps extends Pick<Note, 'paper' | 'background'> {
  page: NotePageStore;
  canvas: NoteCanvasStore;
}

export const NoteCanvas = memo(function NoteCanvas({
  page,
  canvas,
  ...paperProps
}: NoteCanvasProps) {
  const elements = useStore(page, (state) => state.elements);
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
          {tool === 'move' && (
            <BlockHandles
              blocks={elements.blocks}
              canvas={canvas}
              size={size}
              onRemove={page.getState().removeBlock}
            />
          )}
          <CanvasMessage elements={elements} tool={tool} />
        </>
      )}
    </View>
  );
});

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
