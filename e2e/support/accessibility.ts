import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Returns axe's WCAG A and AA results for what is on screen. */
export function scanAccessibility(page) {
  return (
    new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      // Covered screens stay mounted, hidden from screen readers.
      .exclude('[aria-hidden="true"]')
      .analyze()
  );
}

/** Polls, because contrast is low while a dialog fades in. */
export function expectNoAxeViolations(page) {
  return expect.poll(async () => (await scanAccessibility(page)).violations).toEqual([]);
}
