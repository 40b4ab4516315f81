import {
  dumpTables,
  exportBackup,
  resetUserData,
  startPopulatedRuntime,
} from '../../../test/backupSteps';
import { startRuntime } from '../../../test/startRuntime';

test('deletes every row, preference, thumbnail, cached backup and logged error', async () => {
  const runtime = await startPopulatedRuntime();
  const { services } = runtime;
  await exportBackup(runtime);
  runtime.errorLog.recordError('read', 'failure');
  await resetUserData(runtime);
  expect([
    ...Object.values(dumpTables(services)).flat(),
    ...services.preferenceStorage.items.keys(),
    ...services.thumbnailStorage.paths,
    ...services.backupFiles.cachedCopies,
  ]).toEqual(['lastSeenContentVersion']);
});

test('runs no statement on the records, so its time does not depend on them', async () => {
  const { services, stores } = await startPopulatedRuntime();
  services.databaseFile.execute('PRAGMA query_only = ON');
  await expect(stores.reset.getState().resetUserData()).resolves.toBeUndefined();
});

test('reports thumbnails that could not be deleted', async () => {
  const { services, stores } = await startPopulatedRuntime();
  services.thumbnailStorage.deleteAll = () => Promise.reject(new Error('I/O error'));
  await stores.reset.getState().resetUserData();
  const { notice } = (await startRuntime(services)).stores;
  expect(JSON.stringify(notice.getState().notice)).toContain('could not be deleted');
});
