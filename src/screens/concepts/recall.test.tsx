import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getHeading, openConcept, TABLE } from '../../../test/conceptSteps';
import { pressControl } from '../../../test/renderApp';
import { buildCard } from '../../../test/testContent';

const cards = [
  buildCard({
    definition: 'Growth of **gypsum** by **0.3%**.',
    figureIds: ['dm-curve'],
    tables: [TABLE],
  }),
  buildCard({ id: 'c-dm-0002', title: 'Setting time', definition: 'Ends at **final set**.' }),
];

const getButton = (name) => screen.getByRole('button', { name });

async function startRecall() {
  const services = await openConcept('Setting expansion', { cards });
  await pressControl('Recall mode', 'switch');
  return services;
}

test.each(['gypsum', 'Yield point', '0.20%', 'Stress and strain'])(
  'hides "%s" from a screen reader too',
  async (text) => {
    await startRecall();
    expect(screen.queryByText(text)).toBeNull();
    expect(screen.queryByLabelText(new RegExp(text))).toBeNull();
  },
);

test('a tap on a key term reveals only that term', async () => {
  await startRecall();
  fireEvent.press(screen.getByText('0.3%', { includeHiddenElements: true }));
  expect(getButton('Growth of (blank) by 0.3%.')).toBeOnTheScreen();
});

test('activating a sentence reveals and announces its first hidden term', async () => {
  await startRecall();
  await pressControl('Growth of (blank) by (blank).');
  expect(getButton('Growth of gypsum by (blank).')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('gypsum');
});

test.each([
  ['A', 'Yield point', '2'],
  ['III, Limit', '0.20%', 'V, Limit'],
])('a tap on %s reveals "%s" and leaves %s hidden', async (cue, expectedText, otherCue) => {
  await startRecall();
  await pressControl(`${cue}: hidden. Show it`);
  expect(getButton(`${cue}: ${expectedText}`)).toBeOnTheScreen();
  expect(getButton(`${otherCue}: hidden. Show it`)).toBeOnTheScreen();
});

test('the figure viewer hides the labels too', async () => {
  await startRecall();
  await pressControl(/^Enlarge figure/);
  expect(getButton('A: hidden. Show it')).toBeOnTheScreen();
  expect(screen.queryByText('Yield point')).toBeNull();
});

test('Show everything reveals this card, and the next one is hidden again', async () => {
  await startRecall();
  await pressControl('Show everything');
  expect(screen.getByText('Yield point')).toBeOnTheScreen();
  await pressControl('Got it');
  expect(getButton('Ends at (blank).')).toBeOnTheScreen();
});

test('each grade is stored, and the last one returns to the list', async () => {
  const { databaseFile } = await startRecall();
  await pressControl('Got it');
  expect(getHeading('Setting time')).toBeOnTheScreen();
  await pressControl('Again');
  expect(databaseFile.queryRows('SELECT conceptId, correct FROM recalls')).toEqual([
    { conceptId: 'c-dm-0001', correct: 1 },
    { conceptId: 'c-dm-0002', correct: 0 },
  ]);
  expect(getButton('Setting expansion, Known')).toBeOnTheScreen();
  expect(getButton('Setting time, Read')).toBeOnTheScreen();
});
