import { useActions, useAppStore } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { IconButton, type IconButtonVariant } from '../ui/IconButton';

interface BookmarkButtonProps {
  questionId: string;
  /** The variant while the question is not bookmarked. */
  variant: IconButtonVariant;
  /** Offers Undo after a removal, which may also remove the button's row. */
  isUndoable?: boolean;
}

export function BookmarkButton({ questionId, variant, isUndoable }: BookmarkButtonProps) {
  const isBookmarked = useAppStore('bookmark', (state) => state.questionIds.includes(questionId));
  const { toggleBookmark } = useActions('bookmark');
  const { showNotice } = useActions('notice');

  function toggleAndOfferUndo() {
    const undoRemoval = toggleBookmark(questionId);
    if (undoRemoval && isUndoable) showNotice(t('bookmarks.removed'), undoRemoval);
  }

  return (
    <IconButton
      icon="bookmark"
      isOutlined={!isBookmarked}
      variant={isBookmarked ? 'action' : variant}
      label={t(isBookmarked ? 'question.removeBookmark' : 'question.addBookmark')}
      onPress={toggleAndOfferUndo}
    />
  );
}
