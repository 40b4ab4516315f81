import { completeSession, readProgress, startRuntime } from '../../../test/startRuntime';
import { createTestServices, START_TIME } from '../../../test/testServices';

async function loadProgressAfterAnswersOn(dates) {
  const runtime = await startRuntime(await createTestServices());
  for (const date of dates) {
    jest.setSystemTime(new Date(`${date}T09:00`));
    await completeSession(runtime, { 'q-dm-0001': true });
  }
  jest.setSystemTime(START_TIME);
  return readProgress(runtime);
}

test.each([
  [[], 0],
  [['2027-01-11', '2027-01-11'], 1],
  [['2027-01-09', '2027-01-10', '2027-01-11'], 3],
  [['2027-01-09', '2027-01-10'], 2],
  [['2027-01-08', '2027-01-09'], 0],
  [['2027-01-08', '2027-01-10', '2027-01-11'], 2],
])('on 2027-01-11, answers on %j are a streak of %i', async (dates, expected) => {
  expect((await loadProgressAfterAnswersOn(dates)).streakDayCount).toBe(expected);
});

test("today's count excludes earlier days", async () => {
  const progress = await loadProgressAfterAnswersOn(['2027-01-10', '2027-01-11', '2027-01-11']);
  expect(progress.todayAttemptCount).toBe(2);
});

test('a question answered with the clock a year ahead is due once the clock is corrected', async () => {
  const { reviewQueue } = await loadProgressAfterAnswersOn(['2028-01-11']);
  expect(reviewQueue.dueQuestionIds).toEqual(['q-dm-0001']);
});
