import { Asset } from 'expo-asset';
import { FONT_ASSETS } from '../src/constants/fonts';
import type { PdfFiles } from '../src/services/services';

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(String(reader.result).replace(/^.*,/, '')));
    reader.readAsDataURL(blob);
  });
}

/** A page cannot write a PDF, so sharing downloads the HTML from which a device would render it. */
export const browserPdfFiles: PdfFiles = {
  async readFont(fontFamily) {
    const fontModule = new Map(Object.entries(FONT_ASSETS)).get(fontFamily);
    if (fontModule === undefined) return null;
    const response = await fetch(Asset.fromModule(fontModule).uri);
    return encodeBase64(await response.blob());
  },
  async createPdf(fileName, html) {
    const href = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    return {
      async share() {
        Object.assign(document.createElement('a'), { href, download: `${fileName}.html` }).click();
      },
      async print() {
        const tab = window.open(href);
        tab?.addEventListener('load', () => tab.print());
      },
    };
  },
  // The browser keeps no copy of the file.
  async deletePdf() {},
};
