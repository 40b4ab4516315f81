import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/ui/IconButton';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { PAGE_PALETTES, PEN_COLORS, PEN_SIZES, type PenSize } from '../../domain/notes/noteStyles';
import type { NoteBackground } from '../../domain/notes/noteModels';
import { useAppStore } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import type { NotePageStore } from '../../stores/notes/notePageStore';
import { NOTE_TOOLS, type NoteTool } from '../../stores/notes/noteToolStore';

const TOOL_ICONS: Record<NoteTool, string> = {
  pen: 'pen',
  highlighter: 'highlighter',
  eraser: 'eraser',
  move: 'up-down-left-right',
};
const DOT_DIAMETERS: Record<PenSize, number> = { thin: 5, medium: 9, thick: 14 };

interface RingOptionProps {
  label: string;
  isSelected: boolean;
  onSelect(): void;
  children: ReactNode;
}

function RingOption({ label, isSelected, onSelect, children }: RingOptionProps) {
  const styles = useStyles();
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onSelect}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
    </SpringPressable>
  );
}

function HistoryButtons({ page }: { page: NotePageStore }) {
  const styles = useStyles();
  const canUndo = useStore(page, (state) => state.undoStack.length > 0);
  const canRedo = useStore(page, (state) => state.redoStack.length > 0);
  const { undo, redo } = page.getState();
  return (
    <View style={styles.group}>
      <IconButton
        icon="rotate-left"
        label={t('notes.undo')}
        disabled={!canUndo}
        isRepeatable
        onPress={undo}
      />
      <IconButton
        icon="rotate-right"
        label={t('notes.redo')}
        disabled={!canRedo}
        isRepeatable
        onPress={redo}
      />
    </View>
  );
}

interface NoteToolbarProps {
  page: NotePageStore;
  background: NoteBackground;
}

export const NoteToolbar = memo(function NoteToolbar({ page, background }: NoteToolbarProps) {
  const styles = useStyles();
  const { tool, penColor, penSize, selectTool, selectPenColor, selectPenSize } = useAppStore(
    'noteTool',
    (state) => state,
  );
  const { ink } = PAGE_PALETTES[background];
  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label={t('notes.tool')} style={styles.group}>
        {NOTE_TOOLS.map((option) => (
          <IconButton
            key={option}
            role="radio"
            aria-checked={option === tool}
            icon={TOOL_ICONS[option]}
            label={t(`notes.tools.${option}`)}
            variant={option === tool ? 'primary' : 'surface'}
            onPress={() => selectTool(option)}
          />
        ))}
      </View>
      <View style={styles.divider} />
      <View role="radiogroup" aria-label={t('notes.penColor')} style={styles.group}>
        {PEN_COLORS.map((option) => (
          <RingOption
            key={option}
            label={t(`notes.penColors.${option === background ? 'white' : option}`)}
            isSelected={option === penColor}
            onSelect={() => selectPenColor(option)}
          >
            <View style={[styles.swatch, { backgroundColor: ink[option] }]} />
          </RingOption>
        ))}
      </View>
      <View style={styles.divider} />
      <View role="radiogroup" aria-label={t('notes.penSize')} style={styles.group}>
        {PEN_SIZES.map((option) => (
          <RingOption
            key={option}
            label={t(`notes.penSizes.${option}`)}
            isSelected={option === penSize}
            onSelect={() => selectPenSize(option)}
          >
            <View style={[styles.dot, { width: DOT_DIAMETERS[option] }]} />
          </RingOption>
        ))}
      </View>
      <View style={styles.divider} />
      <HistoryButtons page={page} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    columnGap: 2,
    padding: SPACING.xs,
    borderRadius: TOUCH_TARGET / 2 + SPACING.xs,
    backgroundColor: colors.surface,
  },
  group: { flexDirection: 'row' },
  divider: { width: 1, height: 26, backgroundColor: colors.border },
  option: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.round,
  },
  selectedRing: { borderColor: colors.accent },
  // The border keeps white ink visible on the light toolbar, and black ink on the dark one.
  swatch: {
    width: 24,
    height: 24,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    borderRadius: RADIUS.round,
  },
  dot: { aspectRatio: 1, borderRadius: RADIUS.round, backgroundColor: colors.text },
}));
