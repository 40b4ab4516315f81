import { I18n } from 'i18n-js';
import * as en from './en';

/** The dotted paths of `Tree`. An object with an `other` field is one pluralized string. */
type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPath<typeof en>;

// Keys are type-checked, but a value named after an i18n-js option, such as `scope`, redirects the
// lookup. Throwing makes any test that renders the string fail.
const i18n = new I18n({ en: { ...en } }, { locale: 'en', missingBehavior: 'error' });

/** `values.count` selects the plural form; `%{formattedCount}` prints it with digit grouping. */
export function t(key: TranslationKey, values?: Record<string, string | number>): string {
  const count = values?.count;
  if (typeof count !== 'number') return i18n.t(key, values);
  return i18n.t(key, { ...values, formattedCount: formatInteger(count) });
}

const integerFormat = new Intl.NumberFormat('en');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}
