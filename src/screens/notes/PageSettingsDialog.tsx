import { PaperFields } from '../../components/notes/PaperFields';
import { Dialog } from '../../components/ui/Dialog';
import type { Note } from '../../domain/notes/noteModels';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { SwitchRow } from './SwitchRow';

export function PageSettingsDialog({ note, onClose }: { note: Note; onClose(): void }) {
  const { updateNote } = useActions('note');
  const { setPreference } = useActions('preference');
  const isRejecting = useAppStore(
    'preference',
    (state) => state.preferences.isPalmRejectionEnabled,
  );
  return (
    <Dialog title={t('notes.settings')} closeLabel={t('notes.done')} onClose={onClose}>
      <PaperFields settings={note} onChange={(settings) => updateNote(note.id, settings)} />
      <SwitchRow
        label={t('notes.palmRejection')}
        hint={t('notes.palmRejectionHint')}
        isEnabled={isRejecting}
        onChange={(isEnabled) => setPreference('isPalmRejectionEnabled', isEnabled)}
      />
    </Dialog>
  );
}
