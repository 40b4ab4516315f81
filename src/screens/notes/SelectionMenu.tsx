import clamp from 'lodash/clamp';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import type { Size } from '../../domain/geometry';
import type { NoteBackground } from '../../domain/notes/noteModels';
import { PEN_COLORS, type PenColor } from '../../domain/notes/noteStyles';
import type { PageItems } from '../../domain/notes/pageElements';
import type { CanvasFrame } from '../../domain/notes/pageViewport';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { getInkLabel, InkSwatch } from './InkSwatch';

/** In dp. Keeps the menu clear of the resize handle. */
const MENU_GAP = 24;

function MenuItem({ label, onPress }: { label: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <SpringPressable label={label} onPress={onPress} style={styles.item}>
      <AppText variant="smallBold" color="surface">
        {label}
      </AppText>
    </SpringPressable>
  );
}

interface SelectionMenuProps {
  items: PageItems;
  frame: CanvasFrame;
  background: NoteBackground;
  canvas: NoteCanvasStore;
  size: Size;
}

/** Lies below the selection, or above it where the canvas ends. */
export function SelectionMenu({ items, frame, background, canvas, size }: SelectionMenuProps) {
  const styles = useStyles();
  const [isChoosingColor, setIsChoosingColor] = useState(false);
  const [menuSize, setMenuSize] = useState({ width: 0, height: TOUCH_TARGET });
  const { duplicateSelection, recolorSelection, deleteSelection } = canvas.getState();
  const maxTop = size.height - menuSize.height - SPACING.sm;
  const topBelow = frame.top + frame.height + MENU_GAP;
  const position = {
    left: clamp(
      frame.left,
      SPACING.sm,
      Math.max(SPACING.sm, size.width - menuSize.width - SPACING.sm),
    ),
    top: clamp(
      topBelow <= maxTop ? topBelow : frame.top - MENU_GAP - menuSize.height,
      SPACING.sm,
      maxTop,
    ),
    maxWidth: size.width - 2 * SPACING.sm,
  };

  function chooseColor(penColor: PenColor) {
    setIsChoosingColor(false);
    recolorSelection(penColor);
  }

  return (
    <View
      role="toolbar"
      aria-label={t('notes.selection.label')}
      style={[styles.menu, position]}
      onLayout={({ nativeEvent }) => setMenuSize(nativeEvent.layout)}
    >
      <MenuItem label={t('notes.selection.duplicate')} onPress={duplicateSelection} />
      {items.strokes.some(({ tool }) => tool === 'pen') &&
        (isChoosingColor ? (
          PEN_COLORS.map((penColor) => (
            <SpringPressable
              key={penColor}
              label={getInkLabel(penColor, background)}
              onPress={() => chooseColor(penColor)}
              style={styles.item}
            >
              <InkSwatch penColor={penColor} background={background} borderColor="surface" />
            </SpringPressable>
          ))
        ) : (
          <MenuItem label={t('notes.selection.recolor')} onPress={() => setIsChoosingColor(true)} />
        ))}
      <MenuItem label={t('common.delete')} onPress={deleteSelection} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  item: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
}));
