import { screen } from '@testing-library/react-native';
import {
  answerQuestion,
  answerRemainingQuestions,
  startSubjectSession,
} from '../../../test/practiceSteps';
import {
  advanceTime,
  changeAppState,
  killAndRestartApp,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { createServicesWithHistory } from '../../../test/seedHistory';
import { buildContentFiles, buildQuestion, buildQuestions } from '../../../test/testContent';

async function leaveAfterOneAnswer() {
  await startSubjectSession();
  await answerQuestion(true);
  await pressControl('Leave session');
}

test('shows a dash as the accuracy of a subject without attempts', async () => {
  await renderApp();
  expect(screen.getByLabelText('Dental Materials, 0 of 3 answered, accuracy –')).toBeOnTheScreen();
});

test("shows the accuracy, today's count and the streak after a session", async () => {
  await renderApp();
  await startSubjectSession();
  await answerRemainingQuestions([true, true, false]);
  await pressControl('Back to home');
  expect(
    screen.getByLabelText('Dental Materials, 3 of 3 answered, accuracy 66.7%'),
  ).toBeOnTheScreen();
  expect(screen.getByText('3 answered today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Study streak: 1 day')).toBeOnTheScreen();
});

test("today's count restarts when the app returns to the foreground on the next day", async () => {
  await renderApp({
    services: await createServicesWithHistory({ '2027-01-11': { 'q-dm-0001': true } }),
  });
  await changeAppState('background');
  jest.setSystemTime(new Date('2027-01-12T08:00'));
  await changeAppState('active');
  expect(screen.getByText('Nothing answered yet today')).toBeOnTheScreen();
});

test.each([
  ['10', 10],
  ['20', 20],
  ['50', 30],
  ['All', 30],
])('length %s of a pool of 30 starts %i questions', async (length, expected) => {
  await renderApp({ content: { questions: buildQuestions(30) } });
  await pressControl('Random all');
  await pressControl(length, 'radio');
  await pressControl(`Start ${expected} questions`);
  expect(screen.getByText(`1/${expected}`)).toBeOnTheScreen();
});

test('remembers the session length across restarts', async () => {
  const services = await renderApp();
  await pressControl('Random all');
  await pressControl('50', 'radio');
  await killAndRestartApp(services);
  await pressControl('Random all');
  expect(screen.getByRole('radio', { name: '50' })).toBeChecked();
});

test('Resume opens the question where the session was left', async () => {
  await renderApp();
  await leaveAfterOneAnswer();
  await pressControl('Resume');
  expect(screen.getByText('Explanation 1.')).toBeOnTheScreen();
});

test('a dismissed session is not offered after a restart', async () => {
  const services = await renderApp();
  await leaveAfterOneAnswer();
  await pressControl('Dismiss unfinished session');
  await killAndRestartApp(services);
  expect(screen.queryByText('Resume')).toBeNull();
});

test('the time taken excludes the hours between leaving and resuming', async () => {
  const services = await renderApp();
  await startSubjectSession();
  await advanceTime(60_000);
  await answerQuestion(true);
  await pressControl('Next');
  await pressControl('Leave session');
  jest.setSystemTime(new Date('2027-01-12T02:00'));
  await killAndRestartApp(services);
  await pressControl('Resume');
  await answerRemainingQuestions([true, true]);
  expect(screen.getByLabelText(/^Time: 1:0\d$/)).toBeOnTheScreen();
});

test('the time taken excludes time in the background', async () => {
  await renderApp();
  await startSubjectSession();
  await changeAppState('background');
  jest.setSystemTime(new Date('2027-01-11T15:00'));
  await changeAppState('active');
  await answerRemainingQuestions([true, true, true]);
  expect(screen.getByLabelText(/^Time: 0:0\d$/)).toBeOnTheScreen();
});

test('Resume skips a question that a content update removed', async () => {
  const services = await renderApp();
  await leaveAfterOneAnswer();
  services.readContentFile = buildContentFiles({ questions: [buildQuestion(1), buildQuestion(3)] });
  await killAndRestartApp(services);
  await pressControl('Resume');
  await pressControl('Next');
  expect(screen.getByText('Stem 3?')).toBeOnTheScreen();
});

test('Resume is not offered when a content update removed every unanswered question', async () => {
  const services = await renderApp();
  await leaveAfterOneAnswer();
  services.readContentFile = buildContentFiles({ questions: [buildQuestion(1)] });
  await killAndRestartApp(services);
  expect(screen.queryByText('Resume')).toBeNull();
});

async function restartAfterLastAnswer() {
  const services = await renderApp({ content: { questions: buildQuestions(1) } });
  await startSubjectSession();
  await answerQuestion(true);
  await killAndRestartApp(services);
}

test('a result that was never shown is offered after a restart', async () => {
  await restartAfterLastAnswer();
  await pressControl('See results');
  expect(screen.getByLabelText('1 of 1 correct')).toBeOnTheScreen();
});

test('a result is no longer offered once it has been shown', async () => {
  await restartAfterLastAnswer();
  await pressControl('See results');
  await pressControl('Back to home');
  expect(screen.queryByText('Your result is ready')).toBeNull();
});
