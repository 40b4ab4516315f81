import * as fc from 'fast-check';
import { BACKUP_V1_TEXT, editBackup } from '../../test/backupSteps';
import { createReadableFile } from '../../test/testBackupFiles';
import { scheduleReview } from '../domain/practice/review';
import { MAX_BACKUP_BYTE_COUNT, ROW_SCHEMAS } from './backupFormat';
import { readBackup } from './readBackup';

function readContent(content) {
  return readBackup(createReadableFile(content), { reportProgress() {} });
}

function expectRefusal(content, refusal, message = '') {
  return expect(readContent(content)).rejects.toMatchObject({
    refusal,
    message: expect.stringContaining(message),
  });
}

function setStrokeCount(backup, strokeCount) {
  const [stroke] = backup.strokes;
  backup.strokes = Array.from({ length: strokeCount }, (_, z) => ({ ...stroke, id: `s-${z}`, z }));
}

test('counts the rows of each table', async () => {
  const { rowCounts } = await readContent(BACKUP_V1_TEXT);
  expect(rowCounts).toMatchObject({ attempts: 6, wrongItems: 3, exams: 2, notes: 2 });
});

test('scenario 17: a backup cut at any byte after its format name is truncated', async () => {
  const bytes = Buffer.from(BACKUP_V1_TEXT.trimEnd());
  const refusals = new Set();
  for (let length = bytes.indexOf(',') + 1; length < bytes.length; length += 1) {
    refusals.add(await readContent(bytes.subarray(0, length)).catch((error) => error.refusal));
  }
  expect([...refusals]).toEqual(['truncated']);
});

test('an empty file is truncated', () => expectRefusal('', 'truncated'));

test.each([
  ['another JSON object', '{"name":"other","notes":[{"text":"a"}]}'],
  ['a JSON array', '[1,2,3]'],
  ['JSON null', 'null'],
  ['CSV', 'date,score\n2027-01-11,80\n'],
  ['binary data', [0x89, 0x50, 0x4e, 0x47, 0x7b, 0xff, 0x2c, 0x00]],
])('scenario 17: %s is foreign', (_name, content) => expectRefusal(content, 'foreign'));

test('scenario 17: a newer format is reported as newer even when its rows differ', () =>
  expectRefusal(
    editBackup((backup) => Object.assign(backup, { formatVersion: 2, attempts: [[1, 2]] })),
    'newer',
  ));

test('an oversized file is refused without being read', async () => {
  const file = { byteCount: MAX_BACKUP_BYTE_COUNT + 1, readBytes: jest.fn() };
  await expect(readBackup(file, { reportProgress() {} })).rejects.toMatchObject({
    refusal: 'oversized',
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('invalid JSON inside a backup is damage', () =>
  expectRefusal(BACKUP_V1_TEXT.replace('"chosen":1', '"chosen":?'), 'damaged'));

test('invalid UTF-8 inside a backup is damage', () => {
  const bytes = Buffer.from(BACKUP_V1_TEXT);
  bytes[bytes.indexOf('경')] = 0xff;
  return expectRefusal(bytes, 'damaged');
});

test.each([
  ['attempts', 'subjectId', 'astronomy'],
  ['attempts', 'localDate', '2027-02-30'],
  ['attempts', 'chosen', 5],
  ['attempts', 'correct', true],
  ['attempts', 'answeredAt', 1e16],
  ['attempts', 'questionId', 'constructor'],
  ['sessions', 'mode', 'duel'],
  ['sessions', 'questionIds', '["q-1"'],
  ['sessions', 'questionIds', '[]'],
  ['sessions', 'questionIds', '["q-1","q-1"]'],
  ['wrongFolders', 'date', '11/01/2027'],
  ['wrongItems', 'status', undefined],
  ['reviewCards', 'state', 4],
  ['reviewCards', 'stability', 0],
  ['examScores', 'correctCount', 4],
  ['notes', 'title', '가'.repeat(61)],
  ['strokes', 'points', '[1,2]'],
  ['strokes', 'points', '[1,null,0.5]'],
  ['strokes', 'points', '[1,1e999,0.5]'],
  ['strokes', 'color', 'url(#x)'],
  ['insertedBlocks', 'w', 0],
])('%s.%s = %j is damage', (table, column, value) =>
  expectRefusal(
    editBackup((backup) => (backup[table][0][column] = value)),
    'damaged',
    `${table}, row 1: invalid ${column}`,
  ),
);

test.each([
  ['bookmarks is missing', (backup) => delete backup.bookmarks],
  ['bookmarks is not an array', (backup) => (backup.bookmarks = {})],
  ['invalid createdAt', (backup) => (backup.createdAt = 'yesterday')],
  ['duplicate id', (backup) => (backup.attempts[1].id = 'attempt-1')],
  ['duplicate date', (backup) => (backup.wrongFolders[1].date = '2027-01-09')],
  ['sessionId session-1 is not in sessions', (backup) => backup.sessions.shift()],
  ['noteId note-1 is not in notes', (backup) => backup.notes.shift()],
  ['exams: session session-1 is missing', (backup) => (backup.sessions[0].mode = 'exam')],
  ['whose mode is not exam', (backup) => (backup.sessions[3].mode = 'random')],
  ['references the unfinished exam', (backup) => (backup.sessions[2].finishedAt = null)],
  ['has 5001; the limit is 5000', (backup) => setStrokeCount(backup, 5001)],
])('reports the damage "%s"', (message, mutate) =>
  expectRefusal(editBackup(mutate), 'damaged', message),
);

test('accepts a note of exactly 5,000 strokes', async () => {
  const summary = await readContent(editBackup((backup) => setStrokeCount(backup, 5000)));
  expect(summary.rowCounts.strokes).toBe(5000);
});

test('an accepted review card can be scheduled, and the result is accepted too', () => {
  const time = fc.integer({ min: 0, max: Date.UTC(2200, 0) });
  const reviewCard = fc.record({
    questionId: fc.constant('q-1'),
    dueAt: time,
    stability: fc.double({ min: 0.001, max: 1e12, noNaN: true }),
    difficulty: fc.double({ min: 1, max: 10, noNaN: true }),
    reviewCount: fc.nat(1000),
    lapseCount: fc.nat(1000),
    state: fc.nat(3),
    lastReviewedAt: time,
  });
  fc.assert(
    fc.property(reviewCard, fc.boolean(), time, (card, correct, answeredAt) => {
      const { reviewCards } = ROW_SCHEMAS;
      const answer = { questionId: 'q-1', correct, answeredAt };
      const nextCard = scheduleReview(reviewCards.parse(card), answer);
      expect(reviewCards.safeParse(nextCard).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});
