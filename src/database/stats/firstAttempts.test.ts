import { completeSession, startRuntime } from '../../../test/startRuntime';
import { createTestServices, START_TIME } from '../../../test/testServices';

/** Answers one question once per entry of `answers`, at its offset from START_TIME. */
async function recordAnswers(answers) {
  const runtime = await startRuntime(await createTestServices());
  for (const { offsetMs, correct } of answers) {
    jest.setSystemTime(START_TIME.getTime() + offsetMs);
    await completeSession(runtime, { 'q-dm-0001': correct });
  }
  return runtime.services.databaseFile;
}

const readFirstAttempts = (file) => file.queryRows('SELECT isKnown FROM firstAttempts');

test.each([
  ['in', [0, 1000]],
  ['against', [1000, 0]],
])('the earliest attempt is kept when attempts arrive %s time order', async (_, offsets) => {
  const file = await recordAnswers(
    offsets.map((offsetMs) => ({ offsetMs, correct: offsetMs > 0 })),
  );
  expect(readFirstAttempts(file)).toEqual([{ isKnown: 0 }]);
});

test('a first attempt that is marked as guessed is not known', async () => {
  const file = await recordAnswers([{ offsetMs: 0, correct: true }]);
  expect(readFirstAttempts(file)).toEqual([{ isKnown: 1 }]);
  file.execute('UPDATE attempts SET isGuessed = 1');
  expect(readFirstAttempts(file)).toEqual([{ isKnown: 0 }]);
});
