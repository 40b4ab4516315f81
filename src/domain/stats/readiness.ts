import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { EXAM_PAPERS, type CardOutline, type ExamPaper, type Topic } from '../contentModels';
import { calculatePassMark, OVERALL_PASS_PERCENT, PAPER_PASS_PERCENT } from '../exam/examScoring';
import { fitKnowledgeModel, type Observation } from './knowledgeModel';
import { buildCardWeights, type StudyHistory, type Syllabus } from './studyHistory';

/** The unprimed first answers that an estimate needs. */
const MIN_ANSWER_COUNTS: Record<ExamPaper, number> = { foundations: 15, law: 10, technology: 20 };
/** The normal quantile of a central 80% range. */
const RANGE_Z_SCORE = 1.2816;
/** The standard deviation, as a share of the marks, of errors that more answers do not reduce. */
const MODEL_ERROR = 0.015;
/** The success rate that studying a topic is assumed to reach. */
const ATTAINABLE_RATE = 0.9;
/** Multiplies the priority of a paper at risk, because failing it fails the whole exam. */
const AT_RISK_PRIORITY = 2.5;

export interface ScoreEstimate {
  maxMarks: number;
  passMarks: number;
  expectedMarks: number;
  /** The bounds of the 80% range, inclusive. */
  lowMarks: number;
  highMarks: number;
}

export interface PaperEstimate extends ScoreEstimate {
  paper: ExamPaper;
  /** The further first answers that the estimate needs. It is not shown unless this is 0. */
  missingAnswerCount: number;
  /** The range reaches below the paper's minimum. */
  isAtRisk: boolean;
}

export interface TopicGain {
  topic: Topic;
  /** The marks that studying the topic would add. */
  marks: number;
  isPaperAtRisk: boolean;
}

export interface Readiness {
  /** Null until every paper has enough answers. */
  overall: ScoreEstimate | null;
  papers: readonly PaperEstimate[];
  /** The topics that would add marks, most valuable first. */
  topicGains: readonly TopicGain[];
  /** The card's expected marks, raised if its paper is at risk. */
  getCardPriority(card: CardOutline): number;
}

/** A history, with the estimate that was made from it. */
export interface Assessment {
  history: StudyHistory;
  readiness: Readiness;
}

interface CardEstimate {
  card: CardOutline;
  marks: number;
  rate: number;
}

function estimateScore(
  estimates: readonly CardEstimate[],
  evidence: readonly Observation[],
  maxMarks: number,
  passPercent: number,
): ScoreEstimate {
  const mean = sumBy(estimates, ({ marks, rate }) => marks * rate);
  const answerVariance = (mean / maxMarks) * (1 - mean / maxMarks);
  const evidenceWeight = sumBy(evidence, ({ weight }) => weight);
  const rateVariance = answerVariance / (evidenceWeight + 1) + MODEL_ERROR ** 2;
  const deviation = Math.sqrt(maxMarks * answerVariance + maxMarks ** 2 * rateVariance);
  // An inclusive range of whole marks covers half a mark more at each end.
  const margin = Math.max(0, RANGE_Z_SCORE * deviation - 0.5);
  const roundMarks = (marks: number) => clamp(Math.round(marks), 0, maxMarks);
  return {
    maxMarks,
    passMarks: calculatePassMark(maxMarks, passPercent),
    expectedMarks: roundMarks(mean),
    lowMarks: roundMarks(mean - margin),
    highMarks: roundMarks(mean + margin),
  };
}

export function estimateReadiness(syllabus: Syllabus, history: StudyHistory): Readiness {
  const { subjects, cards, topics } = syllabus;
  const model = fitKnowledgeModel(syllabus, history);
  const getMarks = buildCardWeights(syllabus);
  const estimates = cards.map((card) => ({
    card,
    marks: getMarks(card),
    rate: model.estimateRate(card),
  }));
  const evidence = model.observations.filter(({ exposure }) => exposure !== 'primed');

  const atRiskSubjectIds = new Set<string>();
  const papers = EXAM_PAPERS.map((paper): PaperEstimate => {
    const paperSubjects = subjects.filter((subject) => subject.paper === paper);
    const subjectIds = new Set(paperSubjects.map(({ id }) => id));
    const isInPaper = ({ card }: { card: CardOutline }) => subjectIds.has(card.subjectId);
    const paperEvidence = evidence.filter(isInPaper);
    const score = estimateScore(
      estimates.filter(isInPaper),
      paperEvidence,
      sumBy(paperSubjects, (subject) => subject.examQuestionCount),
      PAPER_PASS_PERCENT,
    );
    const missingAnswerCount = Math.max(0, MIN_ANSWER_COUNTS[paper] - paperEvidence.length);
    const isAtRisk = missingAnswerCount === 0 && score.lowMarks < score.passMarks;
    if (isAtRisk) subjectIds.forEach((id) => atRiskSubjectIds.add(id));
    return { ...score, paper, missingAnswerCount, isAtRisk };
  });

  const estimatesByTopic = groupBy(estimates, ({ card }) => card.topicId);
  const topicGains = topics.map((topic) => ({
    topic,
    marks: sumBy(estimatesByTopic[topic.id], ({ marks, rate }) => marks * (ATTAINABLE_RATE - rate)),
    isPaperAtRisk: atRiskSubjectIds.has(topic.subjectId),
  }));
  const getRiskFactor = (subjectId: string) =>
    atRiskSubjectIds.has(subjectId) ? AT_RISK_PRIORITY : 1;
  const maxMarks = sumBy(papers, (paper) => paper.maxMarks);

  return {
    overall: papers.every((paper) => paper.missingAnswerCount === 0)
      ? estimateScore(estimates, evidence, maxMarks, OVERALL_PASS_PERCENT)
      : null,
    papers,
    topicGains: sortBy(
      topicGains.filter(({ marks }) => marks > 0),
      ({ topic, marks }) => -marks * getRiskFactor(topic.subjectId),
    ),
    getCardPriority: (card) => getMarks(card) * getRiskFactor(card.subjectId),
  };
}
