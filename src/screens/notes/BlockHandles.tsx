import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { RADIUS, TOUCH_TARGET } from '../../constants/layout';
import type { Size } from '../../domain/geometry';
import type { InsertedBlock } from '../../domain/notes/noteModels';
import { calculateTransform } from '../../domain/notes/pageViewport';
import { useContent } from '../../hooks/useRuntime';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { listBlockParagraphs } from '../../stores/notes/blockParagraphs';
import { t } from '../../localization/translate';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';

const HANDLE_SIZE = 30;

interface BlockHandlesProps {
  blocks: readonly InsertedBlock[];
  canvas: NoteCanvasStore;
  size: Size;
  onRemove(block: InsertedBlock): void;
}

/** The move tool's controls, in dp. Only the remove button takes input; the canvas handles drags. */
export function BlockHandles({ blocks, canvas, size, onRemove }: BlockHandlesProps) {
  const styles = useStyles();
  const colors = useColors();
  const content = useContent();
  const viewport = useStore(canvas, (state) => state.viewport);
  const { x, y, scale } = calculateTransform(viewport, size);

  return blocks.map((block) => (
    <View
      key={block.id}
      style={[
        styles.frame,
        {
          left: x + block.x * scale,
          top: y + block.y * scale,
          width: block.w * scale,
          height: block.h * scale,
        },
      ]}
    >
      <View style={styles.outline} />
      <View testID="resize-handle" style={styles.resizeHandle}>
        <Icon name="up-right-and-down-left-from-center" color={colors.onPrimary} size={13} />
      </View>
      <IconButton
        icon="trash-can"
        variant="primary"
        label={t('notes.removeBlock', {
          title: listBlockParagraphs(content, block)[0]?.text ?? '',
        })}
        onPress={() => onRemove(block)}
        style={styles.removeButton}
      />
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primaryGradientEnd,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  resizeHandle: {
    position: 'absolute',
    right: -HANDLE_SIZE / 2,
    bottom: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    transform: [{ rotate: '90deg' }],
    pointerEvents: 'none',
  },
  // On the left, away from the resize handle of the block above.
  removeButton: { position: 'absolute', top: -TOUCH_TARGET / 2, left: -TOUCH_TARGET / 2 },
}));
