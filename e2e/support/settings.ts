import { expect } from '@playwright/test';
import { getText, pressControl } from './app';

/** Returns the path of the downloaded file. Each step starts on the Settings screen. */
export async function exportBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, /^Export a backup/),
  ]);
  return download.path();
}

/** `file` is a path, or the file's content as a Buffer. */
export async function chooseBackup(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, /^Restore a backup/),
  ]);
  await chooser.setFiles(
    Buffer.isBuffer(file)
      ? { name: 'backup.json', mimeType: 'application/json', buffer: file }
      : file,
  );
}

/** Ends on Practice home. */
export async function confirmRestore(page) {
  await pressControl(page, 'Replace my data');
  await expect(getText(page, 'Backup restored')).toBeVisible();
}

/** Ends on Practice home. */
export async function resetAllData(page) {
  await pressControl(page, /^Reset all data/);
  await page.getByLabel('Type RESET to confirm').fill('RESET');
  await pressControl(page, 'Delete everything');
  await expect(getText(page, 'All data was deleted')).toBeVisible();
}
