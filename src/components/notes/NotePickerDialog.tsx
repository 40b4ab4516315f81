import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Note } from '../../domain/notes/noteModels';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { buildCoverQuery } from '../../stores/notes/miniatureQueries';
import { buildNotesQuery } from '../../stores/notes/notesQuery';
import { useToday } from '../../hooks/useToday';
import { useColors } from '../../hooks/useTheme';
import { formatEditTime } from '../../localization/formatEditTime';
import { t } from '../../localization/translate';
import { LoadingState } from '../LoadingState';
import { AppList } from '../ui/AppList';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { PressableCard } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Column } from '../ui/Stack';
import { NewNoteDialog } from './NewNoteDialog';
import { PagePicture } from './PagePicture';

function NoteRow({ note, onPress }: { note: Note; onPress(): void }) {
  const colors = useColors();
  const today = useToday();
  // A thumbnail file is renewed only by the notes list, so it may be older than the note.
  const scene = useDatabaseQuery(buildCoverQuery, note, 'miniature').data;
  const editedAt = formatEditTime(note.updatedAt, today);
  return (
    <PressableCard
      label={t('notes.noteLabel', { title: note.title, editedAt })}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.surfaceMuted }]}
    >
      <PagePicture
        paper={note.paper}
        background={note.background}
        scene={scene}
        style={styles.thumbnail}
      />
      <Column shouldFill>
        <AppText variant="bodyBold" isUserText numberOfLines={2}>
          {note.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {editedAt}
        </AppText>
      </Column>
    </PressableCard>
  );
}

interface NotePickerDialogProps {
  /** Called after `onClose`, with an existing or a newly created note. */
  onPick(noteId: string): void;
  onClose(): void;
}

export function NotePickerDialog({ onPick, onClose }: NotePickerDialogProps) {
  const query = useDatabaseQuery(buildNotesQuery);
  const notes = query.data;
  const [isCreating, setIsCreating] = useState(false);

  function pickNote(noteId: string) {
    onClose();
    onPick(noteId);
  }

  if (isCreating) return <NewNoteDialog onCreated={onPick} onClose={onClose} />;
  return (
    <Dialog title={t('notes.sendToNote')} onClose={onClose} isScrollable={false}>
      {notes ? (
        <>
          <Button icon="plus" label={t('notes.newNote')} onPress={() => setIsCreating(true)} />
          <AppList
            data={notes}
            initialNumToRender={5}
            windowSize={3}
            style={styles.list}
            contentContainerStyle={styles.listContent}
            renderItem={({ item }) => <NoteRow note={item} onPress={() => pickNote(item.id)} />}
            ListEmptyComponent={
              <AppText color="textSecondary" isCentered>
                {t('notes.emptyTitle')}
              </AppText>
            }
          />
        </>
      ) : (
        <LoadingState query={query} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 440 },
  listContent: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: 44, borderRadius: SPACING.xs },
});
