import * as fc from 'fast-check';
import { completeSession, flushPromises, startRuntime } from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';

const QUESTION_IDS = ['q-dm-0001', 'q-dm-0002', 'q-dm-0003'];
const DATES = ['2027-01-10', '2027-01-11', '2027-01-12'];

/** Returns the stored folders as { date: { questionId: { status, wrongCount } } }. */
function readFolders({ services: { databaseFile } }) {
  const folders = databaseFile
    .queryRows('SELECT id, date FROM wrongFolders')
    .map(({ id, date }) => {
      const items = databaseFile.queryRows('SELECT * FROM wrongItems WHERE folderId = ?', [id]);
      return [
        date,
        Object.fromEntries(
          items.map(({ questionId, status, wrongCount }) => [questionId, { status, wrongCount }]),
        ),
      ];
    });
  return Object.fromEntries(folders);
}

function findItem({ services }, date, questionId) {
  const [item] = services.databaseFile.queryRows(
    `SELECT wrongItems.* FROM wrongItems JOIN wrongFolders ON folderId = wrongFolders.id
     WHERE date = ? AND questionId = ?`,
    [date, questionId],
  );
  return item;
}

/** The filing rules of the specification, over plain objects. */
const MODEL_OPERATIONS = {
  changeDate(model, { date }) {
    model.today = date;
  },
  answer(model, { questionId, isCorrect }) {
    if (isCorrect) return;
    const folder = (model.folders[model.today] ??= {});
    folder[questionId] = {
      status: 'unresolved',
      wrongCount: (folder[questionId]?.wrongCount ?? 0) + 1,
    };
  },
  answerInFolder(model, operation) {
    model.folders[operation.date][operation.questionId].status = operation.isCorrect
      ? 'resolved'
      : 'unresolved';
    MODEL_OPERATIONS.answer(model, operation);
  },
  toggleItem(model, { date, questionId }) {
    const item = model.folders[date][questionId];
    item.status = item.status === 'resolved' ? 'unresolved' : 'resolved';
  },
  deleteItem(model, { date, questionId }) {
    delete model.folders[date][questionId];
    if (Object.keys(model.folders[date]).length === 0) delete model.folders[date];
  },
  deleteFolder(model, { date }) {
    delete model.folders[date];
  },
};

const APP_OPERATIONS = {
  changeDate: (_runtime, { date }) => jest.setSystemTime(new Date(`${date}T12:00`)),
  answer: (runtime, { questionId, isCorrect }) =>
    completeSession(runtime, { [questionId]: isCorrect }),
  answerInFolder: (runtime, { questionId, isCorrect }, { folderId }) =>
    completeSession(runtime, { [questionId]: isCorrect }, { mode: 'folder', folderId }),
  toggleItem: ({ stores }, _operation, item) => stores.wrongNote.getState().toggleItem(item),
  deleteItem: ({ stores }, _operation, item) => stores.wrongNote.getState().deleteItem(item),
  deleteFolder: ({ stores }, _operation, item) =>
    stores.wrongNote.getState().deleteFolder(item.folderId),
};

const operationArbitrary = fc.record({
  // 'answer' has extra weight, because the other operations need an item.
  name: fc.constantFrom('answer', 'answer', ...Object.keys(APP_OPERATIONS)),
  date: fc.constantFrom(...DATES),
  questionId: fc.constantFrom(...QUESTION_IDS),
  isCorrect: fc.boolean(),
});

test('any sequence of answers, toggles, deletions and date changes follows the filing rules', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 30, maxLength: 60 }),
    async (operations) => {
      const runtime = await startRuntime(await createTestServices());
      const model = { today: '2027-01-11', folders: {} };
      for (const operation of operations) {
        const item = findItem(runtime, operation.date, operation.questionId);
        if (!item && !['answer', 'changeDate'].includes(operation.name)) continue;
        MODEL_OPERATIONS[operation.name](model, operation);
        await APP_OPERATIONS[operation.name](runtime, operation, item);
        await flushPromises();
        expect(readFolders(runtime)).toEqual(model.folders);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('scenario 3: misses at 23:59 and 00:01 in one session go to two folders', async () => {
  const runtime = await startRuntime(await createTestServices());
  const { startSession, answerQuestion, showQuestion } = runtime.stores.session.getState();
  const sessionId = startSession({ mode: 'random', questions: runtime.content.questions });
  jest.setSystemTime(new Date('2027-01-11T23:59'));
  answerQuestion(sessionId, 0);
  showQuestion(sessionId, 1);
  jest.setSystemTime(new Date('2027-01-12T00:01'));
  answerQuestion(sessionId, 0);
  await flushPromises();
  expect(Object.keys(readFolders(runtime))).toEqual(['2027-01-11', '2027-01-12']);
});

test('a miss while re-solving a deleted folder is still filed under today', async () => {
  const runtime = await startRuntime(await createTestServices());
  await completeSession(runtime, { 'q-dm-0001': false }, { mode: 'folder', folderId: 'deleted' });
  expect(readFolders(runtime)).toEqual({
    '2027-01-11': { 'q-dm-0001': { status: 'unresolved', wrongCount: 1 } },
  });
});
