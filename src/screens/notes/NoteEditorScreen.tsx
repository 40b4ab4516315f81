import { Screen } from '../../components/ui/Screen';
import { useAppStore } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { NoteEditor } from './NoteEditor';

/** Opened from the notes list or the picker, either of which has loaded the notes. */
export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { noteId } = route.params;
  const note = useAppStore('note', (state) => state.notes?.find(({ id }) => id === noteId));
  return <Screen width="full">{note && <NoteEditor key={noteId} note={note} />}</Screen>;
}
