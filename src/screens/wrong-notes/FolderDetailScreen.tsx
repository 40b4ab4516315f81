import { useEffect, useState } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { SendToNoteButton } from '../../components/notes/SendToNoteButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppList } from '../../components/ui/AppList';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScreenFooter, screenStyles } from '../../components/ui/Screen';
import type { WrongItem } from '../../domain/studyModels';
import { isUnresolved, selectItemsToResolve } from '../../domain/wrong-notes/wrongNotes';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { buildFolderItemsQuery } from '../../stores/wrong-notes/wrongNoteQueries';
import { useActions, useContent } from '../../hooks/useRuntime';
import { useCloseScreen } from '../../hooks/useStackNavigation';
import { useStartSession } from '../../hooks/useStartSession';
import { formatDate } from '../../localization/format';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { WrongItemRow } from './WrongItemRow';

function FolderItems({ folderId, items }: { folderId: string; items: readonly WrongItem[] }) {
  const content = useContent();
  const startSession = useStartSession();
  const { deleteItem } = useActions('wrongNote');
  const [itemToDelete, setItemToDelete] = useState<WrongItem | null>(null);
  const itemsToResolve = selectItemsToResolve(
    items,
    (id) => content.findQuestion(id) !== undefined,
  );
  const questions = content.listAvailableQuestions(itemsToResolve.map((item) => item.questionId));

  return (
    <>
      <AppList
        data={items}
        contentContainerStyle={screenStyles.content}
        renderItem={({ item }) => <WrongItemRow item={item} onDelete={setItemToDelete} />}
      />
      {questions.length > 0 && (
        <ScreenFooter>
          <Button
            icon="rotate-right"
            label={t('wrongNotes.resolveFolder')}
            onPress={() => startSession({ mode: 'folder', folderId, questions })}
          />
        </ScreenFooter>
      )}
      {itemToDelete && (
        <ConfirmDialog
          title={t('wrongNotes.deleteItemTitle')}
          message={t('wrongNotes.deleteItemMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteItem(itemToDelete)}
          onClose={() => setItemToDelete(null)}
        />
      )}
    </>
  );
}

export function FolderDetailScreen({ route }: ScreenProps<'FolderDetail'>) {
  const { folderId, date } = route.params;
  const closeScreen = useCloseScreen();
  const { deleteFolder } = useActions('wrongNote');
  const query = useDatabaseQuery(buildFolderItemsQuery, folderId);
  const items = query.data;
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  const isDeleted = items?.length === 0;
  useEffect(() => {
    if (isDeleted) closeScreen();
  }, [isDeleted, closeScreen]);

  const references = useContent()
    .listAvailableQuestions(items?.map((item) => item.questionId) ?? [])
    .map(({ id }) => ({ kind: 'question' as const, refId: id }));
  const title = formatDate(date, 'long');
  const questions = t('common.questionCount', { count: items?.length ?? 0 });
  const remaining = t('wrongNotes.remaining', { count: items?.filter(isUnresolved).length ?? 0 });
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={items && `${questions} · ${remaining}`}>
        <SendToNoteButton
          references={references}
          label={t('notes.sendFolder')}
          iconVariant="surface"
        />
        {items && (
          <IconButton
            icon="trash-can"
            label={t('wrongNotes.deleteFolder')}
            onPress={() => setIsDeleteOpen(true)}
          />
        )}
      </ScreenHeader>
      {!items || query.isError ? (
        <LoadingState query={query} />
      ) : (
        <FolderItems key={folderId} folderId={folderId} items={items} />
      )}
      {isDeleteOpen && (
        <ConfirmDialog
          title={t('wrongNotes.deleteFolderTitle')}
          message={t('wrongNotes.deleteFolderMessage', { questions, date: title })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteFolder(folderId)}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </Screen>
  );
}
