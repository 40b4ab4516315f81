import { Button } from '../../components/ui/Button';
import type { StartedStep } from '../../domain/plan/planProgress';
import { t } from '../../localization/translate';
import { useOpenPlanStep } from './useOpenPlanStep';

export function NextStepButton({ step }: { step: StartedStep }) {
  const openStep = useOpenPlanStep('replace');
  return (
    <Button
      variant="action"
      trailingIcon="arrow-right"
      label={t('plan.nextStep', { name: t(`practice.modes.${step.mode}`) })}
      onPress={() => openStep(step)}
    />
  );
}
