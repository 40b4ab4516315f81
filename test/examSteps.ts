import { answerQuestion } from './practiceSteps';
import { pressControl, renderApp } from './renderApp';

/** The test content has three questions, all in the 60-minute foundations paper. */
export async function startExam(scopeLabel = /^Foundations paper, 75 questions/) {
  await pressControl(scopeLabel, 'radio');
  await pressControl('Start exam');
}

export async function renderExam({ scopeLabel = undefined, ...options } = {}) {
  const services = await renderApp(options);
  await pressControl(/^Mock exam/);
  await startExam(scopeLabel);
  return services;
}

export async function submitExam() {
  await pressControl('Overview');
  await pressControl('Submit exam');
  await pressControl('Submit');
}

/** Answers question 1 correctly, answers question 2 wrongly and flags it, and leaves 3 blank. */
export async function renderMixedResult(options = {}) {
  const services = await renderExam(options);
  await answerQuestion(true);
  await pressControl('Next');
  await answerQuestion(false);
  await pressControl('Flag this question');
  await submitExam();
  return services;
}
