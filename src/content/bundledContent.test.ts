import countBy from 'lodash/countBy';
import range from 'lodash/range';
import sortedUniq from 'lodash/sortedUniq';
import uniq from 'lodash/uniq';
import { readdirSync } from 'node:fs';
import { readBundledContentFiles } from './bundledContentFiles';
import { DIAGRAM_ASSETS } from './diagramAssets';
import { loadContent } from './loadContent';

// Subject ID, then the number of cards, five-choice questions and O/X questions.
const SUBJECT_COUNTS = [
  ['oral-anatomy', 80, 84, 36],
  ['tooth-morphology', 100, 112, 48],
  ['oral-health', 70, 84, 36],
  ['dental-materials', 170, 245, 105],
  ['medical-law', 100, 140, 60],
  ['crown-bridge', 150, 231, 99],
  ['dental-ceramics', 80, 105, 45],
  ['complete-dentures', 114, 168, 72],
  ['partial-dentures', 115, 168, 72],
  ['orthodontic-appliances', 75, 98, 42],
];
const NEAR_DUPLICATE_SIMILARITY = 0.8;

const files = readBundledContentFiles();
const content = loadContent(files);

function findIds(records, predicate) {
  return records.filter(predicate).map((record) => record.id);
}

function calculateShare(records, predicate) {
  return records.filter(predicate).length / records.length;
}

/** Returns the ID pairs whose word sets in `field` reach the Jaccard similarity limit. */
function findNearDuplicates(records, field) {
  const wordSets = records.map(
    (record) => new Set(record[field].toLowerCase().match(/[\p{L}\p{N}]+/gu)),
  );
  const pairs = [];
  wordSets.forEach((wordSet, index) => {
    const words = [...wordSet];
    wordSets.slice(0, index).forEach((otherSet, otherIndex) => {
      const sharedCount = words.filter((word) => otherSet.has(word)).length;
      const similarity = sharedCount / (wordSet.size + otherSet.size - sharedCount);
      if (similarity >= NEAR_DUPLICATE_SIMILARITY)
        pairs.push([records[otherIndex].id, records[index].id]);
    });
  });
  return pairs;
}

test('the record counts equal meta.json', () => {
  expect(content.meta).toMatchObject({
    cardCount: content.cards.length,
    questionCount: content.questions.length,
  });
});

test('IDs are unique', () => {
  const counts = countBy([...content.cards, ...content.questions], 'id');
  expect(Object.keys(counts).filter((id) => counts[id] > 1)).toEqual([]);
});

test('every question refers to a card of its own subject', () => {
  expect(
    findIds(
      content.questions,
      ({ conceptId, subjectId }) => content.findCard(conceptId)?.subjectId !== subjectId,
    ),
  ).toEqual([]);
});

test('every card has a question', () => {
  expect(findIds(content.cards, ({ id }) => content.listCardQuestions(id).length === 0)).toEqual(
    [],
  );
});

test('no two stems are near-duplicates', () => {
  expect(findNearDuplicates(content.questions, 'stem')).toEqual([]);
});

test('no two titles are near-duplicates', () => {
  expect(findNearDuplicates(content.cards, 'title')).toEqual([]);
});

test('every multiple-choice question has five distinct choices', () => {
  expect(
    findIds(content.questions, ({ type, choices }) => type === 'mcq' && uniq(choices).length !== 5),
  ).toEqual([]);
});

test('no choice refers to the other choices', () => {
  expect(
    findIds(content.questions, ({ choices }) =>
      choices.some((choice) => /of the above/i.test(choice)),
    ),
  ).toEqual([]);
});

test('no explanation refers to a choice by its number', () => {
  expect(
    findIds(content.questions, ({ explanation }) => /\b(choice|option) [1-5]\b/i.test(explanation)),
  ).toEqual([]);
});

test('no O/X statement contains "always" or "never"', () => {
  expect(
    findIds(
      content.questions,
      ({ type, stem }) => type === 'ox' && /\b(always|never)\b/i.test(stem),
    ),
  ).toEqual([]);
});

