import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {
  EXAM_PAPERS,
  type ExamPaper,
  type QuestionOutline,
  type Subject,
  type SubjectId,
} from '../contentModels';
import type { ExamScope } from './exam';
import type { ExamDrafts } from './examDrafts';

// Article 9 of the Enforcement Rule of the Medical Service Technologists Act.
export const PAPER_PASS_PERCENT = 40;
export const OVERALL_PASS_PERCENT = 60;

export interface Score {
  questionCount: number;
  correctCount: number;
}

export interface SubjectScore extends Score {
  subjectId: SubjectId;
}

export interface ExamResult {
  sessionId: string;
  scope: ExamScope;
  finishedAt: number;
  subjectScores: readonly SubjectScore[];
}

export interface PaperGrade extends Score {
  paper: ExamPaper;
  meetsMinimum: boolean;
  subjectScores: readonly SubjectScore[];
}

/** A single paper can meet its minimum, but cannot pass the exam. */
export type ExamVerdict = 'passed' | 'belowOverall' | 'belowPaperMinimum' | 'meetsPaperMinimum';

export interface ExamGrade extends Score {
  papers: readonly PaperGrade[];
  verdict: ExamVerdict;
}

/** A question without an answer counts as wrong. */
export function scoreSubjects(
  questions: readonly QuestionOutline[],
  drafts: ExamDrafts,
): SubjectScore[] {
  return uniq(questions.map((question) => question.subjectId)).map((subjectId) => {
    const subjectQuestions = questions.filter((question) => question.subjectId === subjectId);
    const correctCount = subjectQuestions.filter(
      ({ id, answer }) => drafts[id]?.chosen === answer,
    ).length;
    return { subjectId, questionCount: subjectQuestions.length, correctCount };
  });
}

export function sumScores(scores: readonly Score[]): Score {
  return {
    questionCount: sumBy(scores, (score) => score.questionCount),
    correctCount: sumBy(scores, (score) => score.correctCount),
  };
}

/** Returns the lowest `correctCount` that reaches `percent`. */
export function calculatePassMark(questionCount: number, percent: number): number {
  return Math.ceil((questionCount * percent) / 100);
}

function reachesPercent(score: Score, percent: number): boolean {
  return score.correctCount >= calculatePassMark(score.questionCount, percent);
}

function decideVerdict(scope: ExamScope, papers: readonly PaperGrade[]): ExamVerdict {
  if (!papers.every((paper) => paper.meetsMinimum)) return 'belowPaperMinimum';
  if (scope !== 'full') return 'meetsPaperMinimum';
  return reachesPercent(sumScores(papers), OVERALL_PASS_PERCENT) ? 'passed' : 'belowOverall';
}

export function gradeExam(
  result: Pick<ExamResult, 'scope' | 'subjectScores'>,
  subjects: readonly Subject[],
): ExamGrade {
  const papers = EXAM_PAPERS.map((paper) => {
    const subjectScores = subjects
      .filter((subject) => subject.paper === paper)
      .flatMap((subject) => result.subjectScores.filter((score) => score.subjectId === subject.id));
    const score = sumScores(subjectScores);
    return {
      ...score,
      paper,
      subjectScores,
      meetsMinimum: reachesPercent(score, PAPER_PASS_PERCENT),
    };
  }).filter((paper) => paper.questionCount > 0);
  return { ...sumScores(papers), papers, verdict: decideVerdict(result.scope, papers) };
}

export function isPassingVerdict(verdict: ExamVerdict): boolean {
  return verdict === 'passed' || verdict === 'meetsPaperMinimum';
}
