import { readFileSync } from 'node:fs';
import { USER_TABLES } from '../src/database/userTables';
import { expectNoAxeViolations } from './support/accessibility';
import { getText, openApp, openSettings, openTab, pressControl, queryRows } from './support/app';
import { fillDisk, freeDisk, waitForRowCount } from './support/database';
import { expect, PHONE, TABLET_LANDSCAPE, test } from './support/fixtures';
import { createPointers, interpolatePoints } from './support/notePointers';
import { createNote, waitUntilSaved } from './support/notes';
import { chooseBackup, confirmRestore, exportBackup, resetAllData } from './support/settings';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';

async function dumpTables(page) {
  const tables = {};
  for (const table of USER_TABLES) {
    tables[table] = await queryRows(page, `SELECT * FROM ${table} ORDER BY rowid`);
  }
  return tables;
}

for (const [deviceName, device] of Object.entries({ phone: PHONE, tablet: TABLET_LANDSCAPE })) {
  test.describe(deviceName, () => {
    test.use(device);

    test('export, reset and restore return the same data', async ({ page }) => {
      await openApp(page, '?sample=week');
      await openSettings(page);
      const backupPath = await exportBackup(page);
      const expectedTables = await dumpTables(page);

      await resetAllData(page);
      expect(Object.values(await dumpTables(page)).flat()).toEqual([]);

      await openSettings(page);
      await chooseBackup(page, backupPath);
      await expect(page.getByTestId('merge-changes-attempts')).toContainText('840');
      await confirmRestore(page);

      await openApp(page);
      expect(await dumpTables(page)).toEqual(expectedTables);
      await openTab(page, 'Wrong Notes');
      await expect(getText(page, /left to resolve$/)).toBeVisible();
    });

    test('scenario 17: a truncated backup is refused and changes nothing', async ({ page }) => {
      await openApp(page, '?sample=week');
      const expectedTables = await dumpTables(page);
      await openSettings(page);
      await chooseBackup(page, readFileSync(BACKUP_PATH).subarray(0, 2000));
      await expect(getText(page, 'This file is incomplete')).toBeVisible();
      expect(await dumpTables(page)).toEqual(expectedTables);
    });

    test('Settings, its dialog and the licences have no axe violations', async ({ page }) => {
      await openApp(page);
      await openSettings(page);
      await expect(getText(page, 'Your data')).toBeVisible();
      await expectNoAxeViolations(page);

      await chooseBackup(page, BACKUP_PATH);
      await expect(getText(page, 'Merge this backup?')).toBeVisible();
      await expectNoAxeViolations(page);
      await pressControl(page, 'Cancel');

      await pressControl(page, /^Licences/);
      await pressControl(page, /^Jua/);
      await expect(getText(page, /^Copyright .* Jua/)).toBeVisible();
      await expectNoAxeViolations(page);
    });
  });
}

test.describe('with an unsaved stroke in another tab', () => {
  test.use(TABLET_LANDSCAPE);

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await createNote(page);
    await waitUntilSaved(page);
    await fillDisk(page, 'strokes');
    const { pen } = await createPointers(page);
    await pen.draw(interpolatePoints([100, 100], [400, 300]));
    await expect(getText(page, "Couldn't save – free up space")).toBeVisible();
    await openSettings(page);
    await freeDisk(page);
  });

  test('an export includes the stroke', async ({ page }) => {
    const { strokes } = JSON.parse(readFileSync(await exportBackup(page), 'utf8'));
    expect(strokes).toHaveLength(1);
  });

  test('a reset discards the write of the stroke', async ({ page }) => {
    await resetAllData(page);
    // A later write completes only after any that was still queued.
    await createNote(page);
    await waitForRowCount(page, 'notes', 1);
    expect(await queryRows(page, 'SELECT id FROM strokes')).toEqual([]);
  });
});
