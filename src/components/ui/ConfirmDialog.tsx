import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  variant = 'danger',
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  function closeAndConfirm() {
    onClose();
    onConfirm();
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <Button label={confirmLabel} variant={variant} onPress={closeAndConfirm} />
    </Dialog>
  );
}
