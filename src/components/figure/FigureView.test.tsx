import { screen, within } from '@testing-library/react-native';
import { renderExam } from '../../../test/examSteps';
import { answerQuestion, startSubjectSession } from '../../../test/practiceSteps';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { buildQuestion } from '../../../test/testContent';

async function openFigureQuestion(imageAsset = 'dm-curve') {
  const questions = [buildQuestion(1, { imageAsset, imageAlt: 'A curve' })];
  const services = await renderApp({ content: { questions } });
  await startSubjectSession();
  return services;
}

test('an unanswered question hides the caption and the legend, in the viewer too', async () => {
  await openFigureQuestion();
  await pressControl('Enlarge figure: A curve');
  expect(screen.getByRole('img', { name: 'A curve' })).toBeOnTheScreen();
  expect(
    screen.queryByText(/Stress and strain|Yield point/, { includeHiddenElements: true }),
  ).toBeNull();
});

test('the answer shows the caption and the legend', async () => {
  await openFigureQuestion();
  await answerQuestion(true);
  expect(screen.getByText('Stress and strain')).toBeOnTheScreen();
  expect(within(screen.getByTestId('figure-legend')).getByText('Yield point')).toBeOnTheScreen();
});

test('a running exam keeps the caption and the legend hidden after a choice', async () => {
  const questions = [buildQuestion(1, { imageAsset: 'dm-curve', imageAlt: 'A curve' })];
  await renderExam({ content: { questions } });
  await answerQuestion(true);
  expect(screen.getByRole('button', { name: 'Enlarge figure: A curve' })).toBeOnTheScreen();
  expect(screen.queryByText(/Stress and strain|Yield point/)).toBeNull();
});

test('the time in the viewer counts as time in the session', async () => {
  const { databaseFile } = await openFigureQuestion();
  await pressControl('Enlarge figure: A curve');
  await advanceTime(5000);
  await pressControl('Close figure');
  await answerQuestion(true);
  expect(databaseFile.queryRows('SELECT activeMs FROM sessions')[0].activeMs).toBeGreaterThan(5000);
});

test.each(['dm-missing', 'unknown-prefix'])(
  'the missing figure %s shows the placeholder with the alternative text',
  async (figureId) => {
    await openFigureQuestion(figureId);
    expect(screen.getByText('Image not available')).toBeOnTheScreen();
    expect(screen.getByText('A curve')).toBeOnTheScreen();
  },
);
