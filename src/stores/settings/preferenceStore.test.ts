import { flushPromises, startRuntime } from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';
import { readPreferences } from './preferenceStore';

const DEFAULTS = {
  language: 'device',
  onboarding: null,
  examDate: null,
  dailyGoal: 60,
  isPalmRejectionEnabled: false,
  sessionLength: 10,
  reviewLength: 10,
  folderFilter: 'all',
  lastBackupAt: null,
  lastSeenContentVersion: null,
};

test('uses the defaults when the storage is unreadable', async () => {
  const storage = { getItem: () => Promise.reject(new Error('Injected failure')) };
  expect(await readPreferences(storage)).toEqual(DEFAULTS);
});

test('uses the default only for the values that are malformed', async () => {
  const storedValues = {
    sessionLength: '{truncated',
    folderFilter: '"unknown"',
    isPalmRejectionEnabled: 'true',
  };
  const storage = { getItem: async (key) => storedValues[key] ?? null };
  expect(await readPreferences(storage)).toEqual({ ...DEFAULTS, isPalmRejectionEnabled: true });
});

test('scenario 19: a preference whose write failed is stored by Retry', async () => {
  const { services, stores } = await startRuntime(await createTestServices());
  jest
    .spyOn(services.preferenceStorage, 'setItem')
    .mockRejectedValueOnce(new Error('Disk is full'));
  stores.preference.getState().setPreference('sessionLength', 'all');
  await flushPromises();
  await stores.write.getState().retryWrites();
  expect(await readPreferences(services.preferenceStorage)).toMatchObject({ sessionLength: 'all' });
});
