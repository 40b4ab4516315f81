import { View } from 'react-native';
import { Polygon } from 'react-native-svg';
import { useStore } from 'zustand';
import { Icon } from '../../components/ui/Icon';
import { RADIUS, SPACING } from '../../constants/layout';
import { expandBounds, type Size } from '../../domain/geometry';
import {
  getFrameBounds,
  type InsertedBlock,
  type NoteBackground,
} from '../../domain/notes/noteModels';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import {
  calculateTransform,
  toCanvasFrame,
  type PageTransform,
} from '../../domain/notes/pageViewport';
import { IDENTITY_TRANSFORM, transformBounds } from '../../domain/notes/selectionTransform';
import { calculateBounds } from '../../domain/notes/strokeGeometry';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { SELECTION_PADDING } from '../../stores/notes/selectionDrags';
import { PageSvg } from './PageSvg';
import { SelectionMenu } from './SelectionMenu';

// In dp.
const HANDLE_SIZE = 20;
const GRIP_SIZE = { width: 52, height: 20 };
const LINE_WIDTH = 2;
const SELECTION_TINT = 'rgba(108, 92, 231, 0.08)';

interface LassoPathProps {
  canvas: NoteCanvasStore;
  transform: PageTransform;
  color: string;
}

function LassoPath({ canvas, transform, color }: LassoPathProps) {
  const points = useStore(canvas, (state) => state.lassoPoints);
  if (!points) return null;
  const { scale } = transform;
  const bounds = calculateBounds(points, LINE_WIDTH / scale);
  const { left, top, width, height } = toCanvasFrame(bounds, transform);
  const region = { x: bounds.left, y: bounds.top, width: width / scale, height: height / scale };
  return (
    <PageSvg frame={{ region, left, top, scale }}>
      <Polygon
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill={SELECTION_TINT}
        stroke={color}
        strokeWidth={LINE_WIDTH / scale}
        strokeDasharray={[6 / scale, 5 / scale]}
      />
    </PageSvg>
  );
}

function BlockGrip({ block, transform }: { block: InsertedBlock; transform: PageTransform }) {
  const styles = useStyles();
  const colors = useColors();
  const { left, top, width } = toCanvasFrame(getFrameBounds(block), transform);
  return (
    <View
      style={[
        styles.grip,
        { left: left + (width - GRIP_SIZE.width) / 2, top: top - GRIP_SIZE.height / 2 },
      ]}
    >
      <Icon name="grip" color={colors.onPrimary} size={13} />
    </View>
  );
}

interface LassoOverlayProps {
  blocks: readonly InsertedBlock[];
  background: NoteBackground;
  canvas: NoteCanvasStore;
  size: Size;
}

/** The lasso tool's controls, in dp. Only the menu takes input; the canvas handles drags. */
export function LassoOverlay({ blocks, background, canvas, size }: LassoOverlayProps) {
  const styles = useStyles();
  const viewport = useStore(canvas, (state) => state.viewport);
  const selection = useStore(canvas, (state) => state.selection);
  const dragTransform = useStore(canvas, (state) => state.selectionTransform);
  const transform = calculateTransform(viewport, size);
  const color = PAGE_PALETTES[background].keyTerm;
  const bounds =
    selection && transformBounds(selection.bounds, dragTransform ?? IDENTITY_TRANSFORM);
  const frame =
    bounds && toCanvasFrame(expandBounds(bounds, SELECTION_PADDING / transform.scale), transform);
  return (
    <>
      <View style={styles.overlay}>
        {!dragTransform &&
          blocks.map((block) => <BlockGrip key={block.id} block={block} transform={transform} />)}
        <LassoPath canvas={canvas} transform={transform} color={color} />
        {frame && (
          <View testID="selection-frame" style={[styles.frame, frame, { borderColor: color }]}>
            <View style={[styles.handle, { borderColor: color }]} />
          </View>
        )}
      </View>
      {selection && frame && !dragTransform && (
        <SelectionMenu
          items={selection.items}
          frame={frame}
          background={background}
          canvas={canvas}
          size={size}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    borderWidth: LINE_WIDTH,
    borderStyle: 'dashed',
    borderRadius: SPACING.sm,
    backgroundColor: SELECTION_TINT,
  },
  handle: {
    position: 'absolute',
    right: -HANDLE_SIZE / 2 - 1,
    bottom: -HANDLE_SIZE / 2 - 1,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onPrimary,
  },
  grip: {
    position: 'absolute',
    ...GRIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
