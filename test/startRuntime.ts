import { toLocalDate } from '../src/domain/localDate';
import { buildProgressQuery } from '../src/stores/practice/progressQuery';
import { createStartupStore } from '../src/stores/startupStore';

/** Resolves after every pending promise callback, and so after all queued database work. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts the stores on `services` without rendering. */
export async function startRuntime(services) {
  const startupStore = createStartupStore(services);
  await startupStore.getState().startApp();
  await flushPromises();
  const { startup } = startupStore.getState();
  if (startup.status !== 'ready') throw new Error(`Start-up failed: ${startup.detail}`);
  return startup.runtime;
}

/** Starts a session over `answers` (question ID → whether to answer correctly) and completes it. */
export async function completeSession({ stores, content }, answers, request = {}) {
  const { startSession, showQuestion, answerQuestion } = stores.session.getState();
  const questions = content.listAvailableQuestions(Object.keys(answers));
  const sessionId = startSession({ mode: 'random', questions, ...request });
  questions.forEach((question, index) => {
    const wrongIndex = question.answer === 0 ? 1 : 0;
    showQuestion(sessionId, index);
    answerQuestion(sessionId, answers[question.id] ? question.answer : wrongIndex);
  });
  await flushPromises();
  return sessionId;
}

export async function readProgress(runtime) {
  await flushPromises();
  const { examDate } = runtime.stores.preference.getState().preferences;
  const query = buildProgressQuery(runtime, toLocalDate(Date.now()), examDate);
  return runtime.queryClient.fetchQuery(query);
}
