import type { ContentIndex } from '../../src/content/contentIndex';
import { USER_TABLES } from '../../src/database/userTables';
import { createSeededRandom } from '../seededRandom';
import { addCardStates } from './sampleCardStates';
import { addNotes } from './sampleNotes';
import type { SampleContext, SampleSize, SampleTables } from './sampleContext';
import { addStudyHistory } from './sampleStudyHistory';

export const SAMPLE_SIZES = {
  week: { dayCount: 7, attemptCount: 840, examCount: 2, bookmarkCount: 6, noteCount: 5 },
  year: { dayCount: 365, attemptCount: 20_000, examCount: 12, bookmarkCount: 60, noteCount: 50 },
  decade: {
    dayCount: 3650,
    attemptCount: 200_000,
    examCount: 120,
    bookmarkCount: 600,
    noteCount: 500,
  },
} satisfies Record<string, SampleSize>;

/** Returns the same rows for the same arguments. No timestamp of a past event exceeds `now`. */
export function generateSampleData(
  content: ContentIndex,
  size: SampleSize,
  now: number,
): SampleTables {
  let idCount = 0;
  const context: SampleContext = {
    content,
    size,
    now,
    tables: Object.fromEntries<unknown>(USER_TABLES.map((table) => [table, []])) as SampleTables,
    random: createSeededRandom(20_270_111),
    createId() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
  };
  addStudyHistory(context);
  addNotes(context);
  addCardStates(context);
  return context.tables;
}
