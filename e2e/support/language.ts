// The `test` fixture sets the interface language of this process from Playwright's `locale`, so the
// app's own `t` and the functions here return the text that the page shows.
import escapeRegExp from 'lodash/escapeRegExp';
import get from 'lodash/get';
import { getInterfaceLanguage, t, TRANSLATIONS } from '../../src/localization/translate';
import { CONTENT } from './content';

export { t };

export const LOCALES = { ko: 'ko-KR', en: 'en-US' };

export function getEdition() {
  return CONTENT.editions[getInterfaceLanguage()];
}

export function matchPrefix(text) {
  return new RegExp(`^${escapeRegExp(text)}`);
}

/** Matches the string `key` in any plural form, with any text in its placeholders. */
export function matchTemplate(key) {
  const entry = get(TRANSLATIONS[getInterfaceLanguage()], key);
  const templates = typeof entry === 'string' ? [entry] : Object.values(entry);
  const patterns = templates.map((template) =>
    template
      .split(/%\{\w+\}/)
      .map(escapeRegExp)
      .join('.+'),
  );
  return new RegExp(`^(${patterns.join('|')})$`);
}
