import { I18n } from 'i18n-js';
import type { Language } from '../domain/language';
import * as en from './en';
import * as ko from './ko';

/** The dotted paths of `Tree`. An object with an `other` field is one pluralized string. */
type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPath<typeof en>;

/** Every key of `Tree`. Korean has no plural, so it needs only the form `other`. */
type Translation<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string
    ? string
    : Tree[Key] extends { other: string }
      ? string | { zero: string; other: string }
      : Translation<Tree[Key]>;
};

export const TRANSLATIONS = { en: { ...en }, ko: { ...ko } satisfies Translation<typeof en> };

// Keys are type-checked, but a value named after an i18n-js option, such as `scope`, redirects the
// lookup. Throwing makes any test that renders the string fail.
const i18n = new I18n(TRANSLATIONS, { locale: 'en', missingBehavior: 'error' });
// The default rule asks for the form `one` when the count is 1.
i18n.pluralization.register('ko', (_, count) => (count === 0 ? ['zero', 'other'] : ['other']));

/** Affects later calls of `t`. The root remounts the screens, so that they call it again. */
export function setInterfaceLanguage(language: Language): void {
  i18n.locale = language;
}

export function getInterfaceLanguage(): Language {
  return i18n.locale as Language;
}

export function subscribeToInterfaceLanguage(listener: () => void): () => void {
  return i18n.onChange(listener);
}

/** `values.count` selects the plural form; `%{formattedCount}` prints it with digit grouping. */
export function t(key: TranslationKey, values?: Record<string, string | number>): string {
  const count = values?.count;
  if (typeof count !== 'number') return i18n.t(key, values);
  return i18n.t(key, { ...values, formattedCount: formatInteger(count) });
}

// Korean groups digits as English does.
const integerFormat = new Intl.NumberFormat('en');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}
