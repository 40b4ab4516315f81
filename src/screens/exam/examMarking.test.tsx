import { screen } from '@testing-library/react-native';
import { renderExam, submitExam } from '../../../test/examSteps';
import { answerQuestion } from '../../../test/practiceSteps';
import { killAndRestartApp, pressControl, TABLET_LANDSCAPE_WINDOW } from '../../../test/renderApp';

function strikeKey() {
  return pressControl('Strike out choice 2', 'checkbox');
}

test.each([
  ['Clear answer', () => pressControl('Clear answer')],
  ['a second tap', () => answerQuestion(true)],
  ['striking it out', strikeKey],
])('an answer that is removed by %s is submitted as blank', async (_name, removeAnswer) => {
  const { databaseFile } = await renderExam();
  await answerQuestion(true);
  await removeAnswer();
  await submitExam();
  expect(databaseFile.queryRows('SELECT * FROM attempts')).toEqual([]);
});

test('a strike-out survives an app kill', async () => {
  const services = await renderExam();
  await strikeKey();
  await killAndRestartApp(services);
  await pressControl(/^Mock exam/);
  await pressControl('Resume exam');
  expect(screen.getByRole('radio', { name: '2. Right, struck out' })).toBeOnTheScreen();
});

test('choosing a struck choice removes its strike', async () => {
  await renderExam();
  await strikeKey();
  await pressControl('2. Right, struck out', 'radio');
  expect(screen.getByRole('radio', { name: '2. Right' })).toBeChecked();
});

describe('the answer sheet of a wide window', () => {
  beforeEach(() => renderExam({ window: TABLET_LANDSCAPE_WINDOW }));

  test('shows the answer that was chosen beside it', async () => {
    await answerQuestion(true);
    expect(screen.getByRole('checkbox', { name: 'Question 1, choice 2' })).toBeChecked();
  });

  test('opens a question by its number', async () => {
    await pressControl('Question 3, blank');
    expect(screen.getByText('Stem 3?')).toBeOnTheScreen();
  });

  test('submits an answer that was marked on it', async () => {
    await pressControl('Question 3, choice 2', 'checkbox');
    await pressControl('Submit exam');
    await pressControl('Submit');
    expect(screen.getByText('Question 3 · Correct')).toBeOnTheScreen();
  });
});