test('every Korean term contains Hangul', () => {
  expect(
    findIds(content.cards, ({ koreanTerm }) => !/\p{Script=Hangul}/u.test(koreanTerm)),
  ).toEqual([]);
});

test('at least 200 cards have a table', () => {
  expect(findIds(content.cards, ({ tables }) => tables.length > 0).length).toBeGreaterThanOrEqual(
    200,
  );
});

test('every medical-law card has a legal basis', () => {
  expect(findIds(content.listSubjectCards('medical-law'), ({ legalBasis }) => !legalBasis)).toEqual(
    [],
  );
});

test('every check note has a year', () => {
  expect(
    findIds(
      content.cards,
      ({ needsCheck, checkNote }) => needsCheck && !/\b20\d\d\b/.test(checkNote),
    ),
  ).toEqual([]);
});

describe('diagrams', () => {
  const assetNames = content.questions.flatMap((question) => question.imageAsset ?? []);
  const distinctNames = uniq(assetNames).sort();

  test('at least 40 questions have one', () => {
    expect(assetNames.length).toBeGreaterThanOrEqual(40);
  });

  test('the registered assets are exactly those that questions use', () => {
    expect(Object.keys(DIAGRAM_ASSETS).sort()).toEqual(distinctNames);
  });

  test.each(['assets/images/diagrams', 'assets/artwork/diagrams'])(
    '%s has exactly one file for each',
    (directory) => {
      expect(
        readdirSync(directory)
          .map((fileName) => fileName.replace(/\.\w+$/, ''))
          .sort(),
      ).toEqual(distinctNames);
    },
  );
});

describe.each(SUBJECT_COUNTS)('%s', (subjectId, cardCount, mcqCount, oxCount) => {
  const { concepts: cards, questions } = files.subjectFiles[subjectId];
  const mcqQuestions = questions.filter(({ type }) => type === 'mcq');
  const oxQuestions = questions.filter(({ type }) => type === 'ox');

  test('has the planned number of records', () => {
    expect([cards.length, mcqQuestions.length, oxQuestions.length]).toEqual([
      cardCount,
      mcqCount,
      oxCount,
    ]);
  });

  test('holds only its own records', () => {
    expect(findIds([...cards, ...questions], (record) => record.subjectId !== subjectId)).toEqual(
      [],
    );
  });

  test('keeps the cards of each topic together', () => {
    const topics = cards.map((card) => card.topic);
    expect(sortedUniq(topics)).toEqual(uniq(topics));
  });

  test('has at least 10 cards with a table', () => {
    expect(findIds(cards, ({ tables }) => tables.length > 0).length).toBeGreaterThanOrEqual(10);
  });

  test.each(range(5))('has index %i as the key of 15–25%% of five-choice questions', (index) => {
    const share = calculateShare(mcqQuestions, ({ answer }) => answer === index);
    expect(share).toBeGreaterThanOrEqual(0.15);
    expect(share).toBeLessThanOrEqual(0.25);
  });

  test('has no repeating cycle of keys', () => {
    // Independent keys repeat after any period about 20% of the time.
    const isCycle = (period) =>
      calculateShare(
        mcqQuestions.slice(period),
        ({ answer }, index) => answer === mcqQuestions[index].answer,
      ) > 0.4;
    expect(range(1, 11).filter(isCycle)).toEqual([]);
  });

  test('has the single longest choice as the key in at most 30%', () => {
    const isKeyLongest = ({ choices, answer }) =>
      choices.every((choice, index) => index === answer || choice.length < choices[answer].length);
    expect(calculateShare(mcqQuestions, isKeyLongest)).toBeLessThanOrEqual(0.3);
  });

  test('has O as the key of 45–55% of O/X questions', () => {
    const share = calculateShare(oxQuestions, ({ answer }) => answer === 0);
    expect(share).toBeGreaterThanOrEqual(0.45);
    expect(share).toBeLessThanOrEqual(0.55);
  });
});
