import { screen } from '@testing-library/react-native';
import { content } from '../../../../test/bundledContent';
import { openTab, pressControl, renderApp } from '../../../../test/renderApp';
import { readBundledContentFile } from '../../../content/bundledContentFiles';

const { listAtlasTeeth, findFigure } = content.editions.en;
const [firstTooth, secondTooth, thirdTooth] = listAtlasTeeth();

function expectFigures(view, teeth) {
  const captions = teeth.map((tooth) => findFigure(tooth.figureIds[view]).caption);
  expect(screen.getAllByRole('button', { name: /^Enlarge figure/ })).toHaveLength(teeth.length);
  captions.forEach((caption) => expect(screen.getByText(caption)).toBeOnTheScreen());
}

async function compareWith(tooth) {
  await pressControl('Compare with another tooth');
  await pressControl(tooth.name, 'radio');
}

beforeEach(async () => {
  await renderApp({ readContentFile: readBundledContentFile });
  await openTab('Concepts');
  await pressControl(/^Tooth Morphology/);
  await pressControl(/^Tooth atlas/);
  await pressControl(firstTooth.name);
});

test('a tooth shows its facial view and its features', () => {
  expectFigures('facial', [firstTooth]);
  expect(screen.getByText(firstTooth.features[0])).toBeOnTheScreen();
});

test('a comparison shows both teeth in the selected view, with their dimensions', async () => {
  await compareWith(secondTooth);
  await pressControl('Occlusal', 'radio');
  expectFigures('occlusal', [firstTooth, secondTooth]);
  const lengths = [firstTooth, secondTooth].map(
    ({ name, dimensions }) => `${name} ${dimensions.crownLength} mm`,
  );
  expect(screen.getByLabelText(`Crown length: ${lengths.join(', ')}`)).toBeOnTheScreen();
});

test('either tooth of a comparison can be replaced, but not by the other one', async () => {
  await compareWith(secondTooth);
  await pressControl(firstTooth.name);
  expect(screen.queryByRole('radio', { name: secondTooth.name })).toBeNull();
  await pressControl(thirdTooth.name, 'radio');
  expectFigures('facial', [thirdTooth, secondTooth]);
});
