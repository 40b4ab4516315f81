import type { QuestionOutline } from '../contentModels';
import type { LocalDate } from '../localDate';

/** The candidate's marks on one question. They can change until the exam is submitted. */
export interface ExamDraft {
  chosen: number | null;
  isFlagged: boolean;
  /** Bit n is set when choice n is struck out. */
  struckChoiceMask: number;
  /** When `chosen` was chosen. Without it, the answer takes the time of submission. */
  answeredAt: number | null;
  localDate: LocalDate | null;
}

/** By question ID. */
export type ExamDrafts = Readonly<Partial<Record<string, ExamDraft>>>;

export type DraftChanges = Partial<Pick<ExamDraft, 'chosen' | 'isFlagged' | 'struckChoiceMask'>>;

const EMPTY_DRAFT: ExamDraft = {
  chosen: null,
  isFlagged: false,
  struckChoiceMask: 0,
  answeredAt: null,
  localDate: null,
};

export function getDraft(drafts: ExamDrafts, questionId: string): ExamDraft {
  return drafts[questionId] ?? EMPTY_DRAFT;
}

export function isStruck({ struckChoiceMask }: ExamDraft, choiceIndex: number): boolean {
  return (struckChoiceMask & (1 << choiceIndex)) !== 0;
}

/** Choosing the current answer clears it. Choosing a struck choice removes its strike. */
export function toggleChoice(draft: ExamDraft, choiceIndex: number): DraftChanges {
  if (draft.chosen === choiceIndex) return { chosen: null };
  return { chosen: choiceIndex, struckChoiceMask: draft.struckChoiceMask & ~(1 << choiceIndex) };
}

/** Striking the current answer clears it. */
export function toggleStrike(draft: ExamDraft, choiceIndex: number): DraftChanges {
  const struckChoiceMask = draft.struckChoiceMask ^ (1 << choiceIndex);
  return draft.chosen === choiceIndex ? { struckChoiceMask, chosen: null } : { struckChoiceMask };
}

export function countDrafts(questions: readonly QuestionOutline[], drafts: ExamDrafts) {
  const questionDrafts = questions.map((question) => getDraft(drafts, question.id));
  const answeredCount = questionDrafts.filter((draft) => draft.chosen !== null).length;
  return {
    answeredCount,
    blankCount: questions.length - answeredCount,
    flaggedCount: questionDrafts.filter((draft) => draft.isFlagged).length,
  };
}
