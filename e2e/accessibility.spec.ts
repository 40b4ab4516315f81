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

test.describe('axe finds no violation on a light phone in Korean', () => {
  defineFlowTests({ ...PHONE, colorScheme: 'light' }, 'ko', expectNoViolations);
});

test.describe('axe finds no violation on a dark tablet in English', () => {
  defineFlowTests({ ...TABLET_LANDSCAPE, colorScheme: 'dark' }, 'en', expectNoViolations);
});

// With these flows, the states that only one kind of device has are scanned in both languages.
test.describe('axe finds no violation on a light tablet in Korean', () => {
  const device = { ...TABLET_LANDSCAPE, colorScheme: 'light' };
  defineFlowTests(device, 'ko', expectNoViolations, [
    'first note',
    'notes',
    'notebook',
    'a failed paper',
  ]);
});

test.describe('axe finds no violation on a dark phone in English', () => {
  defineFlowTests({ ...PHONE, colorScheme: 'dark' }, 'en', expectNoViolations, ['a failed paper']);
});
