import { Screen } from '../../components/ui/Screen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { buildNotesQuery } from '../../stores/notes/notesQuery';
import type { ScreenProps } from '../../navigation/routes';
import { NoteEditor } from './NoteEditor';

/** Opened from the notes list or the picker, either of which has loaded the notes. */
export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { noteId } = route.params;
  const note = useDatabaseQuery(buildNotesQuery).data?.find(({ id }) => id === noteId);
  return <Screen width="full">{note && <NoteEditor key={noteId} note={note} />}</Screen>;
}
