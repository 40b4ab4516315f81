// Each function returns its candidates in order of value; the plan takes as many as it has room for.
import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import { listUnreadCards, type CardStates } from '../concepts/cardStates';
import { isOftenExamined, type CardOutline, type QuestionOutline } from '../contentModels';
import { calculateForgettingRisk } from '../practice/review';
import type { Assessment } from '../stats/readiness';
import type { QuestionHistory, Syllabus } from '../stats/studyHistory';

export interface SelectionContext extends Assessment {
  syllabus: Syllabus;
  now: number;
}

function getQuestionPriority({ syllabus, readiness }: SelectionContext, question: QuestionOutline) {
  const card = syllabus.findCard(question.conceptId);
  return card ? readiness.getCardPriority(card) : 0;
}

/** Puts unseen questions first, five-choice before O/X, and then the least recently answered. */
export function listCardQuestionsByNovelty(
  { syllabus, history }: SelectionContext,
  conceptId: string,
): QuestionOutline[] {
  return sortBy(
    syllabus.listCardQuestions(conceptId),
    ({ id }) => history.questions.get(id)?.lastReviewedAt ?? -Infinity,
    ({ type }) => type === 'ox',
  );
}

/** Orders `questionIds` by the marks that forgetting them would cost. */
export function rankReviews(context: SelectionContext, questionIds: readonly string[]) {
  const { history, now } = context;
  // Any question on a card refreshes the card.
  const cardReviewTimes = new Map<string, number>();
  for (const { question, lastReviewedAt } of history.questions.values()) {
    const time = Math.max(lastReviewedAt, cardReviewTimes.get(question.conceptId) ?? 0);
    cardReviewTimes.set(question.conceptId, time);
  }
  return sortBy(
    questionIds.flatMap((id) => history.questions.get(id) ?? []),
    ({ question, stability }) => {
      const elapsedMs = now - (cardReviewTimes.get(question.conceptId) ?? 0);
      return (
        -getQuestionPriority(context, question) * calculateForgettingRisk(stability, elapsedMs)
      );
    },
  );
}

/** Reviews a known question through an unseen one on its card, which cannot have been memorized. */
export function selectReviewQuestion(
  context: SelectionContext,
  { question, isLastKnown }: QuestionHistory,
): QuestionOutline {
  const [sibling] = listCardQuestionsByNovelty(context, question.conceptId);
  return isLastKnown && sibling && !context.history.questions.has(sibling.id) ? sibling : question;
}

/** Keeps a topic's examined cards together in teaching order, and likewise its other cards. */
export function rankUnreadCards(
  { syllabus, readiness }: SelectionContext,
  cardStates: CardStates,
): CardOutline[] {
  const unreadCards = listUnreadCards(cardStates, syllabus.cards);
  const groups = groupBy(unreadCards, (card) => `${card.topicId} ${card.examFrequency > 0}`);
  return sortBy(Object.values(groups), (cards) => -meanBy(cards, readiness.getCardPriority)).flat();
}

/** Returns the often-examined cards, the most valuable and longest unvisited first. */
export function rankOftenExaminedCards(context: SelectionContext): CardOutline[] {
  const { syllabus, history, readiness, now } = context;
  return sortBy(syllabus.cards.filter(isOftenExamined), (card) => {
    const reviewTimes = syllabus
      .listCardQuestions(card.id)
      .map(({ id }) => history.questions.get(id)?.lastReviewedAt ?? 0);
    const elapsedMs = now - Math.max(0, ...reviewTimes);
    return -readiness.getCardPriority(card) * calculateForgettingRisk(1, elapsedMs);
  });
}

/** Correct answers since a miss lower a question's rank, so the list changes from day to day. */
export function rankOftenMissedQuestions(context: SelectionContext): QuestionOutline[] {
  const missed = [...context.history.questions.values()].filter(
    ({ attemptCount, correctCount }) => correctCount < attemptCount,
  );
  return sortBy(missed, ({ question, attemptCount, correctCount }) => {
    const missRate = (attemptCount - correctCount) / (attemptCount + 1);
    return -missRate * getQuestionPriority(context, question);
  }).map(({ question }) => question);
}

/** Yields the unseen or last-missed questions of the weakest topic, then of the next weakest. */
export function* generateWeakTopicQuestions(context: SelectionContext): Generator<QuestionOutline> {
  const { syllabus, history, readiness } = context;
  for (const { topic } of readiness.topicGains) {
    for (const card of sortBy(syllabus.listTopicCards(topic.id), (each) => -each.examFrequency)) {
      yield* listCardQuestionsByNovelty(context, card.id).filter(
        ({ id }) => !history.questions.get(id)?.isLastKnown,
      );
    }
  }
}
