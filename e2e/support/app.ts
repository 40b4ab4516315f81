import { expect } from '@playwright/test';
import { t } from './language';

const RANDOM_SEED = '20270111';

/** Seeds the app's random source, so that a test draws the same questions on every run. */
export async function loadApp(page, query = '') {
  const parameters = new URLSearchParams(query);
  parameters.set('seed', RANDOM_SEED);
  parameters.set('onboarding', 'skip');
  await page.goto(`/?${parameters}`);
  await expect(page.getByRole('tab').first()).toBeVisible({ timeout: 60_000 });
}

/** Loads the app and waits for Practice home. */
export async function openApp(page, query = '') {
  await loadApp(page, query);
  await expect(page.getByRole('button', { name: t('practice.randomAll') })).toBeVisible({
    timeout: 60_000,
  });
}

/** Restricts `locator` to the screens on display. Covered screens stay in the DOM. */
export function excludeCovered(locator) {
  return locator.and(locator.page().locator(':not([aria-hidden="true"] *)'));
}

export function getText(page, text) {
  return excludeCovered(page.getByText(text, { exact: true }));
}

/** A string `name` must match exactly. */
export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

export function dismissDialog(page) {
  return pressControl(page, new RegExp(`^(${t('common.cancel')}|${t('common.close')})$`));
}

/** Whether the window shows the sidebar, and a list beside its detail. */
export function isWide(page) {
  return page.viewportSize().width >= 900;
}

export function openTab(page, name) {
  return pressControl(page, name, 'tab');
}

/** Opens Settings from Practice home: the gear button of a narrow window, or the sidebar's item. */
export function openSettings(page) {
  return excludeCovered(page.getByLabel(t('tabs.SettingsTab'), { exact: true })).click();
}

export function queryRows(page, sql, parameters = []) {
  return page.evaluate(
    ([text, values]) => globalThis.cuspidDatabase.getAllAsync(text, values),
    [sql, parameters],
  );
}
