import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { getSampleSize } from '../../domain/sampling';
import { SESSION_LENGTHS, type SessionLength } from '../../domain/studyModels';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import type { SessionRequest } from '../../stores/sessionStore';
import { useSessionName } from './useSessionName';

interface SessionLengthDialogProps {
  request: SessionRequest;
  onStart(length: SessionLength): void;
  onClose(): void;
}

export function SessionLengthDialog({ request, onStart, onClose }: SessionLengthDialogProps) {
  const length = useAppStore('preference', (state) => state.preferences.sessionLength);
  const { setPreference } = useActions('preference');

  function startSession() {
    onClose();
    onStart(length);
  }

  return (
    <Dialog title={useSessionName(request)} onClose={onClose}>
      <AppText color="textSecondary">{t('practice.lengthPrompt')}</AppText>
      <SegmentedControl
        label={t('practice.lengthPrompt')}
        values={SESSION_LENGTHS}
        selectedValue={length}
        getLabel={(value) => (value === 'all' ? t('practice.lengthAll') : String(value))}
        onSelect={(value) => setPreference('sessionLength', value)}
      />
      <Button
        label={t('practice.start', { count: getSampleSize(request.questions.length, length) })}
        onPress={startSession}
      />
    </Dialog>
  );
}
