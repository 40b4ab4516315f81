import { screen } from '@testing-library/react-native';
import {
  CARDS,
  getHeading,
  listRowTitles,
  openConcept,
  openConceptList,
} from '../../../../test/conceptSteps';
import {
  killAndRestartApp,
  openTab,
  pressControl,
  TABLET_LANDSCAPE_WINDOW,
} from '../../../../test/renderApp';
import { buildCard } from '../../../../test/testContent';

const getButton = (name) => screen.getByRole('button', { name });
const selectFilter = (name) => pressControl(name, 'radio');

test('only the first topic with an unread card starts expanded', async () => {
  await openConceptList();
  expect(listRowTitles()).toEqual(['Setting expansion', 'Setting time']);
  expect(getButton('Waxes, 2 concepts')).toBeCollapsed();
});

test('a tap expands or collapses a topic', async () => {
  await openConceptList();
  await pressControl(/^Waxes/);
  await pressControl(/^Gypsum products/);
  expect(listRowTitles()).toEqual(['Wax flow', 'Needle penetration']);
});

test('an opened card is read, also after a restart', async () => {
  await killAndRestartApp(await openConcept('Setting expansion'));
  await openTab('Concepts');
  await pressControl(/^Dental Materials/);
  expect(getButton('Gypsum products, 1 of 2 read')).toBeOnTheScreen();
  expect(getButton('Setting expansion, Read')).toBeOnTheScreen();
});

test('a card that is set to unread stays unread', async () => {
  await openConcept('Setting expansion');
  await pressControl('Unread', 'radio');
  await pressControl('Back');
  expect(getButton('Setting expansion, Unread')).toBeOnTheScreen();
});

test('Continue reading opens the first unread card', async () => {
  await openConcept('Setting expansion');
  await pressControl('Back');
  await pressControl('Continue reading');
  expect(getHeading('Setting time')).toBeOnTheScreen();
});

test('a topic that has been read offers recall mode', async () => {
  await openConcept('Setting expansion');
  await pressControl('Next concept');
  await pressControl('Back');
  await pressControl('Recall');
  expect(getHeading('Setting expansion')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Recall mode' })).toBeChecked();
});

test('the quiz starts a session of the questions of the topic', async () => {
  await openConceptList();
  await pressControl('Quiz (3)');
  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

test('paging into a collapsed topic expands it', async () => {
  await openConcept('Setting time');
  await pressControl('Next concept');
  await pressControl('Back');
  expect(getButton('Wax flow, Read')).toBeOnTheScreen();
});

describe('filters', () => {
  const cards = [
    ...CARDS,
    buildCard({ id: 'c-dm-0005', topicId: 'Alloys', title: 'Frequent', examFrequency: 2 }),
    buildCard({ id: 'c-dm-0006', topicId: 'Alloys', title: 'Drawn', figureIds: ['dm-curve'] }),
    buildCard({
      id: 'c-dm-0007',
      topicId: 'Alloys',
      title: 'Revised',
      needsCheck: true,
      checkNote: '2025',
    }),
  ];

  test.each([
    ['Often examined', 'Frequent'],
    ['Figure', 'Drawn'],
    ['Table', 'Setting expansion'],
    ['Needs checking', 'Revised'],
  ])('%s lists only "%s"', async (filterName, expectedTitle) => {
    await openConceptList({ cards });
    await selectFilter(filterName);
    expect(listRowTitles()).toEqual([expectedTitle]);
  });

  test('Saved lists the saved cards', async () => {
    await openConcept('Setting time');
    await pressControl('Save this concept');
    await pressControl('Back');
    await selectFilter('Saved');
    expect(listRowTitles()).toEqual(['Setting time']);
  });

  test('an empty result says what to do', async () => {
    await openConceptList();
    await selectFilter('Saved');
    expect(getHeading('No saved concepts')).toBeOnTheScreen();
  });

  test('a subject without revised cards has no Needs checking filter', async () => {
    await openConceptList();
    expect(screen.queryByRole('radio', { name: 'Needs checking' })).toBeNull();
  });

  test('under Unread, paging keeps the cards that it has made read', async () => {
    await openConcept('Setting time');
    await pressControl('Back');
    await selectFilter('Unread');
    await pressControl(/^Setting expansion/);
    await pressControl('Next concept');
    expect(getHeading('Wax flow')).toBeOnTheScreen();
    await pressControl('Previous concept');
    expect(getHeading('Setting expansion')).toBeOnTheScreen();
  });

  test('under Unread, a wide window keeps the row of the open card', async () => {
    await openConceptList({ window: TABLET_LANDSCAPE_WINDOW });
    await selectFilter('Unread');
    await pressControl(/^Setting time/);
    expect(getButton('Setting time, Read')).toBeSelected();
  });
});
