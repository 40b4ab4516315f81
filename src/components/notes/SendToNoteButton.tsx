import { useState } from 'react';
import type { BlockReference } from '../../domain/notes/noteModels';
import { useIsTablet } from '../../hooks/useDeviceLayout';
import { useLanguage } from '../../hooks/useLanguage';
import { useActions } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';
import { Button } from '../ui/Button';
import { IconButton, type IconButtonVariant } from '../ui/IconButton';
import { NotePickerDialog } from './NotePickerDialog';

interface SendToNoteButtonProps {
  /** They are inserted in this order, as one step, in the language of the surrounding content. */
  references: readonly BlockReference[];
  label?: string;
  /** Renders an icon button of this variant instead of a labelled button. */
  iconVariant?: IconButtonVariant;
  isDisabled?: boolean;
}

/** Renders nothing on a phone. The editor opens above the calling screen, so Back returns to it. */
export function SendToNoteButton({
  references,
  label = t('notes.sendToNote'),
  iconVariant,
  isDisabled,
}: SendToNoteButtonProps) {
  const navigation = useStackNavigation();
  const isTablet = useIsTablet();
  const language = useLanguage();
  const { sendToNote } = useActions('note');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!isTablet || references.length === 0) return null;

  function sendReferences(noteId: string) {
    void sendToNote(noteId, references, language);
    navigation.push('NoteEditor', { noteId });
  }

  const buttonProps = { icon: 'pen-nib', label, onPress: () => setIsPickerOpen(true) };
  return (
    <>
      {iconVariant ? (
        <IconButton {...buttonProps} variant={iconVariant} disabled={isDisabled} />
      ) : (
        <Button {...buttonProps} variant="secondary" isCompact isDisabled={isDisabled} />
      )}
      {isPickerOpen && (
        <NotePickerDialog onPick={sendReferences} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
