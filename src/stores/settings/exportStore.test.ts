import { dumpTables, exportBackup, startPopulatedRuntime } from '../../../test/backupSteps';
import { flushPromises } from '../../../test/startRuntime';
import { USER_TABLES } from '../../database/userTables';

const getTask = ({ stores }) => stores.export.getState().task;

function addBookmark({ stores }) {
  stores.bookmark.getState().toggleBookmark('q-dm-0002');
}

/** Fills the tables that the version 1 fixture lacks. */
async function addCardRecords({ stores }) {
  stores.card.getState().gradeRecall('c-dm-0001', true);
  stores.card.getState().setCardSaved('c-dm-0001', true);
  stores.annotation.getState().setMemo('c-dm-0001', '메모');
  stores.annotation.getState().setErrorMark('c-dm-0001', true);
  await flushPromises();
}

test.each(USER_TABLES)('exports every row and column of %s', async (table) => {
  const runtime = await startPopulatedRuntime();
  await addCardRecords(runtime);
  runtime.services.databaseFile.execute(`
    INSERT INTO tapes VALUES ('t', 'note-1', 1, 2, 3, 4, 0);
    INSERT INTO displacedMemos VALUES ('c-dm-0001', 1, 'Earlier');
    INSERT INTO wrongItemDeletions VALUES ('2027-01-01', 'q-dm-0001', 1)`);
  const backup = JSON.parse(await exportBackup(runtime));
  const expectedRows = dumpTables(runtime.services)[table].map(
    ({ thumbnailPath, metrics, miniaturePath, path, ...row }) => row,
  );
  expect(expectedRows).not.toEqual([]);
  expect(backup[table]).toEqual(expectedRows);
});

test('names the file after the local date', async () => {
  const runtime = await startPopulatedRuntime();
  await exportBackup(runtime);
  expect(runtime.services.backupFiles.sharedFiles[0].fileName).toBe(
    'cuspid-backup-2027-01-11.json',
  );
});

test('includes the writes that are still queued', async () => {
  const runtime = await startPopulatedRuntime();
  runtime.stores.write.getState().enqueueWrite(flushPromises);
  addBookmark(runtime);
  expect(JSON.parse(await exportBackup(runtime)).bookmarks).toHaveLength(3);
});

test('retries a failed write and includes it', async () => {
  const runtime = await startPopulatedRuntime();
  runtime.services.databaseFile.fillDisk();
  addBookmark(runtime);
  await flushPromises();
  runtime.services.databaseFile.freeDisk();
  expect(JSON.parse(await exportBackup(runtime)).bookmarks).toHaveLength(3);
});

test('shares nothing while a write keeps failing', async () => {
  const runtime = await startPopulatedRuntime();
  runtime.services.databaseFile.fillDisk();
  addBookmark(runtime);
  expect(await exportBackup(runtime)).toBeUndefined();
  expect(getTask(runtime)).toEqual({ status: 'failed', failure: 'unsavedChanges' });
});

test('scenario 19: deletes the partial file when the disk fills', async () => {
  const runtime = await startPopulatedRuntime();
  const { backupFiles } = runtime.services;
  const { createExport } = backupFiles;
  backupFiles.createExport = (fileName) => ({
    ...createExport(fileName),
    appendText() {
      throw new Error('ENOSPC');
    },
  });
  await exportBackup(runtime);
  expect(getTask(runtime)).toEqual({ status: 'failed', failure: 'storage' });
  expect([...backupFiles.cachedCopies]).toEqual([]);
});

test('cancelling shares nothing', async () => {
  const runtime = await startPopulatedRuntime();
  const result = exportBackup(runtime);
  runtime.stores.export.getState().closeExport();
  expect(await result).toBeUndefined();
  expect(getTask(runtime)).toEqual({ status: 'idle' });
});

test('a double tap shares one file', async () => {
  const runtime = await startPopulatedRuntime();
  await Promise.all([exportBackup(runtime), exportBackup(runtime)]);
  expect(runtime.services.backupFiles.sharedFiles).toHaveLength(1);
});
