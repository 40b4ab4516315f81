// Estimates the chance of answering a new five-choice question on each card. Only first attempts at
// five-choice questions are evidence, so a memorized question or an O/X guess changes nothing.
import clamp from 'lodash/clamp';
import type { CardOutline } from '../contentModels';
import type { SessionMode } from '../studyModels';
import type { StudyHistory, Syllabus } from './studyHistory';

/**
 * What preceded a question on its card: the outcome of the latest first attempt, with '…Again' if
 * there were several. 'primed' is study within PRIMING_MS, and is temporary.
 */
export type Exposure = 'none' | 'missed' | 'known' | 'missedAgain' | 'knownAgain' | 'primed';

const PRIMING_MS = 8 * 3_600_000;
/** These sessions follow the reading of their cards. */
const PRIMED_MODES: readonly SessionMode[] = ['concept', 'planLearn', 'planFrequent'];
/** The number of later first attempts after which one counts half, as the candidate improves. */
const HALF_LIFE_ANSWER_COUNT = 500;
const PRIOR_RATES: Record<Exposure, number> = {
  none: 0.5,
  missed: 0.58,
  known: 0.7,
  missedAgain: 0.66,
  knownAgain: 0.78,
  primed: 0.65,
};
/** The number of answers at which a group's own accuracy counts as much as its parent's. */
const PRIOR_ANSWER_COUNTS = { overall: 4, exposure: 10, subject: 20, topic: 25 };
const FITTING_PASS_COUNT = 4;
const MIN_RATE = 0.2;
const MAX_RATE = 0.97;

export interface Observation {
  card: CardOutline;
  exposure: Exposure;
  isKnown: boolean;
  weight: number;
}

export interface KnowledgeModel {
  observations: readonly Observation[];
  estimateRate(card: CardOutline): number;
}

function collectObservations(syllabus: Syllabus, { questions, cardReadTimes }: StudyHistory) {
  const histories = [...questions.values()].filter(({ question }) => question.type === 'mcq');
  const latestByCard = new Map<string, { exposure: Exposure; answeredAt: number }>();
  const observations: Observation[] = [];
  histories.forEach(({ question, firstAnsweredAt, firstSessionMode, isFirstKnown }, index) => {
    const card = syllabus.findCard(question.conceptId);
    if (!card) return;
    const latest = latestByCard.get(card.id);
    const isRecent = (time = -Infinity) =>
      time <= firstAnsweredAt && firstAnsweredAt - time < PRIMING_MS;
    // An exam gives no feedback, so its earlier questions prime nothing.
    const isPrimed =
      firstSessionMode !== 'exam' &&
      (PRIMED_MODES.includes(firstSessionMode) ||
        isRecent(latest?.answeredAt) ||
        isRecent(cardReadTimes[card.id]));
    observations.push({
      card,
      exposure: isPrimed ? 'primed' : (latest?.exposure ?? 'none'),
      isKnown: isFirstKnown,
      weight: 0.5 ** ((histories.length - 1 - index) / HALF_LIFE_ANSWER_COUNT),
    });
    const outcome = isFirstKnown ? 'known' : 'missed';
    const exposure = latest ? (`${outcome}Again` as const) : outcome;
    latestByCard.set(card.id, { exposure, answeredAt: firstAnsweredAt });
  });
  return { observations, latestByCard };
}

type Factor = keyof typeof PRIOR_ANSWER_COUNTS;
type Case = Pick<Observation, 'card' | 'exposure'>;

const GROUP_KEYS: Record<Factor, (observation: Case) => string> = {
  overall: () => '',
  exposure: ({ exposure }) => exposure,
  subject: ({ card }) => card.subjectId,
  topic: ({ card }) => card.topicId,
};
const FACTORS = Object.keys(GROUP_KEYS) as Factor[];

interface Group {
  offset: number;
  weight: number;
  members: { weight: number; residual: number }[];
}

/** Ridge regression by coordinate descent. Returns a function that sums the offsets of a case. */
function fitOffsets(observations: readonly Observation[]): (target: Case) => number {
  const factors = FACTORS.map((name) => ({ name, groups: new Map<string, Group>() }));
  for (const observation of observations) {
    const { weight, isKnown, exposure } = observation;
    const member = { weight, residual: Number(isKnown) - PRIOR_RATES[exposure] };
    for (const { name, groups } of factors) {
      const key = GROUP_KEYS[name](observation);
      const group = groups.get(key) ?? { offset: 0, weight: 0, members: [] };
      group.weight += weight;
      group.members.push(member);
      groups.set(key, group);
    }
  }
  for (let pass = 0; pass < FITTING_PASS_COUNT; pass += 1) {
    for (const { name, groups } of factors) {
      for (const group of groups.values()) {
        let sum = group.offset * group.weight;
        for (const { weight, residual } of group.members) sum += weight * residual;
        const change = sum / (group.weight + PRIOR_ANSWER_COUNTS[name]) - group.offset;
        group.offset += change;
        for (const member of group.members) member.residual -= change;
      }
    }
  }
  return (target) =>
    factors.reduce(
      (sum, { name, groups }) => sum + (groups.get(GROUP_KEYS[name](target))?.offset ?? 0),
      0,
    );
}

export function fitKnowledgeModel(syllabus: Syllabus, history: StudyHistory): KnowledgeModel {
  const { observations, latestByCard } = collectObservations(syllabus, history);
  const sumOffsets = fitOffsets(observations);
  return {
    observations,
    estimateRate(card) {
      const exposure = latestByCard.get(card.id)?.exposure ?? 'none';
      return clamp(PRIOR_RATES[exposure] + sumOffsets({ card, exposure }), MIN_RATE, MAX_RATE);
    },
  };
}
