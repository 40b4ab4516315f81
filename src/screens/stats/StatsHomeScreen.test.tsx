import { fireEvent, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';
import { advanceTime, openTab, pressControl, renderApp } from '../../../test/renderApp';
import { createServicesWithHistory } from '../../../test/seedHistory';
import { buildQuestions } from '../../../test/testContent';

const THREE_OF_FOUR = {
  'q-dm-0001': true,
  'q-dm-0002': true,
  'q-dm-0003': true,
  'q-dm-0004': false,
};
const THREE_OF_FIVE = { ...THREE_OF_FOUR, 'q-dm-0005': false };

async function openStats(answersByDate) {
  await renderApp({
    services: await createServicesWithHistory(answersByDate, {
      content: { questions: buildQuestions(5) },
    }),
  });
  await openTab('Stats');
}

async function selectChartSubject(name) {
  await pressControl(/^Chart subject/);
  await pressControl(name, 'radio');
}

test('acceptance 1: Stats shows its empty state on a fresh install', async () => {
  await openStats({});
  expect(screen.getByText('No statistics yet')).toBeOnTheScreen();
});

describe('acceptance 7: after 3 correct of 4 in one subject', () => {
  beforeEach(async () => {
    await openStats({ '2027-01-11': THREE_OF_FOUR });
    await selectChartSubject('Dental Materials');
    fireEvent(screen.getByLabelText('Daily accuracy: 11 Jan 75.0%'), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });
    await advanceTime();
  });

  test('the subject shows 4 attempts and 75.0%', () => {
    expect(
      screen.getByLabelText('Dental Materials, 3 correct of 4 attempts, 75.0%'),
    ).toBeOnTheScreen();
  });

  test('the axis has whole numbers', () => {
    expect(screen.getAllByText(/^(0|50|100)(\.0)?$/).map(({ props }) => props.children)).toEqual(
      expect.arrayContaining(['0', '50', '100']),
    );
  });

  test("the chart plots today's point, alone, at 75", () => {
    const { data, initialSpacing, endSpacing, width } = screen.UNSAFE_getByType(LineChart).props;
    expect(data.map(({ value }) => value)).toEqual([75]);
    expect(initialSpacing).toBeCloseTo(width - endSpacing);
  });
});

test.each([
  ['7 days', '11 Jan 75.0%'],
  ['30 days', '13 Dec 60.0%, 11 Jan 75.0%'],
  ['90 days', '14 Oct 60.0%, 13 Dec 60.0%, 11 Jan 75.0%'],
])('the range "%s" has the points %s', async (range, expected) => {
  await openStats({
    '2026-10-13': THREE_OF_FIVE,
    '2026-10-14': THREE_OF_FIVE,
    '2026-12-13': THREE_OF_FIVE,
    '2027-01-11': THREE_OF_FOUR,
  });
  await pressControl(range, 'radio');
  expect(screen.getByLabelText(`Daily accuracy: ${expected}`)).toBeOnTheScreen();
});

test('a subject without attempts in the range shows a message instead of a chart', async () => {
  await openStats({ '2027-01-11': THREE_OF_FOUR });
  await selectChartSubject('Medical Law');
  expect(screen.getByText(/^No answers in the last 7 days/)).toBeOnTheScreen();
});

test('the bar chart has a text alternative', async () => {
  await openStats({ '2027-01-11': THREE_OF_FOUR });
  expect(
    screen.getByLabelText(/^Attempts per subject: Oral Anatomy 0, .*Dental Materials 4,/),
  ).toBeOnTheScreen();
});

test('a weak topic starts a session of its questions', async () => {
  await openStats({ '2027-01-11': THREE_OF_FIVE });
  await pressControl('Practise Gypsum products');
  expect(screen.getByText('1/5')).toBeOnTheScreen();
});

test('a weak topic leads to its cards', async () => {
  await openStats({ '2027-01-11': THREE_OF_FIVE });
  await pressControl('Read the cards on Gypsum products');
  expect(screen.getByText('Setting expansion')).toBeOnTheScreen();
});

test('with too few answers, readiness says how many each paper needs', async () => {
  await openStats({ '2027-01-11': { 'q-dm-0001': true } });
  expect(screen.getByLabelText(/law.*, 10 more answers needed$/i)).toBeOnTheScreen();
});

test('the level check asks only questions that are new', async () => {
  await openStats({ '2027-01-11': THREE_OF_FOUR });
  await pressControl('Answer 1 question');
  expect(screen.getByText('Stem 5?')).toBeOnTheScreen();
});
