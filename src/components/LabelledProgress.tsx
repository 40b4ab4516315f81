import { t } from '../localization/translate';
import { AppText } from './ui/AppText';
import { ProgressBar } from './ui/ProgressBar';
import { Column, Row } from './ui/Stack';

export function LabelledProgress({ label, percent }: { label: string; percent: number }) {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="sm"
    >
      <Row shouldSpread>
        <AppText color="textSecondary">{label}</AppText>
        <AppText variant="bodyBold">{t('backup.percent', { percent })}</AppText>
      </Row>
      <ProgressBar fraction={percent / 100} />
    </Column>
  );
}
