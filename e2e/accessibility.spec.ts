import { AxeBuilder } from '@axe-core/playwright';
import { expect, PHONE, TABLET_LANDSCAPE, test } from './support/fixtures';
import { defineTourTests } from './tours/defineTourTests';

async function expectNoViolations(page, stateName) {
  const { violations, passes } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // Covered screens stay mounted, hidden from screen readers.
    .exclude('[aria-hidden="true"]')
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect(
    passes.map(({ id }) => id),
    `${stateName} was scanned`,
  ).toContain('color-contrast');
  expect.soft(descriptions, stateName).toEqual([]);
}

test.describe('axe finds no violation on a light phone', () => {
  defineTourTests({ ...PHONE, colorScheme: 'light' }, expectNoViolations);
});

test.describe('axe finds no violation on a dark tablet', () => {
  defineTourTests({ ...TABLET_LANDSCAPE, colorScheme: 'dark' }, expectNoViolations);
});
