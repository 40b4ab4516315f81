import { useState } from 'react';
import { ResetDialog } from '../../components/ResetDialog';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { t } from '../../localization/translate';
import type { StartupFailure } from '../../stores/startupStore';

interface StartupErrorScreenProps {
  failure: StartupFailure;
  /** The technical error message, for a bug report. */
  detail: string;
  onRetry(): void;
  onReset(): Promise<void>;
}

export function StartupErrorScreen({ failure, detail, onRetry, onReset }: StartupErrorScreenProps) {
  const [isResetOpen, setIsResetOpen] = useState(false);
  return (
    <Screen>
      <EmptyState
        mood="worried"
        title={t(`startup.${failure}.title`)}
        message={t(`startup.${failure}.message`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        {failure !== 'content' && (
          <Button variant="danger" label={t('reset.action')} onPress={() => setIsResetOpen(true)} />
        )}
        <AppText variant="caption" color="textSecondary" isCentered selectable numberOfLines={4}>
          {detail}
        </AppText>
      </EmptyState>
      {isResetOpen && <ResetDialog onReset={onReset} onClose={() => setIsResetOpen(false)} />}
    </Screen>
  );
}
