import { findWeakTopics } from './weakTopics';

function buildEntry(topicId, correctCount, attemptCount, subjectId = 'medical-law') {
  return { subjectId, topicId, correctCount, attemptCount };
}

test('orders topics by ascending accuracy and keeps five', () => {
  const entries = [6, 2, 4, 1, 5, 3].map((correctCount) =>
    buildEntry(`T${correctCount}`, correctCount, 10),
  );
  expect(findWeakTopics(entries).map(({ topic }) => topic)).toEqual(['T1', 'T2', 'T3', 'T4', 'T5']);
});

test('sums the entries of one topic', () => {
  expect(findWeakTopics([buildEntry('A', 1, 3), buildEntry('A', 1, 2)])).toEqual([
    buildEntry('A', 2, 5),
  ]);
});

test('omits a topic with fewer than five attempts', () => {
  expect(findWeakTopics([buildEntry('A', 0, 4)])).toEqual([]);
});

test('omits a topic without a miss', () => {
  expect(findWeakTopics([buildEntry('A', 9, 9)])).toEqual([]);
});

test('keeps equally named topics of different subjects apart', () => {
  expect(
    findWeakTopics([buildEntry('A', 1, 5), buildEntry('A', 1, 5, 'oral-health')]),
  ).toHaveLength(2);
});
