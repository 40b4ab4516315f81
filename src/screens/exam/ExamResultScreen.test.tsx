import { screen } from '@testing-library/react-native';
import { renderExam, renderMixedResult, startExam, submitExam } from '../../../test/examSteps';
import { answerQuestion } from '../../../test/practiceSteps';
import { killAndRestartApp, pressControl } from '../../../test/renderApp';
import { createServicesWithHistory } from '../../../test/seedHistory';
import { buildCard, buildQuestion, buildQuestions } from '../../../test/testContent';
import { LIGHT_COLORS } from '../../constants/colors';

function listCaptions() {
  return screen.queryAllByText(/^Question \d ·/).map((text) => text.props.children);
}

/** Three foundations questions and then one law question, answered as in `results`. */
async function renderFullResult(results) {
  const lawFields = { subjectId: 'medical-law', conceptId: 'c-ml-0001' };
  const cards = [
    buildCard(),
    buildCard({ id: 'c-ml-0001', subjectId: 'medical-law', topicId: 'Law' }),
  ];
  const questions = [...buildQuestions(3), buildQuestion(4, lawFields)];
  await renderExam({ content: { cards, questions }, scopeLabel: /^Full exam/ });
  for (const [index, isCorrect] of results.entries()) {
    if (index > 0) await pressControl('Next');
    await answerQuestion(isCorrect);
  }
  await submitExam();
}

test('the verdict is labelled as an estimate', async () => {
  await renderMixedResult();
  expect(screen.getByText('An estimate, not an official result')).toBeOnTheScreen();
});

test.each([
  [
    [true, true, true, false],
    'Medical law paper: 0 of 1 correct, 1 short of the 1 needed.',
    'wrongContainer',
  ],
  [[true, true, false, true], 'Total: 3 of 4 correct, exactly the 3 needed.', 'correctContainer'],
])('the answers %j lead with "%s" on %s', async (results, reason, colorName) => {
  await renderFullResult(results);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByTestId('exam-verdict')).toHaveStyle({
    backgroundColor: LIGHT_COLORS[colorName],
  });
});

test('a single paper names 40% as the minimum, not as its score', async () => {
  await renderExam({ content: { questions: buildQuestions(1) } });
  await answerQuestion(true);
  await submitExam();
  expect(screen.getByText(/^This paper meets the 40% minimum/)).toBeOnTheScreen();
});

test('every question is listed with its outcome and flag, after a restart too', async () => {
  await killAndRestartApp(await renderMixedResult());
  await pressControl(/^Mock exam/);
  await pressControl(/^Foundations paper, 11 Jan 2027/);
  expect(listCaptions()).toEqual([
    'Question 1 · Correct',
    'Question 2 · Wrong · Flagged',
    'Question 3 · Left blank',
  ]);
});

test.each([
  ['Missed', 'radio', ['Question 2 · Wrong · Flagged', 'Question 3 · Left blank']],
  ['Blank', 'radio', ['Question 3 · Left blank']],
  ['Correct', 'radio', ['Question 1 · Correct']],
  ['Flagged only, 1 question', 'checkbox', ['Question 2 · Wrong · Flagged']],
])('the filter "%s" lists only its questions', async (label, role, expectedCaptions) => {
  await renderMixedResult();
  await pressControl(label, role);
  expect(listCaptions()).toEqual(expectedCaptions);
});

test('the subject filter lists only that subject', async () => {
  await renderFullResult([true, true, true, false]);
  await pressControl(/Law/, 'radio');
  expect(listCaptions()).toEqual(['Question 4 · Wrong']);
});

test('filters that exclude every question say so', async () => {
  await renderMixedResult();
  await pressControl('Correct', 'radio');
  await pressControl(/^Flagged only/, 'checkbox');
  expect(screen.getByText('No question matches these filters.')).toBeOnTheScreen();
});

test('the score on new questions omits one that was answered before, after a restart too', async () => {
  const services = await createServicesWithHistory({ '2027-01-10': { 'q-dm-0003': true } });
  await killAndRestartApp(await renderMixedResult({ services }));
  await pressControl(/^Mock exam/);
  await pressControl(/^Foundations paper, 11 Jan 2027/);
  expect(screen.getByText('1 of 2 correct')).toBeOnTheScreen();
});

test('an exam without a new question warns that its score may be too high', async () => {
  await renderMixedResult();
  await pressControl('Back to mock exams');
  await startExam();
  await submitExam();
  expect(screen.getByText(/^You had seen every question before/)).toBeOnTheScreen();
});
