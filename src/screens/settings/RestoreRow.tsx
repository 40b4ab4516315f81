import { MAX_BACKUP_MEGABYTES } from '../../backup/backupFormat';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useActions, useAppStore, useRuntime } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { BackupContents } from './BackupContents';
import { SettingsRow } from './SettingsRow';
import { StepProgress } from './StepProgress';

function RestoreDialog() {
  const { restartApp } = useRuntime();
  const task = useAppStore('restore', (state) => state.task);
  const { chooseBackup, confirmRestore, closeRestore } = useActions('restore');

  async function restoreAndRestart() {
    if (await confirmRestore()) await restartApp('backup.restore.done');
  }

  switch (task.status) {
    case 'idle':
    case 'picking':
      return null;
    case 'running':
      return (
        <Dialog title={t('backup.restore.action')} isDismissable={false} onClose={closeRestore}>
          <StepProgress step={task.step} percent={task.percent} />
        </Dialog>
      );
    case 'confirming':
      return (
        <Dialog title={t('backup.restore.confirmTitle')} onClose={closeRestore}>
          <BackupContents summary={task.summary} />
          <AppText color="textSecondary">{t('backup.restore.warning')}</AppText>
          {task.saveFailure && (
            <AppText role="alert" variant="smallBold" color="onWrongContainer">
              {t(`errors.save.${task.saveFailure}`)}
            </AppText>
          )}
          <Button
            variant="danger"
            label={t(task.saveFailure ? 'common.retry' : 'backup.restore.confirm')}
            onPress={restoreAndRestart}
          />
        </Dialog>
      );
    case 'failed':
      return (
        <Dialog
          title={t(`backup.restore.failures.${task.failure}.title`)}
          closeLabel={t('common.close')}
          onClose={closeRestore}
        >
          <AppText role="alert" color="textSecondary">
            {t(`backup.restore.failures.${task.failure}.message`, { limit: MAX_BACKUP_MEGABYTES })}
          </AppText>
          <AppText color="textSecondary">{t('backup.restore.unchanged')}</AppText>
          {task.failure === 'damaged' && (
            <AppText variant="caption" color="textSecondary" selectable>
              {task.detail}
            </AppText>
          )}
          <Button label={t('backup.restore.chooseAnother')} onPress={chooseBackup} />
        </Dialog>
      );
  }
}

export function RestoreRow() {
  const { chooseBackup } = useActions('restore');
  return (
    <>
      <SettingsRow
        icon="clock-rotate-left"
        title={t('backup.restore.action')}
        description={t('backup.restore.description', { limit: MAX_BACKUP_MEGABYTES })}
        onPress={chooseBackup}
      />
      <RestoreDialog />
    </>
  );
}
