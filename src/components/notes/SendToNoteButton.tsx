import { useState } from 'react';
import type { BlockReference } from '../../domain/notes/noteModels';
import { useIsTablet } from '../../hooks/useDeviceLayout';
import { useActions } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';
import { NotePickerDialog } from './NotePickerDialog';
import { Button } from '../ui/Button';
import { IconButton, type IconButtonVariant } from '../ui/IconButton';

interface SendToNoteButtonProps {
  reference: BlockReference;
  /** Renders an icon button of this variant instead of a labelled button. */
  iconVariant?: IconButtonVariant;
  isDisabled?: boolean;
}

/** Renders nothing on a phone. The editor opens in its own tab, so the calling screen stays open. */
export function SendToNoteButton({ reference, iconVariant, isDisabled }: SendToNoteButtonProps) {
  const navigation = useStackNavigation();
  const isTablet = useIsTablet();
  const { getPageStore } = useActions('note');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!isTablet) return null;

  function sendToNote(noteId: string) {
    getPageStore(noteId).getState().insertBlock(reference);
    // `initial: false` keeps the notes list beneath the editor on the tab's first visit.
    navigation.navigate('NotesTab', {
      screen: 'NoteEditor',
      params: { noteId },
      initial: false,
      pop: true,
    });
  }

  const buttonProps = {
    icon: 'pen-nib',
    label: t('notes.sendToNote'),
    onPress: () => setIsPickerOpen(true),
  };
  return (
    <>
      {iconVariant ? (
        <IconButton {...buttonProps} variant={iconVariant} disabled={isDisabled} />
      ) : (
        <Button {...buttonProps} variant="secondary" isCompact isDisabled={isDisabled} />
      )}
      {isPickerOpen && (
        <NotePickerDialog onPick={sendToNote} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
