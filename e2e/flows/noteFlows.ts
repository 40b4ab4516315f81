import { openApp, openTab, pressControl, queryRows } from '../support/app';
import { listSubjectCards, openConcept } from '../support/concepts';
import { expect } from '../support/fixtures';
import { changePageSetting, openNote } from '../support/notes';

export const NOTE_FLOWS = {
  async 'first note'(page, visitState) {
    await openApp(page);
    await openTab(page, 'Notes');
    await visitState('notes-empty');
    await pressControl(page, 'New note');
    await page.getByRole('textbox', { name: 'Title' }).fill('');
    await visitState('notes-new-dialog');
  },

  async notes(page, visitState) {
    await openApp(page, '?sample=week');
    await openTab(page, 'Notes');
    await expect
      .poll(() => queryRows(page, 'SELECT id FROM notes WHERE thumbnailPath IS NULL'))
      .toEqual([]);
    await visitState('notes');
    await page
      .getByRole('button', { name: /^Options for/ })
      .first()
      .click();
    await visitState('notes-options-dialog');
    await pressControl(page, /^(Cancel|Close)$/);
    const [{ title }] = await queryRows(page, 'SELECT title FROM notes');
    await openNote(page, title);
    await visitState('note-editor');
    await pressControl(page, 'Insert a concept or question');
    await visitState('note-insert-dialog');
    await pressControl(page, /^(Cancel|Close)$/);
    await pressControl(page, 'Page settings');
    await visitState('note-settings-dialog');
    await pressControl(page, 'Done');
    await changePageSetting(page, 'Black');
    await pressControl(page, 'Move blocks', 'radio');
    await visitState('note-editor-black');
    await pressControl(page, 'Back');
    await openConcept(page, listSubjectCards('dental-materials')[0]);
    await pressControl(page, 'Send to note');
    await visitState('note-picker-dialog');
  },
};
