import { useEffect } from 'react';
import { Screen } from '../../components/ui/Screen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useIsScreenVisible } from '../../hooks/useScreenPlacement';
import { useCloseScreen } from '../../hooks/useStackNavigation';
import type { ScreenProps } from '../../navigation/routes';
import { buildNotesQuery } from '../../stores/notes/notesQuery';
import { NoteEditor } from './NoteEditor';

/** Opened from the notes list or the picker, either of which has loaded the notes. */
export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { noteId } = route.params;
  const closeScreen = useCloseScreen();
  const isVisible = useIsScreenVisible();
  const notes = useDatabaseQuery(buildNotesQuery).data;
  const note = notes?.find(({ id }) => id === noteId);

  // The note can be deleted in the Notes tab while this screen is open in another.
  const isDeleted = notes !== undefined && note === undefined;
  useEffect(() => {
    if (isDeleted && isVisible) closeScreen();
  }, [isDeleted, isVisible, closeScreen]);

  return <Screen width="full">{note && <NoteEditor key={noteId} note={note} />}</Screen>;
}
