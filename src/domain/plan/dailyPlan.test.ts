import * as fc from 'fast-check';
import { START_TIME } from '../../../test/testServices';
import {
  buildHistory,
  FAILED_LAW_ANSWERS,
  listFirstQuestions,
  syllabus,
} from '../../../test/testSyllabus';
import { EMPTY_CARD_STATES } from '../concepts/cardStates';
import { estimateReadiness } from '../stats/readiness';
import { buildDailyPlan } from './dailyPlan';
import { calculateQuotas, DAILY_GOALS } from './pace';

/** Every one of `answers` is due. */
function planDay({ answers = [], readCards = [], ...input } = {}) {
  const history = buildHistory(answers);
  const statuses = Object.fromEntries(readCards.map(({ id }) => [id, 'read']));
  return buildDailyPlan({
    syllabus,
    history,
    readiness: estimateReadiness(syllabus, history),
    cardStates: { ...EMPTY_CARD_STATES, statuses },
    dueQuestionIds: [...history.questions.keys()],
    dueCardIds: [],
    reviewedCount: 0,
    dailyGoal: 60,
    daysToExam: 70,
    now: START_TIME.getTime(),
    ...input,
  });
}

const listQuestions = (steps, mode = undefined) =>
  steps.filter((step) => !mode || step.mode === mode).flatMap((step) => step.questions);
const listModes = (steps) => steps.map(({ mode }) => mode);
const getCard = ({ conceptId }) => syllabus.findCard(conceptId);

const answer = fc.record({
  question: fc.constantFrom(...syllabus.questions),
  isKnown: fc.boolean(),
  daysAgo: fc.integer({ min: -2, max: 400 }),
});
const planInput = fc.record({
  answers: fc.array(answer, { maxLength: 400, size: 'max' }),
  readCards: fc.subarray([...syllabus.cards]),
  dueCardIds: fc.subarray(syllabus.cards.map(({ id }) => id)),
  reviewedCount: fc.nat(30),
  dailyGoal: fc.constantFrom(...DAILY_GOALS),
  daysToExam: fc.option(fc.nat(30)),
});

function checkPlans(checkPlan) {
  fc.assert(
    fc.property(planInput, (input) => checkPlan(planDay(input), input)),
    { seed: 1, numRuns: 40 },
  );
}

test('a plan never exceeds the daily goal', () =>
  checkPlans((steps, { dailyGoal }) => {
    expect(listQuestions(steps).length).toBeLessThanOrEqual(dailyGoal);
  }));

test('reviews never exceed what is left of the daily limit', () =>
  checkPlans((steps, { dailyGoal, reviewedCount }) => {
    const allowedCount = Math.max(0, calculateQuotas(dailyGoal).reviewLimit - reviewedCount);
    expect(listQuestions(steps, 'planReview').length).toBeLessThanOrEqual(allowedCount);
  }));

test('a plan has at most one question on each card', () =>
  checkPlans((steps) => {
    const cards = listQuestions(steps).map(getCard);
    expect(new Set(cards).size).toBe(cards.length);
  }));

test('new cards are unread, and none is added in the final week', () =>
  checkPlans((steps, { readCards, daysToExam }) => {
    const isAllowed = (card) => !readCards.includes(card) && (daysToExam ?? Infinity) > 7;
    expect(listQuestions(steps, 'planLearn').map(getCard).every(isAllowed)).toBe(true);
  }));

test('the first day has new cards and a level check', () => {
  expect(listModes(planDay())).toEqual(['planLearn', 'planCheck']);
});

test('a month of missed days leaves the usual amount of each step', () => {
  const answers = FAILED_LAW_ANSWERS.map((each) => ({ ...each, daysAgo: 30 }));
  expect(planDay({ answers }).map(({ mode, questions }) => [mode, questions.length])).toEqual([
    ['planReview', 24],
    ['planLearn', 26],
    ['planWeak', 10],
  ]);
});

test('new cards start with the examined cards of the subject with the most marks', () => {
  const [card] = listQuestions(planDay(), 'planLearn').map(getCard);
  expect(card).toMatchObject({ subjectId: 'dental-materials', examFrequency: 3 });
});

test('of two equal cards, the one more likely to be forgotten is reviewed first', () => {
  const [, stable, fragile] = listFirstQuestions();
  const answers = [
    { question: stable, isKnown: false, stability: 20 },
    { question: fragile, isKnown: false, stability: 1 },
  ];
  expect(listQuestions(planDay({ answers }), 'planReview')).toEqual([fragile, stable]);
});

test('a known question is reviewed through an unseen one on its card', () => {
  const [question, sibling] = syllabus.questions;
  const steps = planDay({ answers: [{ question, isKnown: true }] });
  expect(listQuestions(steps, 'planReview')).toEqual([sibling]);
});

test('a card that is due for recall is reviewed', () => {
  const [card] = syllabus.cards;
  const steps = planDay({ dueCardIds: [card.id] });
  expect(listQuestions(steps, 'planReview').map(getCard)).toEqual([card]);
});

test('a paper near its minimum leads every step', () => {
  const steps = planDay({ answers: FAILED_LAW_ANSWERS, dailyGoal: 20 });
  expect(steps.map(({ questions }) => questions[0].subjectId)).toEqual(
    Array(3).fill('medical-law'),
  );
});

test('the final week turns to often-examined cards and often-missed questions', () => {
  const steps = planDay({ answers: FAILED_LAW_ANSWERS, daysToExam: 7 });
  expect(listModes(steps)).toEqual(['planReview', 'planFrequent', 'planMissed']);
});
