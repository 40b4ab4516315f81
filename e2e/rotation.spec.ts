import { excludeCovered, getText, openApp, openTab } from './support/app';
import { expect, TABLET_LANDSCAPE, TABLET_PORTRAIT, test } from './support/fixtures';
import { answerQuestion, startSession } from './support/practice';

test.use(TABLET_PORTRAIT);
test.beforeEach(({ page }) => openApp(page));

test('acceptance 12: landscape shows the sidebar, and portrait shows tabs on the same screen', async ({
  page,
}) => {
  await openTab(page, 'Stats');
  await page.setViewportSize(TABLET_LANDSCAPE.viewport);
  await expect(page.getByTestId('sidebar')).toBeVisible();
  await page.setViewportSize(TABLET_PORTRAIT.viewport);
  await expect(page.getByTestId('tab-bar')).toBeVisible();
  await expect(getText(page, 'No statistics yet')).toBeVisible();
});

test('scenario 7: crossing 900 dp keeps the selection, explanation and scroll position', async ({
  page,
}) => {
  // Both windows are low enough for any answered question to scroll.
  await page.setViewportSize({ width: 820, height: 360 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await startSession(page);
  const question = await answerQuestion(page, false);
  await expect(getText(page, question.explanation)).toBeInViewport();
  const scrollView = excludeCovered(page.getByTestId('question-scroll'));
  await scrollView.evaluate((element) => element.scroll(0, 40));

  await page.setViewportSize({ width: 1180, height: 360 });
  await expect(page.getByTestId('sidebar')).toBeVisible();
  await expect(page.getByRole('radio', { name: /your answer, wrong$/ })).toBeChecked();
  await expect(getText(page, question.explanation)).toBeVisible();
  await expect(scrollView).toHaveJSProperty('scrollTop', 40);
});
