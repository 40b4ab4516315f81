import times from 'lodash/times';
import subjects from '../assets/content/subjects.json';
import { loadContent } from '../src/content/loadContent';
import { buildCard, buildContentFiles, buildQuestion } from './testContent';
import { START_TIME } from './testServices';

const DAY_MS = 86_400_000;

/** Each subject has 3 topics of 8 cards, and each card 2 five-choice questions and 1 O/X. */
const cards = subjects.flatMap(({ id: subjectId }) =>
  times(24, (index) =>
    buildCard({
      id: `c-${subjectId}-${index}`,
      subjectId,
      topicId: `${subjectId}-${Math.floor(index / 8)}`,
      examFrequency: index % 4 === 0 ? 3 : 0,
    }),
  ),
);
const questions = cards.flatMap(({ id: conceptId, subjectId }, cardIndex) =>
  times(3, (index) =>
    buildQuestion(3 * cardIndex + index + 1, {
      conceptId,
      subjectId,
      ...(index === 2 && { type: 'ox', choices: [] }),
    }),
  ),
);

export const SYLLABUS_CONTENT = { cards, questions };
export const syllabus = loadContent(buildContentFiles(SYLLABUS_CONTENT));

/** Returns the first five-choice question of each card. */
export function listFirstQuestions(subjectId = undefined) {
  const subjectCards = subjectId ? syllabus.listSubjectCards(subjectId) : syllabus.cards;
  return subjectCards.map(({ id }) => syllabus.listCardQuestions(id)[0]);
}

/** Each of `answers` is `{ question, isKnown, daysAgo }`, with any QuestionHistory fields. */
export function buildHistory(answers, cardReadTimes = {}) {
  const entries = answers.map(({ question, isKnown, daysAgo = 3, ...fields }) => {
    const answeredAt = START_TIME.getTime() - daysAgo * DAY_MS;
    const history = {
      question,
      attemptCount: 1,
      correctCount: Number(isKnown),
      firstAnsweredAt: answeredAt,
      firstSessionMode: 'random',
      isFirstKnown: isKnown,
      lastReviewedAt: answeredAt,
      isLastKnown: isKnown,
      stability: 2,
      ...fields,
    };
    return [question.id, history];
  });
  return { questions: new Map(entries), cardReadTimes };
}

/** 3 of 20 in law, and three quarters in every other subject. */
export const FAILED_LAW_ANSWERS = subjects.flatMap(({ id }) =>
  listFirstQuestions(id)
    .slice(0, 20)
    .map((question, index) => ({ question, isKnown: index < (id === 'medical-law' ? 3 : 15) })),
);
