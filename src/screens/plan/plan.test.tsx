import { screen } from '@testing-library/react-native';
import { answerQuestion, answerRemainingQuestions } from '../../../test/practiceSteps';
import {
  changeAppState,
  killAndRestartApp,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { createServicesWithHistory } from '../../../test/seedHistory';
import { flushPromises, startRuntime } from '../../../test/startRuntime';
import { buildCard, buildQuestion } from '../../../test/testContent';
import { createTestServices, START_TIME } from '../../../test/testServices';

const content = {
  cards: [1, 2, 3].map((number) => buildCard({ id: `c-dm-000${number}`, title: `Card ${number}` })),
  questions: [1, 2, 3].map((number) => buildQuestion(number, { conceptId: `c-dm-000${number}` })),
};

/** Today's plan is a review of question 1, then cards 2 and 3 with their questions. */
async function renderWithOneReview(examDate = null) {
  const history = { '2027-01-10': { 'q-dm-0001': false } };
  const services = await createServicesWithHistory(history, { content });
  await services.preferenceStorage.setItem('examDate', JSON.stringify(examDate));
  return renderApp({ services });
}

async function finishReview() {
  await pressControl('Study now');
  await answerRemainingQuestions([true]);
}

describe('first launch', () => {
  test('stores the exam date, and keeps it through a change of language', async () => {
    await renderApp({ hasOnboarding: true });
    await pressControl('Exam date, Choose a date');
    await pressControl('Next month');
    await pressControl('10 February 2027', 'radio');
    await pressControl('한국어', 'radio');
    await pressControl('시작하기');
    expect(screen.getByText('시험까지 30일')).toBeOnTheScreen();
  });

  test('is shown again after a restart until it is skipped', async () => {
    const services = await renderApp({ hasOnboarding: true });
    await killAndRestartApp(services);
    await pressControl('Skip');
    await killAndRestartApp(services);
    expect(screen.getByText("Today's plan")).toBeOnTheScreen();
  });

  test('is not shown after an upgrade', async () => {
    const services = await createTestServices({ hasOnboarding: true });
    await services.preferenceStorage.setItem('lastSeenContentVersion', '"test-1"');
    await renderApp({ services });
    expect(screen.getByText("Today's plan")).toBeOnTheScreen();
  });
});

test('a past exam date asks for a new one', async () => {
  await renderWithOneReview('2027-01-10');
  await pressControl(/^Your exam date has passed/);
  expect(screen.getByRole('radio', { name: '10 January 2027' })).toBeDisabled();
  await pressControl('31 January 2027', 'radio');
  expect(screen.getByText('20 days to go')).toBeOnTheScreen();
});

test('the main button leads through every step of the day', async () => {
  await renderWithOneReview();
  await finishReview();
  await pressControl('Next: New cards');
  await pressControl('Next card');
  await pressControl('Answer the questions');
  await answerRemainingQuestions([true, false]);
  await pressControl('Back to home');
  expect(screen.getByText('Done for today')).toBeOnTheScreen();
});

test('after a restart the plan continues at its first unread card', async () => {
  const services = await renderWithOneReview();
  await finishReview();
  await pressControl('Next: New cards');
  await killAndRestartApp(services);
  expect(screen.getByText(/^1 of 3 · /)).toBeOnTheScreen();
  await pressControl('Continue');
  expect(screen.getByText('Card 3')).toBeOnTheScreen();
});

test('an unfinished plan is replaced the next day, and is not offered by Resume', async () => {
  await renderWithOneReview();
  await pressControl('Study now');
  await answerQuestion(true);
  await pressControl('Leave session');
  await changeAppState('background');
  jest.setSystemTime(new Date('2027-01-12T08:00'));
  await changeAppState('active');
  expect(screen.getByText('Study now')).toBeOnTheScreen();
  expect(screen.queryByText('Review · 1 of 1 answered')).toBeNull();
});

test('a card that is due is recalled before its question', async () => {
  const services = await createTestServices({ content });
  jest.setSystemTime(new Date('2027-01-10T09:00'));
  (await startRuntime(services)).stores.card.getState().gradeRecall('c-dm-0002', false);
  await flushPromises();
  jest.setSystemTime(START_TIME);
  await renderApp({ services });
  await pressControl('Study now');
  await pressControl('Got it');
  expect(screen.getByText('Stem 2?')).toBeOnTheScreen();
});
