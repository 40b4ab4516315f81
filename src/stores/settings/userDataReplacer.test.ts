import {
  chooseBackup,
  dumpTables,
  dumpUserData,
  editBackup,
  startPopulatedRuntime,
} from '../../../test/backupSteps';
import { flushPromises } from '../../../test/startRuntime';

const OTHER_BACKUP = editBackup((backup) => (backup.bookmarks = []));

/** Each resolves to whether the data was replaced. Both leave no bookmark. */
const OPERATIONS = {
  reset: ({ stores }) =>
    stores.reset
      .getState()
      .resetUserData()
      .then(
        () => true,
        () => false,
      ),
  restore: ({ stores }) => stores.restore.getState().confirmRestore(),
};

async function prepareRuntime() {
  const runtime = await startPopulatedRuntime();
  await chooseBackup(runtime, OTHER_BACKUP);
  return runtime;
}

function addBookmark({ stores }) {
  stores.bookmark.getState().toggleBookmark('q-dm-0002');
}

function listBookmarkIds({ services }) {
  return dumpTables(services).bookmarks.map(({ questionId }) => questionId);
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, runOperation) => {
  async function recordSuccessfulRun() {
    const runtime = await prepareRuntime();
    const statements = [];
    runtime.services.databaseFile.beforeStatement = async (sql) => statements.push(sql);
    await runOperation(runtime);
    return {
      statementCount: statements.indexOf('COMMIT') + 1,
      replacedData: await dumpUserData(runtime.services),
    };
  }

  test('scenario 19: a failure at any statement changes nothing, and Retry succeeds', async () => {
    const { statementCount, replacedData } = await recordSuccessfulRun();
    expect(statementCount).toBeGreaterThan(13);
    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      const runtime = await prepareRuntime();
      const { services } = runtime;
      const originalData = await dumpUserData(services);
      let statementIndex = -1;
      services.databaseFile.beforeStatement = async () => {
        statementIndex += 1;
        if (statementIndex === failingIndex) throw new Error('database or disk is full');
      };

      expect(await runOperation(runtime)).toBe(false);
      await flushPromises();
      expect(await dumpUserData(services)).toEqual(originalData);

      expect(await runOperation(runtime)).toBe(true);
      expect(await dumpUserData(services)).toEqual(replacedData);
    }
  });

  test('a failure partway through the preferences changes nothing', async () => {
    const runtime = await prepareRuntime();
    const { preferenceStorage } = runtime.services;
    const originalData = await dumpUserData(runtime.services);
    const { setItem, removeItem } = preferenceStorage;
    const failOnFolderFilter = (write) => async (key, value) => {
      if (key !== 'folderFilter') return write(key, value);
      Object.assign(preferenceStorage, { setItem, removeItem });
      throw new Error('disk is full');
    };
    preferenceStorage.setItem = failOnFolderFilter(setItem);
    preferenceStorage.removeItem = failOnFolderFilter(removeItem);
    expect(await runOperation(runtime)).toBe(false);
    await flushPromises();
    expect(await dumpUserData(runtime.services)).toEqual(originalData);
  });

  test('succeeds while an earlier write keeps failing', async () => {
    const runtime = await prepareRuntime();
    runtime.stores.write.getState().enqueueWrite(() => Promise.reject(new Error('disk is full')));
    await flushPromises();
    expect(await runOperation(runtime)).toBe(true);
  });

  test('drops a failed write instead of retrying it on the new data', async () => {
    const runtime = await prepareRuntime();
    runtime.services.databaseFile.fillDisk();
    addBookmark(runtime);
    await flushPromises();
    runtime.services.databaseFile.freeDisk();
    await runOperation(runtime);
    await runtime.stores.write.getState().retryWrites();
    expect(listBookmarkIds(runtime)).toEqual([]);
  });

  test('drops the writes that are queued during and after it', async () => {
    const runtime = await prepareRuntime();
    const result = runOperation(runtime);
    addBookmark(runtime);
    await result;
    runtime.stores.preference.getState().setPreference('sessionLength', 'all');
    await flushPromises();
    expect(listBookmarkIds(runtime)).toEqual([]);
    expect((await dumpUserData(runtime.services)).preferences.sessionLength).not.toBe('all');
  });

  test('waits for a preference write that is in progress', async () => {
    const runtime = await prepareRuntime();
    const { preferenceStorage } = runtime.services;
    runtime.stores.write.getState().enqueueWrite(async () => {
      await flushPromises();
      await preferenceStorage.setItem('sessionLength', '"all"');
    });
    await runOperation(runtime);
    await flushPromises();
    expect(preferenceStorage.items.get('sessionLength')).not.toBe('"all"');
  });

  test('after a failure, the queue saves its earlier writes and does not run it again', async () => {
    const runtime = await prepareRuntime();
    runtime.services.databaseFile.fillDisk();
    addBookmark(runtime);
    await runOperation(runtime);
    await flushPromises();
    runtime.services.databaseFile.freeDisk();
    await runtime.stores.write.getState().retryWrites();
    expect(listBookmarkIds(runtime)).toEqual(['q-dm-0003', 'q-dm-0001', 'q-dm-0002']);
  });
});
