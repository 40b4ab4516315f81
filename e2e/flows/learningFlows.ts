import { expect } from '@playwright/test';
import {
  excludeCovered,
  getText,
  isWide,
  loadApp,
  openSettings,
  openTab,
  pressControl,
} from '../support/app';
import { CONTENT } from '../support/content';
import { waitForRowCount } from '../support/database';
import { getEdition, matchPrefix, t } from '../support/language';

/** Returns a card that has key terms, a table, and one figure with several labels. */
function findCard() {
  const edition = getEdition();
  return CONTENT.cards
    .map(edition.getCard)
    .find(
      ({ figureIds, tables, definition }) =>
        figureIds.length === 1 &&
        tables.length > 0 &&
        definition.includes('**') &&
        edition.findFigure(figureIds[0]).labels.length > 3,
    );
}

async function openSubject(page, subjectId) {
  await loadApp(page);
  await openTab(page, t('tabs.ConceptsTab'));
  await pressControl(page, matchPrefix(`${getEdition().getSubjectName(subjectId)},`));
}

async function openCard(page, card) {
  const topicName = getEdition().getTopicName({ id: card.topicId, subjectId: card.subjectId });
  await openSubject(page, card.subjectId);
  const header = page.getByTestId('topic-header').filter({ hasText: topicName }).first();
  if ((await header.getAttribute('aria-expanded')) === 'false') await header.click();
  await pressControl(page, matchPrefix(`${card.title},`));
}

function expectRowStatus(page, card, status) {
  const name = matchPrefix(`${card.title}, ${t(`cardStatus.${status}`)}`);
  return expect(page.getByRole('button', { name })).toBeVisible();
}

/** A wide window shows the list beside the card, which then has no Back button. */
async function returnToList(page) {
  if (!isWide(page)) await pressControl(page, t('common.back'));
}

export const LEARNING_FLOWS = {
  async 'reading and saving a card'(page, visitState) {
    const card = findCard();
    const figure = getEdition().findFigure(card.figureIds[0]);
    await openCard(page, card);
    await expect(getText(page, figure.labels[0].text).first()).toBeVisible();
    await pressControl(page, t('cardStatus.save'));
    await visitState('concept-figure');
    await pressControl(page, t('figure.open', { description: figure.alt }));
    await visitState('figure-viewer');
    await pressControl(page, t('common.zoomIn'));
    await expect(page.getByTestId('figure-sharp-layer')).toHaveCSS('opacity', '1');
    await visitState('figure-viewer-zoomed');
    await pressControl(page, t('figure.close'));
    await returnToList(page);
    await expectRowStatus(page, card, 'read');
    await visitState('topics');
    await openSubject(page, card.subjectId);
    await pressControl(page, t('topics.categories.saved'), 'radio');
    await expect(page.getByTestId('concept-row')).toHaveCount(1);
    await visitState('topics-saved');
  },

  async 'recalling a card'(page, visitState) {
    const card = findCard();
    const figure = getEdition().findFigure(card.figureIds[0]);
    const firstPin = figure.labels[0].marker ?? '1';
    await openCard(page, card);
    await pressControl(page, t('recall.mode'), 'switch');
    await pressControl(page, t('recall.reveal', { cue: firstPin }));
    await expect(
      page.getByRole('button', { name: `${firstPin}: ${figure.labels[0].text}` }),
    ).toBeVisible();
    const hiddenTerms = page.getByTestId('hidden-key-term');
    const hiddenCount = await hiddenTerms.count();
    await hiddenTerms.first().click();
    await expect(hiddenTerms).toHaveCount(hiddenCount - 1);
    await visitState('recall');
    await page.getByRole('button', { name: t('recall.revealAll') }).scrollIntoViewIfNeeded();
    await visitState('recall-table');
    await pressControl(page, t('recall.gotIt'));
    await waitForRowCount(page, 'recalls', 1);
    await openCard(page, card);
    await returnToList(page);
    await expectRowStatus(page, card, 'known');
  },

  async 'a memo and a mark'(page, visitState) {
    const card = findCard();
    const memo = '교재 42쪽과 달라요 (p. 42)';
    await openCard(page, card);
    await pressControl(page, t('annotation.addMemo'));
    await page.getByRole('textbox', { name: t('annotation.memoField') }).fill(memo);
    await visitState('memo-dialog');
    await pressControl(page, t('annotation.done'));
    await pressControl(page, t('annotation.mark'), 'checkbox');
    await visitState('concept-record');
    await waitForRowCount(page, 'errorMarks', 1);
    await loadApp(page);
    await openSettings(page);
    await pressControl(page, matchPrefix(t('errorMarks.title')));
    await expect(getText(page, card.id)).toBeVisible();
    await expect(getText(page, memo)).toBeVisible();
    await visitState('error-marks');
  },

  async 'the tooth atlas'(page, visitState) {
    const teeth = getEdition().listAtlasTeeth();
    const [upperMolar, lowerMolar] = ['tooth-16', 'tooth-46'].map((id) =>
      teeth.find((tooth) => tooth.id === id),
    );
    await openSubject(page, 'tooth-morphology');
    await visitState('topics-atlas-link');
    await pressControl(page, matchPrefix(t('atlas.title')));
    await visitState('atlas');
    await pressControl(page, upperMolar.name);
    await visitState('atlas-tooth');
    await pressControl(page, t('atlas.compare'));
    await visitState('atlas-picker');
    await pressControl(page, lowerMolar.name, 'radio');
    await pressControl(page, t('atlas.views.occlusal'), 'radio');
    const drawings = excludeCovered(page.getByTestId('figure-drawing').locator('..'));
    await expect(drawings).toHaveCount(2);
    await visitState('atlas-comparison');
    const [left, right] = [
      await drawings.first().boundingBox(),
      await drawings.last().boundingBox(),
    ];
    expect([right.y, right.width]).toEqual([left.y, left.width]);
    await getText(page, t('atlas.dimensions.cervicalFaciolingualWidth')).scrollIntoViewIfNeeded();
    await visitState('atlas-dimensions');
  },
};
