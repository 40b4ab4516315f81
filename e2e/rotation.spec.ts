import {
  excludeCovered,
  getText,
  openApp,
  openSettings,
  openTab,
  pressControl,
} from './support/app';
import { CARDS, openConcept, openSubjectConcepts, openTableViewer } from './support/concepts';
import {
  expect,
  PHONE,
  PHONE_LANDSCAPE,
  TABLET_LANDSCAPE,
  TABLET_PORTRAIT,
  test,
} from './support/fixtures';
import { answerQuestion, startSession } from './support/practice';
import {
  findScrollView,
  getScrollOffset,
  getTopRowLabel,
  resizeWindow,
  scrollBy,
} from './support/scroll';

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
  await expect(page.getByRole('radio', { name: /your answer, wrong/ })).toBeChecked();
  await expect(getText(page, question.explanation)).toBeVisible();
  await expect(page.getByTestId('stem-pane')).toContainText(question.stem);

  await page.setViewportSize({ width: 820, height: 360 });
  await expect(page.getByTestId('stem-pane')).toHaveCount(0);
  await expect(scrollView).toHaveJSProperty('scrollTop', 40);
});

test.describe('rotating and back keeps the scroll offset of', () => {
  // Low enough for each of these screens to scroll, and then high enough for most not to.
  const LOW_WINDOW = { width: 480, height: 320 };
  const SCREEN_OPENERS = {
    async 'an answered question'(page) {
      await startSession(page);
      await answerQuestion(page, false);
    },
    Bookmarks: (page) => pressControl(page, /^Bookmarks/),
    Settings: openSettings,
    'Wrong Notes': (page) => openTab(page, 'Wrong Notes'),
    Review: (page) => pressControl(page, /^Review/),
    Concepts: (page) => openTab(page, 'Concepts'),
  };
  test.use({ viewport: LOW_WINDOW });

  for (const [screenName, openScreen] of Object.entries(SCREEN_OPENERS)) {
    test(screenName, async ({ page }) => {
      await openApp(page, '?sample=week');
      await openScreen(page);
      const scrollView = await findScrollView(page);
      await scrollBy(scrollView, 150);
      const expectedOffset = await getScrollOffset(scrollView);
      await resizeWindow(page, TABLET_PORTRAIT.viewport);
      await resizeWindow(page, LOW_WINDOW);
      expect(expectedOffset).toBeGreaterThan(100);
      expect(await getScrollOffset(scrollView)).toBeCloseTo(expectedOffset, -0.5);
    });
  }
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('a long list keeps its top row in landscape and back', async ({ page }) => {
    await openSubjectConcepts(page, 'dental-materials');
    const list = await findScrollView(page);
    for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await scrollBy(list, 1200);
    const expectedLabel = await getTopRowLabel(list);
    for (const { viewport } of [PHONE_LANDSCAPE, PHONE]) {
      await resizeWindow(page, viewport);
      expect(await getTopRowLabel(list)).toBe(expectedLabel);
    }
  });

  test('closing a table leaves its card where it was', async ({ page }) => {
    await openConcept(
      page,
      CARDS.find(({ tables }) => tables.length === 1),
    );
    const card = await findScrollView(page);
    await scrollBy(card, 10_000);
    const expectedOffset = await getScrollOffset(card);
    await openTableViewer(page);
    await pressControl(page, 'Close table');
    await expect(page.getByRole('switch', { name: 'Recall mode' })).toBeVisible();
    await expect.poll(() => getScrollOffset(card)).toBeCloseTo(expectedOffset, -0.5);
  });
});
