import { openNotebook } from '../../../test/notebookSteps';
import { buildStroke, buildTape } from '../../../test/noteFixtures';
import { buildCard } from '../../../test/testContent';
import { MAX_PDF_MARKUP_LENGTH } from '../../domain/notes/pdfDocument';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import { createPdfExportStore } from './pdfExportStore';

async function openExport(options = {}) {
  const editor = await openNotebook({ pageCount: 3, ...options });
  const store = createPdfExportStore(editor, editor.notebook);
  async function exportPdf({ title = 'Stored', ...request } = {}) {
    const { pageIds } = editor.notebook.getState();
    const result = store
      .getState()
      .exportPdf(
        { ...editor.notes[0], title },
        { destination: 'share', pageIds, hasTape: true, ...request },
      );
    await jest.advanceTimersByTimeAsync(100);
    await result;
    return editor.services.pdfFiles.outputs.at(-1);
  }
  return { ...editor, store, exportPdf };
}

test('exports each page with unsaved blocks, their figures and only the fonts in use', async () => {
  const { insertCard, exportPdf } = await openExport({
    content: { cards: [buildCard({ figureIds: ['dm-curve'] })] },
  });
  insertCard();
  const { html } = await exportPdf();
  expect(html.match(/<svg /g)).toHaveLength(3);
  expect(html).toMatch(/>Strain<.*>Setting expansion</);
  expect(html.match(/(?<=font-family:")[^"]+/g).sort()).toEqual([
    'Pretendard-Bold',
    'Pretendard-Medium',
  ]);
});

test('prints the chosen pages without tape', async () => {
  const { editPage, exportPdf } = await openExport();
  editPage({ added: { tapes: [buildTape(0)] } });
  const { destination, html } = await exportPdf({
    destination: 'print',
    pageIds: ['note-1'],
    hasTape: false,
  });
  expect([destination, html.match(/<svg /g).length]).toEqual(['print', 1]);
  expect(html).not.toContain(PAGE_PALETTES.white.tape);
});

test.each([
  ['</title><script>x</script>', 'title script x script.pdf'],
  ['../../국소의치: 100%', '국소의치  100.pdf'],
  ['..', 'Note.pdf'],
])('the title %j stays text', async (title, expectedFileName) => {
  const { exportPdf } = await openExport();
  const { fileName, html } = await exportPdf({ title });
  expect(fileName).toBe(expectedFileName);
  expect(html).toMatch(/<title>[^<>]+<\/title>\n<style>/);
});

test('reports progress, and shares nothing once cancelled', async () => {
  const { store, exportPdf } = await openExport({ pageCount: 4 });
  const percents = [];
  store.subscribe(({ task }) => {
    percents.push(task.percent);
    if (task.percent === 50) store.getState().cancelExport();
  });
  expect(await exportPdf()).toBeUndefined();
  expect(percents).toEqual([0, 25, 50, undefined]);
});

test('shares nothing when it is cancelled while the platform renders', async () => {
  const { services, store, exportPdf } = await openExport();
  const { createPdf } = services.pdfFiles;
  services.pdfFiles.createPdf = (...parameters) => {
    store.getState().cancelExport();
    return createPdf(...parameters);
  };
  expect(await exportPdf()).toBeUndefined();
});

test('says how many pages fit when the note is too large for one file', async () => {
  const { store, showPage, editPage, exportPdf } = await openExport();
  await showPage('page-3');
  editPage({
    added: { strokes: [{ ...buildStroke(1), path: 'M'.repeat(MAX_PDF_MARKUP_LENGTH) }] },
  });
  await exportPdf();
  expect(store.getState().task).toEqual({ status: 'oversized', maxPageCount: 2 });
});

test('reports a failure to write the file', async () => {
  const { services, store, exportPdf } = await openExport();
  services.pdfFiles.createPdf = () => Promise.reject(new Error('No space left on device'));
  await exportPdf();
  expect(store.getState().task).toEqual({ status: 'failed' });
});
