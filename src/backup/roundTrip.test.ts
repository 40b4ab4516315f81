import * as fc from 'fast-check';
import { dumpTables, dumpUserData, exportBackup, restoreBackup } from '../../test/backupSteps';
import { completeSession, flushPromises, startRuntime } from '../../test/startRuntime';
import { createTestServices } from '../../test/testServices';
import { insertRows } from '../database/bulkRepository';
import { NOTE_BACKGROUNDS, NOTE_PAPERS } from '../domain/notes/noteModels';
import { validateTitle } from '../domain/notes/noteTitle';
import { SESSION_LENGTHS } from '../domain/studyModels';

const questionId = fc.constantFrom('q-dm-0001', 'q-dm-0002', 'q-dm-0003');
// JSON and SQLite both store negative zero as zero.
const coordinate = fc.double({ min: -2000, max: 2000, noNaN: true }).map((value) => value + 0);
const length = fc.double({ min: 0.1, max: 800, noNaN: true });

const note = fc.record({
  title: fc.string({ unit: 'grapheme', minLength: 1 }).filter((title) => !validateTitle(title)),
  paper: fc.constantFrom(...NOTE_PAPERS),
  background: fc.constantFrom(...NOTE_BACKGROUNDS),
  // Up to three export batches and several read chunks.
  strokeCount: fc.nat(450),
  width: length,
  points: fc.array(fc.tuple(coordinate, coordinate, fc.constant(0.5)), { minLength: 1 }),
  frame: fc.record({ x: coordinate, y: coordinate, w: length, h: length }),
});

const usage = fc.record({
  sessions: fc.array(
    fc.record({
      delayMs: fc.nat(3 * 86_400_000),
      answers: fc.dictionary(questionId, fc.boolean(), { minKeys: 1 }),
    }),
    { maxLength: 6 },
  ),
  bookmarkToggles: fc.array(questionId),
  sessionLength: fc.constantFrom(...SESSION_LENGTHS),
  examChoice: fc.option(fc.nat(4)),
  notes: fc.array(note, { maxLength: 3 }),
});

async function insertNote(sql, { strokeCount, width, points, frame, ...settings }, noteId) {
  await insertRows(sql, 'notes', [{ ...settings, id: noteId, createdAt: 1, updatedAt: 2 }]);
  await insertRows(sql, 'notePages', [{ id: noteId, noteId, position: 0 }]);
  const block = {
    ...frame,
    id: `${noteId}-block`,
    pageId: noteId,
    kind: 'concept',
    refId: 'c-1',
    z: 0,
  };
  await insertRows(sql, 'insertedBlocks', [block]);
  const stroke = { pageId: noteId, tool: 'pen', color: '#111827', width, points: `[${points}]` };
  const strokes = Array.from({ length: strokeCount }, (_, z) => ({
    ...stroke,
    id: `${noteId}-${z}`,
    z,
  }));
  await insertRows(sql, 'strokes', strokes);
}

async function insertUnfinishedExam({ stores, content }, chosen) {
  const request = { mode: 'exam', questions: content.questions };
  stores.session.getState().startSession(request, async (sql, { session: { id: sessionId } }) => {
    await insertRows(sql, 'exams', [{ sessionId, scope: 'law', timeLimitMs: 60_000 }]);
    await insertRows(sql, 'examDrafts', [
      { sessionId, questionId: 'q-dm-0001', chosen, isFlagged: 1 },
    ]);
  });
  await flushPromises();
}

/** Returns a tablet's runtime after the generated `usage`. */
async function simulateUsage({ sessions, bookmarkToggles, sessionLength, examChoice, notes }) {
  const runtime = await startRuntime(await createTestServices({ deviceClass: 'tablet' }));
  for (const { delayMs, answers } of sessions) {
    jest.setSystemTime(Date.now() + delayMs);
    await completeSession(runtime, answers);
  }
  bookmarkToggles.forEach((id) => runtime.stores.bookmark.getState().toggleBookmark(id));
  runtime.stores.preference.getState().setPreference('sessionLength', sessionLength);
  await insertUnfinishedExam(runtime, examChoice);
  const sql = await runtime.services.databaseFile.open(0);
  for (const [index, fields] of notes.entries()) await insertNote(sql, fields, `note-${index}`);
  return runtime;
}

test('export, reset and restore return the same data', () =>
  fc.assert(
    fc.asyncProperty(usage, async (generatedUsage) => {
      const runtime = await simulateUsage(generatedUsage);
      const text = await exportBackup(runtime);
      await flushPromises();
      const expectedData = await dumpUserData(runtime.services);
      await runtime.stores.reset.getState().resetUserData();
      await restoreBackup(await startRuntime(runtime.services), text);
      expect(await dumpUserData(runtime.services)).toEqual(expectedData);
    }),
    { seed: 1, numRuns: 20 },
  ));

test("a tablet's notes survive a restore and an export on a phone", () =>
  fc.assert(
    fc.asyncProperty(usage, note, async (generatedUsage, generatedNote) => {
      const tablet = await simulateUsage({ ...generatedUsage, notes: [generatedNote] });
      const { notes, strokes, insertedBlocks } = dumpTables(tablet.services);
      const phoneServices = await createTestServices({ deviceClass: 'phone' });
      await restoreBackup(await startRuntime(phoneServices), await exportBackup(tablet));
      const phoneText = await exportBackup(await startRuntime(phoneServices));
      const newTabletServices = await createTestServices({ deviceClass: 'tablet' });
      await restoreBackup(await startRuntime(newTabletServices), phoneText);
      expect(dumpTables(newTabletServices)).toMatchObject({ notes, strokes, insertedBlocks });
    }),
    { seed: 2, numRuns: 10 },
  ));
