import { completeSession, flushPromises, startRuntime } from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';
import { expectAtomicWrite, expectOrderedRetry } from '../../../test/writeFaults';

/** Creates a folder with one item, a bookmark, an open re-solve session and an open exam. */
async function prepareRuntime() {
  const runtime = await startRuntime(await createTestServices());
  const { stores, content, services } = runtime;
  const finishedId = await completeSession(runtime, { 'q-dm-0001': false, 'q-dm-0003': true });
  jest.setSystemTime(new Date('2027-01-12T12:00'));
  const [item] = services.databaseFile.queryRows('SELECT * FROM wrongItems');
  const [session, exam, wrongNote, bookmark] = ['session', 'exam', 'wrongNote', 'bookmark'].map(
    (name) => stores[name].getState(),
  );
  const sessionId = session.startSession({
    mode: 'folder',
    folderId: item.folderId,
    questions: content.questions,
  });
  const allFoldersId = session.startSession({ mode: 'allFolders', questions: content.questions });
  const examId = exam.startExam('full');
  exam.updateDraft(examId, 'q-dm-0001', { chosen: 1 });
  exam.updateDraft(examId, 'q-dm-0002', { chosen: 0 });
  bookmark.toggleBookmark('q-dm-0001');
  const pauseTimer = session.runTimer(sessionId);
  jest.advanceTimersByTime(1000);
  await flushPromises();
  return {
    ...runtime,
    session,
    exam,
    wrongNote,
    bookmark,
    pauseTimer,
    item,
    sessionId,
    finishedId,
    allFoldersId,
    examId,
  };
}

const WRITE_OPERATIONS = {
  'starting a session': ({ session, content }) =>
    session.startSession({ mode: 'random', questions: content.questions }),
  'starting a plan': ({ stores, content }) =>
    stores.plan
      .getState()
      .startPlan(
        ['planReview', 'planWeak'].map((mode) => ({ mode, questions: content.questions })),
      ),
  'a correct answer': ({ session, sessionId }) => session.answerQuestion(sessionId, 1),
  'a wrong answer': ({ session, sessionId }) => session.answerQuestion(sessionId, 0),
  'resolving in all folders': ({ session, allFoldersId }) =>
    session.answerQuestion(allFoldersId, 1),
  'marking a guess': ({ session, finishedId }) => session.toggleGuessed(finishedId, 'q-dm-0003'),
  'pausing a session': ({ pauseTimer }) => pauseTimer(),
  'moving to another question': ({ session, sessionId }) => session.showQuestion(sessionId, 1),
  'dismissing Resume': ({ session, sessionId }) => session.dismissSession(sessionId),
  'toggling an item': ({ wrongNote, item }) => wrongNote.toggleItem(item),
  'deleting an item': ({ wrongNote, item }) => wrongNote.deleteItem(item),
  'deleting a folder': ({ wrongNote, item }) => wrongNote.deleteFolder(item.folderId),
  'adding a bookmark': ({ bookmark }) => bookmark.toggleBookmark('q-dm-0002'),
  'removing a bookmark': ({ bookmark }) => bookmark.toggleBookmark('q-dm-0001'),
  'starting an exam': ({ exam }) => exam.startExam('foundations'),
  'changing an exam answer': ({ exam, examId }) =>
    exam.updateDraft(examId, 'q-dm-0001', { chosen: 3 }),
  'submitting an exam': ({ exam, examId }) => exam.submitExam(examId),
  'discarding an exam': ({ exam, examId }) => exam.discardExam(examId),
};

test.each(Object.entries(WRITE_OPERATIONS))(
  'scenario 19: after a failure at any statement of %s, nothing is stored until Retry stores it once',
  (_name, operation) => expectAtomicWrite(prepareRuntime, operation),
);

const LATER_OPERATIONS = {
  'marking a guess': WRITE_OPERATIONS['marking a guess'],
  'adding a bookmark': WRITE_OPERATIONS['adding a bookmark'],
  'toggling an item': ({ wrongNote, item }) =>
    wrongNote.toggleItem({ ...item, status: 'resolved' }),
  'changing an exam answer': ({ exam, examId }) =>
    exam.updateDraft(examId, 'q-dm-0001', { chosen: 2 }),
};

test.each(Object.entries(LATER_OPERATIONS))(
  'a retry of %s does not overwrite a later value',
  (name, laterOperation) =>
    expectOrderedRetry(prepareRuntime, WRITE_OPERATIONS[name], laterOperation),
);

test('writes that queue up behind a failed one are all stored by one Retry', async () => {
  const runtime = await startRuntime(await createTestServices());
  const { databaseFile } = runtime.services;
  databaseFile.fillDisk();
  await completeSession(runtime, { 'q-dm-0001': false, 'q-dm-0002': true, 'q-dm-0003': true });
  databaseFile.freeDisk();
  await runtime.stores.write.getState().retryWrites();
  expect(databaseFile.queryRows('SELECT correct FROM attempts')).toEqual([
    { correct: 0 },
    { correct: 1 },
    { correct: 1 },
  ]);
});
