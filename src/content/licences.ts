export interface Licence {
  name: string;
  /** An SPDX identifier, or a short description. */
  licence: string;
  text: string;
}

/** Reads the output of `npm run licences`. require() defers its evaluation to the first call. */
export function readLicences(): Record<'fonts' | 'packages', Licence[]> {
  return require('../../assets/licences.json');
}

/** Joins the lines of each paragraph, because the texts are wrapped for an 80-column terminal. */
export function splitParagraphs(text: string): string[] {
  const textWithoutRules = text.replace(/^[-=]{4,}$/gm, '').trim();
  return textWithoutRules.split(/\n\s*\n/).map((lines) => lines.replace(/\s+/g, ' ').trim());
}
