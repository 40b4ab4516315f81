import { expect } from '@playwright/test';
import {
  excludeCovered,
  getText,
  isWide,
  loadApp,
  openTab,
  pressControl,
  queryRows,
} from '../support/app';
import { CONTENT } from '../support/content';
import { getEdition, matchPrefix, t } from '../support/language';
import { answerQuestion } from '../support/practice';

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function answerAndAdvance(page, isCorrect) {
  await answerQuestion(page, isCorrect);
  await pressControl(page, t('question.next'));
}

async function countRows(page, source) {
  return (await queryRows(page, `SELECT count(*) AS rowCount FROM ${source}`))[0].rowCount;
}

export const PRACTICE_FLOWS = {
  async 'a custom session'(page, visitState) {
    const [topic] = CONTENT.listSubjectTopics('oral-anatomy');
    const questions = CONTENT.listTopicQuestions(topic.id).filter(({ type }) => type === 'ox');
    await loadApp(page, '?sample=week');
    await pressControl(page, t('practice.modes.custom'));
    await visitState('builder');
    await pressControl(
      page,
      t('builder.showTopics', { name: getEdition().getSubjectName(topic.subjectId) }),
    );
    await pressControl(page, matchPrefix(`${getEdition().getTopicName(topic)},`), 'checkbox');
    await visitState('builder-topics');
    await pressControl(page, t('builder.skim'));
    await visitState('skim');
    await pressControl(page, t('common.back'));

    await pressControl(page, t('builder.formats.ox'), 'radio');
    await pressControl(page, t('practice.lengthAll'), 'radio');
    await pressControl(page, t('practice.start', { count: questions.length }));
    await visitState('custom-question');
    const { id } = await answerQuestion(page, true);
    await pressControl(page, t('question.guessed'), 'checkbox');
    await visitState('custom-question-guessed');
    const missedToday = `reviewCards WHERE questionId = '${id}' AND lastMissedDate = lastReviewedDate`;
    await expect.poll(() => countRows(page, missedToday)).toBe(1);
  },

  async 'an empty selection'(page, visitState) {
    await loadApp(page);
    await pressControl(page, t('practice.modes.custom'));
    await pressControl(page, `${t('builder.pools.missed')} 0`, 'radio');
    await expect(getText(page, t('builder.noMatch'))).toBeVisible();
    await visitState('builder-no-match');
  },

  async 'a re-solve across folders'(page, visitState) {
    await loadApp(page, '?sample=week');
    await openTab(page, t('tabs.WrongNotesTab'));
    await visitState('wrong-notes-subjects');
    await pressControl(page, t('wrongNotes.mostMissed.title'));
    await visitState('most-missed');
    await pressControl(page, t('common.back'));
    await pressControl(page, t('wrongNotes.resolveAll'));
    const { id } = await answerQuestion(page, true);
    const unresolvedItems = `wrongItems WHERE questionId = '${id}' AND status = 'unresolved'`;
    await expect.poll(() => countRows(page, unresolvedItems)).toBe(0);
  },

  async 'a failed paper'(page, visitState) {
    await loadApp(page);
    await pressControl(page, matchPrefix(t('practice.modes.exam')));
    await pressControl(page, matchPrefix(t('exam.scopes.law')), 'radio');
    await pressControl(page, t('exam.start'));
    await answerAndAdvance(page, true);
    await pressControl(page, t('exam.addFlag'));
    await answerAndAdvance(page, false);
    const { answer } = await answerQuestion(page, true);
    for (const offset of [1, 3])
      await pressControl(
        page,
        t('exam.strikeChoice', { marker: ((answer + offset) % 5) + 1 }),
        'checkbox',
      );
    await visitState('exam-question');
    await pressControl(page, t('exam.clearAnswer'));
    if (!isWide(page)) {
      await pressControl(page, t('exam.overview'));
      await visitState('exam-overview');
    }
    await pressControl(page, t('exam.submit'));
    await visitState('exam-submit-dialog');
    await pressControl(page, t('exam.confirmSubmit'));
    await expect(page.getByTestId('exam-verdict')).toContainText(
      t('exam.margin.below', { count: 7, passMark: 8 }),
    );
    await visitState('exam-result-failed');
    const flagFilter = page.getByRole('checkbox', { name: t('exam.flaggedOnly') });
    await flagFilter.click();
    await expect(excludeCovered(page.locator('[aria-expanded]'))).toHaveCount(1);
    await scrollToCenter(flagFilter);
    await visitState('exam-result-flagged');
  },
};
