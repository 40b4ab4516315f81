import type { ContentIndex } from '../../src/content/contentIndex';
import type { TableRow } from '../../src/database/bulkRepository';
import type { UserTable } from '../../src/database/userTables';
import type { RandomSource } from '../../src/domain/sampling';

export type SampleTables = Record<UserTable, TableRow[]>;

export interface SampleSize {
  /** Consecutive days that end today. Each has one wrong-answer folder. */
  dayCount: number;
  attemptCount: number;
  /** Finished full exams. */
  examCount: number;
  bookmarkCount: number;
  noteCount: number;
}

/** What each generator receives. It appends its rows to `tables`. */
export interface SampleContext {
  content: ContentIndex;
  size: SampleSize;
  tables: SampleTables;
  now: number;
  random: RandomSource;
  createId(): string;
}

export function pickElement<T>(elements: readonly T[], random: RandomSource): T {
  return elements[Math.floor(random() * elements.length)] as T;
}
