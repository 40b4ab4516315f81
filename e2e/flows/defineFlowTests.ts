import pick from 'lodash/pick';
import { classifyDevice } from '../../src/domain/deviceClass';
import { expect, test } from '../support/fixtures';
import { LOCALES, t } from '../support/language';
import { LANGUAGE_FLOWS } from './languageFlows';
import { LEARNING_FLOWS } from './learningFlows';
import { NOTEBOOK_FLOWS } from './notebookFlows';
import { NOTE_FLOWS } from './noteFlows';
import { PLAN_FLOWS } from './planFlows';
import { PRACTICE_FLOWS } from './practiceFlows';
import { REFERENCE_FLOWS } from './referenceFlows';
import { STUDY_FLOWS } from './studyFlows';

// Longer than the search debounce and than the longest animation, the score ring.
const SETTLE_DELAY_MS = 900;

/**
 * Defines one test per flow of `device`, whose system language is `language`. Together the flows
 * reach every screen and state, and call `inspectState(page, stateName)` on each. A flow takes its
 * labels from `support/language`. `flowNames` limits the tests to those flows.
 */
export function defineFlowTests(device, language, inspectState, flowNames = undefined) {
  const isTablet = classifyDevice(device.viewport) === 'tablet';
  const flows = {
    ...STUDY_FLOWS,
    ...REFERENCE_FLOWS,
    ...LANGUAGE_FLOWS,
    ...LEARNING_FLOWS,
    ...PLAN_FLOWS,
    ...PRACTICE_FLOWS,
    ...(isTablet && { ...NOTE_FLOWS, ...NOTEBOOK_FLOWS }),
  };
  test.use({ ...device, locale: LOCALES[language] });
  for (const [flowName, runFlow] of Object.entries(flowNames ? pick(flows, flowNames) : flows)) {
    test(flowName, async ({ page, pageProblems }) => {
      test.slow();
      async function visitState(stateName) {
        await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await inspectState(page, stateName);
      }
      await runFlow(page, visitState, pageProblems);
    });
  }
}
