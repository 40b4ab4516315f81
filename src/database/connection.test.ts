import { createPopulatedServices } from '../../test/backupSteps';
import { createTestDatabaseFile } from '../../test/testDatabase';
import { insertBookmark, listBookmarkedQuestionIds } from './practice/bookmarkRepository';
import { prepareDatabase } from './connection';
import { NewerSchemaError } from './migrations/migrations';
import { DERIVED_TABLES, LOCAL_TABLES, USER_TABLES } from './userTables';

async function openTestDatabase() {
  const file = await createTestDatabaseFile();
  return { file, database: await prepareDatabase(await file.open(0)) };
}

function listTableNames(file) {
  return file
    .queryRows(`SELECT name FROM sqlite_master WHERE type = 'table'`)
    .map((row) => row.name);
}

test('the table lists cover every table', async () => {
  const { file } = await openTestDatabase();
  expect(listTableNames(file).sort()).toEqual(
    [...USER_TABLES, ...DERIVED_TABLES, ...LOCAL_TABLES].sort(),
  );
});

test('keeps the data when it is opened again', async () => {
  const { file, database } = await openTestDatabase();
  await database.runInTransaction((sql) => insertBookmark(sql, 'q-1', 1));
  await database.close();
  const reopened = await prepareDatabase(await file.open(0));
  expect(await reopened.runQuery(listBookmarkedQuestionIds)).toEqual(['q-1']);
});

test('enforces foreign keys', async () => {
  const { database } = await openTestDatabase();
  const write = database.runInTransaction((sql) =>
    sql.execAsync(
      `INSERT INTO exams (sessionId, scope, timeLimitMs) VALUES ('unknown', 'full', 1)`,
    ),
  );
  await expect(write).rejects.toThrow('FOREIGN KEY');
});

test('rejects a newer schema version', async () => {
  const file = await createTestDatabaseFile();
  file.execute('PRAGMA user_version = 99');
  await expect(prepareDatabase(await file.open(0))).rejects.toThrow(NewerSchemaError);
});

test('a failed migration leaves no table behind', async () => {
  const file = await createTestDatabaseFile();
  file.fillDisk();
  await expect(prepareDatabase(await file.open(0))).rejects.toThrow('disk is full');
  expect(listTableNames(file)).toEqual([]);
});

test('a failing transaction does not roll back an overlapping one', async () => {
  const { database } = await openTestDatabase();
  await Promise.allSettled([
    database.runInTransaction((sql) => insertBookmark(sql, 'kept', 1)),
    database.runInTransaction(async (sql) => {
      await insertBookmark(sql, 'rolled-back', 2);
      throw new Error('Injected failure');
    }),
  ]);
  expect(await database.runQuery(listBookmarkedQuestionIds)).toEqual(['kept']);
});

test("a transaction that exceeds SQLite's page limit stores nothing", async () => {
  const { file, database } = await openTestDatabase();
  file.execute('PRAGMA max_page_count = 1');
  const write = database.runInTransaction(async (sql) => {
    await insertBookmark(sql, 'small', 1);
    await insertBookmark(sql, 'large'.repeat(10_000), 2);
  });
  await expect(write).rejects.toThrow('database or disk is full');
  expect(await database.runQuery(listBookmarkedQuestionIds)).toEqual([]);
});

describe('runSchemaChange', () => {
  async function openFixture() {
    const { databaseFile } = await createPopulatedServices();
    return { file: databaseFile, database: await prepareDatabase(await databaseFile.open(0)) };
  }

  test('rebuilding a parent table keeps its children', async () => {
    const { file, database } = await openFixture();
    await database.runSchemaChange((sql) =>
      sql.execAsync(`
        CREATE TABLE rebuiltNotes (id TEXT PRIMARY KEY);
        INSERT INTO rebuiltNotes SELECT id FROM notes;
        DROP TABLE notes;
        ALTER TABLE rebuiltNotes RENAME TO notes;`),
    );
    expect(file.queryRows('SELECT id FROM strokes')).toHaveLength(2);
  });

  test('rolls back a change that leaves a child without its parent', async () => {
    const { file, database } = await openFixture();
    const change = database.runSchemaChange((sql) => sql.execAsync('DELETE FROM notes'));
    await expect(change).rejects.toThrow('references no row of notes');
    expect(file.queryRows('SELECT id FROM notes')).toHaveLength(2);
  });
});
