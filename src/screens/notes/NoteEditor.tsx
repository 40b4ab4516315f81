import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { LoadingState } from '../../components/LoadingState';
import type { BlockReference, Note } from '../../domain/notes/noteModels';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useLanguage } from '../../hooks/useLanguage';
import { useOpenRecordQuery } from '../../hooks/useOpenRecordQuery';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import { useIsScreenVisible } from '../../hooks/useScreenPlacement';
import { createBlockSources } from '../../stores/notes/blockSources';
import { selectCurrentElements, selectPageIndex } from '../../stores/notes/notebookState';
import type { NotebookStore } from '../../stores/notes/notebookStore';
import { createNoteCanvasStore, type NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { createPageCommands } from '../../stores/notes/pageCommands';
import { EditorHeader, type EditorDialog } from './EditorHeader';
import { InsertBlockDialog } from './InsertBlockDialog';
import { NoteCanvas } from './NoteCanvas';
import { PageOptionsDialog } from './PageOptionsDialog';
import { PageSettingsDialog } from './PageSettingsDialog';
import { PageStrip } from './PageStrip';
import { PdfExportDialog } from './PdfExportDialog';

/** In dp. A narrower window starts without the page strip. */
const STRIP_MIN_WINDOW_WIDTH = 700;

/** Saves at once, with the stroke in progress, when the editor is covered, backgrounded or closed. */
function useSaveOnExit(notebook: NotebookStore, canvas: NoteCanvasStore) {
  const isVisible = useIsScreenVisible();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isVisible || !isForeground) return;
    return () => {
      canvas.getState().arbiter.interruptInput();
      notebook.getState().flushEdits();
    };
  }, [isVisible, isForeground, notebook, canvas]);
}

/** Must be remounted for another note. */
export function NoteEditor({ note }: { note: Note }) {
  const runtime = useRuntime();
  const language = useLanguage();
  const { selectTool } = useActions('noteTool');
  const notebook = useActions('note').getNotebook(note.id);
  const [canvas] = useState(() => createNoteCanvasStore(runtime, notebook));
  const [commands] = useState(() => createPageCommands(notebook, runtime.services.createId));
  const pageId = useStore(notebook, (state) => state.pageId);
  const isLoaded = useStore(notebook, (state) => selectCurrentElements(state) !== undefined);
  const query = useOpenRecordQuery(
    `note/${note.id}/${pageId}`,
    isLoaded,
    notebook.getState().loadCurrentPage,
  );

  const hasRoomForStrip = useWindowDimensions().width >= STRIP_MIN_WINDOW_WIDTH;
  const [stripChoice, setStripChoice] = useState<boolean | null>(null);
  const isStripOpen = stripChoice ?? hasRoomForStrip;
  const [openDialog, setOpenDialog] = useState<EditorDialog | 'page' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const showPageOptions = useCallback(() => setOpenDialog('page'), []);

  useEffect(() => notebook.getState().retainNote(), [notebook]);
  useEffect(() => canvas.getState().connectStores(), [canvas]);
  useSaveOnExit(notebook, canvas);
  // The eraser, if left selected in another note, would turn the first stroke into a deletion.
  useEffect(() => selectTool('pen'), [selectTool]);

  const insertBlock = (reference: BlockReference) =>
    commands.insertBlocks(createBlockSources(runtime.content, language, [reference]));

  const { paper, background } = note;
  const pageProps = { notebook, paper, background };
  return (
    <>
      <EditorHeader
        note={note}
        notebook={notebook}
        canvas={canvas}
        isStripOpen={isStripOpen}
        onToggleStrip={() => setStripChoice(!isStripOpen)}
        onOpenDialog={setOpenDialog}
      />
      <View style={styles.body}>
        {isStripOpen && (
          <PageStrip
            {...pageProps}
            onAddPage={commands.appendPage}
            onShowOptions={showPageOptions}
          />
        )}
        <NoteCanvas {...pageProps} canvas={canvas}>
          {!isLoaded && <LoadingState query={query} />}
        </NoteCanvas>
      </View>
      {openDialog === 'settings' && <PageSettingsDialog note={note} onClose={closeDialog} />}
      {isLoaded && openDialog === 'insert' && (
        <InsertBlockDialog onInsert={insertBlock} onClose={closeDialog} />
      )}
      {isLoaded && openDialog === 'pdf' && (
        <PdfExportDialog note={note} notebook={notebook} onClose={closeDialog} />
      )}
      {isLoaded && openDialog === 'page' && (
        <PageOptionsDialog
          pageIndex={selectPageIndex(notebook.getState())}
          pageCount={notebook.getState().pageIds.length}
          commands={commands}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, flexDirection: 'row' } });
