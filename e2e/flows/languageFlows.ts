import { getChoseong } from 'es-hangul';
import { getOtherLanguage } from '../../src/domain/language';
import { getInterfaceLanguage } from '../../src/localization/translate';
import { excludeCovered, getText, isWide, openApp, openTab, pressControl } from '../support/app';
import {
  CARDS,
  getCardTitle,
  getConceptRow,
  openConcept,
  searchConcepts,
} from '../support/concepts';
import { CONTENT } from '../support/content';
import { expect } from '../support/fixtures';
import { getEdition, matchPrefix, matchTemplate, t } from '../support/language';
import {
  answerQuestion,
  answerQuestions,
  getCurrentQuestion,
  QUESTIONS,
  resumeSessionOf,
} from '../support/practice';
import { chooseLanguage } from '../support/settings';

const NOTED_QUESTION = QUESTIONS.find(({ choiceNotes }) => choiceNotes);

function getOtherEdition() {
  return CONTENT.editions[getOtherLanguage(getInterfaceLanguage())];
}

function showOtherLanguage(page) {
  return pressControl(page, t(`common.showInLanguage.${getOtherEdition().language}`));
}

export const LANGUAGE_FLOWS = {
  async 'a search in Korean'(page, visitState) {
    const koreanCards = CARDS.map(CONTENT.editions.ko.getCard);
    const card = koreanCards.find(({ title }) => /주조 ?링/.test(title));
    await openApp(page);
    await openTab(page, t('tabs.ConceptsTab'));
    await searchConcepts(page, getChoseong(card.title));
    await expect(getConceptRow(page, card)).toBeVisible();
    await visitState('search-initials');

    // The query is spaced differently from the title.
    await searchConcepts(page, card.title.includes('주조링') ? '주조 링' : '주조링');
    await visitState('search-spacing');
    await getConceptRow(page, card).click();
    await expect(getCardTitle(page, card)).toBeVisible();
    await expect(getConceptRow(page, card)).toBeVisible({ visible: isWide(page) });
    await visitState('search-card');
    if (!isWide(page)) await pressControl(page, t('common.back'));

    await pressControl(page, matchTemplate('search.kinds.questions'), 'radio');
    await excludeCovered(page.locator('[aria-expanded]')).first().click();
    await visitState('search-questions');
    await pressControl(page, t('search.practise'));
    await expect(getText(page, /^1\/\d+$/)).toBeVisible();
  },

  async 'choice notes and the other language'(page, visitState) {
    await resumeSessionOf(page, [NOTED_QUESTION]);
    const { choices, choiceNotes, answer } = await answerQuestion(page, false);
    const index = answer === 4 ? 3 : 4;
    await pressControl(
      page,
      t('question.choiceLabel', { marker: index + 1, text: choices[index] }),
    );
    await expect(getText(page, choiceNotes[index])).toBeVisible();
    await visitState('question-choice-notes');
    await showOtherLanguage(page);
    const { explanation } = getOtherEdition().getQuestion(NOTED_QUESTION);
    await expect(getText(page, explanation)).toBeVisible();
    await visitState('question-other-language');

    await openApp(page);
    await openConcept(page, CARDS[0]);
    await showOtherLanguage(page);
    const { title } = getOtherEdition().getCard(CARDS[0]);
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await visitState('concept-other-language');
  },

  async 'a change of language in mid session'(page, visitState) {
    const questions = QUESTIONS.slice(0, 3);
    await resumeSessionOf(page, questions);
    await answerQuestions(page, [true]);
    await answerQuestion(page, false);
    // A narrow window reaches Settings only from Practice home.
    if (!isWide(page)) await pressControl(page, t('question.leave'));
    await chooseLanguage(page, getOtherEdition().language);
    if (!isWide(page)) await pressControl(page, t('practice.resume'));
    await expect(getText(page, getEdition().getQuestion(questions[1]).explanation)).toBeVisible();
    await visitState('session-language-changed');
  },

  async 'a change of language in mid exam'(page, visitState) {
    await openApp(page);
    await pressControl(page, matchPrefix(t('practice.modes.exam')));
    await pressControl(page, t('exam.start'));
    await answerQuestions(page, [true]);
    const { id, answer } = await answerQuestion(page, true);
    if (!isWide(page)) {
      await pressControl(page, t('question.leave'));
      await pressControl(page, t('common.back'));
    }
    await chooseLanguage(page, getOtherEdition().language);
    if (!isWide(page)) {
      await pressControl(page, matchPrefix(t('practice.modes.exam')));
      await pressControl(page, t('exam.resume'));
    }
    await expect(page.getByRole('radio').nth(answer)).toBeChecked();
    expect((await getCurrentQuestion(page)).id).toBe(id);
    await visitState('exam-language-changed');
  },
};
