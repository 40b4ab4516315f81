import { expect } from '@playwright/test';
import { excludeCovered, openTab, pressControl } from './app';
import { CONTENT } from './content';
import { getEdition, matchPrefix, matchTemplate, t } from './language';

/** In English. The functions below find a card by its title in the test's language. */
export const CARDS = CONTENT.cards.map(CONTENT.editions.en.getCard);

function getTitle(card) {
  return getEdition().getCard(card).title;
}

export function listSubjectCards(subjectId) {
  return CARDS.filter((card) => card.subjectId === subjectId);
}

export function getConceptRow(page, card) {
  return page.getByRole('button', { name: matchPrefix(`${getTitle(card)}, `) });
}

export function getCardTitle(page, card) {
  return excludeCovered(page.getByTestId('concept-page')).getByRole('heading', {
    name: getTitle(card),
    exact: true,
  });
}

function getListSearchField(page) {
  return page.getByRole('searchbox', { name: matchTemplate('concepts.searchCards') });
}

export async function openSubjectConcepts(page, subjectId) {
  const name = getEdition().getSubjectName(subjectId);
  await openTab(page, t('tabs.ConceptsTab'));
  // A list that is sliding out would also match the locators below.
  await expect(getListSearchField(page)).toHaveCount(0);
  await pressControl(page, matchPrefix(`${name}, `));
  await expect(getListSearchField(page)).toBeVisible();
}

export function searchConcepts(page, query) {
  return page.getByRole('searchbox').fill(query);
}

/** Opens `card` from a search for its title in its subject's list. */
export async function openConcept(page, card) {
  await openSubjectConcepts(page, card.subjectId);
  await searchConcepts(page, getTitle(card));
  await expect(page.getByText(matchTemplate('concepts.resultCount'))).toBeVisible();
  await getConceptRow(page, card).click();
  await expect(getCardTitle(page, card)).toBeVisible();
}

/** Opens the first table of the card on screen, and waits until the viewer accepts touches. */
export async function openTableViewer(page) {
  await page
    .getByRole('button', { name: matchTemplate('concepts.table.open') })
    .first()
    .click();
  await page.getByRole('button', { name: t('concepts.table.close') }).click({ trial: true });
  await expect(page.getByTestId('table-sheet')).toHaveCSS('opacity', '1');
}
