import once from 'lodash/once';
import { loadContent } from '../../src/content/loadContent';
import { countRows, insertRows } from '../../src/database/bulkRepository';
import { openUserStorage } from '../../src/database/userStorage';
import { USER_TABLES } from '../../src/database/userTables';
import type { DatabaseFile, Services } from '../../src/services/services';
import { generateSampleData, SAMPLE_SIZES } from './generateSampleData';

/**
 * Returns the database file of `services`, which the first `open` fills with the sample `sampleName` if it
 * has no records. A null `sampleName` selects no sample.
 */
export function addSampleData(services: Services, sampleName: string | null): DatabaseFile {
  const { databaseFile } = services;
  if (sampleName === null) return databaseFile;
  const size = new Map(Object.entries(SAMPLE_SIZES)).get(sampleName);
  if (!size) {
    throw new Error(`sample is "${sampleName}"; expected ${Object.keys(SAMPLE_SIZES).join(', ')}`);
  }
  const fillDatabase = once(async () => {
    const { database } = await openUserStorage(databaseFile);
    await database.runInTransaction(async (sql) => {
      for (const table of USER_TABLES) if ((await countRows(sql, table)) > 0) return;
      const content = loadContent(services.readContentFile);
      const tables = generateSampleData(content, size, services.getTime());
      for (const table of USER_TABLES) await insertRows(sql, table, tables[table]);
    });
    await database.close();
  });
  return { ...databaseFile, open: (slot) => fillDatabase().then(() => databaseFile.open(slot)) };
}
