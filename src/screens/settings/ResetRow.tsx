import { useState } from 'react';
import { ResetDialog } from '../../components/ResetDialog';
import { useActions, useAppStore, useRuntime } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { SettingsRow } from './SettingsRow';

export function ResetRow() {
  const { restartApp } = useRuntime();
  const { resetUserData } = useActions('reset');
  const isResetting = useAppStore('reset', (state) => state.isResetting);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function resetAndRestart() {
    await resetUserData();
    await restartApp('reset.done');
  }

  function closeDialog() {
    // A running reset cannot be cancelled, and the dialog has to show its failure.
    if (!isResetting) setIsDialogOpen(false);
  }

  return (
    <>
      <SettingsRow
        isDestructive
        icon="trash-can"
        title={t('reset.action')}
        description={t('settings.resetDescription')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <ResetDialog onReset={resetAndRestart} onClose={closeDialog} />}
    </>
  );
}
