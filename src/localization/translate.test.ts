import { setInterfaceLanguage, t, TRANSLATIONS } from './translate';

/** Returns [key, text] for every string, with the plural forms of a key joined. */
function listStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) => {
    if (typeof value === 'string') return [[prefix + name, value]];
    if ('other' in value) return [[prefix + name, Object.values(value).join(' ')]];
    return listStrings(value, `${prefix}${name}.`);
  });
}

function listPlaceholders(language) {
  const entries = listStrings(TRANSLATIONS[language]).map(([key, text]) => [
    key,
    [...new Set(text.match(/%\{\w+\}/g))].sort(),
  ]);
  return Object.fromEntries(entries);
}

test('both languages have the same keys with the same placeholders', () => {
  expect(listPlaceholders('ko')).toEqual(listPlaceholders('en'));
});

test.each(['ko', 'en'])('every string in %s has a form for the counts 0, 1 and 2', (language) => {
  setInterfaceLanguage(language);
  for (const [key, placeholders] of Object.entries(listPlaceholders(language))) {
    const values = Object.fromEntries(placeholders.map((text) => [text.slice(2, -1), 'value']));
    for (const count of [0, 1, 2]) expect(t(key, { ...values, count })).not.toContain('[missing');
  }
});

test('no Korean particle that depends on the final consonant follows a placeholder', () => {
  const particleAfterPlaceholder = /\}["”’]?(은|는|이|가|을|를|과|와|으?로|이에요|예요)(?![가-힣])/;
  expect(
    listStrings(TRANSLATIONS.ko).filter(([, text]) => particleAfterPlaceholder.test(text)),
  ).toEqual([]);
});
