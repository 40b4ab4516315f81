import { MAX_BACKUP_MEGABYTES } from '../../backup/backupFormat';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { RestoreConfirmation } from './RestoreConfirmation';
import { SettingsRow } from './SettingsRow';
import { StepProgress } from './StepProgress';

function RestoreDialog() {
  const task = useAppStore('restore', (state) => state.task);
  const { chooseBackup, closeRestore } = useActions('restore');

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
      return <RestoreConfirmation confirmation={task} />;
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
