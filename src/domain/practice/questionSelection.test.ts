import * as fc from 'fast-check';
import {
  applySelection,
  assignPools,
  QUESTION_FORMATS,
  QUESTION_POOLS,
  toggleTopics,
} from './questionSelection';

const TOPIC_IDS = ['a', 'b', 'c'];

const records = fc.array(
  fc.record({
    topicId: fc.constantFrom(...TOPIC_IDS),
    type: fc.constantFrom('mcq', 'ox'),
    isMissed: fc.constantFrom(undefined, false, true),
    isDue: fc.boolean(),
    isBookmarked: fc.boolean(),
  }),
  { maxLength: 30 },
);
const selections = fc.record({
  pool: fc.constantFrom(...QUESTION_POOLS),
  format: fc.constantFrom(...QUESTION_FORMATS),
  topicIds: fc.subarray(TOPIC_IDS),
});

function poolRecords(questionRecords) {
  const questions = questionRecords.map((record, index) => ({ ...record, id: `q-${index}` }));
  const listIds = (field) => questions.filter((question) => question[field]).map(({ id }) => id);
  return assignPools(
    TOPIC_IDS.map((id) => ({ id, questions: questions.filter(({ topicId }) => topicId === id) })),
    {
      missFlags: Object.fromEntries(questions.map(({ id, isMissed }) => [id, isMissed])),
      dueIds: listIds('isDue'),
      bookmarkedIds: listIds('isBookmarked'),
    },
  );
}

test('every count is the number of questions that choosing its option selects', () => {
  fc.assert(
    fc.property(records, selections, (questionRecords, selection) => {
      const pooled = poolRecords(questionRecords);
      const countSelected = (changes) =>
        applySelection(pooled, { ...selection, ...changes }).questions.length;
      const { poolCounts, topicCounts } = applySelection(pooled, selection);
      for (const pool of QUESTION_POOLS) expect(poolCounts[pool]).toBe(countSelected({ pool }));
      for (const id of TOPIC_IDS)
        expect(topicCounts.get(id) ?? 0).toBe(countSelected({ topicIds: [id] }));
    }),
    { seed: 1 },
  );
});

test.each([
  [[], ['a', 'b']],
  [
    ['a', 'c'],
    ['a', 'c', 'b'],
  ],
  [['a', 'b', 'c'], ['c']],
])('toggling a and b in %j gives %j', (topicIds, expectedIds) => {
  expect(toggleTopics(topicIds, ['a', 'b'])).toEqual(expectedIds);
});
