import { screen } from '@testing-library/react-native';
import { answerRemainingQuestions, startSubjectSession } from '../../../test/practiceSteps';
import { pressControl, renderApp } from '../../../test/renderApp';

async function openResult(results) {
  await renderApp();
  await startSubjectSession();
  await answerRemainingQuestions(results);
}

test('shows the score', async () => {
  await openResult([true, false, true]);
  expect(screen.getByLabelText('2 of 3 correct')).toBeOnTheScreen();
  expect(screen.getByLabelText('Score: 66.7%')).toBeOnTheScreen();
});

test('lists only the missed questions', async () => {
  await openResult([true, false, true]);
  expect(screen.getAllByText(/^Stem/).map((text) => text.props.children)).toEqual(['Stem 2?']);
});

test('a missed question opens to its explanation', async () => {
  await openResult([true, false, true]);
  await pressControl('Stem 2?');
  expect(screen.getByText('Explanation 2.')).toBeOnTheScreen();
});

test('"Retry missed" starts a session of the missed questions', async () => {
  await openResult([true, false, false]);
  await pressControl('Retry missed');
  expect(screen.getByText('Stem 2?')).toBeOnTheScreen();
  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test('a perfect score offers no retry', async () => {
  await openResult([true, true, true]);
  expect(screen.getByText('Perfect round')).toBeOnTheScreen();
  expect(screen.queryByText('Retry missed')).toBeNull();
});
