import { getText, openApp, openTab, pressControl, queryRows } from './support/app';
import { CARDS, getCardTitle, openConcept, openTableViewer } from './support/concepts';
import { expect, PHONE, TABLET_LANDSCAPE, test } from './support/fixtures';
import { buildDashes, createNote, expectDrawnStrokeCount, seedNote } from './support/notes';
import { answerQuestion, QUESTIONS, resumeSessionOf } from './support/practice';

// Longer than a transition, after which any effect of the second tap is on screen.
const SETTLE_DELAY_MS = 600;

/**
 * Taps the centre of the button `name` twice, `intervalMs` apart on the page's clock. The clock is
 * paused in between, so that a slow machine cannot lengthen the interval.
 */
async function doubleTap(page, name, intervalMs = 150) {
  const button = page.getByRole('button', { name, exact: true }).first();
  await button.click({ trial: true });
  const box = await button.boundingBox();
  const tap = () => page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap();
  await page.clock.runFor(intervalMs);
  // CSS transitions follow the real clock.
  await page.waitForTimeout(intervalMs);
  await tap();
  await page.clock.resume();
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function startExam(page) {
  await openApp(page);
  await pressControl(page, /^Mock exam/);
  await pressControl(page, 'Start exam');
}

test.beforeEach(({ page }) => page.clock.install());

test.describe('on a phone, a double tap', () => {
  test.use(PHONE);

  for (const intervalMs of [80, 300]) {
    test(`of ${intervalMs} ms on an exam's Next advances once`, async ({ page }) => {
      await startExam(page);
      await doubleTap(page, 'Next', intervalMs);
      await expect(getText(page, '2/205')).toBeVisible();
    });
  }

  test('on a number in the exam overview opens the question unanswered', async ({ page }) => {
    await startExam(page);
    await pressControl(page, 'Overview');
    await doubleTap(page, 'Question 23, blank');
    await expect(getText(page, '23/205')).toBeVisible();
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  });

  test('on a bookmark in the list removes one', async ({ page }) => {
    await openApp(page, '?sample=week');
    await pressControl(page, 'Bookmarks, 6 saved');
    await doubleTap(page, 'Remove bookmark');
    await expect(getText(page, '5 saved')).toBeVisible();
  });

  test('on See results leaves the result open', async ({ page }) => {
    await resumeSessionOf(page, [QUESTIONS[0]]);
    await answerQuestion(page, true);
    await doubleTap(page, 'See results', 300);
    await expect(page.getByLabel('1 of 1 correct')).toBeVisible();
  });

  test('on Close table returns to the card', async ({ page }) => {
    const card = CARDS.find(({ tables }) => tables.length > 0);
    await openApp(page);
    await openConcept(page, card);
    await openTableViewer(page);
    await doubleTap(page, 'Close table', 300);
    await expect(getCardTitle(page, card)).toBeVisible();
  });

  test("on a subject leaves its dialog open, although the second tap is on the dialog's backdrop", async ({
    page,
  }) => {
    await openApp(page);
    await doubleTap(page, /^Orthodontic/, 300);
    await expect(page.getByRole('dialog')).toBeVisible();
  });
});

test.describe('on a tablet, a double tap', () => {
  test.use(TABLET_LANDSCAPE);
  test.beforeEach(({ page }) => openApp(page));

  test('on Delete note leaves the confirmation open', async ({ page }) => {
    await seedNote(page, 'Gypsum', buildDashes(3));
    await openTab(page, 'Notes');
    await pressControl(page, 'Options for Gypsum');
    await doubleTap(page, 'Delete note');
    await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeVisible();
    expect(await queryRows(page, 'SELECT id FROM notes')).toHaveLength(1);
  });

  test('on Done over a note page adds no ink', async ({ page }) => {
    await createNote(page);
    await pressControl(page, 'Page settings');
    await doubleTap(page, 'Done');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expectDrawnStrokeCount(page, 0);
  });
});
