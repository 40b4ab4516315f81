import { ScreenHeader } from '../../components/ScreenHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { t } from '../../localization/translate';

export function ConceptUnavailableScreen() {
  return (
    <Screen>
      <ScreenHeader title={t('tabs.ConceptsTab')} />
      <EmptyState
        mood="worried"
        title={t('concepts.unavailable')}
        message={t('concepts.unavailableHint')}
      />
    </Screen>
  );
}
