// For a longer run: RANDOM_SEEDS=7,8,9 RANDOM_ACTION_COUNT=1000 npx jest randomUse
import { screen } from '@testing-library/react-native';
import { createSeededRandom } from '../../dev/seededRandom';
import { exportBackup } from '../backupSteps';
import { advanceTime, PHONE_WINDOW, renderApp, TABLET_LANDSCAPE_WINDOW } from '../renderApp';
import { startRuntime } from '../startRuntime';
import { createTestServices } from '../testServices';
import { listViolations } from './invariants';
import { CONTENT_VERSIONS } from './randomContent';
import { createRandomUser } from './randomUser';

const SEEDS = (process.env.RANDOM_SEEDS ?? '1').split(',').map(Number);
const ACTION_COUNT = Number(process.env.RANDOM_ACTION_COUNT ?? 120);
const ACTION_TIMEOUT_MS = 2000;
const WINDOWS = { phone: PHONE_WINDOW, tablet: TABLET_LANDSCAPE_WINDOW };

/** Leaves out what the user provokes: a full disk, and a picked file that is not a backup. */
async function listLoggedErrors({ preferenceStorage }) {
  const entries = JSON.parse((await preferenceStorage.getItem('errorLog')) ?? '[]');
  return entries.filter((entry) => !/disk is full|format is not cuspid-backup/.test(entry));
}

describe.each(Object.entries(WINDOWS))('on a %s', (deviceClass, window) => {
  test.each(SEEDS)(
    'random use with seed %i causes no error, keeps the invariants, and exports a valid backup',
    async (seed) => {
      const consoleError = jest.spyOn(console, 'error').mockClear();
      const random = createSeededRandom(seed);
      const services = await createTestServices({
        readContentFile: CONTENT_VERSIONS[0],
        deviceClass,
        hasOnboarding: true,
        random,
      });
      const user = createRandomUser(services, random);
      await renderApp({ services, window });

      const actions = [];
      while (actions.length < ACTION_COUNT) {
        actions.push(await user.performAction());
        const problems = [
          ...consoleError.mock.calls,
          ...(await listLoggedErrors(services)),
          ...listViolations(services.databaseFile),
        ];
        expect(problems.map((problem) => ({ problem, lastActions: actions.slice(-15) }))).toEqual(
          [],
        );
      }

      services.databaseFile.freeDisk();
      await advanceTime(5000);
      expect(listViolations(services.databaseFile)).toEqual([]);
      screen.unmount();
      const runtime = await startRuntime(services);
      await exportBackup(runtime);
      expect(runtime.stores.export.getState().task).toEqual({ status: 'idle' });
    },
    ACTION_COUNT * ACTION_TIMEOUT_MS,
  );
});
