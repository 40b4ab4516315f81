import { dismissDialog, openApp, openTab, pressControl, queryRows } from '../support/app';
import { listSubjectCards, openConcept } from '../support/concepts';
import { expect } from '../support/fixtures';
import { matchTemplate, t } from '../support/language';
import { changePageSetting, openNote } from '../support/notes';

export const NOTE_FLOWS = {
  async 'first note'(page, visitState) {
    await openApp(page);
    await openTab(page, t('tabs.NotesTab'));
    await visitState('notes-empty');
    await pressControl(page, t('notes.newNote'));
    await page.getByRole('textbox', { name: t('notes.title') }).fill('');
    await visitState('notes-new-dialog');
  },

  async notes(page, visitState) {
    await openApp(page, '?sample=week');
    await openTab(page, t('tabs.NotesTab'));
    await expect
      .poll(() => queryRows(page, 'SELECT id FROM notes WHERE thumbnailPath IS NULL'))
      .toEqual([]);
    await visitState('notes');
    await page
      .getByRole('button', { name: matchTemplate('notes.options') })
      .first()
      .click();
    await visitState('notes-options-dialog');
    await dismissDialog(page);
    const [{ title }] = await queryRows(page, 'SELECT title FROM notes');
    await openNote(page, title);
    await visitState('note-editor');
    await pressControl(page, t('notes.insert.title'));
    await visitState('note-insert-dialog');
    await dismissDialog(page);
    await pressControl(page, t('notes.settings'));
    await visitState('note-settings-dialog');
    await pressControl(page, t('notes.done'));
    await changePageSetting(page, t('notes.backgrounds.black'));
    await pressControl(page, t('notes.tools.lasso'), 'radio');
    await visitState('note-editor-black');
    await pressControl(page, t('common.back'));
    await openConcept(page, listSubjectCards('dental-materials')[0]);
    await pressControl(page, t('notes.sendToNote'));
    await visitState('note-picker-dialog');
  },
};
