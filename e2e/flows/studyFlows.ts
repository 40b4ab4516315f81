import maxBy from 'lodash/maxBy';
import remove from 'lodash/remove';
import { excludeCovered, getText, openApp, openTab, pressControl, queryRows } from '../support/app';
import { fillDisk } from '../support/database';
import { expect } from '../support/fixtures';
import { getEdition, matchPrefix, matchTemplate, t } from '../support/language';
import {
  advanceQuestion,
  answerQuestion,
  answerQuestions,
  QUESTIONS,
  resumeSessionOf,
} from '../support/practice';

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
    await pressControl(page, matchPrefix(getEdition().getSubjectName('orthodontic-appliances')));
    await visitState('practice-length-dialog');
    await pressControl(page, t('common.cancel'));
    for (const [label, name] of [
      [matchPrefix(t('practice.modes.review')), 'review'],
      [matchPrefix(t('practice.modes.exam')), 'exam-home'],
      [matchPrefix(t('practice.modes.bookmarks')), 'bookmarks'],
    ]) {
      await pressControl(page, label);
      await visitState(`${name}-empty`);
      await pressControl(page, t('common.back'));
    }
    await openTab(page, t('tabs.WrongNotesTab'));
    await visitState('wrong-notes-empty');
    await openTab(page, t('tabs.StatsTab'));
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
      await advanceQuestion(page);
    }
    await visitState('result');
    await page
      .getByRole('button', { name: getEdition().getQuestion(FLOW_QUESTIONS[0]).stem })
      .click();
    await scrollToText(page, t('result.missedQuestions'));
    await visitState('result-expanded');
    await pressControl(page, t('result.retryMissed'));
    await answerQuestions(page, [true, true]);
    await visitState('result-perfect');
    await pressControl(page, t('result.backToHome'));
    await pressControl(page, matchPrefix(t('practice.modes.review')));
    await visitState('review-done');
    await pressControl(page, t('common.back'));
    await openTab(page, t('tabs.WrongNotesTab'));
    await pressControl(page, t('wrongNotes.filters.resolved'), 'radio');
    await visitState('wrong-notes-no-match');
  },

  async history(page, visitState) {
    await openApp(page, '?sample=week');
    await visitState('practice');
    await pressControl(page, matchPrefix(t('practice.modes.review')));
    await visitState('review');
    await pressControl(page, t('common.back'));
    await pressControl(page, matchPrefix(t('practice.modes.bookmarks')));
    await visitState('bookmarks');
    await page
      .getByRole('button', { name: t('question.removeBookmark') })
      .first()
      .click();
    await visitState('bookmarks-undo');
    await pressControl(page, t('common.undo'));
    await queryRows(
      page,
      `UPDATE wrongItems SET questionId = 'removed' WHERE rowid = (SELECT min(rowid) + 2 FROM wrongItems WHERE folderId = (SELECT id FROM wrongFolders ORDER BY date DESC))`,
    );
    await openTab(page, t('tabs.WrongNotesTab'));
    await visitState('wrong-notes');
    await pressControl(page, matchPrefix(t('common.today')));
    await visitState('wrong-folder');
    await page
      .getByRole('button', { name: t('wrongNotes.wrongCount', { count: 1 }) })
      .first()
      .click();
    await visitState('wrong-folder-expanded');
    await pressControl(page, t('wrongNotes.deleteFolder'));
    await visitState('wrong-folder-delete-dialog');
    await pressControl(page, t('common.cancel'));
    await openTab(page, t('tabs.StatsTab'));
    await visitState('stats');
    await pressControl(page, matchTemplate('stats.chartSubject'));
    await visitState('stats-subject-dialog');
    await pressControl(page, getEdition().getSubjectName('dental-materials'), 'radio');
    await scrollToText(page, t('stats.topicGains'));
    await visitState('stats-weak-topics');
  },

  async 'a year of history'(page, visitState) {
    await openApp(page, '?sample=year');
    await openTab(page, t('tabs.StatsTab'));
    await pressControl(page, t('common.dayCount', { count: 90 }), 'radio');
    await visitState('stats-year');
  },

  async 'mock exam'(page, visitState) {
    await openApp(page, '?sample=week');
    await pressControl(page, matchPrefix(t('practice.modes.exam')));
    await visitState('exam-home');
    await pressControl(page, t('exam.start'));
    await answerQuestions(page, [true, true, false]);
    await visitState('exam-full');
    await pressControl(page, t('question.leave'));
    await visitState('exam-home-paused');
    await pressControl(
      page,
      new RegExp(`^${t('exam.scopes.full')}, .*, ${t('exam.verdicts.passed.title')}$`),
    );
    await visitState('exam-result');
    await excludeCovered(
      page.getByRole('radio', { name: t('exam.filters.missed'), exact: true }),
    ).evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await visitState('exam-result-questions');
  },

  async errors(page, visitState, pageProblems) {
    await resumeSessionOf(page, FLOW_QUESTIONS);
    await fillDisk(page, 'attempts');
    await answerQuestion(page, true);
    await visitState('error-save');

    await openApp(page);
    await queryRows(page, 'ALTER TABLE wrongItems RENAME TO unreadable');
    await openTab(page, t('tabs.WrongNotesTab'));
    await visitState('error-load');

    await queryRows(page, 'ALTER TABLE unreadable RENAME TO wrongItems');
    await queryRows(page, `INSERT INTO wrongFolders VALUES ('folder', 'invalid date', 0)`);
    await queryRows(
      page,
      `INSERT INTO wrongItems VALUES ('item', 'folder', 'q', 'resolved', 1, 0, 0, 0)`,
    );
    await pressControl(page, t('common.retry'));
    await getText(page, t('errors.renderTitle')).waitFor();
    await visitState('error-render');
    // React logs the render error that this flow provokes.
    const loggedErrors = remove(pageProblems, (problem) => problem.includes('Invalid time value'));
    expect(loggedErrors).toHaveLength(1);

    await queryRows(page, 'DROP TABLE bookmarks');
    await page.reload();
    await getText(page, t('startup.database.title')).waitFor();
    await visitState('error-database');

    await queryRows(page, 'PRAGMA user_version = 99');
    await page.reload();
    await getText(page, t('startup.newerSchema.title')).waitFor();
    await visitState('error-newer-schema');
  },
};
