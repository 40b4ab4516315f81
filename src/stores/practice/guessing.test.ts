import * as fc from 'fast-check';
import {
  completeSession,
  flushPromises,
  readProgress,
  startRuntime,
} from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';
import { DERIVED_TABLES } from '../../database/userTables';

const QUESTION_ID = 'q-dm-0001';
const DAY_MS = 86_400_000;

async function toggleGuessed({ stores }, sessionId) {
  stores.session.getState().toggleGuessed(sessionId, QUESTION_ID);
  await flushPromises();
}

/** Answers the question once per step, and only then marks the steps that are guesses. */
async function runHistory(steps, isGuessAnsweredCorrectly) {
  const runtime = await startRuntime(await createTestServices());
  const guessedSessionIds = [];
  for (const { outcome, dayCount } of steps) {
    jest.setSystemTime(Date.now() + dayCount * DAY_MS + 1000);
    const isCorrect = outcome === 'guess' ? isGuessAnsweredCorrectly : outcome === 'known';
    const sessionId = await completeSession(runtime, { [QUESTION_ID]: isCorrect });
    if (outcome === 'guess') guessedSessionIds.push(sessionId);
  }
  for (const sessionId of guessedSessionIds) await toggleGuessed(runtime, sessionId);
  const { queryRows } = runtime.services.databaseFile;
  return [queryRows('SELECT * FROM reviewCards'), queryRows('SELECT isKnown FROM firstAttempts')];
}

test('any history with guesses gives the schedule and first attempt of that history with misses', async () => {
  const step = fc.record({
    outcome: fc.constantFrom('known', 'miss', 'guess'),
    dayCount: fc.nat(9),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 6 }), async (steps) => {
      expect(await runHistory(steps, true)).toEqual(await runHistory(steps, false));
    }),
    { seed: 1, numRuns: 20 },
  );
});

describe('a correct answer', () => {
  let runtime;
  let sessionId;
  beforeEach(async () => {
    runtime = await startRuntime(await createTestServices());
    sessionId = await completeSession(runtime, { [QUESTION_ID]: true });
  });

  test('is due the next day once it is marked as a guess', async () => {
    await toggleGuessed(runtime, sessionId);
    expect((await readProgress(runtime)).reviewQueue.nextDueDate).toBe('2027-01-12');
  });

  test('still counts as correct, and is not filed, once it is marked as a guess', async () => {
    await toggleGuessed(runtime, sessionId);
    const { queryRows } = runtime.services.databaseFile;
    expect(queryRows('SELECT correctCount FROM questionTotals')).toEqual([{ correctCount: 1 }]);
    expect(queryRows('SELECT * FROM wrongItems')).toEqual([]);
  });

  test('is restored exactly when the mark is removed', async () => {
    const dumpTables = () =>
      ['attempts', 'reviewCards', ...DERIVED_TABLES].map((table) =>
        runtime.services.databaseFile.queryRows(`SELECT * FROM ${table}`),
      );
    const expectedRows = dumpTables();
    await toggleGuessed(runtime, sessionId);
    await toggleGuessed(runtime, sessionId);
    expect(dumpTables()).toEqual(expectedRows);
  });
});
