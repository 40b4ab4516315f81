import { readBundledContentFile } from '../src/content/bundledContentFiles';
import { loadContent } from '../src/content/loadContent';

export const content = loadContent(readBundledContentFile);

export function findIds(records, predicate) {
  return records.filter(predicate).map((record) => record.id);
}

export function calculateShare(records, predicate) {
  return records.filter(predicate).length / records.length;
}

const TEXT_FIELDS = [
  'title',
  'definition',
  'characteristics',
  'example',
  'simplyPut',
  'checkNote',
  'legalBasis',
  'stem',
  'choices',
  'choiceNotes',
  'explanation',
  'imageAlt',
];

/** Returns every non-empty text of a card or a question. */
export function listTexts(record) {
  const tableTexts = (record.tables ?? []).map(({ caption, headers, rows }) => [
    caption,
    headers,
    rows,
  ]);
  return [TEXT_FIELDS.map((field) => record[field]), tableTexts].flat(Infinity).filter(Boolean);
}
