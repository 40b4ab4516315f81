import { classifyDevice } from '../../src/domain/deviceClass';
import { expect, test } from '../support/fixtures';
import { createLearningFlows } from './learningFlows';
import { NOTE_FLOWS } from './noteFlows';
import { createPlanFlows } from './planFlows';
import { createPracticeFlows } from './practiceFlows';
import { REFERENCE_FLOWS } from './referenceFlows';
import { STUDY_FLOWS } from './studyFlows';

// Longer than the search debounce and than the longest animation, the score ring.
const SETTLE_DELAY_MS = 900;

function defineTests(flows, inspectState) {
  for (const [flowName, runFlow] of Object.entries(flows)) {
    test(flowName, async ({ page, pageProblems }) => {
      test.slow();
      async function visitState(stateName) {
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await inspectState(page, stateName);
      }
      await runFlow(page, visitState, pageProblems);
    });
  }
}

/**
 * Defines one test per flow of `device`. Together the flows reach every screen and state, and call
 * `inspectState(page, stateName)` on each.
 */
export function defineFlowTests(device, inspectState) {
  const isTablet = classifyDevice(device.viewport) === 'tablet';
  test.use(device);
  defineTests(
    {
      ...STUDY_FLOWS,
      ...REFERENCE_FLOWS,
      ...createLearningFlows('en'),
      ...createPlanFlows('en'),
      ...createPracticeFlows('en'),
      ...(isTablet && NOTE_FLOWS),
    },
    inspectState,
  );
  test.describe('in Korean', () => {
    test.use({ locale: 'ko-KR' });
    defineTests(
      { ...createLearningFlows('ko'), ...createPlanFlows('ko'), ...createPracticeFlows('ko') },
      (page, stateName) => inspectState(page, `${stateName}-ko`),
    );
  });
}
