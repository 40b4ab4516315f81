import * as fc from 'fast-check';
import { buildCard, buildQuestion } from '../../../test/testContent';
import { createSearchIndex } from './search';
import { getCardSearchFields, getQuestionSearchFields } from './searchFields';
import { createQueryParser } from './searchTerms';
import { composeText, normalizeText } from './searchText';

const parseQuery = createQueryParser(() => [
  ['안면신경', '얼굴신경'],
  ['타액', '침'],
]);

function searchTitles(cardFields, query) {
  const index = createSearchIndex(cardFields.map(buildCard), (card, language) =>
    getCardSearchFields(language === 'ko' ? { ...card, ...card.ko } : card),
  );
  return index.search(parseQuery(query)).map((card) => card.title);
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

  test.each([
    ['a missing space', '주조 링을 고른다', '주조링'],
    ['an extra space', '주조링을 고른다', '주조 링'],
    ['a missing hyphen', 'A wax-up', 'waxup'],
    ['an extra hyphen', 'The facebow', 'face-bow'],
    ['a plural after a missing space', 'Two face bows', 'facebow'],
    ['a middle dot', '근·원심', '근원심'],
    ['a trailing particle', '매몰재의 팽창', '매몰재는'],
    ['a particle after one syllable', '납이 흐른다', '납을'],
    ['a syllable without its final consonant', '주조 링', '주조리'],
    ['half of a compound vowel', '금속 치관', '치고'],
    ['a consonant of the next syllable', '도재 소부', '도잿'],
    ['a lone consonant', '주조 링', '주조ㄹ'],
    ['a variant', '얼굴신경의 가지', '안면신경'],
    ['a spaced variant with a particle', '얼굴신경', '안면 신경은'],
    ['a tilde for a range', '10–15 mm', '10~15'],
    ['key term marks', '**주조** 링', '주조링'],
  ])('allows for %s', (_rule, definition, query) => {
    expect(isMatch({ ko: { definition } }, query)).toBe(true);
  });

  test.each([
    ['mold', 'mould'],
    ['discoloration', 'discolouration'],
    ['center', 'centre'],
    ['polymerization', 'polymerisation'],
    ['esthetics', 'aesthetics'],
    ['beveled', 'bevelled'],
    ['license', 'licence'],
    ['aluminum', 'aluminium'],
    ['sulphur', 'sulfur'],
  ])('"%s" finds "%s"', (query, definition) => {
    expect(isMatch({ definition }, query)).toBe(true);
  });

  test('initial consonants find a title', () => {
    expect(isMatch({ ko: { title: '주조 링' } }, 'ㅈㅈㄹ')).toBe(true);
  });

  test.each([
    ['the end of one English word and the start of the next', 'Mill in gold', 'milling'],
    ['the end of one Korean word and the start of the next', '장치 관리', '치관'],
    ['two numbers as one', '1–2 mm', '12'],
    ['a word that only ends like a particle', '수축', '수은'],
    ['a one-syllable variant', '침전', '타액'],
  ])('does not match %s', (_rule, definition, query) => {
    expect(isMatch({ definition, ko: { definition } }, query)).toBe(false);
  });

  test('does not complete a word that starts a title', () => {
    const cards = [
      { title: 'Calculus', ko: { title: '치석과 치태' } },
      { title: 'Gypsum', ko: { title: '석고' } },
    ];
    expect(searchTitles(cards, '석고')).toEqual(['Gypsum']);
  });

  test('does not complete a word in a body once anything else matches', () => {
    const cards = [
      { title: 'Dentistry', ko: { definition: '치과는' } },
      { title: 'Crown', ko: { definition: '치관' } },
    ];
    expect(searchTitles(cards, '치관')).toEqual(['Crown']);
  });

  test('returns every record for a blank query', () => {
    expect(searchTitles([{ title: 'A' }, { title: 'B' }], '  ')).toEqual(['A', 'B']);
  });

  test.each(['stem 7', 'fourth', 'explanation 7'])('finds a question by "%s"', (query) => {
    const question = buildQuestion(7);
    expect(
      createSearchIndex([question], getQuestionSearchFields).search(parseQuery(query)),
    ).toEqual([question]);
  });
});

describe('ranking', () => {
  test('lists a title that equals the query first', () => {
    const cards = [
      { title: 'Liner', ko: { title: '주조링 라이너' } },
      { title: 'Ring', ko: { title: '주조 링' } },
    ];
    expect(searchTitles(cards, '주조링')).toEqual(['Ring', 'Liner']);
  });

  test('lists a title with the words together before one with them apart', () => {
    const cards = [
      { title: 'Apart', ko: { title: '링을 주조' } },
      { title: 'Together', ko: { title: '주조링의 크기' } },
    ];
    expect(searchTitles(cards, '주조 링')).toEqual(['Together', 'Apart']);
  });

  test('lists an exact match before a variant', () => {
    const cards = [
      { title: 'Variant', ko: { example: '얼굴신경' } },
      { title: 'Exact', ko: { example: '안면신경' } },
    ];
    expect(searchTitles(cards, '안면신경')).toEqual(['Exact', 'Variant']);
  });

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
  const records = Array.from({ length: 30 }, (_, index) => `record ${index}`);

  function createObservedIndex() {
    const getFields = jest.fn((record) => ({ titles: [record], passages: [] }));
    return { index: createSearchIndex(records, getFields), getFields };
  }

  test('reads no record on creation or for a blank query', () => {
    const { index, getFields } = createObservedIndex();
    index.search(parseQuery(''));
    expect(getFields).not.toHaveBeenCalled();
  });

  test('reports whether records remain after each slice', () => {
    const { index } = createObservedIndex();
    expect([1, 2, 3].map(() => index.indexNextSlice())).toEqual([true, true, false]);
  });

  test('finds every record once when a search interrupts the slices', () => {
    const { index } = createObservedIndex();
    index.indexNextSlice();
    index.search(parseQuery('record'));
    index.indexNextSlice();
    expect(index.search(parseQuery('record'))).toEqual(records);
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

test('any query finds the text that it was copied from', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.stringMatching(/^[ㄱ-ㅣ가-힣a-z0-9 ()\\-]{1,12}$/),
      ),
      (text) => {
        expect(
          isMatch({ definition: text, ko: { definition: text } }, text.replaceAll('*', ' ')),
        ).toBe(true);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
