import type { ContentIndex } from '../../content/contentIndex';
import { removeKeyTermMarks } from '../../domain/keyTerms';
import type { Paragraph } from '../../domain/notes/blockText';
import type { ConceptCard, Question } from '../../domain/contentModels';
import type { BlockReference } from '../../domain/notes/noteModels';
import { formatChoiceMarker, listChoiceTexts } from '../../localization/choices';
import { t } from '../../localization/translate';

function toBody(text: string): Paragraph {
  return { style: 'body', text: removeKeyTermMarks(text) };
}

function listCardParagraphs(card: ConceptCard, koreanTitle: string): Paragraph[] {
  const warnings: Paragraph[] = [{ style: 'bold', text: t('notes.block.needsCheck') }];
  return [
    { style: 'title', text: `${card.title} · ${koreanTitle}` },
    ...(card.needsCheck ? warnings : []),
    toBody(card.definition),
    ...card.characteristics.map((text): Paragraph => ({ ...toBody(text), marker: '•' })),
    toBody(t('notes.block.example', { text: card.example })),
    toBody(t('notes.block.simplyPut', { text: card.simplyPut })),
  ];
}

function listQuestionParagraphs(question: Question): Paragraph[] {
  const choices = listChoiceTexts(question).map((text, index): Paragraph => ({
    style: 'body',
    marker: formatChoiceMarker(question, index),
    text,
  }));
  const answer = t('notes.block.answer', {
    marker: formatChoiceMarker(question, question.answer),
    text: choices[question.answer]?.text ?? '',
  });
  return [
    { style: 'bold', text: question.stem },
    ...(question.imageAlt ? [toBody(t('notes.block.diagram', { text: question.imageAlt }))] : []),
    ...choices,
    { style: 'bold', text: answer },
    toBody(question.explanation),
  ];
}

/** Returns the text of a block, or a notice when a content update has removed its record. */
export function listBlockParagraphs(
  content: ContentIndex,
  { kind, refId }: BlockReference,
): Paragraph[] {
  const { en, ko } = content.editions;
  const card = kind === 'concept' && content.findCard(refId);
  if (card) return listCardParagraphs(en.getCard(card), ko.getCard(card).title);
  const question = kind === 'question' && content.findQuestion(refId);
  if (question) return listQuestionParagraphs(en.getQuestion(question));
  const text = t(kind === 'concept' ? 'notes.block.conceptUnavailable' : 'question.unavailable');
  return [{ style: 'bold', text }, toBody(t('question.unavailableHint'))];
}
