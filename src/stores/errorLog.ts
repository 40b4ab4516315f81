import noop from 'lodash/noop';
import { z } from 'zod';
import { describeError } from '../domain/errors';
import type { Services } from '../services/services';

const STORAGE_KEY = 'errorLog';
const MAX_ENTRY_COUNT = 50;
const MAX_DETAIL_LENGTH = 2000;

export type ErrorSource = 'startup' | 'read' | 'write' | 'render' | 'backup';

const entriesSchema = z.array(z.string());

/** The latest errors, kept outside the database because that may be what fails. */
export function createErrorLog({ preferenceStorage, getTime }: Services) {
  /** Oldest first. Memory keeps the entries that a full disk refuses. */
  let entries = readStoredEntries();

  async function readStoredEntries(): Promise<string[]> {
    try {
      return entriesSchema.parse(
        JSON.parse((await preferenceStorage.getItem(STORAGE_KEY)) ?? '[]'),
      );
    } catch {
      return [];
    }
  }

  return {
    recordError(source: ErrorSource, error: unknown, componentStack?: string | null): void {
      const stack = componentStack ?? (error instanceof Error ? error.stack : undefined);
      const detail = [describeError(error), stack].filter(Boolean).join('\n');
      const entry = `${new Date(getTime()).toISOString()} ${source}: ${detail.slice(0, MAX_DETAIL_LENGTH)}`;
      entries = entries.then(async (previousEntries) => {
        const nextEntries = [...previousEntries, entry].slice(-MAX_ENTRY_COUNT);
        await preferenceStorage.setItem(STORAGE_KEY, JSON.stringify(nextEntries)).catch(noop);
        return nextEntries;
      });
    },

    listEntries: () => entries,

    async deleteEntries(): Promise<void> {
      await entries;
      entries = Promise.resolve([]);
      await preferenceStorage.removeItem(STORAGE_KEY);
    },
  };
}

export type ErrorLog = ReturnType<typeof createErrorLog>;
