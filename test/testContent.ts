import uniqBy from 'lodash/uniqBy';
import koreanSubjects from '../assets/content/ko/subjects.json';
import subjects from '../assets/content/subjects.json';

/** `topicId` is also the topic's name, and `ko` holds the fields of the Korean record. */
export function buildCard(fields = {}) {
  return {
    id: 'c-dm-0001',
    subjectId: 'dental-materials',
    topicId: 'Gypsum products',
    title: 'Setting expansion',
    ko: { title: '경화팽창' },
    examFrequency: 0,
    figureIds: [],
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

/** Returns a `readContentFile` service with the ten real subjects and the given records. */
export function buildContentFiles({
  cards = [buildCard()],
  questions = buildQuestions(3),
  version = 'test-1',
} = {}) {
  const topics = uniqBy(cards, 'topicId').map(({ topicId, subjectId }) => ({
    id: topicId,
    name: topicId,
    subjectId,
  }));
  const files = {
    meta: { version, cardCount: cards.length, questionCount: questions.length },
    subjects,
    'ko/subjects': koreanSubjects,
  };
  for (const subject of subjects) {
    for (const [name, allRecords] of Object.entries({ topics, concepts: cards, questions })) {
      const records = allRecords.filter(({ subjectId }) => subjectId === subject.id);
      files[`${subject.id}/${name}`] = records;
      files[`${subject.id}/ko/${name}`] = records.map(({ id, ko }) => ({ id, ...ko }));
    }
  }
  return (path) => files[path];
}
