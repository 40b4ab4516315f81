import type { QuestionOutline, SubjectId } from '../contentModels';
import type { Answers } from '../studyModels';
import { getDraft, type ExamDrafts } from './examDrafts';
import type { Score } from './examScoring';

export type Outcome = 'correct' | 'wrong' | 'blank';

/** 'missed' is wrong or blank. */
export const OUTCOME_FILTERS = ['all', 'missed', 'blank', 'correct'] as const;

export interface ResultFilter {
  outcome: (typeof OUTCOME_FILTERS)[number];
  subjectId: SubjectId | 'all';
  isFlaggedOnly: boolean;
}

export function getOutcome(answers: Answers, questionId: string): Outcome {
  const answer = answers[questionId];
  if (!answer) return 'blank';
  return answer.correct ? 'correct' : 'wrong';
}

function matchesOutcome(outcome: Outcome, filter: ResultFilter['outcome']): boolean {
  if (filter === 'missed') return outcome !== 'correct';
  return filter === 'all' || filter === outcome;
}

export function filterResultQuestions(
  questions: readonly QuestionOutline[],
  answers: Answers,
  drafts: ExamDrafts,
  filter: ResultFilter,
): QuestionOutline[] {
  return questions.filter(
    ({ id, subjectId }) =>
      matchesOutcome(getOutcome(answers, id), filter.outcome) &&
      (filter.subjectId === 'all' || filter.subjectId === subjectId) &&
      (!filter.isFlaggedOnly || getDraft(drafts, id).isFlagged),
  );
}

export function scoreQuestions(questionIds: readonly string[], answers: Answers): Score {
  const correctCount = questionIds.filter((id) => answers[id]?.correct).length;
  return { questionCount: questionIds.length, correctCount };
}
