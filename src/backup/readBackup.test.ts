import * as fc from 'fast-check';
import { BACKUP_V1_TEXT, editBackup } from '../../test/backupSteps';
import { createReadableFile } from '../../test/testBackupFiles';
import { toLocalDate } from '../domain/localDate';
import { scheduleReview } from '../domain/practice/review';
import { MAX_BACKUP_BYTE_COUNT, CURRENT_FORMAT } from './backupFormat';
import { readBackup } from './readBackup';

function readContent(content) {
  return readBackup(createReadableFile(content), { reportProgress() {} });
}

function expectErrorCode(content, code, message = '') {
  return expect(readContent(content)).rejects.toMatchObject({
    code,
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
  const errorCodes = new Set();
  for (let length = bytes.indexOf(',') + 1; length < bytes.length; length += 1) {
    errorCodes.add(await readContent(bytes.subarray(0, length)).catch((error) => error.code));
  }
  expect([...errorCodes]).toEqual(['truncated']);
});

test('reads a backup whose members a JSON tool has sorted by name', async () => {
  const sortedBackup = Object.fromEntries(Object.entries(JSON.parse(BACKUP_V1_TEXT)).sort());
  expect(await readContent(JSON.stringify(sortedBackup))).toEqual(
    await readContent(BACKUP_V1_TEXT),
  );
});

test('an empty file is truncated', () => expectErrorCode('', 'truncated'));

test.each([
  ['another JSON object', '{"name":"other","notes":[{"text":"a"}]}'],
  ['a JSON array', '[1,2,3]'],
  ['JSON null', 'null'],
  ['CSV', 'date,score\n2027-01-11,80\n'],
  ['binary data', [0x89, 0x50, 0x4e, 0x47, 0x7b, 0xff, 0x2c, 0x00]],
])('scenario 17: %s has an unknown format', (_name, content) =>
  expectErrorCode(content, 'unknownFormat'),
);

test('scenario 17: a newer format is reported as newer even when its rows differ', () =>
  expectErrorCode(
    editBackup((backup) => Object.assign(backup, { formatVersion: 3, attempts: [[1, 2]] })),
    'newer',
  ));

test('an oversized file is refused without being read', async () => {
  const file = { byteCount: MAX_BACKUP_BYTE_COUNT + 1, readBytes: jest.fn() };
  await expect(readBackup(file, { reportProgress() {} })).rejects.toMatchObject({
    code: 'oversized',
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('invalid JSON inside a backup is damage', () =>
  expectErrorCode(BACKUP_V1_TEXT.replace('"chosen":1', '"chosen":?'), 'damaged'));

test('invalid UTF-8 inside a backup is damage', () => {
  const bytes = Buffer.from(BACKUP_V1_TEXT);
  bytes[bytes.indexOf('경')] = 0xff;
  return expectErrorCode(bytes, 'damaged');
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
  expectErrorCode(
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
  ['note-1 has more than 5000 rows', (backup) => setStrokeCount(backup, 5001)],
  [
    'note-1 has more than 200 rows',
    (backup) =>
      (backup.insertedBlocks = Array.from({ length: 20_000 }, (_, z) => ({
        ...backup.insertedBlocks[0],
        id: `b-${z}`,
      }))),
  ],
  ['invalid points', (backup) => (backup.strokes[0].points = `[${Array(3_000_000).fill(1)}]`)],
  [
    'note-1 has more than 2000000 points',
    (backup) => {
      backup.strokes[0].points = `[${Array(60_000).fill(1)}]`;
      setStrokeCount(backup, 101);
    },
  ],
  ['invalid formatVersion', (backup) => (backup.formatVersion = '1')],
])('reports the damage "%s"', (message, mutate) =>
  expectErrorCode(editBackup(mutate), 'damaged', message),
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
    lastReviewedDate: time.map(toLocalDate),
    lastMissedDate: fc.option(time.map(toLocalDate)),
  });
  fc.assert(
    fc.property(reviewCard, fc.boolean(), time, (card, correct, answeredAt) => {
      const reviewCards = CURRENT_FORMAT.reviewCards.rowSchema;
      const answer = { correct, answeredAt, localDate: toLocalDate(answeredAt) };
      const nextCard = { ...card, ...scheduleReview(reviewCards.parse(card), answer) };
      expect(reviewCards.safeParse(nextCard).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});
