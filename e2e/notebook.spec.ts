import { readFileSync } from 'node:fs';
import { listVersion1Paragraphs } from '../src/content/notes/version1Blocks';
import { getText, openApp, openTab, pressControl, queryRows } from './support/app';
import { openSubjectConcepts } from './support/concepts';
import { CONTENT, findIllustratedCard } from './support/content';
import { expect, TABLET_LANDSCAPE, test } from './support/fixtures';
import { createPointers, interpolatePoints } from './support/notePointers';
import {
  buildDashes,
  changePageSetting,
  createNote,
  expectDrawnStrokeCount,
  getBlocks,
  insertBlock,
  openNote,
  readStrokeEnds,
  reopenNote,
  seedNote,
  seedPages,
  submitNewNote,
  waitUntilSaved,
} from './support/notes';

const buildLine = (y) => interpolatePoints([100, y], [500, y]);

test.use(TABLET_LANDSCAPE);
test.beforeEach(({ page }) => openApp(page));

function expectPosition(page, text) {
  return expect(getText(page, new RegExp(`Page ${text}`))).toBeVisible();
}

async function runPageOption(page, name) {
  await pressControl(page, /^Options for page/);
  await pressControl(page, name);
}

async function swipeTwoFingers(page, startX, endX) {
  const { fingers } = await createPointers(page);
  await fingers.press({ 1: [startX, 500], 2: [startX, 700] });
  await fingers.move({ 1: [endX, 500], 2: [endX, 700] });
  await fingers.releaseAll();
}

test('pages are added, duplicated, moved, turned and deleted, and undo crosses them', async ({
  page,
}) => {
  await createNote(page);
  const { pen } = await createPointers(page);
  await pen.draw(buildLine(200));
  await runPageOption(page, 'Duplicate page');
  await expectPosition(page, '2 of 2');
  await pen.draw(buildLine(300));
  await pressControl(page, 'Add page');
  await runPageOption(page, 'Move up');
  await waitUntilSaved(page);
  await reopenNote(page);
  await expectPosition(page, '2 of 3');
  await expectDrawnStrokeCount(page, 0);

  await swipeTwoFingers(page, 600, 200);
  await expectDrawnStrokeCount(page, 2);
  await runPageOption(page, 'Delete page');
  await pressControl(page, 'Page 1', 'radio');
  await expectDrawnStrokeCount(page, 1);
  await pressControl(page, 'Undo');
  await expectPosition(page, '3 of 3');
  await expectDrawnStrokeCount(page, 2);
});

test('a lasso selects ink, a finger moves it under palm rejection, and a two-finger tap undoes', async ({
  page,
}) => {
  await createNote(page);
  await changePageSetting(page, 'Palm rejection', 'switch');
  const { pen, fingers } = await createPointers(page);
  for (const y of [200, 400]) await pen.draw(buildLine(y));
  await pressControl(page, 'Lasso', 'radio');
  await pen.draw([
    [60, 150],
    [540, 150],
    [540, 250],
    [60, 250],
  ]);
  await fingers.draw(interpolatePoints([300, 200], [400, 700]));
  await pressControl(page, 'Duplicate');
  const expectedEnds = [
    [200, 700, 600, 700],
    [100, 400, 500, 400],
  ];
  await expect.poll(() => readStrokeEnds(page)).toEqual([...expectedEnds, [224, 724, 624, 724]]);

  await fingers.press({ 1: [300, 1000], 2: [500, 1000] });
  await fingers.releaseAll();
  await expect.poll(() => readStrokeEnds(page)).toEqual(expectedEnds);
});

test('the partial eraser splits a stroke', async ({ page }) => {
  await createNote(page);
  const { pen } = await createPointers(page);
  await pen.draw(buildLine(200));
  await pressControl(page, 'Eraser', 'radio');
  await pressControl(page, 'Partial', 'radio');
  await pen.draw(interpolatePoints([300, 100], [300, 300]));
  await expectDrawnStrokeCount(page, 2);
});

