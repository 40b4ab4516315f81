import { screen } from '@testing-library/react-native';
import { answerRemainingQuestions } from '../../../test/practiceSteps';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createServicesWithHistory } from '../../../test/seedHistory';
import { buildContentFiles, buildQuestion, buildQuestions } from '../../../test/testContent';

const TWO_OVERDUE_MISSES = {
  '2027-01-05': { 'q-dm-0003': false },
  '2027-01-10': { 'q-dm-0001': false },
};

test('explains the schedule before any question is answered', async () => {
  await renderApp();
  await pressControl('Review, Nothing due');
  expect(screen.getByText('Nothing to review yet')).toBeOnTheScreen();
});

test('says that a question missed today is next due tomorrow', async () => {
  await renderApp({
    services: await createServicesWithHistory({ '2027-01-11': { 'q-dm-0001': false } }),
  });
  await pressControl('Review, Nothing due');
  expect(screen.getByText('Next review: Tomorrow')).toBeOnTheScreen();
});

test('starts with the most overdue question', async () => {
  await renderApp({ services: await createServicesWithHistory(TWO_OVERDUE_MISSES) });
  await pressControl('Review, 2 due');
  await pressControl('Start 2 questions');
  expect(screen.getByText('Stem 3?')).toBeOnTheScreen();
});

test('a finished review leaves nothing due', async () => {
  await renderApp({ services: await createServicesWithHistory(TWO_OVERDUE_MISSES) });
  await pressControl('Review, 2 due');
  await pressControl('Start 2 questions');
  await answerRemainingQuestions([true, false]);
  await pressControl('Back to home');
  expect(screen.getByLabelText('Review, Nothing due')).toBeOnTheScreen();
});

test('does not count a question that a content update removed', async () => {
  const services = await createServicesWithHistory(TWO_OVERDUE_MISSES);
  services.readContentFile = buildContentFiles({ questions: [buildQuestion(1)] });
  await renderApp({ services });
  expect(screen.getByLabelText('Review, 1 due')).toBeOnTheScreen();
});

test("the length of a review does not change Practice's", async () => {
  await renderApp({ services: await createServicesWithHistory(TWO_OVERDUE_MISSES) });
  await pressControl('Review, 2 due');
  await pressControl('50', 'radio');
  await pressControl('Back');
  await pressControl(/^Dental Materials/);
  expect(screen.getByRole('radio', { name: '10' })).toBeChecked();
});

describe('with 30 questions due and a limit of 24', () => {
  beforeEach(async () => {
    const questions = buildQuestions(30);
    const misses = Object.fromEntries(questions.map(({ id }) => [id, false]));
    const history = { '2027-01-05': misses };
    await renderApp({
      services: await createServicesWithHistory(history, { content: { questions } }),
    });
  });

  test('offers 24, and defers the rest', async () => {
    await pressControl('Review, 24 due');
    expect(screen.getByText(/6 more wait for later days/)).toBeOnTheScreen();
  });

  test('offers the rest only on request once the limit is reached', async () => {
    await pressControl('Settings');
    await pressControl('20', 'radio');
    await pressControl('Back');
    await pressControl('Review, 8 due');
    await pressControl('Start 8 questions');
    await answerRemainingQuestions(Array(8).fill(true));
    await pressControl('Back to home');
    await pressControl('Review, Nothing due');
    await pressControl('Review more anyway');
    expect(screen.getByText('22 questions are due')).toBeOnTheScreen();
  });
});
