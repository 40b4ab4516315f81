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
import type { NotePageStore } from '../../stores/notes/notePageStore';
import { NoteToolbar } from './NoteToolbar';

/** In dp. A narrower header has the toolbar on a row of its own. */
const SINGLE_ROW_MIN_WIDTH = 940;
// A header that changed its height with its text would move the page under the pen.
const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

function SaveStatus({ page }: { page: NotePageStore }) {
  const isSaved = useStore(page, (state) => state.isSaved);
  const hasFailed = useAppStore('write', (state) => state.failure !== null);
  const isStylusOnly = useAppStore(
    'preference',
    (state) => state.preferences.isPalmRejectionEnabled,
  );
  const progress = isSaved ? 'notes.saved' : 'notes.saving';
  const status = t(hasFailed ? 'notes.notSaved' : progress);
  return (
    <AppText {...SINGLE_LINE_PROPS} variant="caption" color="textSecondary">
      {isStylusOnly ? t('notes.stylusOnly', { status }) : status}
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

interface EditorHeaderProps {
  note: Note;
  page: NotePageStore;
  canvas: NoteCanvasStore;
  onInsert(): void;
  onOpenSettings(): void;
}

export function EditorHeader({ note, page, canvas, onInsert, onOpenSettings }: EditorHeaderProps) {
  const closeScreen = useCloseScreen();
  const [width, measureWidth] = useMeasuredWidth();
  const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH;
  const toolbar = <NoteToolbar page={page} background={note.background} />;
  return (
    <View onLayout={measureWidth} style={styles.header}>
      <Row>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={closeScreen} />
        <Column shouldFill>
          <AppText
            {...SINGLE_LINE_PROPS}
            role="heading"
            variant={isSingleRow ? 'heading' : 'title'}
          >
            {note.title}
          </AppText>
          <SaveStatus page={page} />
        </Column>
        {isSingleRow && toolbar}
        <ZoomButton canvas={canvas} />
        <IconButton icon="plus" label={t('notes.insert.title')} onPress={onInsert} />
        <IconButton icon="sliders" label={t('notes.settings')} onPress={onOpenSettings} />
      </Row>
      {!isSingleRow && toolbar}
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
});
