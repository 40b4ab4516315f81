import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { answerQuestion, startSubjectSession } from '../../test/practiceSteps';
import {
  advanceTime,
  openTab,
  pressControl,
  renderApp,
  resizeWindow,
  TABLET_LANDSCAPE_WINDOW,
  TABLET_PORTRAIT_WINDOW,
} from '../../test/renderApp';
import { createServicesWithHistory } from '../../test/seedHistory';
import { MAX_MOUNTED_ROUTE_COUNT } from './SplitStack';
import { StackCard } from './StackCard';

async function openFolder(window) {
  const services = await createServicesWithHistory(
    { '2027-01-11': { 'q-dm-0001': false } },
    { deviceClass: 'tablet' },
  );
  await renderApp({ services, window });
  await openTab('Wrong Notes');
  await pressControl(/^Today/);
}

async function swipeFromEdge(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('edge-swipe-FolderDetail'), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(1000);
}

test('acceptance 12: rotation switches between tabs and sidebar and keeps the screen', async () => {
  await openFolder(TABLET_PORTRAIT_WINDOW);
  await resizeWindow(TABLET_LANDSCAPE_WINDOW);
  expect(screen.getByTestId('sidebar')).toBeOnTheScreen();
  await resizeWindow(TABLET_PORTRAIT_WINDOW);
  expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
  expect(screen.getByText('Re-solve folder')).toBeOnTheScreen();
});

test.each([
  ['phone', 899, 'tab-bar', 0],
  ['phone', 932, 'sidebar', 0],
  ['tablet', 500, 'tab-bar', 1],
  ['tablet', 900, 'sidebar', 1],
])(
  'a %s window of %i dp has the %s with %i Notes tabs',
  async (deviceClass, width, testId, notesTabCount) => {
    await renderApp({ deviceClass, window: { width, height: 600 } });
    expect(screen.getByTestId(testId)).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab', { name: 'Notes' })).toHaveLength(notesTabCount);
  },
);

test('a wide window shows the list beside its detail', async () => {
  await openFolder(TABLET_LANDSCAPE_WINDOW);
  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('Re-solve folder')).toBeOnTheScreen();
});

test('a narrow window hides the covered list from screen readers', async () => {
  await openFolder(TABLET_PORTRAIT_WINDOW);
  expect(screen.queryByText('Today')).toBeNull();
});

test('pressing the selected tab returns to its first screen', async () => {
  await openFolder(TABLET_PORTRAIT_WINDOW);
  await openTab('Wrong Notes');
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('pressing the selected tab returns to its first screen after a change of language', async () => {
  await openFolder(TABLET_LANDSCAPE_WINDOW);
  await openTab('Settings');
  await pressControl('한국어', 'radio');
  await openTab('오답노트');
  await openTab('오답노트');
  expect(screen.getByText('폴더를 고르면 틀린 문제가 보여요')).toBeOnTheScreen();
});

test('a long edge swipe goes back', async () => {
  await openFolder(TABLET_PORTRAIT_WINDOW);
  await swipeFromEdge(300);
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('a short edge swipe keeps the screen', async () => {
  await openFolder(TABLET_PORTRAIT_WINDOW);
  await swipeFromEdge(40);
  expect(screen.getByText('Re-solve folder')).toBeOnTheScreen();
});

describe('after a loop of Answer, Read and Practise', () => {
  const LOOP_COUNT = 4;

  beforeEach(async () => {
    await renderApp();
    await startSubjectSession();
    for (let loopIndex = 0; loopIndex < LOOP_COUNT; loopIndex += 1) {
      await answerQuestion(false);
      await pressControl(/^Read: /);
      await pressControl(/^Practise/);
    }
  }, 60_000);

  test('only the root and the top routes are mounted', () => {
    expect(screen.UNSAFE_getAllByType(StackCard)).toHaveLength(1 + MAX_MOUNTED_ROUTE_COUNT);
  });

  test('going back reaches the first question with its answer', async () => {
    for (let loopIndex = 0; loopIndex < LOOP_COUNT; loopIndex += 1) {
      await pressControl('Leave session');
      await pressControl('Back');
    }
    expect(screen.getByRole('radio', { name: '1. Wrong, your answer, wrong' })).toBeChecked();
  });
});
