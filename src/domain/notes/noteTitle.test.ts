import { normalizeTitle, validateTitle, validateTitleInput } from './noteTitle';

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

test.each(['\u200B', '\u3164\u3164', ' \u2060\uFE0F', '\u2800', '\u115F\u1160', '\u0007'])(
  'refuses the invisible title %j as input, but accepts it in a backup',
  (title) => expect([validateTitleInput(title), validateTitle(title)]).toEqual(['empty', null]),
);

test('accepts an emoji that contains invisible characters', () => {
  expect(validateTitleInput('👩‍⚕️')).toBeNull();
});
