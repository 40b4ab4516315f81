import { press } from './renderApp';

export async function startSubjectSession() {
  await press(/^Dental Materials/);
  await press(/^Start/);
}

/** Answers a question made by `buildQuestion`. */
export function answerQuestion(isCorrect) {
  return press(isCorrect ? '2. Right' : '1. Wrong', 'radio');
}

/** Answers the remaining questions of the session and opens its result. */
export async function answerRemainingQuestions(results) {
  for (const [index, isCorrect] of results.entries()) {
    await answerQuestion(isCorrect);
    await press(index === results.length - 1 ? 'See results' : 'Next');
  }
}
