import { AppText } from '../../components/ui/AppText';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Column, Row } from '../../components/ui/Stack';
import { t } from '../../localization/translate';
import type { ExportStep } from '../../stores/settings/exportStore';
import type { RestoreStep } from '../../stores/settings/restoreStore';

export function StepProgress({
  step,
  percent,
}: {
  step: ExportStep | RestoreStep;
  percent: number;
}) {
  const label = t(`backup.steps.${step}`);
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
