import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { z } from 'zod';
import type { Language } from '../domain/language';
import { ContentError, parseContent, type ReadContentFile } from './contentFiles';

/** The base files hold the structure and the English text. */
const BASE_LANGUAGE: Language = 'en';

function getTranslationPath(basePath: string, language: Language): string {
  return basePath.replace(/[^/]+$/, `${language}/$&`);
}

/** Replaces each text of `base` by the one at the same path of `translation`. */
function applyTranslation(base: unknown, translation: unknown): unknown {
  if (typeof translation !== 'object' || typeof base !== 'object' || !base || !translation)
    return translation ?? base;
  const translateChild = (child: unknown, key: number | string) =>
    applyTranslation(child, (translation as Record<string, unknown>)[key]);
  return Array.isArray(base) ? base.map(translateChild) : mapValues(base, translateChild);
}

/**
 * Returns a function that finds a record of the file `basePath` in `language`. A file is read, and
 * a record is merged with its translation and validated, on first use only.
 */
export function createRecordFinder<T>(
  readFile: ReadContentFile,
  language: Language,
  schema: z.ZodType<T>,
) {
  const listSchema = z.array(schema);
  const readRecords = memoize((path: string) => {
    const records = readFile(path);
    if (!Array.isArray(records)) throw new ContentError(`${path}.json: expected an array`);
    return keyBy<object | undefined>(records, 'id');
  });
  const parsedRecords = new Map<string, T | undefined>();

  function parseRecord(basePath: string, id: string): T | undefined {
    const baseRecord = readRecords(basePath)[id];
    if (!baseRecord) return undefined;
    if (language === BASE_LANGUAGE) return parseContent(basePath, listSchema, [baseRecord])[0];
    const path = getTranslationPath(basePath, language);
    return parseContent(path, listSchema, [applyTranslation(baseRecord, readRecords(path)[id])])[0];
  }

  return function findRecord(basePath: string, id: string): T | undefined {
    const record = parsedRecords.get(id) ?? parseRecord(basePath, id);
    parsedRecords.set(id, record);
    return record;
  };
}
