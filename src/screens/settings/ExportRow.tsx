import { MAX_BACKUP_MEGABYTES } from '../../backup/backupFormat';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { formatEditTime } from '../../localization/formatEditTime';
import { t } from '../../localization/translate';
import { SettingsRow } from './SettingsRow';
import { StepProgress } from './StepProgress';

function ExportDialog() {
  const task = useAppStore('export', (state) => state.task);
  const { exportBackup, shareFile, closeExport } = useActions('export');

  switch (task.status) {
    case 'idle':
    case 'sharing':
      return null;
    case 'running':
      return (
        <Dialog title={t('backup.export.action')} isDismissable={false} onClose={closeExport}>
          <StepProgress step={task.step} percent={task.percent} />
        </Dialog>
      );
    case 'failed':
      return (
        <Dialog title={t('backup.export.failureTitle')} onClose={closeExport}>
          <AppText role="alert" color="textSecondary">
            {t(`backup.export.failures.${task.failure}`)}
          </AppText>
          <Button label={t('common.retry')} onPress={exportBackup} />
        </Dialog>
      );
    case 'unrestorable':
      return (
        <Dialog title={t('backup.export.unrestorableTitle')} onClose={closeExport}>
          <AppText role="alert" color="textSecondary">
            {task.error.code === 'oversized'
              ? t('backup.export.oversized', { limit: MAX_BACKUP_MEGABYTES })
              : t('backup.export.invalid', { detail: task.error.message })}
          </AppText>
          <Button
            variant="secondary"
            label={t('backup.export.shareAnyway')}
            onPress={() => shareFile(task.file)}
          />
        </Dialog>
      );
  }
}

export function ExportRow() {
  const { exportBackup } = useActions('export');
  const lastBackupAt = useAppStore('preference', (state) => state.preferences.lastBackupAt);
  const today = useToday();
  const lastBackup =
    lastBackupAt === null
      ? t('backup.export.never')
      : t('backup.export.last', { time: formatEditTime(lastBackupAt, today) });
  return (
    <>
      <SettingsRow
        icon="arrow-up-from-bracket"
        title={t('backup.export.action')}
        description={`${t('backup.export.description')}\n${lastBackup}`}
        onPress={exportBackup}
      />
      <ExportDialog />
    </>
  );
}
