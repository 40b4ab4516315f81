import { traceTextLine } from '../../dev/sampleData/sampleHandwriting';
import { createSeededRandom } from '../../dev/seededRandom';
import { loadApp, openTab, pressControl } from '../support/app';
import { findIllustratedCard } from '../support/content';
import { getEdition, matchTemplate, t } from '../support/language';
import { createPointers, interpolatePoints } from '../support/notePointers';
import { seedNote, seedPages, waitForEditor } from '../support/notes';

async function openSeededNote(page) {
  const random = createSeededRandom(1);
  const words = [1000, 1072].flatMap((baseline) => traceTextLine(80, 600, baseline, random));
  await loadApp(page);
  await seedNote(page, 'Summary', words);
  await seedPages(page, 'Summary', 3, words.length);
  await openTab(page, t('tabs.NotesTab'));
  await pressControl(page, /^Summary, /);
  await waitForEditor(page);
}

export const NOTEBOOK_FLOWS = {
  async notebook(page, visitState) {
    const card = findIllustratedCard(getEdition().language);
    await openSeededNote(page);
    const { pen } = await createPointers(page);
    await pressControl(page, t('notes.tools.lasso'), 'radio');
    await pen.draw([
      [60, 950],
      [620, 950],
      [620, 1025],
      [60, 1025],
    ]);
    await visitState('notebook-selection');
    await pressControl(page, t('notes.selection.recolor'));
    await visitState('notebook-selection-colours');

    await pressControl(page, t('notes.insert.title'));
    await page.getByRole('searchbox').fill(card.title);
    await page.getByRole('dialog').getByRole('button', { name: card.title, exact: true }).click();
    await waitForEditor(page);
    await pressControl(page, t('notes.tools.highlighter'), 'radio');
    await pen.draw(interpolatePoints([70, 110], [400, 110]));
    await pressControl(page, t('notes.tools.tape'), 'radio');
    await pen.draw(interpolatePoints([120, 158], [260, 158]));
    await visitState('notebook-tape');
    await pressControl(page, t('notes.tools.eraser'), 'radio');
    await pressControl(page, t('notes.zoomIn'));
    await visitState('notebook-page-width');

    await pressControl(page, matchTemplate('notes.pages.options'));
    await visitState('notebook-page-dialog');
    await pressControl(page, t('notes.pages.moveTo'));
    await page.getByRole('textbox').fill('0');
    await visitState('notebook-move-dialog');
    await pressControl(page, t('common.cancel'));
    await pressControl(page, t('notes.pdf.title'));
    await visitState('notebook-pdf-dialog');
  },
};
