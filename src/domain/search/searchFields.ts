import type { ConceptCard, Question, TableBlock } from '../contentModels';
import { removeKeyTermMarks } from '../keyTerms';
import type { SearchFields } from './search';

function listTablePassages({ caption, headers, rows }: TableBlock): string[] {
  return [caption, ...[headers, ...rows].map((cells) => cells.join(' · '))];
}

export function getCardSearchFields(card: ConceptCard): SearchFields {
  return {
    titles: [card.title],
    passages: [
      ...[card.definition, ...card.characteristics].map(removeKeyTermMarks),
      card.example,
      card.simplyPut,
      ...card.tables.flatMap(listTablePassages),
      ...(card.legalBasis ? [card.legalBasis] : []),
      ...(card.checkNote ? [card.checkNote] : []),
    ],
  };
}

export function getQuestionSearchFields({ stem, choices, explanation }: Question): SearchFields {
  return { titles: [stem], passages: [...choices, explanation] };
}
