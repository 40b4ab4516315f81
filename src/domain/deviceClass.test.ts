import { classifyDevice } from './deviceClass';

test.each([
  [932, 430, 'phone'],
  [599, 960, 'phone'],
  [600, 960, 'tablet'],
  [1366, 1024, 'tablet'],
])('a %i × %i dp screen is a %s', (width, height, expected) => {
  expect(classifyDevice({ width, height })).toBe(expected);
});
