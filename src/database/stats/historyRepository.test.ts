import { flushPromises, startRuntime } from '../../../test/startRuntime';
import { createTestServices, START_TIME } from '../../../test/testServices';
import { getStudyHistory } from './historyRepository';

test("a later recall does not move a card's read time", async () => {
  const { stores, runQuery } = await startRuntime(await createTestServices());
  stores.card.getState().markCardRead('c-dm-0001');
  jest.setSystemTime(new Date(2027, 0, 20));
  stores.card.getState().gradeRecall('c-dm-0001', true);
  await flushPromises();
  expect((await runQuery(getStudyHistory)).cardReadTimes).toEqual({
    'c-dm-0001': START_TIME.getTime(),
  });
});
