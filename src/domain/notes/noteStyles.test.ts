import { calculateContrast } from '../../../test/contrast';
import { getDisplayColor, PAGE_PALETTES } from './noteStyles';

test.each(Object.entries(PAGE_PALETTES))(
  'scenario 14: on %s paper every ink has 4.5:1 on the page, a block and the highlighter',
  (_background, { ink, page, block, highlighter }) => {
    const contrasts = Object.values(ink).flatMap((inkColor) =>
      [page, block, highlighter].map((surfaceColor) => calculateContrast(inkColor, surfaceColor)),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);

test.each([
  ['#ff0000', 'red'],
  ['#0000FF', 'blue'],
  ['#000000', 'black'],
  ['', 'black'],
  ['url(#ink)', 'black'],
])('displays the restored colour %j as %s ink', (color, expectedInk) => {
  const palette = PAGE_PALETTES.black;
  expect(getDisplayColor({ tool: 'pen', color }, palette)).toBe(palette.ink[expectedInk]);
});
