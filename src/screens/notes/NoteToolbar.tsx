import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { PEN_COLORS, PEN_SIZES, type PenSize } from '../../domain/notes/noteStyles';
import type { NoteBackground } from '../../domain/notes/noteModels';
import { useAppStore } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import type { NotebookStore } from '../../stores/notes/notebookStore';
import { ERASER_MODES, NOTE_TOOLS, type NoteTool } from '../../stores/notes/noteToolStore';
import { getInkLabel, InkSwatch } from './InkSwatch';

const TOOL_ICONS: Record<NoteTool, string> = {
  pen: 'pen',
  highlighter: 'highlighter',
  eraser: 'eraser',
  lasso: 'draw-polygon',
  tape: 'tape',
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

function PenSizes() {
  const styles = useStyles();
  const { penSize, selectPenSize } = useAppStore('noteTool', (state) => state);
  return (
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
  );
}

/** As wide as `PenSizes`, which it replaces, so that no other control moves. */
function EraserModes() {
  const styles = useStyles();
  const { eraserMode, selectEraserMode } = useAppStore('noteTool', (state) => state);
  return (
    <View role="radiogroup" aria-label={t('notes.eraserMode')} style={styles.group}>
      {ERASER_MODES.map((option) => (
        <SpringPressable
          key={option}
          role="radio"
          aria-checked={option === eraserMode}
          label={t(`notes.eraserModes.${option}`)}
          onPress={() => selectEraserMode(option)}
          style={[styles.option, styles.wideOption]}
        >
          <View
            style={[styles.ring, styles.wideRing, option === eraserMode && styles.selectedRing]}
          >
            <AppText variant="captionBold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`notes.eraserModes.${option}`)}
            </AppText>
          </View>
        </SpringPressable>
      ))}
    </View>
  );
}

function HistoryButtons({ notebook }: { notebook: NotebookStore }) {
  const styles = useStyles();
  const canUndo = useStore(notebook, (state) => state.undoStack.length > 0);
  const canRedo = useStore(notebook, (state) => state.redoStack.length > 0);
  const { undo, redo } = notebook.getState();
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
  notebook: NotebookStore;
  background: NoteBackground;
}

export const NoteToolbar = memo(function NoteToolbar({ notebook, background }: NoteToolbarProps) {
  const styles = useStyles();
  const { tool, penColor, selectTool, selectPenColor } = useAppStore('noteTool', (state) => state);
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
            label={getInkLabel(option, background)}
            isSelected={option === penColor}
            onSelect={() => selectPenColor(option)}
          >
            <InkSwatch penColor={option} background={background} borderColor="textSecondary" />
          </RingOption>
        ))}
      </View>
      <View style={styles.divider} />
      {tool === 'eraser' ? <EraserModes /> : <PenSizes />}
      <View style={styles.divider} />
      <HistoryButtons notebook={notebook} />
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
  wideOption: { width: 1.5 * TOUCH_TARGET },
  wideRing: { width: 1.5 * TOUCH_TARGET - SPACING.xs },
  dot: { aspectRatio: 1, borderRadius: RADIUS.round, backgroundColor: colors.text },
}));
