import { expect } from '@playwright/test';
import {
  excludeCovered,
  getText,
  loadApp,
  openSettings,
  openTab,
  pressControl,
} from '../support/app';
import { matchPrefix, t } from '../support/language';

/** Chooses a day of the month `monthOffset` months ahead in the open calendar. */
async function chooseExamDate(page, monthOffset) {
  for (let count = 0; count < monthOffset; count += 1)
    await pressControl(page, t('goal.nextMonth'));
  await page.getByRole('dialog').getByRole('radio').nth(21).click();
}

async function answerStep(page, questionCount) {
  for (let number = 1; number <= questionCount; number += 1) {
    await expect(getText(page, `${number}/${questionCount}`)).toBeVisible();
    await excludeCovered(page.getByRole('radio')).first().click();
    await pressControl(page, t(number < questionCount ? 'question.next' : 'question.seeResults'));
  }
}

export const PLAN_FLOWS = {
  async "the first day's plan"(page, visitState) {
    await page.goto('/?seed=1');
    await pressControl(page, matchPrefix(`${t('goal.examDate')},`));
    await visitState('onboarding-calendar');
    await chooseExamDate(page, 3);
    await visitState('onboarding');
    await pressControl(page, t('goal.dailyGoalOption', { count: 20 }), 'radio');
    await pressControl(page, t('onboarding.start'));
    await expect(getText(page, t('plan.changeGoal'))).toBeVisible();
    await visitState('plan-first-day');

    await pressControl(page, t('plan.start'));
    await visitState('plan-card');
    for (let count = 1; count < 9; count += 1) await pressControl(page, t('plan.nextCard'));
    await pressControl(page, t('plan.startQuestions'));
    await answerStep(page, 9);
    await visitState('plan-step-result');
    await pressControl(page, t('result.backToHome'));
    await visitState('plan-started');
    await pressControl(page, t('plan.continue'));
    await answerStep(page, 11);
    await pressControl(page, t('result.backToHome'));
    await expect(getText(page, t('plan.doneTitle'))).toBeVisible();
    await visitState('plan-done');

    await openTab(page, t('tabs.StatsTab'));
    await expect(getText(page, t('readiness.needsAnswers'))).toBeVisible();
    await visitState('readiness-needs-answers');
  },

  async 'the plan and readiness after a week'(page, visitState) {
    await loadApp(page, '?sample=week');
    await pressControl(page, t('practice.dismissResume'));
    await pressControl(page, matchPrefix(t('plan.missingDate.title')));
    await chooseExamDate(page, 3);
    await expect(getText(page, t('plan.steps.planReview', { count: 24 }))).toBeVisible();
    await visitState('plan');

    await openTab(page, t('tabs.StatsTab'));
    await expect(getText(page, t('readiness.passMark', { passMarks: 123 }))).toBeVisible();
    await visitState('readiness');
    await getText(page, t('stats.attemptsPerSubject')).evaluate((element) =>
      element.scrollIntoView({ block: 'start' }),
    );
    await visitState('stats-attempts');

    await openTab(page, t('tabs.PracticeTab'));
    await openSettings(page);
    await visitState('settings-plan');
    await pressControl(page, matchPrefix(`${t('goal.examDate')},`));
    await pressControl(page, t('goal.clearDate'));
    await expect(getText(page, t('goal.chooseDate'))).toBeVisible();
  },
};
