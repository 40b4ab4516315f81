import { openApp, openTab, pressControl } from './support/app';
import { waitForRowCount } from './support/database';
import { expect, PHONE, TABLET_LANDSCAPE, test } from './support/fixtures';
import { answerQuestion, answerQuestions, startSession } from './support/practice';

test.use(PHONE);

/** Restarts the app with the clock running from `time`. */
async function openAppAt(page, time) {
  await page.clock.setSystemTime(new Date(time));
  await openApp(page);
}

async function missOneQuestionAt(page, time, expectedAttemptCount = 1) {
  await openAppAt(page, time);
  await startSession(page);
  const question = await answerQuestion(page, false);
  await waitForRowCount(page, 'attempts', expectedAttemptCount);
  return question;
}

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('scenario 1: an answer at 00:30 stays on its date in a 90-day range across the clock change', async ({
    page,
  }) => {
    // 18 August is the 90th day before and including 15 November; 17 August is the 91st.
    await missOneQuestionAt(page, '2026-08-17T23:30+02:00', 1);
    await missOneQuestionAt(page, '2026-08-18T00:30+02:00', 2);
    await missOneQuestionAt(page, '2026-10-11T00:30+02:00', 3);
    await openAppAt(page, '2026-11-15T23:30+01:00');
    await openTab(page, 'Stats');
    await pressControl(page, '90 days', 'radio');
    await expect(
      page.getByLabel('Daily accuracy: 18 Aug 0.0%, 11 Oct 0.0%', { exact: true }),
    ).toBeVisible();
  });
});

test('scenario 2: a miss in Seoul keeps its date in Los Angeles', async ({ page, context }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Seoul' });
  await missOneQuestionAt(page, '2027-01-11T00:30+09:00');

  // The flight lands on the day before the answer's date.
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await openAppAt(page, '2027-01-11T01:00+09:00');
  await openTab(page, 'Stats');
  await expect(page.getByLabel('Daily accuracy: 11 Jan 0.0%', { exact: true })).toBeVisible();
  await openTab(page, 'Wrong Notes');
  await pressControl(page, /1 question, 1 unresolved$/);
  await expect(page.getByRole('heading', { name: '11 January 2027' })).toBeVisible();
});

for (const [deviceName, device] of Object.entries({ phone: PHONE, tablet: TABLET_LANDSCAPE })) {
  test.describe(deviceName, () => {
    test.use(device);

    test('a missed question comes up for review on the next day', async ({ page }) => {
      const question = await missOneQuestionAt(page, '2027-01-11T21:00');
      await openAppAt(page, '2027-01-12T07:00');
      await pressControl(page, 'Review, 1 due');
      await pressControl(page, 'Start 1 question');
      expect(await answerQuestions(page, [true])).toEqual([question]);
      await pressControl(page, 'Back to home');
      await expect(page.getByRole('button', { name: 'Review, Nothing due' })).toBeVisible();
    });
  });
}
