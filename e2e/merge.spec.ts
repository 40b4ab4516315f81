import { getText, openApp, openSettings, openTab, pressControl, queryRows } from './support/app';
import { waitForRowCount } from './support/database';
import { expect, PHONE, TABLET_LANDSCAPE, test } from './support/fixtures';
import { createPointers, interpolatePoints } from './support/notePointers';
import { createNote } from './support/notes';
import { answerQuestion, startSession } from './support/practice';
import { chooseBackup, confirmMerge, exportBackup } from './support/settings';

test.use(TABLET_LANDSCAPE);

const RECORDS_QUERY = `
  SELECT (SELECT json_group_array(id ORDER BY id) FROM attempts) AS attemptIds,
         (SELECT json_group_array(points) FROM strokes) AS ink,
         (SELECT json_group_array(wrongCount) FROM wrongItems) AS wrongCounts`;

/** Both devices draw from the same seed, so they miss the same question. */
async function missFirstQuestion(page) {
  await openApp(page);
  await startSession(page);
  await answerQuestion(page, false);
  await pressControl(page, 'Leave session');
}

async function mergeBackup(page, backupPath) {
  await chooseBackup(page, backupPath);
  await confirmMerge(page);
}

test('a phone and a tablet that exchange backups end with the same records', async ({
  browser,
  page: tablet,
}) => {
  const phone = await (await browser.newContext(PHONE)).newPage();
  await missFirstQuestion(phone);
  await missFirstQuestion(tablet);
  await createNote(tablet);
  await (await createPointers(tablet)).pen.draw(interpolatePoints([100, 100], [400, 300]));
  await waitForRowCount(tablet, 'strokes', 1);

  await openSettings(phone);
  await openSettings(tablet);
  await mergeBackup(tablet, await exportBackup(phone));
  await openSettings(tablet);
  await mergeBackup(phone, await exportBackup(tablet));

  await openApp(phone);
  expect(await queryRows(phone, RECORDS_QUERY)).toEqual(await queryRows(tablet, RECORDS_QUERY));
  await openTab(phone, 'Wrong Notes');
  await pressControl(phone, /^Today/);
  await expect(getText(phone, /Missed 2 times$/)).toBeVisible();
});
