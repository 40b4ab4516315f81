import { scanAccessibility } from './support/accessibility';
import { expect, PHONE, TABLET_LANDSCAPE, test } from './support/fixtures';
import { defineFlowTests } from './flows/defineFlowTests';

async function expectNoViolations(page, stateName) {
  const { violations, passes } = await scanAccessibility(page);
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
  defineFlowTests({ ...PHONE, colorScheme: 'light' }, expectNoViolations);
});

test.describe('axe finds no violation on a dark tablet', () => {
  defineFlowTests({ ...TABLET_LANDSCAPE, colorScheme: 'dark' }, expectNoViolations);
});
