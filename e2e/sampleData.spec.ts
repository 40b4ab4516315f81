import { openApp, queryRows } from './support/app';
import { expect, PHONE, test } from './support/fixtures';

test.use(PHONE);

const COUNT_QUERY = `SELECT (SELECT count(*) FROM attempts) AS attemptCount,
  (SELECT count(*) FROM wrongFolders) AS folderCount, (SELECT count(*) FROM notes) AS noteCount`;

test('?sample=year fills an empty database', async ({ page }) => {
  await openApp(page, '?sample=year');
  expect(await queryRows(page, COUNT_QUERY)).toEqual([
    { attemptCount: 20_000, folderCount: 365, noteCount: 50 },
  ]);
});

test('a sample leaves a database with records as it is', async ({ page }) => {
  await openApp(page, '?sample=week');
  await openApp(page, '?sample=year');
  expect(await queryRows(page, COUNT_QUERY)).toEqual([
    { attemptCount: 840, folderCount: 7, noteCount: 5 },
  ]);
});
