import { createStore } from 'zustand/vanilla';
import type { Note } from '../../domain/notes/noteModels';
import { describePage } from '../../domain/notes/pageDescription';
import {
  buildPdfFileName,
  buildPdfHtml,
  listFontFamilies,
  MAX_PDF_MARKUP_LENGTH,
  serializePage,
} from '../../domain/notes/pdfDocument';
import { t } from '../../localization/translate';
import { createProgressTracker, type ProgressTracker } from '../progressTracker';
import type { Runtime } from '../startupStore';
import type { NotebookStore } from './notebookStore';

export type PdfStep = 'drawing' | 'rendering';

export interface PdfRequest {
  destination: 'share' | 'print';
  pageIds: readonly string[];
  /** False leaves the tape out, which shows what it covers. */
  hasTape: boolean;
}

export type PdfTask =
  | { status: 'idle' | 'failed' }
  | { status: 'running'; step: PdfStep; percent: number }
  | { status: 'oversized'; maxPageCount: number };

interface PdfExportState {
  task: PdfTask;
  /** Resolves to true once the file has reached its destination. */
  exportPdf(note: Note, request: PdfRequest): Promise<boolean>;
  cancelExport(): void;
}

export function createPdfExportStore(
  { services: { pdfFiles }, errorLog }: Runtime,
  notebook: NotebookStore,
) {
  let activeTracker: ProgressTracker<PdfStep> | undefined;

  /** Stops before the page that would exceed MAX_PDF_MARKUP_LENGTH. Holds one page's items at a time. */
  async function drawPages(
    note: Note,
    { pageIds, hasTape }: PdfRequest,
    reportProgress: (fraction: number) => void,
  ) {
    const pages: string[] = [];
    const fontFamilies = new Set<string>();
    let markupLength = 0;
    for (const pageId of pageIds) {
      // A loaded page is drawn without any wait, which would keep Cancel from being pressed.
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      const scene = await notebook.getState().readScene(pageId, 'full');
      const nodes = describePage(note, hasTape ? scene : { ...scene, tapes: [] });
      const markup = serializePage(nodes);
      markupLength += markup.length;
      if (markupLength > MAX_PDF_MARKUP_LENGTH && pages.length > 0) break;
      pages.push(markup);
      listFontFamilies(nodes).forEach((family) => fontFamilies.add(family));
      reportProgress(pages.length / pageIds.length);
    }
    return { pages, fontFamilies };
  }

  async function readFonts(fontFamilies: Iterable<string>) {
    const fonts: Record<string, string> = {};
    for (const family of fontFamilies) {
      const base64 = await pdfFiles.readFont(family);
      if (base64 !== null) fonts[family] = base64;
    }
    return fonts;
  }

  return createStore<PdfExportState>()((set, get) => ({
    task: { status: 'idle' },

    async exportPdf(note, request) {
      if (get().task.status === 'running') return false;
      const tracker = createProgressTracker<PdfStep>((step, percent) =>
        set({ task: { status: 'running', step, percent } }),
      );
      activeTracker = tracker;
      try {
        const { pages, fontFamilies } = await drawPages(
          note,
          request,
          tracker.startStep('drawing'),
        );
        if (tracker.isCancelled()) return false;
        if (pages.length < request.pageIds.length) {
          set({ task: { status: 'oversized', maxPageCount: pages.length } });
          return false;
        }
        const reportProgress = tracker.startStep('rendering');
        const html = buildPdfHtml({
          title: note.title,
          pages,
          fonts: await readFonts(fontFamilies),
        });
        reportProgress(0);
        const file = await pdfFiles.createPdf(
          buildPdfFileName(note.title, t('notes.pdf.fileName')),
          html,
        );
        // The platform cannot stop rendering, so a cancelled export ends here.
        reportProgress(1);
        await file[request.destination]();
        set({ task: { status: 'idle' } });
        return true;
      } catch (error) {
        if (tracker.isCancelled()) return false;
        errorLog.recordError('read', error);
        set({ task: { status: 'failed' } });
        return false;
      }
    },

    cancelExport() {
      activeTracker?.cancel();
      set({ task: { status: 'idle' } });
    },
  }));
}
