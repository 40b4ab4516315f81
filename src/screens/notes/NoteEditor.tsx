import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { LoadingState } from '../../components/LoadingState';
import type { BlockReference, Note } from '../../domain/notes/noteModels';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useOpenRecordQuery } from '../../hooks/useOpenRecordQuery';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import { useIsScreenVisible } from '../../hooks/useScreenPlacement';
import { createNoteCanvasStore, type NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import type { NotePageStore } from '../../stores/notes/notePageStore';
import { EditorHeader } from './EditorHeader';
import { InsertBlockDialog } from './InsertBlockDialog';
import { NoteCanvas } from './NoteCanvas';
import { PageSettingsDialog } from './PageSettingsDialog';
import { usePageStore } from './usePageStore';

/** Saves at once, with the stroke in progress, when the editor is covered, backgrounded or closed. */
function useSaveOnExit(page: NotePageStore, canvas: NoteCanvasStore) {
  const isVisible = useIsScreenVisible();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isVisible || !isForeground) return;
    return () => {
      canvas.getState().arbiter.interruptInput();
      page.getState().flushEdits();
    };
  }, [isVisible, isForeground, page, canvas]);
}

/** Must be remounted for another note. */
export function NoteEditor({ note }: { note: Note }) {
  const runtime = useRuntime();
  const { selectTool } = useActions('noteTool');
  const page = usePageStore(note.id);
  const [canvas] = useState(() => createNoteCanvasStore(runtime, page));
  const isLoaded = useStore(page, (state) => state.elements !== null);
  const query = useOpenRecordQuery(`note/${note.id}`, isLoaded, page.getState().loadContent);
  const [openDialog, setOpenDialog] = useState<'insert' | 'settings' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  useSaveOnExit(page, canvas);
  // The eraser, if left selected in another note, would turn the first stroke into a deletion.
  useEffect(() => selectTool('pen'), [selectTool]);

  function insertBlock(reference: BlockReference) {
    page.getState().insertBlock(reference);
    canvas.getState().fitPage();
  }

  return (
    <>
      <EditorHeader
        note={note}
        page={page}
        canvas={canvas}
        onInsert={() => setOpenDialog('insert')}
        onOpenSettings={() => setOpenDialog('settings')}
      />
      {isLoaded ? (
        <NoteCanvas page={page} canvas={canvas} paper={note.paper} background={note.background} />
      ) : (
        <LoadingState query={query} />
      )}
      {openDialog === 'insert' && (
        <InsertBlockDialog onInsert={insertBlock} onClose={closeDialog} />
      )}
      {openDialog === 'settings' && <PageSettingsDialog note={note} onClose={closeDialog} />}
    </>
  );
}
