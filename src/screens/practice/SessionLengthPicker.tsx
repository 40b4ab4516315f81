import { Button } from '../../components/ui/Button';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { getSampleSize } from '../../domain/sampling';
import { SESSION_LENGTHS } from '../../domain/studyModels';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';

interface SessionLengthPickerProps {
  /** The preference that remembers the choice. */
  preferenceName: 'sessionLength' | 'reviewLength';
  poolSize: number;
  onStart(questionCount: number): void;
}

export function SessionLengthControl({
  preferenceName,
}: Pick<SessionLengthPickerProps, 'preferenceName'>) {
  const length = useAppStore('preference', (state) => state.preferences[preferenceName]);
  const { setPreference } = useActions('preference');
  return (
    <SegmentedControl
      label={t('practice.lengthPrompt')}
      values={SESSION_LENGTHS}
      selectedValue={length}
      getLabel={(value) => (value === 'all' ? t('practice.lengthAll') : String(value))}
      onSelect={(value) => setPreference(preferenceName, value)}
    />
  );
}

/** The remembered session length, with the button that starts the session. */
export function SessionLengthPicker({
  preferenceName,
  poolSize,
  onStart,
}: SessionLengthPickerProps) {
  const length = useAppStore('preference', (state) => state.preferences[preferenceName]);
  const questionCount = getSampleSize(poolSize, length);
  return (
    <>
      <SessionLengthControl preferenceName={preferenceName} />
      <Button
        label={t('practice.start', { count: questionCount })}
        onPress={() => onStart(questionCount)}
      />
    </>
  );
}
