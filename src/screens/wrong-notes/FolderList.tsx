import { useCallback, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { screenStyles } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { WrongFolderSummary } from '../../domain/studyModels';
import { filterFolders, FOLDER_FILTERS } from '../../domain/wrongNotes';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { useDetailParams, useStackNavigation } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';
import { FolderRow } from './FolderRow';

export function FolderList({ folders }: { folders: readonly WrongFolderSummary[] }) {
  const navigation = useStackNavigation();
  const isWide = useIsWide();
  const openFolderId = useDetailParams('FolderDetail')?.folderId;
  const filter = useAppStore('preference', (state) => state.preferences.folderFilter);
  const { setPreference } = useActions('preference');
  const matchingFolders = useMemo(() => filterFolders(folders, filter), [folders, filter]);
  const openFolder = useCallback(
    (folderId: string, date: string) => navigation.navigate('FolderDetail', { folderId, date }),
    [navigation],
  );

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
      {filter !== 'all' && matchingFolders.length === 0 ? (
        <EmptyState
          mood={filter === 'unresolved' ? 'cheering' : 'thinking'}
          title={t(`wrongNotes.noMatch.${filter}.title`)}
          message={t(`wrongNotes.noMatch.${filter}.message`)}
        />
      ) : (
        <FlatList
          data={matchingFolders}
          contentContainerStyle={screenStyles.content}
          renderItem={({ item }) => (
            <FolderRow
              {...item}
              isSelected={isWide && item.id === openFolderId}
              onOpen={openFolder}
            />
          )}
        />
      )}
    </>
  );
}
