import { useCallback } from 'react';
import { AppList } from '../../components/ui/AppList';
import { EmptyState } from '../../components/ui/EmptyState';
import { screenStyles } from '../../components/ui/Screen';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { useDetailParams, useStackNavigation } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';
import type { FolderListing } from '../../stores/wrong-notes/wrongNoteQueries';
import { FolderRow } from './FolderRow';
import { MostMissedLink } from './MostMissedLink';

interface FolderListProps {
  listing: FolderListing;
  onEndReached(): void;
}

export function FolderList({ listing: { filter, folders }, onEndReached }: FolderListProps) {
  const navigation = useStackNavigation();
  const isWide = useIsWide();
  const openFolderId = useDetailParams('FolderDetail')?.folderId;
  const openFolder = useCallback(
    (folderId: string, date: string) => navigation.navigate('FolderDetail', { folderId, date }),
    [navigation],
  );

  if (filter !== 'all' && folders.length === 0) {
    return (
      <EmptyState
        mood={filter === 'unresolved' ? 'cheering' : 'thinking'}
        title={t(`wrongNotes.noMatch.${filter}.title`)}
        message={t(`wrongNotes.noMatch.${filter}.message`)}
      />
    );
  }
  return (
    <AppList
      testID="folder-list"
      data={folders}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={MostMissedLink}
      onEndReached={onEndReached}
      renderItem={({ item }) => (
        <FolderRow {...item} isSelected={isWide && item.id === openFolderId} onOpen={openFolder} />
      )}
    />
  );
}
