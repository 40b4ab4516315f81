import sumBy from 'lodash/sumBy';
import { LoadingState } from '../../components/LoadingState';
import { NothingPractisedState } from '../../components/NothingPractisedState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../components/ui/Screen';
import { useLoader } from '../../hooks/useLoader';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { FolderList } from './FolderList';

export function WrongNotesHomeScreen() {
  const loader = useLoader(useActions('wrongNote').loadFolders);
  const folders = useAppStore('wrongNote', (state) => state.folders);
  const unresolvedCount = sumBy(folders, (folder) => folder.unresolvedCount);

  function renderContent() {
    if (!folders || loader.hasFailed) return <LoadingState loader={loader} />;
    if (folders.length > 0) return <FolderList folders={folders} />;
    return (
      <NothingPractisedState
        title={t('wrongNotes.emptyTitle')}
        message={t('wrongNotes.emptyMessage')}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        isRoot
        title={t('tabs.WrongNotesTab')}
        subtitle={
          folders?.length ? t('wrongNotes.remaining', { count: unresolvedCount }) : undefined
        }
      />
      {renderContent()}
    </Screen>
  );
}
