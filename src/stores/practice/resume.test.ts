import {
  completeSession,
  flushPromises,
  readProgress,
  startRuntime,
} from '../../../test/startRuntime';
import { createTestServices, START_TIME } from '../../../test/testServices';

const ALL_MISSED = { 'q-dm-0001': false, 'q-dm-0002': false, 'q-dm-0003': false };

async function startTestRuntime() {
  return startRuntime(await createTestServices());
}

/** Starts a session of all three questions, and leaves it after `answerCount` correct answers. */
async function leaveSession({ stores, content }, answerCount, request = {}) {
  const { startSession, showQuestion, answerQuestion } = stores.session.getState();
  const sessionId = startSession({ mode: 'random', questions: content.questions, ...request });
  for (let index = 0; index < answerCount; index += 1) {
    showQuestion(sessionId, index);
    answerQuestion(sessionId, 1);
  }
  await flushPromises();
  return sessionId;
}

async function finishSession(runtime, answers, request) {
  runtime.stores.session
    .getState()
    .dismissSession(await completeSession(runtime, answers, request));
}

async function findOfferedId(runtime) {
  return (await readProgress(runtime)).resumable?.session.id;
}

test('a session without answers displaces none', async () => {
  const runtime = await startTestRuntime();
  const sessionId = await leaveSession(runtime, 2);
  await leaveSession(runtime, 0);
  expect(await findOfferedId(runtime)).toBe(sessionId);
});

test('dismissing affects that session alone', async () => {
  const runtime = await startTestRuntime();
  const sessionId = await leaveSession(runtime, 2);
  runtime.stores.session.getState().dismissSession(await leaveSession(runtime, 1));
  expect(await findOfferedId(runtime)).toBe(sessionId);
});

test('a session answered with the clock a year ahead does not hold Resume', async () => {
  const runtime = await startTestRuntime();
  jest.setSystemTime(new Date(2028, 0, 11));
  await leaveSession(runtime, 1);
  jest.setSystemTime(START_TIME);
  const sessionId = await leaveSession(runtime, 1);
  expect(await findOfferedId(runtime)).toBe(sessionId);
});

test('a review that another review has finished is not offered', async () => {
  const runtime = await startTestRuntime();
  await finishSession(runtime, ALL_MISSED);
  jest.setSystemTime(new Date(2027, 0, 12, 12));
  const sessionId = await leaveSession(runtime, 1, { mode: 'review' });
  expect(await findOfferedId(runtime)).toBe(sessionId);
  await finishSession(runtime, { 'q-dm-0002': true, 'q-dm-0003': true }, { mode: 'review' });
  expect(await findOfferedId(runtime)).toBeUndefined();
});

test('the re-solve of a deleted folder is not offered', async () => {
  const runtime = await startTestRuntime();
  await finishSession(runtime, ALL_MISSED);
  const [{ id: folderId }] = runtime.services.databaseFile.queryRows('SELECT id FROM wrongFolders');
  const sessionId = await leaveSession(runtime, 1, { mode: 'folder', folderId });
  expect(await findOfferedId(runtime)).toBe(sessionId);
  runtime.stores.wrongNote.getState().deleteFolder(folderId);
  expect(await findOfferedId(runtime)).toBeUndefined();
});

test('a re-solve across folders is not offered once every folder is deleted', async () => {
  const runtime = await startTestRuntime();
  await finishSession(runtime, ALL_MISSED);
  const [{ id: folderId }] = runtime.services.databaseFile.queryRows('SELECT id FROM wrongFolders');
  const sessionId = await leaveSession(runtime, 1, { mode: 'allFolders' });
  expect(await findOfferedId(runtime)).toBe(sessionId);
  runtime.stores.wrongNote.getState().deleteFolder(folderId);
  expect(await findOfferedId(runtime)).toBeUndefined();
});

test('a session opens after a restart at the question where it was left', async () => {
  const runtime = await startTestRuntime();
  const sessionId = await leaveSession(runtime, 1);
  runtime.stores.session.getState().showQuestion(sessionId, 2);
  await flushPromises();
  const { session } = (await startRuntime(runtime.services)).stores;
  await session.getState().loadSession(sessionId);
  expect(session.getState().openSessions[sessionId].questionIndex).toBe(2);
});
