import * as fc from 'fast-check';
import { buildCard, buildQuestion } from '../../../test/testContent';
import { createSearchIndex } from './search';
import { getCardSearchFields, getQuestionSearchFields } from './searchFields';
import { composeText, normalizeText } from './searchText';

function searchTitles(cardFields, query) {
  const index = createSearchIndex(cardFields.map(buildCard), (card) =>
    getCardSearchFields(card, card.ko.title),
  );
  return index.search(query).map((card) => card.title);
}

function isMatch(fields, query) {
  return searchTitles([fields], query).length === 1;
}

describe('matching', () => {
  test.each([
    ['case', 'Vicat needle', 'VICAT nEEdle'],
    ['accents in the card', 'Fränkel appliance', 'frankel'],
    ['accents in the query', 'Frankel appliance', 'Fränkel'],
    ['the normalization form of an accent', 'Fränkel appliance', 'Fränkel'.normalize('NFD')],
    ['surrounding spaces', 'Vicat needle', ' \t vicat\u3000'],
    ['word order', 'Vicat needle', 'needle vicat'],
    ['subscripts', 'CaSO₄ powder', 'caso4'],
    ['the form of an apostrophe', 'Ante’s law', "ante's"],
    ['the form of a dash', 'Cobalt–chromium', 'cobalt-chromium'],
  ])('ignores %s', (_rule, definition, query) => {
    expect(isMatch({ definition }, query)).toBe(true);
  });

  test('requires every word', () => {
    expect(isMatch({ definition: 'Vicat needle' }, 'vicat gillmore')).toBe(false);
  });

  test('accepts words from different fields', () => {
    expect(isMatch({ title: 'Vicat', example: 'A needle' }, 'needle vicat')).toBe(true);
  });

  test('does not match a word across two fields', () => {
    expect(isMatch({ example: 'Vic', simplyPut: 'at' }, 'vicat')).toBe(false);
  });

  const table = { caption: 'Types', headers: ['Type', 'Use'], rows: [['IV', 'Dies']] };
  test.each([
    ['title', { title: 'Vicat' }],
    ['Korean term', { ko: { title: 'Vicat 침' } }],
    ['definition', { definition: 'Vicat' }],
    ['characteristics', { characteristics: ['One', 'Two', 'Vicat'] }],
    ['example', { example: 'Vicat' }],
    ['summary', { simplyPut: 'Vicat' }],
    ['table caption', { tables: [{ ...table, caption: 'Vicat' }] }],
    ['table headers', { tables: [{ ...table, headers: ['Type', 'Vicat'] }] }],
    ['table cells', { tables: [table, { ...table, rows: [['IV', 'Vicat']] }] }],
    ['legal basis', { legalBasis: 'Vicat' }],
    ['check note', { checkNote: 'Vicat' }],
  ])('covers the %s', (_field, fields) => {
    expect(isMatch(fields, 'vicat')).toBe(true);
  });

  test.each(['(', '*', '%', '.*', '[a-z]', '\\', '_'])('treats %s as plain text', (query) => {
    const cards = [{ title: 'Without' }, { title: 'With', definition: `a ${query} b` }];
    expect(searchTitles(cards, query)).toEqual(['With']);
  });

  test.each([
    ['NFC', 'NFC'],
    ['NFD', 'NFC'],
    ['NFC', 'NFD'],
  ])('scenario 16: 석고 in %s finds the cards that contain 경석고 in %s', (queryForm, cardForm) => {
    const term = '경석고'.normalize(cardForm);
    const cards = [
      { title: 'Stone', ko: { title: term } },
      { title: 'Wax' },
      { title: 'Die', example: `Poured in ${term}.` },
    ];
    expect(searchTitles(cards, '석고'.normalize(queryForm))).toEqual(['Stone', 'Die']);
  });

  test('does not match part of a Hangul syllable', () => {
    expect(isMatch({ ko: { title: '침' } }, '치')).toBe(false);
  });

  test('returns every record for a blank query', () => {
    expect(searchTitles([{ title: 'A' }, { title: 'B' }], '  ')).toEqual(['A', 'B']);
  });

  test.each(['stem 7', 'fourth', 'explanation 7'])('finds a question by "%s"', (query) => {
    const question = buildQuestion(7);
    expect(createSearchIndex([question], getQuestionSearchFields).search(query)).toEqual([
      question,
    ]);
  });
});

describe('ranking', () => {
  test('lists title matches first, and otherwise keeps the order of the records', () => {
    const cards = [
      { title: 'Body 1', example: 'Vicat' },
      { title: 'Vicat 1' },
      { title: 'Body 2', example: 'Vicat' },
      { title: 'Vicat 2' },
    ];
    expect(searchTitles(cards, 'vicat')).toEqual(['Vicat 1', 'Vicat 2', 'Body 1', 'Body 2']);
  });

  test('lists the start of a title word before the middle of one', () => {
    const cards = [{ title: 'Soldering' }, { title: 'Casting ring' }];
    expect(searchTitles(cards, 'ring')).toEqual(['Casting ring', 'Soldering']);
  });

  test('lists a title with some of the words between complete title matches and body matches', () => {
    const cards = [
      { title: 'Body', example: 'Vicat needle' },
      { title: 'Vicat', example: 'Needle' },
      { title: 'Vicat needle' },
    ];
    expect(searchTitles(cards, 'vicat needle')).toEqual(['Vicat needle', 'Vicat', 'Body']);
  });
});

describe('indexing', () => {
  const records = Array.from({ length: 100 }, (_, index) => `record ${index}`);

  function createObservedIndex() {
    const getFields = jest.fn((record) => ({ titles: [record], passages: [] }));
    return { index: createSearchIndex(records, getFields), getFields };
  }

  test('reads no record on creation or for a blank query', () => {
    const { index, getFields } = createObservedIndex();
    index.search('');
    expect(getFields).not.toHaveBeenCalled();
  });

  test('reports whether records remain after each slice', () => {
    const { index } = createObservedIndex();
    expect([1, 2, 3].map(() => index.indexNextSlice())).toEqual([true, true, false]);
  });

  test('finds every record once when a search interrupts the slices', () => {
    const { index } = createObservedIndex();
    index.indexNextSlice();
    index.search('record');
    index.indexNextSlice();
    expect(index.search('record')).toEqual(records);
  });
});

test('normalizeText preserves the length of the composed text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('İ', '½', 'ß', 'q̈'),
      (text, suffix) => {
        expect(normalizeText(text + suffix)).toHaveLength(composeText(text + suffix).length);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
