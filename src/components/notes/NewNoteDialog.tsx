import { useState } from 'react';
import type { PaperSettings } from '../../domain/notes/noteModels';
import { useActions } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../localization/format';
import { t } from '../../localization/translate';
import { Dialog } from '../ui/Dialog';
import { NoteTitleForm } from './NoteTitleForm';
import { PaperFields } from './PaperFields';

interface NewNoteDialogProps {
  /** Called after `onClose`. */
  onCreated(noteId: string): void;
  onClose(): void;
}

/** Requires the note store's `notes` to be loaded. */
export function NewNoteDialog({ onCreated, onClose }: NewNoteDialogProps) {
  const { createNote } = useActions('note');
  const today = useToday();
  const [paperSettings, setPaperSettings] = useState<PaperSettings>({
    paper: 'lined',
    background: 'white',
  });

  function submitTitle(title: string) {
    onClose();
    onCreated(createNote({ ...paperSettings, title }));
  }

  return (
    <Dialog title={t('notes.newNote')} onClose={onClose} isDismissable={false}>
      <NoteTitleForm
        initialTitle={formatDate(today, 'long')}
        submitLabel={t('notes.create')}
        onSubmit={submitTitle}
      >
        <PaperFields settings={paperSettings} onChange={setPaperSettings} />
      </NoteTitleForm>
    </Dialog>
  );
}
