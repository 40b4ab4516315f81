import { fireEvent, screen } from '@testing-library/react-native';
import {
  getHeading,
  listRowTitles,
  openConcept,
  openConceptList,
  searchConcepts,
} from '../../../test/conceptSteps';
import {
  advanceTime,
  openTab,
  pressControl,
  TABLET_LANDSCAPE_WINDOW,
} from '../../../test/renderApp';
import { buildCard } from '../../../test/testContent';

const FIRST_TOPIC_TITLES = ['Setting expansion', 'Setting time'];

function changeSearchText(text) {
  fireEvent.changeText(screen.getByLabelText('Search 4 concepts'), text);
}

test('shows the needs-checking badge on revised cards only', async () => {
  await openConceptList({ subjectName: 'Medical Law' });
  expect(screen.getByRole('button', { name: /^Needle/ })).toHaveTextContent(/Needs checking/);
  expect(screen.getByRole('button', { name: /^Renewal/ })).not.toHaveTextContent(/Needs checking/);
});

test('renders only the first rows of a long list', async () => {
  const cards = Array.from({ length: 200 }, (_, index) =>
    buildCard({ id: `c-dm-${1000 + index}` }),
  );
  await openConceptList({ cards });
  expect(listRowTitles().length).toBeLessThan(30);
});

test('acceptance 8: a term from the body of one card returns that card', async () => {
  await openConceptList();
  await searchConcepts('vicat');
  expect(listRowTitles()).toEqual(['Setting time']);
});

test('acceptance 8: nonsense shows "No matching concepts"', async () => {
  await openConceptList();
  await searchConcepts('qzxwvk');
  expect(getHeading('No matching concepts')).toBeOnTheScreen();
});

test('a body match shows a snippet with the term highlighted', async () => {
  await openConceptList();
  await searchConcepts('vicat');
  expect(screen.getByText('Test it with a Vicat needle.')).toBeOnTheScreen();
  expect(screen.getByTestId('search-highlight')).toHaveTextContent('Vicat');
});

test('the search excludes other subjects', async () => {
  await openConceptList();
  await searchConcepts('needle');
  expect(listRowTitles()).toEqual(['Needle penetration', 'Setting time']);
});

test('the search runs 200 ms after the last keystroke', async () => {
  await openConceptList();
  changeSearchText('vic');
  await advanceTime(150);
  changeSearchText('vicat');
  await advanceTime(199);
  expect(listRowTitles()).toEqual(FIRST_TOPIC_TITLES);
  await advanceTime(1);
  expect(listRowTitles()).toEqual(['Setting time']);
});

test('clearing the search restores the list without a pause', async () => {
  await openConceptList();
  await searchConcepts('vicat');
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(listRowTitles()).toEqual(FIRST_TOPIC_TITLES);
});

test('keeps the query and its results after Back', async () => {
  await openConceptList();
  await searchConcepts('vicat');
  await pressControl(/^Setting time/);
  await pressControl('Back');
  expect(screen.getByDisplayValue('vicat')).toBeOnTheScreen();
  expect(listRowTitles()).toEqual(['Setting time']);
});

test('pressing the selected tab returns to the subject grid', async () => {
  await openConceptList();
  await openTab('Concepts');
  expect(screen.getByLabelText('Search all subjects')).toBeOnTheScreen();
});

describe('on a wide window', () => {
  const options = { window: TABLET_LANDSCAPE_WINDOW };

  test('the selection follows Next', async () => {
    await openConcept('Setting time', options);
    await pressControl('Next concept');
    expect(screen.getByRole('button', { name: /^Wax flow/ })).toBeSelected();
  });

  test('a new search changes the siblings of the open card', async () => {
    await openConcept('Setting time', options);
    await searchConcepts('needle');
    expect(screen.getByRole('button', { name: 'Next concept' })).toBeDisabled();
  });

  test('Next leads to the first result when the search excludes the open card', async () => {
    await openConcept('Wax flow', options);
    await searchConcepts('needle');
    await pressControl('Next concept');
    expect(getHeading('Needle penetration')).toBeOnTheScreen();
  });
});
