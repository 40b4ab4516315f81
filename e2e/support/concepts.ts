import { expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import { excludeCovered, openTab, pressControl } from './app';
import { CONTENT } from './content';

const { en } = CONTENT.editions;

export const CARDS = CONTENT.cards.map(en.getCard);

export function listSubjectCards(subjectId) {
  return CARDS.filter((card) => card.subjectId === subjectId);
}

export function getConceptRow(page, card) {
  return page.getByRole('button', { name: new RegExp(`^${escapeRegExp(card.title)}, `) });
}

export function getCardTitle(page, card) {
  return excludeCovered(page.getByTestId('concept-page')).getByRole('heading', {
    name: card.title,
    exact: true,
  });
}

function getListSearchField(page) {
  return page.getByRole('searchbox', { name: /^Search \d+ concepts/ });
}

export async function openSubjectConcepts(page, subjectId) {
  const name = en.getSubjectName(subjectId);
  await openTab(page, 'Concepts');
  // A list that is sliding out would also match the locators below.
  await expect(getListSearchField(page)).toHaveCount(0);
  await pressControl(page, new RegExp(`^${name}, \\d+ concepts`));
  await expect(getListSearchField(page)).toBeVisible();
}

export function searchConcepts(page, query) {
  return page.getByRole('searchbox').fill(query);
}

/** Opens `card` from a search for its title in its subject's list. */
export async function openConcept(page, card) {
  await openSubjectConcepts(page, card.subjectId);
  await searchConcepts(page, card.title);
  await expect(page.getByText(/^\d+ results?$/)).toBeVisible();
  await getConceptRow(page, card).click();
  await expect(getCardTitle(page, card)).toBeVisible();
}

/** Opens the first table of the card on screen, and waits until the viewer accepts touches. */
export async function openTableViewer(page) {
  await page
    .getByRole('button', { name: /^Open table/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Close table' }).click({ trial: true });
  await expect(page.getByTestId('table-sheet')).toHaveCSS('opacity', '1');
}
