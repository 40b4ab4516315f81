import { screen } from '@testing-library/react-native';
import { answerQuestion, startSubjectSession } from '../../../test/practiceSteps';
import { pressControl, renderApp } from '../../../test/renderApp';
import { buildQuestion } from '../../../test/testContent';

beforeEach(async () => {
  const choiceNotes = ['Note 1.', '', 'Note 3.', 'Note 4.', 'Note 5.'];
  await renderApp({ content: { questions: [buildQuestion(1, { choiceNotes })] } });
  await startSubjectSession();
});

function listVisibleNotes() {
  return screen.queryAllByText(/^Note \d/).map((note) => note.props.children);
}

test('no note is shown before the answer', () => {
  expect(listVisibleNotes()).toEqual([]);
});

test('a wrong answer shows the note of the chosen distractor alone', async () => {
  await answerQuestion(false);
  expect(listVisibleNotes()).toEqual(['Note 1.']);
});

test('a tap on another distractor shows its note', async () => {
  await answerQuestion(true);
  await pressControl('4. Fourth');
  expect(listVisibleNotes()).toEqual(['Note 4.']);
});

test('the result shows the note of the chosen distractor', async () => {
  await answerQuestion(false);
  await pressControl('See results');
  await pressControl('Stem 1?');
  expect(listVisibleNotes()).toEqual(['Note 1.']);
});
