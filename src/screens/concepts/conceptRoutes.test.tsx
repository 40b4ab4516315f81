import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CARDS, getHeading, listRowTitles, searchConcepts } from '../../../test/conceptSteps';
import { advanceTime, PHONE_WINDOW, pressControl, resizeWindow } from '../../../test/renderApp';
import { startRuntime } from '../../../test/startRuntime';
import { createTestServices } from '../../../test/testServices';
import { RuntimeContext } from '../../hooks/useRuntime';
import { SplitStack } from '../../navigation/SplitStack';
import { ConceptDetailScreen } from './ConceptDetailScreen';
import { ConceptListScreen } from './ConceptListScreen';

/** Renders one route with parameters that the Concepts tab itself never passes. */
async function renderRoute(name, params) {
  const runtime = await startRuntime(await createTestServices({ content: { cards: CARDS } }));
  await resizeWindow(PHONE_WINDOW);
  render(
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <NavigationContainer initialState={{ routes: [{ name, params }] }}>
          <SplitStack.Navigator>
            <SplitStack.Screen name="ConceptList" component={ConceptListScreen} />
            <SplitStack.Screen name="ConceptDetail" component={ConceptDetailScreen} />
          </SplitStack.Navigator>
        </NavigationContainer>
      </RuntimeContext>
    </GestureHandlerRootView>,
  );
  await advanceTime();
}

describe('ConceptList with a topic', () => {
  beforeEach(() => renderRoute('ConceptList', { subjectId: 'dental-materials', topicId: 'Waxes' }));

  test('lists the cards of that topic', () => {
    expect(listRowTitles()).toEqual(['Wax flow', 'Needle penetration']);
  });

  test('searches within that topic', async () => {
    await searchConcepts('needle');
    expect(listRowTitles()).toEqual(['Needle penetration']);
  });

  test('"Show all topics" lists the whole subject', async () => {
    await pressControl('Show all topics');
    expect(screen.getAllByTestId('topic-header')).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Show all topics' })).toBeNull();
  });
});

test('ConceptDetail reports an ID that the content does not contain', async () => {
  await renderRoute('ConceptDetail', { conceptId: 'c-dm-9999' });
  expect(getHeading('Concept no longer available')).toBeOnTheScreen();
});

test('ConceptDetail pages through the given cards, and skips an unavailable one', async () => {
  const conceptIds = ['c-ml-0002', 'c-dm-9999', 'c-dm-0003'];
  await renderRoute('ConceptDetail', { conceptId: 'c-ml-0002', conceptIds, isRecall: true });
  await pressControl('Got it');
  expect(getHeading('Wax flow')).toBeOnTheScreen();
  expect(getHeading('2/2')).toBeOnTheScreen();
});
