import { DERIVED_TABLES, USER_TABLES } from '../src/database/userTables';
import { flushPromises } from './startRuntime';

/** Returns every row. Generated IDs are masked, because a retry draws new ones. */
function dumpDatabase(databaseFile) {
  const tables = [...USER_TABLES, ...DERIVED_TABLES].map((table) =>
    databaseFile.queryRows(`SELECT * FROM ${table}`),
  );
  return JSON.stringify(tables).replaceAll(/id-\d+/g, 'id');
}

/** Runs `operation` on `runtime`, failing its statement at `failingIndex`, and then retries. */
async function runWithFailure(runtime, operation, failingIndex) {
  const { databaseFile } = runtime.services;
  const before = dumpDatabase(databaseFile);
  let statementCount = 0;
  databaseFile.beforeStatement = async () => {
    if (statementCount++ === failingIndex) throw new Error('database or disk is full');
  };
  operation(runtime);
  await flushPromises();
  const afterFailure = dumpDatabase(databaseFile);
  const { failure, retryWrites } = runtime.stores.write.getState();
  await retryWrites();
  const afterRetry = dumpDatabase(databaseFile);
  return { statementCount, before, afterFailure, failure, afterRetry };
}

/**
 * Fails `firstOperation`, for a reason other than storage, until `secondOperation` has been queued.
 * Expects that a retry stores the same rows as a run without a failure.
 */
export async function expectOrderedRetry(prepareRuntime, firstOperation, secondOperation) {
  async function runOperations(failureCount) {
    const runtime = await prepareRuntime();
    const { databaseFile } = runtime.services;
    let commitCount = 0;
    databaseFile.beforeStatement = async (sql) => {
      if (sql === 'COMMIT' && commitCount++ < failureCount) throw new Error('database is locked');
    };
    for (const operation of [firstOperation, secondOperation]) {
      operation(runtime);
      await flushPromises();
    }
    await runtime.stores.write.getState().retryWrites();
    return dumpDatabase(databaseFile);
  }
  // The second failure is the automatic retry that precedes `secondOperation`.
  expect(await runOperations(2)).toBe(await runOperations(0));
}

/**
 * Fails each statement of `operation` in turn, on a new runtime from `prepareRuntime`. Expects that
 * nothing is stored until a retry, which stores the same rows as a run without a failure.
 */
export async function expectAtomicWrite(prepareRuntime, operation) {
  const runOperation = async (failingIndex) =>
    runWithFailure(await prepareRuntime(), operation, failingIndex);
  const { statementCount, before, afterRetry } = await runOperation(null);
  expect(afterRetry).not.toBe(before);
  for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
    expect(await runOperation(failingIndex)).toMatchObject({
      failure: 'storage',
      afterFailure: before,
      afterRetry,
    });
  }
}
