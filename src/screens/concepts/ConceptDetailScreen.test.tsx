import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  getHeading,
  openConcept,
  openConceptList,
  searchConcepts,
} from '../../../test/conceptSteps';
import { answerQuestion, startSubjectSession } from '../../../test/practiceSteps';
import { advanceTime, pressControl, renderApp, resizeWindow } from '../../../test/renderApp';
import { buildCard, buildQuestions } from '../../../test/testContent';

async function swipeCard(translationX, velocityX = 0) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('card-swipe'), [{ translationX, velocityX }]),
  );
  await advanceTime();
}

test('shows the four stages in order, then the tables', async () => {
  await openConcept('Setting expansion');
  const titles = screen.getAllByText(
    /^(Definition|Characteristics|Example|Simply put|Expansion by type)$/,
  );
  expect(titles.flatMap((title) => title.props.children)).toEqual([
    'Definition',
    'Characteristics',
    'Example',
    'Simply put',
    'Expansion by type',
  ]);
});

test('acceptance 10: a revised law card shows the banner with its note and legal basis', async () => {
  await openConcept('Needle disposal', { subjectName: 'Medical Law' });
  expect(getHeading('Needs checking')).toBeOnTheScreen();
  expect(screen.getByText(/Check the current law/)).toBeOnTheScreen();
  expect(screen.getByText('Amended in 2025.')).toBeOnTheScreen();
  expect(screen.getByText('Legal basis: Act, Article 2')).toBeOnTheScreen();
});

test('an unrevised law card shows its legal basis without the banner', async () => {
  await openConcept('Renewal', { subjectName: 'Medical Law' });
  expect(screen.getByText('Act, Article 11')).toBeOnTheScreen();
  expect(screen.queryByText('Needs checking')).toBeNull();
});

test.each([
  ['Setting expansion', 'Previous concept'],
  ['Needle penetration', 'Next concept'],
])('%s, at an end of the list, disables %s', async (title, buttonName) => {
  await openConcept(title);
  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

test('Previous stays within the search results', async () => {
  await openConceptList();
  await searchConcepts('needle');
  await pressControl(/^Setting time/);
  await pressControl('Previous concept');
  expect(getHeading('Needle penetration')).toBeOnTheScreen();
});

test('the position caption counts within the topic that it names', async () => {
  await openConcept('Needle penetration');
  expect(screen.getByText('Waxes · 2 of 2')).toBeOnTheScreen();
});

test('a figure shows its labels in the language of the card', async () => {
  await openConcept('Setting expansion', { cards: [buildCard({ figureIds: ['dm-curve'] })] });
  await pressControl('Show in Korean');
  expect(screen.getByText('항복점')).toBeOnTheScreen();
});

test.each([
  ['a long drag to the left', -120, 0, 'Wax flow'],
  ['a long drag to the right', 120, 0, 'Setting expansion'],
  ['a short, fast drag', -30, -900, 'Wax flow'],
  ['a short, slow drag', -30, 0, 'Setting time'],
  ['a drag that reverses before its release', -120, 2500, 'Setting time'],
])('%s (%d dp at %d dp/s) leads to %s', async (_case, translationX, velocityX, expectedTitle) => {
  await openConcept('Setting time');
  await swipeCard(translationX, velocityX);
  expect(getHeading(expectedTitle)).toBeOnTheScreen();
});

test('a swipe past the first card keeps that card', async () => {
  await openConcept('Setting expansion');
  await swipeCard(200);
  expect(getHeading('Setting expansion')).toBeOnTheScreen();
});

test('a table becomes one block per row when its columns do not fit', async () => {
  await openConcept('Setting expansion');
  expect(screen.queryByTestId('stacked-table-row')).toBeNull();
  await resizeWindow({ width: 320, height: 568, fontScale: 3 });
  expect(screen.getAllByTestId('stacked-table-row')[1]).toHaveTextContent('Type: VLimit: 0.30%');
});

test('starts a session of the questions of the card', async () => {
  await openConcept('Setting expansion');
  await pressControl('Practise 3 questions');
  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

test('offers no practice for a card without questions', async () => {
  await openConcept('Wax flow');
  expect(screen.queryByRole('button', { name: /^Practise/ })).toBeNull();
});

describe('opened from an explanation', () => {
  beforeEach(async () => {
    await renderApp({ content: { questions: buildQuestions(1) } });
    await startSubjectSession();
    await answerQuestion(false);
    await pressControl('Read: Setting expansion');
  });

  test('has no previous and next', () => {
    expect(getHeading('Setting expansion')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next concept' })).toBeNull();
  });

  test('Back returns to the answered question', async () => {
    await pressControl('Back');
    expect(screen.getByRole('radio', { name: '1. Wrong, your answer, wrong' })).toBeChecked();
  });
});
