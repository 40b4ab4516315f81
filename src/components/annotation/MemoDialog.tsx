import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { countMemoCharacters, isMemoWithinLimit, MAX_MEMO_LENGTH } from '../../domain/annotations';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useActions } from '../../hooks/useRuntime';
import { formatInteger, t } from '../../localization/translate';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

const SAVE_DELAY_MS = 500;
const SAVE_MAX_DELAY_MS = 2000;

interface MemoFieldProps {
  refId: string;
  initialMemo: string;
}

/** Refuses an edit that exceeds the limit, so the text in the field is always the text it saves. */
function MemoField({ refId, initialMemo }: MemoFieldProps) {
  const { setMemo } = useActions('annotation');
  const isForeground = useIsForeground();
  const [text, setText] = useState(initialMemo);
  const [isEditRefused, setIsEditRefused] = useState(false);
  const scheduleSave = useMemo(
    () =>
      debounce((memo: string) => setMemo(refId, memo), SAVE_DELAY_MS, {
        maxWait: SAVE_MAX_DELAY_MS,
      }),
    [setMemo, refId],
  );
  // Saves at once when the field closes or the app leaves the foreground.
  useEffect(() => () => scheduleSave.flush(), [scheduleSave, isForeground]);

  function changeText(newText: string) {
    const isAccepted = isMemoWithinLimit(newText);
    setIsEditRefused(!isAccepted);
    if (!isAccepted) return;
    setText(newText);
    scheduleSave(newText);
  }

  const maxLength = formatInteger(MAX_MEMO_LENGTH);
  return (
    <>
      <TextField
        label={t('annotation.memoField')}
        value={text}
        onChangeText={changeText}
        multiline
        autoFocus
        errorMessage={isEditRefused ? t('annotation.memoTooLong', { maxLength }) : undefined}
      />
      <AppText variant="caption" color="textSecondary">
        {t('annotation.memoStatus', {
          length: formatInteger(countMemoCharacters(text)),
          maxLength,
        })}
      </AppText>
    </>
  );
}

export function MemoDialog({ onClose, ...fieldProps }: MemoFieldProps & { onClose(): void }) {
  return (
    <Dialog title={t('annotation.memo')} closeLabel={t('annotation.done')} onClose={onClose}>
      <MemoField {...fieldProps} />
    </Dialog>
  );
}
