import { screen } from '@testing-library/react-native';
import {
  getHeading,
  listRowTitles,
  openConceptsHome,
  searchConcepts,
} from '../../../test/conceptSteps';
import { pressControl } from '../../../test/renderApp';

test('shows the ten subjects with their card counts', async () => {
  await openConceptsHome();
  expect(screen.getAllByRole('button', { name: /, \d+ concepts?$/ })).toHaveLength(10);
  expect(screen.getByRole('button', { name: 'Dental Materials, 4 concepts' })).toBeOnTheScreen();
});

test('searches all subjects and lists title matches first', async () => {
  await openConceptsHome();
  await searchConcepts('needle');
  expect(listRowTitles()).toEqual(['Needle penetration', 'Needle disposal', 'Setting time']);
});

test('names the subject of a result', async () => {
  await openConceptsHome();
  await searchConcepts('renewal');
  expect(screen.getByRole('button', { name: /^Renewal, .*Medical Law/ })).toBeOnTheScreen();
});

test('Next crosses subjects within the results', async () => {
  await openConceptsHome();
  await searchConcepts('needle');
  await pressControl(/^Needle penetration/);
  await pressControl('Next concept');
  expect(getHeading('Needle disposal')).toBeOnTheScreen();
  expect(screen.getByText('Medical Law')).toBeOnTheScreen();
});
