import { pressControl } from './renderApp';

export async function startSubjectSession() {
  await pressControl(/^Dental Materials/);
  await pressControl(/^Start/);
}

/** Answers a question made by `buildQuestion`. */
export function answerQuestion(isCorrect) {
  return pressControl(isCorrect ? '2. Right' : '1. Wrong', 'radio');
}

/** Answers the remaining questions of the session and opens its result. */
export async function answerRemainingQuestions(results) {
  for (const [index, isCorrect] of results.entries()) {
    await answerQuestion(isCorrect);
    await pressControl(index === results.length - 1 ? 'See results' : 'Next');
  }
}
