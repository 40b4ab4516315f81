import { completeSession, startRuntime } from '../../../test/startRuntime';
import { createTestServices, START_TIME } from '../../../test/testServices';
import { FAILED_LAW_ANSWERS, syllabus, SYLLABUS_CONTENT } from '../../../test/testSyllabus';
import { selectLevelCheckQuestions } from '../../domain/stats/levelCheck';
import { buildReadinessQuery } from './readinessQuery';

const MOCK_ANSWERS = Object.fromEntries(
  FAILED_LAW_ANSWERS.map(({ question, isKnown }) => [question.id, isKnown]),
);

const answerCorrectly = (questions) => Object.fromEntries(questions.map(({ id }) => [id, true]));

async function startWithAnswers(answers, request = {}) {
  const runtime = await startRuntime(await createTestServices({ content: SYLLABUS_CONTENT }));
  await completeSession(runtime, answers, request);
  jest.setSystemTime(START_TIME.getTime() + 2 * 86_400_000);
  return runtime;
}

function readAssessment(runtime) {
  return runtime.queryClient.fetchQuery({ ...buildReadinessQuery(runtime), staleTime: 0 });
}

const readReadiness = async (runtime) => (await readAssessment(runtime)).readiness;

test('after 3 of 20 in law, that paper alone is at risk and its topics come first', async () => {
  const { papers, topicGains } = await readReadiness(await startWithAnswers(MOCK_ANSWERS));
  expect(papers.filter(({ isAtRisk }) => isAtRisk).map(({ paper }) => paper)).toEqual(['law']);
  expect(topicGains[0].topic.subjectId).toBe('medical-law');
});

test.each([
  ['repeating questions', FAILED_LAW_ANSWERS.map(({ question }) => question)],
  ['O/X answers', syllabus.questions.filter(({ type }) => type === 'ox').slice(0, 100)],
])('%s cannot change the estimate', async (_, questions) => {
  const runtime = await startWithAnswers(MOCK_ANSWERS);
  const { overall, papers } = await readReadiness(runtime);
  await completeSession(runtime, answerCorrectly(questions));
  expect(await readReadiness(runtime)).toMatchObject({ overall, papers });
});

test('guessed answers are not knowledge', async () => {
  const runtime = await startWithAnswers(MOCK_ANSWERS);
  expect((await readReadiness(runtime)).overall.lowMarks).toBeGreaterThan(123);
  runtime.services.databaseFile.execute('UPDATE attempts SET isGuessed = correct');
  expect((await readReadiness(runtime)).overall.highMarks).toBeLessThan(60);
});

test('answers straight after reading the cards give no estimate', async () => {
  const runtime = await startWithAnswers(MOCK_ANSWERS, { mode: 'planLearn' });
  expect((await readReadiness(runtime)).overall).toBeNull();
});

test('the level check supplies the answers that an estimate needs', async () => {
  const runtime = await startWithAnswers({ [syllabus.questions[0].id]: true });
  const { history, readiness } = await readAssessment(runtime);
  const questions = selectLevelCheckQuestions(syllabus, history, readiness);
  await completeSession(runtime, answerCorrectly(questions));
  expect(questions).toHaveLength(44);
  expect((await readReadiness(runtime)).overall).not.toBeNull();
});
