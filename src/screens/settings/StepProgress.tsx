import { LabelledProgress } from '../../components/LabelledProgress';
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
  return <LabelledProgress label={t(`backup.steps.${step}`)} percent={percent} />;
}
