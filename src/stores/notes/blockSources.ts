import type { ContentEdition } from '../../content/contentEdition';
import type { ContentIndex } from '../../content/contentIndex';
import type { ConceptCard, Question } from '../../domain/contentModels';
import { formatFigureElements } from '../../domain/figures/figureMarkup';
import { getPinText } from '../../domain/figures/figureModels';
import type { Language } from '../../domain/language';
import type { Paragraph } from '../../domain/notes/blockComposer';
import { BLOCK_FONT_FAMILIES } from '../../domain/notes/blockDescription';
import { layOutBlock, type BlockContent, type BlockFigure } from '../../domain/notes/blockLayout';
import type { BlockReference, BlockSource } from '../../domain/notes/noteModels';
import { formatChoiceMarker } from '../../localization/choices';
import { TRANSLATIONS } from '../../localization/translate';

// A block's labels are in the language of its text, which need not be the interface's.

function listFigures(edition: ContentEdition, figureIds: readonly string[]): BlockFigure[] {
  return figureIds
    .flatMap((figureId) => edition.findFigure(figureId) ?? [])
    .map((figure) => ({
      width: figure.width,
      height: figure.height,
      markup: formatFigureElements(figure, BLOCK_FONT_FAMILIES.bold),
      caption: figure.caption,
      labels: figure.labels.map((label, index) => ({
        pin: getPinText(label, index),
        text: label.text,
      })),
    }));
}

function buildCardContent(card: ConceptCard, edition: ContentEdition): BlockContent {
  const labels = TRANSLATIONS[edition.language].notes.block;
  const warnings: Paragraph[] = card.needsCheck ? [{ style: 'bold', text: labels.needsCheck }] : [];
  return {
    paragraphs: [
      { style: 'title', text: card.title },
      ...warnings,
      { style: 'body', text: card.definition },
      ...card.characteristics.map((text): Paragraph => ({ style: 'body', marker: '•', text })),
      { style: 'body', text: `${labels.example}: ${card.example}` },
      { style: 'body', text: `${labels.simplyPut}: ${card.simplyPut}` },
    ],
    figures: listFigures(edition, card.figureIds),
    tables: card.tables,
  };
}

function buildQuestionContent(question: Question, edition: ContentEdition): BlockContent {
  const { notes, question: labels } = TRANSLATIONS[edition.language];
  const texts = question.type === 'mcq' ? question.choices : [labels.true, labels.false];
  const choices = texts.map((text, index): Paragraph => ({
    style: 'body',
    marker: formatChoiceMarker(question, index),
    text,
  }));
  const key = choices[question.answer];
  return {
    paragraphs: [
      { style: 'bold', text: question.stem },
      ...choices,
      { style: 'bold', text: `${notes.block.answer}: ${key?.marker}. ${key?.text}` },
      { style: 'body', text: question.explanation },
    ],
    figures: listFigures(edition, question.imageAsset ? [question.imageAsset] : []),
    tables: [],
  };
}

function findBlockContent(
  content: ContentIndex,
  language: Language,
  { kind, refId }: BlockReference,
) {
  const edition = content.editions[language];
  const card = kind === 'concept' && content.findCard(refId);
  if (card) return buildCardContent(edition.getCard(card), edition);
  const question = kind === 'question' && content.findQuestion(refId);
  return question ? buildQuestionContent(edition.getQuestion(question), edition) : null;
}

/** Lays out `references` in `language`. A long record takes several blocks, and a missing one none. */
export function createBlockSources(
  content: ContentIndex,
  language: Language,
  references: readonly BlockReference[],
): BlockSource[] {
  return references.flatMap(({ kind, refId }) => {
    const blockContent = findBlockContent(content, language, { kind, refId });
    return blockContent
      ? layOutBlock(blockContent).map((drawing) => ({ kind, refId, drawing }))
      : [];
  });
}
