import {
  chooseBackup,
  dumpTables,
  dumpUserData,
  editBackup,
  startPopulatedRuntime,
} from '../../../test/backupSteps';
import { flushPromises, startRuntime } from '../../../test/startRuntime';

const OTHER_BACKUP = editBackup((backup) => {
  backup.bookmarks = [];
  backup.attempts.push({ ...backup.attempts[0], id: 'attempt-7', sessionId: 'session-2' });
});

/** Each resolves to whether the data was changed. */
const OPERATIONS = {
  reset: ({ stores }) =>
    stores.reset
      .getState()
      .resetUserData()
      .then(
        () => true,
        () => false,
      ),
  replace: ({ stores }) => stores.restore.getState().confirmRestore('replace'),
  merge: ({ stores }) => stores.restore.getState().confirmRestore('merge'),
};

/** Returns the user's data as the next start of the app finds it. */
async function restartAndDump({ services }) {
  services.databaseFile.freeDisk();
  await startRuntime(services);
  return dumpUserData(services);
}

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
      statementCount: statements.lastIndexOf('COMMIT') + 1,
      replacedData: await restartAndDump(runtime),
    };
  }

  test('scenario 19: a failure at any statement changes nothing, and Retry succeeds', async () => {
    const { statementCount, replacedData } = await recordSuccessfulRun();
    expect(statementCount).toBeGreaterThan(3);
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
      expect(await restartAndDump(runtime)).toEqual(replacedData);
    }
  });

  test('a kill at any statement leaves the data, preferences included, as it was', async () => {
    const { statementCount } = await recordSuccessfulRun();
    for (let lastIndex = 0; lastIndex < statementCount; lastIndex += 1) {
      const runtime = await prepareRuntime();
      const { databaseFile } = runtime.services;
      const originalData = await dumpUserData(runtime.services);
      let statementIndex = -1;
      databaseFile.beforeStatement = () =>
        new Promise((resolve) => (statementIndex += 1) < lastIndex && resolve());
      runOperation(runtime);
      await flushPromises();
      databaseFile.killConnections();
      expect(await restartAndDump(runtime)).toEqual(originalData);
    }
  });
});

test('a merge is refused while an earlier write is unsaved', async () => {
  const runtime = await prepareRuntime();
  runtime.write.getState().enqueueWrite(() => Promise.reject(new Error('disk is full')));
  expect(await OPERATIONS.merge(runtime)).toBe(false);
});

describe.each(['reset', 'replace'])('%s', (name) => {
  const runOperation = OPERATIONS[name];

  test('preferences that cannot be stored at first are stored at a later start', async () => {
    const runtime = await prepareRuntime();
    const { preferenceStorage } = runtime.services;
    const { setItem, removeItem } = preferenceStorage;
    await runOperation(runtime);
    preferenceStorage.setItem = preferenceStorage.removeItem = () =>
      Promise.reject(new Error('disk is full'));
    await expect(startRuntime(runtime.services)).rejects.toThrow('disk is full');
    Object.assign(preferenceStorage, { setItem, removeItem });
    expect((await restartAndDump(runtime)).preferences.sessionLength).toBe(
      name === 'reset' ? 10 : 50,
    );
  });

  test('leaves nothing of the earlier database', async () => {
    const runtime = await prepareRuntime();
    await runOperation(runtime);
    await startRuntime(runtime.services);
    expect(runtime.services.databaseFile.listSpareTables()).toEqual([]);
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
    await restartAndDump(runtime);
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

test('a merge commits the staged file with a journal, so that a kill leaves it readable', async () => {
  const runtime = await prepareRuntime();
  const { databaseFile } = runtime.services;
  let journalModes;
  databaseFile.beforeStatement = async (sql) => {
    if (sql === 'COMMIT') journalModes = databaseFile.queryRows('PRAGMA incoming.journal_mode');
  };
  await OPERATIONS.merge(runtime);
  expect(journalModes).toEqual([{ journal_mode: 'delete' }]);
});
