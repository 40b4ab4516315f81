import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type { CardOutline, QuestionOutline, Subject, Topic } from '../contentModels';
import type { AttemptTotals, SessionMode } from '../studyModels';

/** The part of the content index that the plan and the readiness estimate read. */
export interface Syllabus {
  subjects: readonly Subject[];
  topics: readonly Topic[];
  cards: readonly CardOutline[];
  questions: readonly QuestionOutline[];
  findCard(conceptId: string): CardOutline | undefined;
  listTopicCards(topicId: string): readonly CardOutline[];
  listCardQuestions(conceptId: string): readonly QuestionOutline[];
}

/** All attempts at one question, in constant size. "Known" means correct and not guessed. */
export interface QuestionHistory extends AttemptTotals {
  question: QuestionOutline;
  firstAnsweredAt: number;
  firstSessionMode: SessionMode;
  isFirstKnown: boolean;
  lastReviewedAt: number;
  isLastKnown: boolean;
  stability: number;
}

export interface StudyHistory {
  /** By question ID, in the order of the first attempts. It omits unanswered questions. */
  questions: ReadonlyMap<string, QuestionHistory>;
  /** When each card was first read, by concept ID. */
  cardReadTimes: Readonly<Partial<Record<string, number>>>;
}

/**
 * Added to `examFrequency`, because a card that no indexed exam asked about can still be asked. It
 * is the shape of the gamma–Poisson distribution with the frequencies' mean and variance.
 */
const BASE_EXAM_FREQUENCY = 0.75;

/** Returns a function that gives a card's expected marks: its share of its subject's questions. */
export function buildCardWeights({ subjects, cards }: Syllabus): (card: CardOutline) => number {
  const getFrequency = (card: CardOutline) => card.examFrequency + BASE_EXAM_FREQUENCY;
  const cardsBySubject = groupBy(cards, (card) => card.subjectId);
  const marksPerFrequency = new Map(
    subjects.map(({ id, examQuestionCount }) => [
      id,
      examQuestionCount / sumBy(cardsBySubject[id], getFrequency),
    ]),
  );
  return (card) => getFrequency(card) * (marksPerFrequency.get(card.subjectId) ?? 0);
}
