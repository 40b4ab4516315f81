import maxBy from 'lodash/maxBy';
import { PAGE_PALETTES } from '../src/domain/notes/noteStyles';
import { expectNoAxeViolations } from './support/accessibility';
import { getText, openApp, openTab, pressControl, queryRows } from './support/app';
import { CARDS, getCardTitle, openConcept } from './support/concepts';
import { waitForRowCount } from './support/database';
import { expect, TABLET_LANDSCAPE, test } from './support/fixtures';
import { createPointers, interpolatePoints } from './support/notePointers';
import {
  buildDashes,
  changePageSetting,
  countPixelColors,
  createNote,
  getBlocks,
  expectDrawnStrokeCount,
  getNoteCard,
  insertBlock,
  seedNote,
  submitNewNote,
} from './support/notes';

const [CARD] = CARDS;
const LINE_OVER_BLOCK = interpolatePoints([100, 120], [700, 120]);

test.use(TABLET_LANDSCAPE);
test.beforeEach(({ page }) => openApp(page));

function getBlockText(page) {
  return page.getByTestId('block-content');
}

function listThumbnailFiles(page) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.startsWith('thumbnails/')),
  );
}

test('acceptance 11: a concept sent to a new grid, cream note keeps its block, ink and paper', async ({
  page,
}) => {
  await openConcept(page, CARD);
  await pressControl(page, 'Send to note');
  await pressControl(page, 'New note');
  await submitNewNote(page, { paper: 'Grid', background: 'Cream' });
  await expect(getBlockText(page)).toContainText(CARD.title);
  const { pen } = await createPointers(page);
  await pen.draw(LINE_OVER_BLOCK);

  await pressControl(page, 'Back');
  await expect(getCardTitle(page, CARD)).toBeVisible();
  await waitForRowCount(page, 'strokes', 1);
  await openApp(page);
  await openTab(page, 'Notes');
  await getNoteCard(page).click();
  await expectDrawnStrokeCount(page, 1);
  await expect(getBlockText(page)).toContainText(CARD.title);
  await expect(page.getByTestId('note-canvas').getByTestId('grid-paper')).toBeVisible();
  await expect(page.getByTestId('note-page')).toHaveCSS('background-color', 'rgb(251, 245, 225)');
});

test.describe('on a high-density screen', () => {
  test.use({ deviceScaleFactor: 3 });

  async function countBlockColors(page) {
    return countPixelColors(page, await getBlocks(page).first().screenshot());
  }

  async function annotateBlock(page) {
    await createNote(page);
    await insertBlock(page, 'Concepts', CARD.title);
    const { pen } = await createPointers(page);
    await pressControl(page, 'Blue ink', 'radio');
    await pen.draw(LINE_OVER_BLOCK);
    const colorsBefore = await countBlockColors(page);
    await pressControl(page, 'Highlighter', 'radio');
    await pen.draw(LINE_OVER_BLOCK);
    return colorsBefore;
  }

  test('a highlighter leaves the text and ink under it in their own colours', async ({ page }) => {
    const { ink, highlighter } = PAGE_PALETTES.white;
    const colorsBefore = await annotateBlock(page);
    const colorsAfter = await countBlockColors(page);
    expect(colorsAfter[highlighter]).toBeGreaterThan(1000);
    expect(colorsAfter[ink.blue]).toBeGreaterThan(0.99 * colorsBefore[ink.blue]);
    expect(colorsAfter[ink.black]).toBeGreaterThan(0.99 * colorsBefore[ink.black]);
  });

  test('scenario 14: ink, highlighter, block and thumbnail follow a change to black', async ({
    page,
  }) => {
    const { ink, highlighter, block } = PAGE_PALETTES.black;
    await annotateBlock(page);
    await changePageSetting(page, 'Black');
    const colors = await countBlockColors(page);
    for (const color of [ink.black, ink.blue, highlighter, block]) {
      expect(colors[color]).toBeGreaterThan(1000);
    }

    await pressControl(page, 'Back');
    const thumbnail = page.getByTestId('note-thumbnail');
    await expect(thumbnail.locator('img')).toBeAttached();
    await expect(page.getByTestId('note-canvas')).toHaveCount(0);
    const counts = Object.entries(await countPixelColors(page, await thumbnail.screenshot()));
    const getGreen = ([color]) => parseInt(color.slice(3, 5), 16);
    expect(getGreen(maxBy(counts, ([, count]) => count))).toBeLessThan(48);
    const isBlueInk = (entry) =>
      getGreen(entry) > 160 && parseInt(entry[0].slice(5), 16) > getGreen(entry) + 30;
    expect(counts.filter(isBlueInk).length).toBeGreaterThan(0);
  });
});

test('scenario 15: Hangul syllables compose in a title', async ({ page }) => {
  await openTab(page, 'Notes');
  await pressControl(page, 'New note');
  await page.getByRole('textbox', { name: 'Title' }).fill('');
  const session = await page.context().newCDPSession(page);
  for (const steps of [
    ['ㅅ', '서', '석'],
    ['ㄱ', '고'],
  ]) {
    for (const text of steps) {
      await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    }
    await session.send('Input.insertText', { text: steps.at(-1) });
  }
  await pressControl(page, 'Create note');
  await expect.poll(() => queryRows(page, 'SELECT title FROM notes')).toEqual([{ title: '석고' }]);
});

test.describe('a note whose thumbnail file is missing', () => {
  test.beforeEach(async ({ page }) => {
    await seedNote(page, 'Gypsum', buildDashes(3));
    await queryRows(page, "UPDATE notes SET thumbnailPath = 'thumbnails/missing-0.png'");
    await openTab(page, 'Notes');
  });

  test('gets a new one', async ({ page }) => {
    await expect.poll(() => listThumbnailFiles(page)).toHaveLength(1);
  });

  test('leaves no file when it is deleted', async ({ page }) => {
    await expect.poll(() => listThumbnailFiles(page)).toHaveLength(1);
    await pressControl(page, 'Options for Gypsum');
    await pressControl(page, 'Delete note');
    await pressControl(page, 'Delete');
    await expect(getText(page, 'No notes yet')).toBeVisible();
    expect(await listThumbnailFiles(page)).toEqual([]);
  });
});

test('the grid, the editor and its dialogs have no accessibility violations', async ({ page }) => {
  await createNote(page);
  await insertBlock(page, 'Concepts', CARD.title);
  await pressControl(page, 'Lasso', 'radio');
  await expectNoAxeViolations(page);
  for (const [name, closeLabel] of [
    ['Page settings', 'Done'],
    ['Export or print', 'Cancel'],
    ['Options for page 1', 'Cancel'],
    ['Insert a concept or question', 'Cancel'],
  ]) {
    await pressControl(page, name);
    await expectNoAxeViolations(page);
    await pressControl(page, closeLabel);
  }
  await pressControl(page, 'Back');
  await expect(page.getByTestId('note-canvas')).toHaveCount(0);
  await expectNoAxeViolations(page);
});
