import { subDays } from 'date-fns/subDays';
import { startOfDay } from 'date-fns/startOfDay';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { SUBJECT_IDS, type QuestionOutline } from '../../src/domain/contentModels';
import { toLocalDate } from '../../src/domain/localDate';
import { sampleWithoutRepetition } from '../../src/domain/sampling';
import type { Attempt, Session } from '../../src/domain/studyModels';
import { pickElement, type SampleContext } from './sampleContext';

const ANSWER_DURATION_MS = 27_000;
const EXAM_TIME_LIMIT_MS = 165 * 60_000;
const SESSION_LENGTH = 20;
const UNFINISHED_SESSION_ANSWER_COUNT = 7;

interface SessionPlan extends Pick<Session, 'mode' | 'subjectId'> {
  questions: QuestionOutline[];
  answeredCount: number;
}

function planExam({ content, random }: SampleContext): SessionPlan {
  const questions = content.subjects.flatMap(({ id, examQuestionCount }) => {
    const pool = content.listSubjectQuestions(id).filter(({ type }) => type === 'mcq');
    return sampleWithoutRepetition(pool, examQuestionCount, random);
  });
  return { mode: 'exam', subjectId: null, questions, answeredCount: questions.length };
}

function planPractice({ content, random }: SampleContext, length: number): SessionPlan {
  const subjectId = random() < 0.5 ? null : pickElement(content.questions, random).subjectId;
  const pool = subjectId ? content.listSubjectQuestions(subjectId) : content.questions;
  const questions = sampleWithoutRepetition(pool, length, random);
  const mode = subjectId ? 'subject' : 'random';
  return { mode, subjectId, questions, answeredCount: questions.length };
}

/** Returns the sessions of each day, oldest day first. Today's last session is unfinished. */
function planDays(context: SampleContext): SessionPlan[][] {
  const { dayCount, attemptCount, examCount } = context.size;
  const days = Array.from({ length: dayCount }, (): SessionPlan[] => []);
  for (let examIndex = 0; examIndex < examCount; examIndex += 1) {
    days[Math.floor(((examIndex + 0.5) * dayCount) / examCount)]?.push(planExam(context));
  }
  const examAttemptCount = sumBy(days.flat(), (plan) => plan.answeredCount);
  let remainingCount = attemptCount - examAttemptCount - UNFINISHED_SESSION_ANSWER_COUNT;
  days.forEach((plans, dayIndex) => {
    let dailyCount = Math.round(remainingCount / (dayCount - dayIndex));
    remainingCount -= dailyCount;
    while (dailyCount > 0) {
      const plan = planPractice(context, Math.min(dailyCount, SESSION_LENGTH));
      plans.push(plan);
      dailyCount -= plan.answeredCount;
    }
  });
  const unfinishedPlan = planPractice(context, SESSION_LENGTH);
  days.at(-1)?.push({ ...unfinishedPlan, answeredCount: UNFINISHED_SESSION_ANSWER_COUNT });
  return days;
}

/** Accuracy differs between subjects, and rises as `progress` goes from 0 to 1. */
function drawChoice(
  { random }: SampleContext,
  question: QuestionOutline,
  progress: number,
): number {
  const subjectOffset = ((SUBJECT_IDS.indexOf(question.subjectId) * 7) % 10) * 0.025;
  if (random() < 0.42 + subjectOffset + 0.25 * progress) return question.answer;
  const choiceCount = question.type === 'ox' ? 2 : 5;
  return (question.answer + 1 + Math.floor(random() * (choiceCount - 1))) % choiceCount;
}

function addExamResult({ tables }: SampleContext, sessionId: string, attempts: Attempt[]) {
  tables.exams.push({ sessionId, scope: 'full', timeLimitMs: EXAM_TIME_LIMIT_MS });
  for (const [subjectId, answers] of Object.entries(groupBy(attempts, 'subjectId'))) {
    const correctCount = answers.filter(({ correct }) => correct).length;
    tables.examScores.push({ sessionId, subjectId, questionCount: answers.length, correctCount });
  }
}

interface SessionTiming {
  startedAt: number;
  endedAt: number;
  progress: number;
}

function addSession(context: SampleContext, plan: SessionPlan, timing: SessionTiming): Attempt[] {
  const { mode, subjectId, questions, answeredCount } = plan;
  const { startedAt, endedAt, progress } = timing;
  const sessionId = context.createId();
  const localDate = toLocalDate(endedAt);
  const attempts = questions.slice(0, answeredCount).map((question, index): Attempt => {
    const chosen = drawChoice(context, question, progress);
    const elapsedMs = Math.floor(((index + 1) / answeredCount) * (endedAt - startedAt));
    return {
      id: context.createId(),
      sessionId,
      questionId: question.id,
      subjectId: question.subjectId,
      chosen,
      correct: chosen === question.answer,
      isGuessed: false,
      answeredAt: mode === 'exam' ? endedAt : startedAt + elapsedMs,
      localDate,
    };
  });
  context.tables.sessions.push({
    id: sessionId,
    mode,
    subjectId,
    folderId: null,
    startedAt,
    finishedAt: answeredCount === questions.length ? endedAt : null,
    correctCount: attempts.filter(({ correct }) => correct).length,
    activeMs: answeredCount * ANSWER_DURATION_MS,
    isDismissed: 0,
    currentQuestionId: null,
    resumeOrder: answeredCount === questions.length ? null : 1,
    questionIds: JSON.stringify(questions.map(({ id }) => id)),
  });
  if (mode === 'exam') addExamResult(context, sessionId, attempts);
  return attempts;
}

/** Adds the sessions and exam results, and returns their attempts in chronological order. */
export function addSessions(context: SampleContext): Attempt[] {
  const { now, size } = context;
  return planDays(context).flatMap((plans, dayIndex) => {
    // A day's sessions divide the period between midnight and the current time of day.
    const dayEnd = subDays(now, size.dayCount - 1 - dayIndex).getTime();
    const dayStart = startOfDay(dayEnd).getTime();
    const sessionMs = Math.floor((dayEnd - dayStart) / plans.length);
    return plans.flatMap((plan, planIndex) =>
      addSession(context, plan, {
        startedAt: dayStart + planIndex * sessionMs,
        endedAt: dayStart + (planIndex + 1) * sessionMs,
        progress: (dayIndex + 1) / size.dayCount,
      }),
    );
  });
}
