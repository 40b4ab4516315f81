import subjects from '../assets/content/subjects.json';
import type { ContentFiles } from '../src/content/loadContent';
import { SUBJECT_IDS, type ConceptCard, type Question } from '../src/domain/contentModels';

const CARD: ConceptCard = {
  id: 'c-oa-0001',
  subjectId: 'oral-anatomy',
  topic: 'Sample topic',
  title: 'Sample card',
  koreanTerm: '예시',
  definition: 'Sample definition.',
  characteristics: ['First', 'Second', 'Third'],
  example: 'Sample example.',
  simplyPut: 'Sample summary.',
  tables: [],
  needsCheck: false,
};

const QUESTIONS = Array.from({ length: 9 }, (_, index): Question => ({
  id: `q-oa-000${index + 1}`,
  subjectId: CARD.subjectId,
  conceptId: CARD.id,
  type: 'ox',
  stem: `Sample statement ${index + 1}.`,
  choices: [],
  answer: 0,
  explanation: 'Sample explanation.',
}));

/** Ten records: the baseline against which the benchmark compares start-up with the full content. */
export function readMinimalContentFiles(): ContentFiles {
  const subjectFiles = SUBJECT_IDS.map((id) => [
    id,
    id === CARD.subjectId
      ? { concepts: [CARD], questions: QUESTIONS }
      : { concepts: [], questions: [] },
  ]);
  return {
    meta: { version: 'minimal', cardCount: 1, questionCount: QUESTIONS.length },
    subjects,
    subjectFiles: Object.fromEntries(subjectFiles),
  };
}
