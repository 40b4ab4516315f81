import subjects from '../../assets/content/subjects.json';
import { readBundledContentFile } from '../../src/content/bundledContentFiles';
import { buildCard, buildContentFiles, buildQuestion } from '../testContent';

const ATLAS_FILE_PATTERN = /^tooth-morphology\/(ko\/)?(atlas|figures)$/;
const TABLE = { caption: 'Types', headers: ['Type', 'Use'], rows: [['IV', 'Dies']] };

// Two cards and two questions a subject, so that sessions end and questions recur.
const cards = subjects.flatMap(({ id: subjectId }, index) =>
  [
    { id: `c-dm-100${index}`, definition: 'A **key term**.', figureIds: ['dm-curve'] },
    { id: `c-dm-200${index}`, examFrequency: 3, tables: [TABLE] },
  ].map((fields) => buildCard({ subjectId, topicId: subjectId, ...fields })),
);
const questions = cards.map(({ id: conceptId, subjectId }, index) =>
  buildQuestion(index + 1, {
    conceptId,
    subjectId,
    ...(index % 4 === 3 && { type: 'ox', choices: [] }),
  }),
);
const isKept = (_record, index) => index % 2 === 0;

function buildVersion(records) {
  const readFile = buildContentFiles(records);
  return (path) => (ATLAS_FILE_PATTERN.test(path) ? readBundledContentFile(path) : readFile(path));
}

/** `readContentFile` services. The second version removes half of the cards and questions. */
export const CONTENT_VERSIONS = [
  buildVersion({ cards, questions }),
  buildVersion({
    cards: cards.filter(isKept),
    questions: questions.filter(isKept),
    version: 'test-2',
  }),
];
