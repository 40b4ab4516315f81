import { PAGE_HEIGHT, PAGE_WIDTH } from './noteModels';
import { escapeMarkup, serializeNode, type SvgNode } from './svgNodes';

/** A4, in points. */
export const PDF_PAGE_SIZE = { width: 595, height: 842 };

/** Android copies the HTML into the Java heap more than once. This holds about 50,000 strokes. */
export const MAX_PDF_MARKUP_LENGTH = 24_000_000;

// Path separators, the characters that other systems reserve, and those with a meaning in a URI.
const UNSAFE_FILE_NAME_PATTERN = /[/\\:*?"<>|%#\p{Cc}\p{Bidi_Control}]+/gu;

/** Uses `fallbackName` when nothing of `title` remains. */
export function buildPdfFileName(title: string, fallbackName: string): string {
  const name = title.replace(UNSAFE_FILE_NAME_PATTERN, ' ').replace(/^[\s.]+|[\s.]+$/g, '');
  return `${name || fallbackName}.pdf`;
}

export function serializePage(nodes: readonly SvgNode[]): string {
  return `<svg viewBox="0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}">${nodes.map(serializeNode).join('')}</svg>`;
}

export function listFontFamilies(nodes: SvgNode['children']): string[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [];
    const family = node.attributes['font-family'];
    return [...(family === undefined ? [] : [String(family)]), ...listFontFamilies(node.children)];
  });
}

interface PdfContent {
  title: string;
  /** The results of `serializePage`. */
  pages: readonly string[];
  /** The Base64 of each font file, by family. */
  fonts: Record<string, string>;
}

/** Returns a document that prints one page to a sheet, and can load nothing from outside itself. */
export function buildPdfHtml({ title, pages, fonts }: PdfContent): string {
  const fontFaces = Object.entries(fonts).map(
    ([family, base64]) =>
      `@font-face{font-family:"${family}";font-display:swap;src:url(data:font/otf;base64,${base64})}`,
  );
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>${escapeMarkup(title)}</title>
<style>
@page{size:${PDF_PAGE_SIZE.width}pt ${PDF_PAGE_SIZE.height}pt;margin:0}
body{margin:0}
svg{display:block;width:100%;text-rendering:geometricPrecision}
svg+svg{page-break-before:always}
${fontFaces.join('\n')}
</style>
</head>
<body>${pages.join('\n')}</body>
</html>`;
}