test('tape lifts with a tap, and covers again when the note is reopened', async ({ page }) => {
  await createNote(page);
  const { pen, fingers } = await createPointers(page);
  const tape = page.getByTestId('tapes').locator('rect');
  await pressControl(page, 'Study tape', 'radio');
  await pen.draw(buildLine(200));
  await fingers.draw([[300, 200]]);
  await expect(tape).toHaveAttribute('fill', 'none');
  await reopenNote(page);
  await expect(tape).toHaveAttribute('fill', /^#/);
});

test('a topic is sent in one step, and Back returns to it', async ({ page }) => {
  const [topic] = CONTENT.listSubjectTopics('partial-dentures');
  await openSubjectConcepts(page, topic.subjectId);
  await pressControl(page, 'Send topic to note');
  await pressControl(page, 'New note');
  await submitNewNote(page);
  await expectPosition(page, '1 of ');
  await waitUntilSaved(page);
  const rows = await queryRows(page, 'SELECT DISTINCT refId FROM insertedBlocks ORDER BY rowid');
  expect(rows.map(({ refId }) => refId)).toEqual(
    CONTENT.listTopicCards(topic.id).map(({ id }) => id),
  );
  await pressControl(page, 'Back');
  await pressControl(page, 'Send topic to note');
  await expect(
    page.getByRole('dialog').getByTestId('page-picture').locator('rect[rx]').first(),
  ).toBeVisible();
});

test('a new block goes on a new page when ink fills the current one, and is in view', async ({
  page,
}) => {
  await seedNote(page, 'Gypsum', [[400, 20, 0.5, 400, 1170, 0.5]]);
  await openTab(page, 'Notes');
  await openNote(page);
  await pressControl(page, 'Zoom in');
  await insertBlock(page, 'Concepts', findIllustratedCard('en').title);
  await expectPosition(page, '2 of ');
  await expect(getBlocks(page).first()).toBeInViewport();
});

test('a version 1 block has the lines that the text engine gave it', async ({ page }) => {
  const refId = 'c-dm-0001';
  await seedNote(page, 'Gypsum', []);
  await queryRows(
    page,
    "INSERT INTO insertedBlocks VALUES ('b', 'Gypsum', 'concept', ?, 48, 48, 744, 900, 0, NULL)",
    [refId],
  );
  await openTab(page, 'Notes');
  await openNote(page);
  const { text } = listVersion1Paragraphs({ kind: 'concept', refId })[1];
  const expectedLines = await page.evaluate((paragraph) => {
    const element = document.body.appendChild(document.createElement('div'));
    element.style = 'position: absolute; width: 708px; font: 18px PlusJakartaSans_500Medium';
    element.textContent = paragraph;
    const range = new Range();
    const wordsByTop = Object.groupBy(paragraph.matchAll(/\S+/g), ({ index }) => {
      range.setStart(element.firstChild, index);
      range.setEnd(element.firstChild, index + 1);
      return `top ${range.getBoundingClientRect().top}`;
    });
    return Object.values(wordsByTop).map((words) => words.join(' '));
  }, text);
  const lines = await page.getByTestId('block-content').locator('text').allTextContents();
  expect(lines.slice(1, 1 + expectedLines.length)).toEqual(expectedLines);
});

test('a note prints as one vector A4 sheet per page, with its fonts', async ({
  page,
  context,
}, testInfo) => {
  await seedNote(page, 'Gypsum', buildDashes(3));
  await seedPages(page, 'Gypsum', 3, 3);
  await openTab(page, 'Notes');
  await openNote(page);
  await insertBlock(page, 'Concepts', findIllustratedCard('en').title);
  await waitUntilSaved(page);
  const pageCount = (await queryRows(page, 'SELECT id FROM notePages')).length;
  await pressControl(page, 'Export or print');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, 'Share PDF'),
  ]);
  expect(download.suggestedFilename()).toBe('Gypsum.pdf.html');

  const renderer = await context.newPage();
  await renderer.setContent(readFileSync(await download.path(), 'utf8'));
  const pdf = (
    await renderer.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('note.pdf') })
  ).toString('latin1');
  expect(pdf.match(/\/MediaBox \[0 0 59[456][\d.]* 84[12][\d.]*\]/g)).toHaveLength(pageCount);
  expect(pdf).toContain('Pretendard');
  expect(pdf).not.toContain('/Subtype /Image');
});
