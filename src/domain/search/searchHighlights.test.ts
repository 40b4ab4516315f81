import * as fc from 'fast-check';
import { createSnippet, splitAtMatches } from './searchHighlights';

function markMatches(text, query) {
  return splitAtMatches(text, query)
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
    ['nothing for a blank query', 'Wax', ' ', 'Wax'],
  ])('marks %s', (_case, text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });
});

describe('createSnippet', () => {
  test('returns undefined when the titles contain every word', () => {
    expect(
      createSnippet({ titles: ['Wax', '왁스'], passages: ['Wax'] }, 'wax 왁스'),
    ).toBeUndefined();
  });

  test('selects the passage with the most words that the titles lack', () => {
    const fields = { titles: ['Wax'], passages: ['Wax flow', 'Flow and memory', 'Memory'] };
    expect(createSnippet(fields, 'wax flow memory')).toBe('Flow and memory');
  });

  test('cuts a long passage at word boundaries and marks both cuts', () => {
    const passage = `${'before '.repeat(30)}Vicat${' after'.repeat(30)}`;
    expect(createSnippet({ titles: [], passages: [passage] }, 'vicat')).toMatch(
      /^…(before ){4,6}Vicat( after){8,12}…$/,
    );
  });

  test('contains the matching word at any position', () => {
    const words = fc.array(fc.stringMatching(/^[a-e]{1,120}$/), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(words, words, (before, after) => {
        const passage = [...before, 'Vicat', ...after].join(' ');
        expect(createSnippet({ titles: [], passages: [passage] }, 'vicat')).toContain('Vicat');
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
