import { expectNoAxeViolations } from './support/accessibility';
import { excludeCovered, getText, openApp, openTab, pressControl } from './support/app';
import {
  CARDS,
  getCardTitle,
  getConceptRow,
  listSubjectCards,
  openConcept,
  openSubjectConcepts,
  openTableViewer,
  searchConcepts,
} from './support/concepts';
import { CONTENT } from './support/content';
import { expect, PHONE, SMALL_PHONE, TABLET_LANDSCAPE, test } from './support/fixtures';
import { dragFinger } from './support/touch';

const MATERIAL_CARDS = listSubjectCards('dental-materials');

/** Returns a word that occurs in the body of one of `cards` and nowhere else among them. */
function findUniqueBodyWord(cards) {
  const texts = cards.map((card) => JSON.stringify(card).toLowerCase());
  return cards
    .flatMap((card) => (card.example.match(/\b[a-z]{7,}\b/g) ?? []).map((word) => ({ card, word })))
    .find(
      ({ card, word }) =>
        !card.title.toLowerCase().includes(word) &&
        texts.filter((text) => text.includes(word)).length === 1,
    );
}

async function openMaterialCard(page, cardIndex) {
  await openSubjectConcepts(page, 'dental-materials');
  await getConceptRow(page, MATERIAL_CARDS[cardIndex]).click();
  // Waits for the end of the slide.
  await getCardTitle(page, MATERIAL_CARDS[cardIndex]).click();
}

async function pressNext(page, pressCount) {
  for (let cardIndex = 1; cardIndex <= pressCount; cardIndex += 1) {
    await pressControl(page, 'Next concept');
    await expect(getCardTitle(page, MATERIAL_CARDS[cardIndex])).toBeVisible();
  }
}

function getScrollOffset(page) {
  return page.getByTestId('concept-page').evaluate((element) => element.scrollTop);
}

test.beforeEach(({ page }) => openApp(page));

test.describe('on a phone', () => {
  test.use(PHONE);

  test('acceptance 8: a body term returns its card, and nonsense returns none', async ({
    page,
  }) => {
    const { card, word } = findUniqueBodyWord(MATERIAL_CARDS);
    await openSubjectConcepts(page, 'dental-materials');
    await searchConcepts(page, word);
    await expect(getText(page, '1 result')).toBeVisible();
    await expect(getConceptRow(page, card).getByTestId('search-highlight').first()).toHaveText(
      new RegExp(word, 'i'),
    );
    await searchConcepts(page, 'qzxwvk');
    await expect(getText(page, 'No matching concepts')).toBeVisible();
  });

  test('acceptance 10: a revised law card shows the needs-checking banner', async ({ page }) => {
    const card = listSubjectCards('medical-law').find(({ needsCheck }) => needsCheck);
    await openConcept(page, card);
    await expect(page.getByRole('heading', { name: 'Needs checking' })).toBeInViewport();
    await expect(getText(page, card.checkNote)).toBeVisible();
    await expect(getText(page, `Legal basis: ${card.legalBasis}`)).toBeVisible();
  });

  for (const form of ['NFC', 'NFD']) {
    test(`scenario 16: 석고 in ${form} finds every card that contains it`, async ({ page }) => {
      const expectedCount = CARDS.map(CONTENT.editions.ko.getCard).filter((card) =>
        JSON.stringify(card).includes('석고'),
      ).length;
      await openTab(page, 'Concepts');
      await searchConcepts(page, '석고'.normalize(form));
      await expect(getText(page, `${expectedCount} results`)).toBeVisible();
    });
  }

  test('a swipe to the left shows the next card', async ({ page }) => {
    await openMaterialCard(page, 1);
    await dragFinger(page, { x: 330, y: 400 }, { x: 80, y: 430 });
    await expect(getCardTitle(page, MATERIAL_CARDS[2])).toBeInViewport({ ratio: 1 });
  });

  test('a swipe to the right shows the previous card', async ({ page }) => {
    await openMaterialCard(page, 1);
    await dragFinger(page, { x: 80, y: 400 }, { x: 330, y: 400 });
    await expect(getCardTitle(page, MATERIAL_CARDS[0])).toBeInViewport({ ratio: 1 });
  });

  test('a swipe from the left edge is left to the back gesture', async ({ page }) => {
    await openMaterialCard(page, 1);
    await dragFinger(page, { x: 10, y: 400 }, { x: 300, y: 400 });
    await pressControl(page, 'Next concept');
    await expect(getCardTitle(page, MATERIAL_CARDS[2])).toBeVisible();
  });

  test('Back after paging shows the row of the last card', async ({ page }) => {
    await openMaterialCard(page, 0);
    await pressNext(page, 15);
    await pressControl(page, 'Back');
    await expect(getConceptRow(page, MATERIAL_CARDS[15])).toBeInViewport();
  });

  test('every screen passes the accessibility audit', async ({ page }) => {
    const card = CARDS.find(({ tables, needsCheck }) => needsCheck && tables.length > 0);
    const steps = [
      () => openTab(page, 'Concepts'),
      () => openConcept(page, card),
      () => openTableViewer(page),
      () => pressControl(page, 'Close table').then(() => pressControl(page, 'Back')),
    ];
    for (const runStep of steps) {
      await runStep();
      await page.getByRole('button').last().click({ trial: true });
      await expectNoAxeViolations(page);
    }
  });
});

