import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import type { Confirmation } from '../../stores/settings/restoreStore';
import { BackupContents } from './BackupContents';
import { MergePreviewCard } from './MergePreviewCard';

/** Offers the merge first. Replacing has a step of its own, because it cannot be undone. */
export function RestoreConfirmation({ confirmation }: { confirmation: Confirmation }) {
  const { restartApp } = useRuntime();
  const { confirmRestore, closeRestore } = useActions('restore');
  const { lastFailure, summary } = confirmation;
  const [action, setAction] = useState(lastFailure?.action ?? 'merge');
  const hasFailed = lastFailure?.action === action;

  async function confirmAndRestart() {
    if (await confirmRestore(action))
      await restartApp(action === 'merge' ? 'backup.merge.done' : 'backup.restore.done');
  }

  const failureMessage = hasFailed && (
    <AppText role="alert" variant="smallBold" color="onWrongContainer">
      {t(`errors.save.${lastFailure.cause}`)}
    </AppText>
  );
  if (action === 'replace') {
    return (
      <Dialog title={t('backup.restore.confirmTitle')} onClose={closeRestore}>
        <BackupContents summary={summary} />
        <AppText color="textSecondary">{t('backup.restore.warning')}</AppText>
        {failureMessage}
        <Button
          variant="danger"
          label={t(hasFailed ? 'common.retry' : 'backup.restore.confirm')}
          onPress={confirmAndRestart}
        />
      </Dialog>
    );
  }
  return (
    <Dialog title={t('backup.merge.title')} onClose={closeRestore}>
      <MergePreviewCard confirmation={confirmation} />
      <AppText color="textSecondary">{t('backup.merge.explanation')}</AppText>
      {failureMessage}
      <Button
        label={t(hasFailed ? 'common.retry' : 'backup.merge.confirm')}
        onPress={confirmAndRestart}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('backup.merge.replaceInstead')}
        onPress={() => setAction('replace')}
      />
    </Dialog>
  );
}
