import { openApp, openTab, pressControl } from './support/app';
import { expect, PHONE, test } from './support/fixtures';
import { answerQuestion, startSession } from './support/practice';

test.use(PHONE);

test('a 0% point is drawn whole', async ({ page }) => {
  await openApp(page);
  await startSession(page);
  await answerQuestion(page, false);
  await pressControl(page, 'Leave session');
  await openTab(page, 'Stats');
  const point = page.getByRole('img', { name: /^Daily accuracy/ }).locator('circle');
  const clippedHeight = await point.evaluate(
    (circle) =>
      circle.getBoundingClientRect().bottom - circle.ownerSVGElement.getBoundingClientRect().bottom,
  );
  expect(clippedHeight).toBeLessThanOrEqual(0);
});
