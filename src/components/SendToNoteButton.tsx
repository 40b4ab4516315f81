import type { BlockReference } from '../domain/noteModels';
import type { IconButtonVariant } from './ui/IconButton';

interface SendToNoteButtonProps {
  reference: BlockReference;
  /** Renders an icon button of this variant instead of a labelled button. */
  iconVariant?: IconButtonVariant;
}

export function SendToNoteButton(_props: SendToNoteButtonProps) {
  return null;
}
