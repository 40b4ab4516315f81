import subjects from '../assets/content/subjects.json';

export function buildCard(fields = {}) {
  return {
    id: 'c-dm-0001',
    subjectId: 'dental-materials',
    topic: 'Gypsum products',
    title: 'Setting expansion',
    koreanTerm: '경화팽창',
    definition: 'The growth of a gypsum mix as its crystals form.',
    characteristics: ['Rises with less water', 'Rises with longer mixing', 'Falls with borax'],
    example: 'A type V die offsets casting shrinkage.',
    simplyPut: 'Crowded crystals push harder.',
    tables: [],
    needsCheck: false,
    ...fields,
  };
}

/** Returns five-choice question `number`, whose key is the choice "Right". */
export function buildQuestion(number, fields = {}) {
  return {
    id: `q-dm-${String(number).padStart(4, '0')}`,
    subjectId: 'dental-materials',
    conceptId: 'c-dm-0001',
    type: 'mcq',
    stem: `Stem ${number}?`,
    choices: ['Wrong', 'Right', 'Third', 'Fourth', 'Fifth'],
    answer: 1,
    explanation: `Explanation ${number}.`,
    ...fields,
  };
}

export function buildQuestions(questionCount) {
  return Array.from({ length: questionCount }, (_, index) => buildQuestion(index + 1));
}

/** Returns content files with the ten real subjects and the given records. */
export function buildContentFiles({
  cards = [buildCard()],
  questions = buildQuestions(3),
  version = 'test-1',
} = {}) {
  const subjectFiles = subjects.map(({ id }) => [
    id,
    {
      concepts: cards.filter((card) => card.subjectId === id),
      questions: questions.filter((question) => question.subjectId === id),
    },
  ]);
  return {
    meta: { version, cardCount: cards.length, questionCount: questions.length },
    subjects,
    subjectFiles: Object.fromEntries(subjectFiles),
  };
}
