import { useState } from 'react';
import { SectionList } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { readLicences, type Licence } from '../../content/licences';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { SettingsGroup, SettingsHeading, SettingsRow } from './SettingsRow';

function listSections(): { title: string; data: Licence[] }[] {
  const { fonts, packages } = readLicences();
  const statutes = {
    name: t('licences.statutes.name'),
    licence: t('licences.statutes.licence'),
    text: t('licences.statutes.text'),
  };
  return [
    { title: t('licences.statutesHeading'), data: [statutes] },
    { title: t('licences.fontsHeading'), data: fonts },
    { title: t('licences.packagesHeading'), data: packages },
  ];
}

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const [sections] = useState(listSections);
  return (
    <Screen>
      <ScreenHeader title={t('licences.title')} />
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={screenStyles.content}
        renderSectionHeader={({ section }) => <SettingsHeading title={section.title} />}
        renderItem={({ item }) => (
          <SettingsGroup>
            <SettingsRow
              title={item.name}
              description={item.licence}
              onPress={() => navigation.navigate('LicenceText', item)}
            />
          </SettingsGroup>
        )}
      />
    </Screen>
  );
}
