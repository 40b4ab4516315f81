import type { CardStates } from '../concepts/cardStates';
import type { QuestionOutline } from '../contentModels';
import { selectLevelCheckQuestions } from '../stats/levelCheck';
import type { PlanMode } from '../studyModels';
import { calculateQuotas, isFinalWeek, type DailyGoal } from './pace';
import {
  generateWeakTopicQuestions,
  listCardQuestionsByNovelty,
  rankOftenExaminedCards,
  rankOftenMissedQuestions,
  rankReviews,
  rankUnreadCards,
  selectReviewQuestion,
  type SelectionContext,
} from './questionSelection';

export interface PlanStep {
  mode: PlanMode;
  questions: readonly QuestionOutline[];
}

export interface PlanInput extends SelectionContext {
  cardStates: CardStates;
  dueQuestionIds: readonly string[];
  /** The cards that are due for recall, most overdue first. */
  dueCardIds: readonly string[];
  /** The reviews already answered today, which count towards the limit. */
  reviewedCount: number;
  dailyGoal: DailyGoal;
  daysToExam: number | null;
}

/** The questions of these steps follow the reading of their cards. */
export function hasCards({ mode }: PlanStep): boolean {
  return mode === 'planLearn' || mode === 'planFrequent';
}

/** The most of a day's reviews that go to cards due for recall. */
const RECALL_SHARE = 1 / 3;

/** Returns how many more reviews today allows. Other due questions wait for later days. */
export function countAllowedReviews(dailyGoal: DailyGoal, reviewedCount: number): number {
  return Math.max(0, calculateQuotas(dailyGoal).reviewLimit - reviewedCount);
}

/** A card that is due for recall is reviewed with one of its questions. */
function* generateReviews(input: PlanInput, limit: number) {
  yield* generateCardQuestions(input, input.dueCardIds.slice(0, Math.ceil(limit * RECALL_SHARE)));
  for (const review of rankReviews(input, input.dueQuestionIds))
    yield selectReviewQuestion(input, review);
}

function* generateCardQuestions(context: SelectionContext, conceptIds: readonly string[]) {
  for (const conceptId of conceptIds) yield* listCardQuestionsByNovelty(context, conceptId);
}

/**
 * Returns the day's non-empty steps: at most `dailyGoal` questions, each on a different card. The
 * amount of work does not depend on how many days were missed.
 */
export function buildDailyPlan(input: PlanInput): PlanStep[] {
  const { syllabus, history, readiness, cardStates, dailyGoal, daysToExam } = input;
  const { cardCount } = calculateQuotas(dailyGoal);
  const steps: PlanStep[] = [];
  const plannedCardIds = new Set<string>();

  function addStep(mode: PlanMode, candidates: Iterable<QuestionOutline>, limit = Infinity) {
    const questions: QuestionOutline[] = [];
    for (const question of candidates) {
      if (questions.length >= limit || plannedCardIds.size >= dailyGoal) break;
      if (plannedCardIds.has(question.conceptId)) continue;
      plannedCardIds.add(question.conceptId);
      questions.push(question);
    }
    if (questions.length > 0) steps.push({ mode, questions });
  }

  const reviewLimit = countAllowedReviews(dailyGoal, input.reviewedCount);
  addStep('planReview', generateReviews(input, reviewLimit), reviewLimit);
  if (isFinalWeek(daysToExam)) {
    const conceptIds = rankOftenExaminedCards(input).map(({ id }) => id);
    addStep('planFrequent', generateCardQuestions(input, conceptIds), cardCount);
    addStep('planMissed', rankOftenMissedQuestions(input));
  } else {
    const conceptIds = rankUnreadCards(input, cardStates).map(({ id }) => id);
    addStep('planLearn', generateCardQuestions(input, conceptIds), cardCount);
  }
  // No topic is known to be weak until there is an estimate, unless a whole paper is.
  if (!readiness.overall && !readiness.papers.some((paper) => paper.isAtRisk)) {
    const questions = syllabus.questions.filter(({ conceptId }) => !plannedCardIds.has(conceptId));
    const unplanned = { subjects: syllabus.subjects, questions };
    addStep('planCheck', selectLevelCheckQuestions(unplanned, history, readiness));
  }
  addStep('planWeak', generateWeakTopicQuestions(input));
  return steps;
}
