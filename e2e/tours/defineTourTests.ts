import { classifyDevice } from '../../src/domain/deviceClass';
import { expect, test } from '../support/fixtures';
import { NOTE_TOURS } from './noteTours';
import { REFERENCE_TOURS } from './referenceTours';
import { STUDY_TOURS } from './studyTours';

// Longer than the search debounce and than the longest animation, the score ring.
const SETTLE_DELAY_MS = 900;

/**
 * Defines one test per tour of `device`. Together the tours reach every screen and state, and call
 * `inspectState(page, stateName)` on each.
 */
export function defineTourTests(device, inspectState) {
  const isTablet = classifyDevice(device.viewport) === 'tablet';
  const tours = { ...STUDY_TOURS, ...REFERENCE_TOURS, ...(isTablet && NOTE_TOURS) };
  test.use(device);
  for (const [tourName, runTour] of Object.entries(tours)) {
    test(tourName, async ({ page, pageProblems }) => {
      test.slow();
      async function visitState(stateName) {
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await inspectState(page, stateName);
      }
      await runTour(page, visitState, pageProblems);
    });
  }
}
