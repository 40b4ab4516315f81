import { useActions, useAppStore } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { IconButton, type IconButtonVariant } from '../ui/IconButton';

interface BookmarkButtonProps {
  questionId: string;
  /** The variant while the question is not bookmarked. */
  variant: IconButtonVariant;
}

export function BookmarkButton({ questionId, variant }: BookmarkButtonProps) {
  const isBookmarked = useAppStore('bookmark', (state) => state.questionIds.includes(questionId));
  const { toggleBookmark } = useActions('bookmark');
  return (
    <IconButton
      icon="bookmark"
      isOutlined={!isBookmarked}
      variant={isBookmarked ? 'action' : variant}
      label={t(isBookmarked ? 'question.removeBookmark' : 'question.addBookmark')}
      onPress={() => toggleBookmark(questionId)}
    />
  );
}
