import { readFileSync } from 'node:fs';
import {
  BACKUP_V1_TEXT,
  createPopulatedServices,
  dumpTables,
  dumpUserData,
  restoreBackup,
} from './backupSteps';
import { startRuntime } from './startRuntime';
import { createTestServices } from './testServices';

const BACKUP_V1 = JSON.parse(BACKUP_V1_TEXT);
const moveToFirstPage = ({ noteId, ...row }) => ({ ...row, pageId: noteId });
const EXPECTED_TABLES = {
  ...Object.fromEntries(Object.entries(BACKUP_V1).filter(([, value]) => Array.isArray(value))),
  notePages: BACKUP_V1.notes.map(({ id }) => ({ id, noteId: id, position: 0 })),
  strokes: BACKUP_V1.strokes.map(moveToFirstPage),
  insertedBlocks: BACKUP_V1.insertedBlocks.map(moveToFirstPage),
};

function listSchemaObjects({ databaseFile }) {
  return databaseFile.queryRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

test('a version 1 database opens with every row', async () => {
  const { services } = await startRuntime(await createPopulatedServices());
  expect(dumpTables(services)).toMatchObject(EXPECTED_TABLES);
});

test('a version 1 database ends up with the schema of a new installation', async () => {
  const upgraded = await startRuntime(await createPopulatedServices());
  const installed = await startRuntime(await createTestServices());
  expect(listSchemaObjects(upgraded.services)).toEqual(listSchemaObjects(installed.services));
});

test('a version 1 backup restores every row and preference', async () => {
  const runtime = await startRuntime(await createTestServices());
  await restoreBackup(runtime, BACKUP_V1_TEXT);
  expect(await dumpUserData(runtime.services)).toMatchObject({
    tables: EXPECTED_TABLES,
    preferences: BACKUP_V1.preferences,
  });
});

test('a version 1 backup and a version 1 database upgrade to the same rows', async () => {
  const upgraded = await startRuntime(await createPopulatedServices());
  const restored = await startRuntime(await createTestServices());
  await restoreBackup(restored, BACKUP_V1_TEXT);
  upgraded.services.databaseFile.execute('UPDATE notes SET thumbnailPath = NULL');
  expect(dumpTables(restored.services)).toEqual(dumpTables(upgraded.services));
});

describe('version 2', () => {
  const backupText = readFileSync(`${__dirname}/fixtures/backup-v2.json`, 'utf8');
  const backup = JSON.parse(backupText);
  const tables = Object.fromEntries(
    Object.entries(backup).filter(([, value]) => Array.isArray(value)),
  );

  async function openFixture() {
    const services = await createTestServices();
    services.databaseFile.execute(readFileSync(`${__dirname}/fixtures/schema-v2.sql`, 'utf8'));
    await startRuntime(services);
    return services;
  }

  test('a database opens with every row', async () => {
    expect(dumpTables(await openFixture())).toMatchObject(tables);
  });

  test('a database ends up with the schema of a new installation', async () => {
    const installed = await startRuntime(await createTestServices());
    expect(listSchemaObjects(await openFixture())).toEqual(listSchemaObjects(installed.services));
  });

  test('a backup restores every row and preference', async () => {
    const runtime = await startRuntime(await createTestServices());
    await restoreBackup(runtime, backupText);
    expect(await dumpUserData(runtime.services)).toMatchObject({
      tables,
      preferences: backup.preferences,
    });
  });
});
