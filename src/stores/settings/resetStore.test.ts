import { dumpTables, exportBackup, startPopulatedRuntime } from '../../../test/backupSteps';

test('deletes every row, preference, thumbnail and cached backup', async () => {
  const runtime = await startPopulatedRuntime();
  const { services } = runtime;
  await exportBackup(runtime);
  await runtime.stores.reset.getState().resetUserData();
  expect([
    ...Object.values(dumpTables(services)).flat(),
    ...services.preferenceStorage.items,
    ...services.thumbnailStorage.paths,
    ...services.backupFiles.cachedCopies,
  ]).toEqual([]);
});

test('leaves no page of deleted rows in the database file', async () => {
  const { services, stores } = await startPopulatedRuntime();
  services.databaseFile.execute('UPDATE strokes SET points = hex(zeroblob(50000))');
  await stores.reset.getState().resetUserData();
  expect(services.databaseFile.queryRows('PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
});

test('reports thumbnails that could not be deleted', async () => {
  const { services, stores } = await startPopulatedRuntime();
  services.thumbnailStorage.deleteAll = () => Promise.reject(new Error('I/O error'));
  expect(await stores.reset.getState().resetUserData()).toBe('filesRemain');
});
