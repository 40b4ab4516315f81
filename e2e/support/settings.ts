import { expect } from '@playwright/test';
import { setInterfaceLanguage } from '../../src/localization/translate';
import { getText, isWide, openSettings, openTab, pressControl } from './app';
import { matchPrefix, t } from './language';

/** Opens Settings, chooses `language`, and returns to the Practice tab. `t` follows the change. */
export async function chooseLanguage(page, language) {
  await openSettings(page);
  await pressControl(page, t(`settings.languages.${language}`), 'radio');
  setInterfaceLanguage(language);
  await (isWide(page)
    ? openTab(page, t('tabs.PracticeTab'))
    : pressControl(page, t('common.back')));
}

/** Returns the path of the downloaded file. Each step starts on the Settings screen. */
export async function exportBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, matchPrefix(t('backup.export.action'))),
  ]);
  return download.path();
}

/** `file` is a path, or the file's content as a Buffer. */
export async function chooseBackup(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, matchPrefix(t('backup.restore.action'))),
  ]);
  await chooser.setFiles(
    Buffer.isBuffer(file)
      ? { name: 'backup.json', mimeType: 'application/json', buffer: file }
      : file,
  );
}

/** Ends on Practice home. */
export async function confirmRestore(page) {
  await pressControl(page, t('backup.merge.replaceInstead'));
  await pressControl(page, t('backup.restore.confirm'));
  await expect(getText(page, t('backup.restore.done'))).toBeVisible();
}

/** Ends on Practice home. */
export async function resetAllData(page) {
  await pressControl(page, matchPrefix(t('reset.action')));
  const word = t('reset.confirmationWord');
  await page.getByLabel(t('reset.inputLabel', { word })).fill(word);
  await pressControl(page, t('reset.confirm'));
  await expect(getText(page, t('reset.done'))).toBeVisible();
}

/** Ends on Practice home. */
export async function confirmMerge(page) {
  await pressControl(page, t('backup.merge.confirm'));
  await expect(getText(page, t('backup.merge.done'))).toBeVisible();
}
