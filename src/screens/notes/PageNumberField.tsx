import { TextField } from '../../components/ui/TextField';
import { t } from '../../localization/translate';

/** Returns null unless `text` is a whole number from `min` to `max`. */
export function parsePageNumber(text: string, min: number, max: number): number | null {
  const number = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
  return number >= min && number <= max ? number : null;
}

interface PageNumberFieldProps {
  label: string;
  value: string;
  min: number;
  max: number;
  onChangeText(text: string): void;
}

export function PageNumberField({ min, max, ...props }: PageNumberFieldProps) {
  const isValid = parsePageNumber(props.value, min, max) !== null;
  return (
    <TextField
      {...props}
      inputMode="numeric"
      selectTextOnFocus
      errorMessage={isValid ? undefined : t('notes.pages.numberError', { min, max })}
    />
  );
}
