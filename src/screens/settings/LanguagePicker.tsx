import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { LANGUAGE_SETTINGS } from '../../domain/language';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';

export function LanguagePicker() {
  const setting = useAppStore('preference', (state) => state.preferences.language);
  const { setPreference } = useActions('preference');
  return (
    <SegmentedControl
      label={t('settings.languageHeading')}
      values={LANGUAGE_SETTINGS}
      selectedValue={setting}
      getLabel={(value) => t(`settings.languages.${value}`)}
      onSelect={(value) => setPreference('language', value)}
    />
  );
}