test.describe('on a small phone', () => {
  test.use(SMALL_PHONE);

  test('a slanted vertical drag scrolls the card and does not change it', async ({ page }) => {
    await openMaterialCard(page, 1);
    await dragFinger(page, { x: 250, y: 450 }, { x: 130, y: 150 });
    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(100);
    await expect(getCardTitle(page, MATERIAL_CARDS[1])).toBeAttached();
  });

  test('a table with the most columns stays inside its card', async ({ page }) => {
    const countColumns = (card) => card.tables[0]?.headers.length ?? 0;
    const [card] = CARDS.toSorted((first, second) => countColumns(second) - countColumns(first));
    await openConcept(page, card);
    const tableCard = page.getByRole('button', { name: /^Open table/ }).first();
    await expect(tableCard).toContainText(card.tables[0].rows.at(-1).at(-1));
    expect(await tableCard.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(
      0,
    );
  });
});

test.describe('on a wide window', () => {
  test.use(TABLET_LANDSCAPE);

  async function expectSelectedRow(page, card) {
    const row = excludeCovered(page.getByTestId('selected-concept-row'));
    await expect(row).toContainText(card.title);
    await expect(row).toBeInViewport({ ratio: 0.99 });
  }

  test('the selected row stays in view while Next advances', async ({ page }) => {
    await openMaterialCard(page, 0);
    await pressNext(page, 12);
    await expectSelectedRow(page, MATERIAL_CARDS[12]);
  });

  test('expanding a topic above the selected row does not scroll the list', async ({ page }) => {
    await openConcept(page, MATERIAL_CARDS[60]);
    await pressControl(page, 'Clear search');
    await expectSelectedRow(page, MATERIAL_CARDS[60]);
    await page.getByTestId('concept-list').hover();
    await page.mouse.wheel(0, -5000);
    const header = page.getByTestId('topic-header').first();
    await header.click();
    // Longer than the list's delay and animation.
    await page.waitForTimeout(800);
    await header.click();
    await page.waitForTimeout(800);
    await expect(header).toBeInViewport();
  });

  test('the selected row stays in view when the search is cleared', async ({ page }) => {
    await openConcept(page, MATERIAL_CARDS[60]);
    await pressControl(page, 'Clear search');
    await expectSelectedRow(page, MATERIAL_CARDS[60]);
  });

  test('a selected row that was never rendered comes into view after a rotation', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 820, height: 400 });
    await openMaterialCard(page, 0);
    await pressNext(page, 30);
    await page.setViewportSize({ width: 1180, height: 400 });
    await expectSelectedRow(page, MATERIAL_CARDS[30]);
  });
});
