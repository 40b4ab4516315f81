import {
  BACKUP_V1_TEXT,
  chooseBackup,
  dumpTables,
  dumpUserData,
  editBackup,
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

test('validates a file without running a statement', async () => {
  const runtime = await startPopulatedRuntime();
  runtime.services.databaseFile.beforeStatement = jest.fn();
  expect(await chooseBackup(runtime, BACKUP_V1_TEXT)).toMatchObject({ status: 'confirming' });
  expect(runtime.services.databaseFile.beforeStatement).not.toHaveBeenCalled();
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
  // SQLite raises the limit to the current page count.
  runtime.services.databaseFile.execute('PRAGMA max_page_count = 1');
  await restoreBackup(runtime, LARGE_BACKUP);
  expect(runtime.stores.restore.getState().task).toMatchObject({ saveFailure: 'storage' });
  expect(await dumpUserData(runtime.services)).toEqual(originalData);
});

test('cancelling a running restore rolls it back', async () => {
  const runtime = await startPopulatedRuntime();
  const originalData = await dumpUserData(runtime.services);
  const { restore } = runtime.stores;
  runtime.services.databaseFile.beforeStatement = async (sql) => {
    if (sql.startsWith('INSERT INTO attempts')) restore.getState().closeRestore();
  };
  await restoreBackup(runtime, LARGE_BACKUP);
  expect(restore.getState().task).toEqual({ status: 'idle' });
  expect(await dumpUserData(runtime.services)).toEqual(originalData);
});

test('a second confirmation during a restore does nothing', async () => {
  const runtime = await startPopulatedRuntime();
  await chooseBackup(runtime, BACKUP_V1_TEXT);
  const { confirmRestore } = runtime.stores.restore.getState();
  expect(await Promise.all([confirmRestore(), confirmRestore()])).toEqual([true, false]);
});

test.each([
  ['restored', BACKUP_V1_TEXT],
  ['refused', '{}'],
])('deletes the cached copy of a %s file', async (_name, text) => {
  const runtime = await startPopulatedRuntime();
  await restoreBackup(runtime, text);
  expect([...runtime.services.backupFiles.cachedCopies]).toEqual([]);
});
