import { useState, type ReactNode } from 'react';
import { MAX_TITLE_LENGTH, validateTitleInput } from '../../domain/notes/noteTitle';
import { t } from '../../localization/translate';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface NoteTitleFormProps {
  initialTitle: string;
  submitLabel: string;
  onSubmit(title: string): void;
  /** Further fields, between the title and the button. */
  children?: ReactNode;
}

/** The input has no `maxLength`, which would interrupt the composition of a Hangul syllable. */
export function NoteTitleForm({
  initialTitle,
  submitLabel,
  onSubmit,
  children,
}: NoteTitleFormProps) {
  const [title, setTitle] = useState(initialTitle);
  const error = validateTitleInput(title);

  function submitTitle() {
    if (!error) onSubmit(title);
  }

  return (
    <>
      <TextField
        label={t('notes.title')}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={children ? undefined : submitTitle}
        selectTextOnFocus
        enterKeyHint="done"
        errorMessage={
          error ? t(`notes.titleErrors.${error}`, { maxLength: MAX_TITLE_LENGTH }) : undefined
        }
      />
      {children}
      <Button label={submitLabel} isDisabled={error !== null} onPress={submitTitle} />
    </>
  );
}
