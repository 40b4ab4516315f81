import { screen } from '@testing-library/react-native';
import { listRowTitles, openConceptsHome, searchConcepts } from '../../../test/conceptSteps';
import { pressControl, TABLET_LANDSCAPE_WINDOW } from '../../../test/renderApp';
import { buildCard } from '../../../test/testContent';

async function searchQuestions(query) {
  await openConceptsHome();
  await searchConcepts(query);
  await pressControl(/^Questions/, 'radio');
}

function listHighlights() {
  return screen
    .getAllByTestId('search-highlight')
    .map((highlight) => [highlight.props.children].flat().join(''));
}

test('a phone finds a question by its explanation', async () => {
  await searchQuestions('explanation 2');
  expect(screen.getByRole('button', { name: 'Stem 2? Explanation 2.' })).toBeOnTheScreen();
});

test('the matching questions can be practised', async () => {
  await searchQuestions('stem');
  await pressControl('Practise these questions');
  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

test('a match in the other language alone is shown and highlighted in that language', async () => {
  await openConceptsHome({
    cards: [buildCard({ ko: { title: '팽창', example: '주조 링에 넣는다.' } })],
  });
  await searchConcepts('주조링');
  expect(listHighlights()).toEqual(['주조 링']);
});

test('on a wide screen, the results of all subjects stay beside the open card', async () => {
  await openConceptsHome({ window: TABLET_LANDSCAPE_WINDOW });
  await searchConcepts('needle');
  await pressControl(/^Needle disposal/);
  expect(listRowTitles()).toEqual(['Needle penetration', 'Needle disposal', 'Setting time']);
});
