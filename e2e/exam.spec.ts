import { getText, openApp, openTab, pressControl } from './support/app';
import { waitForRowCount } from './support/database';
import { expect, PHONE, TABLET_LANDSCAPE, test } from './support/fixtures';
import { answerQuestions } from './support/practice';

for (const [deviceName, device] of Object.entries({ phone: PHONE, tablet: TABLET_LANDSCAPE })) {
  test.describe(deviceName, () => {
    test.use(device);

    test('a paper survives a kill, and is marked and filed on submission', async ({ page }) => {
      await openApp(page);
      await pressControl(page, /^Mock exam/);
      await pressControl(page, /^Medical law paper/, 'radio');
      await pressControl(page, 'Start exam');
      await answerQuestions(page, [true, true, true, true, false]);
      await waitForRowCount(page, 'examDrafts', 5);

      await openApp(page);
      await pressControl(page, 'Mock exam, In progress');
      await pressControl(page, 'Resume exam');
      await answerQuestions(page, [true, true, true, true]);
      if (deviceName === 'phone') await pressControl(page, 'Overview');
      await pressControl(page, 'Submit exam');
      await pressControl(page, 'Submit');
      await expect(page.getByRole('img', { name: '8 of 20 correct' })).toBeVisible();
      await expect(getText(page, 'Minimum met')).toBeVisible();

      await pressControl(page, 'Back to mock exams');
      await openTab(page, 'Wrong Notes');
      await expect(
        page.getByRole('button', { name: 'Today, 1 question, 1 unresolved' }),
      ).toBeVisible();
    });

    test('the full exam has 205 questions and 165 minutes', async ({ page }) => {
      await openApp(page);
      await pressControl(page, /^Mock exam/);
      await pressControl(page, 'Start exam');
      await expect(getText(page, '1/205')).toBeVisible();
      await expect(page.getByRole('timer')).toHaveAccessibleName(/^Time left 2:4[45]:\d\d$/);
    });

    test('a weak topic in Stats leads to a session on that topic', async ({ page }) => {
      await openApp(page, '?sample=week');
      await openTab(page, 'Stats');
      await page
        .getByRole('button', { name: /^Practise / })
        .first()
        .click();
      await expect(getText(page, /^1\/\d+$/)).toBeVisible();
    });
  });
}
