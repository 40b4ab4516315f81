import { flushPromises, startRuntime } from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';

const HOUR_MS = 3_600_000;

async function startExam() {
  const { stores, services } = await startRuntime(await createTestServices());
  const actions = stores.exam.getState();
  const sessionId = actions.startExam('full');
  const getSession = () => stores.session.getState().openSessions[sessionId].session;
  return { ...actions, sessionId, getSession, queryRows: services.databaseFile.queryRows };
}

test.each([3, -1])(
  "moving the device's clock by %i hours does not change the timer",
  async (hourCount) => {
    const { runExamTimer, sessionId, getSession } = await startExam();
    const pauseTimer = runExamTimer(sessionId);
    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
    jest.advanceTimersByTime(30_000);
    pauseTimer();
    expect(getSession()).toMatchObject({ activeMs: 30_000, finishedAt: null });
  },
);

test('the deadline submits the exam', async () => {
  const { runExamTimer, sessionId, getSession } = await startExam();
  runExamTimer(sessionId);
  jest.advanceTimersByTime(165 * 60_000);
  expect(getSession().finishedAt).toBe(Date.now());
});

test('a paused exam has no deadline', async () => {
  const { runExamTimer, sessionId, getSession } = await startExam();
  runExamTimer(sessionId)();
  jest.advanceTimersByTime(5 * HOUR_MS);
  expect(getSession().finishedAt).toBeNull();
});

test('an answer is dated the day on which it was chosen, not the day of submission', async () => {
  const { updateDraft, submitExam, sessionId, queryRows } = await startExam();
  jest.setSystemTime(new Date('2027-05-01T10:00'));
  updateDraft(sessionId, 'q-dm-0001', { chosen: 0 });
  jest.setSystemTime(new Date('2027-05-03T10:00'));
  updateDraft(sessionId, 'q-dm-0001', { isFlagged: true });
  submitExam(sessionId);
  await flushPromises();
  expect(queryRows('SELECT localDate, date FROM attempts, wrongFolders')).toEqual([
    { localDate: '2027-05-01', date: '2027-05-01' },
  ]);
});
