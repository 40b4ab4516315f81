import { normalizeTitle, validateTitle } from './noteTitle';

test.each(['', '   '])('rejects the blank title %j', (title) => {
  expect(validateTitle(title)).toBe('empty');
});

test.each([
  ['Latin letters', 'a'],
  ['Hangul syllables', '석'],
  ['decomposed Hangul syllables', '석'.normalize('NFD')],
  ['surrogate pairs', '🦷'],
])('scenario 15: the limit is 60 %s', (_name, character) => {
  expect(validateTitle(character.repeat(60))).toBeNull();
  expect(validateTitle(character.repeat(61))).toBe('tooLong');
});

test('stores a title trimmed and composed', () => {
  expect(normalizeTitle(` ${'석고'.normalize('NFD')} `)).toBe('석고');
});
