import { useState } from 'react';
import { NoteTitleForm } from '../../components/notes/NoteTitleForm';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Dialog } from '../../components/ui/Dialog';
import type { Note } from '../../domain/notes/noteModels';
import { useActions } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';

export function NoteOptionsDialog({ note, onClose }: { note: Note; onClose(): void }) {
  const { updateNote, deleteNote } = useActions('note');
  const [action, setAction] = useState<'rename' | 'delete' | null>(null);

  function renameNote(title: string) {
    onClose();
    updateNote(note.id, { title });
  }

  if (action === 'rename') {
    return (
      <Dialog title={t('notes.renameTitle')} onClose={onClose} isDismissable={false}>
        <NoteTitleForm
          initialTitle={note.title}
          submitLabel={t('common.save')}
          onSubmit={renameNote}
        />
      </Dialog>
    );
  }
  if (action === 'delete') {
    return (
      <ConfirmDialog
        title={t('notes.deleteTitle')}
        message={t('notes.deleteMessage', { title: note.title })}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteNote(note.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={note.title} isUserTitle onClose={onClose}>
      <Button
        icon="pen"
        variant="secondary"
        label={t('notes.rename')}
        onPress={() => setAction('rename')}
      />
      <Button
        icon="trash-can"
        variant="danger"
        label={t('notes.delete')}
        onPress={() => setAction('delete')}
      />
    </Dialog>
  );
}
