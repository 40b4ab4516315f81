import maxBy from 'lodash/maxBy';
import remove from 'lodash/remove';
import { excludeCovered, getText, openApp, openTab, pressControl, queryRows } from '../support/app';
import { fillDisk } from '../support/database';
import { expect } from '../support/fixtures';
import { answerQuestion, answerQuestions, QUESTIONS, resumeSessionOf } from '../support/practice';

const FLOW_QUESTIONS = [
  QUESTIONS.find(({ subjectId, type }) => subjectId === 'dental-materials' && type === 'mcq'),
  QUESTIONS.find(({ type }) => type === 'ox'),
  QUESTIONS.find(({ subjectId, imageAsset }) => subjectId === 'partial-dentures' && imageAsset),
  maxBy(QUESTIONS, ({ stem, choices }) => [stem, ...choices].join().length),
];

/** Scrolls the text to the top of its list. */
export function scrollToText(page, text) {
  return getText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export const STUDY_FLOWS = {
  async 'first launch'(page, visitState) {
    await openApp(page);
    await visitState('practice-empty');
    await pressControl(page, /^Orthodontic/);
    await visitState('practice-length-dialog');
    await pressControl(page, 'Cancel');
    for (const [label, name] of [
      [/^Review/, 'review'],
      [/^Mock exam/, 'exam-home'],
      [/^Bookmarks/, 'bookmarks'],
    ]) {
      await pressControl(page, label);
      await visitState(`${name}-empty`);
      await pressControl(page, 'Back');
    }
    await openTab(page, 'Wrong Notes');
    await visitState('wrong-notes-empty');
    await openTab(page, 'Stats');
    await visitState('stats-empty');
  },

  async session(page, visitState) {
    await resumeSessionOf(page, FLOW_QUESTIONS);
    for (const [name, isCorrect] of [
      ['choices', false],
      ['true-false', true],
      ['diagram', true],
      ['longest', false],
    ]) {
      await visitState(`question-${name}`);
      await answerQuestion(page, isCorrect);
      await visitState(`question-${name}-answered`);
      await pressControl(page, /^(Next|See results)$/);
    }
    await visitState('result');
    await page.getByRole('button', { name: FLOW_QUESTIONS[0].stem }).click();
    await scrollToText(page, 'Missed questions');
    await visitState('result-expanded');
    await pressControl(page, 'Retry missed');
    await answerQuestions(page, [true, true]);
    await visitState('result-perfect');
    await pressControl(page, 'Back to home');
    await pressControl(page, /^Review/);
    await visitState('review-done');
    await pressControl(page, 'Back');
    await openTab(page, 'Wrong Notes');
    await pressControl(page, 'Resolved', 'radio');
    await visitState('wrong-notes-no-match');
  },

  async history(page, visitState) {
    await openApp(page, '?sample=week');
    await visitState('practice');
    await pressControl(page, /^Review/);
    await visitState('review');
    await pressControl(page, 'Back');
    await pressControl(page, /^Bookmarks/);
    await visitState('bookmarks');
    await page.getByRole('button', { name: 'Remove bookmark' }).first().click();
    await visitState('bookmarks-undo');
    await pressControl(page, 'Undo');
    await queryRows(
      page,
      `UPDATE wrongItems SET questionId = 'removed' WHERE rowid = (SELECT min(rowid) + 2 FROM wrongItems WHERE folderId = (SELECT id FROM wrongFolders ORDER BY date DESC))`,
    );
    await openTab(page, 'Wrong Notes');
    await visitState('wrong-notes');
    await pressControl(page, /^Today/);
    await visitState('wrong-folder');
    await page
      .getByRole('button', { name: /Missed/ })
      .first()
      .click();
    await visitState('wrong-folder-expanded');
    await pressControl(page, 'Delete folder');
    await visitState('wrong-folder-delete-dialog');
    await pressControl(page, 'Cancel');
    await openTab(page, 'Stats');
    await visitState('stats');
    await pressControl(page, /^Chart subject/);
    await visitState('stats-subject-dialog');
    await pressControl(page, 'Dental Materials', 'radio');
    await scrollToText(page, 'Topics that add the most marks');
    await visitState('stats-weak-topics');
  },

  async 'a year of history'(page, visitState) {
    await openApp(page, '?sample=year');
    await openTab(page, 'Stats');
    await pressControl(page, '90 days', 'radio');
    await visitState('stats-year');
  },

  async 'mock exam'(page, visitState) {
    await openApp(page, '?sample=week');
    await pressControl(page, /^Mock exam/);
    await visitState('exam-home');
    await pressControl(page, 'Start exam');
    await answerQuestions(page, [true, true, false]);
    await visitState('exam-full');
    await pressControl(page, 'Leave session');
    await visitState('exam-home-paused');
    await pressControl(page, /^Full exam, .*, Pass$/);
    await visitState('exam-result');
    await excludeCovered(page.getByRole('radio', { name: 'Missed', exact: true })).evaluate(
      (element) => element.scrollIntoView({ block: 'center' }),
    );
    await visitState('exam-result-questions');
  },

  async errors(page, visitState, pageProblems) {
    await resumeSessionOf(page, FLOW_QUESTIONS);
    await fillDisk(page, 'attempts');
    await answerQuestion(page, true);
    await visitState('error-save');

    await openApp(page);
    await queryRows(page, 'ALTER TABLE wrongItems RENAME TO unreadable');
    await openTab(page, 'Wrong Notes');
    await visitState('error-load');

    await queryRows(page, 'ALTER TABLE unreadable RENAME TO wrongItems');
    await queryRows(page, `INSERT INTO wrongFolders VALUES ('folder', 'invalid date', 0)`);
    await queryRows(
      page,
      `INSERT INTO wrongItems VALUES ('item', 'folder', 'q', 'resolved', 1, 0, 0)`,
    );
    await pressControl(page, 'Retry');
    await getText(page, 'Something went wrong').waitFor();
    await visitState('error-render');
    // React logs the render error that this flow provokes.
    const loggedErrors = remove(pageProblems, (problem) => problem.includes('Invalid time value'));
    expect(loggedErrors).toHaveLength(1);

    await queryRows(page, 'DROP TABLE bookmarks');
    await page.reload();
    await getText(page, "Couldn't open your study records").waitFor();
    await visitState('error-database');

    await queryRows(page, 'PRAGMA user_version = 99');
    await page.reload();
    await getText(page, 'Your records need a newer Cuspid').waitFor();
    await visitState('error-newer-schema');
  },
};
