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

export function buildFigure(fields = {}) {
  return {
    id: 'dm-curve',
    subjectId: 'dental-materials',
    caption: 'Stress and strain',
    alt: 'A rising curve',
    width: 600,
    height: 400,
    labels: [
      { text: 'Yield point', x: 100, y: 200, marker: 'A' },
      { text: 'Fracture', x: 200, y: 100, pinX: 300, pinY: 50 },
    ],
    annotations: [{ text: 'Strain', x: 300, y: 390 }],
    drawing: ["<path d='M0 400l200-300'/>"],
    ko: { caption: '응력과 변형', labels: [{ text: '항복점' }, { text: '파절' }] },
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
  figures = [buildFigure()],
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
    'search-variants': [],
    'ko/subjects': koreanSubjects,
  };
  for (const subject of subjects) {
    for (const [name, allRecords] of Object.entries({
      topics,
      concepts: cards,
      questions,
      figures,
    })) {
      const records = allRecords.filter(({ subjectId }) => subjectId === subject.id);
      files[`${subject.id}/${name}`] = records;
      files[`${subject.id}/ko/${name}`] = records.map(({ id, ko }) => ({ id, ...ko }));
    }
  }
  return (path) => files[path];
}
