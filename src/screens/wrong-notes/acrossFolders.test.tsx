import { screen } from '@testing-library/react-native';
import { answerRemainingQuestions } from '../../../test/practiceSteps';
import { openTab, pressControl, renderApp } from '../../../test/renderApp';
import { createServicesWithHistory } from '../../../test/seedHistory';
import { buildCard, buildQuestion, buildQuestions } from '../../../test/testContent';

const HISTORY = {
  '2027-01-08': { 'q-dm-0002': false },
  '2027-01-09': { 'q-dm-0001': false, 'q-dm-0002': false },
  '2027-01-10': { 'q-dm-0001': false, 'q-dm-0002': false, 'q-dm-0003': false },
};

async function openWrongNotes(history = HISTORY, content = {}) {
  const services = await createServicesWithHistory(history, { content });
  await renderApp({ services });
  await openTab('Wrong Notes');
  return () =>
    services.databaseFile
      .queryRows(`SELECT DISTINCT questionId FROM wrongItems WHERE status = 'unresolved'`)
      .map(({ questionId }) => questionId);
}

test('re-solving everything asks each question once, and resolves it in every folder', async () => {
  const listUnresolvedIds = await openWrongNotes();
  await pressControl('Re-solve all unresolved');
  await answerRemainingQuestions([true, true, false]);
  expect(listUnresolvedIds()).toEqual(['q-dm-0003']);
});

test('Retry missed is part of that re-solve, after which it is no longer offered', async () => {
  await openWrongNotes();
  await pressControl('Re-solve all unresolved');
  await answerRemainingQuestions([false, true, true]);
  await pressControl('Retry missed');
  await answerRemainingQuestions([true]);
  await pressControl('Done');
  expect(screen.getByText('Everything is resolved')).toBeOnTheScreen();
  expect(screen.queryByText('Re-solve all unresolved')).toBeNull();
});

test('Most missed lists repeated misses, the most frequent first', async () => {
  await openWrongNotes();
  await pressControl('Most missed');
  expect(
    screen.getAllByRole('button', { name: /^Stem/ }).map((row) => row.props.accessibilityLabel),
  ).toEqual(['Stem 2? Missed 3 of 3 times', 'Stem 1? Missed 2 of 2 times']);
});

test('re-solving the most missed resolves them', async () => {
  const listUnresolvedIds = await openWrongNotes();
  await pressControl('Most missed');
  await pressControl('Re-solve these 2');
  await answerRemainingQuestions([true, true]);
  expect(listUnresolvedIds()).toEqual(['q-dm-0003']);
});

test('Most missed explains an empty list', async () => {
  await openWrongNotes({ '2027-01-10': { 'q-dm-0001': false } });
  await pressControl('Most missed');
  expect(screen.getByText('No repeat misses')).toBeOnTheScreen();
});

test('a folder names its subjects, the one with the most items first', async () => {
  const cards = [
    buildCard(),
    buildCard({ id: 'c-cb-0001', topicId: 'Margins', subjectId: 'crown-bridge' }),
  ];
  const questions = [
    ...buildQuestions(2),
    buildQuestion(3, { conceptId: 'c-cb-0001', subjectId: 'crown-bridge' }),
  ];
  await openWrongNotes(HISTORY, { cards, questions });
  expect(screen.getByText(/^3 questions · Dental Materials, Crown/)).toBeOnTheScreen();
});
