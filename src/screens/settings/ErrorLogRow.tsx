import { useActions, useRuntime } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { SettingsRow } from './SettingsRow';

export function ErrorLogRow() {
  const { services, content, errorLog } = useRuntime();
  const { showNotice } = useActions('notice');

  async function shareErrorLog() {
    const entries = await errorLog.listEntries();
    if (entries.length === 0) return showNotice(t('settings.errorLog.empty'));
    const heading = `Cuspid ${services.appVersion}, content ${content.meta.version}`;
    await services
      .shareText([heading, ...entries].join('\n\n'))
      .catch(() => showNotice(t('errors.share')));
  }

  return (
    <SettingsRow
      icon="bug"
      title={t('settings.errorLog.title')}
      description={t('settings.errorLog.description')}
      onPress={shareErrorLog}
    />
  );
}
