import { readBundledContentFile } from '../src/content/bundledContentFiles';
import type { QuestionOutline } from '../src/domain/contentModels';

const SUBJECT_ID = 'oral-anatomy';
const CARD_ID = 'c-oa-0001';

/** One card and its questions: the baseline against which the benchmark compares start-up. */
export function readMinimalContentFile(path: string): unknown {
  if (!/\/(concepts|questions)$/.test(path)) return readBundledContentFile(path);
  if (!path.startsWith(SUBJECT_ID)) return [];
  const records = readBundledContentFile(path) as Partial<QuestionOutline>[];
  return records.filter(
    ({ id, conceptId }) => path.includes('/ko/') || (conceptId ?? id) === CARD_ID,
  );
}
