import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Stack';
import { GUTTER, SPACING } from '../../constants/layout';
import type { Note } from '../../domain/notes/noteModels';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useAppStore } from '../../hooks/useRuntime';
import { useCloseScreen } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { selectPageIndex } from '../../stores/notes/notebookState';
import type { NotebookStore } from '../../stores/notes/notebookStore';
import { NoteToolbar } from './NoteToolbar';

/** In dp. A narrower header has the toolbar on a row of its own. */
const SINGLE_ROW_MIN_WIDTH = 1080;
// A header that changed its height with its text would move the page under the pen.
const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

function NoteStatus({ notebook }: { notebook: NotebookStore }) {
  const pageIndex = useStore(notebook, selectPageIndex);
  const pageCount = useStore(notebook, (state) => state.pageIds.length);
  const isSaved = useStore(notebook, (state) => state.isSaved);
  const hasFailed = useAppStore('write', (state) => state.failure !== null);
  const isStylusOnly = useAppStore(
    'preference',
    (state) => state.preferences.isPalmRejectionEnabled,
  );
  const progress = isSaved ? 'notes.saved' : 'notes.saving';
  const parts = [
    t(hasFailed ? 'notes.notSaved' : progress),
    pageCount > 1 && t('notes.pages.position', { number: pageIndex + 1, total: pageCount }),
    isStylusOnly && t('notes.stylusOnly'),
  ];
  return (
    <AppText {...SINGLE_LINE_PROPS} variant="caption" color="textSecondary">
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

function ZoomButton({ canvas }: { canvas: NoteCanvasStore }) {
  const isZoomed = useStore(canvas, (state) => state.viewport.zoom > 1);
  const { fitPage, zoomToWrite } = canvas.getState();
  return (
    <IconButton
      icon={isZoomed ? 'magnifying-glass-minus' : 'magnifying-glass-plus'}
      label={t(isZoomed ? 'notes.fitPage' : 'notes.zoomIn')}
      onPress={isZoomed ? fitPage : zoomToWrite}
    />
  );
}

export type EditorDialog = 'insert' | 'pdf' | 'settings';

interface EditorHeaderProps {
  note: Note;
  notebook: NotebookStore;
  canvas: NoteCanvasStore;
  isStripOpen: boolean;
  onToggleStrip(): void;
  onOpenDialog(dialog: EditorDialog): void;
}

export function EditorHeader({
  note,
  notebook,
  canvas,
  isStripOpen,
  onToggleStrip,
  onOpenDialog,
}: EditorHeaderProps) {
  const closeScreen = useCloseScreen();
  const [width, measureWidth] = useMeasuredWidth();
  const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH;
  const tools = (
    <Row style={styles.tools}>
      <NoteToolbar notebook={notebook} background={note.background} />
      <IconButton
        icon="table-columns"
        label={t('notes.pages.title')}
        aria-expanded={isStripOpen}
        onPress={onToggleStrip}
      />
      <ZoomButton canvas={canvas} />
    </Row>
  );
  return (
    <View onLayout={measureWidth} style={styles.header}>
      <Row>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={closeScreen} />
        <Column shouldFill>
          <AppText
            {...SINGLE_LINE_PROPS}
            role="heading"
            variant={isSingleRow ? 'heading' : 'title'}
            isUserText
          >
            {note.title}
          </AppText>
          <NoteStatus notebook={notebook} />
        </Column>
        {isSingleRow && tools}
        <IconButton
          icon="plus"
          label={t('notes.insert.title')}
          onPress={() => onOpenDialog('insert')}
        />
        <IconButton
          icon="arrow-up-from-bracket"
          label={t('notes.pdf.title')}
          onPress={() => onOpenDialog('pdf')}
        />
        <IconButton
          icon="sliders"
          label={t('notes.settings')}
          onPress={() => onOpenDialog('settings')}
        />
      </Row>
      {!isSingleRow && tools}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    gap: SPACING.sm,
  },
  tools: { flexWrap: 'wrap', justifyContent: 'center' },
});
