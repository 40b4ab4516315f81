import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderExam, renderMixedResult, startExam, submitExam } from '../../../test/examSteps';
import { answerQuestion } from '../../../test/practiceSteps';
import {
  advanceTime,
  changeAppState,
  killAndRestartApp,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { flushPromises, startRuntime } from '../../../test/startRuntime';
import { buildContentFiles, buildQuestion, buildQuestions } from '../../../test/testContent';
import { createTestServices } from '../../../test/testServices';

const MINUTE_MS = 60_000;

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

test('the screen stays awake only while the exam is displayed', async () => {
  let lockCount = 0;
  function keepScreenAwake() {
    lockCount += 1;
    return () => (lockCount -= 1);
  }
  await renderExam({ keepScreenAwake });
  expect(lockCount).toBe(1);
  await submitExam();
  expect(lockCount).toBe(0);
});

describe('two unfinished exams', () => {
  beforeEach(async () => {
    const services = await createTestServices();
    const { stores } = await startRuntime(services);
    stores.exam.getState().startExam('full');
    jest.advanceTimersByTime(MINUTE_MS);
    stores.exam.getState().startExam('foundations');
    await flushPromises();
    await renderApp({ services });
    await pressControl(/^Mock exam/);
  });

  const listTitles = () =>
    screen.getAllByText(/^Paused: /).flatMap((title) => title.props.children);

  test('are both listed, newest first', () => {
    expect(listTitles()).toEqual(['Paused: Foundations paper', 'Paused: Full exam']);
  });

  test('discarding one keeps the other', async () => {
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard exam' })[0]);
    await advanceTime();
    await pressControl('Discard');
    expect(listTitles()).toEqual(['Paused: Full exam']);
  });

  test('the older one can be resumed', async () => {
    fireEvent.press(screen.getAllByRole('button', { name: 'Resume exam' })[1]);
    await advanceTime();
    expect(screen.getByLabelText(/^Time left 2:4/)).toBeOnTheScreen();
  });
});
