import { flushPromises, startRuntime } from '../../test/startRuntime';
import { createTestServices } from '../../test/testServices';

async function startQueue() {
  const runtime = await startRuntime(await createTestServices());
  return {
    ...runtime.write.getState(),
    runtime,
    getFailure: () => runtime.write.getState().failure,
  };
}

function createFailingWrite(message) {
  return jest.fn(() => Promise.reject(new Error(message)));
}

test.each([
  ['Error code 13: database or disk is full', 'storage'],
  ['write failed: ENOSPC (No space left on device)', 'storage'],
  ['Error Domain=NSCocoaErrorDomain Code=640 "공간이 부족합니다"', 'storage'],
  ['FOREIGN KEY constraint failed', 'unexpected'],
  ['undefined is not a function', 'unexpected'],
])('classifies "%s" as %s', async (message, expectedFailure) => {
  const { enqueueWrite, getFailure } = await startQueue();
  enqueueWrite(createFailingWrite(message));
  await flushPromises();
  expect(getFailure()).toBe(expectedFailure);
});

test.each([
  ['disk is full', 0],
  ['constraint failed', 1],
])('behind the failure "%s", a write runs %i times', async (message, expectedCallCount) => {
  const { enqueueWrite } = await startQueue();
  const laterWrite = jest.fn(async () => {});
  enqueueWrite(createFailingWrite(message));
  enqueueWrite(laterWrite);
  await flushPromises();
  expect(laterWrite).toHaveBeenCalledTimes(expectedCallCount);
});

test('a write that failed once runs again before the next write', async () => {
  const { enqueueWrite } = await startQueue();
  const storedValues = [];
  enqueueWrite(
    jest.fn(async () => storedValues.push('first')).mockRejectedValueOnce(new Error('locked')),
  );
  await flushPromises();
  await enqueueWrite(async () => storedValues.push('second'));
  expect(storedValues).toEqual(['first', 'second']);
});

test('a write that keeps failing is tried automatically three times', async () => {
  const { enqueueWrite } = await startQueue();
  const failingWrite = createFailingWrite('constraint failed');
  enqueueWrite(failingWrite);
  for (let index = 0; index < 6; index += 1) {
    await flushPromises();
    await enqueueWrite(async () => {});
  }
  expect(failingWrite).toHaveBeenCalledTimes(3);
});

test('discarding the failed writes clears the failure', async () => {
  const { enqueueWrite, discardFailedWrites, getFailure } = await startQueue();
  enqueueWrite(createFailingWrite('constraint failed'));
  await flushPromises();
  discardFailedWrites();
  await flushPromises();
  expect(getFailure()).toBeNull();
});

test('a failure is logged once, however often it is retried', async () => {
  const { enqueueWrite, retryWrites, runtime } = await startQueue();
  enqueueWrite(createFailingWrite('constraint failed'));
  await flushPromises();
  await retryWrites();
  expect(await runtime.errorLog.listEntries()).toEqual([
    expect.stringContaining('write: constraint failed'),
  ]);
});

describe('behind a failed write of a record', () => {
  async function enqueueBehindFailure(recordId) {
    const queue = await startQueue();
    const laterWrite = jest.fn(async () => {});
    queue.enqueueWrite(createFailingWrite('constraint failed'), 'note-1');
    queue.enqueueWrite(laterWrite, recordId);
    await flushPromises();
    return { ...queue, laterWrite };
  }

  test.each([
    ['note-1', 0],
    ['note-2', 1],
  ])('a write of %s runs %i times', async (recordId, expectedCallCount) => {
    const { laterWrite } = await enqueueBehindFailure(recordId);
    expect(laterWrite).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('a write of that record runs once the failed write is discarded', async () => {
    const { laterWrite, discardFailedWrites } = await enqueueBehindFailure('note-1');
    discardFailedWrites();
    await flushPromises();
    expect(laterWrite).toHaveBeenCalledTimes(1);
  });
});
