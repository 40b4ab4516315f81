import {
  BACKUP_V1_TEXT,
  chooseBackup,
  confirmBackup,
  dumpTables,
  dumpUserData,
  editBackup,
  mergeBackup,
  restoreBackup,
  startPopulatedRuntime,
} from '../../../test/backupSteps';
import { startRuntime } from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';
import { MAX_BACKUP_BYTE_COUNT } from '../../backup/backupFormat';

const BACKUP = JSON.parse(BACKUP_V1_TEXT);
const LARGE_BACKUP = editBackup((backup) => {
  backup.bookmarks = Array.from({ length: 5000 }, (_, index) => ({
    questionId: `q-${index}`,
    createdAt: index,
  }));
});

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_V1_TEXT}`],
  ['CRLF', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
  ['no whitespace', JSON.stringify(BACKUP)],
  ['escaped Hangul', BACKUP_V1_TEXT.replace('경', '\\uacbd')],
  [
    'members in reverse order',
    JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse())),
  ],
])('a backup saved with %s restores identically', async (_name, text) => {
  const runtime = await startRuntime(await createTestServices());
  await restoreBackup(runtime, text);
  expect(dumpTables(runtime.services)).toEqual(
    dumpTables((await startPopulatedRuntime()).services),
  );
});

test('ignores a thumbnail path in the file, and deletes the earlier thumbnails', async () => {
  const runtime = await startPopulatedRuntime();
  await restoreBackup(
    runtime,
    editBackup((backup) => (backup.notes[0].thumbnailPath = 'SQLite/cuspid.db')),
  );
  const { tables, thumbnailPaths } = await dumpUserData(runtime.services);
  expect(tables.notes.map(({ thumbnailPath }) => thumbnailPath)).toEqual([null, null]);
  expect(thumbnailPaths).toEqual([]);
});

test('an invalid preference takes its default', async () => {
  const runtime = await startPopulatedRuntime();
  await restoreBackup(
    runtime,
    editBackup((backup) => (backup.preferences.sessionLength = 7)),
  );
  expect((await dumpUserData(runtime.services)).preferences.sessionLength).toBe(10);
});

test('choosing a file changes no data', async () => {
  const runtime = await startPopulatedRuntime();
  const originalData = await dumpUserData(runtime.services);
  expect(await chooseBackup(runtime, LARGE_BACKUP)).toMatchObject({ status: 'confirming' });
  expect(await dumpUserData(runtime.services)).toEqual(originalData);
});

test('names a lack of space for the staged backup', async () => {
  const runtime = await startPopulatedRuntime();
  runtime.services.databaseFile.fillDisk();
  expect(await chooseBackup(runtime, BACKUP_V1_TEXT)).toMatchObject({ failure: 'storage' });
});

test('dismissing the confirmation deletes the staged backup', async () => {
  const runtime = await startPopulatedRuntime();
  await chooseBackup(runtime, BACKUP_V1_TEXT);
  runtime.stores.restore.getState().closeRestore();
  expect(runtime.services.databaseFile.listSpareTables()).toEqual([]);
});

test('refuses an oversized file without opening it', async () => {
  const { services, stores } = await startPopulatedRuntime();
  services.backupFiles.pickedFile = { byteCount: MAX_BACKUP_BYTE_COUNT + 1, open: jest.fn() };
  await stores.restore.getState().chooseBackup();
  expect(stores.restore.getState().task).toMatchObject({ failure: 'oversized' });
  expect(services.backupFiles.pickedFile.open).not.toHaveBeenCalled();
});

test('reports a file that cannot be opened', async () => {
  const { services, stores } = await startPopulatedRuntime();
  services.backupFiles.pickedFile = { byteCount: 1, open: () => Promise.reject(new Error('EIO')) };
  await stores.restore.getState().chooseBackup();
  expect(stores.restore.getState().task).toMatchObject({ failure: 'unreadable' });
});

test('scenario 19: a database that runs out of pages is left as it was', async () => {
  const runtime = await startPopulatedRuntime();
  const originalData = await dumpUserData(runtime.services);
  await chooseBackup(runtime, LARGE_BACKUP);
  // SQLite raises the limit to the current page count.
  runtime.services.databaseFile.execute('PRAGMA max_page_count = 1');
  await confirmBackup(runtime, 'merge');
  expect(runtime.stores.restore.getState().task).toMatchObject({
    lastFailure: { cause: 'storage' },
  });
  expect(await dumpUserData(runtime.services)).toEqual(originalData);
});

test.each([
  ['check', 'INSERT INTO attempts'],
  ['merge', 'INSERT INTO main.attempts'],
])('cancelling a running %s changes nothing', async (_step, statement) => {
  const runtime = await startPopulatedRuntime();
  const originalData = await dumpUserData(runtime.services);
  const { restore } = runtime.stores;
  runtime.services.databaseFile.beforeStatement = async (sql) => {
    if (sql.includes(statement)) restore.getState().closeRestore();
  };
  await mergeBackup(runtime, LARGE_BACKUP);
  expect(restore.getState().task).toEqual({ status: 'idle' });
  expect(await dumpUserData(runtime.services)).toEqual(originalData);
});

test('a second confirmation during a restore does nothing', async () => {
  const runtime = await startPopulatedRuntime();
  await chooseBackup(runtime, BACKUP_V1_TEXT);
  const { confirmRestore } = runtime.stores.restore.getState();
  expect(await Promise.all([confirmRestore('replace'), confirmRestore('replace')])).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['restored', BACKUP_V1_TEXT],
  ['refused', '{}'],
])('deletes the cached copy of a %s file', async (_name, text) => {
  const runtime = await startPopulatedRuntime();
  await restoreBackup(runtime, text);
  expect([...runtime.services.backupFiles.cachedCopies]).toEqual([]);
});

test('a merge that is stored although its commit reports a failure counts as done', async () => {
  const runtime = await startPopulatedRuntime();
  const { databaseFile } = runtime.services;
  await chooseBackup(runtime, LARGE_BACKUP);
  databaseFile.beforeStatement = async (sql) => {
    if (sql !== 'COMMIT') return;
    databaseFile.execute(sql);
    throw new Error('database or disk is full');
  };
  expect(await runtime.stores.restore.getState().confirmRestore('merge')).toBe(true);
});
