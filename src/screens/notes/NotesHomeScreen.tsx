import { useCallback, useState } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { NewNoteDialog } from '../../components/notes/NewNoteDialog';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import type { Note } from '../../domain/notes/noteModels';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { buildNotesQuery } from '../../stores/notes/notesQuery';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { NoteGrid } from './NoteGrid';
import { NoteOptionsDialog } from './NoteOptionsDialog';
import { ThumbnailRenderer } from './ThumbnailRenderer';

export function NotesHomeScreen({ navigation }: ScreenProps<'NotesHome'>) {
  const query = useDatabaseQuery(buildNotesQuery);
  const notes = query.data;
  const [isCreating, setIsCreating] = useState(false);
  const [optionsNote, setOptionsNote] = useState<Note | null>(null);
  const openNote = useCallback(
    (noteId: string) => navigation.navigate('NoteEditor', { noteId }),
    [navigation],
  );
  const newNoteProps = {
    icon: 'plus',
    label: t('notes.newNote'),
    onPress: () => setIsCreating(true),
  };

  function renderContent() {
    if (!notes) return <LoadingState query={query} />;
    if (notes.length > 0) {
      return <NoteGrid notes={notes} onOpen={openNote} onShowOptions={setOptionsNote} />;
    }
    return (
      <EmptyState title={t('notes.emptyTitle')} message={t('notes.emptyMessage')}>
        <Button {...newNoteProps} />
      </EmptyState>
    );
  }

  return (
    <Screen width="grid">
      {notes && <ThumbnailRenderer notes={notes} />}
      <ScreenHeader
        isRoot
        title={t('tabs.NotesTab')}
        subtitle={notes?.length ? t('notes.count', { count: notes.length }) : undefined}
      >
        {notes && notes.length > 0 && <Button {...newNoteProps} isCompact />}
      </ScreenHeader>
      {renderContent()}
      {isCreating && <NewNoteDialog onCreated={openNote} onClose={() => setIsCreating(false)} />}
      {optionsNote && <NoteOptionsDialog note={optionsNote} onClose={() => setOptionsNote(null)} />}
    </Screen>
  );
}
