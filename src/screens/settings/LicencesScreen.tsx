import { useState } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppList } from '../../components/ui/AppList';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { readLicences, type Licence } from '../../content/licences';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { SettingsGroup, SettingsHeading, SettingsRow } from './SettingsRow';

/** Each section's heading, followed by its licences. */
function listRows(): (string | Licence)[] {
  const { fonts, packages } = readLicences();
  const statutes = {
    name: t('licences.statutes.name'),
    licence: t('licences.statutes.licence'),
    text: t('licences.statutes.text'),
  };
  return [
    t('licences.statutesHeading'),
    statutes,
    t('licences.fontsHeading'),
    ...fonts,
    t('licences.packagesHeading'),
    ...packages,
  ];
}

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const [rows] = useState(listRows);
  return (
    <Screen>
      <ScreenHeader title={t('licences.title')} />
      <AppList
        data={rows}
        contentContainerStyle={screenStyles.content}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SettingsHeading title={item} />
          ) : (
            <SettingsGroup>
              <SettingsRow
                title={item.name}
                description={item.licence}
                onPress={() => navigation.navigate('LicenceText', item)}
              />
            </SettingsGroup>
          )
        }
      />
    </Screen>
  );
}
