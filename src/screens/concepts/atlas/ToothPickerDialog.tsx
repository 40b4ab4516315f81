import { AppScrollView } from '../../../components/ui/AppScrollView';
import { Dialog } from '../../../components/ui/Dialog';
import { OptionRow } from '../../../components/ui/OptionRow';
import type { AtlasTooth } from '../../../domain/figures/atlas';
import { t } from '../../../localization/translate';

interface ToothPickerDialogProps {
  teeth: readonly AtlasTooth[];
  selectedId: string | undefined;
  onPick(toothId: string): void;
  onClose(): void;
}

export function ToothPickerDialog({ teeth, selectedId, onPick, onClose }: ToothPickerDialogProps) {
  return (
    <Dialog title={t('atlas.chooseTooth')} isScrollable={false} onClose={onClose}>
      <AppScrollView role="radiogroup" aria-label={t('atlas.chooseTooth')}>
        {teeth.map(({ id, name }) => (
          <OptionRow
            key={id}
            icon="tooth"
            title={name}
            isSelected={id === selectedId}
            onSelect={() => onPick(id)}
          />
        ))}
      </AppScrollView>
    </Dialog>
  );
}
