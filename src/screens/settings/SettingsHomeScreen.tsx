import { Divider } from 'react-native-paper';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppScrollView } from '../../components/ui/AppScrollView';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { DailyGoalField, ExamDateField } from '../plan/GoalFields';
import { AboutCard } from './AboutCard';
import { ErrorLogRow } from './ErrorLogRow';
import { ExportRow } from './ExportRow';
import { LanguagePicker } from './LanguagePicker';
import { ResetRow } from './ResetRow';
import { RestoreRow } from './RestoreRow';
import { SettingsGroup, SettingsHeading, SettingsRow } from './SettingsRow';

export function SettingsHomeScreen({ navigation }: ScreenProps<'SettingsHome'>) {
  // A narrow window has no Settings tab, so it needs the back button.
  const isWide = useIsWide();
  return (
    <Screen>
      <ScreenHeader isRoot={isWide} title={t('tabs.SettingsTab')} />
      <AppScrollView contentContainerStyle={screenStyles.content}>
        <SettingsHeading title={t('goal.heading')} />
        <ExamDateField />
        <DailyGoalField note={t('goal.appliesLater')} />
        <SettingsHeading title={t('settings.languageHeading')} />
        <LanguagePicker />
        <SettingsHeading title={t('settings.dataHeading')} />
        <SettingsGroup>
          <ExportRow />
          <Divider />
          <RestoreRow />
          <Divider />
          <ResetRow />
        </SettingsGroup>
        <SettingsHeading title={t('settings.aboutHeading')} />
        <AboutCard />
        <SettingsGroup>
          <SettingsRow
            icon="circle-exclamation"
            title={t('errorMarks.title')}
            description={t('errorMarks.description')}
            onPress={() => navigation.navigate('ErrorMarks')}
          />
          <Divider />
          <SettingsRow
            icon="file-lines"
            title={t('licences.title')}
            description={t('licences.description')}
            onPress={() => navigation.navigate('Licences')}
          />
          <Divider />
          <ErrorLogRow />
        </SettingsGroup>
      </AppScrollView>
    </Screen>
  );
}
