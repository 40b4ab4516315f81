import { getText, openApp, openTab, pressControl } from './support/app';
import { fillDisk, freeDisk } from './support/database';
import { expect, TABLET_LANDSCAPE, test } from './support/fixtures';
import { createPointers, interpolatePoints } from './support/notePointers';
import {
  buildDashes,
  createNote,
  getCanvas,
  expectDrawnStrokeCount,
  getNoteCard,
  openNote,
  readStrokes,
  recordWrites,
  reopenNote,
  seedNote,
  sendToBackground,
  waitUntilSaved,
} from './support/notes';

const buildLine = (y) => interpolatePoints([100, y], [500, y]);

test.use(TABLET_LANDSCAPE);
test.beforeEach(({ page }) => openApp(page));

/** Holds the app's statements that contain `sqlText` until the returned function is called. */
async function blockStatements(page, methodName, sqlText) {
  await page.evaluate(
    ([name, text]) => {
      const database = globalThis.cuspidDatabase;
      const runStatement = database[name].bind(database);
      const unblocked = new Promise((resolve) => (globalThis.unblockStatements = resolve));
      database[name] = async (sql, parameters) => {
        if (sql.includes(text)) await unblocked;
        return runStatement(sql, parameters);
      };
    },
    [methodName, sqlText],
  );
  return () => page.evaluate(() => globalThis.unblockStatements());
}

async function openSeededNote(page, strokeCount) {
  await seedNote(page, 'Gypsum', buildDashes(strokeCount));
  await openTab(page, 'Notes');
  await openNote(page);
}

test('scenario 8: a stroke survives going to the background and being killed', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await createNote(page);
  // The paused clock keeps the 2 s autosave from running.
  await page.clock.pauseAt(Date.now() + 60_000);
  const { pen } = await createPointers(page);
  await pen.draw(buildLine(200));
  await expect(getText(page, 'Saving…')).toBeVisible();
  await sendToBackground(page);
  await waitUntilSaved(page);
  await page.clock.resume();
  await openApp(page);
  await openTab(page, 'Notes');
  await openNote(page);
  await expectDrawnStrokeCount(page, 1);
});

test('scenario 9: leaving the editor while it loads keeps the saved ink', async ({ page }) => {
  await seedNote(page, 'Gypsum', buildDashes(3));
  const unblock = await blockStatements(page, 'getAllAsync', 'FROM strokes');
  await openTab(page, 'Notes');
  await getNoteCard(page).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await pressControl(page, 'Back');
  await unblock();
  await openNote(page);
  await expectDrawnStrokeCount(page, 3);
  expect(await readStrokes(page)).toHaveLength(3);
});

test('scenario 9: leaving and reopening the editor while it saves keeps all the ink', async ({
  page,
}) => {
  await openSeededNote(page, 3);
  const unblock = await blockStatements(page, 'runAsync', 'INTO strokes');
  const { pen } = await createPointers(page);
  await pen.draw(buildLine(200));
  await reopenNote(page);
  await expectDrawnStrokeCount(page, 4);
  await unblock();
  await waitUntilSaved(page);
  expect(await readStrokes(page)).toHaveLength(4);
});

test('scenario 12: undoing a saved erasure restores three strokes in their order', async ({
  page,
}) => {
  await createNote(page);
  const { pen } = await createPointers(page);
  for (const y of [300, 200, 400, 600]) await pen.draw(buildLine(y));
  await waitUntilSaved(page);
  const originalStrokes = await readStrokes(page);
  await pressControl(page, 'Eraser', 'radio');
  await pen.draw(interpolatePoints([300, 150], [300, 450]));
  await expect.poll(() => readStrokes(page)).toHaveLength(1);
  await pressControl(page, 'Undo');
  await reopenNote(page);
  await expectDrawnStrokeCount(page, 4);
  await waitUntilSaved(page);
  expect(await readStrokes(page)).toEqual(originalStrokes);
});

test('scenario 13: drawing on 4,999 strokes renders and writes only the new one', async ({
  page,
}) => {
  test.slow();
  await openSeededNote(page, 4999);
  await expect(getText(page, 'This page is almost full: 4,999 of 5,000 strokes.')).toBeVisible();
  const readWrites = await recordWrites(page);
  await page.getByTestId('pen-strokes').evaluateAll((layers) => {
    globalThis.inkMutations = [];
    const observer = new MutationObserver((records) =>
      globalThis.inkMutations.push(
        ...records.map(({ type, addedNodes, removedNodes }) => [
          type,
          addedNodes.length,
          removedNodes.length,
        ]),
      ),
    );
    layers.forEach((layer) =>
      observer.observe(layer, { subtree: true, childList: true, attributes: true }),
    );
  });

  const { pen } = await createPointers(page);
  await pen.draw(buildLine(800));
  await waitUntilSaved(page);
  expect(await page.evaluate(() => globalThis.inkMutations)).toEqual([['childList', 1, 0]]);
  expect(await readWrites()).toEqual([
    expect.stringContaining('INTO notes'),
    expect.stringContaining('DELETE FROM strokes'),
    expect.stringMatching(/INTO strokes .* VALUES \([?,]+\)$/),
  ]);
});

test('refuses a stroke on a page of 5,000', async ({ page }) => {
  test.slow();
  await openSeededNote(page, 5000);
  const { pen } = await createPointers(page);
  await pen.draw(buildLine(800));
  await expect(getText(page, 'No room for another stroke on this page')).toBeVisible();
  await expect(getCanvas(page)).toHaveAccessibleName('Page with 5,000 strokes');
});

test('scenario 19: ink stays on a full disk, and Retry writes it once', async ({ page }) => {
  await createNote(page);
  await fillDisk(page, 'strokes');
  const { pen } = await createPointers(page);
  await pen.draw(buildLine(200));
  await expect(getText(page, "Couldn't save – free up space")).toBeVisible();
  await reopenNote(page);
  await expectDrawnStrokeCount(page, 1);
  await expect(getText(page, 'Not saved')).toBeVisible();

  await freeDisk(page);
  await pressControl(page, 'Retry');
  await waitUntilSaved(page);
  expect(await readStrokes(page)).toHaveLength(1);
});
