import maxBy from 'lodash/maxBy';
import { getText, openApp, openTab, pressControl, queryRows } from './support/app';
import { fillDisk, freeDisk, waitForRowCount } from './support/database';
import { expect, PHONE, SMALL_PHONE, TABLET_LANDSCAPE, test } from './support/fixtures';
import { listOverflowingTexts, scaleFonts } from './support/fontScale';
import {
  answerQuestion,
  answerQuestions,
  getCurrentQuestion,
  QUESTIONS,
  resumeSessionOf,
  startSession,
} from './support/practice';

for (const [deviceName, device] of Object.entries({ phone: PHONE, tablet: TABLET_LANDSCAPE })) {
  test.describe(deviceName, () => {
    test.use(device);
    test.beforeEach(({ page }) => openApp(page));

    test('acceptance 2: a miss shows its explanation at once', async ({ page }) => {
      await startSession(page);
      const question = await answerQuestion(page, false);
      await expect(getText(page, question.explanation)).toBeVisible();
    });

    test("acceptance 2: a miss is in today's folder after a reload", async ({ page }) => {
      await startSession(page);
      await answerQuestion(page, false);
      await waitForRowCount(page, 'wrongItems', 1);
      await openApp(page);
      await openTab(page, 'Wrong Notes');
      await expect(
        page.getByRole('button', { name: 'Today, 1 question, 1 unresolved' }),
      ).toBeVisible();
    });

    test('a correct answer in a re-solve resolves the item', async ({ page }) => {
      await startSession(page);
      await answerQuestion(page, false);
      await pressControl(page, 'Leave session');
      await openTab(page, 'Wrong Notes');
      await pressControl(page, /^Today/);
      await pressControl(page, 'Re-solve folder');
      await answerQuestions(page, [true]);
      await pressControl(page, 'Done');
      await expect(page.getByRole('checkbox')).toBeChecked();
    });

    test('a bookmarked question can be practised from the list', async ({ page }) => {
      await startSession(page);
      const question = await getCurrentQuestion(page);
      await pressControl(page, 'Bookmark this question');
      await pressControl(page, 'Leave session');
      await pressControl(page, 'Bookmarks, 1 saved');
      await pressControl(page, 'Practise bookmarks');
      expect(await answerQuestions(page, [true])).toEqual([question]);
    });
  });
}

test.describe('phone', () => {
  test.use(PHONE);
  test.beforeEach(({ page }) => openApp(page));

  test('acceptance 5: "Random all" with 20 gives 20 distinct questions from several subjects', async ({
    page,
  }) => {
    await startSession(page, 'Random all', '20');
    const questions = await answerQuestions(page, Array(20).fill(true));
    await expect(page.getByLabel('20 of 20 correct')).toBeVisible();
    expect(new Set(questions.map(({ id }) => id)).size).toBe(20);
    expect(new Set(questions.map(({ subjectId }) => subjectId)).size).toBeGreaterThan(1);
  });

  test('scenario 5: a double tap on Next advances once and leaves the next question unanswered', async ({
    page,
  }) => {
    await startSession(page);
    await answerQuestion(page, true);
    await page.getByRole('button', { name: 'Next' }).dblclick({ delay: 20 });
    await expect(getText(page, '2/10')).toBeVisible();
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  });

  test('scenario 5: a tap directly after Next answers the next question', async ({ page }) => {
    await startSession(page);
    await answerQuestion(page, true);
    await page.getByRole('button', { name: 'Next' }).tap();
    await page.getByRole('radio').first().tap({ force: true });
    await waitForRowCount(page, 'attempts', 2);
    await expect(page.getByRole('radio').first()).toBeChecked();
  });

  test('scenario 6: after 5 of 10 answers and a kill, Resume continues at question 6', async ({
    page,
  }) => {
    await startSession(page);
    await answerQuestions(page, [true, false, true, true, false]);
    await waitForRowCount(page, 'attempts', 5);
    const [{ questionIds }] = await queryRows(page, 'SELECT questionIds FROM sessions');

    await openApp(page);
    await pressControl(page, 'Resume');
    await expect(getText(page, '6/10')).toBeVisible();
    const remainingQuestions = await answerQuestions(page, Array(5).fill(true));
    expect(remainingQuestions.map(({ id }) => id)).toEqual(JSON.parse(questionIds).slice(5));
  });

  test("scenario 19: after SQLite's disk-full error, Retry stores the answer once", async ({
    page,
  }) => {
    await fillDisk(page, 'wrongItems');
    await startSession(page);
    await answerQuestion(page, false);
    await expect(getText(page, "Couldn't save – free up space")).toBeVisible();
    await freeDisk(page);
    await pressControl(page, 'Retry');
    await expect(getText(page, "Couldn't save – free up space")).toBeHidden();
    expect(await queryRows(page, 'SELECT wrongCount FROM wrongItems, attempts')).toEqual([
      { wrongCount: 1 },
    ]);
  });
});

test.describe('small phone', () => {
  test.use(SMALL_PHONE);

  test('the explanation scrolls into view after an answer', async ({ page }) => {
    await openApp(page);
    await startSession(page, 'Medical Law');
    await answerQuestion(page, true);
    await expect(getText(page, 'Correct!')).toBeInViewport({ ratio: 1 });
  });

  test('a cue leads to the choices that a diagram pushes out of view', async ({ page }) => {
    await resumeSessionOf(page, [
      QUESTIONS.find(({ type, imageAsset }) => type === 'mcq' && imageAsset),
    ]);
    await pressControl(page, 'Choices below');
    await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
    await expect(getText(page, 'Choices below')).toHaveCount(0);
  });

  test.describe('scenario 18: at 200% font size', () => {
    const measureLongestWord = (texts) =>
      Math.max(...texts.flatMap((text) => text.split(/[\s-]/)).map(({ length }) => length));

    test.beforeEach(async ({ page }) => {
      await scaleFonts(page, 2);
      await resumeSessionOf(page, [maxBy(QUESTIONS, ({ choices }) => measureLongestWord(choices))]);
      await answerQuestion(page, true);
    });

    test('the choice with the longest word wraps', async ({ page }) => {
      await expect.poll(() => listOverflowingTexts(page.getByRole('radio'))).toEqual([]);
    });

    test('the next action is reachable', async ({ page }) => {
      await expect(page.getByRole('button', { name: 'See results' })).toBeInViewport({ ratio: 1 });
    });
  });
});

test.describe('the layout of a question', () => {
  test('a phone has O and X in its lowest third, and they stay there on an answer', async ({
    page,
  }) => {
    await page.setViewportSize(PHONE.viewport);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await resumeSessionOf(page, QUESTIONS.filter(({ type }) => type === 'ox').slice(0, 2));
    const getTop = async () => (await page.getByRole('radio').first().boundingBox()).y;
    const top = await getTop();
    expect(top).toBeGreaterThan((PHONE.viewport.height * 2) / 3);
    await answerQuestion(page, true);
    await expect.poll(getTop).toBe(top);
  });

  test('a wide window has the diagram beside the explanation, and an icon rail', async ({
    page,
  }) => {
    await page.setViewportSize(TABLET_LANDSCAPE.viewport);
    await resumeSessionOf(page, QUESTIONS.filter(({ imageAsset }) => imageAsset).slice(0, 2));
    const question = await answerQuestion(page, false);
    await expect(getText(page, question.explanation)).toBeInViewport();
    await expect(page.getByRole('button', { name: question.imageAlt })).toBeInViewport({
      ratio: 1,
    });
    expect((await page.getByTestId('sidebar').boundingBox()).width).toBe(72);
  });
});
