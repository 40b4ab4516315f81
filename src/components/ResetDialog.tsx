import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { classifyWriteError, type WriteFailure } from '../domain/errors';
import { t } from '../localization/translate';
import { AppText } from './ui/AppText';
import { Button } from './ui/Button';
import { Dialog } from './ui/Dialog';
import { TextField } from './ui/TextField';

interface ResetFormProps {
  /** Unmounts the dialog on success. A rejection shows the save error with Retry. */
  onReset(): Promise<void>;
}

function ResetForm({ onReset }: ResetFormProps) {
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState<'idle' | 'running' | WriteFailure>('idle');
  const hasFailed = status !== 'idle' && status !== 'running';
  const word = t('reset.confirmationWord');
  const isConfirmed = typedText.normalize().trim().toUpperCase() === word;

  function runReset() {
    setStatus('running');
    onReset().catch((error) => setStatus(classifyWriteError(error)));
  }

  return (
    <>
      <AppText color="textSecondary">{t('reset.message')}</AppText>
      <TextField
        label={t('reset.inputLabel', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        errorMessage={hasFailed ? t(`errors.save.${status}`) : undefined}
      />
      {status === 'running' && <ActivityIndicator aria-label={t('common.loading')} />}
      <Button
        variant="danger"
        label={t(hasFailed ? 'common.retry' : 'reset.confirm')}
        isDisabled={!isConfirmed || status === 'running'}
        onPress={runReset}
      />
    </>
  );
}

export function ResetDialog({ onReset, onClose }: ResetFormProps & { onClose(): void }) {
  return (
    <Dialog title={t('reset.title')} onClose={onClose}>
      <ResetForm onReset={onReset} />
    </Dialog>
  );
}
