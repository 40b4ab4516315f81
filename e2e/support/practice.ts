import { expect } from '@playwright/test';
import { excludeCovered, openApp, pressControl, queryRows } from './app';
import { CONTENT } from './content';
import { getEdition, matchPrefix, matchTemplate, t } from './language';

/** In English. */
export const QUESTIONS = CONTENT.questions.map(CONTENT.editions.en.getQuestion);

/** `source` is a subject's name or "Random all"; `length` is a label of the length dialog. */
export async function startSession(
  page,
  source = getEdition().getSubjectName('dental-materials'),
  length = '10',
) {
  await pressControl(page, matchPrefix(source));
  await pressControl(page, length, 'radio');
  await pressControl(page, matchTemplate('practice.start'));
}

/** Opens a session of exactly `questions`, in their order. */
export async function resumeSessionOf(page, questions) {
  await openApp(page);
  await queryRows(
    page,
    `INSERT INTO sessions (id, mode, startedAt, correctCount, activeMs, resumeOrder, questionIds)
     VALUES ('seeded', 'random', 0, 0, 95000, 1, ?)`,
    [JSON.stringify(questions.map(({ id }) => id))],
  );
  await openApp(page);
  await pressControl(page, t('practice.resume'));
}

function getStem(page) {
  return excludeCovered(page.getByTestId('question-stem'));
}

export async function getCurrentQuestion(page) {
  const stem = await getStem(page).textContent();
  return CONTENT.questions.map(getEdition().getQuestion).find((question) => question.stem === stem);
}

/** Selects the key or a distractor of the question on screen, and returns the question. */
export async function answerQuestion(page, isCorrect) {
  const question = await getCurrentQuestion(page);
  const wrongIndex = question.answer === 0 ? 1 : 0;
  await page
    .getByRole('radio')
    .nth(isCorrect ? question.answer : wrongIndex)
    .click();
  return question;
}

export function advanceQuestion(page) {
  return pressControl(page, new RegExp(`^(${t('question.next')}|${t('question.seeResults')})$`));
}

/** Answers one question per element of `results`, advancing after each, and returns the questions. */
export async function answerQuestions(page, results) {
  const questions = [];
  for (const isCorrect of results) {
    const question = await answerQuestion(page, isCorrect);
    await advanceQuestion(page);
    await expect(getStem(page).filter({ hasText: question.stem })).toHaveCount(0);
    questions.push(question);
  }
  return questions;
}
