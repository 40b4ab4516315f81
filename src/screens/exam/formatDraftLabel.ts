import { t } from '../../localization/translate';

interface DraftStatus {
  index: number;
  isAnswered: boolean;
  isFlagged: boolean;
  isCurrent: boolean;
}

/** Returns the accessibility label of the control that opens question `index`. */
export function formatDraftLabel({ index, isAnswered, isFlagged, isCurrent }: DraftStatus): string {
  let label = t(isAnswered ? 'exam.answeredCell' : 'exam.blankCell', { number: index + 1 });
  if (isFlagged) label = t('exam.flaggedCell', { label });
  if (isCurrent) label = t('exam.currentCell', { label });
  return label;
}
