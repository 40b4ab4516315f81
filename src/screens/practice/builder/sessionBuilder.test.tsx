import { screen } from '@testing-library/react-native';
import { answerRemainingQuestions } from '../../../../test/practiceSteps';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { createServicesWithHistory } from '../../../../test/seedHistory';
import { buildCard, buildQuestion, buildQuestions } from '../../../../test/testContent';

const CONTENT = {
  cards: [
    buildCard(),
    buildCard({ id: 'c-dm-0002', topicId: 'Waxes' }),
    buildCard({ id: 'c-cb-0001', topicId: 'Margins', subjectId: 'crown-bridge' }),
  ],
  questions: [
    ...buildQuestions(10),
    buildQuestion(11, { conceptId: 'c-dm-0002' }),
    buildQuestion(12, { conceptId: 'c-dm-0002', type: 'ox', choices: [] }),
    buildQuestion(13, { conceptId: 'c-cb-0001', subjectId: 'crown-bridge' }),
  ],
};
// Question 1 is due. Question 2 was missed once, and is not due.
const HISTORY = {
  '2027-01-09': { 'q-dm-0002': false },
  '2027-01-10': { 'q-dm-0001': false, 'q-dm-0002': true, 'q-dm-0003': true },
};

let services;
beforeEach(async () => {
  services = await createServicesWithHistory(HISTORY, { content: CONTENT });
  await renderApp({ services });
  await pressControl('Custom session');
});

function listPoolLabels() {
  return screen
    .getAllByRole('radio', { name: /\D \d+$/ })
    .map((radio) => radio.props.accessibilityLabel);
}

function readCustomQuestionIds() {
  const [row] = services.databaseFile.queryRows(
    `SELECT questionIds FROM sessions WHERE mode = 'custom'`,
  );
  return JSON.parse(row.questionIds);
}

async function selectWaxes() {
  await pressControl('Topics of Dental Materials');
  await pressControl('Waxes, 2 questions', 'checkbox');
}

test('each pool shows its count', () => {
  expect(listPoolLabels()).toEqual([
    'All 13',
    'Unseen 10',
    'Ever missed 2',
    'Due 1',
    'Bookmarked 0',
  ]);
});

test('a format narrows the counts', async () => {
  await pressControl('O/X', 'radio');
  expect(listPoolLabels()).toEqual(['All 1', 'Unseen 1', 'Ever missed 0', 'Due 0', 'Bookmarked 0']);
});

test("a pool narrows the subjects' counts", async () => {
  await pressControl('Ever missed 2', 'radio');
  expect(screen.getByRole('checkbox', { name: 'Dental Materials, 2 questions' })).toBeOnTheScreen();
});

test('the length limits the session', async () => {
  await pressControl('Start 10 of 13');
  expect(readCustomQuestionIds()).toHaveLength(10);
});

test('a session combines a topic of one subject with another subject', async () => {
  await selectWaxes();
  await pressControl(/^Crown.*, 1 question$/, 'checkbox');
  await pressControl('Five-choice', 'radio');
  await pressControl('Start 2 questions');
  expect(readCustomQuestionIds()).toEqual(['q-dm-0011', 'q-dm-0013']);
});

test('a subject with only some topics selected is partly checked', async () => {
  await selectWaxes();
  expect(screen.getByRole('checkbox', { name: /^Dental Materials/ })).toBePartiallyChecked();
});

test('clearing the topics selects every subject again', async () => {
  await selectWaxes();
  await pressControl('Clear 1 topic');
  expect(listPoolLabels()[0]).toBe('All 13');
});

test('an empty selection says so, and cannot be started', async () => {
  await pressControl('Bookmarked 0', 'radio');
  expect(screen.getByText(/^No question matches/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();
});

test('the selection is kept, with new counts, after its session', async () => {
  await pressControl('Due 1', 'radio');
  await pressControl('Start 1 question');
  await answerRemainingQuestions([true]);
  await pressControl('Done');
  expect(screen.getByRole('radio', { name: 'Due 0' })).toBeChecked();
});

describe('skimming', () => {
  beforeEach(async () => {
    await pressControl('Due 1', 'radio');
    await pressControl('Skim');
  });

  test('shows the selection with its keys and explanations', () => {
    expect(screen.getByTestId('skim-card')).toHaveTextContent(
      /Stem 1\?.*2\. Right.*Explanation 1\./,
    );
  });

  test('shows the distractors on a tap', async () => {
    await pressControl('All choices');
    expect(screen.getByText('Fifth')).toBeOnTheScreen();
  });

  test('records no session', () => {
    expect(services.databaseFile.queryRows('SELECT * FROM sessions')).toHaveLength(2);
  });

  test('counts a new bookmark on return', async () => {
    await pressControl('Bookmark this question');
    await pressControl('Back');
    expect(listPoolLabels()).toContain('Bookmarked 1');
  });
});
