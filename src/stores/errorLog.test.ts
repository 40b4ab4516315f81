import { createTestServices } from '../../test/testServices';
import { createErrorLog } from './errorLog';

test('keeps the latest 50 entries across a restart', async () => {
  const services = await createTestServices();
  const errorLog = createErrorLog(services);
  for (let index = 0; index < 60; index += 1) errorLog.recordError('read', `failure ${index}`);
  await errorLog.listEntries();
  const entries = await createErrorLog(services).listEntries();
  expect(entries.map((entry) => entry.split(' ').at(-1))).toEqual(
    Array.from({ length: 50 }, (_, index) => String(index + 10)),
  );
});

test('keeps an entry in memory when the storage refuses it', async () => {
  const services = await createTestServices();
  services.preferenceStorage.setItem = () => Promise.reject(new Error('disk is full'));
  const errorLog = createErrorLog(services);
  errorLog.recordError('write', 'failure');
  expect(await errorLog.listEntries()).toHaveLength(1);
});
