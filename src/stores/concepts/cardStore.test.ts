import { dumpTables, exportBackup, restoreBackup } from '../../../test/backupSteps';
import { completeSession, flushPromises, startRuntime } from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';
import { expectAtomicWrite, expectOrderedRetry } from '../../../test/writeFaults';
import { buildCardStatesQuery, buildDueCardsQuery } from './cardQueries';

const CARD_ID = 'c-dm-0001';

async function prepareRuntime() {
  const runtime = await startRuntime(await createTestServices());
  const { card, annotation } = runtime.stores;
  return { ...runtime, ...card.getState(), ...annotation.getState() };
}

async function readQuery(runtime, buildQuery, ...parameters) {
  await flushPromises();
  return runtime.queryClient.fetchQuery(buildQuery(runtime, ...parameters));
}

const WRITE_OPERATIONS = {
  'opening a card': ({ markCardRead }) => markCardRead(CARD_ID),
  'setting a status': ({ setCardStatus }) => setCardStatus(CARD_ID, 'read'),
  'saving a card': ({ setCardSaved }) => setCardSaved(CARD_ID, true),
  'grading a recall': ({ gradeRecall }) => gradeRecall(CARD_ID, true),
  'writing a memo': ({ setMemo }) => setMemo(CARD_ID, "메모 '); --"),
  'marking an error': ({ setErrorMark }) => setErrorMark('q-dm-0001', true),
};

test.each(Object.entries(WRITE_OPERATIONS))('%s is atomic', (_name, operation) =>
  expectAtomicWrite(prepareRuntime, operation),
);

test('discarding displaced memos is atomic', () =>
  expectAtomicWrite(
    async () => {
      const runtime = await prepareRuntime();
      runtime.services.databaseFile.execute(
        `INSERT INTO displacedMemos VALUES ('${CARD_ID}', 1, 'Memo')`,
      );
      return runtime;
    },
    ({ discardDisplacedMemos }) => discardDisplacedMemos(CARD_ID),
  ));

test.each([
  ['setMemo', 'First', 'Second'],
  ['setErrorMark', true, false],
  ['setCardStatus', 'known', 'unread'],
  ['setCardSaved', true, false],
  ['gradeRecall', true, false],
])('a retry of %s does not overwrite a later value', (action, firstValue, secondValue) =>
  expectOrderedRetry(
    prepareRuntime,
    (runtime) => runtime[action](CARD_ID, firstValue),
    (runtime) => runtime[action](CARD_ID, secondValue),
  ),
);

test('a backup restores every card state and annotation', async () => {
  const runtime = await prepareRuntime();
  Object.values(WRITE_OPERATIONS).forEach((operation) => operation(runtime));
  await flushPromises();
  const target = await prepareRuntime();
  await restoreBackup(target, await exportBackup(runtime));
  expect(dumpTables(target.services)).toEqual(dumpTables(runtime.services));
});

test.each([
  [true, 'known'],
  [false, 'read'],
])('a recall with correct = %s makes the card %s', async (correct, expectedStatus) => {
  const runtime = await prepareRuntime();
  runtime.gradeRecall(CARD_ID, correct);
  const { statuses } = await readQuery(runtime, buildCardStatesQuery);
  expect(statuses).toEqual({ [CARD_ID]: expectedStatus });
});

test('a card gets the schedule of a question with the same outcomes', async () => {
  const runtime = await prepareRuntime();
  for (const correct of [true, false, true]) {
    runtime.gradeRecall(CARD_ID, correct);
    await completeSession(runtime, { 'q-dm-0001': correct });
    jest.setSystemTime(Date.now() + 3 * 86_400_000);
  }
  const { recalls, recallSchedules, reviewCards } = dumpTables(runtime.services);
  const { questionId, ...memory } = reviewCards[0];
  expect(recallSchedules).toEqual([{ conceptId: CARD_ID, ...memory }]);
  expect(recalls.map(({ correct }) => correct)).toEqual([1, 0, 1]);
});

test('a missed card is due the next day, unless the content no longer has it', async () => {
  const runtime = await prepareRuntime();
  runtime.gradeRecall(CARD_ID, false);
  runtime.gradeRecall('c-dm-9999', false);
  expect(await readQuery(runtime, buildDueCardsQuery, '2027-01-11', null)).toEqual([]);
  expect(await readQuery(runtime, buildDueCardsQuery, '2027-01-12', null)).toEqual([CARD_ID]);
});

test('un-saving, clearing and un-marking keep their rows, with the time of the change', async () => {
  const runtime = await prepareRuntime();
  Object.values(WRITE_OPERATIONS).forEach((operation) => operation(runtime));
  const changedAt = Date.now() + 1000;
  jest.setSystemTime(changedAt);
  runtime.setCardSaved(CARD_ID, false);
  runtime.setMemo(CARD_ID, ' ');
  runtime.setErrorMark('q-dm-0001', false);
  await flushPromises();
  expect(dumpTables(runtime.services)).toMatchObject({
    savedCards: [{ isSaved: 0, changedAt }],
    memos: [{ text: '', changedAt }],
    errorMarks: [{ isMarked: 0, changedAt }],
  });
});

test('a change stays in the cached states while the disk is full', async () => {
  const runtime = await prepareRuntime();
  await readQuery(runtime, buildCardStatesQuery);
  runtime.services.databaseFile.fillDisk();
  runtime.setCardSaved(CARD_ID, true);
  const { savedFlags } = await readQuery(runtime, buildCardStatesQuery);
  expect(savedFlags).toEqual({ [CARD_ID]: true });
});

test('opening a known card leaves it known, also before the states have been read', async () => {
  const runtime = await prepareRuntime();
  runtime.setCardStatus(CARD_ID, 'known');
  runtime.markCardRead(CARD_ID);
  const { statuses } = await readQuery(runtime, buildCardStatesQuery);
  expect(statuses).toEqual({ [CARD_ID]: 'known' });
});
