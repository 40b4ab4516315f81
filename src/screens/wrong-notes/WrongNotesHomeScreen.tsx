import { useState } from 'react';
import { View } from 'react-native';
import { LoadingState } from '../../components/LoadingState';
import { NothingPractisedState } from '../../components/NothingPractisedState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { FOLDER_FILTERS } from '../../domain/wrong-notes/wrongNotes';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useIsShort, useIsWide } from '../../hooks/useDeviceLayout';
import { buildFolderListingQuery } from '../../stores/wrong-notes/wrongNoteQueries';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { FolderList } from './FolderList';
import { ResolveAction } from './ResolveAction';

const FOLDERS_PER_PAGE = 30;

export function WrongNotesHomeScreen() {
  const { setPreference } = useActions('preference');
  const filter = useAppStore('preference', (state) => state.preferences.folderFilter);
  const [limit, setLimit] = useState(FOLDERS_PER_PAGE);
  const query = useDatabaseQuery(buildFolderListingQuery, filter, limit);
  const listing = query.data;
  const unresolvedCount = listing?.unresolvedCount ?? null;

  // On a phone in landscape, a footer would leave no room for the folders.
  const isWide = useIsWide();
  const isActionInHeader = useIsShort() && !isWide;
  const resolveAction = listing && (
    <ResolveAction
      label={t('wrongNotes.resolveAll')}
      questionIds={listing.unresolvedQuestionIds}
      isInHeader={isActionInHeader}
    />
  );

  function loadNextPage() {
    if (listing?.folders.length === limit) setLimit(limit + FOLDERS_PER_PAGE);
  }

  function renderContent() {
    if (!listing || query.isError) return <LoadingState query={query} />;
    if (unresolvedCount === null) {
      return (
        <NothingPractisedState
          title={t('wrongNotes.emptyTitle')}
          message={t('wrongNotes.emptyMessage')}
        />
      );
    }
    return (
      <>
        <View style={screenStyles.toolbar}>
          <SegmentedControl
            label={t('wrongNotes.filterLabel')}
            values={FOLDER_FILTERS}
            selectedValue={filter}
            getLabel={(value) => t(`wrongNotes.filters.${value}`)}
            onSelect={(value) => setPreference('folderFilter', value)}
          />
        </View>
        <FolderList key={listing.filter} listing={listing} onEndReached={loadNextPage} />
        {!isActionInHeader && resolveAction}
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        isRoot
        title={t('tabs.WrongNotesTab')}
        subtitle={
          unresolvedCount === null
            ? undefined
            : t('wrongNotes.remaining', { count: unresolvedCount })
        }
      >
        {isActionInHeader && resolveAction}
      </ScreenHeader>
      {renderContent()}
    </Screen>
  );
}
