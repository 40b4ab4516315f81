import { act, screen } from '@testing-library/react-native';
import { answerQuestion } from '../../../test/practiceSteps';
import {
  advanceTime,
  changeAppState,
  killAndRestartApp,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { buildContentFiles, buildQuestion, buildQuestions } from '../../../test/testContent';

const MINUTE_MS = 60_000;

/** The test content has three questions, all in the 60-minute foundations paper. */
async function startExam() {
  await pressControl(/^Foundations paper, 75 questions/, 'radio');
  await pressControl('Start exam');
}

async function renderExam(options = {}) {
  const services = await renderApp(options);
  await pressControl(/^Mock exam/);
  await startExam();
  return services;
}

async function submitExam() {
  await pressControl('Overview');
  await pressControl('Submit exam');
  await pressControl('Submit');
}

/** Answers question 1 correctly and question 2 wrongly, and leaves question 3 blank. */
async function renderMixedResult() {
  const services = await renderExam();
  await answerQuestion(true);
  await pressControl('Next');
  await answerQuestion(false);
  await submitExam();
  return services;
}

/** Runs the timers of `durationMs` without rendering between them. */
async function skipTime(durationMs) {
  await act(async () => jest.advanceTimersByTime(durationMs));
  await advanceTime();
}

test('an answer gives no feedback and is not yet an attempt', async () => {
  const { databaseFile } = await renderExam();
  await answerQuestion(false);
  expect(screen.queryByText('Explanation 1.')).toBeNull();
  expect(screen.queryByLabelText(/correct answer/)).toBeNull();
  expect(databaseFile.queryRows('SELECT * FROM attempts')).toEqual([]);
});

test('only the last choice of a question is submitted', async () => {
  const { databaseFile } = await renderExam();
  await answerQuestion(false);
  await answerQuestion(true);
  await submitExam();
  expect(databaseFile.queryRows('SELECT correct FROM attempts')).toEqual([{ correct: 1 }]);
});

test('the overview shows answered, flagged and blank questions', async () => {
  await renderExam();
  await answerQuestion(true);
  await pressControl('Next');
  await pressControl('Flag this question');
  await pressControl('Overview');
  expect(
    screen
      .getAllByRole('button', { name: /^Question \d/ })
      .map((cell) => cell.props.accessibilityLabel),
  ).toEqual([
    'Question 1, answered',
    'Question 2, blank, flagged, current question',
    'Question 3, blank',
  ]);
});

test('a cell of the overview opens its question', async () => {
  await renderExam();
  await pressControl('Overview');
  await pressControl('Question 3, blank');
  expect(screen.getByText('Stem 3?')).toBeOnTheScreen();
});

test('the countdown pauses in the background', async () => {
  await renderExam();
  await skipTime(10 * MINUTE_MS);
  await changeAppState('background');
  await skipTime(120 * MINUTE_MS);
  await changeAppState('active');
  expect(screen.getByLabelText(/^Time left (50:00|49:5\d)$/)).toBeOnTheScreen();
});

test('the countdown pauses after leaving', async () => {
  await renderExam();
  await pressControl('Leave session');
  await skipTime(120 * MINUTE_MS);
  await pressControl('Resume exam');
  expect(screen.getByLabelText(/^Time left (1:00:00|59:5\d)$/)).toBeOnTheScreen();
});

test('the exam is submitted when the countdown reaches zero', async () => {
  await renderExam();
  await answerQuestion(true);
  await skipTime(60 * MINUTE_MS);
  expect(screen.getByLabelText('1 of 3 correct')).toBeOnTheScreen();
});

test('answers, flags and the time left survive an app kill', async () => {
  const services = await renderExam();
  await answerQuestion(true);
  await pressControl('Flag this question');
  await skipTime(20 * MINUTE_MS);
  await advanceTime(10_000);
  await killAndRestartApp(services);
  await pressControl('Mock exam, In progress');
  expect(screen.getByLabelText('Answered: 1/3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Flagged: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Time left: 39:\d\d$/)).toBeOnTheScreen();
});

test('after an app kill the exam resumes where it was left', async () => {
  const services = await renderExam();
  await pressControl('Next');
  await killAndRestartApp(services);
  await pressControl(/^Mock exam/);
  await pressControl('Resume exam');
  expect(screen.getByText('Stem 2?')).toBeOnTheScreen();
});

test('submission files the wrong answer once, and not the blank question', async () => {
  const { databaseFile } = await renderMixedResult();
  expect(databaseFile.queryRows('SELECT questionId, wrongCount FROM wrongItems')).toEqual([
    { questionId: 'q-dm-0002', wrongCount: 1 },
  ]);
});

test('the result gives the verdict as an estimate', async () => {
  await renderMixedResult();
  expect(screen.getByText('Not a pass yet')).toBeOnTheScreen();
  expect(screen.getByText('An estimate, not an official result')).toBeOnTheScreen();
});

test('the result lists every question with its outcome', async () => {
  await renderMixedResult();
  expect(screen.getAllByText(/^Question \d ·/).map((text) => text.props.children)).toEqual([
    'Question 1 · Correct',
    'Question 2 · Wrong',
    'Question 3 · Left blank',
  ]);
});

test('an earlier result keeps its score after a content update removes its questions', async () => {
  const services = await renderMixedResult();
  services.readContentFile = buildContentFiles({ questions: [buildQuestion(9)] });
  await killAndRestartApp(services);
  await pressControl('Mock exam, Last 33.3%');
  await pressControl(/^Foundations paper, 11 Jan 2027, 33.3%/);
  expect(screen.getByLabelText('1 of 3 correct')).toBeOnTheScreen();
});

test('the next exam starts with questions that the last one did not show', async () => {
  await renderExam({ content: { questions: buildQuestions(36) } });
  await submitExam();
  await pressControl('Back to mock exams');
  await startExam();
  expect(screen.getByText('Stem 36?')).toBeOnTheScreen();
});

test('discarding an exam deletes its session', async () => {
  const { databaseFile } = await renderExam();
  await answerQuestion(true);
  await pressControl('Leave session');
  await pressControl('Discard exam');
  await pressControl('Discard');
  expect(databaseFile.queryRows('SELECT * FROM sessions')).toEqual([]);
});

describe('scenario 19: reopening Mock exam while the disk is full', () => {
  async function reopenMockExam() {
    await pressControl('Back');
    await pressControl(/^Mock exam/);
  }

  test('still offers an exam whose start was not saved', async () => {
    const { databaseFile } = await renderApp();
    await pressControl(/^Mock exam/);
    databaseFile.fillDisk();
    await startExam();
    await pressControl('Leave session');
    await reopenMockExam();
    expect(screen.getByText('Resume exam')).toBeOnTheScreen();
  });

  test('does not offer an exam whose discard was not saved', async () => {
    const { databaseFile } = await renderExam();
    await pressControl('Leave session');
    databaseFile.fillDisk();
    await pressControl('Discard exam');
    await pressControl('Discard');
    await reopenMockExam();
    expect(screen.getByText('Start exam')).toBeOnTheScreen();
  });
});

test('the result explains a submission at the deadline', async () => {
  await renderExam();
  await skipTime(60 * MINUTE_MS);
  expect(screen.getByText(/^Time ran out/)).toBeOnTheScreen();
});

describe('a paper without a miss', () => {
  beforeEach(async () => {
    await renderExam({ content: { questions: buildQuestions(1) } });
    await answerQuestion(true);
    await submitExam();
  });

  test('names 40% as the minimum, not as its score', () => {
    expect(screen.getByText(/^This paper meets the 40% minimum/)).toBeOnTheScreen();
  });

  test('says so under "Missed only"', async () => {
    await pressControl('Missed only', 'radio');
    expect(screen.getByText('You missed nothing in this exam.')).toBeOnTheScreen();
  });
});
