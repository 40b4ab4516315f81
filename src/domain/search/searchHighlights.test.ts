import * as fc from 'fast-check';
import { createSnippet, splitAtMatches } from './searchHighlights';
import { createQueryParser } from './searchTerms';

const parseQuery = createQueryParser(() => [['안면신경', '얼굴신경']]);

function markMatches(text, query) {
  return splitAtMatches(text, parseQuery(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitAtMatches', () => {
  test.each([
    ['every occurrence of every word', 'Wax on wax die', 'die wax', '[Wax] on [wax] [die]'],
    ['overlapping words as one segment', 'Casting', 'cast sting', '[Casting]'],
    ['the accented original', 'A Fränkel plate'.normalize('NFD'), 'frankel', 'A [Fränkel] plate'],
    ['Hangul from an NFD query', '경석고 모형', '석고'.normalize('NFD'), '경[석고] 모형'],
    ['the correct offset after a fraction', '½ water', 'water', '½ [water]'],
    ['punctuation as plain text', 'Gold (75%)', '( %', 'Gold [(]75[%])'],
    ['a one-letter word only where it stands alone', 'Cast a die', 'a die', 'Cast [a] [die]'],
    ['a one-letter query anywhere', 'Cast', 'a', 'C[a]st'],
    ['a term with its space', '큰 주조 링을', '주조링은', '큰 [주조 링]을'],
    ['a variant', '얼굴신경 가지', '안면신경', '[얼굴신경] 가지'],
    ['the British spelling', 'A mould', 'mold', 'A [mould]'],
    ['a completed syllable', '주조 링', '주조리', '[주조 링]'],
    ['initial consonants', '큰 주조 링', 'ㅈㅈㄹ', '큰 [주조 링]'],
    ['nothing for a blank query', 'Wax', ' ', 'Wax'],
  ])('marks %s', (_case, text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });
});

describe('createSnippet', () => {
  test('returns undefined when the titles contain every word', () => {
    expect(
      createSnippet({ titles: ['Wax', '왁스'], passages: ['Wax'] }, parseQuery('wax 왁스')),
    ).toBeUndefined();
  });

  test('selects the passage with the most words that the titles lack', () => {
    const fields = { titles: ['Wax'], passages: ['Wax flow', 'Flow and memory', 'Memory'] };
    expect(createSnippet(fields, parseQuery('wax flow memory'))).toBe('Flow and memory');
  });

  test('cuts a long passage at word boundaries and marks both cuts', () => {
    const passage = `${'before '.repeat(30)}Vicat${' after'.repeat(30)}`;
    expect(createSnippet({ titles: [], passages: [passage] }, parseQuery('vicat'))).toMatch(
      /^…(before ){4,6}Vicat( after){8,12}…$/,
    );
  });

  test('contains the matching word at any position', () => {
    const words = fc.array(fc.stringMatching(/^[a-e]{1,120}$/), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(words, words, (before, after) => {
        const passage = [...before, 'Vicat', ...after].join(' ');
        expect(createSnippet({ titles: [], passages: [passage] }, parseQuery('vicat'))).toContain(
          'Vicat',
        );
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
