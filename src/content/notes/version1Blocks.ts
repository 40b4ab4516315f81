import type { BlockDrawing } from '../../domain/notes/blockDrawing';
import type { BlockReference, Frame } from '../../domain/notes/noteModels';
import { layOutVersion1Block, type Version1Fonts } from '../../domain/notes/version1BlockLayout';
import type { Version1Paragraph } from '../../domain/notes/version1FontSize';

// A block of release 1.0 stored only a reference. Ink marks the words that it showed then, so the
// text here, including the English labels, is frozen.

interface Version1Card {
  title: string;
  koreanTerm: string;
  needsCheck?: true;
  definition: string;
  characteristics: string[];
  example: string;
  simplyPut: string;
}

interface Version1Question {
  stem: string;
  imageAlt?: string;
  /** Empty in an O/X question. */
  choices: string[];
  answer: number;
  explanation: string;
}

interface Version1Content {
  fonts: Version1Fonts;
  cards: Record<string, Version1Card | undefined>;
  questions: Record<string, Version1Question | undefined>;
}

const toBody = (text: string): Version1Paragraph => ({ style: 'body', text });
const toBold = (text: string): Version1Paragraph => ({ style: 'bold', text });

function listCardParagraphs(card: Version1Card): Version1Paragraph[] {
  return [
    { style: 'title', text: `${card.title} · ${card.koreanTerm}` },
    ...(card.needsCheck ? [toBold('Needs checking: confirm this against the current law.')] : []),
    toBody(card.definition),
    ...card.characteristics.map((text) => ({ ...toBody(text), marker: '•' })),
    toBody(`Example: ${card.example}`),
    toBody(`Simply put: ${card.simplyPut}`),
  ];
}

function listQuestionParagraphs(question: Version1Question): Version1Paragraph[] {
  const choices =
    question.choices.length > 0
      ? question.choices.map((text, index) => ({ ...toBody(text), marker: String(index + 1) }))
      : [
          { ...toBody('True'), marker: 'O' },
          { ...toBody('False'), marker: 'X' },
        ];
  const key = choices[question.answer];
  return [
    toBold(question.stem),
    ...(question.imageAlt ? [toBody(`Diagram: ${question.imageAlt}`)] : []),
    ...choices,
    toBold(`Answer: ${key?.marker}. ${key?.text}`),
    toBody(question.explanation),
  ];
}

function readVersion1Content(): Version1Content {
  // Required here, so that start-up does not evaluate it.
  return require('../../../assets/notes/version1Blocks.json');
}

export function listVersion1Paragraphs({ kind, refId }: BlockReference): Version1Paragraph[] {
  const { cards, questions } = readVersion1Content();
  const card = kind === 'concept' && cards[refId];
  if (card) return listCardParagraphs(card);
  const question = kind === 'question' && questions[refId];
  if (question) return listQuestionParagraphs(question);
  return [
    toBold(`${kind === 'concept' ? 'Concept' : 'Question'} no longer available`),
    toBody('It was removed in a content update.'),
  ];
}

export function drawVersion1Block(block: BlockReference & Frame): BlockDrawing {
  const size = { width: block.w, height: block.h };
  return layOutVersion1Block(listVersion1Paragraphs(block), size, readVersion1Content().fonts);
}
