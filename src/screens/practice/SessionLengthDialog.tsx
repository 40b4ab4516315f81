import { AppText } from '../../components/ui/AppText';
import { Dialog } from '../../components/ui/Dialog';
import { useStartSession } from '../../hooks/useStartSession';
import { t } from '../../localization/translate';
import type { SessionRequest } from '../../stores/practice/sessionStore';
import { SessionLengthPicker } from './SessionLengthPicker';
import { useSessionName } from './useSessionName';

interface SessionLengthDialogProps {
  request: SessionRequest;
  onClose(): void;
}

export function SessionLengthDialog({ request, onClose }: SessionLengthDialogProps) {
  const startSession = useStartSession();

  function closeAndStart(questionCount: number) {
    onClose();
    startSession(request, questionCount);
  }

  return (
    <Dialog title={useSessionName(request)} onClose={onClose}>
      <AppText color="textSecondary">{t('practice.lengthPrompt')}</AppText>
      <SessionLengthPicker
        preferenceName="sessionLength"
        poolSize={request.questions.length}
        onStart={closeAndStart}
      />
    </Dialog>
  );
}
