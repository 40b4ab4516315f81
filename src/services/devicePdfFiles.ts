import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { FONT_ASSETS } from '../constants/fonts';
import { PDF_PAGE_SIZE } from '../domain/notes/pdfDocument';
import { deleteCacheDirectory, recreateCacheDirectory } from './cacheDirectories';
import type { PdfFiles } from './services';

const PDF_DIRECTORY = 'note-pdf';

/** iOS rejects with this code when the user closes the print dialog. */
function ignoreCancellation(error: { code?: string }) {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
}

export const devicePdfFiles: PdfFiles = {
  async readFont(fontFamily) {
    const fontModule = new Map(Object.entries(FONT_ASSETS)).get(fontFamily);
    if (fontModule === undefined) return null;
    // For a bundled asset this uses no network: Android copies the resource to the cache.
    const { localUri, uri } = await Asset.fromModule(fontModule).downloadAsync();
    return new File(localUri ?? uri).base64();
  },

  async createPdf(fileName, html) {
    // Android's web view would otherwise scale the text by the system's font size.
    const { uri } = await printToFileAsync({ html, ...PDF_PAGE_SIZE, textZoom: 100 });
    const file = new File(recreateCacheDirectory(PDF_DIRECTORY), fileName);
    await new File(uri).move(file);
    return {
      share: () => shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
      print: () => printAsync({ uri: file.uri }).catch(ignoreCancellation),
    };
  },

  deletePdf: async () => deleteCacheDirectory(PDF_DIRECTORY),
};
